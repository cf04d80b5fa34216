import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { discardUnreadableThumbnail, requestThumbnail } from '@/actions/thumbnails/thumbnailRequests';
import { useRuntime } from '@/contexts/RuntimeContext';
import { getThumbnailKey, getThumbnailPath, type ThumbnailTarget } from '@/domain/thumbnails/thumbnail';

import { WovenImage } from './WovenImage';

/** Fills its parent with a library chart's image, and has the image generated if it is missing. */
export function StoredThumbnail({ chartId, kind }: ThumbnailTarget): ReactElement {
  const runtime = useRuntime();
  const entry = useStore(runtime.thumbnailStore, ({ entries }) =>
    entries.get(getThumbnailKey({ chartId, kind })),
  );
  const testID = `thumbnail-${kind}`;

  // A covered screen withdraws its requests. A sheet is outside every screen, and is always focused.
  useFocusEffect(useCallback(() => requestThumbnail(runtime, { chartId, kind }), [runtime, chartId, kind]));

  if (entry?.status !== 'ready')
    return <WovenImage testID={testID} image={{ status: entry?.status ?? 'loading' }} />;

  const uri = runtime.services.documentFileStore.getFileUri(getThumbnailPath(entry));
  return (
    <WovenImage
      testID={testID}
      image={{ status: 'ready', uri }}
      contentFit={kind === 'overview' ? 'fill' : 'cover'}
      onError={() => discardUnreadableThumbnail(runtime, entry)}
    />
  );
}
