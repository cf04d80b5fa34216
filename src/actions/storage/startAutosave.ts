import type { Runtime } from '@/actions/runtime';

import { flushSaves } from './flushSaves';

const SAVE_DELAY_MS = 200;
const RETRY_INTERVAL_MS = 3000;

/** Saves shortly after each change to the library or a position, and retries while saving fails. */
export function startAutosave(runtime: Runtime): void {
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setInterval> | undefined;

  // A later change does not restart the timer, so continuous editing cannot postpone the save.
  function scheduleSave(): void {
    saveTimer ??= setTimeout(() => {
      saveTimer = undefined;
      void flushSaves(runtime);
    }, SAVE_DELAY_MS);
  }

  runtime.libraryStore.subscribe(scheduleSave);
  runtime.trackerStore.subscribe(scheduleSave);
  runtime.storageStore.subscribe(({ hasSaveError }, previousState) => {
    if (hasSaveError === previousState.hasSaveError) return;
    clearInterval(retryTimer);
    if (hasSaveError) retryTimer = setInterval(() => void flushSaves(runtime), RETRY_INTERVAL_MS);
  });
}
