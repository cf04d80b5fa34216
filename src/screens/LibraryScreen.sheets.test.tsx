import { screen, within } from '@testing-library/react-native';

import { getItemNames, renderLibrary } from '@dev/testing/libraryScreen';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '@dev/testing/renderApp';

async function pressItemAction(itemName: string, actionLabel: string): Promise<void> {
  await pressButton(`Actions for ${itemName}`);
  await pressButton(actionLabel);
}

describe('adding items', () => {
  test('acceptance check 1: New chart', async () => {
    await renderApp();
    expect(screen.getByText('No charts yet')).toBeOnTheScreen();

    await pressButton('New chart');
    await enterText('Name', 'Test');
    await enterText('Columns', '20');
    await enterText('Rows', '30');
    await pressButton('Create chart');
    await pressButton('Back');
    await advanceTime(500);

    expect(getItemNames()).toEqual(['Test']);
    const item = within(screen.getByTestId('libraryItem'));
    expect(item.getByText('20×30')).toBeOnTheScreen();
    expect(item.getByTestId('thumbnail-tile', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test.each([
    ['a blank name', 'Name', '  ', 'Enter a name.'],
    ['an 81-character name', 'Name', 'a'.repeat(81), 'Use 80 characters or fewer.'],
    ['401 columns', 'Columns', '401', 'Enter a number from 1 to 400.'],
    ['no row count', 'Rows', '', 'Enter a number from 1 to 2000.'],
  ])('a new chart is refused with %s', async (_, label, text, expectedError) => {
    await renderApp();
    await pressButton('New chart');
    await enterText('Name', 'Test');
    await enterText(label, text);

    await pressButton('Create chart');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  test('a new chart takes the default size and the chosen structure, in the open folder', async () => {
    await renderLibrary(({ settingsStore }) =>
      settingsStore.setState({ defaultWidth: 7, defaultHeight: 9, libraryLayout: 'list' }),
    );
    await pressButton('Inkle');
    await pressButton('Add');
    await pressButton('New chart');
    await enterText('Name', 'Test');
    await pressControl('radio', 'Pebble weave');

    await pressButton('Create chart');
    await pressButton('Back');

    expect(getItemNames()).toEqual(['Test', 'Belts', 'inkle hearts']);
    expect(screen.getByText('7×9 · Pebble weave · Today')).toBeOnTheScreen();
  });

  test('New project opens the project', async () => {
    await renderApp();
    await pressButton('Add');
    await pressButton('New project');
    await enterText('Name', 'Strap');

    await pressButton('Create project');

    expect(screen.getByRole('heading', { name: 'Strap' })).toBeOnTheScreen();
  });

  test('the empty state adds the example charts on request', async () => {
    await renderApp();

    await pressButton('Add example charts');

    expect(getItemNames()).toHaveLength(6);
  });
});

describe('the item menu', () => {
  test('Rename changes the name in the list', async () => {
    await renderLibrary();
    await pressItemAction('Fern', 'Rename');
    await enterText('Name', ' Bracken ');

    await pressButton('Save');

    expect(getItemNames()).toEqual(['Inkle', 'Bracken', 'Key', 'Gift']);
  });

  test('Duplicate adds a numbered copy', async () => {
    await renderLibrary();

    await pressItemAction('Fern', 'Duplicate');

    expect(getItemNames()).toEqual(['Inkle', 'Fern', 'Fern (2)', 'Key', 'Gift']);
  });

  test('a locked chart offers Unlock', async () => {
    await renderLibrary();
    await pressItemAction('Fern', 'Lock');

    await pressButton('Actions for Fern');

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  });

  test('Move can create its destination', async () => {
    await renderLibrary();
    await pressItemAction('Fern', 'Move');
    await pressButton('Inkle');
    await pressButton('New folder');
    await enterText('Name', 'Leaves');
    await pressButton('Create folder');

    await pressButton('Move here');

    await pressButton('Inkle');
    await pressButton('Leaves');
    expect(getItemNames()).toEqual(['Fern']);
  });

  test.each(['Inkle', 'Move here'])(
    'Move disables "%s" for the folder Inkle in its own parent',
    async (buttonName) => {
      await renderLibrary();

      await pressItemAction('Inkle', 'Move');

      expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
    },
  );

  test('Delete counts a folder’s contents and lists the affected projects', async () => {
    await renderLibrary();

    await pressItemAction('Inkle', 'Delete');

    expect(screen.getByText('1 chart · 1 folder')).toBeOnTheScreen();
    expect(screen.getByText('Gift')).toBeOnTheScreen();
  });

  test.each([
    ['Delete', ['Inkle', 'Key', 'Gift']],
    ['Cancel', ['Inkle', 'Fern', 'Key', 'Gift']],
  ])('Delete waits for the answer %s', async (answer, expectedNames) => {
    await renderLibrary();
    await pressItemAction('Fern', 'Delete');

    await pressButton(answer);

    expect(getItemNames()).toEqual(expectedNames);
  });

  test('a chart that fails to open is marked as damaged and can be deleted', async () => {
    const services = await renderLibrary();
    await advanceTime(1000);
    const { files } = services.documentFileStore;
    for (const [path, contents] of files) {
      if (path.startsWith('charts/') && String(contents).includes('"Key"')) files.set(path, '{');
    }
    await relaunchApp(services);

    await pressButton('Key');
    await pressButton('Back');

    expect(within(screen.getByRole('button', { name: 'Key' })).getByText('Damaged')).toBeOnTheScreen();
    await pressItemAction('Key', 'Delete');
    await pressButton('Delete');
    expect(getItemNames()).toEqual(['Inkle', 'Fern', 'Gift']);
  });
});

test('the chart picker keeps a selection that a later search hides', async () => {
  await renderLibrary();
  await pressButton('Gift');
  await pressButton('Add charts');
  await pressControl('checkbox', 'Key');
  await enterText('Search charts', 'tablet');

  await pressButton('Add 1 chart');

  await pressButton('Back');
  expect(within(screen.getByRole('button', { name: 'Gift' })).getByText('3 charts')).toBeOnTheScreen();
});

describe('selection', () => {
  beforeEach(async () => {
    await renderLibrary();
    await pressButton('Select items');
  });

  test('its actions are disabled until an item is selected', () => {
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  test('Move takes the selected items, in their displayed order', async () => {
    await pressControl('checkbox', 'Gift');
    await pressControl('checkbox', 'Fern');
    await pressButton('Move');
    await pressButton('Inkle');

    await pressButton('Move here');

    await pressButton('Inkle');
    expect(getItemNames()).toEqual(['Fern', 'Gift', 'Belts', 'inkle hearts']);
  });

  test('deleting after Select all empties the library', async () => {
    await pressButton('Select all');
    await pressButton('Delete');

    await pressButton('Delete');

    expect(screen.getByText('No charts yet')).toBeOnTheScreen();
  });

  test('Delete leaves out a selected item that a search hides', async () => {
    await pressButton('Select all');
    await enterText('Search charts, folders and projects', 'fern');

    await pressButton('Delete');

    expect(screen.getByRole('heading', { name: 'Delete “Fern”?' })).toBeOnTheScreen();
  });
});
