import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Library } from '@/domain/library/library';

export interface LibraryState {
  library: Library;
  /** Charts whose file failed to parse since launch. */
  damagedChartIds: ReadonlySet<string>;
}

export function createLibraryStore(): StoreApi<LibraryState> {
  return createStore<LibraryState>(() => ({ library: new Map(), damagedChartIds: new Set() }));
}
