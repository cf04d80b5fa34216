import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';

import { createFolder } from '@/actions/library/createItems';
import { setLibraryLayout, setOpenFolder, updateSortOrder } from '@/actions/library/viewSettings';
import { upsertItems } from '@/domain/library/library';
import { INDEX_PATH } from '@/storage/storagePaths';
import { buildFolder, buildNestedFolders } from '@dev/testing/libraryBuilders';
import { dragItem, getCellPoint, getItemNames, renderLibrary } from '@dev/testing/libraryScreen';
import { advanceTime, enterText, pressButton, pressControl, relaunchApp } from '@dev/testing/renderApp';
import { mockSystemBack, pressSystemBack } from '@dev/testing/systemBack';

const SEARCH_LABEL = 'Search charts, folders and projects';
const ROOT_NAMES = ['Inkle', 'Fern', 'Key', 'Gift'];

describe('folders', () => {
  test('Back goes up one folder', async () => {
    await renderLibrary();
    await pressButton('Inkle');
    await pressButton('Belts');

    await pressButton('Back');

    expect(getItemNames()).toEqual(['Belts', 'inkle hearts']);
  });

  test('the breadcrumb reaches an ancestor in its overflow segment', async () => {
    await renderLibrary((runtime) => {
      runtime.libraryStore.setState(({ library }) => ({
        library: upsertItems(library, buildNestedFolders(10)),
      }));
      setOpenFolder(runtime, 'Level 10');
    });

    await pressButton('Show all enclosing folders');
    await pressButton('Level 3');

    expect(getItemNames()).toEqual(['Level 4']);
  });

  test('the folder, the layout and the sort survive a relaunch', async () => {
    const services = await renderLibrary();
    await pressButton('Inkle');
    await pressButton('Show as list');
    await pressButton('Sort: Manual');
    await pressControl('radio', 'Name');
    await pressControl('radio', 'Descending');

    await relaunchApp(services);

    expect(getItemNames()).toEqual(['inkle hearts', 'Belts']);
    expect(screen.getByRole('button', { name: 'Show as grid' })).toBeOnTheScreen();
  });

  test('the root opens if the last folder no longer exists', async () => {
    await renderLibrary((runtime) => setOpenFolder(runtime, 'deleted-id'));

    expect(getItemNames()).toEqual(ROOT_NAMES);
  });

  test('after a lost index is reported, every chart can be found', async () => {
    const services = await renderLibrary();
    const { files } = services.documentFileStore;
    for (const path of files.keys()) if (path.startsWith(INDEX_PATH)) files.delete(path);
    await relaunchApp(services);
    await advanceTime(300);
    expect(screen.getByText('Library rebuilt')).toBeOnTheScreen();

    await pressButton('Done');
    await enterText(SEARCH_LABEL, 'e');

    expect(getItemNames()).toEqual(['Fern', 'inkle hearts', 'Key']);
  });

  test('a change in the Editor renders in the library only on return', async () => {
    await renderLibrary();
    await pressButton('Key');

    await pressControl('switch', 'Lock');

    expect(screen.getByLabelText('Key', { includeHiddenElements: true })).toHaveAccessibilityValue({
      text: 'Chart · 3×1 · Pickup',
    });
    await pressButton('Back');
    expect(screen.getByLabelText('Key')).toHaveAccessibilityValue({ text: 'Chart · 3×1 · Pickup · Locked' });
  });

  test('a folder of 5,000 items mounts only those near the viewport', async () => {
    const folders = Array.from({ length: 4996 }, (_, index) => buildFolder(`Folder ${index}`));

    await renderLibrary(({ libraryStore }) =>
      libraryStore.setState(({ library }) => ({ library: upsertItems(library, folders) })),
    );

    expect(screen.getByText('5,000 items')).toBeOnTheScreen();
    expect(getItemNames().length).toBeGreaterThanOrEqual(9);
    expect(getItemNames().length).toBeLessThanOrEqual(30);
  });
});

