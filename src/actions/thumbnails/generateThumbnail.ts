import { AppState } from 'react-native';

import type { Runtime } from '@/actions/runtime';
import { DamagedChartError, loadChart } from '@/actions/storage/charts';
import type { ThumbnailFile } from '@/domain/thumbnails/thumbnail';
import { renderThumbnailPng } from '@/rendering/thumbnails/renderThumbnail';
import { getThumbnailPixelWidth } from '@/rendering/thumbnails/thumbnailResolution';
import { reportError } from '@/services/reportError';

import { isThumbnailCurrent, saveThumbnail, setThumbnailEntry } from './thumbnailFiles';

export function isRenderingPaused({ editorStore }: Runtime): boolean {
  // iOS rejects GPU work from a background app, which would store a blank image.
  return editorStore.getState().isStrokeActive || AppState.currentState === 'background';
}

/** Never rejects. Leaves no entry if the chart changes or rendering pauses while it is loading. */
export async function generateThumbnail(runtime: Runtime, file: ThumbnailFile): Promise<void> {
  try {
    const chart = await loadChart(runtime, file.chartId);
    if (isRenderingPaused(runtime) || !isThumbnailCurrent(runtime, file)) return;
    await saveThumbnail(
      runtime,
      file,
      renderThumbnailPng(chart, getThumbnailPixelWidth(file.kind), file.kind),
    );
  } catch (error) {
    if (!isThumbnailCurrent(runtime, file)) return;
    if (!(error instanceof DamagedChartError)) reportError(runtime.services, error);
    setThumbnailEntry(runtime, { ...file, status: 'failed' });
  }
}
