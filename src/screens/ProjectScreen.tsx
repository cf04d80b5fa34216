import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatDate, joinDetails } from '@/components/library/itemText';
import { ProjectChartList } from '@/components/project/ProjectChartList';
import { ProjectMenuSheet } from '@/components/project/ProjectMenuSheet';
import { Button } from '@/components/ui/Button';
import { CollapsingHeader } from '@/components/ui/CollapsingHeader';
import { IconButton } from '@/components/ui/IconButton';
import { LargeTitle } from '@/components/ui/LargeTitle';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useOpenSheet } from '@/contexts/SheetContext';
import { findProject } from '@/domain/library/library';
import { getProjectCharts, getProjectPosition } from '@/domain/tracking/progress';
import { useFocusedStore } from '@/hooks/useFocusedStore';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '@/theme/layout';
import type { ScreenProps } from '@/types/navigation';

export function ProjectScreen({ route, navigation }: ScreenProps<'Project'>): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const openSheet = useOpenSheet();
  const { libraryStore, trackerStore } = useRuntime();
  const library = useFocusedStore(libraryStore, (state) => state.library);
  const trackStates = useFocusedStore(trackerStore, (state) => state.trackStates);
  const [isTitleCollapsed, setIsTitleCollapsed] = useState(false);
  const project = findProject(library, route.params.projectId);
  // A deleted project's screen stays mounted during the back transition.
  if (!project) return null;

  const summaries = getProjectCharts(library, project);
  const position = getProjectPosition(library, trackStates, project);
  const lastWovenAt = position?.lastWovenAt ?? null;
  const subtitle = joinDetails([
    t('common.chartCount', { count: summaries.length }),
    lastWovenAt !== null && formatDate(t, lastWovenAt, 'wovenDates'),
  ]);

  return (
    <View style={[styles.screen, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}>
      <CollapsingHeader title={project.name} isCollapsed={isTitleCollapsed}>
        <IconButton
          icon={Ellipsis}
          label={t('common.more')}
          onPress={() =>
            openSheet(<ProjectMenuSheet project={project} onDeleted={() => navigation.goBack()} />)
          }
        />
      </CollapsingHeader>
      <ProjectChartList
        project={project}
        summaries={summaries}
        title={<LargeTitle title={project.name} subtitle={subtitle} />}
        onTitleCollapse={setIsTitleCollapsed}
      />
      {position && (
        <View style={styles.footer}>
          <Button
            icon={Play}
            label={t(lastWovenAt === null ? 'tracker.project.start' : 'tracker.project.continue', {
              name: position.summary.name,
            })}
            onPress={() =>
              navigation.navigate('Tracker', { projectId: project.id, chartId: position.summary.id })
            }
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingTop: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
