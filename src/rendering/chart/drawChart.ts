import {
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';

import {
  getChartRect,
  getRegionRect,
  getRowOffset,
  getVisibleColumnRange,
  getVisibleRowRange,
  type ChartGrid,
  type Viewport,
} from '@/domain/canvas/chartGrid';
import { intersectRects, type Rect } from '@/domain/canvas/geometry';
import type { Selection } from '@/domain/chart/selection';

import { createAliasedPaint } from './paints';

const MIN_GRID_LINE_CELL_SIZE = 6;
const MIN_OFFSET_ROW_CELL_SIZE = 2;
const MIN_GUIDELINE_DISTANCE = 4;

// Line widths are a fraction of the cell size, up to a maximum.
const GRID_LINE_WIDTH_RATIO = 1 / 28;
const MAX_GRID_LINE_WIDTH = 2 / 3;
const GUIDELINE_WIDTH_RATIO = 1 / 9;
const MAX_GUIDELINE_WIDTH = 2;

// Each line pairs a dark color with a light one, so that it shows on any cell color.
const GRID_LINE_DARK_COLOR = 'rgba(0, 0, 0, 0.2)';
const GRID_LINE_LIGHT_COLOR = 'rgba(255, 255, 255, 0.16)';
const GUIDELINE_DARK_COLOR = '#111114';
const GUIDELINE_LIGHT_COLOR = 'rgba(255, 255, 255, 0.6)';

export interface ChartView {
  readonly grid: ChartGrid;
  readonly viewport: Viewport;
  /** The visible part of the canvas. Rows and columns outside it are skipped. */
  readonly bounds: Rect;
  /** Device pixels per canvas unit. */
  readonly pixelRatio: number;
}

interface LineStyle {
  readonly color: string;
  readonly width: number;
  /** The distance from the cell edge to the line's left or top side. */
  readonly offset: number;
}

function roundUpToPixels(length: number, pixelRatio: number): number {
  'worklet';
  return Math.ceil(length * pixelRatio) / pixelRatio;
}

/** Draws the cells of `region`, which must not wrap. `image` has one pixel per cell. */
export function drawCellRegion(canvas: SkCanvas, image: SkImage, view: ChartView, region: Selection): void {
  'worklet';
  const { grid, viewport } = view;
  const filterMode = viewport.cellSize * view.pixelRatio < 1 ? FilterMode.Linear : FilterMode.Nearest;
  const visibleRange = getVisibleRowRange(grid, viewport, view.bounds);
  const startIndex = Math.max(visibleRange.startIndex, region.rowIndex);
  const endIndex = Math.min(visibleRange.endIndex, region.rowIndex + region.rowCount);
  const isOffsetVisible = grid.hasOffsetRows && viewport.cellSize >= MIN_OFFSET_ROW_CELL_SIZE;
  const rowCount = isOffsetVisible ? 1 : endIndex - startIndex;

  for (let rowIndex = startIndex; rowIndex < endIndex; rowIndex += rowCount) {
    const sourceRect = { x: region.columnIndex, y: rowIndex, width: region.columnCount, height: rowCount };
    const targetRect = getRegionRect(grid, viewport, { ...region, rowIndex, rowCount });
    canvas.drawImageRectOptions(image, sourceRect, targetRect, filterMode, MipmapMode.None, null);
  }
}

export function drawCells(canvas: SkCanvas, image: SkImage, view: ChartView): void {
  'worklet';
  const region = { rowIndex: 0, columnIndex: 0, rowCount: view.grid.height, columnCount: view.grid.width };
  drawCellRegion(canvas, image, view, region);
}

function drawRowLines(canvas: SkCanvas, { grid, viewport, bounds }: ChartView, style: LineStyle): void {
  'worklet';
  const { x, width } = intersectRects(getChartRect(grid, viewport), bounds);
  const { startIndex, endIndex } = getVisibleRowRange(grid, viewport, bounds);
  const paint = createAliasedPaint(style.color);
  for (let rowIndex = Math.max(startIndex, 1); rowIndex < endIndex; rowIndex++) {
    const y = viewport.y + rowIndex * viewport.cellSize + style.offset;
    canvas.drawRect({ x, y, width, height: style.width }, paint);
  }
  paint.dispose();
}

/** Draws a full-height line at each of `positions`, which are in cells. */
function drawVerticalLines(
  canvas: SkCanvas,
  { grid, viewport, bounds }: ChartView,
  positions: readonly number[],
  style: LineStyle,
): void {
  'worklet';
  const { y, height } = intersectRects(getChartRect(grid, viewport), bounds);
  const paint = createAliasedPaint(style.color);
  for (const position of positions) {
    const x = viewport.x + position * viewport.cellSize + style.offset;
    canvas.drawRect({ x, y, width: style.width, height }, paint);
  }
  paint.dispose();
}

/** Uses one dashed line per column edge and row parity, instead of one line per cell. */
function drawOffsetColumnLines(canvas: SkCanvas, view: ChartView, style: LineStyle): void {
  'worklet';
  const { grid, viewport, bounds } = view;
  const { cellSize } = viewport;
  const rowRange = getVisibleRowRange(grid, viewport, bounds);
  const columnRange = getVisibleColumnRange(grid, viewport, bounds);
  const bottom = viewport.y + rowRange.endIndex * cellSize;
  const dashEffect = Skia.PathEffect.MakeDash([cellSize, cellSize], 0);
  const paint = createAliasedPaint(style.color);
  paint.setStrokeWidth(style.width);
  paint.setPathEffect(dashEffect);

  const parityEndIndex = Math.min(rowRange.startIndex + 2, rowRange.endIndex);
  for (let rowIndex = rowRange.startIndex; rowIndex < parityEndIndex; rowIndex++) {
    const left = viewport.x + getRowOffset(grid, rowIndex) * cellSize + style.offset + style.width / 2;
    for (let position = columnRange.startIndex; position <= columnRange.endIndex; position++) {
      const x = left + position * cellSize;
      canvas.drawLine(x, viewport.y + rowIndex * cellSize, x, bottom, paint);
    }
  }
  paint.dispose();
  dashEffect.dispose();
}

/** Draws nothing when the cells are too small for the lines to help. */
export function drawGridLines(canvas: SkCanvas, view: ChartView): void {
  'worklet';
  const { grid, viewport, bounds, pixelRatio } = view;
  if (viewport.cellSize < MIN_GRID_LINE_CELL_SIZE) return;

  const { startIndex, endIndex } = getVisibleColumnRange(grid, viewport, bounds);
  const positions: number[] = [];
  for (let position = Math.max(startIndex, 1); position < endIndex; position++) positions.push(position);

  const darkWidth = roundUpToPixels(
    Math.min(viewport.cellSize * GRID_LINE_WIDTH_RATIO, MAX_GRID_LINE_WIDTH),
    pixelRatio,
  );
  const styles = [
    { color: GRID_LINE_DARK_COLOR, width: darkWidth, offset: -darkWidth },
    { color: GRID_LINE_LIGHT_COLOR, width: 1 / pixelRatio, offset: 0 },
  ];
  for (const style of styles) {
    drawRowLines(canvas, view, style);
    if (grid.hasOffsetRows) drawOffsetColumnLines(canvas, view, style);
    else drawVerticalLines(canvas, view, positions, style);
  }
}

/** Draws nothing when the guidelines are so dense that they would cover the cells. */
export function drawGuidelines(canvas: SkCanvas, view: ChartView): void {
  'worklet';
  const { grid, viewport, bounds, pixelRatio } = view;
  const { startIndex, endIndex } = getVisibleColumnRange(grid, viewport, bounds);
  const positions = grid.guidePositions.filter((position) => position >= startIndex && position <= endIndex);
  const spacing = positions.length > 1 ? positions[1] - positions[0] : grid.width;
  if (positions.length === 0 || spacing * viewport.cellSize < MIN_GUIDELINE_DISTANCE) return;

  const darkWidth = roundUpToPixels(
    Math.min(viewport.cellSize * GUIDELINE_WIDTH_RATIO, MAX_GUIDELINE_WIDTH),
    pixelRatio,
  );
  const lines = [
    { color: GUIDELINE_LIGHT_COLOR, width: darkWidth + 2 / pixelRatio },
    { color: GUIDELINE_DARK_COLOR, width: darkWidth },
  ];
  for (const { color, width } of lines) {
    drawVerticalLines(canvas, view, positions, { color, width, offset: -width / 2 });
  }
}

/** Draws the cells, grid lines and guidelines, clipped to `view.bounds`. */
export function drawChart(canvas: SkCanvas, image: SkImage, view: ChartView): void {
  'worklet';
  canvas.save();
  canvas.clipRect(view.bounds, ClipOp.Intersect, false);
  drawCells(canvas, image, view);
  drawGridLines(canvas, view);
  drawGuidelines(canvas, view);
  canvas.restore();
}
