import { act, screen } from '@testing-library/react-native';

import { createFolder } from '@/actions/library/createItems';
import { addChart } from '@/actions/storage/charts';
import type { ExternalFile } from '@/services/services';
import { createMemoryFile } from '@dev/memory/fakeExternalFiles';
import { createMemoryServices, type MemoryServices } from '@dev/memory/memoryServices';
import { launchRuntime, seedStorage } from '@dev/scenarios/seedStorage';
import { createChartFromRows } from '@dev/testing/chartBuilders';
import { buildLibrary, buildNestedFolders } from '@dev/testing/libraryBuilders';
import { advanceTime, pressButton, renderApp } from '@dev/testing/renderApp';
import {
  addChartFromRows,
  createChartFile,
  dumpLibrary,
  listItemPaths,
  readFixtureFile,
} from '@dev/testing/storageHelpers';

let services: MemoryServices;

beforeEach(() => {
  services = createMemoryServices();
});

async function openIncomingFile(file: ExternalFile): Promise<void> {
  await act(async () => services.incomingFileSource.emitFile(file));
  await advanceTime(1000);
}

async function pickFiles(files: ExternalFile[]): Promise<void> {
  services.filePicker.files = files;
  await pressButton('Add');
  await pressButton('Import file');
}

async function listStoredPaths(): Promise<string[]> {
  return listItemPaths(await launchRuntime(services));
}

/** Makes each later read of `file` take one second. */
function delayReads(file: ExternalFile): void {
  const { readBytes } = file;
  file.readBytes = (byteOffset, byteCount) =>
    new Promise((resolve) => setTimeout(() => resolve(readBytes(byteOffset, byteCount)), 1000));
}

test('acceptance check 12: import', async () => {
  const chart = createChartFromRows(['ABC', 'DCB'], { columnPalettes: { 1: [null, 3] } });
  await seedStorage(services, (runtime) =>
    addChart(runtime, { name: 'Hearts [v2] / 50%', folderId: null, chart }),
  );
  await renderApp(services);
  await pressButton('Actions for Hearts [v2] / 50%');
  await pressButton('Share file');
  const exportedBytes = services.cacheFileStore.getBytes(services.shareService.shareRequests[0].uri);
  await pressButton('Actions for Hearts [v2] / 50%');
  await pressButton('Delete');
  await pressButton('Delete');
  expect(screen.getByText('No charts yet')).toBeVisible();

  await openIncomingFile(createMemoryFile('attachment', exportedBytes));
  expect(screen.getByTestId('chart-preview', { includeHiddenElements: true })).toBeOnTheScreen();
  await pressButton('Import chart');

  expect(await dumpLibrary(await launchRuntime(services))).toMatchObject([
    { name: 'Hearts [v2] / 50%', chart },
  ]);
});

test('a file that launches the app shows its name, size and colors', async () => {
  services.incomingFileSource.setLaunchFile(readFixtureFile('import/valid/saved-on-windows.bandchart.txt'));

  await renderApp(services);

  expect(screen.getByRole('heading', { name: 'Sámi bånd [v2]' })).toBeVisible();
  expect(screen.getByText('6×2 · Pickup · 3 colors')).toBeVisible();
});

test('an invalid file shows its cause and imports nothing', async () => {
  await renderApp(services);

  await pickFiles([readFixtureFile('import/invalid/too-wide.bandchart')]);

  expect(screen.getByText('Not a valid chart file')).toBeVisible();
  expect(screen.getByText('It is 401×1. A chart has 1 to 400 columns and 1 to 2000 rows.')).toBeVisible();
  expect(await listStoredPaths()).toEqual([]);
});

test('a file that cannot be opened shows a message', async () => {
  await renderApp(services);

  await act(async () => services.incomingFileSource.emitEvent('content://provider/revoked'));

  expect(screen.getByText('This file could not be opened')).toBeVisible();
});

test('cancelling the picker stays in the library', async () => {
  await renderApp(services);

  await pickFiles([]);

  expect(screen.getByText('No charts yet')).toBeVisible();
});

test('several files are imported into the chosen folder, which then opens', async () => {
  await seedStorage(services, (runtime) => createFolder(runtime, { name: 'Belts', parentId: null }));
  await renderApp(services);
  await pickFiles([createChartFile('Fern'), createChartFile('Fern')]);

  await pressButton('Into Library');
  await pressButton('Belts');
  await pressButton('Choose this folder');
  await pressButton('Import 2 charts');

  expect(await listStoredPaths()).toEqual(['Belts', 'Belts/Fern', 'Belts/Fern (2)']);
  expect(screen.getByRole('button', { name: 'Actions for Fern (2)' })).toBeOnTheScreen();
});

test('a backup cannot be imported where its folders would be too deep', async () => {
  await seedStorage(services, ({ libraryStore, settingsStore }) => {
    libraryStore.setState({ library: buildLibrary(buildNestedFolders(49)) });
    settingsStore.setState({ lastFolderId: 'Level 49' });
  });
  await renderApp(services);

  await openIncomingFile(readFixtureFile('version1/backup.zip'));

  expect(screen.getByText('Folders go at most 50 deep')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Import backup' })).toBeDisabled();
});

describe('a file opened while a chart is open', () => {
  async function importOverEditor(): Promise<void> {
    await seedStorage(services, (runtime) => addChartFromRows(runtime, 'Fern'));
    await renderApp(services);
    await pressButton('Fern');
    await openIncomingFile(createChartFile('Hearts'));
    await pressButton('Import chart');
  }

  test('returns to that chart after the import', async () => {
    await importOverEditor();

    expect(screen.getByLabelText('Chart grid')).toBeVisible();
  });

  test('is shown in the library by the toast action', async () => {
    await importOverEditor();

    await pressButton('Show');

    expect(screen.getByRole('button', { name: 'Actions for Hearts' })).toBeOnTheScreen();
  });
});

describe('during an import', () => {
  async function startSlowImport(): Promise<void> {
    const file = createChartFile('Fern');
    await renderApp(services);
    await openIncomingFile(file);
    delayReads(file);
    await pressButton('Import chart');
  }

  test.each(['Cancel', 'Back'])('%s leaves the library as it was', async (buttonName) => {
    await startSlowImport();

    await pressButton(buttonName);
    await advanceTime(2000);

    expect(await listStoredPaths()).toEqual([]);
  });

  test('another file waits, and is previewed afterwards', async () => {
    await startSlowImport();

    await openIncomingFile(createChartFile('Hearts'));

    expect(await listStoredPaths()).toEqual(['Fern']);
    expect(screen.getByRole('heading', { name: 'Hearts' })).toBeVisible();
  });
});

test('a failed import says so, and can be repeated', async () => {
  await renderApp(services);
  await openIncomingFile(createChartFile('Fern'));
  jest.spyOn(services.documentFileStore, 'writeFile').mockRejectedValueOnce(new Error('no space left'));

  await pressButton('Import chart');
  expect(screen.getByText('Nothing was imported')).toBeVisible();
  await pressButton('Import chart');

  expect(await listStoredPaths()).toEqual(['Fern']);
});

test('leaving the screen disposes of the file', async () => {
  const file = { ...createChartFile('Fern'), dispose: jest.fn(async () => {}) };
  await renderApp(services);
  await openIncomingFile(file);

  await pressButton('Back');

  expect(file.dispose).toHaveBeenCalledTimes(1);
});
