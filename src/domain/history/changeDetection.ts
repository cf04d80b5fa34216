import type { Chart, IndexRange } from '@/domain/chart/chart';
import { getChangedRowRanges, type ChartEdit } from '@/domain/chart/chartEdit';

function hasEqualSize(chart: Chart, otherChart: Chart): boolean {
  return chart.width === otherChart.width && chart.height === otherChart.height;
}

function hasEqualPalette({ palette }: Chart, { palette: otherPalette }: Chart): boolean {
  return (
    palette.length === otherPalette.length &&
    palette.every(
      ({ hex, yarnName }, index) =>
        hex === otherPalette[index].hex && yarnName === otherPalette[index].yarnName,
    )
  );
}

function hasEqualOverrides(chart: Chart, otherChart: Chart): boolean {
  if (chart.columnPalettes === otherChart.columnPalettes) return true;
  const columnIndices = Object.keys({ ...chart.columnPalettes, ...otherChart.columnPalettes }).map(Number);
  return columnIndices.every((columnIndex) => {
    const overrides = chart.columnPalettes[columnIndex] ?? [];
    const otherOverrides = otherChart.columnPalettes[columnIndex] ?? [];
    return chart.palette.every((_, index) => (overrides[index] ?? null) === (otherOverrides[index] ?? null));
  });
}

function hasEqualGuides({ guides }: Chart, { guides: otherGuides }: Chart): boolean {
  return (
    guides.enabled === otherGuides.enabled &&
    guides.spacing === otherGuides.spacing &&
    guides.offset === otherGuides.offset
  );
}

function hasEqualCells({ cells, width }: Chart, { cells: otherCells }: Chart, rowRange: IndexRange): boolean {
  const endCellIndex = rowRange.endIndex * width;
  for (let cellIndex = rowRange.startIndex * width; cellIndex < endCellIndex; cellIndex++) {
    if (cells[cellIndex] !== otherCells[cellIndex]) return false;
  }
  return true;
}

/** Returns the only rows that `edit` can display differently, or null if it changes size or colors. */
export function getRedrawRowRanges(chart: Chart, edit: ChartEdit): IndexRange[] | null {
  const keepsSizeAndColors =
    hasEqualSize(chart, edit.chart) &&
    hasEqualPalette(chart, edit.chart) &&
    hasEqualOverrides(chart, edit.chart);
  if (!keepsSizeAndColors) return null;
  return chart.cells === edit.chart.cells ? [] : getChangedRowRanges(edit);
}

export function hasChanges(chart: Chart, edit: ChartEdit): boolean {
  const rowRanges = getRedrawRowRanges(chart, edit);
  if (!rowRanges || !hasEqualGuides(chart, edit.chart)) return true;
  return rowRanges.some((rowRange) => !hasEqualCells(chart, edit.chart, rowRange));
}
