import { createProject } from '@/actions/project/projects';
import { goToRow } from '@/actions/tracker/positionChanges';
import { createChartFromRows, formatRows } from '@dev/testing/chartBuilders';
import { addChartFromRows, getFiles, launchWithFiles, type TestRuntime } from '@dev/testing/storageHelpers';

import { loadChart, saveChart } from './charts';

jest.useFakeTimers();

async function storeChart() {
  const runtime = await launchWithFiles();
  const chartId = addChartFromRows(runtime, 'Fern', ['A', 'A']);
  const projectId = createProject(runtime, { name: 'Gift', folderId: null, chartIds: [chartId] }).id;
  await jest.advanceTimersByTimeAsync(250);
  return { runtime, chartId, projectId, fileStore: runtime.services.documentFileStore };
}

async function readStoredRows(runtime: TestRuntime, chartId: string): Promise<string[]> {
  return formatRows(await loadChart(await launchWithFiles(getFiles(runtime)), chartId));
}

test('edits are stored within 250 ms of the first one', async () => {
  const { runtime, chartId } = await storeChart();

  saveChart(runtime, chartId, createChartFromRows(['B', 'A']));
  await jest.advanceTimersByTimeAsync(150);
  saveChart(runtime, chartId, createChartFromRows(['B', 'C']));
  await jest.advanceTimersByTimeAsync(100);

  expect(await readStoredRows(runtime, chartId)).toEqual(['B', 'C']);
});

test('several changes coalesce into one write each of chart, tracking and index, in that order', async () => {
  const { runtime, chartId, projectId, fileStore } = await storeChart();
  const writeFile = jest.spyOn(fileStore, 'writeFile');

  goToRow(runtime, { projectId, chartId }, 2);
  saveChart(runtime, chartId, createChartFromRows(['B', 'A']));
  saveChart(runtime, chartId, createChartFromRows(['B', 'C']));
  await jest.advanceTimersByTimeAsync(250);

  expect(writeFile.mock.calls.map(([path]) => path)).toEqual([
    `charts/${chartId}.bandchart.tmp`,
    'tracking.json.tmp',
    'library.json.tmp',
  ]);
});

test('a row change writes only the tracking file', async () => {
  const { runtime, chartId, projectId, fileStore } = await storeChart();
  const writeFile = jest.spyOn(fileStore, 'writeFile');

  goToRow(runtime, { projectId, chartId }, 2);
  await jest.advanceTimersByTimeAsync(250);

  expect(writeFile.mock.calls.map(([path]) => path)).toEqual(['tracking.json.tmp']);
});

test('an edit made during a write is stored by the next one', async () => {
  const { runtime, chartId, fileStore } = await storeChart();
  jest
    .spyOn(fileStore, 'onStep')
    .mockImplementationOnce(() => saveChart(runtime, chartId, createChartFromRows(['C', 'C'])));

  saveChart(runtime, chartId, createChartFromRows(['B', 'B']));
  await jest.advanceTimersByTimeAsync(500);

  expect(await readStoredRows(runtime, chartId)).toEqual(['C', 'C']);
});

describe('a failed write', () => {
  async function failSave() {
    const { runtime, chartId, fileStore } = await storeChart();
    const stopFailing = fileStore.failAfterSteps(2);
    saveChart(runtime, chartId, createChartFromRows(['B', 'B']));
    await jest.advanceTimersByTimeAsync(10_000);
    return { runtime, chartId, stopFailing };
  }

  test('sets hasSaveError and is reported once', async () => {
    const { runtime } = await failSave();

    expect(runtime.storageStore.getState().hasSaveError).toBe(true);
    expect(runtime.services.crashReporter.calls).toHaveLength(1);
  });

  test('keeps the last good file', async () => {
    const { runtime, chartId } = await failSave();

    expect(await readStoredRows(runtime, chartId)).toEqual(['A', 'A']);
  });

  test('keeps the change in memory', async () => {
    const { runtime, chartId } = await failSave();

    expect(formatRows(await loadChart(runtime, chartId))).toEqual(['B', 'B']);
  });

  test('is retried without another edit', async () => {
    const { runtime, chartId, stopFailing } = await failSave();

    stopFailing();
    await jest.advanceTimersByTimeAsync(3000);

    expect(await readStoredRows(runtime, chartId)).toEqual(['B', 'B']);
    expect(runtime.storageStore.getState().hasSaveError).toBe(false);
  });
});
