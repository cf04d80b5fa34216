import type { Axis, CellPosition, ChartSize, IndexRange } from './chart';

/**
 * A rectangle whose top left cell is inside the chart. After a wrapping nudge `rowIndex + rowCount` can
 * exceed the chart's height, and the remaining rows continue from row index 0. Columns never wrap.
 */
export interface Selection extends CellPosition {
  readonly rowCount: number;
  readonly columnCount: number;
}

/** Returns the selection's rows from its first to its last: one range, or two if it wraps. */
export function getSelectionRowRanges(selection: Selection, height: number): IndexRange[] {
  'worklet';
  const endIndex = selection.rowIndex + selection.rowCount;
  if (endIndex <= height) return [{ startIndex: selection.rowIndex, endIndex }];
  return [
    { startIndex: selection.rowIndex, endIndex: height },
    { startIndex: 0, endIndex: endIndex - height },
  ];
}

/** Returns the selection of the whole rows or columns in `range`. */
export function createLineSelection(size: ChartSize, axis: Axis, range: IndexRange): Selection {
  'worklet';
  const lineCount = range.endIndex - range.startIndex;
  return axis === 'row'
    ? { rowIndex: range.startIndex, columnIndex: 0, rowCount: lineCount, columnCount: size.width }
    : { rowIndex: 0, columnIndex: range.startIndex, rowCount: size.height, columnCount: lineCount };
}

export function createFullSelection({ width, height }: ChartSize): Selection {
  return { rowIndex: 0, columnIndex: 0, rowCount: height, columnCount: width };
}

/** Returns the part of `region` inside a chart of `size`, with no wrapping, or null if there is none. */
export function clipRegion(region: Selection, size: ChartSize): Selection | null {
  'worklet';
  const rowIndex = Math.max(region.rowIndex, 0);
  const columnIndex = Math.max(region.columnIndex, 0);
  const rowCount = Math.min(region.rowIndex + region.rowCount, size.height) - rowIndex;
  const columnCount = Math.min(region.columnIndex + region.columnCount, size.width) - columnIndex;
  return rowCount > 0 && columnCount > 0 ? { rowIndex, columnIndex, rowCount, columnCount } : null;
}

/** Returns what remains of `selection` when its chart is resized. A resize drops the wrapped rows. */
export function clampSelection(
  selection: Selection | null,
  previousSize: ChartSize,
  size: ChartSize,
): Selection | null {
  const isResized = previousSize.width !== size.width || previousSize.height !== size.height;
  if (!selection || !isResized) return selection;
  return clipRegion(selection, { width: size.width, height: Math.min(previousSize.height, size.height) });
}
