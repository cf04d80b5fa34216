import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';

import type { Runtime } from '@/actions/runtime';
import { goToRow, setRepeat } from '@/actions/tracker/positionChanges';
import type { KeyEvent } from '@/services/services';
import type { MemoryServices } from '@dev/memory/memoryServices';
import { createChartFromRows } from '@dev/testing/chartBuilders';
import { pressButton, pressControl, relaunchApp } from '@dev/testing/renderApp';
import { getRowHeading, openTracker } from '@dev/testing/trackerScreen';

const SPACE_PRESS: KeyEvent = { code: 'Space', isRepeat: false };

function emitKeyEvents({ keyEventSource }: MemoryServices, events: KeyEvent[]): void {
  act(() => events.forEach((event) => keyEventSource.emitEvent(event)));
}

function enableTapAnywhere(runtime: Runtime): void {
  runtime.settingsStore.setState({ tapAnywhere: true });
}

function getChart() {
  return screen.getByLabelText(/^Chart rows around/);
}

describe('hardware keys', () => {
  test('each forward key advances one row, and each backward key returns one', async () => {
    const services = await openTracker();
    const pressKeys = (codes: string[]) =>
      emitKeyEvents(
        services,
        codes.map((code) => ({ code, isRepeat: false })),
      );

    pressKeys(['Space', 'ArrowRight', 'ArrowDown', 'PageDown', 'Enter']);
    expect(getRowHeading()).toHaveTextContent('Row 6 of 12');

    pressKeys(['ArrowLeft', 'ArrowUp', 'PageUp']);
    expect(getRowHeading()).toHaveTextContent('Row 3 of 12');
  });

  test('a held key advances one row', async () => {
    const services = await openTracker();

    emitKeyEvents(services, [SPACE_PRESS, ...Array(20).fill({ code: 'Space', isRepeat: true })]);

    expect(getRowHeading()).toHaveTextContent('Row 2 of 12');
  });

  test('keys are ignored while a sheet is open and work after it closes', async () => {
    const services = await openTracker();

    await pressButton('Repeat');
    emitKeyEvents(services, [SPACE_PRESS, SPACE_PRESS]);
    await pressButton('Set repeat');
    emitKeyEvents(services, [SPACE_PRESS]);

    expect(getRowHeading()).toHaveTextContent('Row 2 of 12');
  });

  test('keys are ignored after the Tracker closes', async () => {
    const services = await openTracker({ addData: (runtime, target) => goToRow(runtime, target, 4) });
    await pressButton('Back');

    emitKeyEvents(services, [SPACE_PRESS]);

    expect(screen.getByRole('button', { name: 'X, Row 4 of 12' })).toBeOnTheScreen();
  });

  test('returning to the foreground replaces the key subscription', async () => {
    const addAppStateListener = jest.mocked(AppState.addEventListener).mockClear();
    const services = await openTracker();
    const subscribe = jest.spyOn(services.keyEventSource, 'subscribe');

    act(() => addAppStateListener.mock.calls.forEach(([, listener]) => listener('active')));
    emitKeyEvents(services, [SPACE_PRESS]);

    expect(subscribe).toHaveBeenCalledTimes(1);
    expect(getRowHeading()).toHaveTextContent('Row 2 of 12');
  });

  test('1,000 presses between two renders relaunch on the exact row and repeat count', async () => {
    const services = await openTracker({
      addData: (runtime, target) => setRepeat(runtime, target, { firstNumber: 8, lastNumber: 10 }),
    });

    emitKeyEvents(services, Array(1000).fill(SPACE_PRESS));
    await relaunchApp(services);
    await pressButton(/^Continue weaving/);

    expect(getRowHeading()).toHaveTextContent('Row 9 of 12');
    expect(screen.getByText('333 repeats woven')).toBeOnTheScreen();
  });
});

describe('tap anywhere', () => {
  test('a tap on the chart does nothing by default', async () => {
    await openTracker();

    await userEvent.press(getChart());

    expect(getRowHeading()).toHaveTextContent('Row 1 of 12');
  });

  test('when on, a tap on the chart, the heading or a count advances one row each', async () => {
    await openTracker({ chart: createChartFromRows(Array(6).fill('BB')) });
    await pressControl('switch', 'Tap anywhere');

    await userEvent.press(getChart());
    await userEvent.press(getRowHeading());
    await userEvent.press(screen.getByLabelText(/^2 black$/i));

    expect(getRowHeading()).toHaveTextContent('Row 4 of 6');
  });

  test('a button press with tap-anywhere on advances one row', async () => {
    await openTracker({ addData: enableTapAnywhere });

    await userEvent.press(screen.getByRole('button', { name: 'Next' }));

    expect(getRowHeading()).toHaveTextContent('Row 2 of 12');
  });

  test('pressing the disabled Previous button or the toggle does not advance', async () => {
    await openTracker({ addData: enableTapAnywhere });

    await userEvent.press(screen.getByRole('button', { name: 'Previous', disabled: true }));
    await userEvent.press(screen.getByRole('switch', { name: 'Tap anywhere', checked: true }));

    expect(getRowHeading()).toHaveTextContent('Row 1 of 12');
  });

  test('a drag does not advance', async () => {
    await openTracker({ addData: enableTapAnywhere });

    fireEvent(getChart(), 'pressIn', { nativeEvent: { pageX: 100, pageY: 300 } });
    fireEvent.press(getChart(), { nativeEvent: { pageX: 160, pageY: 300 } });

    expect(getRowHeading()).toHaveTextContent('Row 1 of 12');
  });
});

test('a tapped count stays highlighted until the row changes', async () => {
  await openTracker({ chart: createChartFromRows(['BBA', 'BBA']) });

  await pressButton(/^2 black$/i);
  expect(screen.getByRole('button', { name: /^2 black$/i })).toBeSelected();

  await pressButton('Next');
  expect(screen.getByRole('button', { name: /^2 black$/i })).not.toBeSelected();
});

test('a screen reader announces the new row and its counts', async () => {
  const palette = [
    { hex: '#FFFFFF', yarnName: 'Linen' },
    { hex: '#000000', yarnName: 'Ink' },
  ];
  await openTracker({ chart: createChartFromRows(['AAAA', 'BBBA'], { palette }) });

  await pressButton('Next');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Row 2 of 2. 3 Ink, 1 Linen');
});

test('the wake lock is held exactly while the Tracker is open', async () => {
  const { wakeLockEvents } = await openTracker();
  await pressButton('Next');
  expect(wakeLockEvents).toEqual(['acquire']);

  await pressButton('Back');

  expect(wakeLockEvents).toEqual(['acquire', 'release']);
});
