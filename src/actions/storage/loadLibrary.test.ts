import { createFolder } from '@/actions/library/createItems';
import { addProjectCharts, createProject } from '@/actions/project/projects';
import { goToRow } from '@/actions/tracker/positionChanges';
import { getChartPath, INDEX_PATH, TRACKING_PATH } from '@/storage/storagePaths';
import { MemoryFileStore } from '@dev/memory/memoryFileStore';
import { createMemoryServices } from '@dev/memory/memoryServices';
import { launchRuntime } from '@dev/scenarios/seedStorage';
import {
  addChartFromRows,
  createChartFile,
  getFiles,
  importFiles,
  launchWithFiles,
  listItemPaths,
  recordLaunchStates,
  relaunchRuntime,
} from '@dev/testing/storageHelpers';

import { renameChart, setChartLocked } from './charts';
import { flushSaves } from './flushSaves';
import { loadLibrary } from './loadLibrary';

jest.useFakeTimers();

const TRUNCATED_JSON = '{"format":';

/** Stores everything in one save, so that no file has a `.bak` copy. */
async function storeLibrary() {
  const runtime = await launchWithFiles();
  const folderId = createFolder(runtime, { name: 'Belts', parentId: null }).id;
  const chartId = addChartFromRows(runtime, 'Fern', ['A', 'B', 'C'], folderId);
  const projectId = createProject(runtime, { name: 'Gift', folderId: null, chartIds: [chartId] }).id;
  goToRow(runtime, { projectId, chartId }, 2);
  await flushSaves(runtime);
  return { runtime, files: getFiles(runtime), chartId, projectId };
}

test('the first launch is empty, shows no notice and writes no file', async () => {
  const runtime = await launchWithFiles();

  expect(runtime.storageStore.getState()).toEqual({
    loadStatus: 'ready',
    hasSaveError: false,
    recoveryNotices: [],
  });
  expect(getFiles(runtime).size).toBe(0);
});

test('a launch reads no chart file', async () => {
  const documentFileStore = new MemoryFileStore((await storeLibrary()).files);
  const readText = jest.spyOn(documentFileStore, 'readText');

  await launchRuntime({ ...createMemoryServices(), documentFileStore });

  expect(readText.mock.calls).toEqual([['library.json'], ['tracking.json']]);
});

describe('with no valid index', () => {
  test('charts are rebuilt in the root with their latest name and lock', async () => {
    const { runtime, files, chartId } = await storeLibrary();
    renameChart(runtime, chartId, 'Bracken');
    setChartLocked(runtime, chartId, true);
    await flushSaves(runtime);
    files.delete(INDEX_PATH);
    files.delete(`${INDEX_PATH}.bak`);

    const { libraryStore } = await launchWithFiles(files);

    expect(libraryStore.getState().library.get(chartId)).toMatchObject({
      name: 'Bracken',
      locked: true,
      folderId: null,
      height: 3,
    });
  });

  test('a started project keeps its position', async () => {
    const { files, chartId, projectId } = await storeLibrary();

    const { libraryStore, trackerStore } = await launchWithFiles(files.set(INDEX_PATH, TRUNCATED_JSON));

    expect(libraryStore.getState().library.get(projectId)).toMatchObject({
      name: 'Fern',
      chartIds: [chartId],
    });
    expect([...trackerStore.getState().trackStates.values()]).toMatchObject([{ currentRow: 1 }]);
  });

  test('the user is told on that launch only', async () => {
    const { files } = await storeLibrary();

    const firstLaunch = await launchWithFiles(files.set(INDEX_PATH, TRUNCATED_JSON));
    const secondLaunch = await relaunchRuntime(firstLaunch);

    expect(firstLaunch.storageStore.getState().recoveryNotices).toEqual([{ type: 'indexRebuilt' }]);
    expect(secondLaunch.storageStore.getState().recoveryNotices).toEqual([]);
  });

  test('a corrupt chart file is skipped and reported, and the others load', async () => {
    const { files, chartId } = await storeLibrary();
    files.set(INDEX_PATH, TRUNCATED_JSON).set(getChartPath('other'), TRUNCATED_JSON);

    const { libraryStore, storageStore } = await launchWithFiles(files);

    expect(libraryStore.getState().library.has(chartId)).toBe(true);
    expect(storageStore.getState().recoveryNotices).toContainEqual({ type: 'chartsSkipped', count: 1 });
  });
});

