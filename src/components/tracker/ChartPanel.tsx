import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Chart } from '@/domain/chart/chart';
import { clampNumber } from '@/domain/clampNumber';
import type { ColorRun, CountDirection } from '@/domain/tracking/colorRuns';
import type { DisplayedPosition } from '@/domain/tracking/displayedPosition';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { SPACING } from '@/theme/layout';

import { PositionOverview } from './PositionOverview';
import { TrackerChart } from './TrackerChart';

const MIN_OVERVIEW_WIDTH = 32;
const MAX_OVERVIEW_WIDTH = 72;
const OVERVIEW_HEIGHT_RATIO = 0.68;
/** Height divided by width. */
const MAX_OVERVIEW_ASPECT_RATIO = 6;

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
  const { size, onLayout } = useLayoutSize();
  const { rowIndex, repeatRange } = position;
  const overviewWidth = Math.round(clampNumber(size.width / 10, MIN_OVERVIEW_WIDTH, MAX_OVERVIEW_WIDTH));
  const overviewHeight = Math.round(
    Math.min(size.height * OVERVIEW_HEIGHT_RATIO, overviewWidth * MAX_OVERVIEW_ASPECT_RATIO),
  );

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
          width={overviewWidth}
          height={overviewHeight}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, flexDirection: 'row', gap: SPACING.xs, marginRight: -SPACING.xs },
  overview: { justifyContent: 'center' },
});
