import {
  createBandFrame,
  getBandLabelX,
  getBandPlacement,
  INITIAL_BAND_VIEWPORT,
  panBandViewport,
  setBandZoom,
  zoomBandViewport,
} from './bandViewport';

const VIEW_SIZE = { width: 260, height: 600 };
const VIEW_CENTER = { x: 130, y: 300 };
/** Two bands of 100 points, with 20 between them and at each side. */
const FRAME = createBandFrame(VIEW_SIZE, 20, 2);
const ZOOMED_VIEWPORT = { x: 0, y: 0, zoom: 4 };

test('two bands start side by side, with row 1 at the top', () => {
  const placements = [0, 1].map((bandIndex) => getBandPlacement(FRAME, INITIAL_BAND_VIEWPORT, bandIndex));

  expect(placements).toEqual([
    { x: expect.closeTo(20), originY: 0, width: 100, height: 600 },
    { x: expect.closeTo(140), originY: 0, width: 100, height: 600 },
  ]);
});

test('a narrow band starts at 10 points a column', () => {
  expect(createBandFrame(VIEW_SIZE, 3, 1).bandWidth).toBe(30);
});

test('a band in a short view narrows to show its length', () => {
  expect(createBandFrame({ width: 800, height: 300 }, 45, 1).bandWidth).toBe(120);
});

test('panning along the band has no limit', () => {
  const viewport = panBandViewport(FRAME, INITIAL_BAND_VIEWPORT, { x: 0, y: 50_000 });

  expect(getBandPlacement(FRAME, viewport, 0).originY).toBe(50_000);
});

test('bands that fit the view do not pan sideways', () => {
  expect(panBandViewport(FRAME, INITIAL_BAND_VIEWPORT, { x: 80, y: 0 }).x).toBeCloseTo(0);
});

test('panning sideways stops with the edge of the band in view', () => {
  const viewport = panBandViewport(FRAME, ZOOMED_VIEWPORT, { x: 5000, y: 0 });

  expect(getBandPlacement(FRAME, viewport, 0).x).toBeCloseTo(32.5);
});

test('zooming keeps the thread under the focal point in place', () => {
  const viewport = zoomBandViewport(FRAME, INITIAL_BAND_VIEWPORT, 3, { x: 70, y: 100 });

  expect(getBandPlacement(FRAME, viewport, 0)).toMatchObject({
    x: expect.closeTo(-80),
    originY: expect.closeTo(-200),
    width: 300,
  });
});

test.each([
  [1000, 1120],
  [0.001, 25],
])('zooming by %p stops at a band width of %p', (scale, expectedWidth) => {
  const viewport = zoomBandViewport(FRAME, INITIAL_BAND_VIEWPORT, scale, VIEW_CENTER);

  expect(getBandPlacement(FRAME, viewport, 0).width).toBeCloseTo(expectedWidth);
});

test('setBandZoom enlarges the first band, not the gap between two', () => {
  const viewport = setBandZoom(FRAME, INITIAL_BAND_VIEWPORT, 4);

  expect(getBandPlacement(FRAME, viewport, 0)).toMatchObject({ x: expect.closeTo(-70), width: 400 });
});

test('a label is centered on the visible part of its band', () => {
  expect(getBandLabelX(FRAME, ZOOMED_VIEWPORT, 0, 60)).toBeCloseTo(15);
});

test('labels wider than their bands do not overlap', () => {
  const labelXs = [0, 1].map((bandIndex) => getBandLabelX(FRAME, { x: 0, y: 0, zoom: 0.5 }, bandIndex, 60));

  expect(labelXs).toEqual([expect.closeTo(65), expect.closeTo(135)]);
});
