import { getFloatingRegion, getHeaderRect, getRegionLineRanges } from '@/domain/canvas/canvasScene';
import {
  clampCell,
  containsCell,
  getCellAtPoint,
  getCellCenter,
  getRegionRect,
} from '@/domain/canvas/chartGrid';
import {
  containsPoint,
  getDistance,
  inflateRect,
  subtractPoints,
  type Point,
} from '@/domain/canvas/geometry';
import { getSelectionHandles } from '@/domain/canvas/selectionHandles';
import { extendStroke } from '@/domain/canvas/stroke';
import type { Axis, CellPosition, IndexRange } from '@/domain/chart/chart';

import type { DragTarget, Pointer, PressState, StrokeState, TouchCommand, TouchContext } from './touchState';

const HANDLE_HIT_RADIUS = 22;
const FLOATING_REGION_HIT_SLOP = 12;

/** `cell` is the chart cell nearest to the point. */
interface Hit {
  readonly area: Axis | 'cell' | 'background';
  readonly cell: CellPosition;
}

function getHit({ scene, viewport }: TouchContext, point: Point): Hit {
  'worklet';
  const { grid, layout } = scene;
  const isInColumnHeader = containsPoint(getHeaderRect(layout, viewport, 'column'), point);
  // Column labels align with row index 0, which is never offset.
  const pointCell = getCellAtPoint(grid, viewport, isInColumnHeader ? { x: point.x, y: viewport.y } : point);
  const cell = clampCell(grid, pointCell);

  if (containsPoint(getHeaderRect(layout, viewport, 'row'), point)) {
    return { area: cell.rowIndex === pointCell.rowIndex ? 'row' : 'background', cell };
  }
  if (!containsCell(grid, pointCell)) return { area: 'background', cell };
  if (isInColumnHeader) return { area: 'column', cell };
  return { area: containsPoint(layout.cellArea, point) ? 'cell' : 'background', cell };
}

function findSelectedRange({ scene }: TouchContext, axis: Axis, index: number): IndexRange | undefined {
  'worklet';
  return getRegionLineRanges(scene.grid, scene.selection, axis).find(
    ({ startIndex, endIndex }) => index >= startIndex && index < endIndex,
  );
}

function getTapCommand(context: TouchContext, { area, cell }: Hit, canEdit: boolean): TouchCommand | null {
  'worklet';
  const { grid, brush, tool, selection, pastePosition } = context.scene;
  if (pastePosition) return area === 'cell' ? { type: 'movePaste', position: cell } : null;

  if (area === 'row' || area === 'column') {
    const index = area === 'row' ? cell.rowIndex : cell.columnIndex;
    const range = findSelectedRange(context, area, index) ?? { startIndex: index, endIndex: index + 1 };
    return { type: 'pressHeader', axis: area, range };
  }
  if (tool === 'select' && selection) {
    const isInSelection =
      area === 'cell' &&
      findSelectedRange(context, 'row', cell.rowIndex) &&
      findSelectedRange(context, 'column', cell.columnIndex);
    return isInSelection ? null : { type: 'select', selection: null };
  }
  if (area !== 'cell' || !canEdit) return null;

  const cellRegion = { ...cell, rowCount: 1, columnCount: 1 };
  return tool === 'select'
    ? { type: 'select', selection: cellRegion }
    : { type: 'paint', regions: extendStroke(grid, brush, [], [cellRegion]) };
}

function getDragTarget(context: TouchContext, point: Point, hit: Hit, canEdit: boolean): DragTarget | null {
  'worklet';
  const { scene, viewport } = context;
  const getPointerOffset = (cell: CellPosition): Point =>
    subtractPoints(getCellCenter(scene.grid, viewport, cell), point);

  const floatingRegion = getFloatingRegion(scene);
  if (floatingRegion) {
    const hitRect = inflateRect(
      getRegionRect(scene.grid, viewport, floatingRegion),
      FLOATING_REGION_HIT_SLOP,
    );
    if (!containsPoint(hitRect, point)) return null;
    return { type: 'paste', pointerOffset: getPointerOffset(floatingRegion) };
  }

  const [handle] = getSelectionHandles(scene, viewport)
    .filter((candidate) => getDistance(candidate, point) <= HANDLE_HIT_RADIUS)
    .sort((first, second) => getDistance(first, point) - getDistance(second, point));
  if (handle) {
    const pointerOffset = getPointerOffset(handle.cell);
    return { type: 'selection', anchorCell: handle.anchorCell, axis: null, pointerOffset };
  }

  const axis = hit.area === 'row' || hit.area === 'column' ? hit.area : null;
  const isSelectingCells = hit.area === 'cell' && scene.tool === 'select' && canEdit;
  if (!axis && !isSelectingCells) return null;
  return { type: 'selection', anchorCell: hit.cell, axis, pointerOffset: { x: 0, y: 0 } };
}

/** Decides what the gesture's first pointer does: paint at once, or wait to become a tap or a drag. */
export function startPress(
  context: TouchContext,
  pointer: Pointer,
  isStylus: boolean,
): PressState | StrokeState {
  'worklet';
  const { tool, isStylusOnly } = context.scene;
  if (tool === 'none') return { phase: 'press', pointer, isStylus, tapCommand: null, dragTarget: null };

  const hit = getHit(context, pointer);
  const canEdit = isStylus || !isStylusOnly;
  if (tool === 'paint' && canEdit && (hit.area === 'cell' || hit.area === 'background')) {
    return { phase: 'stroke', pointer, isStylus, regions: [] };
  }
  return {
    phase: 'press',
    pointer,
    isStylus,
    tapCommand: getTapCommand(context, hit, canEdit),
    dragTarget: getDragTarget(context, pointer, hit, canEdit),
  };
}
