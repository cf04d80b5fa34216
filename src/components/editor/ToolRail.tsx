import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/contexts/ThemeContext';
import { SPACING } from '@/theme/layout';

import { EditColorsButton } from './EditColorsButton';
import { HistoryButton } from './HistoryButton';
import { PaletteStrip } from './PaletteStrip';
import { ToolModeControl } from './ToolModeControl';

/** The edit tools of the phone landscape layout: two narrow columns beside the chart. */
export function ToolRail({ isLocked }: { isLocked: boolean }): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.sm);

  return (
    <View style={[styles.rail, { borderColor: colors.border, paddingBottom }]}>
      <View style={styles.column}>
        <PaletteStrip disabled={isLocked} style={styles.palette} />
        <EditColorsButton disabled={isLocked} />
      </View>
      <ScrollView bounces={false} style={styles.toolScroller} contentContainerStyle={styles.column}>
        <ToolModeControl disabled={isLocked} isVertical />
        <HistoryButton direction="undo" disabled={isLocked} />
        <HistoryButton direction="redo" disabled={isLocked} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    borderLeftWidth: 1,
  },
  column: { alignItems: 'center', gap: SPACING.xs },
  palette: { flex: 1, width: 48 },
  toolScroller: { flexGrow: 0 },
});
