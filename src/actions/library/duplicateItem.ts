import type { Runtime } from '@/actions/runtime';
import { createChartSummary, loadChart } from '@/actions/storage/charts';
import { runChartTransaction } from '@/actions/storage/chartTransaction';
import { mapWithProgress } from '@/actions/storage/longTask';
import { getParentId, upsertItems, type LibraryItem } from '@/domain/library/library';
import { getAvailableName, getSiblingNames } from '@/domain/library/names';
import { assertPlacement, placeAtIndex, placeItem } from '@/domain/library/placement';
import { getChildren, getDescendants } from '@/domain/library/tree';
import { repairLibrary } from '@/domain/recovery/repairLibrary';
import { reportError } from '@/services/reportError';

interface DuplicationResult {
  /** Undefined if the item no longer exists, or is a chart that failed to load. */
  copy: LibraryItem | undefined;
  /** Charts that failed to load, and so have no copy. */
  skippedChartCount: number;
}

/** Copies one item and stages its chart file. Resolves to undefined if its chart fails to load. */
async function copyItem(
  runtime: Runtime,
  item: LibraryItem,
  getCopyId: (itemId: string) => string,
): Promise<LibraryItem | undefined> {
  const id = getCopyId(item.id);
  const parentId = getParentId(item);
  const folderId = parentId === null ? null : getCopyId(parentId);
  const { name, sortIndex } = item;
  if (item.kind !== 'chart') {
    const createdAt = new Date().toISOString();
    return placeItem({ ...item, id, createdAt, updatedAt: createdAt }, folderId, sortIndex);
  }

  const chart = await loadChart(runtime, item.id).catch((error: unknown) =>
    reportError(runtime.services, error),
  );
  if (!chart) return undefined;
  const summary = { ...createChartSummary(runtime, { name, chart }), id, folderId, sortIndex };
  await runtime.libraryStorage.writeStagedChart(summary, chart);
  return summary;
}

/** Adds `copies`, and puts the first right after `original` under a free name. Returns that first copy. */
function addCopies(
  { libraryStore }: Runtime,
  original: LibraryItem,
  copies: readonly LibraryItem[],
): LibraryItem | undefined {
  const { library } = libraryStore.getState();
  const folderId = getParentId(original);
  // The user can delete the folder, or a chart of a copied project, while the charts are copied.
  const nextLibrary = repairLibrary(upsertItems(library, copies));
  assertPlacement(nextLibrary, copies.slice(0, 1), folderId);
  const copy = copies.length > 0 ? nextLibrary.get(copies[0].id) : undefined;
  if (!copy) return undefined;

  const name = getAvailableName(copy.name, getSiblingNames(library, folderId, copy.kind));
  const namedCopy = { ...copy, name };
  const siblings = [...getChildren(library, folderId), namedCopy];
  const insertionIndex = siblings.findIndex(({ id }) => id === original.id) + 1;
  libraryStore.setState({ library: placeAtIndex(nextLibrary, siblings, copy.id, insertionIndex) });
  return namedCopy;
}

/**
 * Puts a copy right after the item. A folder's copy holds copies of its contents, a chart's copy is
 * unlocked, and a project's copy shares the charts and has no track states.
 */
export async function duplicateItem(runtime: Runtime, itemId: string): Promise<DuplicationResult> {
  const { library } = runtime.libraryStore.getState();
  const original = library.get(itemId);
  if (!original) return { copy: undefined, skippedChartCount: 0 };

  const items = [original, ...getDescendants(library, itemId)];
  const copyIds = new Map(items.map(({ id }) => [id, runtime.services.generateId()]));
  const getCopyId = (id: string): string => copyIds.get(id) ?? id;
  const chartCopyIds = items.filter(({ kind }) => kind === 'chart').map(({ id }) => getCopyId(id));

  return runChartTransaction(runtime, chartCopyIds, async () => {
    const results = await mapWithProgress(items, {}, (item) => copyItem(runtime, item, getCopyId));
    const copies = results.filter((copy) => copy !== undefined);
    return { copy: addCopies(runtime, original, copies), skippedChartCount: items.length - copies.length };
  });
}
