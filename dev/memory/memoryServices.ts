import type { KeyEvent, PrintRequest, Services } from '@/services/services';

import { FakeCrashReporter } from './fakeCrashReporter';
import { FakeEventSource } from './fakeEventSource';
import { FakeFilePicker, FakeIncomingFileSource } from './fakeExternalFiles';
import { FakeShareService } from './fakeShareService';
import { MemoryFileStore } from './memoryFileStore';

export interface MemoryServices extends Services {
  documentFileStore: MemoryFileStore;
  cacheFileStore: MemoryFileStore;
  shareService: FakeShareService;
  filePicker: FakeFilePicker;
  incomingFileSource: FakeIncomingFileSource;
  keyEventSource: FakeEventSource<KeyEvent>;
  crashReporter: FakeCrashReporter;
  /** Every request to `printService`; `cachePath` is set for `writePdf`. */
  printRequests: (PrintRequest & { cachePath?: string })[];
  hapticEvents: ('tick' | 'success' | 'warning')[];
  wakeLockEvents: ('acquire' | 'release')[];
}

let nextId = 1;

export function createMemoryServices(): MemoryServices {
  const settingsEntries = new Map<string, string>();
  const printRequests: MemoryServices['printRequests'] = [];
  const hapticEvents: MemoryServices['hapticEvents'] = [];
  const wakeLockEvents: MemoryServices['wakeLockEvents'] = [];

  return {
    documentFileStore: new MemoryFileStore(),
    cacheFileStore: new MemoryFileStore(),
    settingsStorage: {
      getItem: async (key) => settingsEntries.get(key) ?? null,
      setItem: async (key, value) => void settingsEntries.set(key, value),
    },
    shareService: new FakeShareService(),
    printService: {
      printHtml: async (request) => void printRequests.push(request),
      writePdf: async (request, cachePath) => void printRequests.push({ ...request, cachePath }),
    },
    filePicker: new FakeFilePicker(),
    incomingFileSource: new FakeIncomingFileSource(),
    keyEventSource: new FakeEventSource<KeyEvent>(),
    crashReporter: new FakeCrashReporter(),
    haptics: {
      playTick: () => hapticEvents.push('tick'),
      playSuccess: () => hapticEvents.push('success'),
      playWarning: () => hapticEvents.push('warning'),
    },
    wakeLock: {
      acquire: () => {
        wakeLockEvents.push('acquire');
        return () => void wakeLockEvents.push('release');
      },
    },
    systemAppearance: { applyTheme: () => {} },
    generateId: () => `id-${nextId++}`,
    printRequests,
    hapticEvents,
    wakeLockEvents,
  };
}
