import { clampNumber } from '@/domain/clampNumber';

/** The library list's layout, in points. Every cell has the same size. */
export interface ListGeometry {
  readonly itemCount: number;
  readonly columnCount: number;
  readonly cellWidth: number;
  readonly cellHeight: number;
  /** The first cell's origin in the scroll content. */
  readonly cellsLeft: number;
  readonly cellsTop: number;
  readonly paddingBottom: number;
  readonly viewportHeight: number;
  /** The height of the fixed header, which covers the top of the viewport. */
  readonly headerHeight: number;
  readonly breadcrumb: BreadcrumbGeometry | null;
}

export interface BreadcrumbGeometry {
  /** Its origin in the scroll content. During a drag it stops at the fixed header. */
  readonly left: number;
  readonly top: number;
  readonly height: number;
  readonly segmentWidths: readonly number[];
}

/** A position in the list's viewport. */
export interface ViewportPoint {
  readonly x: number;
  readonly y: number;
}

export type CellSide = 'before' | 'after';

export type ListRegion =
  | { readonly kind: 'none' }
  | { readonly kind: 'segment'; readonly segmentIndex: number }
  | {
      readonly kind: 'cell';
      readonly itemIndex: number;
      readonly side: CellSide;
      readonly isNearEdge: boolean;
    }
  | { readonly kind: 'afterLastCell' };

/** The part of a cell, at each end of the list's direction, that counts as the gap beside it. */
const CELL_EDGE_RATIO = 0.2;
const AUTO_SCROLL_ZONE_RATIO = 0.14;
/** Points per millisecond. */
const MAX_AUTO_SCROLL_SPEED = 1.4;

export function getBreadcrumbTop(
  geometry: ListGeometry,
  breadcrumb: BreadcrumbGeometry,
  scrollOffset: number,
): number {
  'worklet';
  return Math.max(geometry.headerHeight, breadcrumb.top - scrollOffset);
}

function findSegmentRegion(breadcrumb: BreadcrumbGeometry, x: number): ListRegion {
  'worklet';
  let segmentRight = breadcrumb.left;
  for (let segmentIndex = 0; segmentIndex < breadcrumb.segmentWidths.length; segmentIndex++) {
    segmentRight += breadcrumb.segmentWidths[segmentIndex];
    if (x < segmentRight) return { kind: 'segment', segmentIndex };
  }
  return { kind: 'none' };
}

/** Ignores the breadcrumb, which covers no cell until a drag has started. */
export function findCellRegion(
  geometry: ListGeometry,
  point: ViewportPoint,
  scrollOffset: number,
): ListRegion {
  'worklet';
  const rowPosition = (point.y + scrollOffset - geometry.cellsTop) / geometry.cellHeight;
  if (point.y < geometry.headerHeight || rowPosition < 0) return { kind: 'none' };

  const columnPosition = (point.x - geometry.cellsLeft) / geometry.cellWidth;
  const columnIndex = clampNumber(Math.floor(columnPosition), 0, geometry.columnCount - 1);
  const rowIndex = Math.floor(rowPosition);
  const itemIndex = rowIndex * geometry.columnCount + columnIndex;
  if (itemIndex >= geometry.itemCount) return { kind: 'afterLastCell' };

  const ratio = geometry.columnCount === 1 ? rowPosition - rowIndex : columnPosition - columnIndex;
  return {
    kind: 'cell',
    itemIndex,
    side: ratio < 0.5 ? 'before' : 'after',
    isNearEdge: ratio < CELL_EDGE_RATIO || ratio > 1 - CELL_EDGE_RATIO,
  };
}

/** Returns the region under the pointer during a drag. */
export function findDragRegion(
  geometry: ListGeometry,
  point: ViewportPoint,
  scrollOffset: number,
): ListRegion {
  'worklet';
  const { breadcrumb } = geometry;
  if (breadcrumb) {
    const top = getBreadcrumbTop(geometry, breadcrumb, scrollOffset);
    if (point.y >= top && point.y < top + breadcrumb.height) return findSegmentRegion(breadcrumb, point.x);
  }
  return findCellRegion(geometry, point, scrollOffset);
}

export function getCellOrigin(
  geometry: ListGeometry,
  itemIndex: number,
  scrollOffset: number,
): ViewportPoint {
  'worklet';
  return {
    x: geometry.cellsLeft + (itemIndex % geometry.columnCount) * geometry.cellWidth,
    y: geometry.cellsTop + Math.floor(itemIndex / geometry.columnCount) * geometry.cellHeight - scrollOffset,
  };
}

export function isCellVisible(geometry: ListGeometry, itemIndex: number, scrollOffset: number): boolean {
  const cellTop = getCellOrigin(geometry, itemIndex, scrollOffset).y;
  return cellTop >= geometry.headerHeight && cellTop + geometry.cellHeight <= geometry.viewportHeight;
}

/** Returns the scroll offset after the pointer has been held at `point` for `elapsedMs`. */
export function getAutoScrollOffset(
  geometry: ListGeometry,
  point: ViewportPoint,
  scrollOffset: number,
  elapsedMs: number,
): number {
  'worklet';
  if (findDragRegion(geometry, point, scrollOffset).kind === 'segment') return scrollOffset;

  const visibleTop = geometry.headerHeight + (geometry.breadcrumb?.height ?? 0);
  const zoneHeight = (geometry.viewportHeight - visibleTop) * AUTO_SCROLL_ZONE_RATIO;
  const topDepth = clampNumber(1 - (point.y - visibleTop) / zoneHeight, 0, 1);
  const bottomDepth = clampNumber(1 - (geometry.viewportHeight - point.y) / zoneHeight, 0, 1);
  // The square keeps the start of each zone slow enough to drop on an item there.
  const speed = (bottomDepth ** 2 - topDepth ** 2) * MAX_AUTO_SCROLL_SPEED;
  if (speed === 0) return scrollOffset;

  const rowCount = Math.ceil(geometry.itemCount / geometry.columnCount);
  const contentHeight = geometry.cellsTop + rowCount * geometry.cellHeight + geometry.paddingBottom;
  return Math.max(Math.min(scrollOffset + speed * elapsedMs, contentHeight - geometry.viewportHeight), 0);
}
