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
  /**
   * The only rows whose cells can differ, for an edit that keeps the size. Defaults to all rows. The
   * ranges can be in any order and can overlap.
   */
  readonly changedRowRanges?: readonly IndexRange[];
  /** Required when the edit changes the height. */
  readonly rowSplice?: RowSplice;
}

/** Returns the edit's changed rows as sorted, disjoint ranges. */
export function getChangedRowRanges({ chart, changedRowRanges }: ChartEdit): IndexRange[] {
  if (!changedRowRanges) return [{ startIndex: 0, endIndex: chart.height }];
  const mergedRanges: { startIndex: number; endIndex: number }[] = [];
  for (const range of [...changedRowRanges].sort((left, right) => left.startIndex - right.startIndex)) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && range.startIndex <= lastRange.endIndex) {
      lastRange.endIndex = Math.max(lastRange.endIndex, range.endIndex);
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges;
}

/** Returns one edit with the effect of `firstEdit` and then `secondEdit`. Both must keep the height. */
export function mergeEdits(firstEdit: ChartEdit, secondEdit: ChartEdit): ChartEdit {
  if (firstEdit.rowSplice || secondEdit.rowSplice) {
    throw new RangeError('firstEdit and secondEdit must have no rowSplice');
  }
  return {
    chart: secondEdit.chart,
    changedRowRanges: [firstEdit, secondEdit].flatMap(getChangedRowRanges),
  };
}
