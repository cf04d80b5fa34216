import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '@/contexts/RuntimeContext';
import { SheetIdContext } from '@/contexts/SheetContext';
import type { SheetEntry } from '@/stores/sheetStore';
import { SHEET_ANIMATION_MS } from '@/theme/layout';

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
    <View role="dialog" aria-hidden={!isTopmost} collapsable={false} style={StyleSheet.absoluteFill}>
      <SheetIdContext value={id}>{element}</SheetIdContext>
      {/* Absorbs the second tap of a double tap, which would submit the closing sheet again. */}
      {isClosing && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
