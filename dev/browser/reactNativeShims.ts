import { BackHandler, TextInput } from 'react-native';

/** Supplies the React Native APIs that the app uses and react-native-web lacks. */
export function installReactNativeShims(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });

  // A browser scrolls a sheet's clipped container to an autofocused field that is still off screen.
  HTMLInputElement.prototype.focus = function focusWithoutScroll(): void {
    HTMLElement.prototype.focus.call(this, { preventScroll: true });
  };

  // In React Native no view shrinks by default, but react-native-svg leaves the CSS default.
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: 'svg { flex-shrink: 0 }' }),
  );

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
