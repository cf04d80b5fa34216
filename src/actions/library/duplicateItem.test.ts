import { createProject } from '@/actions/project/projects';
import { loadChart, saveChart, setChartLocked } from '@/actions/storage/charts';
import { flushSaves } from '@/actions/storage/flushSaves';
import { goToRow } from '@/actions/tracker/positionChanges';
import { PlacementError } from '@/domain/library/placement';
import { createChartFromRows, formatRows } from '@dev/testing/chartBuilders';
import { addChartFromRows, getFiles, launchWithFiles, listItemPaths } from '@dev/testing/storageHelpers';

import { createFolder } from './createItems';
import { deleteItems } from './deleteItems';
import { duplicateItem } from './duplicateItem';

jest.useFakeTimers();

test('a copy is numbered and placed right after its original', async () => {
  const runtime = await launchWithFiles();
  const [, chartId] = ['Key', 'Fern', 'Hearts'].map((name) => addChartFromRows(runtime, name));

  await duplicateItem(runtime, chartId);

  expect(listItemPaths(runtime)).toEqual(['Hearts', 'Fern', 'Fern (2)', 'Key']);
});

test('concurrent copies get different names', async () => {
  const runtime = await launchWithFiles();
  const chartId = addChartFromRows(runtime, 'Fern');

  await Promise.all([duplicateItem(runtime, chartId), duplicateItem(runtime, chartId)]);

  expect(listItemPaths(runtime).sort()).toEqual(['Fern', 'Fern (2)', 'Fern (3)']);
});

test('the copy of a chart keeps its cells when the original is edited', async () => {
  const runtime = await launchWithFiles();
  const chartId = addChartFromRows(runtime, 'Fern', ['AB', 'CD']);

  const { copy } = await duplicateItem(runtime, chartId);
  saveChart(runtime, chartId, createChartFromRows(['AA']));

  expect(copy && formatRows(await loadChart(runtime, copy.id))).toEqual(['AB', 'CD']);
});

test('the copy of a locked chart is unlocked', async () => {
  const runtime = await launchWithFiles();
  const chartId = addChartFromRows(runtime, 'Fern');
  setChartLocked(runtime, chartId, true);

  const { copy } = await duplicateItem(runtime, chartId);

  expect(copy).toMatchObject({ locked: false });
});

test('the copy of a project shares its charts but not its positions', async () => {
  const runtime = await launchWithFiles();
  const chartId = addChartFromRows(runtime, 'Fern', ['A', 'B']);
  const projectId = createProject(runtime, { name: 'Gift', folderId: null, chartIds: [chartId] }).id;
  goToRow(runtime, { projectId, chartId }, 2);

  const { copy } = await duplicateItem(runtime, projectId);

  expect(copy).toMatchObject({ name: 'Gift (2)', chartIds: [chartId] });
  expect([...runtime.trackerStore.getState().trackStates.values()]).toMatchObject([{ projectId }]);
});

test('the copy of a folder holds its nested contents, with their names and order', async () => {
  const runtime = await launchWithFiles();
  const folderId = createFolder(runtime, { name: 'Inkle', parentId: null }).id;
  addChartFromRows(runtime, 'Key', ['AB'], createFolder(runtime, { name: 'Belts', parentId: folderId }).id);
  createProject(runtime, {
    name: 'Gift',
    folderId,
    chartIds: [addChartFromRows(runtime, 'Fern', ['AB'], folderId)],
  });

  await duplicateItem(runtime, folderId);

  expect(listItemPaths(runtime).slice(5)).toEqual([
    'Inkle (2)',
    'Inkle (2)/Gift',
    'Inkle (2)/Fern',
    'Inkle (2)/Belts',
    'Inkle (2)/Belts/Key',
  ]);
});

test('a damaged chart is skipped and counted, and the rest of its folder is copied', async () => {
  const firstRuntime = await launchWithFiles();
  const folderId = createFolder(firstRuntime, { name: 'Inkle', parentId: null }).id;
  const [damagedChartId] = ['Key', 'Fern'].map((name) =>
    addChartFromRows(firstRuntime, name, ['AB'], folderId),
  );
  await flushSaves(firstRuntime);
  const runtime = await launchWithFiles(
    getFiles(firstRuntime).set(`charts/${damagedChartId}.bandchart`, '{'),
  );

  const { skippedChartCount } = await duplicateItem(runtime, folderId);

  expect(skippedChartCount).toBe(1);
  expect(listItemPaths(runtime).slice(3)).toEqual(['Inkle (2)', 'Inkle (2)/Fern']);
});

test('deleting the folder while its chart is being copied leaves no orphan', async () => {
  const runtime = await launchWithFiles();
  const folderId = createFolder(runtime, { name: 'Inkle', parentId: null }).id;
  const duplication = duplicateItem(runtime, addChartFromRows(runtime, 'Fern', ['AB'], folderId));

  deleteItems(runtime, [folderId]);

  await expect(duplication).rejects.toThrow(PlacementError);
  expect(runtime.libraryStore.getState().library.size).toBe(0);
});
