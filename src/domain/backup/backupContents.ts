import { MANIFEST_FILE_NAME } from '@/domain/formats/backupManifest';
import { CHART_FILE_SUFFIX } from '@/domain/formats/chartFile';
import { sanitizeFileName } from '@/domain/formats/fileName';
import { assertBackupSize, assertEntryCount } from '@/domain/formats/limits';
import { getParentId, type Library } from '@/domain/library/library';
import { getChartSummaries, type LibrarySnapshot } from '@/domain/library/librarySnapshot';
import { getDescendants, getOutermostItems } from '@/domain/library/tree';
import { repairLibrary } from '@/domain/recovery/repairLibrary';
import { removeOrphanedTrackStates } from '@/domain/recovery/repairTrackStates';

const BASE64_BYTES_PER_CELL = 4 / 3;

/** Keeps the matching items and their positions. An item whose folder is dropped moves to the top level. */
export function filterSnapshot(
  snapshot: LibrarySnapshot,
  isIncluded: (itemId: string) => boolean,
): LibrarySnapshot {
  const library = repairLibrary(new Map([...snapshot.library].filter(([itemId]) => isIncluded(itemId))));
  return { library, trackStates: removeOrphanedTrackStates(snapshot.trackStates, library) };
}

/** Returns `itemIds` with the contents of their folders and the charts of their projects. */
export function selectBackupContents(snapshot: LibrarySnapshot, itemIds: readonly string[]): LibrarySnapshot {
  const includedIds = new Set(
    getOutermostItems(snapshot.library, itemIds)
      .flatMap((item) => [item, ...getDescendants(snapshot.library, item.id)])
      .flatMap((item) => (item.kind === 'project' ? [item.id, ...item.chartIds] : [item.id])),
  );
  return filterSnapshot(snapshot, (itemId) => includedIds.has(itemId));
}

/** Throws a `FormatError` if the summaries alone show that a backup of `library` exceeds a limit. */
export function assertBackupLimits(library: Library): void {
  const summaries = getChartSummaries(library);
  const cellCount = summaries.reduce((totalCount, { width, height }) => totalCount + width * height, 0);
  const entryCountWithManifest = summaries.length + 1;
  assertEntryCount(entryCountWithManifest);
  assertBackupSize(cellCount * BASE64_BYTES_PER_CELL);
}

/** Returns the entry name of each chart id. Names are unique on a file system that ignores case. */
export function assignChartPaths(library: Library): Map<string, string> {
  const copyCountsByPath = new Map([[MANIFEST_FILE_NAME, 1]]);

  function reservePath(stem: string, suffix: string): string {
    const pathKey = (stem + suffix).toLowerCase();
    let path = stem + suffix;
    let copyCount = copyCountsByPath.get(pathKey) ?? 1;
    while (copyCountsByPath.has(path.toLowerCase())) {
      copyCount += 1;
      path = `${stem} (${copyCount})${suffix}`;
    }
    copyCountsByPath.set(path.toLowerCase(), 1).set(pathKey, copyCount);
    return path;
  }

  const directoryPaths = new Map<string | null, string>();
  const chartPaths = new Map<string, string>();
  for (const item of getDescendants(library, null)) {
    const stem = (directoryPaths.get(getParentId(item)) ?? '') + sanitizeFileName(item.name);
    if (item.kind === 'folder') directoryPaths.set(item.id, `${reservePath(stem, '')}/`);
    if (item.kind === 'chart') chartPaths.set(item.id, reservePath(stem, CHART_FILE_SUFFIX));
  }
  return chartPaths;
}
