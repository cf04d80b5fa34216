import { getRowIndex, getRowNumber, type RowNumbering } from '@/domain/chart/rowNumbers';
import {
  findChartSummary,
  findProject,
  type ChartSummary,
  type Library,
  type Project,
} from '@/domain/library/library';

import { getTrackKey, type TrackState, type TrackStates } from './trackState';

interface ProjectPosition {
  readonly project: Project;
  readonly summary: ChartSummary;
  readonly rowIndex: number;
  /** ISO 8601. Null if no row of the project has been woven. */
  readonly lastWovenAt: string | null;
}

/** Returns the project's charts in weaving order. */
export function getProjectCharts(library: Library, project: Project): ChartSummary[] {
  return project.chartIds.flatMap((chartId) => findChartSummary(library, chartId) ?? []);
}

export function findNextChart(library: Library, project: Project, chartId: string): ChartSummary | undefined {
  const summaries = getProjectCharts(library, project);
  return summaries.find((_, index) => summaries[index - 1]?.id === chartId);
}

export function getChartProjects(library: Library, chartId: string): Project[] {
  return [...library.values()].filter(
    (item): item is Project => item.kind === 'project' && item.chartIds.includes(chartId),
  );
}

/** Returns the position in the most recently woven of `trackStates`. */
export function findLastWovenPosition(
  library: Library,
  trackStates: Iterable<TrackState>,
): ProjectPosition | undefined {
  let position: ProjectPosition | undefined;
  for (const { projectId, chartId, currentRow, lastWovenAt } of trackStates) {
    if (lastWovenAt === null || lastWovenAt < (position?.lastWovenAt ?? '')) continue;
    const project = findProject(library, projectId);
    const summary = findChartSummary(library, chartId);
    if (summary && project?.chartIds.includes(chartId)) {
      position = { project, summary, rowIndex: currentRow, lastWovenAt };
    }
  }
  return position;
}

/** Returns the position in the last woven chart, else in the first chart. An empty project has none. */
export function getProjectPosition(
  library: Library,
  trackStates: TrackStates,
  project: Project,
): ProjectPosition | undefined {
  const projectTrackStates = project.chartIds.flatMap(
    (chartId) => trackStates.get(getTrackKey({ projectId: project.id, chartId })) ?? [],
  );
  const lastWovenPosition = findLastWovenPosition(library, projectTrackStates);
  if (lastWovenPosition) return lastWovenPosition;

  const summary = getProjectCharts(library, project).at(0);
  if (!summary) return undefined;
  const trackState = projectTrackStates.find(({ chartId }) => chartId === summary.id);
  return { project, summary, rowIndex: trackState?.currentRow ?? getRowIndex(summary, 1), lastWovenAt: null };
}

/** Returns the current row number as a fraction of the row count: 1 on the last row. */
export function getProgressRatio(numbering: RowNumbering, rowIndex: number): number {
  return getRowNumber(numbering, rowIndex) / numbering.height;
}
