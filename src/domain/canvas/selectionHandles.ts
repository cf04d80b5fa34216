import type { CellPosition } from '@/domain/chart/chart';

import type { CanvasScene } from './canvasScene';
import { getRegionRect, type Viewport } from './chartGrid';
import { containsPoint, inflateRect, type Point } from './geometry';

export interface SelectionHandle extends Point {
  /** The corner cell that the handle moves. */
  readonly cell: CellPosition;
  /** The opposite corner cell, which stays fixed. */
  readonly anchorCell: CellPosition;
}

/** Returns the visible corner handles. A wrapped selection, or one that is being duplicated, has none. */
export function getSelectionHandles(scene: CanvasScene, viewport: Viewport): SelectionHandle[] {
  'worklet';
  const { grid, selection } = scene;
  if (!selection || scene.pastePosition || scene.highlightedRegion || scene.tool !== 'select') return [];
  const { rowIndex, columnIndex, rowCount, columnCount } = selection;
  if (rowIndex + rowCount > grid.height) return [];

  const { x, y, width, height } = getRegionRect(grid, viewport, selection);
  const firstCell = { rowIndex, columnIndex };
  const lastCell = { rowIndex: rowIndex + rowCount - 1, columnIndex: columnIndex + columnCount - 1 };
  const visibleArea = inflateRect(scene.layout.cellArea, 1);
  return [
    { x, y, cell: firstCell, anchorCell: lastCell },
    { x: x + width, y: y + height, cell: lastCell, anchorCell: firstCell },
  ].filter((handle) => containsPoint(visibleArea, handle));
}
