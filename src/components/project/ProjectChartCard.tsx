import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { joinDetails } from '@/components/library/itemText';
import { ChartThumbnail } from '@/components/thumbnails/ChartThumbnail';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Touchable } from '@/components/ui/Touchable';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useOpenSheet } from '@/contexts/SheetContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { ChartSummary, Project } from '@/domain/library/library';
import { getDisplayedPosition } from '@/domain/tracking/displayedPosition';
import { getProgressRatio } from '@/domain/tracking/progress';
import { getTrackKey } from '@/domain/tracking/trackState';
import { useFocusedStore } from '@/hooks/useFocusedStore';
import { RADIUS, SPACING } from '@/theme/layout';

import { ProjectChartMenuSheet } from './ProjectChartMenuSheet';

export const DRAG_DELAY_MS = 350;

interface ProjectChartCardProps {
  project: Project;
  summary: ChartSummary;
}

export function ProjectChartCard({ project, summary }: ProjectChartCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { services, libraryStore, trackerStore } = useRuntime();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const startDrag = useReorderableDrag();
  const { id: chartId, name, width, height } = summary;
  const target = { projectId: project.id, chartId };
  const trackState = useFocusedStore(trackerStore, ({ trackStates }) => trackStates.get(getTrackKey(target)));
  const isDamaged = useFocusedStore(libraryStore, ({ damagedChartIds }) => damagedChartIds.has(chartId));
  const position = getDisplayedPosition(summary, trackState);
  const { rowIndex, rowNumber, rowCount, repeatRange, repeatCount } = position;
  const statusText = isDamaged ? t('tracker.project.damaged') : t('tracker.rowOf', { rowNumber, rowCount });

  function handleLongPress(): void {
    services.haptics.playTick();
    startDrag();
  }

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <Touchable
        aria-label={t('tracker.project.chartLabel', { name, statusText })}
        onPress={() => navigation.navigate('Tracker', target)}
        onLongPress={handleLongPress}
        delayLongPress={DRAG_DELAY_MS}
        style={styles.content}
      >
        <ChartThumbnail chartId={chartId} width={78} />
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {joinDetails([
              t('common.size', { width, height }),
              repeatRange !== null && t('tracker.repeat.range', { ...repeatRange }),
            ])}
          </AppText>
          <View style={styles.status}>
            <AppText variant="label" color={isDamaged ? 'danger' : 'textPrimary'}>
              {statusText}
            </AppText>
            {repeatCount > 0 && (
              <AppText variant="caption" color="textMuted">
                {t('tracker.repeatCount.short', { count: repeatCount })}
              </AppText>
            )}
          </View>
          <ProgressBar
            label={t('tracker.project.progress', { name })}
            ratio={getProgressRatio(summary, rowIndex)}
          />
        </View>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        label={t('common.actionsFor', { name })}
        variant="plain"
        color="textMuted"
        onPress={() =>
          openSheet(<ProjectChartMenuSheet project={project} summary={summary} position={position} />)
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14, padding: SPACING.md },
  text: { flex: 1 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
    marginTop: SPACING.md,
    marginBottom: SPACING.xs,
  },
});
