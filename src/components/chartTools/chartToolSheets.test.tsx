import { screen } from '@testing-library/react-native';

import { addChart } from '@/actions/storage/charts';
import { createChart, type Chart } from '@/domain/chart/chart';
import * as lineEdits from '@/domain/lines/lineEdits';
import { getChartPath } from '@/storage/storagePaths';
import { launchRuntime, seedStorage } from '@dev/scenarios/seedStorage';
import { dragAlongHeader, tapHeader } from '@dev/testing/canvasTouches';
import { createChartFromRows } from '@dev/testing/chartBuilders';
import {
  readStoredChart,
  readStoredRows,
  renderEditor,
  storeTestChart,
  type StoredChart,
} from '@dev/testing/editorScreen';
import { enterText, pressButton, pressControl, relaunchApp, renderApp } from '@dev/testing/renderApp';

async function pressMenuItem(name: string): Promise<void> {
  await pressButton('Actions for Test');
  await pressButton(name);
}

describe('row and column menus', () => {
  const chart = createChartFromRows(['ABCD', 'AABB', 'CCCD']);

  test('acceptance check 5: row flip', async () => {
    const storedChart = await renderEditor(chart);

    await tapHeader(chart, 'row', 0);
    await pressButton('Flip');

    expect(await readStoredRows(storedChart)).toEqual(['DCBA', 'AABB', 'CCCD']);
  });

  test('a tap inside a selected range targets the whole range', async () => {
    const storedChart = await renderEditor(chart);
    await dragAlongHeader(chart, 'column', 1, 2);

    await tapHeader(chart, 'column', 2);
    expect(screen.getByRole('heading', { name: 'Columns 2–3' })).toBeOnTheScreen();
    await pressButton('Duplicate');

    expect(await readStoredRows(storedChart)).toEqual(['ABCBCD', 'AABABB', 'CCCCCD']);
  });

  test('the menu names the part of a wrapped selection that its target excludes', async () => {
    await renderEditor(chart);
    await dragAlongHeader(chart, 'row', 0, 1);
    await pressButton('Wrap at edges');
    await pressButton('Nudge up');

    await pressMenuItem('Rows…');

    expect(screen.getByRole('heading', { name: 'Row 3' })).toBeOnTheScreen();
    expect(screen.getByText('Row 1 of the selection is not included.')).toBeOnTheScreen();
  });

  test('an unexpected error shows a message and keeps the menu open', async () => {
    jest.spyOn(lineEdits, 'deleteLines').mockImplementationOnce(() => {
      throw new RangeError('Array buffer allocation failed');
    });
    await renderEditor(chart);
    await tapHeader(chart, 'row', 0);

    await pressButton('Delete');

    expect(screen.getByText('That change could not be made')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Row 1' })).toBeOnTheScreen();
  });

  test('the target can be typed, without a tap on a header', async () => {
    const storedChart = await renderEditor(chart);

    await pressMenuItem('Rows…');
    await enterText('From row', '');
    await enterText('From row', '2');
    await pressButton('Delete');

    expect(await readStoredRows(storedChart)).toEqual(['ABCD', 'CCCD']);
  });

  test('Insert before row 1 adds rows at the bottom of a bottomUp chart', async () => {
    const storedChart = await renderEditor({ ...chart, rowDirection: 'bottomUp' });

    await tapHeader(chart, 'row', 2);
    expect(screen.getByRole('heading', { name: 'Row 1' })).toBeOnTheScreen();
    await pressButton('Increase Rows to insert');
    await pressButton('Insert before');

    expect(await readStoredRows(storedChart)).toEqual(['ABCD', 'AABB', 'CCCD', 'AAAA', 'AAAA']);
  });

  test('a target outside the chart disables the actions', async () => {
    await renderEditor(chart);

    await pressMenuItem('Columns…');
    await enterText('To column', '5');

    expect(screen.getByText('Enter a number from 1 to 4.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  test('an insert past the size limit is refused with the numbers', async () => {
    const storedChart = await renderEditor(chart);

    await tapHeader(chart, 'row', 0);
    await enterText('Rows to insert', '1999');
    await pressButton('Insert after');

    expect(
      screen.getByText('That would make 2002 rows, and a chart can have 2000. Try again with 2 fewer.'),
    ).toBeOnTheScreen();
    expect(await readStoredRows(storedChart)).toEqual(['ABCD', 'AABB', 'CCCD']);
  });

  test.each(['row', 'column'] as const)('deleting the only %s is refused with a message', async (axis) => {
    const singleCellChart = createChartFromRows(['B']);
    await renderEditor(singleCellChart);

    await tapHeader(singleCellChart, axis, 0);
    await pressButton('Delete');

    expect(screen.getByText(`The last ${axis} can’t be deleted`)).toBeOnTheScreen();
  });
});

describe('Mirror and extend', () => {
  test('appends the reflection with the chosen side and center', async () => {
    const storedChart = await renderEditor(createChartFromRows(['AB', 'CD']));

    await pressMenuItem('Mirror and extend');
    await pressControl('radio', 'Below');
    await pressControl('switch', 'Share the center row');
    await pressButton('Extend chart');

    expect(await readStoredRows(storedChart)).toEqual(['AB', 'CD', 'AB']);
  });

  test('refuses a result past the size limit', async () => {
    await renderEditor(createChart({ width: 201, height: 1 }, 'pickup'));

    await pressMenuItem('Mirror and extend');

    expect(screen.getByText(/would make 402 columns, and a chart can have 400/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Extend chart' })).toBeDisabled();
  });

  test('says that a single shared column has nothing to mirror', async () => {
    await renderEditor(createChartFromRows(['A', 'B']));

    await pressMenuItem('Mirror and extend');
    await pressControl('switch', 'Share the center column');

    expect(screen.getByText('Nothing to mirror')).toBeOnTheScreen();
  });
});

describe('Guidelines', () => {
  const chart = createChart({ width: 12, height: 2 }, 'pickup');

  async function enterGuides(spacingText: string, offsetText: string): Promise<StoredChart> {
    const storedChart = await renderEditor(chart);
    await pressButton('Guidelines');
    await pressControl('switch', 'Show guidelines');
    await enterText('Spacing in columns', spacingText);
    await enterText('Starting offset', offsetText);
    return storedChart;
  }

  test('lists the columns that the lines follow', async () => {
    await enterGuides('4', '3');

    expect(screen.getByText('After columns 3, 7, 11')).toBeOnTheScreen();
  });

  test('Apply saves the settings', async () => {
    const storedChart = await enterGuides('4', '3');

    await pressButton('Apply');

    expect((await readStoredChart(storedChart)).guides).toEqual({ enabled: true, spacing: 4, offset: 3 });
  });

  test.each(['0', '101', ''])('spacing %j shows an error and is not applied', async (spacingText) => {
    const storedChart = await enterGuides(spacingText, '0');

    await pressButton('Apply');

    expect(screen.getByText('Enter a number from 1 to 100.')).toBeOnTheScreen();
    expect((await readStoredChart(storedChart)).guides).toEqual({ enabled: false, spacing: 5, offset: 0 });
  });
});

describe('Combine', () => {
  async function openChartPicker(): Promise<void> {
    await pressButton('Test');
    await pressButton('Combine');
    await pressButton('Choose second chart');
  }

  /** Opens the sheet on a locked chart "Test", and returns the second chart, "Border". */
  async function openCombineSheet(chart: Chart): Promise<StoredChart> {
    const { services } = await storeTestChart(createChartFromRows(['AB', 'CD']), { locked: true });
    const { id } = await seedStorage(services, (runtime) =>
      addChart(runtime, { name: 'Border', folderId: null, chart }),
    );
    await renderApp(services);
    await openChartPicker();
    return { services, chartId: id };
  }

  async function readRowsByName({ services }: StoredChart, name: string): Promise<string[]> {
    const { library } = (await launchRuntime(services)).libraryStore.getState();
    const summary = [...library.values()].find((item) => item.name === name);
    if (!summary) throw new Error(`name "${name}" is not in the stored library`);
    return readStoredRows({ services, chartId: summary.id });
  }

  test('a locked chart combines into a new, unlocked chart that opens in the Editor', async () => {
    const storedChart = await openCombineSheet(createChartFromRows(['D']));

    await pressButton('Border');
    await pressButton('Create chart');

    expect(screen.getByRole('heading', { name: 'Test + Border' })).toBeOnTheScreen();
    expect(screen.queryByText('Chart locked')).not.toBeOnTheScreen();
    expect(await readRowsByName(storedChart, 'Test + Border')).toEqual(['ABD', 'CDA']);
  });

  test('a chart can be stacked on itself', async () => {
    const storedChart = await openCombineSheet(createChartFromRows(['D']));

    await pressButton('Test');
    await pressButton('Create chart');

    expect(await readRowsByName(storedChart, 'Test + Test')).toEqual(['AB', 'CD', 'AB', 'CD']);
  });

  test('shows the size of the result and its padding', async () => {
    await openCombineSheet(createChartFromRows(['D']));

    await pressButton('Border');

    expect(screen.getByText('3×2')).toBeOnTheScreen();
    expect(screen.getByText(/The shorter chart gets 1 row/)).toBeOnTheScreen();
  });

  test('stacking different widths says why it is impossible', async () => {
    await openCombineSheet(createChartFromRows(['D']));

    await pressButton('Border');
    await pressControl('radio', 'Stack rows');

    expect(screen.getByText(/This chart is 2 wide and the second is 1/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create chart' })).toBeDisabled();
  });

  test('an unreadable second chart shows an error', async () => {
    const { services, chartId } = await openCombineSheet(createChartFromRows(['D']));
    await services.documentFileStore.writeFile(getChartPath(chartId), '{"format":');
    // Rendering the thumbnail left the chart in the storage cache.
    await relaunchApp(services);
    await openChartPicker();

    await pressButton('Border');

    expect(screen.getByText('This chart could not be opened')).toBeOnTheScreen();
  });
});
