import type { Runtime } from '@/actions/runtime';
import { setChartLocked, updateChartOptions } from '@/actions/storage/charts';
import { flushSaves } from '@/actions/storage/flushSaves';
import type { TrackTarget } from '@/domain/tracking/trackState';
import { createMemoryServices, type MemoryServices } from '@dev/memory/memoryServices';
import { launchRuntime } from '@dev/scenarios/seedStorage';
import { addTrackedChart, readDisplayedPosition } from '@dev/testing/trackerFixtures';

import { goToRow, setRepeat } from './positionChanges';
import { stepRow } from './stepRow';
import { findTrackState } from './trackStates';

let services: MemoryServices;
let runtime: Runtime;
let target: TrackTarget;

beforeEach(async () => {
  jest.useFakeTimers();
  services = createMemoryServices();
  runtime = await launchRuntime(services);
  target = addTrackedChart(runtime);
});

async function relaunchRuntime(): Promise<void> {
  await flushSaves(runtime);
  runtime = await launchRuntime(services);
}

test('1,000 advances that overlap their saves relaunch on the exact row and repeat count', async () => {
  setRepeat(runtime, target, { firstNumber: 3, lastNumber: 9 });

  for (let stepIndex = 0; stepIndex < 1000; stepIndex++) {
    stepRow(runtime, target, 'next');
    jest.advanceTimersByTime(7);
    await Promise.resolve();
  }
  await jest.advanceTimersByTimeAsync(1000);

  expect(readDisplayedPosition(await launchRuntime(services), target)).toMatchObject({
    rowNumber: 9,
    repeatCount: 142,
  });
});

test('previous from the first pass, a relaunch and next count no repeat', async () => {
  setRepeat(runtime, target, { firstNumber: 3, lastNumber: 9 });

  stepRow(runtime, target, 'previous');
  await relaunchRuntime();
  stepRow(runtime, target, 'next');

  expect(readDisplayedPosition(runtime, target)).toMatchObject({ rowNumber: 3, repeatCount: 0 });
});

test('each row plays a tick, and a step past the last row plays a warning', () => {
  goToRow(runtime, target, 10);

  for (let stepIndex = 0; stepIndex < 3; stepIndex++) stepRow(runtime, target, 'next');

  expect(services.hapticEvents).toEqual(['tick', 'tick', 'warning']);
});

test('previous on row 1 does not start the chart', () => {
  stepRow(runtime, target, 'previous');

  expect(findTrackState(runtime, target)).toBeUndefined();
});

test('stepRow leaves the library, and so every updatedAt, unchanged', () => {
  const { library } = runtime.libraryStore.getState();

  stepRow(runtime, target, 'next');

  expect(runtime.libraryStore.getState().library).toBe(library);
});

test('a locked chart can be tracked', () => {
  setChartLocked(runtime, target.chartId, true);

  stepRow(runtime, target, 'next');

  expect(readDisplayedPosition(runtime, target).rowNumber).toBe(2);
});

test('stepRow rejects a chart that is not in the project', () => {
  expect(() => stepRow(runtime, { ...target, projectId: 'unknown' }, 'next')).toThrow('projectId "unknown"');
});

test('changing the row direction keeps a started project on the same chart row', async () => {
  goToRow(runtime, target, 3);

  await updateChartOptions(runtime, target.chartId, { rowDirection: 'bottomUp' });

  expect(readDisplayedPosition(runtime, target)).toMatchObject({ rowIndex: 2, rowNumber: 10 });
});

test('changing the row direction keeps an unstarted project on row number 1', async () => {
  await updateChartOptions(runtime, target.chartId, { rowDirection: 'bottomUp' });

  expect(readDisplayedPosition(runtime, target)).toMatchObject({ rowIndex: 11, rowNumber: 1 });
});
