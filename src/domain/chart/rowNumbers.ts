import type { Chart, IndexRange } from './chart';

export type RowNumbering = Pick<Chart, 'height' | 'rowDirection'>;

/** Inclusive, with `firstNumber <= lastNumber`. */
export interface NumberRange {
  readonly firstNumber: number;
  readonly lastNumber: number;
}

export function getRowNumber(numbering: RowNumbering, rowIndex: number): number {
  'worklet';
  return numbering.rowDirection === 'topDown' ? rowIndex + 1 : numbering.height - rowIndex;
}

export function getRowIndex(numbering: RowNumbering, rowNumber: number): number {
  'worklet';
  return numbering.rowDirection === 'topDown' ? rowNumber - 1 : numbering.height - rowNumber;
}

export function getRowNumberRange(numbering: RowNumbering, rowRange: IndexRange): NumberRange {
  const topNumber = getRowNumber(numbering, rowRange.startIndex);
  const bottomNumber = getRowNumber(numbering, rowRange.endIndex - 1);
  return {
    firstNumber: Math.min(topNumber, bottomNumber),
    lastNumber: Math.max(topNumber, bottomNumber),
  };
}
