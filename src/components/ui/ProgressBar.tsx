import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { RADIUS } from '@/theme/layout';

interface ProgressBarProps {
  /** The accessibility label. */
  label: string;
  /** From 0 to 1. */
  ratio: number;
  fillColor?: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, ratio, fillColor, style }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(ratio * 100)}
      style={[styles.track, { backgroundColor: colors.outline }, style]}
    >
      <View
        style={[styles.fill, { width: `${ratio * 100}%`, backgroundColor: fillColor ?? colors.accent }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 5, borderRadius: RADIUS.full, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.full },
});
