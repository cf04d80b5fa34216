import type { Library } from '@/domain/library/library';
import { getChildren } from '@/domain/library/tree';

export const MAX_COVER_CHART_COUNT = 3;

/** Returns the charts on a folder's cover: its own in manual order, then those of its subfolders. */
export function getCoverChartIds(library: Library, folderId: string): string[] {
  const chartIds: string[] = [];
  const folderQueue = [folderId];
  for (let queueIndex = 0; queueIndex < folderQueue.length; queueIndex++) {
    for (const item of getChildren(library, folderQueue[queueIndex])) {
      if (item.kind === 'folder') folderQueue.push(item.id);
      if (item.kind === 'chart') chartIds.push(item.id);
      if (chartIds.length === MAX_COVER_CHART_COUNT) return chartIds;
    }
  }
  return chartIds;
}
