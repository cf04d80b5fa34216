import { findChartSummary, findProject, type Library, type Project } from '@/domain/library/library';
import type { TrackState } from '@/domain/tracking/trackState';

/**
 * Returns the projects that must be created or extended so that every position survives a lost index.
 * A created one takes the name of its first chart.
 */
export function rebuildProjects(library: Library, trackStates: readonly TrackState[]): Project[] {
  const projects = new Map<string, Project>();
  for (const { projectId, chartId, updatedAt } of trackStates) {
    const summary = findChartSummary(library, chartId);
    const knownProject = projects.get(projectId) ?? findProject(library, projectId);
    if (!summary || knownProject?.chartIds.includes(chartId)) continue;
    const project: Project = knownProject ?? {
      kind: 'project',
      id: projectId,
      name: summary.name,
      folderId: null,
      sortIndex: library.size + projects.size,
      chartIds: [],
      createdAt: updatedAt,
      updatedAt,
    };
    projects.set(projectId, { ...project, chartIds: [...project.chartIds, chartId] });
  }
  return [...projects.values()];
}
