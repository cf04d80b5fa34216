import { findChartSummary, type Library, type Project } from '@/domain/library/library';
import type { TrackState } from '@/domain/tracking/trackState';

/**
 * Recreates the missing projects that `trackStates` refer to, so that positions outlive a lost index.
 * Each takes the name of its first chart.
 */
export function rebuildProjects(library: Library, trackStates: readonly TrackState[]): Project[] {
  const projects = new Map<string, Project>();
  for (const { projectId, chartId, updatedAt } of trackStates) {
    const summary = findChartSummary(library, chartId);
    if (!summary || library.has(projectId)) continue;
    const project: Project = projects.get(projectId) ?? {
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
