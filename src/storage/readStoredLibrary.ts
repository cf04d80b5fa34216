import { summarizeChart } from '@/domain/chart/summarizeChart';
import { parseIndexFile, parseTrackingFile } from '@/domain/formats/libraryFiles';
import { getLeadingSortIndex, upsertItems, type ChartSummary, type Library } from '@/domain/library/library';
import { createSnapshot, type LibrarySnapshot } from '@/domain/library/librarySnapshot';
import { rebuildProjects } from '@/domain/recovery/rebuildProjects';
import type { RecoveryNotice } from '@/domain/recovery/recoveryNotice';
import { repairLibrary } from '@/domain/recovery/repairLibrary';
import { removeOrphanedTrackStates } from '@/domain/recovery/repairTrackStates';
import type { FileStore } from '@/services/fileStore';

import type { ChartRepository } from './chartRepository';
import { readDurableFile } from './durableFile';
import { INDEX_PATH, TRACKING_PATH } from './storagePaths';

export interface StoredLibrary {
  /** What the index and tracking files hold. */
  readonly savedSnapshot: LibrarySnapshot;
  /** `savedSnapshot` after recovery. A part that needed none is the same object. */
  readonly recoveredSnapshot: LibrarySnapshot;
  readonly pendingDeletionIds: readonly string[];
  /** Indexed charts that have no file. */
  readonly missingChartIds: readonly string[];
  readonly notices: readonly RecoveryNotice[];
}

/** Returns a summary in the library root for each of `chartIds` whose file is readable. */
async function adoptCharts(
  chartRepository: ChartRepository,
  library: Library,
  chartIds: readonly string[],
): Promise<ChartSummary[]> {
  const leadingSortIndex = getLeadingSortIndex(library, null);
  const summaries: ChartSummary[] = [];
  for (const id of chartIds) {
    // After an I/O error the file stays unindexed, so the next launch tries it again.
    const result = await chartRepository.readChart(id).catch(() => undefined);
    if (!result?.contents) continue;
    const { chart, metadata } = result.contents;
    const sortIndex = leadingSortIndex - summaries.length;
    summaries.push({ ...metadata, ...summarizeChart(chart), kind: 'chart', id, folderId: null, sortIndex });
  }
  return summaries;
}

/** Reads the index and the tracking file. It parses only the chart files that the index lacks. */
export async function readStoredLibrary(
  fileStore: FileStore,
  chartRepository: ChartRepository,
): Promise<StoredLibrary> {
  // Restored as the index, a .bak copy's pendingDeletionIds would be trusted after an interrupted recovery.
  const index = await readDurableFile(fileStore, INDEX_PATH, parseIndexFile, { shouldKeepBackup: true });
  const tracking = await readDurableFile(fileStore, TRACKING_PATH, parseTrackingFile);
  const storedChartIds = new Set(await chartRepository.listChartIds());

  const items = index.contents?.items ?? [];
  const trackStates = tracking.contents ?? [];
  const savedSnapshot = createSnapshot(items, trackStates);

  // A rolled-back index can list the charts of an import that has completed since.
  const pendingDeletionIds = new Set(index.status === 'valid' ? index.contents.pendingDeletionIds : []);
  const unindexedChartIds = [...storedChartIds].filter(
    (chartId) => !savedSnapshot.library.has(chartId) && !pendingDeletionIds.has(chartId),
  );
  const adoptedCharts = await adoptCharts(chartRepository, savedSnapshot.library, unindexedChartIds);
  const skippedCount = unindexedChartIds.length - adoptedCharts.length;
  const isIndexLost = index.status === 'corrupt' || (index.status === 'missing' && adoptedCharts.length > 0);

  let { library } = savedSnapshot;
  if (adoptedCharts.length > 0) library = upsertItems(library, adoptedCharts);
  if (isIndexLost || index.status === 'rolledBack') {
    // The result is a new map even with no project to rebuild, so the first save writes the index.
    library = upsertItems(library, rebuildProjects(library, trackStates));
  }
  library = repairLibrary(library);

  const notices: RecoveryNotice[] = [];
  if (isIndexLost) notices.push({ type: 'indexRebuilt' });
  if (index.status === 'rolledBack') notices.push({ type: 'indexRolledBack' });
  if (!isIndexLost && adoptedCharts.length > 0) {
    notices.push({ type: 'chartsAdopted', count: adoptedCharts.length });
  }
  if (skippedCount > 0) notices.push({ type: 'chartsSkipped', count: skippedCount });
  if (tracking.status === 'rolledBack') notices.push({ type: 'trackingRolledBack' });
  if (tracking.status === 'corrupt') notices.push({ type: 'trackingLost' });

  return {
    savedSnapshot,
    recoveredSnapshot: {
      library,
      trackStates: removeOrphanedTrackStates(savedSnapshot.trackStates, library),
    },
    pendingDeletionIds: [...pendingDeletionIds],
    missingChartIds: items
      .filter(({ kind, id }) => kind === 'chart' && !storedChartIds.has(id))
      .map(({ id }) => id),
    notices,
  };
}
