import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChartOverview } from '@/components/thumbnails/ChartOverview';
import { useTheme } from '@/contexts/ThemeContext';
import { getRowIndex, getRowNumber, type NumberRange, type RowNumbering } from '@/domain/chart/rowNumbers';
import { RADIUS } from '@/theme/layout';

const MARKER_HEIGHT = 8;
const MARKER_OVERHANG = 5;
const MIN_REPEAT_HEIGHT = 12;

interface PositionOverviewProps {
  chartId: string;
  numbering: RowNumbering;
  rowIndex: number;
  repeatRange: NumberRange | null;
  width: number;
  height: number;
}

function getRepeatBounds(
  numbering: RowNumbering,
  range: NumberRange,
  rowHeight: number,
): { top: number; height: number } {
  const centerRow =
    (getRowIndex(numbering, range.firstNumber) + getRowIndex(numbering, range.lastNumber) + 1) / 2;
  const height = Math.max(MIN_REPEAT_HEIGHT, (range.lastNumber - range.firstNumber + 1) * rowHeight);
  return { top: centerRow * rowHeight - height / 2, height };
}

/** The whole chart, with a marker on the current row and the rows outside the repeat dimmed. */
export function PositionOverview({
  chartId,
  numbering,
  rowIndex,
  repeatRange,
  width,
  height,
}: PositionOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const overview = useMemo(
    () => <ChartOverview chartId={chartId} width={width} height={height} />,
    [chartId, width, height],
  );
  const rowHeight = height / numbering.height;
  const repeatBounds = repeatRange && getRepeatBounds(numbering, repeatRange, rowHeight);
  const markerTop = (rowIndex + 0.5) * rowHeight - MARKER_HEIGHT / 2;
  const dimmingStyle = [styles.dimming, { backgroundColor: colors.background }];

  return (
    <View
      accessible
      role="img"
      aria-label={t('tracker.chart.overview', { rowNumber: getRowNumber(numbering, rowIndex) })}
      style={styles.container}
    >
      <View style={[styles.image, { width, height, backgroundColor: colors.control }]}>
        {overview}
        {repeatBounds && <View style={[dimmingStyle, { bottom: height - repeatBounds.top }]} />}
        {repeatBounds && <View style={[dimmingStyle, { top: repeatBounds.top + repeatBounds.height }]} />}
      </View>
      {repeatBounds && <View style={[styles.repeatFrame, repeatBounds, { borderColor: colors.accent }]} />}
      <View
        style={[
          styles.marker,
          { top: markerTop, backgroundColor: colors.accent, borderColor: colors.background },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: MARKER_OVERHANG },
  image: { borderRadius: 6, overflow: 'hidden' },
  dimming: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, opacity: 0.55 },
  repeatFrame: {
    position: 'absolute',
    left: MARKER_OVERHANG - 2,
    right: MARKER_OVERHANG - 2,
    borderWidth: 1.5,
    borderRadius: 4,
  },
  marker: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: MARKER_HEIGHT,
    borderWidth: 1.5,
    borderRadius: RADIUS.full,
  },
});
