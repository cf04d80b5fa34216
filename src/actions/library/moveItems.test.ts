import { addChartFromRows, launchWithFiles, listItemPaths } from '@dev/testing/storageHelpers';

import { createFolder } from './createItems';
import { moveItems, reorderItem, undoMove } from './moveItems';
import { renameItem } from './renameItem';
import { updateSortOrder } from './viewSettings';

jest.useFakeTimers();

test('undoMove keeps a rename made after the move', async () => {
  const runtime = await launchWithFiles();
  const chartId = addChartFromRows(runtime, 'Fern');
  const previousPlacements = moveItems(
    runtime,
    [chartId],
    createFolder(runtime, { name: 'Inkle', parentId: null }).id,
  );
  renameItem(runtime, chartId, 'Bracken');

  undoMove(runtime, previousPlacements);

  expect(listItemPaths(runtime)).toEqual(['Inkle', 'Bracken']);
});

test('reorderItem under a sort makes the displayed order the manual order', async () => {
  const runtime = await launchWithFiles();
  const [, , chartId] = ['A', 'B', 'C'].map((name) => addChartFromRows(runtime, name));
  updateSortOrder(runtime, { key: 'name' });

  reorderItem(runtime, chartId, 1);

  expect(listItemPaths(runtime)).toEqual(['A', 'C', 'B']);
  expect(runtime.settingsStore.getState().librarySortOrder.key).toBe('manual');
});
