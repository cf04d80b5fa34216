import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { advanceTime, enterText, pressButton, renderApp } from '@dev/testing/renderApp';

async function openNewFolderSheet() {
  await renderApp();
  await pressButton('Add');
  await pressButton('New folder');
}

test('a backdrop press closes a sheet without unsaved changes', async () => {
  await openNewFolderSheet();

  await pressButton('Close sheet');

  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('Android Back closes the sheet', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openNewFolderSheet();

  const [, latestListener] = addListener.mock.calls.at(-1);
  act(() => void latestListener());
  await advanceTime(300);

  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('an open sheet hides the screen from screen readers', async () => {
  await openNewFolderSheet();

  expect(screen.queryByRole('button', { name: 'Settings' })).toBeNull();
});

test('Keep editing retains the typed text', async () => {
  await openNewFolderSheet();
  await enterText('Name', 'Belts');

  await pressButton('Close sheet');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Belts');
});

test('Discard closes the confirmation and the sheet', async () => {
  await openNewFolderSheet();
  await enterText('Name', 'Belts');

  await pressButton('Close sheet');
  await pressButton('Discard');

  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});
