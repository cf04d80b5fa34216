import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { RADIUS } from '@/theme/layout';

/** The mark of a checkbox or radio row. The row itself holds the role and the state. */
export function CheckIndicator({ isChecked }: { isChecked: boolean }): ReactElement {
  const { colors } = useTheme();
  const colorStyle = isChecked
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.background, borderColor: colors.textMuted };

  return (
    <View style={[styles.circle, colorStyle]}>
      {isChecked && <Check size={15} strokeWidth={3} color={colors.onAccent} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.full,
  },
});