describe('with a corrupt index and a valid .bak copy', () => {
  test('a chart created since that copy is adopted into the root', async () => {
    const { runtime, files } = await storeLibrary();
    addChartFromRows(runtime, 'Hearts');
    await flushSaves(runtime);

    const nextLaunch = await launchWithFiles(files.set(INDEX_PATH, TRUNCATED_JSON));

    expect(listItemPaths(nextLaunch)).toEqual(['Hearts', 'Gift', 'Belts', 'Belts/Fern']);
    expect(nextLaunch.storageStore.getState().recoveryNotices).toEqual([
      { type: 'indexRolledBack' },
      { type: 'chartsAdopted', count: 1 },
    ]);
  });

  test('a project started since that copy keeps its position', async () => {
    const { runtime, files, chartId } = await storeLibrary();
    const projectId = createProject(runtime, { name: 'Strap', folderId: null, chartIds: [chartId] }).id;
    goToRow(runtime, { projectId, chartId }, 3);
    await flushSaves(runtime);

    const { trackerStore } = await launchWithFiles(files.set(INDEX_PATH, TRUNCATED_JSON));

    expect([...trackerStore.getState().trackStates.values()]).toMatchObject([
      { currentRow: 1 },
      { currentRow: 2 },
    ]);
  });

  test('a chart added to a project since that copy keeps its position', async () => {
    const { runtime, files, projectId } = await storeLibrary();
    const chartId = addChartFromRows(runtime, 'Hearts', ['A', 'B', 'C']);
    addProjectCharts(runtime, projectId, [chartId]);
    goToRow(runtime, { projectId, chartId }, 3);
    await flushSaves(runtime);

    const { trackerStore } = await launchWithFiles(files.set(INDEX_PATH, TRUNCATED_JSON));

    expect([...trackerStore.getState().trackStates.values()].at(-1)).toMatchObject({
      chartId,
      currentRow: 2,
    });
  });

  test('the charts of a completed import are not deleted', async () => {
    const runtime = await launchWithFiles();
    await importFiles(runtime, [createChartFile('Hearts')]);

    const nextLaunch = await launchWithFiles(getFiles(runtime).set(INDEX_PATH, TRUNCATED_JSON));

    expect(listItemPaths(nextLaunch)).toEqual(['Hearts']);
  });

  test('the charts of a completed import are not deleted after an interrupted recovery', async () => {
    const runtime = await launchWithFiles();
    await importFiles(runtime, [createChartFile('Hearts')]);

    const fileStates = await recordLaunchStates(getFiles(runtime).set(INDEX_PATH, TRUNCATED_JSON));

    for (const files of fileStates) expect(listItemPaths(await launchWithFiles(files))).toEqual(['Hearts']);
  });
});

test('an unindexed chart whose file and .bak copy are corrupt is reported on one launch only', async () => {
  const { files } = await storeLibrary();
  files.set(getChartPath('other'), TRUNCATED_JSON).set(`${getChartPath('other')}.bak`, TRUNCATED_JSON);

  const secondLaunch = await relaunchRuntime(await launchWithFiles(files));

  expect(secondLaunch.storageStore.getState().recoveryNotices).toEqual([]);
});

test('a corrupt tracking file rolls back to the previous position, with a notice', async () => {
  const { runtime, files, projectId, chartId } = await storeLibrary();
  goToRow(runtime, { projectId, chartId }, 3);
  await flushSaves(runtime);

  const { trackerStore, storageStore } = await launchWithFiles(files.set(TRACKING_PATH, ''));

  expect([...trackerStore.getState().trackStates.values()]).toMatchObject([{ currentRow: 1 }]);
  expect(storageStore.getState().recoveryNotices).toEqual([{ type: 'trackingRolledBack' }]);
});

test('with no valid tracking file the library loads, with a notice', async () => {
  const { files } = await storeLibrary();

  const runtime = await launchWithFiles(files.set(TRACKING_PATH, ''));

  expect(listItemPaths(runtime)).toEqual(['Gift', 'Belts', 'Belts/Fern']);
  expect(runtime.storageStore.getState().recoveryNotices).toEqual([{ type: 'trackingLost' }]);
});

test('a chart without a file is marked as damaged', async () => {
  const { files, chartId } = await storeLibrary();
  files.delete(getChartPath(chartId));

  const { libraryStore } = await launchWithFiles(files);

  expect([...libraryStore.getState().damagedChartIds]).toEqual([chartId]);
});

test('an index from a later release fails the load and is left unchanged', async () => {
  const { files } = await storeLibrary();

  const runtime = await launchWithFiles(files.set(INDEX_PATH, '{"format":"warpline-library","version":2}'));

  expect(runtime.storageStore.getState().loadStatus).toBe('failed');
  expect(getFiles(runtime)).toEqual(files);
});

describe('after an I/O error', () => {
  async function launchWithReadError() {
    const { files } = await storeLibrary();
    const documentFileStore = new MemoryFileStore(files);
    jest.spyOn(documentFileStore, 'readText').mockRejectedValueOnce(new Error('I/O error'));
    return {
      files,
      documentFileStore,
      runtime: await launchRuntime({ ...createMemoryServices(), documentFileStore }),
    };
  }

  test('the load fails, and a flush changes no file', async () => {
    const { runtime, files, documentFileStore } = await launchWithReadError();

    await flushSaves(runtime);

    expect(runtime.storageStore.getState().loadStatus).toBe('failed');
    expect(documentFileStore.files).toEqual(files);
  });

  test('loading again succeeds', async () => {
    const { runtime } = await launchWithReadError();

    await loadLibrary(runtime);

    expect(listItemPaths(runtime)).toEqual(['Gift', 'Belts', 'Belts/Fern']);
  });
});
