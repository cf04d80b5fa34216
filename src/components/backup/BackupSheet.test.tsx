import { screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';

import { getChartPath } from '@/storage/storagePaths';
import { createMemoryServices, type MemoryServices } from '@dev/memory/memoryServices';
import { seedStorage } from '@dev/scenarios/seedStorage';
import { advanceTime, pressButton, pressControl, renderApp } from '@dev/testing/renderApp';
import { addChartFromRows } from '@dev/testing/storageHelpers';

let services: MemoryServices;

beforeEach(() => {
  services = createMemoryServices();
});

function storeCharts(names: string[]): Promise<string[]> {
  return seedStorage(services, (runtime) => names.map((name) => addChartFromRows(runtime, name)));
}

async function openBackupSheet(): Promise<void> {
  await renderApp(services);
  await pressButton('Settings');
  await pressButton('Back up everything');
}

test('Create backup shares one zip of the library', async () => {
  await storeCharts(['Fern']);
  await openBackupSheet();

  await pressButton('Create backup');

  const [{ uri, mimeType }] = services.shareService.shareRequests;
  expect(mimeType).toBe('application/zip');
  expect(Object.keys(unzipSync(services.cacheFileStore.getBytes(uri)))).toEqual([
    'Fern.bandchart',
    'manifest.json',
  ]);
});

test('Export backup in multi-select shares only the selection', async () => {
  await storeCharts(['Fern', 'Hearts']);
  await renderApp(services);
  await pressButton('Select items');
  await pressControl('checkbox', 'Hearts');

  await pressButton('Export backup');
  await pressButton('Create backup');

  const bytes = services.cacheFileStore.getBytes(services.shareService.shareRequests[0].uri);
  expect(Object.keys(unzipSync(bytes))).toEqual(['Hearts.bandchart', 'manifest.json']);
});

test('a double tap on Save or send opens one share sheet', async () => {
  await storeCharts(['Fern']);
  await openBackupSheet();
  await pressButton('Create backup');
  const shareFile = jest.spyOn(services.shareService, 'shareFile').mockReturnValue(new Promise(() => {}));

  await pressButton('Save or send');
  await pressButton('Save or send');

  expect(shareFile).toHaveBeenCalledTimes(1);
});

test('a damaged chart is named before the backup is shared', async () => {
  const [chartId] = await storeCharts(['Fern', 'Hearts']);
  services.documentFileStore.files.set(getChartPath(chartId), '{');
  await openBackupSheet();

  await pressButton('Create backup');

  expect(screen.getByText('1 chart could not be read and is not in this backup')).toBeOnTheScreen();
  expect(screen.getByText('Fern')).toBeOnTheScreen();
  expect(services.shareService.shareRequests).toEqual([]);
});

test('a failed write shows that no backup was made', async () => {
  await storeCharts(['Fern']);
  await openBackupSheet();
  jest.spyOn(services.cacheFileStore, 'writeFile').mockRejectedValue(new Error('no space left'));

  await pressButton('Create backup');

  expect(screen.getByText('No backup was made')).toBeOnTheScreen();
});

describe('a slow backup', () => {
  async function startSlowBackup(): Promise<void> {
    await storeCharts([...'ABCDEFGHIJKL']);
    await openBackupSheet();
    const { files } = services.documentFileStore;
    services.documentFileStore.readText = (path) =>
      new Promise((resolve) => setTimeout(() => resolve(String(files.get(path))), 100));
    await pressButton('Create backup');
  }

  test('shows its progress', async () => {
    await startSlowBackup();

    expect(screen.getByText(/^\d of 12$/)).toBeOnTheScreen();
  });

  test('shares nothing after Cancel', async () => {
    await startSlowBackup();

    await pressButton('Cancel');
    await advanceTime(5000);

    expect(services.shareService.shareRequests).toEqual([]);
    expect(screen.getByRole('button', { name: 'Create backup' })).toBeEnabled();
  });
});
