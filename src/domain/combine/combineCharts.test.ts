import fc from 'fast-check';

import { ChartSizeError, createChart, type Chart } from '@/domain/chart/chart';
import { PaletteSizeError } from '@/domain/colors/paletteEdits';
import { parseChartFile, serializeChartFile } from '@/domain/formats/chartFile';
import { sliceColumns } from '@/domain/lines/spliceLines';
import { chartArbitrary } from '@dev/testing/chartArbitrary';
import { createChartFromRows, formatRows, TEST_PALETTE } from '@dev/testing/chartBuilders';
import {
  createMulticolorChart,
  createSequentialPalette,
  getDisplayedHexRows,
} from '@dev/testing/colorHelpers';

import { combineCharts, WidthMismatchError } from './combineCharts';

/**
 * The palettes share and repeat hex values, which independent random ones almost never do. Unused entries
 * starting at `firstUnusedRgb` take some merged palettes past the size limit.
 */
function createOverlappingChartArbitrary(firstUnusedRgb: number): fc.Arbitrary<Chart> {
  const colorsArbitrary = fc.array(fc.constantFrom(...TEST_PALETTE), { minLength: 8, maxLength: 8 });
  return fc.tuple(chartArbitrary, colorsArbitrary, fc.boolean()).map(([chart, colors, isFull]) => {
    const usedColors = colors.slice(0, chart.palette.length);
    const unusedColors = createSequentialPalette(isFull ? 32 - usedColors.length : 0, firstUnusedRgb);
    return { ...chart, palette: [...usedColors, ...unusedColors] };
  });
}

const chartPairArbitrary = fc.tuple(
  createOverlappingChartArbitrary(0x100),
  createOverlappingChartArbitrary(0x200),
);

test('stackRows keeps every displayed color across different palettes and overrides', () => {
  fc.assert(
    fc.property(chartPairArbitrary, (charts) => {
      const endIndex = Math.min(charts[0].width, charts[1].width);
      const [first, second] = charts.map((chart) => ({
        ...chart,
        ...sliceColumns(chart, { startIndex: 0, endIndex }),
      }));

      const rows = getDisplayedHexRows(combineCharts(first, second, 'stackRows'));

      expect(rows).toEqual([...getDisplayedHexRows(first), ...getDisplayedHexRows(second)]);
    }),
    { numRuns: 1000 },
  );
});

test('sideBySide keeps every displayed color across different palettes and overrides', () => {
  fc.assert(
    fc.property(chartPairArbitrary, ([first, second]) => {
      const rows = getDisplayedHexRows(combineCharts(first, second, 'sideBySide'));

      const leftRows = rows.slice(0, first.height).map((row) => row.slice(0, first.width));
      const rightRows = rows.slice(0, second.height).map((row) => row.slice(first.width));
      expect(leftRows).toEqual(getDisplayedHexRows(first));
      expect(rightRows).toEqual(getDisplayedHexRows(second));
    }),
    { numRuns: 1000 },
  );
});

test.each([
  [['BB'], ['C', 'D'], ['BBC', 'AAD']],
  [['C', 'D'], ['BB'], ['CBB', 'DAA']],
])('sideBySide pads the shorter of %j and %j at the bottom with index 0', (firstRows, secondRows, rows) => {
  const chart = combineCharts(createChartFromRows(firstRows), createChartFromRows(secondRows), 'sideBySide');

  expect(formatRows(chart)).toEqual(rows);
});

test("the padding under the second chart has the first chart's palette index 0", () => {
  const second = createChartFromRows(['A'], { palette: [{ hex: '#1A2B3C' }] });

  const chart = combineCharts(createChartFromRows(['B', 'B']), second, 'sideBySide');

  expect(getDisplayedHexRows(chart)[1]).toEqual(['#000000', '#FFFFFF']);
});

test("the padding displays its column's override of palette index 0", () => {
  const second = createChartFromRows(['AA'], { columnPalettes: { 1: [2] } });

  const chart = combineCharts(createChartFromRows(['B', 'B']), second, 'sideBySide');

  expect(getDisplayedHexRows(chart)[1]).toEqual(['#000000', '#FFFFFF', '#FF0000']);
});

