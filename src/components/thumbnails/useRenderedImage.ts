import { fromUint8Array } from 'js-base64';
import { useEffect, useState } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { Chart } from '@/domain/chart/chart';
import { memoizeByIdentity } from '@/domain/library/memoizeByIdentity';
import type { ThumbnailKind } from '@/domain/thumbnails/thumbnail';
import { renderThumbnailPng } from '@/rendering/thumbnails/renderThumbnail';
import { getThumbnailPixelWidth } from '@/rendering/thumbnails/thumbnailResolution';
import { reportError } from '@/services/reportError';

import type { WovenImageState } from './WovenImage';

const getCachedUris = memoizeByIdentity((_chart: Chart) => new Map<ThumbnailKind, string>());

function renderDataUri(chart: Chart, kind: ThumbnailKind): string {
  const pngBytes = renderThumbnailPng(chart, getThumbnailPixelWidth(kind), kind);
  return `data:image/png;base64,${fromUint8Array(pngBytes)}`;
}

/**
 * Renders a chart that is not in the library, after the first frame, and keeps the image in memory only.
 * When `chart` changes, the previous image stays until the next is ready.
 */
export function useRenderedImage(chart: Chart, kind: ThumbnailKind): WovenImageState {
  const { services } = useRuntime();
  const [latestImage, setLatestImage] = useState<WovenImageState>({ status: 'loading' });
  const cachedUri = getCachedUris(chart).get(kind);

  useEffect(() => {
    if (cachedUri !== undefined) return;
    const timer = setTimeout(() => {
      try {
        const uri = renderDataUri(chart, kind);
        getCachedUris(chart).set(kind, uri);
        setLatestImage({ status: 'ready', uri });
      } catch (error) {
        reportError(services, error);
        setLatestImage({ status: 'failed' });
      }
    });
    return () => clearTimeout(timer);
  }, [services, chart, kind, cachedUri]);

  return cachedUri === undefined ? latestImage : { status: 'ready', uri: cachedUri };
}
