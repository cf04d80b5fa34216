import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from '@dev/testing/renderApp';

async function startSettingsTransition() {
  await renderApp();
  await pressButton('Settings');
  fireEvent(screen.getByRole('heading', { name: 'Settings' }), 'willAppear');
}

test('a screen blocks touches when its transition starts', async () => {
  await startSettingsTransition();

  expect(screen.getByTestId('touchBlocker')).toBeOnTheScreen();
});

test('a screen accepts touches again without a transition end event', async () => {
  await startSettingsTransition();

  await advanceTime(250);

  expect(screen.queryByTestId('touchBlocker')).toBeNull();
});
