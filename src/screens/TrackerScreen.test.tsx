import { screen, within } from '@testing-library/react-native';

import { addProjectCharts } from '@/actions/project/projects';
import type { Runtime } from '@/actions/runtime';
import { addChart } from '@/actions/storage/charts';
import { goToRow, setRepeat, setRepeatCount } from '@/actions/tracker/positionChanges';
import { Swatch } from '@/components/ui/Swatch';
import type { TrackTarget } from '@/domain/tracking/trackState';
import { createChartFromRows } from '@dev/testing/chartBuilders';
import { enterText, pressButton, pressControl, relaunchApp } from '@dev/testing/renderApp';
import { addProjectWithChart } from '@dev/testing/trackerFixtures';
import {
  getRowHeading,
  openTracker,
  pressProjectTile,
  submitGoToRow,
  submitRepeat,
} from '@dev/testing/trackerScreen';

/** Row 9, in a repeat of rows 8 to 10 that has been woven 4 times. */
function addWovenRepeat(runtime: Runtime, target: TrackTarget): void {
  setRepeat(runtime, target, { firstNumber: 8, lastNumber: 10 });
  goToRow(runtime, target, 9);
  setRepeatCount(runtime, target, 4);
}

function readCounts(): { count: string; hex: string }[] {
  const chips = within(screen.getByLabelText('Block counts')).getAllByRole('button');
  return chips.map((chip) => ({
    count: within(chip).getByText(/\d+/).children.join(''),
    hex: within(chip).UNSAFE_getByType(Swatch).props.hex,
  }));
}

test('acceptance check 9: Tracker repeat', async () => {
  await openTracker();
  await submitGoToRow(10);
  await submitRepeat(8, 10);
  expect(getRowHeading()).toHaveTextContent('Row 10 of 12');

  await pressButton('Next');

  expect(getRowHeading()).toHaveTextContent('Row 8 of 12');
});

test('acceptance check 10: Row count', async () => {
  await openTracker({ chart: createChartFromRows(['BBBAAB', 'AAAAAA']) });

  expect(readCounts()).toEqual([
    { count: '3', hex: '#000000' },
    { count: '2', hex: '#FFFFFF' },
    { count: '1', hex: '#000000' },
  ]);
});

test('acceptance check 11: Per-project position', async () => {
  await openTracker({
    addData: (runtime, { chartId }) => goToRow(runtime, addProjectWithChart(runtime, 'P2', chartId), 3),
  });
  await submitGoToRow(7);
  expect(getRowHeading()).toHaveTextContent('Row 7 of 12');

  await pressButton('Back');
  await pressButton('Back');
  await pressProjectTile('P2');
  await pressButton(/^X, Row/);

  expect(getRowHeading()).toHaveTextContent('Row 3 of 12');
});

describe('counts', () => {
  test('the rightToLeft setting reverses the counts', async () => {
    await openTracker({
      chart: createChartFromRows(['BBBAAC']),
      addData: (runtime) => runtime.settingsStore.setState({ countDirection: 'rightToLeft' }),
    });

    expect(readCounts().map(({ count }) => count)).toEqual(['1', '2', '3']);
  });

  test('with row 1 at the bottom, Next shows the counts of the row above', async () => {
    await openTracker({ chart: createChartFromRows(['AA', 'BB', 'CC', 'DD']) });
    await pressButton('More');
    await pressButton('Reading direction');
    await pressControl('radio', 'Row 1 at the bottom');

    await pressButton('Next');

    expect(readCounts()).toEqual([{ count: '2', hex: '#FF0000' }]);
  });

  test('only pebble rows have a Pebble label', async () => {
    await openTracker({ chart: createChartFromRows(['ABBA', 'AAAB', 'BAAB'], { weaveType: 'pebble' }) });
    expect(screen.getByText('Pebble A')).toBeOnTheScreen();

    await pressButton('Next');
    expect(screen.queryByText(/^Pebble/)).toBeNull();

    await pressButton('Next');
    expect(screen.getByText('Pebble B')).toBeOnTheScreen();
  });
});

