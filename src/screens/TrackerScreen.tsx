import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { TrackerHeader } from '@/components/tracker/TrackerHeader';
import { TrackerSkeleton } from '@/components/tracker/TrackerSkeleton';
import { TrackerWorkspace } from '@/components/tracker/TrackerWorkspace';
import { ChartErrorScreen } from '@/components/ui/ChartErrorScreen';
import { Screen } from '@/components/ui/Screen';
import { useRuntime } from '@/contexts/RuntimeContext';
import { findChartSummary, findProject } from '@/domain/library/library';
import { findNextChart } from '@/domain/tracking/progress';
import { getTrackKey } from '@/domain/tracking/trackState';
import { useWakeLock } from '@/hooks/tracker/useWakeLock';
import { useChart } from '@/hooks/useChart';
import type { ScreenProps } from '@/types/navigation';

export function TrackerScreen({ route, navigation }: ScreenProps<'Tracker'>): ReactElement {
  const { libraryStore, settingsStore } = useRuntime();
  const { projectId, chartId } = route.params;
  const library = useStore(libraryStore, (state) => state.library);
  const project = findProject(library, projectId);
  const summary = findChartSummary(library, chartId);
  const loadState = useChart(chartId);
  const [isTapAnywhereEnabled, setIsTapAnywhereEnabled] = useState(settingsStore.getState().tapAnywhere);
  useWakeLock();

  if (loadState.status === 'failed' || !project || !summary) return <ChartErrorScreen />;
  if (loadState.status === 'loading') {
    return (
      <Screen>
        <TrackerHeader project={project} summary={summary} />
        <TrackerSkeleton />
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
