import { createRuntime, type Runtime } from '@/actions/runtime';
import { goToRow } from '@/actions/tracker/positionChanges';
import { findProject } from '@/domain/library/library';
import { createMemoryServices } from '@dev/memory/memoryServices';
import { buildChartSummary, buildFolder, buildLibrary, buildProject } from '@dev/testing/libraryBuilders';

import { addProjectCharts, createChartProject, moveProjectChart, removeProjectChart } from './projects';

const FERN = buildChartSummary('Fern', { folderId: 'Belts' });

let runtime: Runtime;

beforeEach(() => {
  runtime = createRuntime(createMemoryServices());
  runtime.libraryStore.setState({
    library: buildLibrary([
      buildFolder('Belts'),
      FERN,
      ...['A', 'B', 'C'].map((name) => buildChartSummary(name)),
      buildProject('P1', { chartIds: ['A', 'B', 'C'] }),
      buildProject('P2', { chartIds: ['A'] }),
    ]),
  });
});

function getChartIds(projectId: string): readonly string[] | undefined {
  return findProject(runtime.libraryStore.getState().library, projectId)?.chartIds;
}

test('createChartProject uses the name and the folder of the chart', () => {
  expect(createChartProject(runtime, FERN)).toMatchObject({
    name: 'Fern',
    folderId: 'Belts',
    chartIds: ['Fern'],
  });
});

test('createChartProject numbers a second project for the same chart', () => {
  createChartProject(runtime, FERN);

  expect(createChartProject(runtime, FERN).name).toBe('Fern (2)');
});

test('addProjectCharts appends each chart at most once', () => {
  addProjectCharts(runtime, 'P2', ['C', 'A', 'C', 'B']);

  expect(getChartIds('P2')).toEqual(['A', 'C', 'B']);
});

test.each([
  { chartId: 'A', targetIndex: 2, expectedIds: ['B', 'C', 'A'] },
  { chartId: 'C', targetIndex: 1, expectedIds: ['A', 'C', 'B'] },
])('moveProjectChart moves $chartId to index $targetIndex', ({ chartId, targetIndex, expectedIds }) => {
  moveProjectChart(runtime, { projectId: 'P1', chartId }, targetIndex);

  expect(getChartIds('P1')).toEqual(expectedIds);
});

test('removeProjectChart deletes the track state of that project only', () => {
  goToRow(runtime, { projectId: 'P1', chartId: 'A' }, 7);
  goToRow(runtime, { projectId: 'P2', chartId: 'A' }, 3);

  removeProjectChart(runtime, { projectId: 'P1', chartId: 'A' });

  expect([...runtime.trackerStore.getState().trackStates.keys()]).toEqual(['P2/A']);
});
