import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { DISABLED_OPACITY } from '@/theme/layout';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button role, press feedback and the disabled appearance. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY },
  pressed: { opacity: 0.75 },
  scaled: { transform: [{ scale: 0.97 }] },
});
