import { fromUint8Array } from 'js-base64';
import { useEffect, useState, type ReactElement } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { Chart } from '@/domain/chart/chart';
import { memoizeByIdentity } from '@/domain/library/memoizeByIdentity';
import type { ThumbnailKind } from '@/domain/thumbnails/thumbnail';
import { renderThumbnailPng } from '@/rendering/thumbnails/renderThumbnail';
import { getThumbnailPixelWidth } from '@/rendering/thumbnails/thumbnailResolution';
import { reportError } from '@/services/reportError';

import { WovenImage, type WovenImageState } from './WovenImage';

interface RenderedThumbnailProps {
  chart: Chart;
  kind: ThumbnailKind;
  testID: string;
}

const getCachedUris = memoizeByIdentity((_chart: Chart) => new Map<ThumbnailKind, string>());

function renderDataUri(chart: Chart, kind: ThumbnailKind): string {
  const pngBytes = renderThumbnailPng(chart, getThumbnailPixelWidth(kind), kind);
  return `data:image/png;base64,${fromUint8Array(pngBytes)}`;
}

/**
 * Fills its parent with an image that is rendered after the first frame and kept in memory only.
 * When `chart` changes, the previous image stays until the next is ready.
 */
export function RenderedThumbnail({ chart, kind, testID }: RenderedThumbnailProps): ReactElement {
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

  const image: WovenImageState = cachedUri === undefined ? latestImage : { status: 'ready', uri: cachedUri };
  return <WovenImage testID={testID} image={image} />;
}