describe('Android Back', () => {
  mockSystemBack();
  beforeEach(() => renderLibrary());

  test('goes up one folder', async () => {
    await pressButton('Inkle');

    await pressSystemBack();

    expect(getItemNames()).toEqual(ROOT_NAMES);
  });

  test('is left to the system at the root', async () => {
    expect(await pressSystemBack()).toBe(false);
  });

  test.each([
    ['a search', () => enterText(SEARCH_LABEL, 'fern')],
    ['selection mode', () => pressButton('Select items')],
    ['a sheet', () => pressButton('Add')],
    ['the Editor', () => pressButton('inkle hearts')],
  ])('leaves %s before it leaves the folder', async (_, enterState) => {
    await pressButton('Inkle');
    await enterState();

    await pressSystemBack();

    expect(screen.getByRole('button', { name: 'Actions for Belts' })).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('acceptance check 7: Search', async () => {
    await renderLibrary();

    await enterText(SEARCH_LABEL, 'ink');

    expect(getItemNames()).toEqual(['Inkle', 'inkle hearts']);
  });

  test('a result shows its match and its folder path', async () => {
    await renderLibrary();

    await enterText(SEARCH_LABEL, 'HEART');

    const result = within(screen.getByTestId('libraryItem'));
    expect(result.getByText('heart')).toHaveStyle({ backgroundColor: '#ECEBFC' });
    expect(result.getByText('Library › Inkle')).toBeOnTheScreen();
  });

  test('a screen reader announces the number of results', async () => {
    await renderLibrary();

    await enterText(SEARCH_LABEL, 'ink');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('2 results');
  });

  test('a query without results shows the no-results state', async () => {
    await renderLibrary();

    await enterText(SEARCH_LABEL, 'tablet');

    expect(screen.getByText(/No name in any folder contains “tablet”/)).toBeOnTheScreen();
  });

  test('a chart created during a search is listed on return from the Editor', async () => {
    await renderLibrary();
    await enterText(SEARCH_LABEL, 'tablet');
    await pressButton('Add');
    await pressButton('New chart');
    await enterText('Name', 'Sash');
    await pressButton('Create chart');

    await pressButton('Back');

    expect(getItemNames()).toEqual(['Sash', ...ROOT_NAMES]);
  });

  test('opening a folder among the results ends the search', async () => {
    await renderLibrary();
    await enterText(SEARCH_LABEL, 'ink');

    await pressButton('Inkle');

    expect(getItemNames()).toEqual(['Belts', 'inkle hearts']);
  });
});

describe('drag and drop', () => {
  const fernPoint = getCellPoint('grid', 1);
  const inklePoint = getCellPoint('grid', 0);

  test('acceptance check 8: Drag into folder', async () => {
    const services = await renderLibrary();

    await dragItem(fernPoint, inklePoint);

    expect(getItemNames()).toEqual(['Inkle', 'Key', 'Gift']);
    await pressButton('Inkle');
    expect(getItemNames()).toEqual(['Fern', 'Belts', 'inkle hearts']);
    await relaunchApp(services);
    expect(getItemNames()).toEqual(['Fern', 'Belts', 'inkle hearts']);
  });

  test('Undo returns a moved item to its position', async () => {
    await renderLibrary();
    await dragItem(fernPoint, inklePoint);

    await pressButton('Undo');

    expect(getItemNames()).toEqual(ROOT_NAMES);
  });

  test.each(['grid', 'list'] as const)('a drop between items reorders the %s', async (layout) => {
    await renderLibrary((runtime) => setLibraryLayout(runtime, layout));

    await dragItem(getCellPoint(layout, 3), getCellPoint(layout, 0, 0.95));

    expect(getItemNames()).toEqual(['Inkle', 'Gift', 'Fern', 'Key']);
  });

  test.each([
    ['Switch to Manual', ['Gift', 'Fern', 'Inkle', 'Key'], 'Sort: Manual'],
    ['Cancel', ['Fern', 'Gift', 'Inkle', 'Key'], 'Sort: Name'],
  ])('a reorder under a sort waits for the answer %s', async (answer, expectedNames, expectedSortLabel) => {
    await renderLibrary((runtime) => updateSortOrder(runtime, { key: 'name' }));
    await dragItem(getCellPoint('grid', 0), getCellPoint('grid', 1, 0.9));

    await pressButton(answer);

    expect(getItemNames()).toEqual(expectedNames);
    expect(screen.getByRole('button', { name: expectedSortLabel })).toBeOnTheScreen();
  });

  test('a canceled gesture moves nothing', async () => {
    await renderLibrary();

    await dragItem(fernPoint, inklePoint, State.CANCELLED);

    expect(getItemNames()).toEqual(ROOT_NAMES);
  });

  test('a long press ticks and, released in place, opens the menu', async () => {
    const services = await renderLibrary();

    await dragItem(fernPoint, { x: fernPoint.x + 4, y: fernPoint.y });

    expect(services.hapticEvents).toEqual(['tick']);
    expect(screen.getByRole('heading', { name: 'Fern' })).toBeOnTheScreen();
  });

  test('dragging a selected item moves the whole selection', async () => {
    await renderLibrary();
    await pressButton('Select items');
    await pressControl('checkbox', 'Fern');
    await pressControl('checkbox', 'Gift');

    await dragItem(fernPoint, inklePoint);

    expect(getItemNames()).toEqual(['Inkle', 'Key']);
  });

  test('a drop past the depth limit names the limit', async () => {
    await renderLibrary((runtime) => {
      let parentId: string | null = null;
      for (let depth = 1; depth <= 50; depth++)
        parentId = createFolder(runtime, { name: 'Deep', parentId }).id;
    });

    await dragItem(getCellPoint('grid', 0), getCellPoint('grid', 1));

    expect(screen.getByText('Folders go at most 50 deep')).toBeOnTheScreen();
  });

  test.each([
    ['moveUp', ['Fern', 'Inkle', 'Key', 'Gift']],
    ['moveDown', ['Inkle', 'Key', 'Fern', 'Gift']],
  ])('the screen reader action %s moves an item by one position', async (actionName, expectedNames) => {
    await renderLibrary();

    fireEvent(screen.getByRole('button', { name: 'Fern' }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    await advanceTime(300);

    expect(getItemNames()).toEqual(expectedNames);
  });
});
