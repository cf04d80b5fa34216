import type { Runtime } from '@/actions/runtime';
import { findChartSummary } from '@/domain/library/library';
import {
  getThumbnailKey,
  getThumbnailPath,
  parseThumbnailFileName,
  THUMBNAIL_DIRECTORY,
  type ThumbnailFile,
} from '@/domain/thumbnails/thumbnail';
import { reportError } from '@/services/reportError';
import type { ThumbnailEntry } from '@/stores/thumbnailStore';

const TEMPORARY_PATH = `${THUMBNAIL_DIRECTORY}/pending.tmp`;

/** False once the chart has been saved again or deleted. */
export function isThumbnailCurrent({ libraryStore }: Runtime, file: ThumbnailFile): boolean {
  return findChartSummary(libraryStore.getState().library, file.chartId)?.revision === file.revision;
}

async function deleteFiles({ services }: Runtime, paths: readonly string[]): Promise<void> {
  try {
    for (const path of paths) await services.documentFileStore.deleteFile(path);
  } catch (error) {
    // The next launch finds the remaining files and deletes them.
    reportError(services, error);
  }
}

export function setThumbnailEntry({ thumbnailStore }: Runtime, entry: ThumbnailEntry): void {
  thumbnailStore.setState(({ entries }) => ({
    entries: new Map(entries).set(getThumbnailKey(entry), entry),
  }));
}

export function removeThumbnailEntries({ thumbnailStore }: Runtime, files: readonly ThumbnailFile[]): void {
  const entries = new Map(thumbnailStore.getState().entries);
  for (const file of files) entries.delete(getThumbnailKey(file));
  thumbnailStore.setState({ entries });
}

/** Withdraws the images of edited and deleted charts at once, then deletes their files. */
export function removeStaleThumbnails(runtime: Runtime): void {
  const entries = [...runtime.thumbnailStore.getState().entries.values()];
  const staleEntries = entries.filter((entry) => !isThumbnailCurrent(runtime, entry));
  if (staleEntries.length === 0) return;
  removeThumbnailEntries(runtime, staleEntries);
  void deleteFiles(runtime, staleEntries.map(getThumbnailPath));
}

/** Fills the store from the directory listing, and deletes every file that is not current. Never rejects. */
export async function loadThumbnailEntries(runtime: Runtime): Promise<void> {
  const { services, thumbnailStore } = runtime;
  const entries = new Map<string, ThumbnailEntry>();
  const obsoletePaths: string[] = [];
  try {
    for (const fileName of await services.documentFileStore.listFileNames(THUMBNAIL_DIRECTORY)) {
      const file = parseThumbnailFileName(fileName);
      if (file && isThumbnailCurrent(runtime, file)) {
        entries.set(getThumbnailKey(file), { ...file, status: 'ready' });
      } else {
        obsoletePaths.push(`${THUMBNAIL_DIRECTORY}/${fileName}`);
      }
    }
  } catch (error) {
    reportError(services, error);
  }
  thumbnailStore.setState({ entries });
  await deleteFiles(runtime, obsoletePaths);
}

/** Publishes the image unless the chart changed during the write. Calls must not overlap. */
export async function saveThumbnail(
  runtime: Runtime,
  file: ThumbnailFile,
  pngBytes: Uint8Array,
): Promise<void> {
  const { documentFileStore } = runtime.services;
  const path = getThumbnailPath(file);
  // A decoder can accept a truncated PNG, so the file gets its final name only when it is complete.
  await documentFileStore.writeFile(TEMPORARY_PATH, pngBytes);
  await documentFileStore.moveFile(TEMPORARY_PATH, path);
  if (isThumbnailCurrent(runtime, file)) setThumbnailEntry(runtime, { ...file, status: 'ready' });
  else await deleteFiles(runtime, [path]);
}
