import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { TrackerSkeleton } from '@/components/tracker/TrackerSkeleton';
import { TrackerWorkspace } from '@/components/tracker/TrackerWorkspace';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useRuntime } from '@/contexts/RuntimeContext';
import { findChartSummary, findProject } from '@/domain/library/library';
import { findNextChart } from '@/domain/tracking/progress';
import { getTrackKey } from '@/domain/tracking/trackState';
import { useWakeLock } from '@/hooks/tracker/useWakeLock';
import { useChart } from '@/hooks/useChart';
import type { ScreenProps } from '@/types/navigation';

export function TrackerScreen({ route, navigation }: ScreenProps<'Tracker'>): ReactElement {
  const { t } = useTranslation();
  const { libraryStore, settingsStore } = useRuntime();
  const { projectId, chartId } = route.params;
  const library = useStore(libraryStore, (state) => state.library);
  const project = findProject(library, projectId);
  const summary = findChartSummary(library, chartId);
  const loadState = useChart(chartId);
  const [isTapAnywhereEnabled, setIsTapAnywhereEnabled] = useState(settingsStore.getState().tapAnywhere);
  useWakeLock();

  if (loadState.status !== 'ready' || !project || !summary) {
    return (
      <Screen>
        <ScreenHeader title={summary?.name} subtitle={project?.name} />
        {loadState.status === 'loading' ? (
          <TrackerSkeleton />
        ) : (
          <EmptyState
            icon={TriangleAlert}
            tone="danger"
            title={t('common.chartError.title')}
            message={t('common.chartError.message')}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen>
      <TrackerWorkspace
        key={getTrackKey(route.params)}
        project={project}
        summary={summary}
        chart={loadState.chart}
        nextChart={findNextChart(library, project, chartId)}
        isTapAnywhereEnabled={isTapAnywhereEnabled}
        onTapAnywhereChange={setIsTapAnywhereEnabled}
        onOpenChart={(nextChartId) => navigation.setParams({ chartId: nextChartId })}
      />
    </Screen>
  );
}
