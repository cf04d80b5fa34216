import dayjs from 'dayjs';
import { strToU8 } from 'fflate';

import type { Runtime } from '@/actions/runtime';
import { createExportPath, type ExportFile } from '@/actions/sharing/exportFiles';
import { loadChart } from '@/actions/storage/charts';
import { flushSaves } from '@/actions/storage/flushSaves';
import { mapWithProgress, type LongTaskOptions } from '@/actions/storage/longTask';
import {
  assertBackupLimits,
  assignChartPaths,
  filterSnapshot,
  selectBackupContents,
} from '@/domain/backup/backupContents';
import { MANIFEST_FILE_NAME, serializeBackupManifest } from '@/domain/formats/backupManifest';
import { serializeChartFile } from '@/domain/formats/chartFile';
import { FormatError } from '@/domain/formats/formatError';
import { assertManifestSize } from '@/domain/formats/limits';
import type { ChartSummary } from '@/domain/library/library';
import { getChartSummary, type LibrarySnapshot } from '@/domain/library/librarySnapshot';
import { reportError } from '@/services/reportError';
import { ZipFileWriter } from '@/storage/zipFileWriter';

const ZIP_FILE_TYPE = { mimeType: 'application/zip', uti: 'public.zip-archive' };

export interface BackupFile extends ExportFile {
  readonly byteLength: number;
  readonly contents: LibrarySnapshot;
  /** Charts that are not in the backup because they failed to load. */
  readonly skippedCharts: readonly ChartSummary[];
}

/** Returns what a backup of `itemIds` holds, or of the whole library if it is omitted. */
export function getBackupContents(
  { libraryStore, trackerStore }: Runtime,
  itemIds?: readonly string[],
): LibrarySnapshot {
  const snapshot = {
    library: libraryStore.getState().library,
    trackStates: trackerStore.getState().trackStates,
  };
  return itemIds ? selectBackupContents(snapshot, itemIds) : snapshot;
}

async function writeBackupFile(
  runtime: Runtime,
  snapshot: LibrarySnapshot,
  path: string,
  options: LongTaskOptions,
): Promise<BackupFile> {
  const zipWriter = new ZipFileWriter(runtime.services.cacheFileStore, path);
  const chartPaths = assignChartPaths(snapshot.library);
  const skippedCharts = new Map<string, ChartSummary>();

  await mapWithProgress([...chartPaths], options, async ([chartId, entryName]) => {
    const summary = getChartSummary(snapshot.library, chartId);
    const chart = await loadChart(runtime, chartId).catch((error: unknown) =>
      reportError(runtime.services, error),
    );
    if (chart) {
      await zipWriter.addEntry(entryName, strToU8(serializeChartFile({ name: summary.name, chart })));
    } else {
      skippedCharts.set(chartId, summary);
      chartPaths.delete(chartId);
    }
  });

  const contents = filterSnapshot(snapshot, (itemId) => !skippedCharts.has(itemId));
  if (contents.library.size === 0) throw new FormatError({ type: 'emptyZip' });
  const manifestBytes = strToU8(
    serializeBackupManifest({ ...contents, chartPaths, createdAt: new Date().toISOString() }),
  );
  assertManifestSize(manifestBytes.length);
  await zipWriter.addEntry(MANIFEST_FILE_NAME, manifestBytes);
  return {
    ...ZIP_FILE_TYPE,
    path,
    byteLength: await zipWriter.finishFile(),
    contents,
    skippedCharts: [...skippedCharts.values()],
  };
}

/** Writes `contents` as one zip in the cache. Rejects with a `FormatError` if import would refuse it. */
export async function exportBackup(
  runtime: Runtime,
  contents: LibrarySnapshot,
  options: LongTaskOptions = {},
): Promise<BackupFile> {
  assertBackupLimits(contents.library);
  await flushSaves(runtime);
  const path = createExportPath(runtime, `Warpline backup ${dayjs().format('YYYY-MM-DD')}`, 'zip');
  try {
    return await writeBackupFile(runtime, contents, path, options);
  } catch (error) {
    await runtime.services.cacheFileStore.deleteFile(path);
    throw error;
  }
}
