import { loadChart } from '@/actions/storage/charts';
import { PlacementError } from '@/domain/library/placement';
import { formatRows } from '@dev/testing/chartBuilders';
import { buildLibrary, buildNestedFolders } from '@dev/testing/libraryBuilders';
import { addChartFromRows, launchWithFiles, listItemPaths } from '@dev/testing/storageHelpers';

import { createBlankChart, createFolder } from './createItems';

jest.useFakeTimers();

test('createFolder puts the folder first in its parent', async () => {
  const runtime = await launchWithFiles();
  addChartFromRows(runtime, 'Fern');

  createFolder(runtime, { name: ' Inkle ', parentId: null });

  expect(listItemPaths(runtime)).toEqual(['Inkle', 'Fern']);
});

test('createFolder refuses a 51st level', async () => {
  const runtime = await launchWithFiles();
  runtime.libraryStore.setState({ library: buildLibrary(buildNestedFolders(50)) });

  expect(() => createFolder(runtime, { name: 'Level 51', parentId: 'Level 50' })).toThrow(
    new PlacementError('Level 50', 'tooDeep'),
  );
});

test('createBlankChart fills the chart with palette index 0', async () => {
  const runtime = await launchWithFiles();

  const { id } = createBlankChart(runtime, {
    name: 'Test',
    folderId: null,
    width: 3,
    height: 2,
    weaveType: 'inkle',
  });

  expect(formatRows(await loadChart(runtime, id))).toEqual(['AAA', 'AAA']);
});
