import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import { toast } from 'sonner-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// A scale of 1 keeps thumbnails small: their shader runs on the CPU here.
const PHONE_METRICS = { width: 390, height: 844, scale: 1, fontScale: 1 };

// Libraries print these because the mocked ScrollView has no native view, or when a short Legend List grows.
const LIBRARY_WARNING_PATTERN =
  /animatedRef is not initialized|find the scrollable node handle|No unused container available/;

const printWarning = console.warn;
console.warn = (...messages: unknown[]) => {
  if (!LIBRARY_WARNING_PATTERN.test(String(messages[0]))) printWarning(...messages);
};

setUpTests();

beforeEach(() => {
  jest.useFakeTimers();
  Dimensions.set({ window: PHONE_METRICS, screen: PHONE_METRICS });
  // The toast store is a module singleton, so it outlives the previous test's App.
  toast.dismiss();
});
