import { commitEdit } from '@/actions/editor/commitEdit';
import { openChart } from '@/actions/editor/editorSession';
import { createFolder } from '@/actions/library/createItems';
import { deleteItems } from '@/actions/library/deleteItems';
import { duplicateItem } from '@/actions/library/duplicateItem';
import { moveItems } from '@/actions/library/moveItems';
import { createProject, removeProjectChart } from '@/actions/project/projects';
import { goToRow } from '@/actions/tracker/positionChanges';
import { createMemoryFile } from '@dev/memory/fakeExternalFiles';
import { createChartFromRows } from '@dev/testing/chartBuilders';
import {
  addChartFromRows,
  createChartFile,
  dumpLibrary,
  exportBackupBytes,
  getFiles,
  importFiles,
  launchWithFiles,
  recordLaunchStates,
  relaunchRuntime,
  type TestRuntime,
} from '@dev/testing/storageHelpers';

import { renameChart, saveChart, setChartLocked } from './charts';
import { flushSaves } from './flushSaves';

// The clock is frozen, so that the same operation stores the same timestamps in every run.
jest.useFakeTimers();

async function createFixture() {
  const runtime = await launchWithFiles();
  const folderId = createFolder(runtime, { name: 'Belts', parentId: null }).id;
  const nestedChartId = addChartFromRows(runtime, 'Fern', ['AB', 'BA', 'CC'], folderId);
  const chartId = addChartFromRows(runtime, 'Hearts', ['A', 'B', 'C']);
  const projectId = createProject(runtime, {
    name: 'Gift',
    folderId: null,
    chartIds: [chartId, nestedChartId],
  }).id;
  goToRow(runtime, { projectId, chartId }, 2);
  goToRow(runtime, { projectId, chartId: nestedChartId }, 3);
  const backupFile = createMemoryFile('backup.zip', await exportBackupBytes(runtime));
  return { runtime: await relaunchRuntime(runtime), folderId, chartId, projectId, backupFile };
}

type Fixture = Awaited<ReturnType<typeof createFixture>>;
type Operation = (fixture: Fixture) => unknown;

const EDIT_OPERATIONS: Record<string, Operation> = {
  create: ({ runtime }) => addChartFromRows(runtime, 'New'),
  save: ({ runtime, chartId }) => saveChart(runtime, chartId, createChartFromRows(['DD', 'CC', 'BB', 'AA'])),
  rename: ({ runtime, chartId }) => renameChart(runtime, chartId, 'Diamonds'),
  lock: ({ runtime, chartId }) => setChartLocked(runtime, chartId, true),
  'row change': ({ runtime, projectId, chartId }) => goToRow(runtime, { projectId, chartId }, 3),
  move: ({ runtime, chartId, projectId, folderId }) => moveItems(runtime, [chartId, projectId], folderId),
  'delete of charts': ({ runtime, chartId, folderId }) => deleteItems(runtime, [chartId, folderId]),
  'delete of a project': ({ runtime, projectId }) => deleteItems(runtime, [projectId]),
  'removal from a project': ({ runtime, projectId, chartId }) =>
    removeProjectChart(runtime, { projectId, chartId }),
};

const TRANSACTION_OPERATIONS: Record<string, Operation> = {
  import: ({ runtime, folderId }) =>
    importFiles(runtime, [createChartFile('One'), createChartFile('Two')], folderId),
  restore: ({ runtime, backupFile }) => importFiles(runtime, [backupFile]),
  'folder duplication': ({ runtime, folderId }) => duplicateItem(runtime, folderId),
};

async function recordOperation(runOperation: Operation) {
  const fixture = await createFixture();
  const oldLibrary = await dumpLibrary(fixture.runtime);
  const fileStates = await fixture.runtime.services.documentFileStore.recordStates(async () => {
    await runOperation(fixture);
    await flushSaves(fixture.runtime);
  });
  return { oldLibrary, newLibrary: await dumpLibrary(fixture.runtime), fileStates };
}

function listUnindexedChartPaths(runtime: TestRuntime): string[] {
  const { library } = runtime.libraryStore.getState();
  return [...getFiles(runtime).keys()].filter((path) => {
    const chartId = /^charts\/([^.]+)/.exec(path)?.[1];
    return chartId !== undefined && !library.has(chartId);
  });
}

