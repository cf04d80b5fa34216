import type { Runtime } from '@/actions/runtime';
import { getClampedTrackStates } from '@/domain/recovery/repairTrackStates';
import type { TrackStates } from '@/domain/tracking/trackState';
import { reportError } from '@/services/reportError';

import { loadChart } from './charts';
import { flushSaves } from './flushSaves';
import { startAutosave } from './startAutosave';

/**
 * A position past its chart's last row usually means that the index missed a row insertion. Loading the
 * chart corrects its summary, so only a position that is still out of range afterwards is clamped.
 */
async function reconcilePositions(runtime: Runtime): Promise<void> {
  const { libraryStore, trackerStore } = runtime;
  const findClampedStates = (): TrackStates =>
    getClampedTrackStates(trackerStore.getState().trackStates, libraryStore.getState().library);

  await Promise.allSettled(
    [...findClampedStates().values()].map(({ chartId }) => loadChart(runtime, chartId)),
  );

  const clampedStates = findClampedStates();
  if (clampedStates.size > 0) {
    trackerStore.setState(({ trackStates }) => ({
      trackStates: new Map([...trackStates, ...clampedStates]),
    }));
  }
}

/** Fills the stores and starts autosave. It never rejects, and can be called again after `failed`. */
export async function loadLibrary(runtime: Runtime): Promise<void> {
  const { libraryStorage, libraryStore, trackerStore, storageStore } = runtime;
  if (storageStore.getState().loadStatus === 'ready') return;
  storageStore.setState({ loadStatus: 'loading' });
  try {
    const { recoveredSnapshot, missingChartIds, notices } = await libraryStorage.readLibrary();
    libraryStore.setState({ library: recoveredSnapshot.library, damagedChartIds: new Set(missingChartIds) });
    trackerStore.setState({ trackStates: recoveredSnapshot.trackStates });
    storageStore.setState({ recoveryNotices: notices });
    await reconcilePositions(runtime);
    startAutosave(runtime);
    storageStore.setState({ loadStatus: 'ready' });
  } catch (error) {
    reportError(runtime.services, error);
    storageStore.setState({ loadStatus: 'failed' });
    return;
  }
  // Stores the result of any recovery and completes an interrupted deletion.
  await flushSaves(runtime);
}
