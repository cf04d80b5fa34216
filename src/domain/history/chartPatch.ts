import type { Chart, IndexRange } from '@/domain/chart/chart';
import { getChangedRowRange, type ChartEdit, type RowSplice } from '@/domain/chart/chartEdit';

/** Restores an earlier state of a chart's contents. `ChartOptions` are outside the history. */
export interface ChartPatch extends Pick<
  Chart,
  'width' | 'height' | 'palette' | 'columnPalettes' | 'guides'
> {
  /** The rows to remove from the chart that the patch is applied to. */
  readonly replacedRowRange: IndexRange;
  /** The cells of the rows that replace them, `width` to a row. */
  readonly rowCells: Uint8Array;
  readonly rowSplice?: RowSplice;
}

/** Returns the rows of `chart` whose cells `edit` replaces, and the number of rows that replace them. */
function getCellSplice(chart: Chart, edit: ChartEdit): RowSplice {
  if (edit.chart.width !== chart.width) {
    return { startIndex: 0, deletedCount: chart.height, insertedCount: edit.chart.height };
  }
  if (edit.rowSplice) return edit.rowSplice;
  const { startIndex, endIndex } = getChangedRowRange(edit);
  const rowCount = edit.chart.cells === chart.cells ? 0 : endIndex - startIndex;
  return { startIndex, deletedCount: rowCount, insertedCount: rowCount };
}

function assertRowSplice(chart: Chart, { chart: editedChart, rowSplice }: ChartEdit): void {
  const addedRowCount = rowSplice ? rowSplice.insertedCount - rowSplice.deletedCount : 0;
  if (chart.height + addedRowCount !== editedChart.height) {
    throw new RangeError(
      `rowSplice adds ${addedRowCount} rows, but height changes from ${chart.height} to ${editedChart.height}`,
    );
  }
}

function invertRowSplice({ startIndex, deletedCount, insertedCount }: RowSplice): RowSplice {
  return { startIndex, deletedCount: insertedCount, insertedCount: deletedCount };
}

/** Returns the patch that turns `edit.chart` back into `chart`. */
export function createInversePatch(chart: Chart, edit: ChartEdit): ChartPatch {
  assertRowSplice(chart, edit);
  const { width, height, palette, columnPalettes, guides } = chart;
  const { startIndex, deletedCount, insertedCount } = getCellSplice(chart, edit);
  return {
    width,
    height,
    palette,
    columnPalettes,
    guides,
    replacedRowRange: { startIndex, endIndex: startIndex + insertedCount },
    // A subarray() view would keep all of chart.cells in memory.
    rowCells: chart.cells.slice(startIndex * width, (startIndex + deletedCount) * width),
    rowSplice: edit.rowSplice && invertRowSplice(edit.rowSplice),
  };
}

function replaceRows(chart: Chart, rowRange: IndexRange, rowCells: Uint8Array): Uint8Array {
  const precedingCells = chart.cells.subarray(0, rowRange.startIndex * chart.width);
  const followingCells = chart.cells.subarray(rowRange.endIndex * chart.width);
  const cells = new Uint8Array(precedingCells.length + rowCells.length + followingCells.length);
  cells.set(precedingCells);
  cells.set(rowCells, precedingCells.length);
  cells.set(followingCells, precedingCells.length + rowCells.length);
  return cells;
}

export function applyPatch(chart: Chart, patch: ChartPatch): { edit: ChartEdit; inversePatch: ChartPatch } {
  const { replacedRowRange, rowCells, rowSplice, ...contents } = patch;
  const patchedChart = { ...chart, ...contents, cells: replaceRows(chart, replacedRowRange, rowCells) };
  const edit = rowSplice
    ? { chart: patchedChart, rowSplice }
    : { chart: patchedChart, changedRowRange: replacedRowRange };
  return { edit, inversePatch: createInversePatch(chart, edit) };
}
