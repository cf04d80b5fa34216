import type { Chart, IndexRange } from '@/domain/chart/chart';
import { getChangedRowRanges, type ChartEdit, type RowSplice } from '@/domain/chart/chartEdit';

interface RowReplacement {
  /** The rows to remove from the chart that the patch is applied to. */
  readonly rowRange: IndexRange;
  /** The cells of the rows that replace them, at the patch's width. */
  readonly cells: Uint8Array;
}

type ChartProperties = Pick<Chart, 'width' | 'height' | 'palette' | 'columnPalettes' | 'guides'>;

/** Restores an earlier state of a chart's contents. `ChartOptions` are outside the history. */
export interface ChartPatch extends ChartProperties {
  /** A patch that changes the size has exactly one. */
  readonly rowReplacements: readonly RowReplacement[];
  readonly rowSplice?: RowSplice;
}

/** Returns each range of `chart`'s rows whose cells `edit` replaces, with the row count that replaces it. */
function getCellSplices(chart: Chart, edit: ChartEdit): RowSplice[] {
  if (edit.chart.width !== chart.width) {
    return [{ startIndex: 0, deletedCount: chart.height, insertedCount: edit.chart.height }];
  }
  if (edit.rowSplice) return [edit.rowSplice];
  if (edit.chart.cells === chart.cells) return [];
  return getChangedRowRanges(edit).map(({ startIndex, endIndex }) => {
    const rowCount = endIndex - startIndex;
    return { startIndex, deletedCount: rowCount, insertedCount: rowCount };
  });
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
  const rowReplacements = getCellSplices(chart, edit).map(({ startIndex, deletedCount, insertedCount }) => ({
    rowRange: { startIndex, endIndex: startIndex + insertedCount },
    // A subarray() view would keep all of chart.cells in memory.
    cells: chart.cells.slice(startIndex * width, (startIndex + deletedCount) * width),
  }));
  const rowSplice = edit.rowSplice && invertRowSplice(edit.rowSplice);
  return { width, height, palette, columnPalettes, guides, rowReplacements, rowSplice };
}

function replaceRows(sourceCells: Uint8Array, width: number, replacement: RowReplacement): Uint8Array {
  const precedingCells = sourceCells.subarray(0, replacement.rowRange.startIndex * width);
  const followingCells = sourceCells.subarray(replacement.rowRange.endIndex * width);
  const cells = new Uint8Array(precedingCells.length + replacement.cells.length + followingCells.length);
  cells.set(precedingCells);
  cells.set(replacement.cells, precedingCells.length);
  cells.set(followingCells, precedingCells.length + replacement.cells.length);
  return cells;
}

export function applyPatch(chart: Chart, patch: ChartPatch): { edit: ChartEdit; inversePatch: ChartPatch } {
  const { rowReplacements, rowSplice, ...properties } = patch;
  const cells = rowReplacements.reduce(
    (sourceCells, replacement) => replaceRows(sourceCells, chart.width, replacement),
    chart.cells,
  );
  const patchedChart = { ...chart, ...properties, cells };
  const edit = rowSplice
    ? { chart: patchedChart, rowSplice }
    : { chart: patchedChart, changedRowRanges: rowReplacements.map(({ rowRange }) => rowRange) };
  return { edit, inversePatch: createInversePatch(chart, edit) };
}
