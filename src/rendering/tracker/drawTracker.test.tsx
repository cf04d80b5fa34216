import { Skia } from '@shopify/react-native-skia';
import { colord } from 'colord';

import { getChartGrid } from '@/domain/canvas/chartGrid';
import type { Chart } from '@/domain/chart/chart';
import { getTrackerLayout, type TrackerZoom } from '@/domain/tracking/trackerLayout';
import { createBitmapImage } from '@/rendering/chart/bitmapImage';
import { createChartBitmap } from '@/rendering/chart/chartBitmap';
import { THEME_COLORS } from '@/theme/colors';
import { createChartFromRows } from '@dev/testing/chartBuilders';
import { decodePng } from '@dev/testing/pngPixels';

import { drawTracker } from './drawTracker';
import type { TrackerScene } from './trackerScene';

const CANVAS_SIZE = { width: 329, height: 240 };
const CHART = createChartFromRows(['CCC', 'BDF', 'EEE']);

/** Returns a function that reads the color at `column` visible cells and `offsetY` points from the row's center. */
function renderTracker(
  chart: Chart,
  overrides: Partial<TrackerScene> = {},
  zoom: TrackerZoom = { cellSize: null, scrollColumn: 0 },
): (column: number, offsetY?: number) => string {
  const surface = Skia.Surface.Make(CANVAS_SIZE.width, CANVAS_SIZE.height);
  if (!surface) throw new Error('Skia.Surface.Make returned null');
  const grid = getChartGrid(chart);
  const layout = getTrackerLayout(grid, CANVAS_SIZE, zoom);
  drawTracker(surface.getCanvas(), {
    image: createBitmapImage(createChartBitmap(chart)),
    grid,
    size: CANVAS_SIZE,
    layout,
    rowIndex: 1,
    slideOffset: 0,
    highlightedRun: null,
    labelFont: null,
    colors: THEME_COLORS.light,
    pixelRatio: 1,
    ...overrides,
  });
  const image = decodePng(surface.makeImageSnapshot().encodeToBytes());
  return (column, offsetY = 0) =>
    colord(
      image.getPixel(layout.rowRect.x + column * layout.cellSize, CANVAS_SIZE.height / 2 + offsetY),
    ).toHex();
}

test('the current row has its exact colors', () => {
  const readHex = renderTracker(CHART);

  expect([readHex(0.5), readHex(1.5), readHex(2.5)]).toEqual(['#000000', '#00ff00', '#ffff00']);
});

test('the red row above and the blue row below are dimmed', () => {
  const readHex = renderTracker(CHART);

  expect([readHex(1.5, -45), readHex(1.5, 45)]).toEqual(['#fda1a1', '#a1a1fd']);
});

test('the current row is final from the first frame of the slide', () => {
  expect(renderTracker(CHART, { slideOffset: 1 })(1.5)).toBe('#00ff00');
});

test('an offset current row starts half a cell to the right', () => {
  const readHex = renderTracker({ ...CHART, weaveType: 'doubleWeave', hasOffsetRows: true });

  expect([readHex(1.25), readHex(1.75)]).toEqual(['#000000', '#00ff00']);
});

test('only the highlighted run has the accent outline', () => {
  const readHex = renderTracker(CHART, { highlightedRun: { paletteIndex: 3, startIndex: 1, length: 1 } });

  expect(readHex(1.5, -27)).toBe('#4338ca');
  expect(readHex(2.5, -27)).not.toBe('#4338ca');
});

test('a 400×2000 chart scrolled to its end shows the last columns of the current row only', () => {
  const rows = Array<string>(2000).fill('B'.repeat(400));
  rows[1998] = `${'C'.repeat(397)}DDD`;

  const readHex = renderTracker(
    createChartFromRows(rows),
    { rowIndex: 1998 },
    { cellSize: 26, scrollColumn: 400 },
  );

  expect([readHex(7.5), readHex(8.5, -24), readHex(8.5, 24)]).toEqual(['#ff0000', '#00ff00', '#00ff00']);
});
