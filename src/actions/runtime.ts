import type { StoreApi } from 'zustand/vanilla';

import type { Settings } from '@/domain/settings';
import type { Services } from '@/services/services';
import { createLibraryStorage, type LibraryStorage } from '@/storage/libraryStorage';
import { createEditorStore, type EditorState } from '@/stores/editorStore';
import { createImportStore, type ImportState } from '@/stores/importStore';
import { createLibraryStore, type LibraryState } from '@/stores/libraryStore';
import { createSettingsStore } from '@/stores/settingsStore';
import { createSheetStore, type SheetState } from '@/stores/sheetStore';
import { createStorageStore, type StorageState } from '@/stores/storageStore';
import { createThumbnailStore, type ThumbnailState } from '@/stores/thumbnailStore';
import { createTrackerStore, type TrackerState } from '@/stores/trackerStore';

/** The state of one app instance. Every action takes it as its first argument. */
export interface Runtime {
  services: Services;
  libraryStorage: LibraryStorage;
  editorStore: StoreApi<EditorState>;
  importStore: StoreApi<ImportState>;
  libraryStore: StoreApi<LibraryState>;
  settingsStore: StoreApi<Settings>;
  sheetStore: StoreApi<SheetState>;
  storageStore: StoreApi<StorageState>;
  thumbnailStore: StoreApi<ThumbnailState>;
  trackerStore: StoreApi<TrackerState>;
}

export function createRuntime(services: Services): Runtime {
  return {
    services,
    libraryStorage: createLibraryStorage(services),
    editorStore: createEditorStore(),
    importStore: createImportStore(),
    libraryStore: createLibraryStore(),
    settingsStore: createSettingsStore(),
    sheetStore: createSheetStore(),
    storageStore: createStorageStore(),
    thumbnailStore: createThumbnailStore(),
    trackerStore: createTrackerStore(),
  };
}
