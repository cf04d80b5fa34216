import { addChartFromRows, launchWithFiles, listItemPaths } from '@dev/testing/storageHelpers';

import { addExampleCharts } from './addExampleCharts';

jest.useFakeTimers();

test('addExampleCharts adds the six examples', async () => {
  const runtime = await launchWithFiles();

  addExampleCharts(runtime, null);

  expect(listItemPaths(runtime).sort()).toEqual([
    'Diamond path',
    'Fern',
    'Harbor strap',
    'Little hearts',
    'River pebbles',
    'Running key',
  ]);
});

test('addExampleCharts numbers an example whose name is taken', async () => {
  const runtime = await launchWithFiles();
  addChartFromRows(runtime, 'Fern');

  addExampleCharts(runtime, null);

  expect(listItemPaths(runtime).filter((path) => path.startsWith('Fern'))).toEqual(['Fern (2)', 'Fern']);
});
