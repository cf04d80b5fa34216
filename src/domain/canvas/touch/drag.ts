import { clampCell, getCellAtPoint, type ChartGrid } from '@/domain/canvas/chartGrid';
import { areRegionsEqual } from '@/domain/canvas/sceneTransition';
import { panViewport } from '@/domain/canvas/viewport';
import type { Axis, CellPosition } from '@/domain/chart/chart';
import type { Selection } from '@/domain/chart/selection';
import { clampNumber } from '@/domain/clampNumber';

import type { DragState, TouchCommand, TouchContext, TouchResult } from './touchState';

const EDGE_ZONE_WIDTH = 28;
/** In points per millisecond. */
const MAX_EDGE_SCROLL_SPEED = 0.6;

function getSpannedRegion(
  grid: ChartGrid,
  first: CellPosition,
  second: CellPosition,
  axis: Axis | null,
): Selection {
  'worklet';
  const region = {
    rowIndex: Math.min(first.rowIndex, second.rowIndex),
    columnIndex: Math.min(first.columnIndex, second.columnIndex),
    rowCount: Math.abs(first.rowIndex - second.rowIndex) + 1,
    columnCount: Math.abs(first.columnIndex - second.columnIndex) + 1,
  };
  if (axis === 'row') return { ...region, columnIndex: 0, columnCount: grid.width };
  if (axis === 'column') return { ...region, rowIndex: 0, rowCount: grid.height };
  return region;
}

/** Returns null while the pointer stays on the cell that the scene already reflects. */
export function getDragCommand({ pointer, target }: DragState, context: TouchContext): TouchCommand | null {
  'worklet';
  const { viewport } = context;
  const { grid, selection, pastePosition } = context.scene;
  const isColumnDrag = target.type === 'selection' && target.axis === 'column';
  const cell = getCellAtPoint(grid, viewport, {
    x: pointer.x + target.pointerOffset.x,
    y: isColumnDrag ? viewport.y : pointer.y + target.pointerOffset.y,
  });

  if (target.type === 'selection') {
    const region = getSpannedRegion(grid, target.anchorCell, clampCell(grid, cell), target.axis);
    return areRegionsEqual(region, selection) ? null : { type: 'select', selection: region };
  }
  if (!selection || !pastePosition) return null;

  // At least one cell of the floating copy stays on the chart.
  const rowIndex = clampNumber(cell.rowIndex, 1 - selection.rowCount, grid.height - 1);
  const columnIndex = clampNumber(cell.columnIndex, 1 - selection.columnCount, grid.width - 1);
  const hasMoved = rowIndex !== pastePosition.rowIndex || columnIndex !== pastePosition.columnIndex;
  return hasMoved ? { type: 'movePaste', position: { rowIndex, columnIndex } } : null;
}

/** Returns the scroll speed as a fraction of the maximum: positive near `start`, negative near the end. */
function getEdgeSpeedFactor(position: number, start: number, length: number): number {
  'worklet';
  const startDepth = clampNumber(1 - (position - start) / EDGE_ZONE_WIDTH, 0, 1);
  const endDepth = clampNumber(1 - (start + length - position) / EDGE_ZONE_WIDTH, 0, 1);
  return startDepth - endDepth;
}

export function scrollAtEdge(state: DragState, elapsedMs: number, context: TouchContext): TouchResult {
  'worklet';
  const { pointer, scrollArea, target } = state;
  const axis = target.type === 'selection' ? target.axis : null;
  const xFactor = axis === 'row' ? 0 : getEdgeSpeedFactor(pointer.x, scrollArea.x, scrollArea.width);
  const yFactor = axis === 'column' ? 0 : getEdgeSpeedFactor(pointer.y, scrollArea.y, scrollArea.height);
  if (xFactor === 0 && yFactor === 0) return { state };

  const { scene } = context;
  const distance = MAX_EDGE_SCROLL_SPEED * elapsedMs;
  const viewport = panViewport(scene, context.viewport, { x: xFactor * distance, y: yFactor * distance });
  return { state, viewport, command: getDragCommand(state, { scene, viewport }) };
}
