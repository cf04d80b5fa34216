import type { StoreApi } from 'zustand/vanilla';

import type { Settings } from '@/domain/settings';
import type { Services } from '@/services/services';
import { createEditorStore, type EditorState } from '@/stores/editorStore';
import { createLibraryStore, type LibraryState } from '@/stores/libraryStore';
import { createSettingsStore } from '@/stores/settingsStore';
import { createStorageStore, type StorageState } from '@/stores/storageStore';
import { createTrackerStore, type TrackerState } from '@/stores/trackerStore';

/** The state of one app instance. Every action takes it as its first argument. */
export interface Runtime {
  services: Services;
  settingsStore: StoreApi<Settings>;
  storageStore: StoreApi<StorageState>;
  libraryStore: StoreApi<LibraryState>;
  trackerStore: StoreApi<TrackerState>;
  editorStore: StoreApi<EditorState>;
}

export function createRuntime(services: Services): Runtime {
  return {
    services,
    settingsStore: createSettingsStore(),
    storageStore: createStorageStore(),
    libraryStore: createLibraryStore(),
    trackerStore: createTrackerStore(),
    editorStore: createEditorStore(),
  };
}
