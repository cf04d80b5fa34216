import { fireEvent, screen } from '@testing-library/react-native';

import { dragAlongHeader } from '@dev/testing/canvasTouches';
import { createChartFromRows } from '@dev/testing/chartBuilders';
import {
  createMulticolorChart,
  createSequentialPalette,
  getDisplayedHexRows,
} from '@dev/testing/colorHelpers';
import { readStoredChart, renderEditor, type StoredChart } from '@dev/testing/editorScreen';
import { advanceTime, enterText, pressButton, pressControl } from '@dev/testing/renderApp';

const HEX_ERROR = 'Use six hex digits, like #1A2B3C.';

/** White, then black three times. Black is the active color. */
const chart = createChartFromRows(['ABBB']);

async function openColorSheet(initialChart = chart): Promise<StoredChart> {
  const storedChart = await renderEditor(initialChart);
  await pressButton('Edit colors');
  return storedChart;
}

async function readDisplayedRow(storedChart: StoredChart): Promise<string[]> {
  return getDisplayedHexRows(await readStoredChart(storedChart))[0];
}

async function adjustSlider(name: string, actionName: 'increment' | 'decrement'): Promise<void> {
  fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(50);
}

test('acceptance check 3: hex validation', async () => {
  const storedChart = await openColorSheet();

  await enterText('Hex', '#12GG34');
  expect(screen.getByText(HEX_ERROR)).toBeOnTheScreen();
  await pressButton('Apply');
  expect((await readStoredChart(storedChart)).palette).toEqual(chart.palette);

  await enterText('Hex', '#1A2B3C');
  expect(screen.queryByText(HEX_ERROR)).not.toBeOnTheScreen();
  await pressButton('Apply');
  expect(await readDisplayedRow(storedChart)).toEqual(['#FFFFFF', '#1A2B3C', '#1A2B3C', '#1A2B3C']);
});

test('an incomplete hex shows its error on Apply, and not while it is typed', async () => {
  await openColorSheet();

  await enterText('Hex', '#1A2');
  expect(screen.queryByText(HEX_ERROR)).not.toBeOnTheScreen();
  await pressButton('Apply');

  expect(screen.getByText(HEX_ERROR)).toBeOnTheScreen();
});

test('selecting another color replaces an invalid hex and its error', async () => {
  await openColorSheet();
  await enterText('Hex', '#12GG34');

  await pressControl('radio', /^Color 3/);

  expect(screen.getByLabelText('Hex')).toHaveDisplayValue('#FF0000');
  expect(screen.queryByText(HEX_ERROR)).not.toBeOnTheScreen();
});

test('Cancel discards the changes', async () => {
  const storedChart = await openColorSheet();

  await enterText('Hex', '#1A2B3C');
  await pressButton('Cancel');

  expect((await readStoredChart(storedChart)).palette).toEqual(chart.palette);
});

test('a backdrop press asks before discarding changes', async () => {
  await openColorSheet();

  await enterText('Yarn name', 'Charcoal');
  await pressButton('Close sheet');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a screen reader adjusts a slider, and the hex follows', async () => {
  await openColorSheet();

  await adjustSlider('Brightness', 'increment');

  expect(screen.getByRole('adjustable', { name: 'Brightness' })).toHaveAccessibilityValue({ text: '5%' });
  expect(screen.getByLabelText('Hex')).toHaveDisplayValue('#0D0D0D');
});

test('a screen reader cannot adjust a slider below zero', async () => {
  await openColorSheet();

  await adjustSlider('Hue', 'decrement');

  expect(screen.getByRole('adjustable', { name: 'Hue' })).toHaveAccessibilityValue({
    min: 0,
    now: 0,
    max: 360,
  });
});

test('the column scope starts on the selected columns', async () => {
  const storedChart = await renderEditor(chart);
  await dragAlongHeader(chart, 'column', 1, 2);
  await pressButton('Edit colors');

  await pressControl('radio', 'Selected columns');
  await enterText('Hex', '#1A2B3C');
  await pressButton('Apply');

  expect(await readDisplayedRow(storedChart)).toEqual(['#FFFFFF', '#1A2B3C', '#1A2B3C', '#000000']);
});

