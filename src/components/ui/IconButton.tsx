import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { ColorToken } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/layout';

import { GradientFill } from './GradientFill';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonVariant = 'surface' | 'plain' | 'primary' | 'accent';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** The accessibility label. */
  label: string;
  variant?: IconButtonVariant;
  /** `regular` is 44 points wide. `small` is 36, with a 44-point touch target. */
  size?: 'small' | 'regular';
  color?: ColorToken;
}

const SMALL_DIAMETER = 36;

const ICON_COLORS: Record<IconButtonVariant, ColorToken> = {
  surface: 'textPrimary',
  plain: 'textPrimary',
  primary: 'onPrimary',
  accent: 'accent',
};

export function IconButton({
  icon: Icon,
  label,
  variant = 'surface',
  size = 'regular',
  color,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const diameter = size === 'small' ? SMALL_DIAMETER : MIN_TOUCH_SIZE;

  return (
    <Touchable
      aria-label={label}
      hitSlop={(MIN_TOUCH_SIZE - diameter) / 2}
      style={[
        styles.button,
        { width: diameter, height: diameter },
        variant === 'surface' && {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          borderWidth: 1,
        },
        variant === 'accent' && { backgroundColor: colors.accentSurface },
        style,
      ]}
      {...touchableProps}
    >
      {variant === 'primary' && <GradientFill />}
      <Icon size={size === 'small' ? 17 : 22} color={colors[color ?? ICON_COLORS[variant]]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full, overflow: 'hidden' },
});
