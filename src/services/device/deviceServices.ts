import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { reportError } from '../reportError';
import type { CrashReporter, Services } from '../services';
import { deviceFilePicker, deviceIncomingFileSource } from './deviceExternalFiles';
import { createDeviceFileStore } from './deviceFileStore';
import { deviceKeyEventSource } from './deviceKeyEventSource';
import { devicePrintService } from './devicePrintService';
import { deviceShareService } from './deviceShareService';

export function createDeviceServices(crashReporter: CrashReporter): Services {
  function reportRejection(operation: Promise<void>): void {
    operation.catch((error: unknown) => reportError({ crashReporter }, error));
  }

  return {
    documentFileStore: createDeviceFileStore(Paths.document),
    cacheFileStore: createDeviceFileStore(Paths.cache),
    settingsStorage: AsyncStorage,
    shareService: deviceShareService,
    printService: devicePrintService,
    filePicker: deviceFilePicker,
    incomingFileSource: deviceIncomingFileSource,
    keyEventSource: deviceKeyEventSource,
    crashReporter,
    haptics: {
      playTick: () => reportRejection(impactAsync(ImpactFeedbackStyle.Light)),
      playSuccess: () => reportRejection(notificationAsync(NotificationFeedbackType.Success)),
      playWarning: () => reportRejection(notificationAsync(NotificationFeedbackType.Warning)),
    },
    wakeLock: {
      acquire() {
        const tag = randomUUID();
        reportRejection(activateKeepAwakeAsync(tag));
        return () => reportRejection(deactivateKeepAwake(tag));
      },
    },
    systemAppearance: {
      applyTheme(theme, backgroundColor) {
        Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
        reportRejection(setBackgroundColorAsync(backgroundColor));
      },
    },
    generateId: randomUUID,
  };
}
