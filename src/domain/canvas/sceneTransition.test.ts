import {
  createRegion,
  createTestScene,
  TEST_CELL_AREA,
  TEST_GRID,
  TEST_VIEWPORT,
} from '@dev/testing/canvasScenes';

import { getFocusRegion, getNudgeOffset, getScrollTarget, resizeViewport } from './sceneTransition';

const selection = createRegion(30, 5, 3, 4);
const scene = createTestScene({ selection });

describe('getScrollTarget', () => {
  test('follows a selection that moves out of view', () => {
    expect(getScrollTarget(scene, { ...scene, selection: createRegion(38, 5, 3, 4) }, TEST_VIEWPORT)?.y).toBe(
      72,
    );
  });

  test('reveals the selection when a sheet covers it', () => {
    const layout = { ...scene.layout, uncoveredArea: { ...TEST_CELL_AREA, height: 200 } };

    expect(getScrollTarget(scene, { ...scene, layout }, TEST_VIEWPORT)?.y).toBe(-48);
  });

  test('reveals a highlighted column when a docked sheet covers it', () => {
    const highlightedScene = { ...scene, highlightedRegion: createRegion(0, 25, 100, 1) };
    const layout = { ...scene.layout, uncoveredArea: { ...TEST_CELL_AREA, width: 150 } };

    expect(getScrollTarget(highlightedScene, { ...highlightedScene, layout }, TEST_VIEWPORT)?.x).toBe(-28);
  });

  test('leaves an unchanged selection out of view', () => {
    expect(
      getScrollTarget(scene, { ...scene, selection: { ...selection } }, { ...TEST_VIEWPORT, y: -400 }),
    ).toBeNull();
  });
});

describe('getFocusRegion', () => {
  test('prefers a highlighted region to the selection', () => {
    expect(getFocusRegion({ ...scene, highlightedRegion: createRegion(70, 0, 1, 1) })).toEqual(
      createRegion(70, 0, 1, 1),
    );
  });

  test('prefers a floating duplicate to its source', () => {
    expect(getFocusRegion({ ...scene, pastePosition: { rowIndex: 60, columnIndex: 1 } })).toEqual(
      createRegion(60, 1, 3, 4),
    );
  });

  test('returns the larger part of a wrapped selection', () => {
    expect(getFocusRegion({ ...scene, selection: createRegion(99, 5, 3, 4) })).toEqual(
      createRegion(0, 5, 2, 4),
    );
  });
});

describe('getNudgeOffset', () => {
  test('points back to the previous position', () => {
    expect(getNudgeOffset(scene, { ...scene, selection: createRegion(28, 5, 3, 4) })).toEqual({ x: 0, y: 2 });
  });

  test('is one row for a nudge that wraps past the first row', () => {
    const previousScene = { ...scene, selection: createRegion(0, 5, 3, 4) };

    expect(getNudgeOffset(previousScene, { ...scene, selection: createRegion(99, 5, 3, 4) })).toEqual({
      x: 0,
      y: 1,
    });
  });

  test('is null when a pasted duplicate becomes the selection', () => {
    const previousScene = { ...scene, pastePosition: { rowIndex: 33, columnIndex: 5 } };

    expect(getNudgeOffset(previousScene, { ...scene, selection: createRegion(33, 5, 3, 4) })).toBeNull();
  });
});

describe('resizeViewport', () => {
  const wideArea = { ...TEST_CELL_AREA, width: 450, height: 200 };
  const wideLayout = { cellArea: wideArea, uncoveredArea: wideArea };

  test('keeps a zoomed and scrolled viewport through a rotation', () => {
    const viewport = { x: -300, y: -500, cellSize: 40 };

    expect(resizeViewport(scene, { ...scene, layout: wideLayout }, viewport)).toEqual(viewport);
  });

  test('fits a chart at the default zoom to the new width, with the same first visible row', () => {
    const bandScene = { ...scene, grid: { ...TEST_GRID, width: 24 } };
    const viewportAtRow10 = { x: 100, y: -17.5, cellSize: 11.75 };

    expect(resizeViewport(bandScene, { ...bandScene, layout: wideLayout }, viewportAtRow10)).toEqual({
      x: 100,
      y: -80,
      cellSize: 18,
    });
  });
});
