import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useIsSheetOpen } from '@/contexts/SheetContext';
import { getKeyStepDirection } from '@/domain/tracking/keyBindings';
import type { StepDirection } from '@/domain/tracking/rowNavigation';
import type { KeyEvent } from '@/services/services';

/** Calls `onStep` once per key press while the screen is focused and no sheet covers it. */
export function useTrackerKeys(onStep: (direction: StepDirection) => void): void {
  const { keyEventSource } = useRuntime().services;
  const isFocused = useIsFocused();
  const isSheetOpen = useIsSheetOpen();

  const handleKeyEvent = useEffectEvent(({ code, isRepeat }: KeyEvent) => {
    const direction = getKeyStepDirection(code);
    if (direction && !isRepeat) onStep(direction);
  });

  useEffect(() => {
    if (!isFocused || isSheetOpen) return;
    let unsubscribe = keyEventSource.subscribe((event) => handleKeyEvent(event));
    // The source takes the keyboard focus only on subscription, and can lose it in the background.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      unsubscribe();
      unsubscribe = keyEventSource.subscribe((event) => handleKeyEvent(event));
    });
    return () => {
      appStateSubscription.remove();
      unsubscribe();
    };
  }, [keyEventSource, isFocused, isSheetOpen]);
}
