import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { createChartProject } from '@/actions/project/projects';
import { formatDate, joinDetails } from '@/components/library/itemText';
import { ItemCover } from '@/components/thumbnails/ItemCover';
import { MenuItem } from '@/components/ui/MenuItem';
import { Sheet } from '@/components/ui/Sheet';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { ChartSummary, Project } from '@/domain/library/library';
import { getDisplayedPosition } from '@/domain/tracking/displayedPosition';
import { getTrackKey } from '@/domain/tracking/trackState';
import { RADIUS } from '@/theme/layout';

const COVER_WIDTH = 48;

interface ProjectChoiceSheetProps {
  summary: ChartSummary;
  projects: readonly Project[];
  onSelect: (project: Project) => void;
}

export function ProjectChoiceSheet({ summary, projects, onSelect }: ProjectChoiceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const runtime = useRuntime();
  const trackStates = useStore(runtime.trackerStore, (state) => state.trackStates);

  function formatPosition(project: Project): string {
    const trackState = trackStates.get(getTrackKey({ projectId: project.id, chartId: summary.id }));
    const { rowNumber, rowCount } = getDisplayedPosition(summary, trackState);
    const lastWovenAt = trackState?.lastWovenAt ?? null;
    return joinDetails([
      t('tracker.rowOf', { rowNumber, rowCount }),
      lastWovenAt !== null && formatDate(t, lastWovenAt, 'wovenDates'),
    ]);
  }

  return (
    <Sheet layout="menu" title={t('tracker.choice.title')} subtitle={t('tracker.choice.subtitle')}>
      {projects.map((project) => (
        <MenuItem
          key={project.id}
          leading={<ItemCover item={project} width={COVER_WIDTH} />}
          label={project.name}
          description={formatPosition(project)}
          onPress={() => onSelect(project)}
        />
      ))}
      <MenuItem
        leading={
          <View style={[styles.newProjectTile, { backgroundColor: colors.accentSurface }]}>
            <Plus size={22} color={colors.accent} />
          </View>
        }
        label={t('tracker.choice.newProject')}
        description={t('tracker.choice.newProjectDescription')}
        onPress={() => onSelect(createChartProject(runtime, summary))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  newProjectTile: {
    width: COVER_WIDTH,
    height: COVER_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.medium,
  },
});
