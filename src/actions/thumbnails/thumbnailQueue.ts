import type { Runtime } from '@/actions/runtime';
import { findChartSummary, type Library } from '@/domain/library/library';
import { getThumbnailKey, type ThumbnailFile, type ThumbnailTarget } from '@/domain/thumbnails/thumbnail';

import { generateThumbnail, isRenderingPaused } from './generateThumbnail';
import { loadThumbnailEntries, removeStaleThumbnails } from './thumbnailFiles';

interface ThumbnailQueue {
  /** Replaces the pending update, if there is one. */
  scheduleUpdate(delayMs: number): void;
  /** This chart's tile goes first, and is generated even if no image displays it. */
  setEditedChartId(chartId: string): void;
  stop(): void;
}

function findMissingThumbnail(runtime: Runtime, editedChartId: string | null): ThumbnailFile | null {
  const { entries, requests } = runtime.thumbnailStore.getState();
  const { library } = runtime.libraryStore.getState();
  const editedTargets: ThumbnailTarget[] =
    editedChartId === null ? [] : [{ chartId: editedChartId, kind: 'tile' }];
  for (const target of [...editedTargets, ...requests]) {
    const summary = findChartSummary(library, target.chartId);
    if (summary && !entries.has(getThumbnailKey(target))) return { ...target, revision: summary.revision };
  }
  return null;
}

/** Lists the stored files, then generates missing thumbnails one at a time, each in its own macrotask. */
export function startThumbnailQueue(runtime: Runtime): ThumbnailQueue {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let editedChartId: string | null = null;
  let scannedLibrary: Library | null = null;
  let isTaskRunning = false;
  let isStopped = false;

  function scheduleUpdate(delayMs: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(runUpdate, delayMs);
  }

  async function runTask(task: () => Promise<void>): Promise<void> {
    isTaskRunning = true;
    await task();
    isTaskRunning = false;
    if (timer === undefined) scheduleUpdate(0);
  }

  function runUpdate(): void {
    timer = undefined;
    if (isRenderingPaused(runtime)) return;
    // Scrolling requests an update on most frames, and the scan reads every entry.
    const { library } = runtime.libraryStore.getState();
    if (library !== scannedLibrary) removeStaleThumbnails(runtime);
    scannedLibrary = library;
    if (isTaskRunning) return;
    const file = findMissingThumbnail(runtime, editedChartId);
    if (file) void runTask(() => generateThumbnail(runtime, file));
  }

  void runTask(() => loadThumbnailEntries(runtime));

  return {
    scheduleUpdate,
    setEditedChartId(chartId) {
      editedChartId = chartId;
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
