import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/contexts/ThemeContext';
import { PRIMARY_GRADIENT } from '@/theme/colors';
import { RADIUS, SHADOWS } from '@/theme/layout';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Omit<ListRowProps, 'onPress' | 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row that is one switch control as a whole. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  const indicator = (
    <View style={[styles.track, { backgroundColor: value ? PRIMARY_GRADIENT[1] : colors.switchTrack }]}>
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: colors.onPrimary,
            transform: [{ translateX: value ? 20 : 0 }],
            transitionProperty: 'transform',
            transitionDuration: isMotionReduced ? 0 : 160,
          },
        ]}
      />
    </View>
  );

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={indicator}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 3, borderRadius: RADIUS.full },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.full, boxShadow: SHADOWS.raised },
});
