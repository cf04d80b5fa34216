import { Platform } from 'react-native';

import { loadCanvasKit } from './browser/loadCanvasKit';

// `require` defers evaluation: CanvasKit must load before any Skia module, and the device services throw
// on import in a browser. Metro cannot serve a dynamic `import()` from outside this project root.
if (Platform.OS === 'web') {
  void loadCanvasKit().then(() => require('./browserEntry'));
} else {
  require('./deviceEntry');
}
