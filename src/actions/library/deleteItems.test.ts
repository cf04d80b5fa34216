import { createProject } from '@/actions/project/projects';
import { flushSaves } from '@/actions/storage/flushSaves';
import { goToRow } from '@/actions/tracker/positionChanges';
import { addChartFromRows, getFiles, launchWithFiles } from '@dev/testing/storageHelpers';

import { createFolder } from './createItems';
import { deleteItems } from './deleteItems';

jest.useFakeTimers();

test('deleting a folder deletes the files of the charts inside it and no others', async () => {
  const runtime = await launchWithFiles();
  const folderId = createFolder(runtime, { name: 'Inkle', parentId: null }).id;
  addChartFromRows(runtime, 'Hearts', ['AB'], folderId);
  const remainingChartId = addChartFromRows(runtime, 'Fern');
  await flushSaves(runtime);

  deleteItems(runtime, [folderId]);
  await flushSaves(runtime);

  const chartPaths = [...getFiles(runtime).keys()].filter((path) => path.startsWith('charts/'));
  expect(chartPaths).toEqual([`charts/${remainingChartId}.bandchart`]);
});

test.each(['chartId', 'projectId'] as const)(
  'deleting the item at a track state’s %s removes only that state',
  async (idKey) => {
    const runtime = await launchWithFiles();
    const [deletedTarget, remainingTarget] = ['Fern', 'Hearts'].map((name) => {
      const chartId = addChartFromRows(runtime, name, ['A', 'B']);
      const target = {
        chartId,
        projectId: createProject(runtime, { name, folderId: null, chartIds: [chartId] }).id,
      };
      goToRow(runtime, target, 2);
      return target;
    });

    deleteItems(runtime, [deletedTarget[idKey]]);

    expect([...runtime.trackerStore.getState().trackStates.values()]).toMatchObject([remainingTarget]);
  },
);
