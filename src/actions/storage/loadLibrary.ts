import type { Runtime } from '@/actions/runtime';
import { reportError } from '@/services/reportError';

import { flushSaves } from './flushSaves';
import { startAutosave } from './startAutosave';

/** Fills the stores and starts autosave. It never rejects, and can be called again after `failed`. */
export async function loadLibrary(runtime: Runtime): Promise<void> {
  const { libraryStorage, libraryStore, trackerStore, storageStore } = runtime;
  if (storageStore.getState().loadStatus === 'ready') return;
  storageStore.setState({ loadStatus: 'loading' });
  try {
    const { recoveredSnapshot, missingChartIds, notices } = await libraryStorage.readLibrary();
    libraryStore.setState({ library: recoveredSnapshot.library, damagedChartIds: new Set(missingChartIds) });
    trackerStore.setState({ trackStates: recoveredSnapshot.trackStates });
    startAutosave(runtime);
    storageStore.setState({ loadStatus: 'ready', recoveryNotices: notices });
  } catch (error) {
    reportError(runtime.services, error);
    storageStore.setState({ loadStatus: 'failed' });
    return;
  }
  // Stores the result of any recovery and completes an interrupted deletion.
  await flushSaves(runtime);
}
