import { LinearGradient, type LinearGradientProps } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { useTheme } from '@/contexts/ThemeContext';
import { clampNumber } from '@/domain/clampNumber';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { THUMB_SIZE, useSliderGesture } from '@/hooks/useSliderGesture';
import { MIN_TOUCH_SIZE, SHADOWS, SPACING } from '@/theme/layout';

interface GradientSliderProps {
  label: string;
  /** An integer in `0..max`. */
  value: number;
  valueText: string;
  max: number;
  trackColors: LinearGradientProps['colors'];
  thumbColor: string;
  onChange: (value: number) => void;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP = 5;

export function GradientSlider({
  label,
  value,
  valueText,
  max,
  trackColors,
  thumbColor,
  onChange,
}: GradientSliderProps): ReactElement {
  const { colors } = useTheme();
  const { size, onLayout } = useLayoutSize();
  const { gesture, thumbStyle } = useSliderGesture({ value, max, trackWidth: size.width, onChange });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const delta = nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
    onChange(clampNumber(value + delta, 0, max));
  }

  return (
    <View
      accessible
      // On iOS, role="slider" does not set the adjustable trait.
      accessibilityRole="adjustable"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      onLayout={onLayout}
    >
      <View style={styles.labels}>
        <FieldLabel>{label}</FieldLabel>
        <AppText variant="caption" weight="bold" style={styles.value}>
          {valueText}
        </AppText>
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View style={styles.touchArea}>
          <View>
            <LinearGradient
              colors={trackColors}
              start={{ x: 0, y: 0.5 }}
              end={{ x: 1, y: 0.5 }}
              style={styles.track}
            />
            <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colors.outline }]} />
            <Animated.View
              style={[
                styles.thumb,
                { backgroundColor: thumbColor, borderColor: colors.onPrimary },
                thumbStyle,
              ]}
            />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  value: { fontVariant: ['tabular-nums'] },
  touchArea: { height: MIN_TOUCH_SIZE, paddingTop: SPACING.xs },
  track: { height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2 },
  outline: { borderWidth: StyleSheet.hairlineWidth, borderRadius: THUMB_SIZE / 2 },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 4,
    borderRadius: THUMB_SIZE / 2,
    boxShadow: `0px 0px 0px 1px rgba(0, 0, 0, 0.25), ${SHADOWS.raised}`,
  },
});
