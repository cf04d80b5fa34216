import type { CellPosition, Chart, ChartSize, IndexRange, RowDirection } from '@/domain/chart/chart';
import { getGuidePositions } from '@/domain/chart/guides';
import type { Selection } from '@/domain/chart/selection';
import { clampNumber } from '@/domain/clampNumber';

import type { Point, Rect } from './geometry';

/** A chart's geometry without its cells, so that it is cheap to copy to the UI thread. */
export interface ChartGrid extends ChartSize {
  readonly rowDirection: RowDirection;
  readonly hasOffsetRows: boolean;
  readonly guidePositions: readonly number[];
}

/** Positions a chart on a canvas: `x` and `y` locate the chart's top left corner. */
export interface Viewport extends Point {
  readonly cellSize: number;
}

export function getChartGrid(chart: Chart): ChartGrid {
  return {
    width: chart.width,
    height: chart.height,
    rowDirection: chart.rowDirection,
    hasOffsetRows: chart.hasOffsetRows && chart.weaveType === 'doubleWeave' && chart.height > 1,
    guidePositions: getGuidePositions(chart),
  };
}

/** Returns the horizontal offset of a row, in cells. */
export function getRowOffset(grid: ChartGrid, rowIndex: number): number {
  'worklet';
  return grid.hasOffsetRows && rowIndex % 2 !== 0 ? 0.5 : 0;
}

/** Returns the drawn width in cells, which includes the overhang of offset rows. */
export function getDrawnWidth(grid: ChartGrid): number {
  'worklet';
  return grid.width + getRowOffset(grid, 1);
}

/** Returns the cell drawn at `point`. It is outside the chart when the point is. */
export function getCellAtPoint(grid: ChartGrid, viewport: Viewport, point: Point): CellPosition {
  'worklet';
  const rowIndex = Math.floor((point.y - viewport.y) / viewport.cellSize);
  const columnIndex = Math.floor((point.x - viewport.x) / viewport.cellSize - getRowOffset(grid, rowIndex));
  return { rowIndex, columnIndex };
}

export function getCellCenter(grid: ChartGrid, viewport: Viewport, cell: CellPosition): Point {
  'worklet';
  return {
    x: viewport.x + (cell.columnIndex + getRowOffset(grid, cell.rowIndex) + 0.5) * viewport.cellSize,
    y: viewport.y + (cell.rowIndex + 0.5) * viewport.cellSize,
  };
}

export function containsCell(size: ChartSize, { rowIndex, columnIndex }: CellPosition): boolean {
  'worklet';
  return rowIndex >= 0 && rowIndex < size.height && columnIndex >= 0 && columnIndex < size.width;
}

export function clampCell(size: ChartSize, cell: CellPosition): CellPosition {
  'worklet';
  return {
    rowIndex: clampNumber(cell.rowIndex, 0, size.height - 1),
    columnIndex: clampNumber(cell.columnIndex, 0, size.width - 1),
  };
}

/** Returns the bounding box of `region`, ignoring any wrap past the last row. */
export function getRegionRect(grid: ChartGrid, viewport: Viewport, region: Selection): Rect {
  'worklet';
  const { cellSize } = viewport;
  const isSingleRow = region.rowCount === 1;
  const leftOffset = isSingleRow ? getRowOffset(grid, region.rowIndex) : 0;
  const overhang = isSingleRow ? 0 : getRowOffset(grid, 1);
  return {
    x: viewport.x + (region.columnIndex + leftOffset) * cellSize,
    y: viewport.y + region.rowIndex * cellSize,
    width: (region.columnCount + overhang) * cellSize,
    height: region.rowCount * cellSize,
  };
}

export function getChartRect(grid: ChartGrid, { x, y, cellSize }: Viewport): Rect {
  'worklet';
  return { x, y, width: getDrawnWidth(grid) * cellSize, height: grid.height * cellSize };
}

export function getVisibleRowRange(grid: ChartGrid, viewport: Viewport, bounds: Rect): IndexRange {
  'worklet';
  const top = (bounds.y - viewport.y) / viewport.cellSize;
  return {
    startIndex: clampNumber(Math.floor(top), 0, grid.height),
    endIndex: clampNumber(Math.ceil(top + bounds.height / viewport.cellSize), 0, grid.height),
  };
}

export function getVisibleColumnRange(grid: ChartGrid, viewport: Viewport, bounds: Rect): IndexRange {
  'worklet';
  const left = (bounds.x - viewport.x) / viewport.cellSize;
  return {
    startIndex: clampNumber(Math.floor(left - getRowOffset(grid, 1)), 0, grid.width),
    endIndex: clampNumber(Math.ceil(left + bounds.width / viewport.cellSize), 0, grid.width),
  };
}
