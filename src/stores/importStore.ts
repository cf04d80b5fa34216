import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ExternalFile } from '@/services/services';

/** Files that were picked or opened together. */
export interface ImportRequest {
  readonly id: string;
  /** Empty if the files could not be opened. */
  readonly files: readonly ExternalFile[];
}

export interface ImportState {
  /** The Import screen shows the first. The others arrived while it was being imported. */
  requests: readonly ImportRequest[];
  isImporting: boolean;
}

export function createImportStore(): StoreApi<ImportState> {
  return createStore<ImportState>(() => ({ requests: [], isImporting: false }));
}
