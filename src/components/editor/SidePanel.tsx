import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ColorSheet } from '@/components/chartTools/ColorSheet';
import { useOpenSheet } from '@/contexts/SheetContext';
import { useTheme } from '@/contexts/ThemeContext';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';

import { HistoryButton } from './HistoryButton';
import { PaletteStrip } from './PaletteStrip';
import { SidePanelHeading } from './SidePanelHeading';
import { ToolModeControl } from './ToolModeControl';
import { WovenPreview } from './WovenPreview';

interface SidePanelProps {
  chartId: string;
  isLocked: boolean;
}

/** The edit tools and the live woven view of the tablet layout. */
export function SidePanel({ chartId, isLocked }: SidePanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SCREEN_MARGIN);

  return (
    <View style={[styles.panel, { borderColor: colors.border, paddingBottom }]}>
      <ToolModeControl disabled={isLocked} />
      <View style={styles.historyRow}>
        <HistoryButton direction="undo" disabled={isLocked} isLabelVisible />
        <HistoryButton direction="redo" disabled={isLocked} isLabelVisible />
      </View>
      <SidePanelHeading
        title={t('editor.colors.title')}
        actionLabel={t('editor.colors.edit')}
        actionAccessibilityLabel={t('editor.colors.editLabel')}
        disabled={isLocked}
        onActionPress={() => openSheet(<ColorSheet />)}
      />
      <PaletteStrip disabled={isLocked} style={styles.palette} />
      <SidePanelHeading
        title={t('editor.woven')}
        actionLabel={t('editor.openWoven')}
        actionAccessibilityLabel={t('editor.openWovenLabel')}
        onActionPress={() => navigation.navigate('WovenView', { chartId })}
      />
      <WovenPreview />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { width: 340, padding: SCREEN_MARGIN, borderLeftWidth: 1 },
  historyRow: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.md, marginBottom: SPACING.xs },
  // Three and a half lines of swatches, so that a longer palette visibly scrolls.
  palette: { flexGrow: 0, maxHeight: 174, marginBottom: SPACING.xs },
});
