import type { Runtime } from '@/actions/runtime';
import { reportError } from '@/services/reportError';

/** Writes every unsaved change now. It never rejects: a failure sets `hasSaveError`. */
export async function flushSaves(runtime: Runtime): Promise<void> {
  const { libraryStorage, libraryStore, trackerStore, storageStore } = runtime;
  // Until the library has loaded, the stores are empty and must not replace the stored files.
  if (storageStore.getState().loadStatus !== 'ready') return;
  try {
    await libraryStorage.saveChanges(() => ({
      library: libraryStore.getState().library,
      trackStates: trackerStore.getState().trackStates,
    }));
    storageStore.setState({ hasSaveError: false });
  } catch (error) {
    if (!storageStore.getState().hasSaveError) reportError(runtime.services, error);
    storageStore.setState({ hasSaveError: true });
  }
}
