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

/** Renders a chart that is not in the library, after the first frame. The image stays in memory only. */
export function useRenderedImage(chart: Chart, kind: ThumbnailKind): WovenImageState {
  const { services } = useRuntime();
  const [attemptedChart, setAttemptedChart] = useState<Chart | null>(null);
  const uri = getCachedUris(chart).get(kind);

  useEffect(() => {
    if (uri !== undefined) return;
    const timer = setTimeout(() => {
      try {
        getCachedUris(chart).set(kind, renderDataUri(chart, kind));
      } catch (error) {
        reportError(services, error);
      }
      setAttemptedChart(chart);
    });
    return () => clearTimeout(timer);
  }, [services, chart, kind, uri]);

  if (uri !== undefined) return { status: 'ready', uri };
  return { status: attemptedChart === chart ? 'failed' : 'loading' };
}
