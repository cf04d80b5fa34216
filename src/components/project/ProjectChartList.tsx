import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import ReorderableList from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { moveProjectChart } from '@/actions/project/projects';
import { BandFan } from '@/components/thumbnails/BandFan';
import { AppText } from '@/components/ui/AppText';
import { TITLE_COLLAPSE_OFFSET } from '@/components/ui/CollapsingHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { ChartSummary, Project } from '@/domain/library/library';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { HEADER_HEIGHT, MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '@/theme/layout';

import { AddChartsButton } from './AddChartsButton';
import { DRAG_DELAY_MS, ProjectChartCard } from './ProjectChartCard';

// The pan cancels the card's press when it activates, so it must activate after the long press.
const PAN_DELAY_MS = DRAG_DELAY_MS + 100;
const CELL_ANIMATIONS = { opacity: 1 };

interface ProjectChartListProps {
  project: Project;
  summaries: ChartSummary[];
  title: ReactElement;
  onTitleCollapse: (isCollapsed: boolean) => void;
}

export function ProjectChartList({
  project,
  summaries,
  title,
  onTitleCollapse,
}: ProjectChartListProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const insets = useSafeAreaInsets();
  const { width: windowWidth } = useWindowDimensions();
  const windowLayout = useWindowLayout();
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS), []);
  const wasCollapsed = useSharedValue(false);
  const headerHeight = insets.top + HEADER_HEIGHT;
  const paddingHorizontal =
    SCREEN_MARGIN + Math.max(insets.left, insets.right, (windowWidth - MAX_CONTENT_WIDTH) / 2);

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    const isCollapsed = contentOffset.y > TITLE_COLLAPSE_OFFSET;
    if (isCollapsed !== wasCollapsed.get()) scheduleOnRN(onTitleCollapse, isCollapsed);
    wasCollapsed.set(isCollapsed);
  });

  const emptyState = (
    <EmptyState
      illustration={windowLayout !== 'phoneLandscape' && <BandFan />}
      title={t('tracker.project.emptyTitle')}
      message={t('tracker.project.emptyMessage')}
    >
      <AddChartsButton project={project} />
    </EmptyState>
  );
  const footer = (
    <View style={styles.footer}>
      <AddChartsButton project={project} />
      {summaries.length > 1 && (
        <AppText variant="footnote" color="textMuted" style={styles.hint}>
          {t('tracker.project.reorderHint')}
        </AppText>
      )}
    </View>
  );

  return (
    <ReorderableList
      data={summaries}
      keyExtractor={(summary) => summary.id}
      renderItem={({ item }) => <ProjectChartCard project={project} summary={item} />}
      onReorder={({ from, to }) =>
        moveProjectChart(runtime, { projectId: project.id, chartId: summaries[from].id }, to)
      }
      panGesture={panGesture}
      cellAnimations={CELL_ANIMATIONS}
      autoscrollThresholdOffset={{ start: headerHeight }}
      onScroll={handleScroll}
      ListHeaderComponent={title}
      ListHeaderComponentStyle={styles.title}
      ListEmptyComponent={emptyState}
      ListFooterComponent={summaries.length > 0 ? footer : null}
      contentContainerStyle={[styles.content, { paddingTop: headerHeight, paddingHorizontal }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SPACING.lg },
  title: { marginBottom: SPACING.lg },
  footer: { gap: SPACING.md },
  hint: { textAlign: 'center' },
});
