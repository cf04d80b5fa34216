import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/contexts/ThemeContext';
import { RADIUS } from '@/theme/layout';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** A pulsing loading placeholder. `style` gives it its size. */
export function Skeleton({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      style={[styles.block, { backgroundColor: colors.control }, !isMotionReduced && PULSE_ANIMATION, style]}
    />
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: RADIUS.card },
});
