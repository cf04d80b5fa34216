import { useNavigation } from '@react-navigation/native';

import { createChartProject } from '@/actions/project/projects';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useOpenSheet } from '@/contexts/SheetContext';
import { findChartSummary, type Project } from '@/domain/library/library';
import { getChartProjects } from '@/domain/tracking/progress';

import { ProjectChoiceSheet } from './ProjectChoiceSheet';

/** Returns a function that opens the Tracker in the chart's only project, a chosen one, or a new one. */
export function useStartWeaving(): (chartId: string) => void {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();

  return (chartId) => {
    const { library } = runtime.libraryStore.getState();
    const summary = findChartSummary(library, chartId);
    if (!summary) return;

    const projects = getChartProjects(library, chartId);
    const openTracker = (project: Project): void =>
      navigation.navigate('Tracker', { projectId: project.id, chartId });
    if (projects.length > 1) {
      openSheet(<ProjectChoiceSheet summary={summary} projects={projects} onSelect={openTracker} />);
    } else {
      openTracker(projects.at(0) ?? createChartProject(runtime, summary));
    }
  };
}
