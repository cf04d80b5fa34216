import { getRowIndex, getRowNumber, type RowNumbering } from '@/domain/chart/rowNumbers';

import { containsNumber, getDisplayedRepeatCount, getRepeatRange, removeRepeat } from './repeat';
import { createRowNumberSchema } from './trackingSchemas';
import { MIN_REPEAT_COUNT, type TrackPosition } from './trackState';

export type StepDirection = 'next' | 'previous';

export type StepOutcome = 'moved' | 'wrapped' | 'startOfChart' | 'endOfChart';

interface StepResult {
  readonly position: TrackPosition;
  readonly outcome: StepOutcome;
}

/** Moves by one displayed row number. Returns `position` itself at either end of a chart with no repeat. */
export function stepPosition(
  position: TrackPosition,
  numbering: RowNumbering,
  direction: StepDirection,
): StepResult {
  const isForward = direction === 'next';
  const increment = isForward ? 1 : -1;
  const rowNumber = getRowNumber(numbering, position.currentRow) + increment;
  const repeatRange = getRepeatRange(position, numbering);

  if (containsNumber(repeatRange ?? { firstNumber: 1, lastNumber: numbering.height }, rowNumber)) {
    return { position: { ...position, currentRow: getRowIndex(numbering, rowNumber) }, outcome: 'moved' };
  }
  if (!repeatRange) return { position, outcome: isForward ? 'endOfChart' : 'startOfChart' };

  const currentRow = getRowIndex(numbering, isForward ? repeatRange.firstNumber : repeatRange.lastNumber);
  const repeatCount = Math.max(MIN_REPEAT_COUNT, position.repeatCount + increment);
  return { position: { ...position, currentRow, repeatCount }, outcome: 'wrapped' };
}

/** Removes the repeat if it excludes `rowNumber`. */
export function moveToRowNumber(
  position: TrackPosition,
  numbering: RowNumbering,
  rowNumber: number,
): TrackPosition {
  createRowNumberSchema(numbering.height).parse(rowNumber);
  const repeatRange = getRepeatRange(position, numbering);
  const movedPosition = {
    ...position,
    currentRow: getRowIndex(numbering, rowNumber),
    repeatCount: getDisplayedRepeatCount(position),
  };
  return repeatRange && !containsNumber(repeatRange, rowNumber) ? removeRepeat(movedPosition) : movedPosition;
}

/** Moves to the first row of the repeat, else of the chart, and resets the repeat count. */
export function resetPosition(position: TrackPosition, numbering: RowNumbering): TrackPosition {
  const rowNumber = getRepeatRange(position, numbering)?.firstNumber ?? 1;
  return { ...position, currentRow: getRowIndex(numbering, rowNumber), repeatCount: 0 };
}
