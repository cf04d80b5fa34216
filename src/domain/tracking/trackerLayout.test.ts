import { getChartGrid, type ChartGrid } from '@/domain/canvas/chartGrid';
import { createChart } from '@/domain/chart/chart';

import { getRunScrollColumn, getTrackerLayout, scaleZoom } from './trackerLayout';

/** Leaves 300 points for the cells, from x = 23. */
const CANVAS_SIZE = { width: 329, height: 240 };
const DEFAULT_ZOOM = { cellSize: null, scrollColumn: 0 };

function createGrid(width: number): ChartGrid {
  return getChartGrid(createChart({ width, height: 48 }, 'pickup'));
}

test('a 20-column chart fits the width', () => {
  expect(getTrackerLayout(createGrid(20), CANVAS_SIZE, DEFAULT_ZOOM)).toMatchObject({
    cellSize: 15,
    maxScrollColumn: 0,
    rowRect: { x: 23, width: 300 },
  });
});

test('a 5-column chart is centered', () => {
  expect(getTrackerLayout(createGrid(5), CANVAS_SIZE, DEFAULT_ZOOM).rowRect).toMatchObject({
    x: 113,
    width: 120,
  });
});

test('a 400-column chart scrolls at a readable cell size', () => {
  expect(getTrackerLayout(createGrid(400), CANVAS_SIZE, DEFAULT_ZOOM)).toMatchObject({
    cellSize: 12,
    maxScrollColumn: 375,
  });
});

test('the scroll column stops at the right edge of the chart', () => {
  const zoom = { cellSize: 30, scrollColumn: 99 };

  expect(getTrackerLayout(createGrid(20), CANVAS_SIZE, zoom).scrollColumn).toBe(10);
});

test('scaleZoom keeps the column at the focal point in place', () => {
  expect(scaleZoom(createGrid(20), CANVAS_SIZE, DEFAULT_ZOOM, { scale: 2, focalX: 173 })).toEqual({
    cellSize: 30,
    scrollColumn: 5,
  });
});

test('scaleZoom does not zoom out past the fitted width', () => {
  expect(scaleZoom(createGrid(20), CANVAS_SIZE, DEFAULT_ZOOM, { scale: 0.1, focalX: 0 }).cellSize).toBe(15);
});

test.each([
  { location: 'left of the visible columns', startIndex: 40, expectedColumn: 40 },
  { location: 'already visible', startIndex: 110, expectedColumn: 100 },
  { location: 'right of the visible columns', startIndex: 200, expectedColumn: 178 },
])('getRunScrollColumn reveals a run that is $location', ({ startIndex, expectedColumn }) => {
  const grid = createGrid(400);
  const layout = getTrackerLayout(grid, CANVAS_SIZE, { cellSize: 12, scrollColumn: 100 });

  expect(getRunScrollColumn(grid, layout, 0, { paletteIndex: 0, startIndex, length: 3 })).toBe(
    expectedColumn,
  );
});
