import type { BreadcrumbSegment } from './breadcrumb';
import { getParentId, type Library, type LibraryItem } from './library';
import type { CellSide, ListRegion } from './listGeometry';
import { findPlacementRefusal } from './placement';
import { getOutermostItems } from './tree';

export type DropTarget =
  | { readonly kind: 'folder'; readonly folderId: string | null }
  /** The breadcrumb's overflow segment: the user then chooses the ancestor. */
  | { readonly kind: 'ancestors' }
  /** The gap before `insertionIndex`, marked on `side` of the cell at `itemIndex`. */
  | {
      readonly kind: 'gap';
      readonly insertionIndex: number;
      readonly itemIndex: number;
      readonly side: CellSide;
    };

export interface DropContext {
  readonly library: Library;
  /** The list's items, in display order. */
  readonly items: readonly LibraryItem[];
  readonly segments: readonly BreadcrumbSegment[];
  readonly draggedItems: readonly LibraryItem[];
  /** False where the display order is not one folder's order, as in search results. */
  readonly isReorderable: boolean;
}

function resolveFolderTarget(
  { library, draggedItems }: DropContext,
  folderId: string | null,
): DropTarget | null {
  const movedItems = getOutermostItems(
    library,
    draggedItems.map(({ id }) => id),
  );
  if (movedItems.every((item) => getParentId(item) === folderId)) return null;
  // A folder past the depth limit stays a target, so that the drop can explain its refusal.
  return findPlacementRefusal(library, movedItems, folderId) === 'cycle'
    ? null
    : { kind: 'folder', folderId };
}

function resolveGapTarget(
  { items, draggedItems }: DropContext,
  itemIndex: number,
  side: CellSide,
): DropTarget | null {
  const insertionIndex = side === 'before' ? itemIndex : itemIndex + 1;
  const neighborIds = [items[insertionIndex - 1]?.id, items[insertionIndex]?.id];
  return neighborIds.includes(draggedItems[0].id) ? null : { kind: 'gap', insertionIndex, itemIndex, side };
}

/** Returns null where a drop is invalid or would change nothing. */
export function resolveDropTarget(region: ListRegion, context: DropContext): DropTarget | null {
  const canReorder = context.isReorderable && context.draggedItems.length === 1;
  switch (region.kind) {
    case 'none':
      return null;
    case 'segment': {
      const segment = context.segments.at(region.segmentIndex);
      if (!segment) return null;
      return segment.kind === 'overflow'
        ? { kind: 'ancestors' }
        : resolveFolderTarget(context, segment.folder?.id ?? null);
    }
    case 'afterLastCell':
      return canReorder ? resolveGapTarget(context, context.items.length - 1, 'after') : null;
    case 'cell': {
      const item = context.items.at(region.itemIndex);
      if (item?.kind === 'folder' && !(canReorder && region.isNearEdge))
        return resolveFolderTarget(context, item.id);
      return item && canReorder ? resolveGapTarget(context, region.itemIndex, region.side) : null;
    }
  }
}
