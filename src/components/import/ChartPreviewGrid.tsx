import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChartPreview } from '@/components/thumbnails/ChartPreview';
import { AppText } from '@/components/ui/AppText';
import type { NamedChart } from '@/domain/formats/chartJson';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { SPACING } from '@/theme/layout';

interface ChartPreviewGridProps {
  title?: string;
  charts: readonly NamedChart[];
  /** Includes the charts that are not previewed. */
  totalCount: number;
}

const COLUMN_COUNT = 3;

export function ChartPreviewGrid({ title, charts, totalCount }: ChartPreviewGridProps): ReactElement {
  const { t } = useTranslation();
  const { size, onLayout } = useLayoutSize();
  const tileWidth = Math.max(0, Math.floor((size.width - SPACING.md * (COLUMN_COUNT - 1)) / COLUMN_COUNT));

  return (
    <View onLayout={onLayout} style={styles.grid}>
      {title !== undefined && (
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
      )}
      {charts.map(({ name, chart }, index) => (
        <View key={index} accessible style={{ width: tileWidth }}>
          <ChartPreview chart={chart} width={tileWidth} />
          <AppText variant="label" isCompact style={styles.name}>
            {name}
          </AppText>
          <AppText variant="caption" color="textMuted" isCompact>
            {t('common.size', { width: chart.width, height: chart.height })}
          </AppText>
        </View>
      ))}
      {totalCount > charts.length && (
        <AppText variant="caption" color="textMuted" style={styles.remainder}>
          {t('storage.import.moreCharts', { count: totalCount - charts.length })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  title: { width: '100%' },
  name: { marginTop: 6 },
  remainder: { width: '100%', textAlign: 'center' },
});
