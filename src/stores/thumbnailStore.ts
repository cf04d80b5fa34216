import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ThumbnailFile, ThumbnailTarget } from '@/domain/thumbnails/thumbnail';

export interface ThumbnailEntry extends ThumbnailFile {
  readonly status: 'ready' | 'failed';
}

export interface ThumbnailState {
  /** Keyed by `getThumbnailKey`. A thumbnail that has yet to be generated has no entry. */
  entries: ReadonlyMap<string, ThumbnailEntry>;
  /** One per image on the focused screen or in a sheet, oldest first. */
  requests: readonly ThumbnailTarget[];
  /** Files that have failed to decode since launch. */
  unreadablePaths: ReadonlySet<string>;
}

export function createThumbnailStore(): StoreApi<ThumbnailState> {
  return createStore<ThumbnailState>(() => ({
    entries: new Map(),
    requests: [],
    unreadablePaths: new Set(),
  }));
}
