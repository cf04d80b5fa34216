import { screen, userEvent } from '@testing-library/react-native';

import { dragAcrossCells, dragAlongHeader } from '@dev/testing/canvasTouches';
import { createChartFromRows } from '@dev/testing/chartBuilders';
import { readStoredRows, renderEditor, type StoredChart } from '@dev/testing/editorScreen';
import { advanceTime, pressButton, pressControl } from '@dev/testing/renderApp';
import { mockSystemBack, pressSystemBack } from '@dev/testing/systemBack';

const INITIAL_ROWS = ['AA', 'BB', 'CA', 'DA', 'EA', 'FF', 'GG', 'HH'];
const chart = createChartFromRows(INITIAL_ROWS);

let storedChart: StoredChart;

async function holdButton(name: string, duration: number): Promise<void> {
  const user = userEvent.setup({ advanceTimers: advanceTime });
  await user.longPress(screen.getByRole('button', { name }), { duration });
}

mockSystemBack();

beforeEach(async () => {
  storedChart = await renderEditor(chart);
  await dragAlongHeader(chart, 'row', 2, 4);
});

test('acceptance check 6: nudge', async () => {
  expect(screen.getByText('Rows 3–5 · Columns 1–2')).toBeVisible();

  await pressButton('Nudge up');

  expect(await readStoredRows(storedChart)).toEqual(['AA', 'CA', 'DA', 'EA', 'BB', 'FF', 'GG', 'HH']);
  expect(screen.getByText('Rows 2–4 · Columns 1–2')).toBeVisible();
});

test('a nudge plays one haptic tick', async () => {
  storedChart.services.hapticEvents.length = 0;

  await pressButton('Nudge down');

  expect(storedChart.services.hapticEvents).toEqual(['tick']);
});

test('holding a nudge button repeats to the edge as one undo step', async () => {
  await holdButton('Nudge down', 1000);
  expect(screen.getByText('Rows 6–8 · Columns 1–2')).toBeVisible();

  await pressButton('Undo');

  expect(await readStoredRows(storedChart)).toEqual(INITIAL_ROWS);
});

test('releasing a held nudge button stops the repeat', async () => {
  await holdButton('Nudge down', 550);

  await advanceTime(1000);

  expect(screen.getByText('Rows 5–7 · Columns 1–2')).toBeVisible();
});

describe('at the top edge', () => {
  beforeEach(async () => {
    await pressButton('Nudge up');
    await pressButton('Nudge up');
  });

  test('Nudge up is disabled, with the reason', () => {
    expect(screen.getByRole('button', { name: 'Nudge up' })).toBeDisabled();
    expect(screen.getByText('At the top edge')).toBeVisible();
  });

  test('Wrap at edges lets the selection come in at the bottom', async () => {
    await pressButton('Wrap at edges');
    await pressButton('Nudge up');

    expect(await readStoredRows(storedChart)).toEqual(['DA', 'EA', 'HH', 'AA', 'BB', 'FF', 'GG', 'CA']);
    expect(screen.getByText('Rows 8, 1–2 · Columns 1–2')).toBeVisible();
  });
});

describe('under More', () => {
  beforeEach(() => pressButton('More'));

  test('a step of 2 moves two rows', async () => {
    await pressControl('radio', 'Step 2');
    await pressButton('Nudge down');

    expect(await readStoredRows(storedChart)).toEqual(['AA', 'BB', 'FF', 'GG', 'CA', 'DA', 'EA', 'HH']);
  });

  test('a step that does not fit is disabled, with the reason', async () => {
    await pressControl('radio', 'Step 4');

    expect(screen.getByRole('button', { name: 'Nudge down' })).toBeDisabled();
    expect(screen.getByText('No room to move 4 rows')).toBeVisible();
  });

  test('Nudge left rotates whole rows when wrap is on', async () => {
    await pressControl('switch', 'Wrap at edges');
    await pressButton('Nudge left');

    expect(await readStoredRows(storedChart)).toEqual(['AA', 'BB', 'AC', 'AD', 'AE', 'FF', 'GG', 'HH']);
  });

  test.each([
    ['Flip left-right', ['AA', 'BB', 'AC', 'AD', 'AE', 'FF', 'GG', 'HH']],
    ['Flip top-bottom', ['AA', 'BB', 'EA', 'DA', 'CA', 'FF', 'GG', 'HH']],
  ])('%s reverses the selection', async (name, expectedRows) => {
    await pressButton(name);

    expect(await readStoredRows(storedChart)).toEqual(expectedRows);
  });
});

test('Fill uses the active color', async () => {
  await pressControl('radio', /^Color 8/);

  await pressButton('Fill');

  expect(await readStoredRows(storedChart)).toEqual(['AA', 'BB', 'HH', 'HH', 'HH', 'FF', 'GG', 'HH']);
});

describe('Duplicate motif', () => {
  beforeEach(() => pressButton('Duplicate motif'));

  test('Paste writes the copy and selects it', async () => {
    await pressButton('Paste');

    expect(await readStoredRows(storedChart)).toEqual(['AA', 'BB', 'CA', 'DA', 'EA', 'CA', 'DA', 'EA']);
    expect(screen.getByText('Rows 6–8 · Columns 1–2')).toBeVisible();
  });

  test('Cancel leaves the chart and the selection unchanged', async () => {
    await pressButton('Cancel');

    expect(await readStoredRows(storedChart)).toEqual(INITIAL_ROWS);
    expect(screen.getByText('Rows 3–5 · Columns 1–2')).toBeVisible();
  });

  test('Android Back cancels the copy and stays in the Editor', async () => {
    await pressSystemBack();

    expect(screen.queryByRole('button', { name: 'Paste' })).not.toBeOnTheScreen();
    expect(screen.getByText('Rows 3–5 · Columns 1–2')).toBeVisible();
  });

  test('a copy dragged past the edge is clipped, with a warning before and after', async () => {
    await dragAcrossCells(chart, { rowIndex: 5, columnIndex: 0 }, { rowIndex: 6, columnIndex: 0 });
    expect(screen.getByText('2 blocks past the edge will be cut off.')).toBeVisible();

    await pressButton('Paste');

    expect(screen.getByText('2 blocks past the edge were cut off')).toBeOnTheScreen();
    expect(await readStoredRows(storedChart)).toEqual(['AA', 'BB', 'CA', 'DA', 'EA', 'FF', 'CA', 'DA']);
  });
});

test('Select all is offered once the selection is cleared', async () => {
  await pressButton('Deselect');

  await pressButton('Select all');

  expect(screen.getByText('Rows 1–8 · Columns 1–2')).toBeVisible();
});

test.each([
  ['radio', 'Paint'],
  ['switch', 'Lock'],
])('the %s "%s" removes the selection and its actions', async (role, name) => {
  await pressControl(role, name);

  expect(screen.queryByRole('button', { name: 'Nudge up' })).not.toBeOnTheScreen();
});
