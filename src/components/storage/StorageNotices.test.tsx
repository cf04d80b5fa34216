import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { INDEX_PATH } from '@/storage/storagePaths';
import { createMemoryServices, type MemoryServices } from '@dev/memory/memoryServices';
import { launchRuntime, seedStorage } from '@dev/scenarios/seedStorage';
import { advanceTime, pressButton, renderApp } from '@dev/testing/renderApp';
import { addChartFromRows, createChartFile, dumpLibrary } from '@dev/testing/storageHelpers';

let services: MemoryServices;

beforeEach(async () => {
  services = createMemoryServices();
  await seedStorage(services, (runtime) => addChartFromRows(runtime, 'Fern'));
});

test('a save error stays on screen until a retry succeeds', async () => {
  await renderApp(services);
  const writeFile = jest
    .spyOn(services.documentFileStore, 'writeFile')
    .mockRejectedValue(new Error('no space left'));
  await pressButton('Actions for Fern');
  await pressButton('Lock');
  await advanceTime(10_000);
  expect(screen.getByText('Changes not saved')).toBeVisible();

  writeFile.mockRestore();
  await pressButton('Try again');

  expect(screen.queryByText('Changes not saved')).toBeNull();
});

test('leaving the foreground saves without waiting for the timer', async () => {
  const addAppStateListener = jest.mocked(AppState.addEventListener).mockClear();
  await renderApp(services);
  await pressButton('Actions for Fern');
  fireEvent.press(screen.getByRole('button', { name: 'Lock' }));

  await act(async () => addAppStateListener.mock.calls.forEach(([, listener]) => listener('background')));

  expect(await dumpLibrary(await launchRuntime(services))).toMatchObject([{ locked: true }]);
});

test('a recovery notice stays until it is dismissed', async () => {
  services.documentFileStore.files.delete(INDEX_PATH);
  await renderApp(services);
  await advanceTime(10_000);
  expect(screen.getByText('Library rebuilt')).toBeOnTheScreen();

  await pressButton('Done');

  expect(screen.queryByText('Library rebuilt')).toBeNull();
});

test('a recovery notice is not lost when a file launches the app', async () => {
  services.documentFileStore.files.delete(INDEX_PATH);
  services.incomingFileSource.setLaunchFile(createChartFile('Hearts'));

  await renderApp(services);
  await advanceTime(1000);

  expect(screen.getByText('Library rebuilt')).toBeOnTheScreen();
});
