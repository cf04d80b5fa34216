import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import type { TouchableProps } from '@/components/ui/Touchable';
import { SPACING } from '@/theme/layout';

export type ChartActionVariant = 'pill' | 'narrowPill' | 'icon';

interface ChartActionButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: LucideIcon;
  label: string;
  variant: ChartActionVariant;
  isActive?: boolean;
}

export function ChartActionButton({
  variant,
  isActive = false,
  ...buttonProps
}: ChartActionButtonProps): ReactElement {
  return variant === 'icon' ? (
    <IconButton size="small" variant={isActive ? 'accent' : 'surface'} {...buttonProps} />
  ) : (
    <Pill isActive={isActive} style={variant === 'narrowPill' && styles.narrowPill} {...buttonProps} />
  );
}

const styles = StyleSheet.create({
  narrowPill: { gap: SPACING.xs, paddingHorizontal: SPACING.sm },
});
