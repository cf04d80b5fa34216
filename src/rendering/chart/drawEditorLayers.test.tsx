import { Skia } from '@shopify/react-native-skia';
import { colord } from 'colord';

import type { CanvasScene } from '@/domain/canvas/canvasScene';
import { getCellCenter, getChartGrid } from '@/domain/canvas/chartGrid';
import { getBrushColorSpans } from '@/domain/canvas/stroke';
import type { Chart } from '@/domain/chart/chart';
import type { Selection } from '@/domain/chart/selection';
import { THEME_COLORS } from '@/theme/colors';
import { createRegion, createTestScene, TEST_CELL_AREA } from '@dev/testing/canvasScenes';
import { createChartFromRows } from '@dev/testing/chartBuilders';
import { decodePng, getNearestColorLetter, type DecodedPng } from '@dev/testing/pngPixels';

import { createBitmapImage } from './bitmapImage';
import { createChartBitmap } from './chartBitmap';
import { drawCellLayer, drawOverlayLayer } from './drawEditorLayers';
import type { EditorView } from './editorView';

const VIEWPORT = { x: 100, y: 100, cellSize: 60 };

function renderLayers(
  chart: Chart,
  sceneOverrides: Partial<CanvasScene> = {},
  strokeRegions: Selection[] = [],
): DecodedPng {
  const grid = getChartGrid(chart);
  const brush = { ...createTestScene().brush, colorSpans: getBrushColorSpans(chart, 1) };
  const view: EditorView = {
    scene: createTestScene({ grid, brush, ...sceneOverrides }),
    grid,
    bounds: TEST_CELL_AREA,
    viewport: VIEWPORT,
    selectionViewport: VIEWPORT,
    pixelRatio: 1,
    colors: THEME_COLORS.light,
    labelFont: null,
  };
  const surface = Skia.Surface.Make(400, 500);
  if (!surface) throw new Error('Skia.Surface.Make failed');
  const image = createBitmapImage(createChartBitmap(chart));
  drawCellLayer(surface.getCanvas(), { view, image, strokeRegions });
  drawOverlayLayer(surface.getCanvas(), view);
  return decodePng(surface.makeImageSnapshot().encodeToBytes());
}

function readRows(png: DecodedPng, chart: Chart): string[] {
  return Array.from({ length: chart.height }, (_, rowIndex) =>
    Array.from({ length: chart.width }, (_, columnIndex) => {
      const { x, y } = getCellCenter(getChartGrid(chart), VIEWPORT, { rowIndex, columnIndex });
      return getNearestColorLetter(png, x, y);
    }).join(''),
  );
}

function readHex(png: DecodedPng, x: number, y: number): string {
  return colord(png.getPixel(x, y)).toHex().toUpperCase();
}

test('draws a stroke in progress in the color that each column displays', () => {
  const chart = createChartFromRows(['AAA', 'AAA'], { columnPalettes: { 2: [null, 2] } });

  expect(readRows(renderLayers(chart, {}, [createRegion(1, 1, 1, 2)]), chart)).toEqual(['AAA', 'ABC']);
});

test('the shadow of a floating duplicate does not tint its cells', () => {
  const scene = { selection: createRegion(0, 1, 1, 1), pastePosition: { rowIndex: 0, columnIndex: 0 } };

  expect(readHex(renderLayers(createChartFromRows(['CC']), scene), 130, 130)).toBe('#FF0000');
});

test('does not tint the selected cells', () => {
  const png = renderLayers(createChartFromRows(['C']), { selection: createRegion(0, 0, 1, 1) });

  expect(readHex(png, 130, 130)).toBe('#FF0000');
});

test('draws every second row half a cell to the right when rows are offset', () => {
  const png = renderLayers(
    createChartFromRows(['CD', 'CD'], { weaveType: 'doubleWeave', hasOffsetRows: true }),
  );

  const halfCells = [130, 190].map((y) =>
    [115, 145, 175, 205, 235].map((x) => getNearestColorLetter(png, x, y)).join(''),
  );
  expect(halfCells).toEqual(['CCDD.', '.CCDD']);
});

describe.each([
  { colorName: 'white', row: 'AA' },
  { colorName: 'black', row: 'BB' },
])('between two $colorName cells', ({ row }) => {
  function measureEdgeContrast(chart: Chart): number {
    const png = renderLayers(chart);
    return Math.max(
      ...[158, 159, 160, 161].map((x) => Math.abs(png.getPixel(x, 130).r - png.getPixel(130, 130).r)),
    );
  }

  test('a grid line is visible', () => {
    expect(measureEdgeContrast(createChartFromRows([row]))).toBeGreaterThan(35);
  });

  test('a guideline is much stronger than a grid line', () => {
    const guides = { enabled: true, spacing: 1, offset: 0 };

    expect(measureEdgeContrast(createChartFromRows([row], { guides }))).toBeGreaterThan(140);
  });
});
