import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Chart } from '@/domain/chart/chart';
import type { ChartSummary, Project } from '@/domain/library/library';
import { useRowAnnouncement } from '@/hooks/tracker/useRowAnnouncement';
import { useRowCounts } from '@/hooks/tracker/useRowCounts';
import { useRunHighlight } from '@/hooks/tracker/useRunHighlight';
import { useTracker } from '@/hooks/tracker/useTracker';
import { useTrackerKeys } from '@/hooks/tracker/useTrackerKeys';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';

import { ChartPanel } from './ChartPanel';
import { CountPanel } from './CountPanel';
import { RowHeading } from './RowHeading';
import { StepButtons } from './StepButtons';
import { TapArea } from './TapArea';
import { TrackerHeader } from './TrackerHeader';
import { TrackerOptions } from './TrackerOptions';
import { TrackerStatus } from './TrackerStatus';

interface TrackerWorkspaceProps {
  project: Project;
  summary: ChartSummary;
  chart: Chart;
  nextChart: ChartSummary | undefined;
  isTapAnywhereEnabled: boolean;
  onTapAnywhereChange: (isEnabled: boolean) => void;
  onOpenChart: (chartId: string) => void;
}

/** The chart and the counts keep their position in the tree in every layout, so rotation loses no state. */
export function TrackerWorkspace({
  project,
  summary,
  chart,
  nextChart,
  isTapAnywhereEnabled,
  onTapAnywhereChange,
  onOpenChart,
}: TrackerWorkspaceProps): ReactElement {
  const insets = useSafeAreaInsets();
  const windowLayout = useWindowLayout();
  const tracker = useTracker({ projectId: project.id, chartId: summary.id }, chart);
  const { controls, position } = tracker;
  const counts = useRowCounts(chart, position.rowIndex);
  const { selectedRun, toggleRun } = useRunHighlight(counts.runs);
  useTrackerKeys(controls.moveRow);
  useRowAnnouncement(tracker, counts);

  const hasSidePanel = windowLayout !== 'phone';
  const handleTap = isTapAnywhereEnabled ? () => controls.moveRow('next') : undefined;
  const highlightedRun = isTapAnywhereEnabled ? null : selectedRun;
  const heading = <RowHeading tracker={tracker} />;
  const options = (
    <TrackerOptions
      chart={chart}
      controls={controls}
      isTapAnywhereEnabled={isTapAnywhereEnabled}
      onTapAnywhereChange={onTapAnywhereChange}
    />
  );

  return (
    <View
      style={[
        styles.workspace,
        hasSidePanel && styles.horizontal,
        { paddingBottom: Math.max(insets.bottom, SPACING.md) },
      ]}
    >
      <TapArea onTap={handleTap} style={styles.chartPanel}>
        <TrackerHeader project={project} summary={summary} controls={controls} />
        <View style={styles.chartColumn}>
          {!hasSidePanel && heading}
          {!hasSidePanel && options}
          <ChartPanel
            chartId={summary.id}
            chart={chart}
            position={position}
            countDirection={counts.direction}
            highlightedRun={highlightedRun}
          />
          {windowLayout === 'phoneLandscape' && options}
        </View>
      </TapArea>
      <View style={countPanelStyles[windowLayout]}>
        {hasSidePanel && (
          <TapArea onTap={handleTap} style={styles.sideHeading}>
            {heading}
            {windowLayout === 'tablet' && options}
          </TapArea>
        )}
        <CountPanel
          counts={counts}
          highlightedRun={highlightedRun}
          onRunPress={toggleRun}
          onTap={handleTap}
        />
        <TapArea onTap={handleTap} style={styles.status}>
          <TrackerStatus
            tracker={tracker}
            numbering={chart}
            nextChart={nextChart}
            onOpenChart={onOpenChart}
          />
        </TapArea>
        <StepButtons isFirstRow={position.isFirstRow} onStep={controls.moveRow} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1 },
  horizontal: { flexDirection: 'row' },
  chartPanel: { flex: 1, minWidth: 312 },
  chartColumn: { flex: 1, paddingHorizontal: SCREEN_MARGIN },
  sideHeading: { paddingTop: SPACING.xs, paddingHorizontal: SCREEN_MARGIN },
  status: { minHeight: 28, justifyContent: 'center', paddingVertical: 6, paddingHorizontal: SCREEN_MARGIN },
});

const countPanelStyles = StyleSheet.create({
  phone: { height: '45.5%' },
  phoneLandscape: { width: '55%', flexShrink: 1 },
  tablet: { width: '42%', minWidth: 340 },
});
