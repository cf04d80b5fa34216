import { useState, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { BaseTextInput } from './BaseTextInput';
import { FieldFrame } from './FieldFrame';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** `inline` puts the label inside the frame and aligns the text to the right. */
  labelPosition?: 'above' | 'inline';
  /** A unit, shown after the text. */
  suffix?: string;
  error?: string;
  onBlur?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  labelPosition = 'above',
  suffix,
  error,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const isLabelInline = labelPosition === 'inline';

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame label={isLabelInline ? undefined : label} error={error} isFocused={isFocused} style={style}>
      {isLabelInline && (
        <AppText variant="caption" color="textMuted" isCompact style={styles.inlineLabel}>
          {label}
        </AppText>
      )}
      <BaseTextInput
        aria-label={label}
        returnKeyType="done"
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[styles.input, isLabelInline && styles.rightAligned]}
        {...inputProps}
      />
      {suffix !== undefined && (
        <AppText variant="caption" color="textMuted" isCompact style={styles.suffix}>
          {suffix}
        </AppText>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 14 },
  rightAligned: { textAlign: 'right' },
  inlineLabel: { paddingLeft: 14 },
  suffix: { paddingRight: 14 },
});
