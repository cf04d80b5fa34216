import type { Selection } from '@/domain/chart/selection';

import { getFloatingRegion, splitRegion, type CanvasScene } from './canvasScene';
import type { Viewport } from './chartGrid';
import type { Point } from './geometry';
import { clampViewport, getDefaultCellSize, revealRegion, zoomViewport } from './viewport';

export function areRegionsEqual(first: Selection | null, second: Selection | null): boolean {
  'worklet';
  return (
    first?.rowIndex === second?.rowIndex &&
    first?.columnIndex === second?.columnIndex &&
    first?.rowCount === second?.rowCount &&
    first?.columnCount === second?.columnCount
  );
}

/** Returns the region to keep in view. Of a wrapped region that is its larger part. */
export function getFocusRegion(scene: CanvasScene): Selection | null {
  'worklet';
  const floatingRegion = getFloatingRegion(scene);
  if (floatingRegion && !scene.highlightedRegion) return floatingRegion;
  const region = scene.highlightedRegion ?? scene.selection;
  if (!region) return null;
  const [firstPart, wrappedPart] = splitRegion(scene.grid, region);
  return wrappedPart && wrappedPart.rowCount > firstPart.rowCount ? wrappedPart : firstPart;
}

export function isSceneResized(previous: CanvasScene, next: CanvasScene): boolean {
  'worklet';
  return (
    previous.grid.width !== next.grid.width ||
    previous.grid.height !== next.grid.height ||
    previous.grid.hasOffsetRows !== next.grid.hasOffsetRows ||
    previous.layout.cellArea.width !== next.layout.cellArea.width ||
    previous.layout.cellArea.height !== next.layout.cellArea.height
  );
}

/** Keeps the top left visible cell. A viewport at the default zoom takes the new default zoom. */
export function resizeViewport(previous: CanvasScene, next: CanvasScene, viewport: Viewport): Viewport {
  'worklet';
  const hasDefaultZoom = viewport.cellSize === getDefaultCellSize(previous);
  const cellSize = hasDefaultZoom ? getDefaultCellSize(next) : viewport.cellSize;
  return zoomViewport(next, viewport, cellSize, previous.layout.cellArea, next.layout.cellArea);
}

/** Returns where to scroll after the focus region or the uncovered area changed, or null if neither did. */
export function getScrollTarget(
  previous: CanvasScene,
  next: CanvasScene,
  viewport: Viewport,
): Viewport | null {
  'worklet';
  const focusRegion = getFocusRegion(next);
  const { width, height } = next.layout.uncoveredArea;
  const previousArea = previous.layout.uncoveredArea;
  const hasAreaChanged = width !== previousArea.width || height !== previousArea.height;
  const hasAreaShrunk = width < previousArea.width || height < previousArea.height;
  if (focusRegion && (hasAreaShrunk || !areRegionsEqual(focusRegion, getFocusRegion(previous)))) {
    return revealRegion(next, viewport, focusRegion);
  }
  return hasAreaChanged ? clampViewport(next, viewport) : null;
}

/**
 * Returns the offset, in cells, from the selection back to where it was before a nudge, or null if the
 * transition is not a nudge.
 */
export function getNudgeOffset(previous: CanvasScene, next: CanvasScene): Point | null {
  'worklet';
  const source = previous.selection;
  const target = next.selection;
  if (!source || !target || previous.pastePosition || areRegionsEqual(source, target)) return null;
  if (source.rowCount !== target.rowCount || source.columnCount !== target.columnCount) return null;

  const { height } = next.grid;
  const rowOffset = source.rowIndex - target.rowIndex;
  const hasWrapped = Math.abs(rowOffset) > height / 2;
  return {
    x: source.columnIndex - target.columnIndex,
    y: hasWrapped ? rowOffset - Math.sign(rowOffset) * height : rowOffset,
  };
}
