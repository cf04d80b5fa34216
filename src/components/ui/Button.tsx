import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { ColorToken } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  /** `small` is a 44-point pill for bars, `regular` is 52 points tall and `large` is 76. */
  size?: 'small' | 'regular' | 'large';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorToken; background?: ColorToken }> = {
  primary: { foreground: 'onPrimary' },
  secondary: { foreground: 'textPrimary', background: 'control' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
  text: { foreground: 'accent' },
};

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  trailingIcon: TrailingIcon,
  isBusy = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        isBusy && styles.busy,
        style,
      ]}
      {...touchableProps}
    >
      {variant === 'primary' && <GradientFill />}
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {Icon && !isBusy && <Icon size={20} color={colors[foreground]} />}
      <AppText
        variant="label"
        color={foreground}
        isCompact={size !== 'regular'}
        numberOfLines={size === 'regular' ? 2 : 1}
        style={[styles.label, size === 'large' && styles.largeLabel]}
      >
        {label}
      </AppText>
      {TrailingIcon && <TrailingIcon size={20} color={colors[foreground]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    overflow: 'hidden',
  },
  small: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADIUS.full },
  regular: { minHeight: 52, paddingVertical: SPACING.sm, borderRadius: RADIUS.card },
  large: { minHeight: 76, paddingHorizontal: SPACING.sm, borderRadius: 22 },
  busy: { opacity: 0.8 },
  label: { flexShrink: 1, textAlign: 'center' },
  largeLabel: { fontSize: 19, lineHeight: 26 },
});
