import type { Chart } from '@/domain/chart/chart';
import {
  getRowIndex,
  getRowNumber,
  getRowNumberRange,
  type NumberRange,
  type RowNumbering,
} from '@/domain/chart/rowNumbers';

import { createRepeatRangeSchema } from './trackingSchemas';
import type { TrackPosition } from './trackState';

export function containsNumber({ firstNumber, lastNumber }: NumberRange, rowNumber: number): boolean {
  return rowNumber >= firstNumber && rowNumber <= lastNumber;
}

/** Returns the repeat in displayed row numbers, or null if none is set. */
export function getRepeatRange(position: TrackPosition, numbering: RowNumbering): NumberRange | null {
  const { repeatStart, repeatEnd } = position;
  if (repeatStart === null || repeatEnd === null) return null;
  return getRowNumberRange(numbering, { startIndex: repeatStart, endIndex: repeatEnd + 1 });
}

export function getDisplayedRepeatCount({ repeatCount }: TrackPosition): number {
  return Math.max(0, repeatCount);
}

/** Moves to the first row of `range` if it excludes the current row. */
export function applyRepeat(
  position: TrackPosition,
  numbering: RowNumbering,
  range: NumberRange,
): TrackPosition {
  const { firstNumber, lastNumber } = createRepeatRangeSchema(numbering.height).parse(range);
  const firstRowIndex = getRowIndex(numbering, firstNumber);
  const lastRowIndex = getRowIndex(numbering, lastNumber);
  const containsCurrentRow = containsNumber(range, getRowNumber(numbering, position.currentRow));
  return {
    currentRow: containsCurrentRow ? position.currentRow : firstRowIndex,
    repeatStart: Math.min(firstRowIndex, lastRowIndex),
    repeatEnd: Math.max(firstRowIndex, lastRowIndex),
    repeatCount: getDisplayedRepeatCount(position),
  };
}

export function removeRepeat({ currentRow }: TrackPosition): TrackPosition {
  return { currentRow, repeatStart: null, repeatEnd: null, repeatCount: 0 };
}

/**
 * Returns a range of `repeatRowCount` rows that contains `rowNumber`, so that accepting it never moves
 * the current row. The range starts on a period boundary unless the chart ends within that period.
 */
export function suggestRepeatRange(height: number, repeatRowCount: number, rowNumber: number): NumberRange {
  const lastNumber = Math.min(height, Math.ceil(rowNumber / repeatRowCount) * repeatRowCount);
  return { firstNumber: lastNumber - repeatRowCount + 1, lastNumber };
}

export function cropToRepeat(chart: Chart, { firstNumber, lastNumber }: NumberRange): Chart {
  const height = lastNumber - firstNumber + 1;
  const startOffset = Math.min(getRowIndex(chart, firstNumber), getRowIndex(chart, lastNumber)) * chart.width;
  return { ...chart, height, cells: chart.cells.slice(startOffset, startOffset + height * chart.width) };
}
