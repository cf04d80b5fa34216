import fc from 'fast-check';

import { DEFAULT_WARP_PLAN_INPUTS } from '@/domain/weaving/warpPlanInputs';
import { chartArbitrary } from '@dev/testing/chartArbitrary';
import { createChartFromRows } from '@dev/testing/chartBuilders';

import { parseChartFile, serializeChartFile } from './chartFile';
import { FormatError, type FormatProblem } from './formatError';

const CHART_JSON = {
  name: 'Fern',
  width: 2,
  height: 1,
  weaveType: 'pickup',
  cells: 'AAE=',
  palette: [
    { index: 0, hex: '#FFFFFF' },
    { index: 1, hex: '#000000' },
  ],
  columnPalettes: {},
  guides: { enabled: false, spacing: 5, offset: 0 },
};

function createFileText(overrides: object): string {
  return JSON.stringify({ format: 'bandchart', version: 1, chart: { ...CHART_JSON, ...overrides } });
}

test('a chart with default options is written with exactly the keys of version 1', () => {
  const chart = createChartFromRows(['AB'], { palette: [{ hex: '#FFFFFF' }, { hex: '#000000' }] });

  const text = serializeChartFile({ name: 'Fern', chart, thumbnailBase64: 'UE5H' });

  expect(JSON.parse(text)).toStrictEqual({
    format: 'bandchart',
    version: 1,
    chart: CHART_JSON,
    thumbnail: 'UE5H',
  });
});

test('random charts and names round-trip', () => {
  const nameArbitrary = fc.string({ unit: 'grapheme-composite', maxLength: 78 }).map((text) => `"${text}"`);

  fc.assert(
    fc.property(nameArbitrary, chartArbitrary, (name, chart) => {
      expect(parseChartFile(serializeChartFile({ name, chart }))).toEqual({ name, chart });
    }),
  );
});

test('options and yarn names round-trip', () => {
  const chart = createChartFromRows(['A'], {
    palette: [{ hex: '#B3261E', yarnName: 'Madder 8/2' }],
    rowDirection: 'bottomUp',
    hasOffsetRows: true,
    floatLimit: 7,
    warpPlanInputs: DEFAULT_WARP_PLAN_INPUTS.inch,
  });

  expect(parseChartFile(serializeChartFile({ name: 'Fern', chart })).chart).toEqual(chart);
});

test('palette entries are placed by their index, in any order', () => {
  const text = createFileText({
    palette: [
      { index: 1, hex: '#000000' },
      { index: 0, hex: '#FFFFFF' },
    ],
  });

  expect(parseChartFile(text).chart.palette).toEqual([{ hex: '#FFFFFF' }, { hex: '#000000' }]);
});

test('a line break or a tab in a name becomes a space', () => {
  expect(parseChartFile(createFileText({ name: 'Fern\r\nand\tmoss' })).name).toBe('Fern and moss');
});

test('a name over 80 characters is shortened', () => {
  expect(parseChartFile(createFileText({ name: '🧶'.repeat(81) })).name).toBe('🧶'.repeat(80));
});

test.each<[object, FormatProblem]>([
  [{ name: ' ' }, { type: 'invalidField', fieldPath: 'chart.name' }],
  [{ width: 1.5 }, { type: 'invalidField', fieldPath: 'chart.width' }],
  [{ weaveType: 'tablet' }, { type: 'invalidField', fieldPath: 'chart.weaveType' }],
  [
    { guides: { enabled: true, spacing: 0, offset: 0 } },
    { type: 'invalidField', fieldPath: 'chart.guides.spacing' },
  ],
  [{ height: 2001 }, { type: 'invalidSize', width: 2, height: 2001 }],
  [{ width: 0 }, { type: 'invalidSize', width: 0, height: 1 }],
  [{ cells: 'AAEB' }, { type: 'cellCountMismatch', expectedCount: 2, actualCount: 3 }],
  [{ cells: 'AAI=' }, { type: 'cellOutsidePalette', rowNumber: 1, columnNumber: 2 }],
  [{ palette: [] }, { type: 'invalidPaletteSize', colorCount: 0 }],
  [{ palette: [{ index: 1, hex: '#FFFFFF' }] }, { type: 'invalidPaletteIndices' }],
  [{ palette: [{ index: 0, hex: '#12GG34' }] }, { type: 'invalidHex', hex: '#12GG34' }],
  [{ columnPalettes: { '-1': [1] } }, { type: 'overrideOutsideChart', width: 2 }],
  [{ columnPalettes: { 1: [2] } }, { type: 'overrideOutsidePalette', columnNumber: 2 }],
])('%j is refused as %j', (overrides, expectedProblem) => {
  expect(() => parseChartFile(createFileText(overrides))).toThrow(new FormatError(expectedProblem));
});

describe('a mutated file is refused with a FormatError or parses to a valid chart', () => {
  function expectRefusalOrValidChart(text: string): void {
    let namedChart;
    try {
      namedChart = parseChartFile(text);
    } catch (error) {
      expect(error).toBeInstanceOf(FormatError);
      return;
    }
    const { cells, width, height, palette } = namedChart.chart;
    expect(cells).toHaveLength(width * height);
    expect(Math.max(...cells)).toBeLessThan(palette.length);
    expect(parseChartFile(serializeChartFile(namedChart))).toEqual(namedChart);
  }

  test('when characters are replaced, inserted or removed', () => {
    const text = createFileText({ columnPalettes: { 1: [null, 0] } });

    fc.assert(
      fc.property(
        fc.nat(text.length),
        fc.nat(3),
        fc.string({ maxLength: 2 }),
        (offset, removedCount, insertedText) =>
          expectRefusalOrValidChart(text.slice(0, offset) + insertedText + text.slice(offset + removedCount)),
      ),
      { numRuns: 3000 },
    );
  });

  test('when a key holds any other JSON value', () => {
    const keys = [
      ...Object.keys(CHART_JSON),
      'rowDirection',
      'hasOffsetRows',
      'floatLimit',
      'warpPlanInputs',
    ];

    fc.assert(
      fc.property(fc.constantFrom(...keys), fc.jsonValue(), (key, value) =>
        expectRefusalOrValidChart(createFileText({ [key]: value })),
      ),
      { numRuns: 3000 },
    );
  });
});