describe('repeat', () => {
  test.each([
    { firstNumber: 9, lastNumber: 8, message: 'The end row cannot be before the start row.' },
    { firstNumber: 2, lastNumber: 13, message: 'Enter a number from 1 to 12.' },
  ])(
    'rows $firstNumber to $lastNumber are refused with the reason',
    async ({ firstNumber, lastNumber, message }) => {
      await openTracker();

      await submitRepeat(firstNumber, lastNumber);

      expect(screen.getByText(message)).toBeOnTheScreen();
    },
  );

  test('the detected repeat can be applied', async () => {
    await openTracker({ chart: createChartFromRows(['AB', 'BA', 'AB', 'BA']) });

    await pressButton('Repeat');
    await pressButton('Use 1–2');
    await pressButton('Set repeat');

    expect(screen.getByRole('button', { name: 'Repeat 1–2' })).toBeOnTheScreen();
  });

  test('after Clear, Next passes the former end row', async () => {
    await openTracker({ addData: addWovenRepeat });
    await pressButton('Repeat 8–10');
    await pressButton('Clear');

    await pressButton('Next');
    await pressButton('Next');

    expect(getRowHeading()).toHaveTextContent('Row 11 of 12');
  });

  test('the counter can be corrected', async () => {
    await openTracker({ addData: addWovenRepeat });

    await pressButton('4 repeats woven');
    await enterText('Repeats', '1');
    await pressButton('Save');

    expect(screen.getByText('1 repeat woven')).toBeOnTheScreen();
  });
});

describe('jumps', () => {
  test('Go to row outside the repeat clears it after confirmation', async () => {
    await openTracker({ addData: addWovenRepeat });

    await submitGoToRow(2);
    await pressButton('Clear and go');

    expect(getRowHeading()).toHaveTextContent('Row 2 of 12');
    expect(screen.getByRole('button', { name: 'Repeat' })).toBeOnTheScreen();
  });

  test('Go to row refuses a row past the end', async () => {
    await openTracker();

    await submitGoToRow(13);

    expect(screen.getByText('Enter a number from 1 to 12.')).toBeOnTheScreen();
  });

  test('Undo reverts Go to row', async () => {
    await openTracker({ addData: addWovenRepeat });
    await submitGoToRow(10);

    await pressButton('Undo');

    expect(getRowHeading()).toHaveTextContent('Row 9 of 12');
  });

  test('Undo reverts Start over, repeat count included', async () => {
    await openTracker({ addData: addWovenRepeat });
    await pressButton('More');
    await pressButton('Start over');
    expect(screen.getByText('0 repeats woven')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(getRowHeading()).toHaveTextContent('Row 9 of 12');
    expect(screen.getByText('4 repeats woven')).toBeOnTheScreen();
  });

  test('the next step removes Undo', async () => {
    await openTracker();
    await submitGoToRow(5);

    await pressButton('Next');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('end of chart', () => {
  test('Next on the last row stays there and shows End of chart', async () => {
    await openTracker({ addData: (runtime, target) => goToRow(runtime, target, 12) });

    await pressButton('Next');

    expect(getRowHeading()).toHaveTextContent('Row 12 of 12');
    expect(screen.getByText('End of chart')).toBeOnTheScreen();
  });

  test('Next chart opens the following chart of the project', async () => {
    await openTracker({
      chart: createChartFromRows(['AB']),
      addData(runtime, { projectId }) {
        const { id } = addChart(runtime, {
          name: 'Y',
          folderId: null,
          chart: createChartFromRows(['CCC', 'AAA']),
        });
        addProjectCharts(runtime, projectId, [id]);
      },
    });
    await pressButton('Next');

    await pressButton('Next chart');

    expect(readCounts()).toEqual([{ count: '3', hex: '#FF0000' }]);
  });
});

test('the day after a session, the Tracker shows the row at which it began', async () => {
  const services = await openTracker({ addData: (runtime, target) => goToRow(runtime, target, 5) });
  jest.setSystemTime(new Date(2020, 2, 1, 12));
  await pressButton('Next');
  await pressButton('Next');

  jest.setSystemTime(new Date(2020, 2, 2, 12));
  await relaunchApp(services);
  await pressButton(/^Continue weaving/);

  expect(screen.getByText('Last woven yesterday, starting at row 5')).toBeOnTheScreen();
});
