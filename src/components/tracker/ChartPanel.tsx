import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Chart } from '@/domain/chart/chart';
import type { ColorRun, CountDirection } from '@/domain/tracking/colorRuns';
import type { DisplayedPosition } from '@/domain/tracking/displayedPosition';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SPACING } from '@/theme/layout';

import { PositionOverview } from './PositionOverview';
import { TrackerChart } from './TrackerChart';

const OVERVIEW_HEIGHT_RATIO = 0.68;

interface ChartPanelProps {
  chartId: string;
  chart: Chart;
  position: DisplayedPosition;
  countDirection: CountDirection;
  highlightedRun: ColorRun | null;
}

export function ChartPanel({
  chartId,
  chart,
  position,
  countDirection,
  highlightedRun,
}: ChartPanelProps): ReactElement {
  const isTablet = useWindowLayout() === 'tablet';
  const { size, onLayout } = useLayoutSize();
  const { rowIndex, repeatRange } = position;

  return (
    <View onLayout={onLayout} style={styles.panel}>
      <TrackerChart
        chart={chart}
        rowIndex={rowIndex}
        countDirection={countDirection}
        highlightedRun={highlightedRun}
      />
      <View style={styles.overview}>
        <PositionOverview
          chartId={chartId}
          numbering={chart}
          rowIndex={rowIndex}
          repeatRange={repeatRange}
          width={isTablet ? 72 : 36}
          height={Math.round(size.height * OVERVIEW_HEIGHT_RATIO)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, flexDirection: 'row', gap: SPACING.xs, marginRight: -SPACING.xs },
  overview: { justifyContent: 'center' },
});
