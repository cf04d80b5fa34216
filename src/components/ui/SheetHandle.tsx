import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { RADIUS } from '@/theme/layout';

export const HANDLE_HEIGHT = 24;

/** Replaces the library's handle, which screen readers announce as an adjustable control with no action. */
export function SheetHandle(): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.handle}>
      <View style={[styles.indicator, { backgroundColor: colors.switchTrack }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  indicator: { width: 38, height: 4, borderRadius: RADIUS.full, opacity: 0.6 },
});
