import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '@/contexts/RuntimeContext';
import { SheetIdContext } from '@/contexts/SheetContext';
import { selectTopEntry, type SheetEntry } from '@/stores/sheetStore';
import { SHEET_ANIMATION_MS } from '@/theme/layout';

import { TOUCH_BLOCKING_COLOR, TouchBlocker } from './TouchBlocker';

interface SheetLayerProps {
  entry: SheetEntry;
  isTopmost: boolean;
}

/** Mounts one sheet over the whole window, and unmounts it after its closing animation. */
export function SheetLayer({ entry, isTopmost }: SheetLayerProps): ReactElement {
  const { sheetStore } = useRuntime();
  const { id, element, isClosing } = entry;

  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(() => sheetStore.getState().removeEntry(id), SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [sheetStore, id, isClosing]);

  return (
    <View
      role="dialog"
      aria-hidden={!isTopmost}
      collapsable={false}
      onStartShouldSetResponderCapture={() => selectTopEntry(sheetStore.getState())?.id !== id}
      style={styles.layer}
    >
      <SheetIdContext value={id}>{element}</SheetIdContext>
      <TouchBlocker key={isClosing ? 'closing' : 'opening'} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, backgroundColor: TOUCH_BLOCKING_COLOR },
});
