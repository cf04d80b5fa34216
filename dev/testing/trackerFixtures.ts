import { createProject } from '@/actions/project/projects';
import type { Runtime } from '@/actions/runtime';
import { addChart } from '@/actions/storage/charts';
import { readPosition } from '@/actions/tracker/trackStates';
import { createChart, type Chart } from '@/domain/chart/chart';
import { getDisplayedPosition, type DisplayedPosition } from '@/domain/tracking/displayedPosition';
import type { TrackTarget } from '@/domain/tracking/trackState';

export function addProjectWithChart(runtime: Runtime, name: string, chartId: string): TrackTarget {
  return { projectId: createProject(runtime, { name, folderId: null, chartIds: [chartId] }).id, chartId };
}

/** Adds chart "X", by default 4×12, and project "P1" that contains it. */
export function addTrackedChart(
  runtime: Runtime,
  chart: Chart = createChart({ width: 4, height: 12 }, 'pickup'),
): TrackTarget {
  return addProjectWithChart(runtime, 'P1', addChart(runtime, { name: 'X', folderId: null, chart }).id);
}

export function readDisplayedPosition(runtime: Runtime, target: TrackTarget): DisplayedPosition {
  const { numbering, position } = readPosition(runtime, target);
  return getDisplayedPosition(numbering, position);
}
