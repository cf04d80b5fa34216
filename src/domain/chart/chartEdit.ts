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
