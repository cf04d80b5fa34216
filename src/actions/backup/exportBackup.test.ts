import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';

import { createFolder } from '@/actions/library/createItems';
import { createProject } from '@/actions/project/projects';
import { addChart, setChartLocked } from '@/actions/storage/charts';
import { goToRow } from '@/actions/tracker/positionChanges';
import { createChart } from '@/domain/chart/chart';
import { parseChartFile } from '@/domain/formats/chartFile';
import { FormatError, type FormatProblem } from '@/domain/formats/formatError';
import { getChartSummaries } from '@/domain/library/librarySnapshot';
import { getChartPath } from '@/storage/storagePaths';
import { createMemoryFile } from '@dev/memory/fakeExternalFiles';
import { chartArbitrary } from '@dev/testing/chartArbitrary';
import { createChartFromRows } from '@dev/testing/chartBuilders';
import { buildChartSummary, buildLibrary, getNames } from '@dev/testing/libraryBuilders';
import {
  addChartFromRows,
  dumpLibrary,
  exportBackupBytes,
  getFiles,
  importFiles,
  launchWithFiles,
  listItemPaths,
  relaunchRuntime,
  type TestRuntime,
} from '@dev/testing/storageHelpers';

import { exportBackup, getBackupContents } from './exportBackup';

jest.useFakeTimers();

async function restoreOnNewDevice(bytes: Uint8Array): Promise<TestRuntime> {
  const runtime = await launchWithFiles();
  await importFiles(runtime, [createMemoryFile('backup.zip', bytes)]);
  return relaunchRuntime(runtime);
}

async function listEntryNames(runtime: TestRuntime): Promise<string[]> {
  return Object.keys(unzipSync(await exportBackupBytes(runtime)));
}

test('a backup holds an ordinary chart file under its folder path', async () => {
  const runtime = await launchWithFiles();
  addChartFromRows(runtime, 'Fern', ['AB'], createFolder(runtime, { name: 'Belts', parentId: null }).id);

  const entries = unzipSync(await exportBackupBytes(runtime));

  expect(parseChartFile(strFromU8(entries['Belts/Fern.bandchart']))).toEqual({
    name: 'Fern',
    chart: createChartFromRows(['AB']),
  });
});

test('a name cannot add a directory or leave the archive', async () => {
  const runtime = await launchWithFiles();
  addChartFromRows(runtime, '../x', ['A'], createFolder(runtime, { name: '..', parentId: null }).id);
  addChartFromRows(runtime, 'Hearts [v2] / 50%');

  expect(await listEntryNames(runtime)).toEqual([
    'Hearts (v2) 50%.bandchart',
    'Untitled/x.bandchart',
    'manifest.json',
  ]);
});

test('entry names are distinct, ignoring case', async () => {
  const runtime = await launchWithFiles();
  addChartFromRows(
    runtime,
    'Fern',
    ['A'],
    createFolder(runtime, { name: 'manifest.json', parentId: null }).id,
  );
  ['FERN', 'Fern', 'Fern'].forEach((name) => addChartFromRows(runtime, name));

  expect(await listEntryNames(runtime)).toEqual([
    'Fern.bandchart',
    'Fern (2).bandchart',
    'FERN (3).bandchart',
    'manifest.json (2)/Fern.bandchart',
    'manifest.json',
  ]);
});

test('a selected folder brings its contents and nothing else', async () => {
  const runtime = await launchWithFiles();
  const parentId = createFolder(runtime, { name: 'Inkle', parentId: null }).id;
  const folderId = createFolder(runtime, { name: 'Belts', parentId }).id;
  addChartFromRows(runtime, 'Fern', ['A'], folderId);
  addChartFromRows(runtime, 'Hearts', ['A'], parentId);

  const restoredRuntime = await restoreOnNewDevice(await exportBackupBytes(runtime, [folderId]));

  expect(listItemPaths(restoredRuntime)).toEqual(['Belts', 'Belts/Fern']);
});

test('a selected project brings its charts and only its own positions', async () => {
  const runtime = await launchWithFiles();
  const chartId = addChartFromRows(
    runtime,
    'Fern',
    ['A', 'B', 'C'],
    createFolder(runtime, { name: 'Belts', parentId: null }).id,
  );
  const [projectId, otherProjectId] = ['Gift', 'Other'].map(
    (name) => createProject(runtime, { name, folderId: null, chartIds: [chartId] }).id,
  );
  goToRow(runtime, { projectId, chartId }, 2);
  goToRow(runtime, { projectId: otherProjectId, chartId }, 3);

  const entries = unzipSync(await exportBackupBytes(runtime, [projectId]));

  expect(JSON.parse(strFromU8(entries['manifest.json']))).toMatchObject({
    items: [{ name: 'Fern', folderId: null }, { name: 'Gift' }],
    trackStates: [{ projectId, currentRow: 1 }],
  });
});

