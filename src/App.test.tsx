import { screen } from '@testing-library/react-native';

import { createMemoryServices } from '@dev/memory/memoryServices';
import { pressButton, renderApp } from '@dev/testing/renderApp';

jest.mock('@/screens/HelpScreen', () => ({
  HelpScreen: () => {
    throw new TypeError('cannot render Secret belt');
  },
}));

async function openFailingScreen() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = await renderApp();
  await pressButton('Settings');
  await pressButton('Help');
  return services;
}

test('a render error shows the error screen', async () => {
  await openFailingScreen();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('a render error is reported without its message', async () => {
  const { crashReporter } = await openFailingScreen();

  expect(crashReporter.calls.map(({ error }) => error.message)).toEqual(['TypeError']);
});

test('Try again after a render error returns to the library', async () => {
  await openFailingScreen();

  await pressButton('Try again');

  expect(screen.getByText('No charts yet')).toBeOnTheScreen();
});

test('Try again after an I/O error at launch loads the library', async () => {
  const services = createMemoryServices();
  jest.spyOn(services.documentFileStore, 'listFileNames').mockRejectedValueOnce(new Error('I/O error'));
  await renderApp(services);

  await pressButton('Try again');

  expect(screen.getByText('No charts yet')).toBeOnTheScreen();
});
