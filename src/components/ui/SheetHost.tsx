import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/RuntimeContext';
import { selectTopEntry } from '@/stores/sheetStore';

import { SheetLayer } from './SheetLayer';

/**
 * Renders the open sheets above `children`. A phone hit-tests a touch on the UI thread, so a tap that
 * was queued while JavaScript was busy can target a layer that has since been covered or closed. Each
 * layer captures such a touch before its controls receive it.
 */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const { sheetStore } = useRuntime();
  const entries = useStore(sheetStore, (state) => state.entries);
  const topEntry = useStore(sheetStore, selectTopEntry);

  return (
    <>
      <View
        aria-hidden={topEntry !== undefined}
        collapsable={false}
        onStartShouldSetResponderCapture={() => selectTopEntry(sheetStore.getState()) !== undefined}
        style={styles.screens}
      >
        {children}
      </View>
      {entries.map((entry) => (
        <SheetLayer key={entry.id} entry={entry} isTopmost={entry === topEntry} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
