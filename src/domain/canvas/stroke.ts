import type { Chart } from '@/domain/chart/chart';
import type { Selection } from '@/domain/chart/selection';
import { clampNumber } from '@/domain/clampNumber';
import { countColorRuns } from '@/domain/tracking/colorRuns';

import {
  getRowOffset,
  getVisibleColumnRange,
  getVisibleRowRange,
  type ChartGrid,
  type Viewport,
} from './chartGrid';
import type { Point, Rect } from './geometry';

/** In cells. Keeps a segment through a cell corner from touching the two cells beside the corner. */
const CORNER_TOLERANCE = 0.001;

/** Adjacent columns in which the active palette index displays as `hex`. */
export interface BrushColorSpan {
  readonly hex: string;
  readonly startIndex: number;
  readonly endIndex: number;
}

export interface BrushOptions {
  readonly isMirrorPaintEnabled: boolean;
  readonly isColumnPaintEnabled: boolean;
}

export interface Brush extends BrushOptions {
  readonly colorSpans: readonly BrushColorSpan[];
}

export function getBrushColorSpans(chart: Chart, paletteIndex: number): BrushColorSpan[] {
  const paintedRow = { ...chart, height: 1, cells: new Uint8Array(chart.width).fill(paletteIndex) };
  return countColorRuns(paintedRow, 0).map((run) => ({
    hex: chart.palette[run.paletteIndex].hex,
    startIndex: run.startIndex,
    endIndex: run.startIndex + run.length,
  }));
}

/** Returns the cells inside `bounds` that the segment from `start` to `end` crosses, as one region a row. */
export function traceSegment(
  grid: ChartGrid,
  viewport: Viewport,
  bounds: Rect,
  start: Point,
  end: Point,
): Selection[] {
  'worklet';
  const [top, bottom] = (start.y <= end.y ? [start, end] : [end, start]).map(({ x, y }) => ({
    x: (x - viewport.x) / viewport.cellSize,
    y: (y - viewport.y) / viewport.cellSize,
  }));
  const rowRange = getVisibleRowRange(grid, viewport, bounds);
  const columnRange = getVisibleColumnRange(grid, viewport, bounds);
  const lastRowIndex = Math.min(Math.floor(bottom.y), rowRange.endIndex - 1);
  const interpolateX = (y: number): number =>
    top.x + (bottom.x - top.x) * clampNumber((y - top.y) / (bottom.y - top.y), 0, 1);

  const regions: Selection[] = [];
  for (
    let rowIndex = Math.max(Math.floor(top.y), rowRange.startIndex);
    rowIndex <= lastRowIndex;
    rowIndex++
  ) {
    const entryX = rowIndex > top.y ? interpolateX(rowIndex + CORNER_TOLERANCE) : top.x;
    const exitX = rowIndex + 1 <= bottom.y ? interpolateX(rowIndex + 1 - CORNER_TOLERANCE) : bottom.x;
    const rowOffset = getRowOffset(grid, rowIndex);
    const startIndex = Math.max(Math.floor(Math.min(entryX, exitX) - rowOffset), columnRange.startIndex);
    const endIndex = Math.min(Math.floor(Math.max(entryX, exitX) - rowOffset) + 1, columnRange.endIndex);
    if (startIndex < endIndex) {
      regions.push({ rowIndex, rowCount: 1, columnIndex: startIndex, columnCount: endIndex - startIndex });
    }
  }
  return regions;
}

/** Returns the regions that `brush` paints when it crosses `rowRegion`. */
function applyBrush(grid: ChartGrid, brush: BrushOptions, rowRegion: Selection): Selection[] {
  'worklet';
  const region = brush.isColumnPaintEnabled
    ? { ...rowRegion, rowIndex: 0, rowCount: grid.height }
    : rowRegion;
  if (!brush.isMirrorPaintEnabled) return [region];
  return [region, { ...region, columnIndex: grid.width - region.columnIndex - region.columnCount }];
}

/** Joining adjacent regions keeps the number of rectangles to draw small during a long stroke. */
function mergeRegion(regions: readonly Selection[], addedRegion: Selection): readonly Selection[] {
  'worklet';
  let startIndex = addedRegion.columnIndex;
  let endIndex = startIndex + addedRegion.columnCount;
  const separateRegions: Selection[] = [];
  for (const region of regions) {
    const regionEndIndex = region.columnIndex + region.columnCount;
    if (
      region.rowIndex !== addedRegion.rowIndex ||
      region.columnIndex > endIndex ||
      regionEndIndex < startIndex
    ) {
      separateRegions.push(region);
    } else if (region.columnIndex <= startIndex && regionEndIndex >= endIndex) {
      return regions;
    } else {
      startIndex = Math.min(startIndex, region.columnIndex);
      endIndex = Math.max(endIndex, regionEndIndex);
    }
  }
  separateRegions.push({ ...addedRegion, columnIndex: startIndex, columnCount: endIndex - startIndex });
  return separateRegions;
}

/** Returns `strokeRegions` itself when `crossedRegions` adds no cell, so that nothing is redrawn. */
export function extendStroke(
  grid: ChartGrid,
  brush: BrushOptions,
  strokeRegions: readonly Selection[],
  crossedRegions: readonly Selection[],
): readonly Selection[] {
  'worklet';
  return crossedRegions
    .flatMap((region) => applyBrush(grid, brush, region))
    .reduce((regions, region) => mergeRegion(regions, region), strokeRegions);
}
