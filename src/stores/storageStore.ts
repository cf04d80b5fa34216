import { createStore, type StoreApi } from 'zustand/vanilla';

export interface StorageState {
  loadStatus: 'loading' | 'ready' | 'failed';
  /** True from a failed write until its retry succeeds. */
  hasSaveError: boolean;
}

export function createStorageStore(): StoreApi<StorageState> {
  return createStore<StorageState>(() => ({ loadStatus: 'loading', hasSaveError: false }));
}
