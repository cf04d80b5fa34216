import type { Runtime } from '@/actions/runtime';
import { sanitizeFileName } from '@/domain/formats/fileName';
import { reportError } from '@/services/reportError';

const EXPORT_DIRECTORY = 'exports';

/** A file in `Services.cacheFileStore`. */
export interface ExportFile {
  path: string;
  mimeType: string;
  /** The iOS uniform type identifier. */
  uti: string;
}

/** Each path has its own directory, because a share target can still be reading an earlier export. */
export function createExportPath({ services }: Runtime, name: string, extension: string): string {
  return `${EXPORT_DIRECTORY}/${services.generateId()}/${sanitizeFileName(name)}.${extension}`;
}

/** Call it at launch only, when no share is in progress. */
export async function deleteExportFiles({ services }: Runtime): Promise<void> {
  try {
    await services.cacheFileStore.deleteDirectory(EXPORT_DIRECTORY);
  } catch (error) {
    reportError(services, error);
  }
}
