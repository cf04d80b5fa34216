import fc from 'fast-check';

import { chartArbitrary, hexArbitrary } from '@dev/testing/chartArbitrary';
import { createChartFromRows } from '@dev/testing/chartBuilders';
import {
  createMulticolorChart,
  createSequentialPalette,
  getDisplayedHexRows,
} from '@dev/testing/colorHelpers';

import { resetColumnColors, setColumnHex } from './columnColors';
import { PaletteSizeError } from './paletteEdits';

const FIRST_TWO_COLUMNS = { startIndex: 0, endIndex: 2 };

describe('setColumnHex', () => {
  test('adds a palette entry for a new hex', () => {
    const chart = setColumnHex(createChartFromRows(['BBB']), FIRST_TWO_COLUMNS, 1, '#1A2B3C');

    expect(chart.palette[4]).toEqual({ hex: '#1A2B3C' });
    expect(chart.columnPalettes).toStrictEqual({ 0: [null, 4], 1: [null, 4] });
  });

  test('reuses the palette entry with the same hex', () => {
    const chart = setColumnHex(createChartFromRows(['BBB']), FIRST_TWO_COLUMNS, 1, '#FF0000');

    expect(chart.palette).toHaveLength(4);
    expect(chart.columnPalettes).toEqual({ 0: [null, 2], 1: [null, 2] });
  });

  test('edits in place an entry that only those overrides use', () => {
    const sourceChart = createChartFromRows(['AAA'], { columnPalettes: { 0: [3], 1: [3] } });

    const chart = setColumnHex(sourceChart, FIRST_TWO_COLUMNS, 0, '#1A2B3C');

    expect(chart.palette.map(({ hex }) => hex)).toEqual(['#FFFFFF', '#000000', '#FF0000', '#1A2B3C']);
  });

  test('does not edit an entry that the override of another column uses', () => {
    const sourceChart = createChartFromRows(['AAA'], { columnPalettes: { 0: [3], 2: [3] } });

    const chart = setColumnHex(sourceChart, FIRST_TWO_COLUMNS, 0, '#1A2B3C');

    expect(getDisplayedHexRows(chart)).toEqual([['#1A2B3C', '#1A2B3C', '#00FF00']]);
  });

  test('does not edit an entry that a cell stores', () => {
    const sourceChart = createChartFromRows(['ADA'], { columnPalettes: { 0: [3] } });

    const chart = setColumnHex(sourceChart, FIRST_TWO_COLUMNS, 0, '#1A2B3C');

    expect(getDisplayedHexRows(chart)).toEqual([['#1A2B3C', '#00FF00', '#FFFFFF']]);
  });

  test("removes the override when the hex is the color's own", () => {
    const sourceChart = createChartFromRows(['AAA'], { columnPalettes: { 0: [3] } });

    expect(setColumnHex(sourceChart, FIRST_TWO_COLUMNS, 0, '#FFFFFF').columnPalettes).toEqual({});
  });

  test('refuses a new hex with 32 colors in use', () => {
    const chart = createMulticolorChart(32);

    expect(() => setColumnHex(chart, { startIndex: 0, endIndex: 1 }, 0, '#1A2B3C')).toThrow(PaletteSizeError);
  });

  test('overwrites the last unused entry of a full palette', () => {
    const palette = createSequentialPalette(32).map((color) => ({ ...color, yarnName: 'Wool' }));
    const sourceChart = createChartFromRows(['AAA'], { palette, columnPalettes: { 2: [31] } });

    const chart = setColumnHex(sourceChart, FIRST_TWO_COLUMNS, 0, '#1A2B3C');

    expect(chart.palette.slice(30)).toEqual([{ hex: '#1A2B3C' }, { hex: '#00001F', yarnName: 'Wool' }]);
    expect(chart.columnPalettes).toEqual({ 0: [30], 1: [30], 2: [31] });
  });

  test('accepts an existing hex when the palette is full', () => {
    const chart = createChartFromRows(['AAA'], { palette: createSequentialPalette(32) });

    expect(setColumnHex(chart, FIRST_TWO_COLUMNS, 0, '#00001F').columnPalettes).toEqual({ 0: [31], 1: [31] });
  });

  test('changes exactly the cells of that palette index in those columns', () => {
    fc.assert(
      fc.property(chartArbitrary, hexArbitrary, fc.nat(), (chart, hex, seed) => {
        const endIndex = (seed % chart.width) + 1;
        const paletteIndex = chart.cells[0];
        const expectedRows = getDisplayedHexRows(chart).map((row, rowIndex) =>
          row.map((previousHex, columnIndex) => {
            const storedIndex = chart.cells[rowIndex * chart.width + columnIndex];
            return columnIndex < endIndex && storedIndex === paletteIndex ? hex : previousHex;
          }),
        );

        const nextChart = setColumnHex(chart, { startIndex: 0, endIndex }, paletteIndex, hex);

        expect(getDisplayedHexRows(nextChart)).toEqual(expectedRows);
      }),
    );
  });
});

test('resetColumnColors removes only the overrides in the range', () => {
  const chart = createChartFromRows(['AAA'], { columnPalettes: { 1: [2, 3], 2: [3] } });

  expect(resetColumnColors(chart, FIRST_TWO_COLUMNS).columnPalettes).toEqual({ 2: [3] });
});
