import { getLeadingSortIndex, upsertItems, type Library, type LibraryItem } from '@/domain/library/library';
import { createSnapshot, ITEM_KINDS, type LibrarySnapshot } from '@/domain/library/librarySnapshot';
import { getAvailableName, getSiblingNames } from '@/domain/library/names';
import {
  findPlacementRefusal,
  placeItem,
  PlacementError,
  type PlacementRefusal,
} from '@/domain/library/placement';
import { getChildren, getDescendants } from '@/domain/library/tree';

import type { ImportPlan } from './importPlan';

/** Replaces every id and every reference to one. `getNewId` must always map an id to the same result. */
export function replaceIds(snapshot: LibrarySnapshot, getNewId: (id: string) => string): LibrarySnapshot {
  const getNewFolderId = (folderId: string | null): string | null =>
    folderId === null ? null : getNewId(folderId);

  // Ids break ties in the manual order, so each item gets a distinct sortIndex.
  const items = getDescendants(snapshot.library, null).map((item, sortIndex): LibraryItem => {
    const id = getNewId(item.id);
    if (item.kind === 'folder') return { ...item, id, sortIndex, parentId: getNewFolderId(item.parentId) };
    const folderId = getNewFolderId(item.folderId);
    if (item.kind === 'chart') return { ...item, id, sortIndex, folderId };
    return { ...item, id, sortIndex, folderId, chartIds: item.chartIds.map(getNewId) };
  });
  const trackStates = [...snapshot.trackStates.values()].map((trackState) => ({
    ...trackState,
    projectId: getNewId(trackState.projectId),
    chartId: getNewId(trackState.chartId),
  }));
  return createSnapshot(items, trackStates);
}

/** Maps the id of each top-level item whose name is taken in `folderId` to that name with " (n)". */
export function getNumberedNames(
  library: Library,
  plan: ImportPlan,
  folderId: string | null,
): Map<string, string> {
  const isRestore = plan.backupTimes.length === 1;
  // After the import is committed, its items must not conflict with themselves.
  const pendingItems = getChildren(plan.library, null).filter(({ id }) => !library.has(id));
  const numberedNames = new Map<string, string>();
  for (const kind of ITEM_KINDS) {
    const items = pendingItems.filter((item) => item.kind === kind);
    const siblingNames = getSiblingNames(library, folderId, kind);
    // A backup can hold siblings of the same name, and a restore reproduces them.
    const takenNames = new Set(
      isRestore ? [...siblingNames, ...items.map(({ name }) => name)] : siblingNames,
    );
    for (const { id, name } of items) {
      const isTaken = isRestore ? siblingNames.has(name) : takenNames.has(name);
      if (isTaken) numberedNames.set(id, getAvailableName(name, takenNames));
      takenNames.add(numberedNames.get(id) ?? name);
    }
  }
  return numberedNames;
}

/** Returns null if the plan's folders fit under `folderId`. */
export function findImportRefusal(
  library: Library,
  plan: ImportPlan,
  folderId: string | null,
): PlacementRefusal | null {
  const combinedLibrary = upsertItems(library, [...plan.library.values()]);
  return findPlacementRefusal(combinedLibrary, getChildren(plan.library, null), folderId);
}

/**
 * Returns the plan's top-level items as they will be in `folderId`: first in the manual order, and
 * numbered where a sibling of the same kind has their name. Throws a `PlacementError` if they do not fit.
 */
export function placeImportedItems(
  library: Library,
  plan: ImportPlan,
  folderId: string | null,
): LibraryItem[] {
  const refusal = findImportRefusal(library, plan, folderId);
  if (refusal) throw new PlacementError(folderId, refusal);

  const items = getChildren(plan.library, null);
  const numberedNames = getNumberedNames(library, plan, folderId);
  const firstSortIndex = getLeadingSortIndex(library, folderId) - (items.length - 1);
  return items.map((item, index) =>
    placeItem({ ...item, name: numberedNames.get(item.id) ?? item.name }, folderId, firstSortIndex + index),
  );
}
