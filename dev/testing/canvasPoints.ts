import { getCanvasLayout } from '@/domain/canvas/canvasLayout';
import { getHeaderRect } from '@/domain/canvas/canvasScene';
import { getCellCenter, type ChartGrid } from '@/domain/canvas/chartGrid';
import type { Point, Size } from '@/domain/canvas/geometry';
import { getDefaultViewport, type ViewportScene } from '@/domain/canvas/viewport';
import type { Axis, CellPosition, ChartSize } from '@/domain/chart/chart';

/** A `Chart` satisfies it. */
export interface GridShape extends ChartSize {
  readonly hasOffsetRows?: boolean;
}

/** `fontScale` defaults to 1. */
export interface CanvasSize extends Size {
  readonly fontScale?: number;
}

function createViewportScene(canvasSize: CanvasSize, shape: GridShape): ViewportScene {
  const { width, height, hasOffsetRows = false } = shape;
  const grid: ChartGrid = { width, height, hasOffsetRows, rowDirection: 'topDown', guidePositions: [] };
  return {
    grid,
    layout: getCanvasLayout({ bottomInset: 0, rightInset: 0, fontScale: 1, ...canvasSize }, height),
  };
}

/** Returns the center of `cell` on a canvas that has not been zoomed or scrolled. */
export function getCellPoint(canvasSize: CanvasSize, shape: GridShape, cell: CellPosition): Point {
  const scene = createViewportScene(canvasSize, shape);
  return getCellCenter(scene.grid, getDefaultViewport(scene), cell);
}

/** Returns the center of a line's header on a canvas that has not been zoomed or scrolled. */
export function getHeaderPoint(
  canvasSize: CanvasSize,
  shape: GridShape,
  axis: Axis,
  lineIndex: number,
): Point {
  const scene = createViewportScene(canvasSize, shape);
  const { x, y, width, height } = getHeaderRect(scene.layout, getDefaultViewport(scene), axis);
  return axis === 'row'
    ? { ...getCellPoint(canvasSize, shape, { rowIndex: lineIndex, columnIndex: 0 }), x: x + width / 2 }
    : { ...getCellPoint(canvasSize, shape, { rowIndex: 0, columnIndex: lineIndex }), y: y + height / 2 };
}
