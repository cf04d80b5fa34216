import { z } from 'zod';

import type { LibraryItem } from '@/domain/library/library';
import type { TrackState } from '@/domain/tracking/trackState';

import { libraryItemSchema, trackStateSchema } from './librarySchemas';
import { parseVersionedJson, type FileHeader } from './versionedJson';

const INDEX_FILE_HEADER: FileHeader = { format: 'warpline-library', version: 1 };
const TRACKING_FILE_HEADER: FileHeader = { format: 'warpline-tracking', version: 1 };

const indexFileSchema = z.object({
  items: z.array(libraryItemSchema),
  pendingDeletionIds: z.array(z.string()),
});

const trackingFileSchema = z.object({ trackStates: z.array(trackStateSchema) });

interface LibraryIndex {
  readonly items: readonly LibraryItem[];
  /** Charts whose files a launch deletes instead of adopting. */
  readonly pendingDeletionIds: readonly string[];
}

export function parseIndexFile(text: string): LibraryIndex {
  return parseVersionedJson(text, INDEX_FILE_HEADER, indexFileSchema);
}

export function serializeIndexFile({ items, pendingDeletionIds }: LibraryIndex): string {
  return JSON.stringify({ ...INDEX_FILE_HEADER, items, pendingDeletionIds });
}

export function parseTrackingFile(text: string): TrackState[] {
  return parseVersionedJson(text, TRACKING_FILE_HEADER, trackingFileSchema).trackStates;
}

export function serializeTrackingFile(trackStates: readonly TrackState[]): string {
  return JSON.stringify({ ...TRACKING_FILE_HEADER, trackStates });
}
