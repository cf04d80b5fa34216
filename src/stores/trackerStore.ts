import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TrackStates } from '@/domain/tracking/trackState';

export interface TrackerState {
  trackStates: TrackStates;
}

export function createTrackerStore(): StoreApi<TrackerState> {
  return createStore<TrackerState>(() => ({ trackStates: new Map() }));
}
