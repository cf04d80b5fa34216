import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChartPreview } from '@/components/thumbnails/ChartPreview';
import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/contexts/ThemeContext';
import type { Chart } from '@/domain/chart/chart';
import type { NumberRange } from '@/domain/chart/rowNumbers';
import type { DisplayedPosition } from '@/domain/tracking/displayedPosition';
import { containsNumber, cropToRepeat } from '@/domain/tracking/repeat';
import { RADIUS, SPACING } from '@/theme/layout';

import { PositionOverview } from './PositionOverview';

const PREVIEW_WIDTH = 90;
const PREVIEW_HEIGHT = 120;

interface RepeatPreviewProps {
  chartId: string;
  chart: Chart;
  position: DisplayedPosition;
  /** Null while the form is invalid. */
  range: NumberRange | null;
}

/** Shows where the repeat is in the chart, how it weaves, and whether it moves the current row. */
export function RepeatPreview({ chartId, chart, position, range }: RepeatPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { rowIndex, rowNumber } = position;
  const { firstNumber, lastNumber } = range ?? { firstNumber: 1, lastNumber: chart.height };
  const repeatChart = useMemo(
    () => cropToRepeat(chart, { firstNumber, lastNumber }),
    [chart, firstNumber, lastNumber],
  );
  const keepsRow = containsNumber({ firstNumber, lastNumber }, rowNumber);
  const rowMessage = t(keepsRow ? 'tracker.repeat.staysOnRow' : 'tracker.repeat.movesToRow', {
    rowNumber,
    firstNumber,
  });

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <PositionOverview
        chartId={chartId}
        numbering={chart}
        rowIndex={rowIndex}
        repeatRange={range}
        width={32}
        height={PREVIEW_HEIGHT}
      />
      <ChartPreview chart={repeatChart} width={PREVIEW_WIDTH} />
      <View style={styles.text}>
        {range && (
          <AppText variant="label">{t('tracker.repeat.rowCount', { count: repeatChart.height })}</AppText>
        )}
        <AppText variant="caption" weight="medium" color={keepsRow ? 'textMuted' : 'warning'}>
          {range ? rowMessage : t('tracker.repeat.noPreview')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, gap: 2 },
});
