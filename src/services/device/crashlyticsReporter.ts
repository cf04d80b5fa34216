import Constants from 'expo-constants';

import { sanitizeError } from '@/domain/sanitizeError';

import type { CrashReporter } from '../services';

async function loadCrashlytics(): Promise<CrashReporter> {
  // The package throws on import in a build that does not link its native module.
  const { getCrashlytics, log, recordError } = await import('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();

  // getCrashlytics installs a global handler that sends error.message, which can contain a chart name.
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => crashlyticsHandler(sanitizeError(error), isFatal));

  return {
    record: (error) => recordError(crashlytics, error),
    log: (message) => log(crashlytics, message),
  };
}

/** In a build without the Firebase files, the returned reporter discards every call. */
export function createCrashlyticsReporter(): CrashReporter {
  const isLinked = Constants.expoConfig?.extra?.hasCrashlytics === true;
  const loadedReporter = isLinked ? loadCrashlytics().catch(() => null) : Promise.resolve(null);

  return {
    record: (error) => void loadedReporter.then((reporter) => reporter?.record(error)).catch(() => {}),
    log: (message) => void loadedReporter.then((reporter) => reporter?.log(message)).catch(() => {}),
  };
}
