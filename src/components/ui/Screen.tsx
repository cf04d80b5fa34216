import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/contexts/ThemeContext';

/** The root of a screen, inset at the top and the sides. Its content applies the bottom inset. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const insetStyle = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  return <View style={[styles.screen, { backgroundColor: colors.background }, insetStyle]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
