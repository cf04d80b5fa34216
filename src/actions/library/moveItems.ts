import type { Runtime } from '@/actions/runtime';
import { getParentId } from '@/domain/library/library';
import { placeAtIndex, placeInFolder, restorePlacements, type Placement } from '@/domain/library/placement';
import { sortItems } from '@/domain/library/sortItems';
import { getChildren } from '@/domain/library/tree';

import { updateSortOrder } from './viewSettings';

/**
 * Moves every item or, with a `PlacementError`, none. Returns the previous placements of the items
 * that moved, for `undoMove`.
 */
export function moveItems(
  runtime: Runtime,
  itemIds: readonly string[],
  folderId: string | null,
): Placement[] {
  const { library, previousPlacements } = placeInFolder(
    runtime.libraryStore.getState().library,
    itemIds,
    folderId,
  );
  runtime.libraryStore.setState({ library });
  return previousPlacements;
}

/** Throws a `PlacementError`, and changes nothing, if a previous folder can no longer take its item. */
export function undoMove(runtime: Runtime, previousPlacements: readonly Placement[]): void {
  runtime.libraryStore.setState(({ library }) => ({
    library: restorePlacements(library, previousPlacements),
  }));
}

/**
 * Moves an item into the gap before `insertionIndex` among its siblings as the current sort shows
 * them. That order becomes the folder's manual order, and the sort becomes Manual.
 */
export function reorderItem(runtime: Runtime, itemId: string, insertionIndex: number): void {
  const { library } = runtime.libraryStore.getState();
  const item = library.get(itemId);
  if (!item) return;

  const { librarySortOrder } = runtime.settingsStore.getState();
  const siblings = sortItems(library, getChildren(library, getParentId(item)), librarySortOrder);
  runtime.libraryStore.setState({ library: placeAtIndex(library, siblings, itemId, insertionIndex) });
  if (librarySortOrder.key !== 'manual') updateSortOrder(runtime, { key: 'manual' });
}
