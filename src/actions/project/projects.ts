import type { Runtime } from '@/actions/runtime';
import {
  findProject,
  getLeadingSortIndex,
  upsertItems,
  type ChartSummary,
  type Project,
} from '@/domain/library/library';
import { getAvailableName, getSiblingNames } from '@/domain/library/names';
import type { TrackTarget } from '@/domain/tracking/trackState';

import { setTrackState } from '../tracker/trackStates';

export function createProject(
  runtime: Runtime,
  { name, folderId, chartIds }: Pick<Project, 'name' | 'folderId' | 'chartIds'>,
): Project {
  const { library } = runtime.libraryStore.getState();
  const timestamp = new Date().toISOString();
  const project: Project = {
    kind: 'project',
    id: runtime.services.generateId(),
    name,
    folderId,
    chartIds: [...new Set(chartIds)],
    sortIndex: getLeadingSortIndex(library, folderId),
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  runtime.libraryStore.setState({ library: upsertItems(library, [project]) });
  return project;
}

/** Creates a project that is named after the chart and is in the chart's folder. */
export function createChartProject(runtime: Runtime, summary: ChartSummary): Project {
  const { library } = runtime.libraryStore.getState();
  const name = getAvailableName(summary.name, getSiblingNames(library, summary.folderId, 'project'));
  return createProject(runtime, { name, folderId: summary.folderId, chartIds: [summary.id] });
}

function updateChartIds(
  runtime: Runtime,
  projectId: string,
  getChartIds: (chartIds: readonly string[]) => readonly string[],
): void {
  const { library } = runtime.libraryStore.getState();
  const project = findProject(library, projectId);
  if (!project) throw new Error(`projectId "${projectId}" is not a project in the library`);
  const chartIds = getChartIds(project.chartIds);
  runtime.libraryStore.setState({
    library: upsertItems(library, [{ ...project, chartIds, updatedAt: new Date().toISOString() }]),
  });
}

/** Appends the charts that the project does not contain yet. */
export function addProjectCharts(runtime: Runtime, projectId: string, addedIds: readonly string[]): void {
  updateChartIds(runtime, projectId, (chartIds) => [...new Set([...chartIds, ...addedIds])]);
}

/** Also deletes the chart's track state in this project. */
export function removeProjectChart(runtime: Runtime, target: TrackTarget): void {
  updateChartIds(runtime, target.projectId, (chartIds) => chartIds.filter((id) => id !== target.chartId));
  setTrackState(runtime, target, undefined);
}

export function moveProjectChart(
  runtime: Runtime,
  { projectId, chartId }: TrackTarget,
  targetIndex: number,
): void {
  updateChartIds(runtime, projectId, (chartIds) => {
    const otherIds = chartIds.filter((id) => id !== chartId);
    return [...otherIds.slice(0, targetIndex), chartId, ...otherIds.slice(targetIndex)];
  });
}
