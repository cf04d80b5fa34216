import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { RADIUS } from '@/theme/layout';

import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';

interface FieldFrameProps extends PropsWithChildren {
  label?: string;
  error?: string;
  isFocused: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The label, border and error message around an input. */
export function FieldFrame({ label, error, isFocused, style, children }: FieldFrameProps): ReactElement {
  const { colors } = useTheme();
  const emphasisColor = error ? colors.danger : colors.accent;
  const borderStyle =
    isFocused || error
      ? { borderColor: emphasisColor, borderWidth: 2, padding: 0 }
      : { borderColor: colors.border, borderWidth: 1, padding: 1 };

  return (
    <View style={[styles.field, style]}>
      {label !== undefined && <FieldLabel>{label}</FieldLabel>}
      <View style={[styles.frame, { backgroundColor: colors.surface }, borderStyle]}>{children}</View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.card },
});
