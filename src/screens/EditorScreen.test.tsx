import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Dimensions } from 'react-native';

import { createProject } from '@/actions/project/projects';
import { addChart } from '@/actions/storage/charts';
import { App } from '@/App';
import type { FileStore } from '@/services/fileStore';
import { getChartPath } from '@/storage/storagePaths';
import { seedStorage } from '@dev/scenarios/seedStorage';
import { getCellPoint } from '@dev/testing/canvasPoints';
import { fireTouch, tapCell, tapHeader, TEST_CANVAS_SIZE } from '@dev/testing/canvasTouches';
import { createChartFromRows } from '@dev/testing/chartBuilders';
import {
  readStoredChart,
  readStoredRows,
  renderEditor,
  storeTestChart,
  type StoredChart,
} from '@dev/testing/editorScreen';
import { advanceTime, pressButton, pressControl, renderApp } from '@dev/testing/renderApp';

const BLANK_ROWS = ['AAA', 'AAA'];
const FIRST_CELL = { rowIndex: 0, columnIndex: 0 };
const chart = createChartFromRows(BLANK_ROWS);

function resizeWindow(width: number, height: number): void {
  act(() => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }));
}

function rejectFileReads(fileStore: FileStore, failingPath: string): jest.SpyInstance {
  const readText = fileStore.readText.bind(fileStore);
  return jest
    .spyOn(fileStore, 'readText')
    .mockImplementation((path) =>
      path === failingPath ? Promise.reject(new Error('I/O error')) : readText(path),
    );
}

async function toggleMenuSwitch(name: string): Promise<void> {
  await pressButton('Actions for Test');
  await pressControl('switch', name);
  await pressButton('Close sheet');
}

beforeEach(() => resizeWindow(390, 844));

test('a tap paints with the color chosen in the palette strip', async () => {
  const storedChart = await renderEditor(chart);

  await pressControl('radio', /^Color 3/);
  await tapCell(chart, FIRST_CELL);

  expect(await readStoredRows(storedChart)).toEqual(['CAA', 'AAA']);
});

test('Redo restores what Undo reverted', async () => {
  const storedChart = await renderEditor(chart);
  await tapCell(chart, FIRST_CELL);

  await pressButton('Undo');
  expect(await readStoredRows(storedChart)).toEqual(BLANK_ROWS);

  await pressButton('Redo');
  expect(await readStoredRows(storedChart)).toEqual(['BAA', 'AAA']);
});

