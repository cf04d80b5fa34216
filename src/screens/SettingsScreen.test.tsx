import { screen } from '@testing-library/react-native';

import { createMemoryServices } from '@dev/memory/memoryServices';
import { enterText, pressButton, pressControl, relaunchApp, renderApp } from '@dev/testing/renderApp';

async function openSettings(services = createMemoryServices()) {
  await renderApp(services);
  await pressButton('Settings');
  return services;
}

async function reopenSettings(services) {
  await relaunchApp(services);
  await pressButton('Settings');
}

test('the theme persists across a relaunch', async () => {
  const services = await openSettings();

  await pressControl('radio', 'Dark');
  await reopenSettings(services);

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('the dark theme sets the system background color', async () => {
  const services = await openSettings();
  const applyTheme = jest.spyOn(services.systemAppearance, 'applyTheme');

  await pressControl('radio', 'Dark');

  expect(applyTheme).toHaveBeenLastCalledWith('dark', '#0B0B0D');
});

test('the tap-anywhere default persists across a relaunch', async () => {
  const services = await openSettings();

  await pressControl('switch', 'Tap anywhere to advance');
  await reopenSettings(services);

  expect(screen.getByRole('switch', { name: 'Tap anywhere to advance' })).toBeChecked();
});

test('a valid default size persists across a relaunch', async () => {
  const services = await openSettings();

  await enterText('Columns', '13');
  await reopenSettings(services);

  expect(screen.getByLabelText('Columns')).toHaveDisplayValue('13');
});

test('a default size past the limit shows the allowed range', async () => {
  await openSettings();

  await enterText('Columns', '401');

  expect(screen.getByText('Enter a number from 1 to 400.')).toBeOnTheScreen();
});

test('the valid prefix of an invalid default size is not kept', async () => {
  const services = await openSettings();

  await enterText('Columns', '40');
  await enterText('Columns', '401');
  await reopenSettings(services);

  expect(screen.getByLabelText('Columns')).toHaveDisplayValue('20');
});

test('a double tap on Restore a backup opens one file picker', async () => {
  const services = await openSettings();
  const pickFiles = jest.spyOn(services.filePicker, 'pickFiles').mockReturnValue(new Promise(() => {}));

  await pressButton('Restore a backup');
  await pressButton('Restore a backup');

  expect(pickFiles).toHaveBeenCalledTimes(1);
});

test('a failed settings write shows a message', async () => {
  const services = await openSettings();
  jest.spyOn(services.settingsStorage, 'setItem').mockRejectedValue(new Error('no space left'));

  await pressControl('radio', 'Dark');

  expect(screen.getByText('That setting could not be saved')).toBeOnTheScreen();
});

test('unparsable stored settings fall back to the defaults', async () => {
  const services = createMemoryServices();
  await services.settingsStorage.setItem('settings', '{"theme":');

  await openSettings(services);

  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
});
