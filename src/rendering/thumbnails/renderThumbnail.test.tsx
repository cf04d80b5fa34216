import { WEAVE_TYPES, type Chart } from '@/domain/chart/chart';
import { createChartFromRows } from '@dev/testing/chartBuilders';
import { decodePng, getNearestColorLetter, type DecodedPng } from '@dev/testing/pngPixels';

import { renderThumbnailPng } from './renderThumbnail';

/** Gives a 120×160 tile, on which a six-column chart has 20-pixel columns. */
const TILE_WIDTH = 120;
const COLUMN_CENTERS = [10, 30, 50, 70, 90, 110];
const PATTERN_ROWS = ['ABCDEF', 'BBAAEC', 'FDAACC', 'CEBFAD'];

function renderTile(chart: Chart): DecodedPng {
  return decodePng(renderThumbnailPng(chart, TILE_WIDTH));
}

function readRow(image: DecodedPng, y: number, xs = COLUMN_CENTERS): string {
  return xs.map((x) => getNearestColorLetter(image, x, y)).join('');
}

function readColumn(image: DecodedPng, x: number, ys: number[]): string {
  return ys.map((y) => getNearestColorLetter(image, x, y)).join('');
}

/** A white chart whose last row is black, so that it has no repeat. */
function createMarkedChart(width: number, height: number): Chart {
  return createChartFromRows([...Array(height - 1).fill('A'.repeat(width)), 'B'.repeat(width)]);
}

describe('thread centers', () => {
  test.each(['pickup', 'pebble', 'warpFloat'])('%s shows each cell in its color', (weaveType) => {
    const image = renderTile(createChartFromRows(PATTERN_ROWS, { weaveType }));

    expect([12, 37, 62, 87].map((y) => readRow(image, y))).toEqual(PATTERN_ROWS);
  });

  test('supplementaryWeft shows each cell in its color', () => {
    const image = renderTile(createChartFromRows(PATTERN_ROWS, { weaveType: 'supplementaryWeft' }));

    expect([10, 30, 50, 70].map((y) => readRow(image, y))).toEqual(PATTERN_ROWS);
  });

  test('doubleWeave shows alternate rows half a cell to the right', () => {
    const image = renderTile(createChartFromRows(['ABCDEF', 'FEDCBA'], { weaveType: 'doubleWeave' }));

    expect(readRow(image, 15)).toBe('ABCDEF');
    expect(readRow(image, 45, [15, 25, 35, 45, 55, 65])).toBe('FFEEDD');
  });

  test('inkle shows heddled and open ends on alternate rows', () => {
    const image = renderTile(createChartFromRows(['ABCDEF'], { weaveType: 'inkle' }));

    expect(readRow(image, 30, [10, 25, 35, 50, 90])).toBe('AACCE');
    expect(readRow(image, 90, [30, 45, 55, 70, 110])).toBe('BBDDF');
  });

  test.each(WEAVE_TYPES)('%s shows a column override', (weaveType) => {
    const chart = createChartFromRows(['BBBBBB'], { weaveType, columnPalettes: { 2: [null, 2] } });

    expect(readRow(renderTile(chart), 15, [10, 50, 90])).toBe('BCB');
  });

  test('supplementaryWeft shows an override of the ground color', () => {
    const chart = createChartFromRows(['AAAAAA'], {
      weaveType: 'supplementaryWeft',
      columnPalettes: { 1: [3] },
    });

    expect(readRow(renderTile(chart), 10)).toBe('ADAAAA');
  });
});