test('the history resets when the chart closes', async () => {
  await renderEditor(chart);
  await tapCell(chart, FIRST_CELL);

  await pressButton('Back');
  await pressButton('Test');

  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('the history survives a visit to the Tracker', async () => {
  const storedChart = await renderEditor(chart);
  await tapCell(chart, FIRST_CELL);
  await pressButton('Weave');
  await pressButton('Back');

  await pressButton('Undo');

  expect(await readStoredRows(storedChart)).toEqual(BLANK_ROWS);
});

describe('a second chart opened from a project above the Editor', () => {
  let secondChart: StoredChart;

  beforeEach(async () => {
    const { services, chartId } = await storeTestChart(chart);
    secondChart = await seedStorage(services, (runtime) => {
      const { id } = addChart(runtime, { name: 'Border', folderId: null, chart });
      createProject(runtime, { name: 'Gift', folderId: null, chartIds: [chartId, id] });
      return { services, chartId: id };
    });
    await renderApp(services);
    for (const name of ['Test', 'Weave', 'More', 'Open project', 'Actions for Border', 'Edit chart']) {
      await pressButton(name);
    }
  });

  test('receives the edits', async () => {
    await tapCell(chart, FIRST_CELL);

    expect(await readStoredRows(secondChart)).toEqual(['BAA', 'AAA']);
  });

  test('replaces the first, so Back returns to the library', async () => {
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });
});

test('a chart that failed to load opens after Try again', async () => {
  const { services, chartId } = await storeTestChart(chart);
  const readFailure = rejectFileReads(services.documentFileStore, getChartPath(chartId));
  await renderApp(services);
  await pressButton('Test');
  expect(screen.getByText('This chart could not be opened')).toBeOnTheScreen();

  readFailure.mockRestore();
  await pressButton('Try again');

  expect(screen.getByLabelText('Chart grid')).toBeOnTheScreen();
});

test.each([
  ['phone landscape', 844, 390],
  ['tablet', 1180, 820],
])('changing to the %s layout keeps the canvas, the tool and the history', async (_, width, height) => {
  await renderEditor(chart);
  await pressControl('radio', 'Paint');
  await tapCell(chart, FIRST_CELL);
  const canvas = screen.getByLabelText('Chart grid');

  resizeWindow(width, height);
  await advanceTime(50);

  expect(canvas).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Paint' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
});

describe('lock', () => {
  test('acceptance check 4: lock', async () => {
    const storedChart = await renderEditor(chart, { locked: true });

    await tapCell(chart, FIRST_CELL);

    expect(await readStoredRows(storedChart)).toEqual(BLANK_ROWS);
    expect(screen.getByText('Chart locked')).toBeVisible();
  });

  test('Unlock makes the chart editable', async () => {
    const storedChart = await renderEditor(chart, { locked: true });

    await pressButton('Unlock');
    await tapCell(chart, FIRST_CELL);

    expect(await readStoredRows(storedChart)).toEqual(['BAA', 'AAA']);
  });

  test('locking disables every edit tool', async () => {
    await renderEditor(chart);
    await tapCell(chart, FIRST_CELL);

    await pressControl('switch', 'Lock');

    expect(screen.queryAllByRole('radio', { disabled: false })).toHaveLength(0);
    for (const name of ['Undo', 'Guidelines', 'Add color', 'Edit colors']) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
  });

  test('the menu of a locked chart disables its edits', async () => {
    await renderEditor({ ...chart, weaveType: 'pebble' }, { locked: true });

    await pressButton('Actions for Test');

    for (const name of ['Rows…', 'Columns…', 'Mirror and extend', 'Fill pebble rows', 'Select all']) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
  });

  test('the headers of a locked chart open no menu', async () => {
    await renderEditor(chart, { locked: true });

    await tapHeader(chart, 'row', 0);

    expect(screen.queryByRole('button', { name: 'Close sheet' })).not.toBeOnTheScreen();
  });
});

describe('menu switches', () => {
  test('Mirror painting repeats a tap across the center', async () => {
    const storedChart = await renderEditor(chart);

    await toggleMenuSwitch('Mirror painting');
    await tapCell(chart, FIRST_CELL);

    expect(await readStoredRows(storedChart)).toEqual(['BAB', 'AAA']);
  });

  test('the pill over the chart turns Mirror painting off', async () => {
    const storedChart = await renderEditor(chart);
    await toggleMenuSwitch('Mirror painting');

    await pressButton('Turn off Mirror painting');
    await tapCell(chart, FIRST_CELL);

    expect(await readStoredRows(storedChart)).toEqual(['BAA', 'AAA']);
  });

  test('Whole thread recolors the entire column of an inkle chart', async () => {
    const storedChart = await renderEditor({ ...chart, weaveType: 'inkle' });

    await toggleMenuSwitch('Whole thread');
    await tapCell(chart, FIRST_CELL);

    expect(await readStoredRows(storedChart)).toEqual(['BAA', 'BAA']);
  });

  test('Offset rows is stored with a double weave chart', async () => {
    const storedChart = await renderEditor({ ...chart, weaveType: 'doubleWeave' });

    await toggleMenuSwitch('Offset rows');

    expect((await readStoredChart(storedChart)).hasOffsetRows).toBe(true);
  });
});

test('a stroke that leaves Undo and Redo as they are renders nothing', async () => {
  const storedChart = await storeTestChart(chart);
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={storedChart.services} />
    </Profiler>,
  );
  await advanceTime(100);
  await pressButton('Test');
  await tapCell(chart, FIRST_CELL);
  await advanceTime(1000);
  onRender.mockClear();

  // tapCell would also fire a layout event.
  const point = getCellPoint(TEST_CANVAS_SIZE, chart, { rowIndex: 1, columnIndex: 1 });
  await fireTouch('onTouchesDown', point);
  await fireTouch('onTouchesUp', point);

  expect(onRender).not.toHaveBeenCalled();
  expect(await readStoredRows(storedChart)).toEqual(['BAA', 'ABA']);
});