test('a damaged chart is reported and the rest of the backup restores', async () => {
  const previousRuntime = await launchWithFiles();
  const chartIds = ['Fern', 'Hearts'].map((name) => addChartFromRows(previousRuntime, name));
  createProject(previousRuntime, { name: 'Gift', folderId: null, chartIds });
  const runtime = await relaunchRuntime(previousRuntime);
  getFiles(runtime).set(getChartPath(chartIds[0]), '{');

  const { path, skippedCharts } = await exportBackup(runtime, getBackupContents(runtime));

  expect(getNames(skippedCharts)).toEqual(['Fern']);
  expect(listItemPaths(await restoreOnNewDevice(runtime.services.cacheFileStore.getBytes(path)))).toEqual([
    'Gift',
    'Hearts',
  ]);
});

test('a backup includes a chart that could not be saved', async () => {
  const runtime = await launchWithFiles();
  runtime.services.documentFileStore.failAfterSteps(0);
  addChartFromRows(runtime, 'Fern');

  expect(await listEntryNames(runtime)).toEqual(['Fern.bandchart', 'manifest.json']);
});

describe('a backup that takes several writes', () => {
  async function launchWithLargeCharts(): Promise<TestRuntime> {
    const runtime = await launchWithFiles();
    const chart = createChart({ width: 400, height: 2000 }, 'pickup');
    ['Two', 'One'].forEach((name) => addChart(runtime, { name, folderId: null, chart }));
    return runtime;
  }

  test('restores', async () => {
    const bytes = await exportBackupBytes(await launchWithLargeCharts());

    expect(listItemPaths(await restoreOnNewDevice(bytes))).toEqual(['One', 'Two']);
  });

  test('leaves no partial file if one fails', async () => {
    const runtime = await launchWithLargeCharts();
    jest.spyOn(runtime.services.cacheFileStore, 'appendBytes').mockRejectedValue(new Error('no space left'));

    await expect(exportBackupBytes(runtime)).rejects.toThrow('no space left');
    expect(runtime.services.cacheFileStore.files.size).toBe(0);
  });
});

test.each<[number, number, FormatProblem]>([
  [20_000, 1, { type: 'tooManyEntries', entryCount: 20_001 }],
  [504, 2000, { type: 'backupTooLarge' }],
])('%d charts of 400×%d are refused as %j before any is read', async (chartCount, height, problem) => {
  const runtime = await launchWithFiles();
  const library = buildLibrary(
    Array.from({ length: chartCount }, (_, index) => buildChartSummary(`${index}`, { width: 400, height })),
  );
  const readChart = jest.spyOn(runtime.libraryStorage, 'readChart');
  runtime.libraryStore.setState({ library });

  await expect(exportBackupBytes(runtime)).rejects.toThrow(new FormatError(problem));
  expect(readChart).not.toHaveBeenCalled();
});

test('a random library restores with its folders, order, names, dates, locks, projects and positions', async () => {
  const itemArbitrary = fc.record({
    kind: fc.constantFrom('folder', 'chart', 'project'),
    name: fc.oneof(
      fc.constantFrom(
        'Band',
        'band',
        'Band (2)',
        '../x',
        'Hearts [v2] / 50%',
        'manifest.json',
        '__MACOSX',
        '._x',
      ),
      fc.string({ unit: 'binary', maxLength: 79 }).map((text) => `x${text}`),
    ),
    choice: fc.nat(1000),
    locked: fc.boolean(),
    chart: chartArbitrary,
  });

  await fc.assert(
    fc.asyncProperty(fc.array(itemArbitrary, { minLength: 1, maxLength: 15 }), async (items) => {
      const runtime = await launchWithFiles();
      const folderIds: (string | null)[] = [null];
      for (const { kind, name, choice, locked, chart } of items) {
        const folderId = folderIds[choice % folderIds.length];
        if (kind === 'folder') folderIds.push(createFolder(runtime, { name, parentId: folderId }).id);
        if (kind === 'chart')
          setChartLocked(runtime, addChart(runtime, { name, folderId, chart }).id, locked);
        if (kind === 'project') {
          const summaries = getChartSummaries(runtime.libraryStore.getState().library).slice(-3);
          const projectId = createProject(runtime, {
            name,
            folderId,
            chartIds: summaries.map(({ id }) => id),
          }).id;
          for (const { id, height } of summaries)
            goToRow(runtime, { projectId, chartId: id }, (choice % height) + 1);
        }
        jest.setSystemTime(Date.now() + 1000);
      }

      const restoredRuntime = await restoreOnNewDevice(await exportBackupBytes(runtime));

      expect(await dumpLibrary(restoredRuntime)).toEqual(await dumpLibrary(runtime));
    }),
  );
});
