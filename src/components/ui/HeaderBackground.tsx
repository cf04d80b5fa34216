import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

// On Android a BlurView without a blur target is only translucent, and Material app bars are opaque.
const TINT_OPACITY = Platform.OS === 'android' ? 1 : 0.72;

/** Fills a header under which content scrolls. */
export function HeaderBackground(): ReactElement {
  const { colors, colorScheme } = useTheme();

  return (
    <View style={[styles.background, { borderColor: colors.border }]}>
      <BlurView intensity={80} tint={colorScheme} style={StyleSheet.absoluteFill} />
      <View style={[styles.tint, { backgroundColor: colors.background }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', inset: 0, borderBottomWidth: StyleSheet.hairlineWidth },
  tint: { flex: 1, opacity: TINT_OPACITY },
});
