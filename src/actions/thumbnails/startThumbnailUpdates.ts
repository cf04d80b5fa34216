import { AppState } from 'react-native';

import type { Runtime } from '@/actions/runtime';
import { findChartSummary } from '@/domain/library/library';
import type { Unsubscribe } from '@/services/services';

import { startThumbnailQueue } from './thumbnailQueue';

/** A thumbnail must follow an edit within 500 ms. The other half is for rendering and writing. */
const EDIT_DEBOUNCE_MS = 250;

/** Keeps thumbnails in step with the library, which must have loaded, until the result is called. */
export function startThumbnailUpdates(runtime: Runtime): Unsubscribe {
  const { editorStore, libraryStore, thumbnailStore } = runtime;
  const queue = startThumbnailQueue(runtime);

  const unsubscribeFromLibrary = libraryStore.subscribe((state, previousState) => {
    const { chartId } = editorStore.getState();
    const isEdit =
      chartId !== null &&
      findChartSummary(state.library, chartId)?.revision !==
        findChartSummary(previousState.library, chartId)?.revision;
    if (isEdit) queue.setEditedChartId(chartId);
    queue.scheduleUpdate(isEdit ? EDIT_DEBOUNCE_MS : 0);
  });

  const unsubscribeFromEditor = editorStore.subscribe((state, previousState) => {
    if (state.chartId !== previousState.chartId) queue.scheduleUpdate(0);
    else if (previousState.isStrokeActive && !state.isStrokeActive) queue.scheduleUpdate(EDIT_DEBOUNCE_MS);
  });

  const unsubscribeFromThumbnails = thumbnailStore.subscribe((state, previousState) => {
    if (
      state.requests !== previousState.requests ||
      state.unreadablePaths !== previousState.unreadablePaths
    ) {
      queue.scheduleUpdate(0);
    }
  });

  const appStateSubscription = AppState.addEventListener('change', () => queue.scheduleUpdate(0));

  return () => {
    unsubscribeFromLibrary();
    unsubscribeFromEditor();
    unsubscribeFromThumbnails();
    appStateSubscription.remove();
    queue.stop();
  };
}
