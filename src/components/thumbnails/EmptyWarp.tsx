import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

const WARP_END_COUNT = 8;

/** Bare warp threads down the middle of a cover. */
export function EmptyWarp(): ReactElement {
  const { colors } = useTheme();

  return (
    <View testID="empty-warp" style={styles.warp}>
      {Array.from({ length: WARP_END_COUNT }, (_, index) => (
        <View key={index} style={[styles.warpEnd, { backgroundColor: colors.accent }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  warp: { width: '44%', height: '100%', flexDirection: 'row', justifyContent: 'space-between', opacity: 0.3 },
  warpEnd: { width: 1.5 },
});
