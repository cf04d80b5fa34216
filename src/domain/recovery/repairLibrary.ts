import {
  findChartSummary,
  findFolder,
  getParentId,
  upsertItems,
  type Library,
  type LibraryItem,
} from '@/domain/library/library';
import { placeItem } from '@/domain/library/placement';

/** Returns one folder id of each parent cycle. */
function findCycleFolderIds(library: Library): Set<string> {
  const cycleFolderIds = new Set<string>();
  const startIdsByVisitedId = new Map<string, string>();
  for (const startId of library.keys()) {
    let folder = findFolder(library, startId);
    while (folder && !startIdsByVisitedId.has(folder.id)) {
      startIdsByVisitedId.set(folder.id, startId);
      folder = findFolder(library, folder.parentId);
    }
    if (folder && startIdsByVisitedId.get(folder.id) === startId) cycleFolderIds.add(folder.id);
  }
  return cycleFolderIds;
}

function removeDanglingChartIds(library: Library, item: LibraryItem): LibraryItem {
  if (item.kind !== 'project') return item;
  const chartIds = [...new Set(item.chartIds)].filter((chartId) => findChartSummary(library, chartId));
  return chartIds.length === item.chartIds.length ? item : { ...item, chartIds };
}

/**
 * Moves orphans and folder cycles to the root, and removes missing charts from projects.
 * Returns `library` itself if it is consistent.
 */
export function repairLibrary(library: Library): Library {
  const cycleFolderIds = findCycleFolderIds(library);
  const repairedItems: LibraryItem[] = [];
  for (const item of library.values()) {
    const parentId = getParentId(item);
    const isDetached = cycleFolderIds.has(item.id) || (parentId !== null && !findFolder(library, parentId));
    const repairedItem = removeDanglingChartIds(
      library,
      isDetached ? placeItem(item, null, item.sortIndex) : item,
    );
    if (repairedItem !== item) repairedItems.push(repairedItem);
  }
  return repairedItems.length === 0 ? library : upsertItems(library, repairedItems);
}