test('a combined chart is valid in the chart file format', () => {
  fc.assert(
    fc.property(chartPairArbitrary, ([first, second]) => {
      const chart = combineCharts(first, second, 'sideBySide');

      expect(parseChartFile(serializeChartFile({ name: 'Band', chart })).chart).toEqual(chart);
    }),
  );
});

test('palettes merge by hex and keep the first yarn name of each', () => {
  const first = createChartFromRows(['AB'], {
    palette: [{ hex: '#111111', yarnName: 'Coal' }, { hex: '#222222' }],
  });
  const second = createChartFromRows(['AB'], {
    palette: [{ hex: '#333333' }, { hex: '#222222', yarnName: 'Slate' }, { hex: '#111111', yarnName: 'Jet' }],
  });

  expect(combineCharts(first, second, 'stackRows').palette).toEqual([
    { hex: '#111111', yarnName: 'Coal' },
    { hex: '#222222', yarnName: 'Slate' },
    { hex: '#333333' },
  ]);
});

test('sideBySide keeps the overrides of both charts', () => {
  const first = createChartFromRows(['AA'], { columnPalettes: { 0: [2] } });
  const second = createChartFromRows(['BB'], { columnPalettes: { 1: [null, 3] } });

  expect(combineCharts(first, second, 'sideBySide').columnPalettes).toEqual({
    0: [2, null, null, null],
    3: [null, 3, null, null],
  });
});

test('a chart stacked on itself keeps its cells and overrides', () => {
  const source = createChartFromRows(['AB'], { columnPalettes: { 0: [2] } });

  const chart = combineCharts(source, source, 'stackRows');

  expect(formatRows(chart)).toEqual(['AB', 'AB']);
  expect(chart.columnPalettes).toEqual({ 0: [2, null, null, null] });
});

test('stackRows resolves only the conflicting override into the cells', () => {
  const first = createChartFromRows(['A', 'B'], { columnPalettes: { 0: [2, 3] } });

  const chart = combineCharts(first, createChartFromRows(['A']), 'stackRows');

  expect(formatRows(chart)).toEqual(['C', 'B', 'A']);
  expect(chart.columnPalettes).toEqual({ 0: [null, 3, null, null] });
});

test('the weave type and the guidelines come from the first chart', () => {
  const guides = { enabled: true, spacing: 3, offset: 1 };
  const first = createChartFromRows(['AB'], { weaveType: 'pebble', guides });

  const chart = combineCharts(first, createChartFromRows(['AB']), 'stackRows');

  expect(chart).toMatchObject({ weaveType: 'pebble', guides });
});

test('stackRows refuses different widths', () => {
  const [first, second] = [createChartFromRows(['AB']), createChartFromRows(['ABC'])];

  expect(() => combineCharts(first, second, 'stackRows')).toThrow(new WidthMismatchError(2, 3));
});

test.each([
  ['stackRows', { width: 201, height: 2002 }],
  ['sideBySide', { width: 402, height: 1001 }],
] as const)('%s refuses a result past the size limit, with its size', (layout, size) => {
  const chart = createChart({ width: 201, height: 1001 }, 'pickup');

  expect(() => combineCharts(chart, chart, layout)).toThrow(new ChartSizeError(size));
});

test('33 displayed colors are refused, with the count', () => {
  const [first, second] = [createMulticolorChart(17, 0x100), createMulticolorChart(16, 0x200)];

  expect(() => combineCharts(first, second, 'stackRows')).toThrow(new PaletteSizeError(33));
});

describe('with 32 displayed colors and an undisplayed palette index 0', () => {
  const first = createChartFromRows(['B']);
  const second = createMulticolorChart(31, 0x200);

  test('stackRows drops the undisplayed entries', () => {
    expect(combineCharts(first, second, 'stackRows').palette).toEqual([
      { hex: '#000000' },
      ...second.palette,
    ]);
  });

  test('sideBySide counts the padding as a 33rd color', () => {
    expect(() => combineCharts(first, second, 'sideBySide')).toThrow(new PaletteSizeError(33));
  });
});
