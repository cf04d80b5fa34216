import { z } from 'zod';

import { MAX_FOLDER_DEPTH } from '@/domain/library/library';
import { createSnapshot, type LibrarySnapshot } from '@/domain/library/librarySnapshot';
import { nameSchema } from '@/domain/library/names';
import { getFolderPath } from '@/domain/library/tree';
import { repairLibrary } from '@/domain/recovery/repairLibrary';

import { FormatError } from './formatError';
import { libraryItemSchema, timestampSchema, trackStateSchema } from './librarySchemas';
import { parseVersionedJson, type FileHeader } from './versionedJson';

export const MANIFEST_FILE_NAME = 'manifest.json';

const MANIFEST_HEADER: FileHeader = { format: 'warpline-backup', version: 1 };

const manifestSchema = z.object({
  createdAt: timestampSchema,
  items: z.array(libraryItemSchema),
  chartPaths: z.record(z.string(), z.string()),
  trackStates: z.array(trackStateSchema),
});

export interface BackupManifest extends LibrarySnapshot {
  /** ISO 8601. */
  readonly createdAt: string;
  /** The entry name of each chart id, relative to the manifest's directory. */
  readonly chartPaths: ReadonlyMap<string, string>;
}

/** Throws a `FormatError` unless the items form a consistent library within the depth limit. */
export function parseBackupManifest(text: string): BackupManifest {
  const json = parseVersionedJson(text, MANIFEST_HEADER, manifestSchema);
  const { library, trackStates } = createSnapshot(json.items, json.trackStates);

  const hasUniqueIds = library.size === json.items.length;
  const hasValidNames = json.items.every(({ name }) => nameSchema.safeParse(name).success);
  if (!hasUniqueIds || !hasValidNames || repairLibrary(library) !== library) {
    throw new FormatError({ type: 'invalidManifest' });
  }
  if (json.items.some(({ id }) => getFolderPath(library, id).length > MAX_FOLDER_DEPTH)) {
    throw new FormatError({ type: 'foldersTooDeep' });
  }
  return {
    library,
    trackStates,
    createdAt: json.createdAt,
    chartPaths: new Map(Object.entries(json.chartPaths)),
  };
}

export function serializeBackupManifest(manifest: BackupManifest): string {
  return JSON.stringify({
    ...MANIFEST_HEADER,
    createdAt: manifest.createdAt,
    items: [...manifest.library.values()],
    chartPaths: Object.fromEntries(manifest.chartPaths),
    trackStates: [...manifest.trackStates.values()],
  });
}
