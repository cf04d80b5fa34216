import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface PillProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  /** Sets the appearance only. A toggle also passes `role="switch"` and `aria-checked`. */
  isActive?: boolean;
}

const PILL_HEIGHT = 36;

export function Pill({
  label,
  icon: Icon,
  isActive = false,
  style,
  ...touchableProps
}: PillProps): ReactElement {
  const { colors } = useTheme();
  const foreground = isActive ? 'accent' : 'textPrimary';
  const colorStyle = isActive
    ? { backgroundColor: colors.accentSurface, borderColor: colors.accentSurface }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Touchable
      aria-label={label}
      hitSlop={(MIN_TOUCH_SIZE - PILL_HEIGHT) / 2}
      style={[styles.pill, colorStyle, style]}
      {...touchableProps}
    >
      {Icon && <Icon size={16} color={colors[foreground]} />}
      <AppText variant="caption" color={foreground} isCompact style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    height: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.full,
  },
  label: { flexShrink: 1 },
});
