import type { Selection } from '@/domain/chart/selection';
import { clampNumber } from '@/domain/clampNumber';

import type { CanvasScene } from './canvasScene';
import { getDrawnWidth, getRegionRect, type Viewport } from './chartGrid';
import type { Point } from './geometry';

const MAX_CELL_SIZE = 64;
const MAX_DEFAULT_CELL_SIZE = 30;
/** A phone in landscape would show only ten rows at the usual maximum. */
const SHORT_CANVAS_MAX_DEFAULT_CELL_SIZE = 20;
const SHORT_CANVAS_MAX_HEIGHT = 340;
/** A chart that fits the width only with smaller cells opens at `SCROLLING_CELL_SIZE` instead. */
const MIN_DEFAULT_CELL_SIZE = 6;
const SCROLLING_CELL_SIZE = 16;
/** Keeps the cell size positive on a canvas that is smaller than its margins. */
const MIN_CELL_SIZE = 0.01;
const CHART_MARGIN = 18;
/** Lets the last rows scroll clear of the zoom buttons. */
const BOTTOM_SCROLL_MARGIN = 68;

export type ViewportScene = Pick<CanvasScene, 'grid' | 'layout'>;

/** The inclusive limits of `Viewport.x` and `Viewport.y`. */
export interface ScrollLimits {
  readonly x: [number, number];
  readonly y: [number, number];
}

function getWidthFitCellSize({ grid, layout }: ViewportScene): number {
  'worklet';
  const { width, height } = layout.cellArea;
  const isShort = height < SHORT_CANVAS_MAX_HEIGHT && height < width;
  const maxCellSize = isShort ? SHORT_CANVAS_MAX_DEFAULT_CELL_SIZE : MAX_DEFAULT_CELL_SIZE;
  return Math.min((width - CHART_MARGIN) / getDrawnWidth(grid), maxCellSize);
}

export function getDefaultCellSize(scene: ViewportScene): number {
  'worklet';
  const cellSize = getWidthFitCellSize(scene);
  return cellSize >= MIN_DEFAULT_CELL_SIZE ? cellSize : SCROLLING_CELL_SIZE;
}

/** Returns the cell size at which the whole chart is visible. It is also the smallest zoom. */
export function getFitCellSize(scene: ViewportScene): number {
  'worklet';
  const heightFitCellSize = (scene.layout.cellArea.height - CHART_MARGIN) / scene.grid.height;
  return Math.max(Math.min(getWidthFitCellSize(scene), heightFitCellSize), MIN_CELL_SIZE);
}

/** A chart narrower than the canvas is centered, and a shorter one stays under the column header. */
export function getScrollLimits({ grid, layout }: ViewportScene, cellSize: number): ScrollLimits {
  'worklet';
  const { x, y, width, height } = layout.uncoveredArea;
  const freeWidth = width - CHART_MARGIN - getDrawnWidth(grid) * cellSize;
  const freeHeight = height - BOTTOM_SCROLL_MARGIN - grid.height * cellSize;
  return {
    x: freeWidth >= 0 ? [x + freeWidth / 2, x + freeWidth / 2] : [x + freeWidth, x],
    y: [y + Math.min(freeHeight, 0), y],
  };
}

export function clampViewport(scene: ViewportScene, { x, y, cellSize }: Viewport): Viewport {
  'worklet';
  const limits = getScrollLimits(scene, cellSize);
  return {
    x: clampNumber(x, limits.x[0], limits.x[1]),
    y: clampNumber(y, limits.y[0], limits.y[1]),
    cellSize,
  };
}

export function getDefaultViewport(scene: ViewportScene): Viewport {
  'worklet';
  const { x, y } = scene.layout.cellArea;
  return clampViewport(scene, { x, y, cellSize: getDefaultCellSize(scene) });
}

export function panViewport(scene: ViewportScene, viewport: Viewport, offset: Point): Viewport {
  'worklet';
  return clampViewport(scene, { ...viewport, x: viewport.x + offset.x, y: viewport.y + offset.y });
}

/** Zooms to `targetCellSize`, within limits, and moves the chart point under `fromPoint` to `toPoint`. */
export function zoomViewport(
  scene: ViewportScene,
  viewport: Viewport,
  targetCellSize: number,
  fromPoint: Point,
  toPoint: Point,
): Viewport {
  'worklet';
  const cellSize = clampNumber(targetCellSize, getFitCellSize(scene), MAX_CELL_SIZE);
  const scale = cellSize / viewport.cellSize;
  return clampViewport(scene, {
    x: toPoint.x - (fromPoint.x - viewport.x) * scale,
    y: toPoint.y - (fromPoint.y - viewport.y) * scale,
    cellSize,
  });
}

/** `start` is relative to the visible interval. An interval that cannot fit moves only if none of it shows. */
function getRevealOffset(start: number, length: number, visibleLength: number): number {
  'worklet';
  const end = start + length;
  if (length > visibleLength) return start < visibleLength && end > 0 ? 0 : -start;
  const margin = Math.min(CHART_MARGIN, (visibleLength - length) / 2);
  if (start < 0) return margin - start;
  return end > visibleLength ? visibleLength - margin - end : 0;
}

/** Scrolls `region` into the uncovered area, unless it is already there. */
export function revealRegion(scene: ViewportScene, viewport: Viewport, region: Selection): Viewport {
  'worklet';
  const area = scene.layout.uncoveredArea;
  const rect = getRegionRect(scene.grid, viewport, region);
  return panViewport(scene, viewport, {
    x: getRevealOffset(rect.x - area.x, rect.width, area.width),
    y: getRevealOffset(rect.y - area.y, rect.height, area.height),
  });
}
