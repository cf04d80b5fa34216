import type * as CrashlyticsModule from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

import { sanitizeError } from '@/domain/sanitizeError';

import type { CrashReporter } from '../services';

const DISABLED_REPORTER: CrashReporter = { record: () => {}, log: () => {} };

function startCrashlytics(): CrashReporter {
  // A top-level import would throw in a build that does not link the native module.
  const {
    getCrashlytics,
    log,
    recordError,
  }: typeof CrashlyticsModule = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();

  // getCrashlytics installs a global handler that sends error.message, which can contain a chart name.
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => crashlyticsHandler(sanitizeError(error), isFatal));

  return {
    record: (error) => recordError(crashlytics, error),
    log: (message) => log(crashlytics, message),
  };
}

/** The reporter discards every call if the build has no Firebase files, or if Firebase fails to start. */
export function createCrashlyticsReporter(): CrashReporter {
  if (!Constants.expoConfig?.extra?.hasCrashlytics) return DISABLED_REPORTER;
  try {
    return startCrashlytics();
  } catch {
    return DISABLED_REPORTER;
  }
}
