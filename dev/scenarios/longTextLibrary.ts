import { createFolder } from '@/actions/library/createItems';
import { createProject } from '@/actions/project/projects';
import type { Runtime } from '@/actions/runtime';
import { addChart } from '@/actions/storage/charts';
import { goToRow } from '@/actions/tracker/positionChanges';

import { getExampleChart } from './sampleLibrary';

const CHART_NAME = 'Grandmother’s wedding belt from Setesdal, recharted with wide borders and fringe';
const PROJECT_NAME = 'Matching straps for the whole family, to be finished before the midsummer market';
const FOLDER_DEPTH = 10;

/** Adds 80-character names, emoji, and the nested folders "Level 1" to "Level 10". */
export function addLongTextLibrary(runtime: Runtime): void {
  let parentId: string | null = null;
  for (let depth = 1; depth <= FOLDER_DEPTH; depth++) {
    parentId = createFolder(runtime, { name: `Level ${depth}`, parentId }).id;
  }
  addChart(runtime, { name: CHART_NAME, folderId: parentId, chart: getExampleChart('Fern') });
  addChart(runtime, {
    name: '🧶 Hearts for Åse 💝',
    folderId: null,
    chart: getExampleChart('Little hearts'),
  });
  const chartId = addChart(runtime, {
    name: CHART_NAME,
    folderId: null,
    chart: getExampleChart('Diamond path'),
  }).id;
  const projectId = createProject(runtime, { name: PROJECT_NAME, folderId: null, chartIds: [chartId] }).id;
  goToRow(runtime, { projectId, chartId }, 12);
}
