import { zipSync } from 'fflate';

import { createFolder } from '@/actions/library/createItems';
import { createProject } from '@/actions/project/projects';
import { AbortError } from '@/actions/storage/longTask';
import { goToRow } from '@/actions/tracker/positionChanges';
import { FormatError } from '@/domain/formats/formatError';
import { createMemoryFile } from '@dev/memory/fakeExternalFiles';
import { buildLibrary, buildNestedFolders } from '@dev/testing/libraryBuilders';
import {
  addChartFromRows,
  createChartFile,
  dumpLibrary,
  encodeChartFile,
  exportBackupBytes,
  getFiles,
  importFiles,
  launchWithFiles,
  listItemPaths,
  relaunchRuntime,
} from '@dev/testing/storageHelpers';

import { importItems } from './importItems';
import { readImportFiles } from './readImportFiles';

jest.useFakeTimers();

async function createBackup() {
  const runtime = await launchWithFiles();
  const folderId = createFolder(runtime, { name: 'Belts', parentId: null }).id;
  const chartId = addChartFromRows(runtime, 'Fern', ['A', 'B'], folderId);
  addChartFromRows(runtime, 'Hearts');
  const projectId = createProject(runtime, { name: 'Gift', folderId: null, chartIds: [chartId] }).id;
  goToRow(runtime, { projectId, chartId }, 2);
  const bytes = await exportBackupBytes(runtime);
  return { runtime, bytes, file: createMemoryFile('backup.zip', bytes) };
}

test('charts go first in the chosen folder, in the order of the files', async () => {
  const runtime = await launchWithFiles();
  const folderId = createFolder(runtime, { name: 'Belts', parentId: null }).id;
  addChartFromRows(runtime, 'Fern', ['A'], folderId);

  await importFiles(runtime, [createChartFile('One'), createChartFile('Two')], folderId);

  expect(listItemPaths(runtime)).toEqual(['Belts', 'Belts/One', 'Belts/Two', 'Belts/Fern']);
});

test('duplicate names take the lowest free number', async () => {
  const runtime = await launchWithFiles();
  addChartFromRows(runtime, 'Fern');

  await importFiles(runtime, [createChartFile('Fern'), createChartFile('Fern')]);

  expect(listItemPaths(runtime)).toEqual(['Fern (2)', 'Fern (3)', 'Fern']);
});

test('a folder of the same name does not rename a chart', async () => {
  const runtime = await launchWithFiles();
  createFolder(runtime, { name: 'Fern', parentId: null });

  expect(await importFiles(runtime, [createChartFile('Fern')])).toMatchObject([{ name: 'Fern' }]);
});

test('restoring into the same library adds copies and overwrites nothing', async () => {
  const { runtime, file } = await createBackup();

  await importFiles(runtime, [file]);

  expect(listItemPaths(runtime)).toEqual([
    'Gift (2)',
    'Hearts (2)',
    'Belts (2)',
    'Belts (2)/Fern',
    'Gift',
    'Hearts',
    'Belts',
    'Belts/Fern',
  ]);
  expect(runtime.trackerStore.getState().trackStates.size).toBe(2);
});

test('an entry name is never used as a path', async () => {
  const runtime = await launchWithFiles();
  const file = createMemoryFile('a.zip', zipSync({ '../../tracking.json': encodeChartFile('Fern') }));

  const [{ id }] = await importFiles(runtime, [file]);

  expect([...getFiles(runtime).keys()].sort()).toEqual([
    `charts/${id}.bandchart`,
    'library.json',
    'library.json.bak',
  ]);
});

test('a restore that would nest folders more than 50 deep is refused', async () => {
  const { file } = await createBackup();
  const runtime = await launchWithFiles();
  runtime.libraryStore.setState({ library: buildLibrary(buildNestedFolders(50)) });

  await expect(importFiles(runtime, [file], 'Level 50')).rejects.toMatchObject({ refusal: 'tooDeep' });
  expect(runtime.libraryStore.getState().library.size).toBe(50);
});

describe('a restore that is aborted after its first chart', () => {
  async function abortRestore() {
    const { file } = await createBackup();
    const runtime = await launchWithFiles();
    const plan = await readImportFiles(runtime, [file]);
    const controller = new AbortController();
    runtime.services.documentFileStore.onStep = () => {
      if ([...getFiles(runtime).keys()].some((path) => path.startsWith('charts/'))) controller.abort();
    };
    await expect(importItems(runtime, plan, null, { signal: controller.signal })).rejects.toThrow(AbortError);
    return { runtime, plan };
  }

  test('leaves no item and no chart file', async () => {
    const { runtime } = await abortRestore();

    expect(listItemPaths(runtime)).toEqual([]);
    expect(await runtime.services.documentFileStore.listFileNames('charts')).toEqual([]);
  });

  test('can be started again', async () => {
    const { runtime, plan } = await abortRestore();

    await importItems(runtime, plan, null);

    expect(await dumpLibrary(await relaunchRuntime(runtime))).toEqual(
      await dumpLibrary((await createBackup()).runtime),
    );
  });
});

test('a backup whose chart fails its checksum is refused with the entry name', async () => {
  const bytes = Buffer.from((await createBackup()).bytes);
  bytes.write('#FF0001', bytes.indexOf('#FF0000', bytes.indexOf('Fern.bandchart')));

  await expect(importFiles(await launchWithFiles(), [createMemoryFile('a.zip', bytes)])).rejects.toThrow(
    new FormatError({ type: 'invalidEntry', entryName: 'Belts/Fern.bandchart' }),
  );
});

test('a backup with any one byte changed restores whole or not at all', async () => {
  const { runtime: sourceRuntime, bytes } = await createBackup();
  const completeLibrary = await dumpLibrary(sourceRuntime);

  for (let byteOffset = 0; byteOffset < bytes.length; byteOffset++) {
    const mutatedBytes = bytes.slice();
    mutatedBytes[byteOffset] ^= 1 << (byteOffset % 8);
    const runtime = await launchWithFiles();

    await importFiles(runtime, [createMemoryFile('a.zip', mutatedBytes)]).catch((error: unknown) =>
      expect(error).toBeInstanceOf(FormatError),
    );

    expect(runtime.services.crashReporter.calls).toEqual([]);
    expect([[], completeLibrary]).toContainEqual(await dumpLibrary(runtime));
  }
});
