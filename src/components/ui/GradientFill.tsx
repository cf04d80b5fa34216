import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PRIMARY_GRADIENT } from '@/theme/colors';

/** Fills its parent with the primary gradient, behind its siblings. The parent must clip its corners. */
export function GradientFill(): ReactElement {
  return <LinearGradient colors={PRIMARY_GRADIENT} start={[0, 0]} end={[1, 1]} style={styles.fill} />;
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, zIndex: -1 },
});
