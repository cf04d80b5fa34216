import { ZodError } from 'zod';

import { createRuntime, type Runtime } from '@/actions/runtime';
import type { TrackTarget } from '@/domain/tracking/trackState';
import { createMemoryServices } from '@dev/memory/memoryServices';
import { addTrackedChart, readDisplayedPosition } from '@dev/testing/trackerFixtures';

import { clearRepeat, goToRow, setRepeat, setRepeatCount, undoPositionChange } from './positionChanges';
import { stepRow } from './stepRow';
import { findTrackState } from './trackStates';

const REPEAT_RANGE = { firstNumber: 8, lastNumber: 10 };

let runtime: Runtime;
let target: TrackTarget;

beforeEach(() => {
  runtime = createRuntime(createMemoryServices());
  target = addTrackedChart(runtime);
});

test('undoing a jump out of the repeat restores the row, the repeat and its count', () => {
  setRepeat(runtime, target, REPEAT_RANGE);
  setRepeatCount(runtime, target, 5);

  undoPositionChange(runtime, goToRow(runtime, target, 2));

  expect(readDisplayedPosition(runtime, target)).toMatchObject({
    rowNumber: 8,
    repeatRange: REPEAT_RANGE,
    repeatCount: 5,
  });
});

test('undoing the first change leaves the chart unstarted', () => {
  undoPositionChange(runtime, goToRow(runtime, target, 5));

  expect(findTrackState(runtime, target)).toBeUndefined();
});

test('undo does nothing after a later step', () => {
  const change = goToRow(runtime, target, 5);
  stepRow(runtime, target, 'next');

  undoPositionChange(runtime, change);

  expect(readDisplayedPosition(runtime, target).rowNumber).toBe(6);
});

test('clearRepeat keeps the current row', () => {
  setRepeat(runtime, target, REPEAT_RANGE);

  clearRepeat(runtime, target);

  expect(readDisplayedPosition(runtime, target)).toMatchObject({ rowNumber: 8, repeatRange: null });
});

test('a change that keeps the current row starts no weaving session', () => {
  setRepeat(runtime, target, { firstNumber: 1, lastNumber: 4 });

  expect(findTrackState(runtime, target)).toMatchObject({ lastWovenAt: null, sessionStartRow: null });
});

test.each([-1, 1.5, NaN])('setRepeatCount rejects %d', (repeatCount) => {
  expect(() => setRepeatCount(runtime, target, repeatCount)).toThrow(ZodError);
});
