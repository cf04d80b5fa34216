import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** Shown before the text, such as a thumbnail. */
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow({
  label,
  description,
  icon: Icon,
  leading,
  trailing,
  isDestructive = false,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const foreground = isDestructive ? 'danger' : 'textPrimary';

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={description}
      style={[styles.row, style]}
      {...touchableProps}
    >
      {Icon && <Icon size={22} color={colors[foreground]} />}
      {leading}
      <View style={styles.text}>
        <AppText variant="label" color={foreground}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" weight="medium" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: SPACING.sm },
  text: { flex: 1 },
});
