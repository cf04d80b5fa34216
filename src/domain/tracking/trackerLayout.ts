import { getDrawnWidth, getRowOffset, type ChartGrid } from '@/domain/canvas/chartGrid';
import type { Rect, Size } from '@/domain/canvas/geometry';
import { clampNumber } from '@/domain/clampNumber';

import type { ColorRun } from './colorRuns';

/** The distance from the current row's cells to the outer edge of its frame. */
export const FRAME_PADDING = 6;

const ROW_NUMBER_DIGIT_WIDTH = 7;
const MIN_CELL_SIZE = 2;
const MAX_CELL_SIZE = 48;
const MIN_FITTED_CELL_SIZE = 5;
const READABLE_CELL_SIZE = 12;

/** In chart units, so that it stays valid when the canvas is resized. `getTrackerLayout` clamps it. */
export interface TrackerZoom {
  /** Null fits the chart's width, or scrolls if the cells would be unreadable. */
  readonly cellSize: number | null;
  /** The fractional column index at the left edge. */
  readonly scrollColumn: number;
}

export interface TrackerLayout {
  readonly cellSize: number;
  readonly scrollColumn: number;
  readonly maxScrollColumn: number;
  /** The visible cells of the current row. */
  readonly rowRect: Rect;
}

function getRowNumberWidth(grid: ChartGrid): number {
  'worklet';
  return Math.max(2, String(grid.height).length) * ROW_NUMBER_DIGIT_WIDTH + 3;
}

function getAvailableWidth(grid: ChartGrid, size: Size): number {
  'worklet';
  return Math.max(0, size.width - getRowNumberWidth(grid) - 2 * FRAME_PADDING);
}

/** True if the cells are too small to count when the whole width is visible. */
export function needsZoomControls(grid: ChartGrid, size: Size): boolean {
  return getAvailableWidth(grid, size) / getDrawnWidth(grid) < 2 * MIN_FITTED_CELL_SIZE;
}

export function getTrackerLayout(grid: ChartGrid, size: Size, zoom: TrackerZoom): TrackerLayout {
  'worklet';
  const availableWidth = getAvailableWidth(grid, size);
  const columnCount = getDrawnWidth(grid);
  // The height limit leaves room for several adjacent rows around a narrow chart's current row.
  const maxFittedCellSize = clampNumber(size.height / 10, 2 * READABLE_CELL_SIZE, MAX_CELL_SIZE);
  const fittedCellSize = clampNumber(availableWidth / columnCount, MIN_CELL_SIZE, maxFittedCellSize);
  const defaultCellSize = fittedCellSize < MIN_FITTED_CELL_SIZE ? READABLE_CELL_SIZE : fittedCellSize;
  const cellSize = clampNumber(zoom.cellSize ?? defaultCellSize, fittedCellSize, MAX_CELL_SIZE);

  const width = Math.min(availableWidth, columnCount * cellSize);
  const height = Math.round(clampNumber(size.height * 0.21, 40, 120));
  // Rounding keeps floating-point error from making a fitted chart scrollable.
  const maxScrollColumn = Math.round(columnCount * cellSize - width) / cellSize;
  return {
    cellSize,
    scrollColumn: clampNumber(zoom.scrollColumn, 0, maxScrollColumn),
    maxScrollColumn,
    rowRect: {
      x: getRowNumberWidth(grid) + FRAME_PADDING + (availableWidth - width) / 2,
      y: Math.round((size.height - height) / 2),
      width,
      height,
    },
  };
}

/** Multiplies the cell size by `scale` and keeps the column at `focalX` in place. */
export function scaleZoom(
  grid: ChartGrid,
  size: Size,
  zoom: TrackerZoom,
  { scale, focalX }: { scale: number; focalX: number },
): TrackerZoom {
  'worklet';
  const layout = getTrackerLayout(grid, size, zoom);
  const focalColumn = layout.scrollColumn + (focalX - layout.rowRect.x) / layout.cellSize;
  const { cellSize, rowRect } = getTrackerLayout(grid, size, { ...zoom, cellSize: layout.cellSize * scale });
  return { cellSize, scrollColumn: focalColumn - (focalX - rowRect.x) / cellSize };
}

/** Returns the scroll column nearest to the current one at which as much of `run` as fits is visible. */
export function getRunScrollColumn(
  grid: ChartGrid,
  layout: TrackerLayout,
  rowIndex: number,
  run: ColorRun,
): number {
  'worklet';
  const leftAlignedColumn = run.startIndex + getRowOffset(grid, rowIndex);
  const rightAlignedColumn = leftAlignedColumn + run.length - layout.rowRect.width / layout.cellSize;
  return clampNumber(
    layout.scrollColumn,
    Math.min(leftAlignedColumn, rightAlignedColumn),
    Math.max(leftAlignedColumn, rightAlignedColumn),
  );
}
