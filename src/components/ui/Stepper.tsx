import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { clampNumber } from '@/domain/clampNumber';
import { DISABLED_OPACITY } from '@/theme/layout';
import { FONT_FAMILIES, MAX_CONTROL_FONT_SCALE } from '@/theme/typography';

import { BaseTextInput } from './BaseTextInput';
import { FieldFrame } from './FieldFrame';
import { IconButton } from './IconButton';

export interface StepperProps {
  label: string;
  /** NaN while the field is empty. */
  value: number;
  /** The buttons stay within `min..max`. A typed value can be outside it or NaN; the caller validates it. */
  onChange: (value: number) => void;
  min: number;
  max: number;
  error?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A non-negative integer field with decrement and increment buttons. */
export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  error,
  disabled = false,
  style,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const isEmpty = Number.isNaN(value);

  function stepValue(delta: number): void {
    onChange(isEmpty ? min : clampNumber(value + delta, min, max));
  }

  return (
    <FieldFrame label={label} error={error} isFocused={isFocused} style={style}>
      <IconButton
        icon={Minus}
        label={t('common.decrease', { label })}
        variant="plain"
        size="small"
        disabled={disabled || value <= min}
        onPress={() => stepValue(-1)}
        style={styles.button}
      />
      <BaseTextInput
        aria-label={label}
        value={isEmpty ? '' : String(value)}
        onChangeText={(text) => onChange(Number.parseInt(text, 10))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        readOnly={disabled}
        inputMode="numeric"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        maxLength={6}
        returnKeyType="done"
        selectTextOnFocus
        style={[styles.input, disabled && styles.disabled]}
      />
      <IconButton
        icon={Plus}
        label={t('common.increase', { label })}
        variant="plain"
        size="small"
        disabled={disabled || value >= max}
        onPress={() => stepValue(1)}
        style={styles.button}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: { margin: 4 },
  input: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, textAlign: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
});
