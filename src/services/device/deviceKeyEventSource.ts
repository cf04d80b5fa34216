import { requireOptionalNativeModule, type NativeModule } from 'expo';
import type { ExpoKeyEventModuleEvents } from 'expo-key-event';
import { Platform } from 'react-native';

import type { KeyEventSource } from '../services';

declare class KeyEventModule extends NativeModule<ExpoKeyEventModuleEvents> {
  startListening(): void;
  stopListening(): void;
}

type KeyCodeTable = Readonly<Partial<Record<string, string>>>;

/** Keyed by `UIKeyboardHIDUsage`. */
const IOS_KEY_CODES: KeyCodeTable = {
  40: 'Enter',
  44: 'Space',
  75: 'PageUp',
  78: 'PageDown',
  79: 'ArrowRight',
  80: 'ArrowLeft',
  81: 'ArrowDown',
  82: 'ArrowUp',
  88: 'NumpadEnter',
};

/** Keyed by `KeyEvent.KEYCODE_*`. The patch to expo-key-event consumes the same keys. */
const ANDROID_KEY_CODES: KeyCodeTable = {
  19: 'ArrowUp',
  20: 'ArrowDown',
  21: 'ArrowLeft',
  22: 'ArrowRight',
  62: 'Space',
  66: 'Enter',
  92: 'PageUp',
  93: 'PageDown',
  160: 'NumpadEnter',
};

export const deviceKeyEventSource: KeyEventSource = {
  subscribe(listener) {
    // The package exports only hooks, and importing it throws where the native module is not linked.
    const keyEventModule = requireOptionalNativeModule<KeyEventModule>('ExpoKeyEvent');
    if (!keyEventModule) return () => {};

    const keyCodes = Platform.OS === 'ios' ? IOS_KEY_CODES : ANDROID_KEY_CODES;
    const subscription = keyEventModule.addListener('onKeyPress', (event) => {
      const code = keyCodes[event.key];
      const isShortcut = event.altKey || event.ctrlKey || event.metaKey;
      if (code && !isShortcut) listener({ code, isRepeat: event.repeat ?? false });
    });
    keyEventModule.startListening();

    return () => {
      subscription.remove();
      keyEventModule.stopListening();
    };
  },
};
