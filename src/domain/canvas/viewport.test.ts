import {
  createRegion,
  createTestScene,
  TEST_CELL_AREA,
  TEST_GRID,
  TEST_VIEWPORT,
} from '@dev/testing/canvasScenes';

import type { CanvasScene } from './canvasScene';
import { getDefaultViewport, panViewport, revealRegion, zoomViewport } from './viewport';
import { getZoomTarget } from './zoomCommands';

/** An action bar covers the canvas from y = 400 down. */
const COVERED_SCENE = createTestScene({
  layout: { cellArea: TEST_CELL_AREA, uncoveredArea: { ...TEST_CELL_AREA, height: 300 } },
});

function createSizedScene(width: number, height: number): CanvasScene {
  return createTestScene({ grid: { ...TEST_GRID, width, height } });
}

describe('getDefaultViewport', () => {
  test('fits a band to the width', () => {
    expect(getDefaultViewport(createSizedScene(12, 100))).toEqual({ x: 100, y: 100, cellSize: 23.5 });
  });

  test('centers a narrow chart', () => {
    expect(getDefaultViewport(createSizedScene(4, 4))).toEqual({ x: 181, y: 100, cellSize: 30 });
  });

  test('keeps the cells of the widest chart large enough to touch', () => {
    expect(getDefaultViewport(createSizedScene(400, 2000))).toEqual({ x: 100, y: 100, cellSize: 16 });
  });
});

test('zoom to fit shows every row of the largest chart', () => {
  expect(getZoomTarget(createSizedScene(400, 2000), TEST_VIEWPORT, 'fit')).toMatchObject({
    y: 100,
    cellSize: 0.191,
  });
});

test('zoomViewport stops at the maximum cell size', () => {
  expect(zoomViewport(createTestScene(), TEST_VIEWPORT, 500, TEST_CELL_AREA, TEST_CELL_AREA).cellSize).toBe(
    64,
  );
});

describe('panViewport', () => {
  test('stops at the first row and column', () => {
    expect(panViewport(createTestScene(), TEST_VIEWPORT, { x: 50, y: 50 })).toEqual(TEST_VIEWPORT);
  });

  test('scrolls the last row clear of the action bar', () => {
    const { y } = panViewport(COVERED_SCENE, TEST_VIEWPORT, { x: 0, y: -5000 });

    const chartBottom = y + 1000;
    expect(chartBottom).toBe(332);
  });
});

describe('revealRegion', () => {
  test('does not scroll for a visible region', () => {
    expect(revealRegion(COVERED_SCENE, TEST_VIEWPORT, createRegion(28, 5, 2, 2))).toEqual(TEST_VIEWPORT);
  });

  test('scrolls a region out from under the action bar', () => {
    expect(revealRegion(COVERED_SCENE, TEST_VIEWPORT, createRegion(33, 5, 2, 2)).y).toBe(32);
  });

  test('does not scroll along a region that is longer than the canvas', () => {
    const viewport = { ...TEST_VIEWPORT, y: -200 };

    expect(revealRegion(COVERED_SCENE, viewport, createRegion(0, 5, 100, 1))).toEqual(viewport);
  });
});
