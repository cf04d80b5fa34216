import { getRowNumber, type NumberRange, type RowNumbering } from '@/domain/chart/rowNumbers';

import { getDisplayedRepeatCount, getRepeatRange } from './repeat';
import { createInitialPosition, type TrackPosition } from './trackState';

/** A position in the terms that the screens show. */
export interface DisplayedPosition {
  readonly rowIndex: number;
  readonly rowNumber: number;
  readonly rowCount: number;
  readonly repeatRange: NumberRange | null;
  readonly repeatCount: number;
  /** False within a repeat, where Previous wraps. */
  readonly isFirstRow: boolean;
  /** False within a repeat, where Next wraps. */
  readonly isLastRow: boolean;
}

export function getDisplayedPosition(
  numbering: RowNumbering,
  position: TrackPosition = createInitialPosition(numbering),
): DisplayedPosition {
  const rowNumber = getRowNumber(numbering, position.currentRow);
  const repeatRange = getRepeatRange(position, numbering);
  return {
    rowIndex: position.currentRow,
    rowNumber,
    rowCount: numbering.height,
    repeatRange,
    repeatCount: getDisplayedRepeatCount(position),
    isFirstRow: repeatRange === null && rowNumber === 1,
    isLastRow: repeatRange === null && rowNumber === numbering.height,
  };
}
