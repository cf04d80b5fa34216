import {
  findFolder,
  getLeadingSortIndex,
  getParentId,
  MAX_FOLDER_DEPTH,
  upsertItems,
  type Library,
  type LibraryItem,
} from './library';
import { getChildren, getFolderPath, getOutermostItems } from './tree';

/** Why a folder cannot take an item. */
export type PlacementRefusal = 'missingFolder' | 'cycle' | 'tooDeep';

export interface Placement {
  readonly itemId: string;
  readonly folderId: string | null;
  readonly sortIndex: number;
}

export class PlacementError extends Error {
  readonly refusal: PlacementRefusal;

  constructor(folderId: string | null, refusal: PlacementRefusal) {
    super(`folderId ${folderId} cannot take the item: ${refusal}`);
    this.name = 'PlacementError';
    this.refusal = refusal;
  }
}

/** Counts the levels of folders that `item` occupies: 0 for a chart, 1 for a folder without subfolders. */
function countFolderLevels(library: Library, item: LibraryItem): number {
  if (item.kind !== 'folder') return 0;
  const children = getChildren(library, item.id);
  return 1 + children.reduce((maxCount, child) => Math.max(maxCount, countFolderLevels(library, child)), 0);
}

/** Returns null if `folderId` can take every one of `items`. */
export function findPlacementRefusal(
  library: Library,
  items: readonly LibraryItem[],
  folderId: string | null,
): PlacementRefusal | null {
  if (folderId !== null && !findFolder(library, folderId)) return 'missingFolder';
  const pathIds = getFolderPath(library, folderId).map(({ id }) => id);
  if (items.some(({ id }) => pathIds.includes(id))) return 'cycle';
  const freeLevelCount = MAX_FOLDER_DEPTH - pathIds.length;
  return items.some((item) => countFolderLevels(library, item) > freeLevelCount) ? 'tooDeep' : null;
}

export function assertPlacement(
  library: Library,
  items: readonly LibraryItem[],
  folderId: string | null,
): void {
  const refusal = findPlacementRefusal(library, items, folderId);
  if (refusal) throw new PlacementError(folderId, refusal);
}

export function placeItem(item: LibraryItem, folderId: string | null, sortIndex: number): LibraryItem {
  return item.kind === 'folder'
    ? { ...item, parentId: folderId, sortIndex }
    : { ...item, folderId, sortIndex };
}

/**
 * Puts the items first in `folderId`, in the order of `itemIds`. An item that is already there, or
 * inside another of `itemIds`, keeps its placement. `previousPlacements` lists the items that moved.
 */
export function placeInFolder(
  library: Library,
  itemIds: readonly string[],
  folderId: string | null,
): { library: Library; previousPlacements: Placement[] } {
  const items = getOutermostItems(library, itemIds).filter((item) => getParentId(item) !== folderId);
  if (items.length === 0) return { library, previousPlacements: [] };
  assertPlacement(library, items, folderId);

  const firstSortIndex = getLeadingSortIndex(library, folderId) - (items.length - 1);
  return {
    library: upsertItems(
      library,
      items.map((item, index) => placeItem(item, folderId, firstSortIndex + index)),
    ),
    previousPlacements: items.map((item) => ({
      itemId: item.id,
      folderId: getParentId(item),
      sortIndex: item.sortIndex,
    })),
  };
}

/** Reverses `placeInFolder`. The library may have changed since, so each placement is checked again. */
export function restorePlacements(library: Library, placements: readonly Placement[]): Library {
  let restoredLibrary = library;
  const leafItems: LibraryItem[] = [];
  for (const { itemId, folderId, sortIndex } of placements) {
    const item = library.get(itemId);
    if (!item) continue;
    assertPlacement(restoredLibrary, [item], folderId);
    const placedItem = placeItem(item, folderId, sortIndex);
    // Only a folder's placement affects the checks that follow; the other items share one map copy.
    if (item.kind === 'folder') restoredLibrary = upsertItems(restoredLibrary, [placedItem]);
    else leafItems.push(placedItem);
  }
  return upsertItems(restoredLibrary, leafItems);
}

/**
 * Makes `siblings` the manual order of their folder, with `itemId` moved into the gap before
 * `siblings[insertionIndex]`.
 */
export function placeAtIndex(
  library: Library,
  siblings: readonly LibraryItem[],
  itemId: string,
  insertionIndex: number,
): Library {
  const isOtherItem = ({ id }: LibraryItem): boolean => id !== itemId;
  const orderedItems = [
    ...siblings.slice(0, insertionIndex).filter(isOtherItem),
    ...siblings.filter(({ id }) => id === itemId),
    ...siblings.slice(insertionIndex).filter(isOtherItem),
  ];
  return upsertItems(
    library,
    orderedItems.map((item, sortIndex) => (item.sortIndex === sortIndex ? item : { ...item, sortIndex })),
  );
}
