import type { Services, SettingsStorage } from '@/services/services';

import { browserFilePicker, createDroppedFileSource } from './browserFiles';
import { BrowserFileStore, PersistentFileStore } from './browserFileStore';
import { browserKeyEventSource } from './browserKeyEventSource';
import { browserPrintService, browserShareService } from './browserOutput';
import { createMemoryServices } from '../memory/memoryServices';

const localSettingsStorage: SettingsStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
};

export async function createBrowserServices({ isPersistent }: { isPersistent: boolean }): Promise<Services> {
  const memoryServices = createMemoryServices();
  return {
    ...memoryServices,
    documentFileStore: isPersistent ? await PersistentFileStore.loadStore() : new BrowserFileStore(),
    cacheFileStore: new BrowserFileStore(),
    settingsStorage: isPersistent ? localSettingsStorage : memoryServices.settingsStorage,
    shareService: browserShareService,
    printService: browserPrintService,
    filePicker: browserFilePicker,
    incomingFileSource: createDroppedFileSource(),
    keyEventSource: browserKeyEventSource,
    systemAppearance: {
      applyTheme(theme, backgroundColor) {
        Object.assign(document.documentElement.style, {
          backgroundColor,
          colorScheme: theme === 'system' ? 'light dark' : theme,
        });
      },
    },
    generateId: () => crypto.randomUUID(),
  };
}
