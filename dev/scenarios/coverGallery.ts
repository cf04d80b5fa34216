import { createFolder } from '@/actions/library/createItems';
import { createProject } from '@/actions/project/projects';
import type { Runtime } from '@/actions/runtime';
import { addChart } from '@/actions/storage/charts';
import { createChart } from '@/domain/chart/chart';

import { createPatternChart } from './largeLibrary';
import { getExampleChart } from './sampleLibrary';

const CHART_SIZES = {
  Largest: { width: 400, height: 2000 },
  Long: { width: 20, height: 300 },
  Short: { width: 20, height: 23 },
  'One column': { width: 1, height: 2000 },
  'One row': { width: 400, height: 1 },
  'One block': { width: 1, height: 1 },
};

const FOLDER_CONTENTS = {
  'Two bands': ['Running key', 'Fern'],
  'One band': ['Diamond path'],
  'No bands': [],
};

/** Adds charts of the extreme sizes, a blank chart, folders with under three charts, and an empty project. */
export function addCoverGallery(runtime: Runtime): void {
  createProject(runtime, { name: 'Empty project', folderId: null, chartIds: [] });
  addChart(runtime, {
    name: 'Blank',
    folderId: null,
    chart: createChart({ width: 20, height: 30 }, 'pickup'),
  });
  for (const [folderName, chartNames] of Object.entries(FOLDER_CONTENTS)) {
    const folderId = createFolder(runtime, { name: folderName, parentId: null }).id;
    for (const name of chartNames) addChart(runtime, { name, folderId, chart: getExampleChart(name) });
  }
  for (const [name, size] of Object.entries(CHART_SIZES)) {
    addChart(runtime, { name, folderId: null, chart: createPatternChart(size) });
  }
}
