import { Picture, Skia } from '@shopify/react-native-skia';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { WeaveType } from '@/domain/chart/chart';
import { encodeSurface } from '@/rendering/encodeSurface';
import { tapCell, tapHeader } from '@dev/testing/canvasTouches';
import { createChartFromRows } from '@dev/testing/chartBuilders';
import { renderEditor } from '@dev/testing/editorScreen';
import { openScreenDuringChartRead } from '@dev/testing/pendingChartRead';
import { decodePng, getNearestColorLetter } from '@dev/testing/pngPixels';
import { advanceTime, enterText, pressButton, pressControl, renderApp } from '@dev/testing/renderApp';

import { LibraryScreen } from './LibraryScreen';

const ROWS = ['CAAAB', 'CBBBA'];
/** Columns are 10 points wide and rows 12.5 high in a view of this size. */
const VIEW_SIZE = { width: 150, height: 130 };
const FIRST_ROW_Y = 6;

async function layOutView(view: ReturnType<typeof screen.getByTestId>): Promise<void> {
  fireEvent(view, 'layout', { nativeEvent: { layout: VIEW_SIZE } });
  await advanceTime(100);
}

async function openWovenView(weaveType: WeaveType = 'pickup'): Promise<void> {
  await renderEditor(createChartFromRows(ROWS, { weaveType }));
  await pressButton('Woven');
  await layOutView(screen.getByTestId('woven-view'));
}

/** Draws the pictures of the view named `label`, and returns the color at every tenth point along `y`. */
function readRow(y: number, label = 'Woven band'): string {
  const surface = Skia.Surface.Make(VIEW_SIZE.width, VIEW_SIZE.height);
  for (const { props } of within(screen.getByLabelText(label)).UNSAFE_getAllByType(Picture)) {
    surface.getCanvas().drawPicture(props.picture.get());
  }
  const image = decodePng(encodeSurface(surface, VIEW_SIZE));
  return Array.from({ length: 15 }, (_, index) => getNearestColorLetter(image, index * 10 + 5, y)).join('');
}

async function fireGesture(testId: string, events: object[]): Promise<void> {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(400);
}

describe('sides', () => {
  test('the front and the back are side by side', async () => {
    await openWovenView();

    expect(readRow(FIRST_ROW_Y)).toBe('..CAAAB.ABBBC..');
  });

  test('the chart repeats down the band', async () => {
    await openWovenView();

    expect([81, 94].map((y) => readRow(y))).toEqual(['..CAAAB.ABBBC..', '..CBBBA.BAAAC..']);
  });

  test.each([
    ['Front only', '.....CAAAB.....'],
    ['Back only', '.....ABBBC.....'],
  ])('"%s" centers that side', async (optionName, expectedRow) => {
    await openWovenView();

    await pressControl('radio', optionName);

    expect(readRow(FIRST_ROW_Y)).toBe(expectedRow);
  });

  test.each([
    ['warpFloat', 'Front only. Warp floats leave no pattern on the back.'],
    ['supplementaryWeft', 'Front only. The back of this weave is plain.'],
  ])('%s shows the front alone and says why', async (weaveType, expectedNote) => {
    await openWovenView(weaveType);

    expect(readRow(FIRST_ROW_Y)).toBe('.....CAAAB.....');
    expect(screen.getByText(expectedNote)).toBeOnTheScreen();
  });
});

describe('pan and zoom', () => {
  beforeEach(() => openWovenView('warpFloat'));

  test('a drag moves along the band', async () => {
    await fireGesture('band-pan', [
      { state: State.ACTIVE, translationY: 0 },
      { state: State.ACTIVE, translationY: -12.5 },
      { state: State.END, velocityY: 0 },
    ]);

    expect(readRow(FIRST_ROW_Y)).toBe('.....CBBBA.....');
  });

  test('a pinch enlarges the threads', async () => {
    await fireGesture('band-pinch', [
      { state: State.ACTIVE, scale: 1, focalX: 75, focalY: 0 },
      { state: State.ACTIVE, scale: 3, focalX: 75, focalY: 0 },
    ]);

    expect(readRow(18)).toBe('CCCAAAAAAAAABBB');
  });

  test('a double tap zooms in, and another zooms out', async () => {
    await fireGesture('band-double-tap', [{ x: 75, y: 50 }]);
    expect(screen.getByText('300%')).toBeOnTheScreen();

    await fireGesture('band-double-tap', [{ x: 75, y: 50 }]);
    expect(screen.getByText('100%')).toBeOnTheScreen();
  });

  test('"Zoom out" is disabled at the smallest zoom', async () => {
    await pressButton('Zoom out');
    await pressButton('Zoom out');

    expect(screen.getByRole('button', { name: 'Zoom out' })).toBeDisabled();
  });

  test('pressing the percentage resets the zoom', async () => {
    await pressButton('Zoom in');

    await pressButton('Reset zoom, now 200%');

    expect(readRow(FIRST_ROW_Y)).toBe('.....CAAAB.....');
  });
});

test('a chart that is not in the library shows an error', async () => {
  await renderApp();
  const { navigation } = screen.UNSAFE_getByType(LibraryScreen).props;

  await act(async () => navigation.navigate('WovenView', { chartId: 'deleted' }));

  expect(screen.getByText('This chart could not be opened')).toBeOnTheScreen();
});

test('a skeleton shows until the chart has been read', async () => {
  const settleRead = await openScreenDuringChartRead('WovenView');
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

  await settleRead();

  expect(screen.getByTestId('woven-view')).toBeOnTheScreen();
});

test('a failed read shows an error', async () => {
  const settleRead = await openScreenDuringChartRead('WovenView');

  await settleRead(new Error('I/O error'));

  expect(screen.getByText('This chart could not be opened')).toBeOnTheScreen();
});

describe("the tablet Editor's side panel", () => {
  const CHART_SIZE = { width: 5, height: 2 };
  const PANEL_LABEL = 'Live preview of the woven band';

  async function tapFirstRowCell(columnIndex: number): Promise<void> {
    await tapCell(CHART_SIZE, { rowIndex: 0, columnIndex });
  }

  async function readPanelRow(): Promise<string> {
    await advanceTime(250);
    return readRow(FIRST_ROW_Y, PANEL_LABEL);
  }

  beforeEach(async () => {
    const tabletMetrics = { width: 1180, height: 820, scale: 1, fontScale: 1 };
    Dimensions.set({ window: tabletMetrics, screen: tabletMetrics });
    await renderEditor(createChartFromRows(ROWS));
    await layOutView(await screen.findByLabelText(PANEL_LABEL));
  });

  test('follows edits', async () => {
    await tapFirstRowCell(1);
    await tapFirstRowCell(2);

    expect(await readPanelRow()).toBe('.....CBBAB.....');
  });

  test('follows an undo', async () => {
    await tapFirstRowCell(2);
    expect(await readPanelRow()).toBe('.....CABAB.....');

    await pressButton('Undo');

    expect(await readPanelRow()).toBe('.....CAAAB.....');
  });

  test('follows a change of width', async () => {
    await tapHeader(CHART_SIZE, 'column', 1);
    await enterText('To column', '3');

    await pressButton('Delete');

    expect(await readPanelRow()).toBe('......CAB......');
  });
});
