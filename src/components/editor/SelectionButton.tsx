import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';

interface SelectionButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: LucideIcon;
  label: string;
  isActive?: boolean;
}

export function SelectionButton({
  icon: Icon,
  label,
  isActive = false,
  ...touchableProps
}: SelectionButtonProps): ReactElement {
  const { colors } = useTheme();
  const foreground = isActive ? 'accent' : 'textPrimary';
  const canLabelWrap = label.includes(' ');

  return (
    <Touchable
      aria-label={label}
      style={[styles.button, canLabelWrap && styles.shrinkable]}
      {...touchableProps}
    >
      <Icon size={22} color={colors[foreground]} />
      <AppText variant="footnote" color={foreground} isCompact numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: SPACING.sm,
  },
  shrinkable: { flexShrink: 1 },
  label: { textAlign: 'center' },
});
