import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { clampNumber } from '@/domain/clampNumber';
import type { ColorToken } from '@/theme/colors';
import { RADIUS, SHADOWS } from '@/theme/layout';

interface CoverBadgeProps {
  icon: LucideIcon;
  coverWidth: number;
  color?: ColorToken;
  /** The accessibility label, for a badge that says more than the item's kind. */
  label?: string;
}

export function CoverBadge({
  icon: Icon,
  coverWidth,
  color = 'textPrimary',
  label,
}: CoverBadgeProps): ReactElement {
  const { colors } = useTheme();
  const diameter = Math.round(clampNumber(coverWidth / 4, 22, 30));
  const margin = Math.round(clampNumber(coverWidth / 18, 3, 8));
  const frame = { left: margin, bottom: margin, width: diameter, height: diameter };

  return (
    <View
      role={label ? 'img' : undefined}
      aria-label={label}
      style={[styles.badge, frame, { backgroundColor: colors.surfaceRaised }]}
    >
      <Icon size={Math.round(diameter * 0.55)} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    boxShadow: SHADOWS.raised,
  },
});
