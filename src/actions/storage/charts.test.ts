import { openChart } from '@/actions/editor/editorSession';
import { deleteItems } from '@/actions/library/deleteItems';
import { createProject } from '@/actions/project/projects';
import type { Runtime } from '@/actions/runtime';
import { goToRow } from '@/actions/tracker/positionChanges';
import { getChartPath } from '@/storage/storagePaths';
import { createChartFromRows, formatRows } from '@dev/testing/chartBuilders';
import {
  addChartFromRows,
  getFiles,
  launchWithFiles,
  listItemPaths,
  relaunchRuntime,
} from '@dev/testing/storageHelpers';

import {
  DamagedChartError,
  loadChart,
  renameChart,
  saveChart,
  setChartLocked,
  updateChartOptions,
} from './charts';
import { flushSaves } from './flushSaves';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-01T12:00:00.000Z') }));

async function storeChart() {
  const runtime = await launchWithFiles();
  const chartId = addChartFromRows(runtime, 'Fern', ['A', 'B', 'C']);
  return { runtime: await relaunchRuntime(runtime), chartId };
}

function getSummary(runtime: Runtime, chartId: string) {
  return runtime.libraryStore.getState().library.get(chartId);
}

test('saveChart updates the size, revision and updatedAt of the summary', async () => {
  const { runtime, chartId } = await storeChart();
  jest.setSystemTime(new Date('2027-02-02T08:00:00.000Z'));

  saveChart(runtime, chartId, createChartFromRows(['ABCD']));

  expect(getSummary(runtime, chartId)).toMatchObject({
    width: 4,
    height: 1,
    revision: 2,
    createdAt: '2027-01-01T12:00:00.000Z',
    updatedAt: '2027-02-02T08:00:00.000Z',
  });
});

test('a rename is stored even if the chart file is unreadable', async () => {
  const { runtime, chartId } = await storeChart();
  jest.spyOn(runtime.services.documentFileStore, 'readText').mockRejectedValue(new Error('I/O error'));

  renameChart(runtime, chartId, 'Bracken');

  expect(listItemPaths(await relaunchRuntime(runtime))).toEqual(['Bracken']);
});

describe('loadChart', () => {
  test('reads no file for the chart that was just saved', async () => {
    const { runtime, chartId } = await storeChart();
    const readText = jest.spyOn(runtime.services.documentFileStore, 'readText');
    saveChart(runtime, chartId, createChartFromRows(['D']));
    await flushSaves(runtime);

    expect(formatRows(await loadChart(runtime, chartId))).toEqual(['D']);
    expect(readText).not.toHaveBeenCalled();
  });

  test('returns a save that was made during its read', async () => {
    const { runtime, chartId } = await storeChart();

    const pendingChart = loadChart(runtime, chartId);
    saveChart(runtime, chartId, createChartFromRows(['D']));

    expect(formatRows(await pendingChart)).toEqual(['D']);
  });

  test('marks a chart with no valid copy as damaged', async () => {
    const { runtime, chartId } = await storeChart();
    getFiles(runtime).set(getChartPath(chartId), '{');

    await expect(loadChart(runtime, chartId)).rejects.toThrow(DamagedChartError);
    expect([...runtime.libraryStore.getState().damagedChartIds]).toEqual([chartId]);
  });

  test('succeeds again after an I/O error, which does not mark the chart', async () => {
    const { runtime, chartId } = await storeChart();
    jest.spyOn(runtime.services.documentFileStore, 'readText').mockRejectedValueOnce(new Error('I/O error'));

    await expect(loadChart(runtime, chartId)).rejects.toThrow('I/O error');
    expect(runtime.libraryStore.getState().damagedChartIds.size).toBe(0);
    expect(formatRows(await loadChart(runtime, chartId))).toEqual(['A', 'B', 'C']);
  });
});

test('deleting a damaged chart removes its .corrupt file', async () => {
  const { runtime, chartId } = await storeChart();
  getFiles(runtime).set(getChartPath(chartId), '{');
  await Promise.allSettled([loadChart(runtime, chartId)]);

  deleteItems(runtime, [chartId]);
  await flushSaves(runtime);

  expect(await runtime.services.documentFileStore.listFileNames('charts')).toEqual([]);
});

describe('a chart that rolls back to a shorter .bak copy', () => {
  async function loadRolledBackChart() {
    const { runtime: previousRuntime, chartId } = await storeChart();
    saveChart(previousRuntime, chartId, createChartFromRows(['A', 'B', 'C', 'D', 'A']));
    const projectId = createProject(previousRuntime, {
      name: 'Gift',
      folderId: null,
      chartIds: [chartId],
    }).id;
    goToRow(previousRuntime, { projectId, chartId }, 5);
    const runtime = await relaunchRuntime(previousRuntime);
    getFiles(runtime).set(getChartPath(chartId), '{');
    await Promise.all([loadChart(runtime, chartId), loadChart(runtime, chartId)]);
    return { runtime, chartId };
  }

  test('gets a matching summary with an unused revision', async () => {
    const { runtime, chartId } = await loadRolledBackChart();

    expect(getSummary(runtime, chartId)).toMatchObject({ height: 3, revision: 3 });
  });

  test('has its positions clamped', async () => {
    const { runtime } = await loadRolledBackChart();

    expect([...runtime.trackerStore.getState().trackStates.values()]).toMatchObject([{ currentRow: 2 }]);
  });

  test('is reported once, with a request to check the positions', async () => {
    const { runtime } = await loadRolledBackChart();

    expect(runtime.storageStore.getState().recoveryNotices).toEqual([
      { type: 'chartRolledBack', name: 'Fern' },
      { type: 'positionsUnverified', name: 'Fern' },
    ]);
  });
});

describe('updateChartOptions', () => {
  test('applies to a locked chart and keeps updatedAt', async () => {
    const { runtime, chartId } = await storeChart();
    setChartLocked(runtime, chartId, true);
    jest.setSystemTime(new Date('2027-02-02T08:00:00.000Z'));

    await updateChartOptions(runtime, chartId, { rowDirection: 'bottomUp' });

    expect(getSummary(runtime, chartId)).toMatchObject({
      rowDirection: 'bottomUp',
      updatedAt: '2027-01-01T12:00:00.000Z',
    });
  });

  test('updates the chart that is open in the editor', async () => {
    const { runtime, chartId } = await storeChart();
    await openChart(runtime, chartId);

    await updateChartOptions(runtime, chartId, { floatLimit: 7 });

    expect(runtime.editorStore.getState().chart?.floatLimit).toBe(7);
  });

  test('stores both of two concurrent updates', async () => {
    const { runtime, chartId } = await storeChart();

    await Promise.all([
      updateChartOptions(runtime, chartId, { floatLimit: 7 }),
      updateChartOptions(runtime, chartId, { hasOffsetRows: true }),
    ]);

    expect(await loadChart(await relaunchRuntime(runtime), chartId)).toMatchObject({
      floatLimit: 7,
      hasOffsetRows: true,
    });
  });
});
