import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

import { createCrashlyticsReporter } from './crashlyticsReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  log: jest.fn(),
  recordError: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

const originalHandler = ErrorUtils.getGlobalHandler();
const crashlyticsHandler = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  Constants.expoConfig.extra.hasCrashlytics = true;
  getCrashlytics.mockImplementation(() => {
    ErrorUtils.setGlobalHandler(crashlyticsHandler);
    return 'crashlytics instance';
  });
});

afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

test('record passes the error to Crashlytics', () => {
  const error = new Error('Error');

  createCrashlyticsReporter().record(error);

  expect(recordError).toHaveBeenCalledWith('crashlytics instance', error);
});

test('an uncaught error reaches the Crashlytics handler without its message', () => {
  createCrashlyticsReporter();

  ErrorUtils.getGlobalHandler()(new TypeError('cannot write Secret belt.png'), true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(
    expect.objectContaining({ message: 'TypeError', stack: expect.not.stringContaining('Secret belt') }),
    true,
  );
});

test('a build without the Firebase files does not start Crashlytics', () => {
  Constants.expoConfig.extra.hasCrashlytics = undefined;

  createCrashlyticsReporter().record(new Error('Error'));

  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('a Firebase startup failure does not throw', () => {
  getCrashlytics.mockImplementation(() => {
    throw new Error('no default Firebase app');
  });

  expect(() => createCrashlyticsReporter().record(new Error('Error'))).not.toThrow();
});
