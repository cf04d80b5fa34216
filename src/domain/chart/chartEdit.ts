import type { Chart, IndexRange } from './chart';

/** At `startIndex`, `deletedCount` rows were removed and then `insertedCount` rows were added. */
export interface RowSplice {
  readonly startIndex: number;
  readonly deletedCount: number;
  readonly insertedCount: number;
}

export interface ChartEdit {
  /** The chart after the edit. */
  readonly chart: Chart;
  /** The only rows whose cells can differ, for an edit that keeps the size. Defaults to all rows. */
  readonly changedRowRange?: IndexRange;
  /** Required when the edit changes the height. */
  readonly rowSplice?: RowSplice;
}

/** Returns the smallest range that contains all of `ranges`. */
export function getEnclosingRange(ranges: readonly IndexRange[]): IndexRange {
  return {
    startIndex: Math.min(...ranges.map((range) => range.startIndex)),
    endIndex: Math.max(...ranges.map((range) => range.endIndex)),
  };
}

export function getChangedRowRange(edit: ChartEdit): IndexRange {
  return edit.changedRowRange ?? { startIndex: 0, endIndex: edit.chart.height };
}

/** Returns one edit with the effect of `firstEdit` and then `secondEdit`. Both must keep the height. */
export function mergeEdits(firstEdit: ChartEdit, secondEdit: ChartEdit): ChartEdit {
  if (firstEdit.rowSplice || secondEdit.rowSplice) {
    throw new RangeError('firstEdit and secondEdit must have no rowSplice');
  }
  return {
    chart: secondEdit.chart,
    changedRowRange: getEnclosingRange([firstEdit, secondEdit].map(getChangedRowRange)),
  };
}