describe.each(Object.entries({ ...EDIT_OPERATIONS, ...TRANSACTION_OPERATIONS }))(
  '%s, interrupted at every file operation',
  (_, runOperation) => {
    test('the next launch has exactly the old library or the new one', async () => {
      const { oldLibrary, newLibrary, fileStates } = await recordOperation(runOperation);

      const launchedLibraries = await Promise.all(
        fileStates.map((files) => launchWithFiles(files).then(dumpLibrary)),
      );

      expect(newLibrary).not.toEqual(oldLibrary);
      expect(launchedLibraries.at(-1)).toEqual(newLibrary);
      for (const library of launchedLibraries) expect([oldLibrary, newLibrary]).toContainEqual(library);
    });

    test('interrupting the recovery as well does not change its result', async () => {
      const { fileStates } = await recordOperation(runOperation);

      for (const files of fileStates) {
        const expectedLibrary = await dumpLibrary(await launchWithFiles(files));
        for (const recoveryFiles of await recordLaunchStates(files)) {
          expect(await dumpLibrary(await launchWithFiles(recoveryFiles))).toEqual(expectedLibrary);
        }
      }
    });

    test('the next launch leaves no file of a chart that is not in the library', async () => {
      const { fileStates } = await recordOperation(runOperation);

      const runtimes = await Promise.all(fileStates.map(launchWithFiles));

      expect(runtimes.flatMap(listUnindexedChartPaths)).toEqual([]);
    });
  },
);

test.each(Object.entries(EDIT_OPERATIONS))(
  '%s, failing at every file operation, is stored whole by the retry',
  async (_, runOperation) => {
    const { newLibrary, fileStates } = await recordOperation(runOperation);

    for (let stepCount = 0; stepCount < fileStates.length - 1; stepCount++) {
      const fixture = await createFixture();
      const stopFailing = fixture.runtime.services.documentFileStore.failAfterSteps(stepCount);
      runOperation(fixture);
      await flushSaves(fixture.runtime);
      expect(fixture.runtime.storageStore.getState().hasSaveError).toBe(true);
      stopFailing();

      expect(await dumpLibrary(await relaunchRuntime(fixture.runtime))).toEqual(newLibrary);
    }
  },
);

test.each(Object.entries(TRANSACTION_OPERATIONS))(
  '%s, failing at every file operation, adds everything or rejects and adds nothing',
  async (_, runOperation) => {
    const { oldLibrary, newLibrary, fileStates } = await recordOperation(runOperation);

    for (let stepCount = 0; stepCount < fileStates.length - 1; stepCount++) {
      const fixture = await createFixture();
      const stopFailing = fixture.runtime.services.documentFileStore.failAfterSteps(stepCount);
      const [{ status }] = await Promise.allSettled([runOperation(fixture)]);
      stopFailing();

      const expectedLibrary = status === 'fulfilled' ? newLibrary : oldLibrary;
      expect(await dumpLibrary(fixture.runtime)).toEqual(expectedLibrary);
      expect(await dumpLibrary(await relaunchRuntime(fixture.runtime))).toEqual(expectedLibrary);
    }
  },
);

describe('an insertion of rows above a position, interrupted at every file operation', () => {
  async function insertRows({ runtime, chartId }: Fixture): Promise<void> {
    await openChart(runtime, chartId);
    commitEdit(runtime, {
      chart: createChartFromRows(['D', 'D', 'D', 'A', 'B', 'C']),
      rowSplice: { startIndex: 0, deletedCount: 0, insertedCount: 3 },
    });
  }

  test('never clamps the position to the previous height', async () => {
    const { fileStates } = await recordOperation(insertRows);

    const runtimes = await Promise.all(fileStates.map(launchWithFiles));

    const rowIndices = runtimes.map(
      ({ trackerStore }) => [...trackerStore.getState().trackStates.values()][0].currentRow,
    );
    expect(new Set(rowIndices)).toEqual(new Set([1, 4]));
  });

  test('gives the old library, the new one, or a request to check the position', async () => {
    const { oldLibrary, newLibrary, fileStates } = await recordOperation(insertRows);

    for (const files of fileStates) {
      const runtime = await launchWithFiles(files);
      const library = await dumpLibrary(runtime);
      const [notice] = runtime.storageStore.getState().recoveryNotices;

      expect([oldLibrary, newLibrary, { type: 'positionsUnverified', name: 'Hearts' }]).toContainEqual(
        notice ?? library,
      );
    }
  });
});