test('columns can be chosen in the sheet when nothing is selected', async () => {
  const storedChart = await openColorSheet();

  await pressControl('radio', 'Selected columns');
  await enterText('From column', '3');
  await enterText('To column', '4');
  await enterText('Hex', '1a2b3c');
  await pressButton('Apply');

  expect(await readDisplayedRow(storedChart)).toEqual(['#FFFFFF', '#000000', '#1A2B3C', '#1A2B3C']);
});

test('a column number outside the chart blocks Apply, also after the color changes', async () => {
  const storedChart = await openColorSheet();

  await pressControl('radio', 'Selected columns');
  await enterText('To column', '5');
  await enterText('Hex', '#1A2B3C');
  await pressButton('Apply');

  expect(screen.getByText('Enter a number from 1 to 4.')).toBeOnTheScreen();
  expect((await readStoredChart(storedChart)).columnPalettes).toEqual({});
});

test('an invalid column number does not block a change to the whole chart', async () => {
  const storedChart = await openColorSheet();
  await enterText('Hex', '#1A2B3C');
  await pressControl('radio', 'Selected columns');
  await enterText('To column', '5');

  await pressControl('radio', 'Whole chart');
  await pressButton('Apply');

  expect((await readStoredChart(storedChart)).palette[1]).toEqual({ hex: '#1A2B3C' });
});

test('the sheet says when the chosen columns do not use the color', async () => {
  await openColorSheet();

  await pressControl('radio', 'Selected columns');
  expect(screen.getByText('Not in these columns')).toBeOnTheScreen();
  await pressButton('Increase To column');

  expect(screen.queryByText('Not in these columns')).not.toBeOnTheScreen();
});

test('Reset removes the column overrides', async () => {
  const storedChart = await openColorSheet({ ...chart, columnPalettes: { 0: [2] } });

  await pressButton('Reset');
  await pressButton('Apply');

  expect((await readStoredChart(storedChart)).columnPalettes).toEqual({});
});

test('a column color that needs a 33rd entry is refused with a message', async () => {
  await openColorSheet(createMulticolorChart(32));

  await pressControl('radio', 'Selected columns');
  await enterText('Hex', '#1A2B3C');

  expect(screen.getByText(/would need 33 colors, and a chart can have 32/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

test('a column color in a full palette names the unused color that it replaces', async () => {
  await openColorSheet({ ...chart, palette: createSequentialPalette(32) });

  await pressControl('radio', 'Selected columns');
  await enterText('Hex', '#1A2B3C');

  expect(screen.getByText(/this replaces color 32/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Apply' })).toBeEnabled();
});

test('an added color is saved with its yarn name', async () => {
  const storedChart = await renderEditor(chart);

  await pressButton('Add color');
  await enterText('Hex', '#1A2B3C');
  await enterText('Yarn name', 'Indigo 8/2');
  await pressButton('Apply');

  expect((await readStoredChart(storedChart)).palette.slice(4)).toEqual([
    { hex: '#1A2B3C', yarnName: 'Indigo 8/2' },
  ]);
});

test('removing a color in use asks which color replaces it', async () => {
  const storedChart = await openColorSheet();

  await pressButton('Remove color');
  await pressControl('radio', /^Color 3/);
  await pressButton('Replace');
  await pressButton('Apply');

  expect(await readDisplayedRow(storedChart)).toEqual(['#FFFFFF', '#FF0000', '#FF0000', '#FF0000']);
});

test('an unused color is removed without a question', async () => {
  const storedChart = await openColorSheet();

  await pressControl('radio', /^Color 4/);
  await pressButton('Remove color');
  await pressButton('Apply');

  expect((await readStoredChart(storedChart)).palette).toEqual(chart.palette.slice(0, 3));
});
