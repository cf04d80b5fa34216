import dayjs from 'dayjs';

import { createFolder } from '@/actions/library/createItems';
import { createProject } from '@/actions/project/projects';
import type { Runtime } from '@/actions/runtime';
import { addChart, setChartLocked } from '@/actions/storage/charts';
import { goToRow, setRepeat, setRepeatCount } from '@/actions/tracker/positionChanges';
import { findTrackState, setTrackState } from '@/actions/tracker/trackStates';
import type { Chart } from '@/domain/chart/chart';
import { getExampleCharts } from '@/domain/formats/exampleCharts';

export function getExampleChart(name: string): Chart {
  const example = getExampleCharts().find((candidate) => candidate.name === name);
  if (!example) throw new Error(`name "${name}" is not an example chart`);
  return example.chart;
}

function addInkleFolder(runtime: Runtime): void {
  const folderId = createFolder(runtime, { name: 'Inkle', parentId: null }).id;
  addChart(runtime, { name: 'Lanyard', folderId, chart: getExampleChart('Harbor strap') });
  addChart(runtime, { name: 'Bookmark', folderId, chart: getExampleChart('Little hearts') });
  createFolder(runtime, { name: 'Gifts', parentId: folderId });
  const beltsFolderId = createFolder(runtime, { name: 'Belts', parentId: folderId }).id;
  addChart(runtime, { name: 'Forest belt', folderId: beltsFolderId, chart: getExampleChart('Fern') });
}

/** Adds the six examples, the folder "Inkle" and the started project "Camera strap". */
export function addSampleLibrary(runtime: Runtime): void {
  function addExample(name: string, overrides: Partial<Chart> = {}): string {
    return addChart(runtime, { name, folderId: null, chart: { ...getExampleChart(name), ...overrides } }).id;
  }

  ['Fern', 'Harbor strap', 'Little hearts'].forEach((name) => addExample(name));
  const runningKeyId = addExample('Running key');
  addExample('River pebbles');
  const diamondPathId = addExample('Diamond path', { guides: { enabled: true, spacing: 5, offset: 3 } });
  setChartLocked(runtime, runningKeyId, true);

  const project = createProject(runtime, {
    name: 'Camera strap',
    folderId: null,
    chartIds: [diamondPathId, runningKeyId],
  });
  for (const [chartId, rowNumber] of [
    [runningKeyId, 21],
    [diamondPathId, 22],
  ] as const) {
    const target = { projectId: project.id, chartId };
    setRepeat(runtime, target, { firstNumber: 17, lastNumber: 32 });
    goToRow(runtime, target, rowNumber);
    setRepeatCount(runtime, target, 3);
  }
  // Both charts can get the same timestamp above; "Diamond path" must be the one woven last.
  const earlierState = findTrackState(runtime, { projectId: project.id, chartId: runningKeyId });
  if (earlierState)
    setTrackState(runtime, earlierState, {
      ...earlierState,
      lastWovenAt: dayjs().subtract(3, 'day').toISOString(),
    });

  addInkleFolder(runtime);
}
