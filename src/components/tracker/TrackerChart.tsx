import { Canvas, Picture } from '@shopify/react-native-skia';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useEffect, useEffectEvent, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@/components/ui/IconButton';
import { getChartGrid } from '@/domain/canvas/chartGrid';
import type { Chart } from '@/domain/chart/chart';
import { getRowNumber } from '@/domain/chart/rowNumbers';
import type { ColorRun, CountDirection } from '@/domain/tracking/colorRuns';
import { needsZoomControls } from '@/domain/tracking/trackerLayout';
import { useTrackerPicture } from '@/hooks/tracker/useTrackerPicture';
import { useTrackerZoom } from '@/hooks/tracker/useTrackerZoom';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { SPACING } from '@/theme/layout';

const ZOOM_STEP = 1.6;

interface TrackerChartProps {
  chart: Chart;
  rowIndex: number;
  countDirection: CountDirection;
  highlightedRun: ColorRun | null;
}

export function TrackerChart({
  chart,
  rowIndex,
  countDirection,
  highlightedRun,
}: TrackerChartProps): ReactElement {
  const { t } = useTranslation();
  const { size, onLayout } = useLayoutSize();
  const grid = useMemo(() => getChartGrid(chart), [chart]);
  const { layout, gesture, scaleCells, revealRun } = useTrackerZoom(grid, size, countDirection);
  const picture = useTrackerPicture({ chart, grid, size, layout, rowIndex, highlightedRun });

  const revealCurrentRowRun = useEffectEvent((run: ColorRun) => revealRun(rowIndex, run));
  useEffect(() => {
    if (highlightedRun) revealCurrentRowRun(highlightedRun);
  }, [highlightedRun]);

  return (
    <View onLayout={onLayout} style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('tracker.chart.label', { rowNumber: getRowNumber(chart, rowIndex) })}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <Canvas colorSpace="srgb" style={styles.fill}>
            <Picture picture={picture} />
          </Canvas>
        </View>
      </GestureDetector>
      {size.width > 0 && needsZoomControls(grid, size) && (
        <View style={styles.zoomControls}>
          <IconButton
            icon={ZoomOut}
            label={t('tracker.chart.zoomOut')}
            size="small"
            onPress={() => scaleCells(1 / ZOOM_STEP)}
          />
          <IconButton
            icon={ZoomIn}
            label={t('tracker.chart.zoomIn')}
            size="small"
            onPress={() => scaleCells(ZOOM_STEP)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  zoomControls: {
    position: 'absolute',
    top: 0,
    right: SPACING.sm,
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.xs,
  },
});
