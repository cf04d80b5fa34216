import { createProject } from '@/actions/project/projects';
import type { Runtime } from '@/actions/runtime';
import { addChart, loadChart } from '@/actions/storage/charts';
import { mapWithProgress } from '@/actions/storage/longTask';
import type { Chart } from '@/domain/chart/chart';
import { getParentId, type LibraryItem } from '@/domain/library/library';
import { getAvailableName, getSiblingNames } from '@/domain/library/names';
import { assertPlacement, placeAtIndex } from '@/domain/library/placement';
import { getChildren } from '@/domain/library/tree';
import { reportError } from '@/services/reportError';

import { createFolder } from './createItems';

export interface DuplicationResult {
  /** Undefined if the item no longer exists, or is a chart that failed to load. */
  copy: LibraryItem | undefined;
  /** Charts that failed to load, and so have no copy. */
  skippedChartCount: number;
}

function placeAfterOriginal(runtime: Runtime, copy: LibraryItem, originalId: string): void {
  const { library } = runtime.libraryStore.getState();
  const siblings = getChildren(library, getParentId(copy));
  const insertionIndex = siblings.findIndex(({ id }) => id === originalId) + 1;
  runtime.libraryStore.setState({ library: placeAtIndex(library, siblings, copy.id, insertionIndex) });
}

async function tryLoadChart(runtime: Runtime, chartId: string): Promise<Chart | undefined> {
  try {
    return await loadChart(runtime, chartId);
  } catch (error) {
    reportError(runtime.services, error);
    return undefined;
  }
}

/** Copies one item, without a folder's contents. Resolves to undefined if its chart fails to load. */
async function copyItem(
  runtime: Runtime,
  item: LibraryItem,
  folderId: string | null,
  getName: () => string,
): Promise<LibraryItem | undefined> {
  if (item.kind === 'folder') return createFolder(runtime, { name: getName(), parentId: folderId });

  const chart = item.kind === 'chart' ? await tryLoadChart(runtime, item.id) : undefined;

  // The user can delete items while a chart loads, so references are checked against the current library.
  const { library } = runtime.libraryStore.getState();
  assertPlacement(library, [item], folderId);
  if (item.kind === 'chart') return chart && addChart(runtime, { name: getName(), folderId, chart });
  const chartIds = item.chartIds.filter((chartId) => library.has(chartId));
  return createProject(runtime, { name: getName(), folderId, chartIds });
}

/**
 * Puts a copy right after the item. A folder's copy holds copies of its contents, a chart's copy is
 * unlocked, and a project's copy shares the charts and has no track states.
 */
export async function duplicateItem(runtime: Runtime, itemId: string): Promise<DuplicationResult> {
  const { library: sourceLibrary } = runtime.libraryStore.getState();
  const original = sourceLibrary.get(itemId);
  if (!original) return { copy: undefined, skippedChartCount: 0 };

  const folderId = getParentId(original);
  const copy = await copyItem(runtime, original, folderId, () => {
    const { library } = runtime.libraryStore.getState();
    return getAvailableName(original.name, getSiblingNames(library, folderId, original.kind));
  });
  if (!copy) return { copy, skippedChartCount: 1 };
  placeAfterOriginal(runtime, copy, original.id);

  let skippedChartCount = 0;
  const copyContents = async (sourceId: string, targetId: string): Promise<void> => {
    // A new item goes first in its folder, so copying in reverse keeps the manual order.
    await mapWithProgress([...getChildren(sourceLibrary, sourceId)].reverse(), {}, async (child) => {
      const childCopy = await copyItem(runtime, child, targetId, () => child.name);
      if (childCopy) await copyContents(child.id, childCopy.id);
      else skippedChartCount += 1;
    });
  };
  await copyContents(original.id, copy.id);
  return { copy, skippedChartCount };
}
