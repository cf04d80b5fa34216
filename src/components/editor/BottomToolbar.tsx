import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/contexts/ThemeContext';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';

import { EditColorsButton } from './EditColorsButton';
import { HistoryButton } from './HistoryButton';
import { PaletteStrip } from './PaletteStrip';
import { ToolModeControl } from './ToolModeControl';

/** The edit tools of the phone layout. */
export function BottomToolbar({ isLocked }: { isLocked: boolean }): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);

  return (
    <View style={[styles.toolbar, { borderColor: colors.border, paddingBottom }]}>
      <View style={styles.row}>
        <PaletteStrip disabled={isLocked} isHorizontal style={styles.mainControl} />
        <EditColorsButton disabled={isLocked} />
      </View>
      <View style={styles.row}>
        <ToolModeControl disabled={isLocked} style={styles.mainControl} />
        <HistoryButton direction="undo" disabled={isLocked} />
        <HistoryButton direction="redo" disabled={isLocked} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md, borderTopWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  mainControl: { flex: 1, marginRight: SPACING.xs },
});