describe('structure', () => {
  test('an inkle chart with pick-up is drawn as warp floats', () => {
    const [inklePng, warpFloatPng] = ['inkle', 'warpFloat'].map((weaveType) =>
      renderThumbnailPng(createChartFromRows(PATTERN_ROWS, { weaveType }), TILE_WIDTH),
    );

    expect(Buffer.compare(inklePng, warpFloatPng)).toBe(0);
  });

  test('a border of a supplementary weft band is drawn as warp, like a recolored ground', () => {
    const [borderPng, groundPng] = [
      createChartFromRows(['CABBAA', 'CAAAAA']),
      createChartFromRows(['AABBAA', 'AAAAAA'], { columnPalettes: { 0: [2] } }),
    ].map((chart) => renderThumbnailPng({ ...chart, weaveType: 'supplementaryWeft' }, TILE_WIDTH));

    expect(Buffer.compare(borderPng, groundPng)).toBe(0);
  });

  test.each([
    { area: 'solid', rows: ['CCCCCC', 'CCACCC', 'CCCCCC'], expectedColors: 'CAC' },
    { area: 'checkered', rows: ['CACACA', 'ACACAC', 'CACACA'], expectedColors: 'AAA' },
    { area: 'notched', rows: ['AAAAAA', 'CCACCC', 'CCCCCC'], expectedColors: 'AAA' },
  ])('a ground cell in a $area area of weft reads $expectedColors across', ({ rows, expectedColors }) => {
    const image = renderTile(createChartFromRows(['AAAAAA', ...rows], { weaveType: 'supplementaryWeft' }));

    expect(readRow(image, 50, [43, 50, 56])).toBe(expectedColors);
  });

  test('a float stays lit between its rows', () => {
    const image = renderTile(createChartFromRows(['AAAAAA', 'AAAAAA', 'AAAAAA', 'BBBBBB']));

    expect(image.getPixel(50, 50).r).toBeGreaterThan(220);
  });

  test('a one-color column sinks into shadow after every second row', () => {
    const image = renderTile(createChartFromRows(['AAAAAA']));

    expect(image.getPixel(50, 50).r).toBeLessThan(200);
  });
});

describe('tile', () => {
  test.each([
    [1, 1],
    [400, 1],
    [1, 2000],
    [20, 30],
    [20, 300],
    [400, 2000],
  ])('a change to the last row of a %i×%i chart changes its thumbnail', (width, height) => {
    const chart = createMarkedChart(width, height);
    const editedChart = { ...chart, cells: chart.cells.slice().fill(2, -width) };

    const comparison = Buffer.compare(
      renderThumbnailPng(chart, TILE_WIDTH),
      renderThumbnailPng(editedChart, TILE_WIDTH),
    );

    expect(comparison).not.toBe(0);
  });

  test('has the proportions 3:4', () => {
    expect(renderTile(createChartFromRows(PATTERN_ROWS))).toMatchObject({ width: 120, height: 160 });
  });

  test('repeats a short chart to its bottom edge', () => {
    const image = renderTile(createChartFromRows(['BBBBBB', 'CCCCCC']));

    expect(readColumn(image, 50, [12, 37, 62, 87, 112, 137])).toBe('BCBCBC');
  });

  test('shows a long chart with a short repeat at full width', () => {
    const image = renderTile(createChartFromRows(Array(75).fill(PATTERN_ROWS).flat()));

    expect(readRow(image, 12)).toBe('ABCDEF');
  });

  test('is transparent beside a narrowed band, whatever was rendered before', () => {
    renderTile(createChartFromRows(PATTERN_ROWS));

    expect(readRow(renderTile(createMarkedChart(20, 30)), 80, [5, 58, 115])).toBe('.A.');
  });

  test('draws cells under 4 pixels in their exact color', () => {
    const image = renderTile(createChartFromRows(['CD'.repeat(20)]));

    expect([image.getPixel(2, 0), image.getPixel(3, 0)]).toEqual([
      { r: 255, g: 0, b: 0, a: 1 },
      { r: 0, g: 255, b: 0, a: 1 },
    ]);
  });

  test('averages cells under 1 pixel', () => {
    const image = renderTile(createChartFromRows(['CCE'.repeat(120)]));

    expect(image.getPixel(60, 80)).toEqual({ r: 170, g: 0, b: 85, a: 1 });
  });

  test('rejects a width above the size of the surface', () => {
    expect(() => renderThumbnailPng(createChartFromRows(['A']), 961)).toThrow(RangeError);
  });
});

describe('overview', () => {
  test('shows each row once, in an equal share of its height', () => {
    const image = decodePng(renderThumbnailPng(createChartFromRows(PATTERN_ROWS), 120, 'overview'));

    expect(image.height).toBe(120);
    expect([15, 45, 75, 105].map((y) => readRow(image, y))).toEqual(PATTERN_ROWS);
  });

  test('stretches a 1×2000 chart to its full width', () => {
    const chart = createChartFromRows([...'C'.repeat(1000), ...'E'.repeat(1000)]);

    const image = decodePng(renderThumbnailPng(chart, 20, 'overview'));

    expect([0, 59, 60, 119].map((y) => readRow(image, y, [0, 19]))).toEqual(['CC', 'CC', 'EE', 'EE']);
  });
});
