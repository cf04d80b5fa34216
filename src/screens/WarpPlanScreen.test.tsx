import { fireEvent, screen } from '@testing-library/react-native';

import { createChartFromRows } from '@dev/testing/chartBuilders';
import { readStoredChart, renderEditor } from '@dev/testing/editorScreen';
import { openScreenDuringChartRead } from '@dev/testing/pendingChartRead';
import { enterText, pressButton, pressControl, relaunchApp } from '@dev/testing/renderApp';

const INKLE_CHART = createChartFromRows(['AABBA'], { weaveType: 'inkle' });

async function openWarpPlan(chart = INKLE_CHART) {
  const storedChart = await renderEditor(chart);
  await pressButton('Actions for Test');
  await pressButton('Warp plan');
  return storedChart;
}

test('an inkle draft has a heddled row and an open row', async () => {
  await openWarpPlan();

  fireEvent(screen.getByText(/^Warp in number order/), 'layout', {
    nativeEvent: { layout: { width: 326, height: 20 } },
  });

  expect(screen.getByLabelText('Heddled, from thread 1: White, Black, White')).toBeOnTheScreen();
  expect(screen.getByLabelText('Open, from thread 2: White, Black')).toBeOnTheScreen();
});

test('a length typed with a decimal comma updates the results', async () => {
  await openWarpPlan();
  await enterText('Take-up', '0');
  await enterText('Shrinkage', '0');

  await enterText('Finished length', '25,5');

  expect(screen.getByLabelText('Warp length: 35.5 in')).toBeOnTheScreen();
  expect(screen.getByLabelText('White: 3 threads, 3 yd')).toBeOnTheScreen();
});

test('an invalid field shows its error and no results', async () => {
  await openWarpPlan();

  await enterText('Take-up', '100');

  expect(screen.getByText('Enter a number from 0 to 90.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Warp length: –')).toBeOnTheScreen();
});

test('text that becomes invalid restores the value from before it was typed', async () => {
  const storedChart = await openWarpPlan();
  await enterText('Finished length', '80');
  fireEvent(screen.getByLabelText('Finished length'), 'blur', { nativeEvent: {} });

  for (const text of ['1', '1,', '1,2', '1,20', '1,200']) await enterText('Finished length', text);

  expect((await readStoredChart(storedChart)).warpPlanInputs.finishedLength).toBe(80);
});

test('the printout uses the measurements on the screen', async () => {
  const { services } = await openWarpPlan();
  await enterText('Finished length', '93');

  await pressButton('Print or save as PDF');
  await pressButton('Print');

  expect(services.printRequests[0].html).toContain('>133.5 in<');
});

test('changing the unit describes the same band', async () => {
  await openWarpPlan();

  await pressControl('radio', 'Centimeters');

  expect(screen.getByLabelText('Finished length')).toHaveDisplayValue('152.4');
  expect(screen.getByLabelText('Rows: 935')).toBeOnTheScreen();
});

test('the threads per column change the thread count', async () => {
  await openWarpPlan(createChartFromRows(['AB', 'BA'], { weaveType: 'warpFloat' }));

  await pressControl('radio', '3');

  expect(screen.getByLabelText('Threads: 6')).toBeOnTheScreen();
});

test('the inputs are remembered after a relaunch', async () => {
  const { services } = await openWarpPlan();
  await pressControl('radio', 'Centimeters');
  await enterText('Sett', '2,5');

  await relaunchApp(services);
  await pressButton('Test');
  await pressButton('Actions for Test');
  await pressButton('Warp plan');

  expect(screen.getByLabelText('Band width: 2 cm')).toBeOnTheScreen();
});

describe('while the chart is being read', () => {
  let settleRead: (error?: Error) => Promise<void>;

  beforeEach(async () => {
    settleRead = await openScreenDuringChartRead('WarpPlan');
  });

  test('the screen shows a skeleton, then the plan', async () => {
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

    await settleRead();

    expect(screen.getByLabelText('Threads: 2')).toBeOnTheScreen();
  });

  test('the screen shows an error if the read fails', async () => {
    await settleRead(new Error('I/O error'));

    expect(screen.getByText('This chart could not be opened')).toBeOnTheScreen();
  });

  test('the Print sheet shows a skeleton, then its form', async () => {
    await pressButton('Print or save as PDF');
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

    await settleRead();

    expect(screen.getByRole('button', { name: 'Print' })).toBeEnabled();
  });

  test('the Print sheet shows an error if the read fails', async () => {
    await pressButton('Print or save as PDF');

    await settleRead(new Error('I/O error'));

    expect(screen.getByRole('heading', { name: 'Print or save as PDF' })).toBeOnTheScreen();
    expect(screen.getByText('This chart could not be opened')).toBeOnTheScreen();
  });
});
