import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/contexts/ThemeContext';
import { RADIUS, SHADOWS, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const segmentPercent = 100 / options.length;
  const selectedIndex = options.findIndex((option) => option.value === value);

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: disabled ? colors.surface : colors.control }, style]}
    >
      <View style={styles.segments}>
        <Animated.View
          style={[
            styles.highlight,
            !disabled && styles.raised,
            {
              backgroundColor: colors.surfaceRaised,
              width: `${segmentPercent}%`,
              left: `${segmentPercent * selectedIndex}%`,
              transitionProperty: 'left',
              transitionDuration: isMotionReduced ? 0 : 180,
            },
          ]}
        />
        {options.map(({ value: optionValue, label: optionLabel, icon: Icon }) => {
          const foreground = optionValue === value ? 'textPrimary' : 'textMuted';
          return (
            <Touchable
              key={optionValue}
              role="radio"
              aria-label={optionLabel}
              aria-checked={optionValue === value}
              disabled={disabled}
              onPress={() => onChange(optionValue)}
              style={styles.segment}
            >
              {Icon && <Icon size={17} color={colors[foreground]} />}
              <AppText
                variant="label"
                color={foreground}
                isCompact
                numberOfLines={optionLabel.includes(' ') ? 2 : 1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {optionLabel}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { paddingHorizontal: SPACING.xs, borderRadius: RADIUS.card },
  segments: { flexDirection: 'row' },
  highlight: { position: 'absolute', top: SPACING.xs, bottom: SPACING.xs, borderRadius: RADIUS.medium },
  raised: { boxShadow: SHADOWS.raised },
  segment: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1, fontSize: 14, lineHeight: 18, textAlign: 'center' },
});
