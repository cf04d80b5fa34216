import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { SPACING } from '@/theme/layout';

/** Related menu rows under a divider. */
export function MenuGroup({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.group, { borderColor: colors.border }]}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { paddingVertical: SPACING.xs, borderTopWidth: 1 },
});
