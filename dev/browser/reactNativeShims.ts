import { AccessibilityInfo, BackHandler, TextInput } from 'react-native';

// In React Native an icon does not shrink, and focus does not scroll a sheet's clipping container.
const NATIVE_LAYOUT_RULES = `
  svg { flex-shrink: 0 }
  [role='dialog'] > div { overflow: clip !important }
`;

/** Supplies the React Native APIs that the app uses and react-native-web lacks. */
export function installReactNativeShims(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });
  Object.assign(AccessibilityInfo, { sendAccessibilityEvent: () => {} });

  document.head.append(Object.assign(document.createElement('style'), { textContent: NATIVE_LAYOUT_RULES }));

  // Escape acts as Android Back.
  const backListeners = new Set<() => boolean>();
  Object.assign(BackHandler, {
    addEventListener(_eventName: string, listener: () => boolean) {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    },
  });
  window.addEventListener(
    'keydown',
    (event) => {
      if (event.key === 'Escape') [...backListeners].reverse().some((listener) => listener());
    },
    { capture: true },
  );
}
