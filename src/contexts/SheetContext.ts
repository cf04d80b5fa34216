import { createContext, useCallback, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { selectTopEntry } from '@/stores/sheetStore';

import { useRuntime } from './RuntimeContext';
import { useRequiredContext } from './useRequiredContext';

/** The id of the `SheetEntry` that a component is rendered in. */
export const SheetIdContext = createContext<number | null>(null);

export function useSheetId(): number {
  return useRequiredContext(SheetIdContext, 'SheetIdContext');
}

/** Returns a function that mounts `element`, which renders a `Sheet`, above the screen and other sheets. */
export function useOpenSheet(): (element: ReactElement) => void {
  const { sheetStore } = useRuntime();
  return useCallback(
    (element) => {
      // A sheet avoids the keyboard only for its own fields, so one that is already open would cover it.
      Keyboard.dismiss();
      sheetStore.getState().openSheet(element);
    },
    [sheetStore],
  );
}

/** Returns a function that closes the sheet that the calling component is rendered in. */
export function useCloseSheet(): () => void {
  const { sheetStore } = useRuntime();
  const sheetId = useSheetId();
  return useCallback(() => {
    // On Android the keyboard would stay open if the Tracker's key listener took the focus from a field.
    if (selectTopEntry(sheetStore.getState())?.id === sheetId) Keyboard.dismiss();
    sheetStore.getState().updateEntry(sheetId, { isClosing: true });
  }, [sheetStore, sheetId]);
}

export function useIsSheetOpen(): boolean {
  return useStore(useRuntime().sheetStore, (state) => selectTopEntry(state) !== undefined);
}

/** Returns the `coveredHeight` of the topmost open sheet, or 0. */
export function useOpenSheetHeight(): number {
  return useStore(useRuntime().sheetStore, (state) => selectTopEntry(state)?.coveredHeight ?? 0);
}
