import type { ReactElement } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SheetEntry {
  id: number;
  element: ReactElement;
  /** True during the closing animation. */
  isClosing: boolean;
  /** The points that the sheet covers from the window's bottom edge; 0 if it fills one side instead. */
  coveredHeight: number;
}

export interface SheetState {
  /** In stacking order, bottom first. */
  entries: readonly SheetEntry[];
  openSheet(element: ReactElement): void;
  closeAllSheets(): void;
  updateEntry(id: number, changes: Partial<SheetEntry>): void;
  removeEntry(id: number): void;
}

export function createSheetStore(): StoreApi<SheetState> {
  let nextId = 1;
  return createStore<SheetState>((set, get) => ({
    entries: [],
    openSheet: (element) =>
      set({ entries: [...get().entries, { id: nextId++, element, isClosing: false, coveredHeight: 0 }] }),
    closeAllSheets: () => set({ entries: get().entries.map((entry) => ({ ...entry, isClosing: true })) }),
    updateEntry: (id, changes) =>
      set({ entries: get().entries.map((entry) => (entry.id === id ? { ...entry, ...changes } : entry)) }),
    removeEntry: (id) => set({ entries: get().entries.filter((entry) => entry.id !== id) }),
  }));
}

export function selectTopEntry({ entries }: SheetState): SheetEntry | undefined {
  return entries.filter((entry) => !entry.isClosing).at(-1);
}
