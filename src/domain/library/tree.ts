import { groupByKey } from './groupByKey';
import { findFolder, getParentId, type Folder, type Library, type LibraryItem } from './library';
import { memoizeByIdentity } from './memoizeByIdentity';

const NO_ITEMS: readonly LibraryItem[] = [];

function compareManualOrder(first: LibraryItem, second: LibraryItem): number {
  // The id breaks ties, so that the order does not depend on the order of the map's entries.
  return first.sortIndex - second.sortIndex || (first.id < second.id ? -1 : 1);
}

const getChildIndex = memoizeByIdentity((library: Library) => {
  const childrenByFolderId = groupByKey(library.values(), getParentId);
  for (const children of childrenByFolderId.values()) children.sort(compareManualOrder);
  return childrenByFolderId;
});

/** Returns the items directly in a folder, in manual order. A null `folderId` is the library root. */
export function getChildren(library: Library, folderId: string | null): readonly LibraryItem[] {
  return getChildIndex(library).get(folderId) ?? NO_ITEMS;
}

/** Returns the items at any depth under a folder, in manual order, each folder before its contents. */
export function getDescendants(library: Library, folderId: string | null): LibraryItem[] {
  const descendants: LibraryItem[] = [];
  const visitFolder = (parentId: string | null): void => {
    for (const child of getChildren(library, parentId)) {
      descendants.push(child);
      if (child.kind === 'folder') visitFolder(child.id);
    }
  };
  visitFolder(folderId);
  return descendants;
}

/** Returns the folders from the outermost one down to `folderId` itself. Empty for the root. */
export function getFolderPath(library: Library, folderId: string | null): Folder[] {
  const path: Folder[] = [];
  for (let folder = findFolder(library, folderId); folder; folder = findFolder(library, folder.parentId)) {
    path.unshift(folder);
  }
  return path;
}

/** Returns `folderId` if that folder exists, and otherwise the root. */
export function resolveFolderId(library: Library, folderId: string | null): string | null {
  return findFolder(library, folderId)?.id ?? null;
}

/** Returns the items of `itemIds` that exist and are not inside another of `itemIds`. */
export function getOutermostItems(library: Library, itemIds: readonly string[]): LibraryItem[] {
  const uniqueIds = new Set(itemIds);
  return Array.from(uniqueIds)
    .flatMap((itemId) => library.get(itemId) ?? [])
    .filter((item) => !getFolderPath(library, getParentId(item)).some(({ id }) => uniqueIds.has(id)));
}

const getChartCountsByFolderId = memoizeByIdentity((library: Library) => {
  const chartCounts = new Map<string | null, number>();
  const countFolderCharts = (folderId: string | null): number => {
    let chartCount = 0;
    for (const child of getChildren(library, folderId)) {
      if (child.kind === 'chart') chartCount += 1;
      if (child.kind === 'folder') chartCount += countFolderCharts(child.id);
    }
    chartCounts.set(folderId, chartCount);
    return chartCount;
  };
  countFolderCharts(null);
  return chartCounts;
});

/** A folder counts the charts at any depth under it, a project its charts, and a chart itself. */
export function countCharts(library: Library, item: LibraryItem): number {
  switch (item.kind) {
    case 'folder':
      return getChartCountsByFolderId(library).get(item.id) ?? 0;
    case 'project':
      return item.chartIds.length;
    case 'chart':
      return 1;
  }
}
