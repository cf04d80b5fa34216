import type { Runtime } from '@/actions/runtime';
import { getThumbnailKey, getThumbnailPath, type ThumbnailTarget } from '@/domain/thumbnails/thumbnail';
import type { Unsubscribe } from '@/services/services';
import type { ThumbnailEntry } from '@/stores/thumbnailStore';

import { removeThumbnailEntries, setThumbnailEntry } from './thumbnailFiles';

/** Keeps the thumbnail generated until the returned function is called. Retries one that has failed. */
export function requestThumbnail(runtime: Runtime, target: ThumbnailTarget): Unsubscribe {
  const { thumbnailStore } = runtime;
  const entry = thumbnailStore.getState().entries.get(getThumbnailKey(target));
  if (entry?.status === 'failed') removeThumbnailEntries(runtime, [entry]);

  const request = { ...target };
  thumbnailStore.setState(({ requests }) => ({ requests: [...requests, request] }));
  return () =>
    thumbnailStore.setState(({ requests }) => ({ requests: requests.filter((other) => other !== request) }));
}

/** Regenerates a file that failed to decode, once. A second failure marks the thumbnail as failed. */
export function discardUnreadableThumbnail(runtime: Runtime, entry: ThumbnailEntry): void {
  const { entries, unreadablePaths } = runtime.thumbnailStore.getState();
  // Every image that displays the file reports the same failure.
  if (entries.get(getThumbnailKey(entry)) !== entry) return;
  const path = getThumbnailPath(entry);
  if (unreadablePaths.has(path)) {
    setThumbnailEntry(runtime, { ...entry, status: 'failed' });
  } else {
    runtime.thumbnailStore.setState({ unreadablePaths: new Set(unreadablePaths).add(path) });
    removeThumbnailEntries(runtime, [entry]);
  }
}
