import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecoveryNotice } from '@/domain/recovery/recoveryNotice';

export interface StorageState {
  loadStatus: 'loading' | 'ready' | 'failed';
  /** True from a failed write until its retry succeeds. */
  hasSaveError: boolean;
  /** Not yet dismissed by the user, oldest first. */
  recoveryNotices: readonly RecoveryNotice[];
}

export function createStorageStore(): StoreApi<StorageState> {
  return createStore<StorageState>(() => ({
    loadStatus: 'loading',
    hasSaveError: false,
    recoveryNotices: [],
  }));
}
