import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { SHADOWS, SPACING } from '@/theme/layout';

/** A card over the chart. Its children share one line where their `flexBasis` fits, and stack otherwise. */
export function FloatingCard({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors.surfaceRaised }]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 700,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: 20,
    boxShadow: SHADOWS.floating,
  },
});
