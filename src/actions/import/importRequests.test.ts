import { createChartFile, launchWithFiles } from '@dev/testing/storageHelpers';

import { openImportRequest } from './importRequests';

test('a new request replaces one that is being previewed, and disposes of its files', async () => {
  const runtime = await launchWithFiles();
  const firstFile = createChartFile('First');
  const dispose = jest.spyOn(firstFile, 'dispose');
  openImportRequest(runtime, [firstFile]);

  openImportRequest(runtime, [createChartFile('Second')]);

  expect(runtime.importStore.getState().requests).toMatchObject([{ files: [{ name: 'Second.bandchart' }] }]);
  expect(dispose).toHaveBeenCalledTimes(1);
});

test('a new request queues behind one that is being imported', async () => {
  const runtime = await launchWithFiles();
  openImportRequest(runtime, [createChartFile('First')]);
  runtime.importStore.setState({ isImporting: true });

  openImportRequest(runtime, [createChartFile('Second')]);

  expect(runtime.importStore.getState().requests.map(({ files }) => files[0].name)).toEqual([
    'First.bandchart',
    'Second.bandchart',
  ]);
});
