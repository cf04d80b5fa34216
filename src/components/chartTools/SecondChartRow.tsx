import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChartPickerSheet } from '@/components/library/ChartPickerSheet';
import { ChartThumbnail } from '@/components/thumbnails/ChartThumbnail';
import { ListRow } from '@/components/ui/ListRow';
import { useOpenSheet } from '@/contexts/SheetContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { ChartSummary } from '@/domain/library/library';
import { RADIUS, SPACING } from '@/theme/layout';

interface SecondChartRowProps {
  summary: ChartSummary | undefined;
  onSelect: (chartId: string) => void;
}

/** Shows the chart to combine with, and opens the picker. */
export function SecondChartRow({ summary, onSelect }: SecondChartRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openSheet = useOpenSheet();
  const chevron = <ChevronRight size={20} color={colors.textMuted} />;

  function openPicker(): void {
    openSheet(
      <ChartPickerSheet
        title={t('chartTools.combine.choose')}
        mode="single"
        onSelect={([chartId]) => onSelect(chartId)}
      />,
    );
  }

  if (!summary) {
    return (
      <ListRow
        label={t('chartTools.combine.choose')}
        description={t('chartTools.combine.chooseDescription')}
        leading={<Plus size={24} color={colors.accent} />}
        trailing={chevron}
        onPress={openPicker}
        style={[styles.row, { backgroundColor: colors.accentSurface }]}
      />
    );
  }

  const { id, name, width, height } = summary;
  return (
    <ListRow
      aria-label={t('chartTools.combine.change', { name })}
      label={name}
      description={t('chartTools.combine.secondDescription', { width, height })}
      leading={<ChartThumbnail chartId={id} width={42} />}
      trailing={chevron}
      onPress={openPicker}
      style={[styles.row, { backgroundColor: colors.surface }]}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 76, paddingHorizontal: SPACING.md, borderRadius: RADIUS.card },
});
