import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

/** Like zustand's `useStore`, but a screen that is covered by another renders only when it is refocused. */
export function useFocusedStore<State, Slice>(
  store: StoreApi<State>,
  selector: (state: State) => Slice,
): Slice {
  const navigation = useNavigation();

  const subscribeWhileFocused = useCallback(
    (notifyChange: () => void) => {
      const removeFocusListener = navigation.addListener('focus', notifyChange);
      const removeStoreListener = store.subscribe(() => {
        if (navigation.isFocused()) notifyChange();
      });
      return () => {
        removeFocusListener();
        removeStoreListener();
      };
    },
    [navigation, store],
  );

  return useSyncExternalStore(subscribeWhileFocused, () => selector(store.getState()));
}
