import { watchCanvasScene } from '@/actions/canvas/watchCanvasScene';
import type { Runtime } from '@/actions/runtime';
import type { ChartBitmap } from '@/rendering/chart/chartBitmap';
import { createWovenBand, type WovenBand } from '@/rendering/woven/wovenBand';
import type { Unsubscribe } from '@/services/services';

/** Keeps the band's image copy and texture upload out of the frame that shows an edit on the grid. */
const THROTTLE_INTERVAL_MS = 200;

/** Calls `listener` at once, and after each edit or preview. The listener disposes the band. */
export function watchEditorBand(runtime: Runtime, listener: (band: WovenBand) => void): Unsubscribe {
  let bitmap: ChartBitmap | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function publishBand(): void {
    clearTimeout(timer);
    timer = undefined;
    const { previewChart, chart } = runtime.editorStore.getState();
    if (chart && bitmap) listener(createWovenBand(previewChart ?? chart, bitmap));
  }

  const unsubscribe = watchCanvasScene(runtime, (_content, changedBitmap) => {
    if (!changedBitmap) return;
    bitmap = changedBitmap;
    timer ??= setTimeout(publishBand, THROTTLE_INTERVAL_MS);
  });
  publishBand();

  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
