import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribeToKeyboard(notifyChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', notifyChange),
    Keyboard.addListener('keyboardDidHide', notifyChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function useIsKeyboardVisible(): boolean {
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
}
