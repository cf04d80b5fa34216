import fc from 'fast-check';

import { chartArbitrary } from '@dev/testing/chartArbitrary';
import { createChartFromRows, formatRows } from '@dev/testing/chartBuilders';
import { createSequentialPalette, getDisplayedHexRows } from '@dev/testing/colorHelpers';

import {
  addColor,
  isColorInUse,
  PaletteSizeError,
  removeColor,
  setColorHex,
  setYarnName,
  suggestHex,
} from './paletteEdits';

const namedChart = createChartFromRows(['A'], { palette: [{ hex: '#FFFFFF', yarnName: 'Ecru' }] });

test('setColorHex keeps the yarn name', () => {
  expect(setColorHex(namedChart, 0, '#1A2B3C').palette).toEqual([{ hex: '#1A2B3C', yarnName: 'Ecru' }]);
});

test('setYarnName trims the name', () => {
  expect(setYarnName(namedChart, 0, ' Linen ').palette).toEqual([{ hex: '#FFFFFF', yarnName: 'Linen' }]);
});

test('setYarnName removes the key for a blank name', () => {
  expect(setYarnName(namedChart, 0, '  ').palette).toStrictEqual([{ hex: '#FFFFFF' }]);
});

test('suggestHex fills a palette with 32 distinct colors', () => {
  let chart = namedChart;

  while (chart.palette.length < 32) chart = addColor(chart, suggestHex(chart.palette));

  expect(new Set(chart.palette.map(({ hex }) => hex)).size).toBe(32);
});

test('addColor refuses a 33rd color', () => {
  const chart = createChartFromRows(['A'], { palette: createSequentialPalette(32) });

  expect(() => addColor(chart, '#1A2B3C')).toThrow(new PaletteSizeError(33));
});

test('isColorInUse counts cells and override targets', () => {
  const chart = createChartFromRows(['AB'], { columnPalettes: { 0: [2] } });

  expect([0, 1, 2, 3].map((index) => isColorInUse(chart, index))).toEqual([true, true, true, false]);
});

describe('removeColor', () => {
  test('replaces the cells of the color and lowers the indices after it', () => {
    const chart = removeColor(createChartFromRows(['ABCD']), 1, 3);

    expect(formatRows(chart)).toEqual(['ACBC']);
    expect(chart.palette).toEqual([{ hex: '#FFFFFF' }, { hex: '#FF0000' }, { hex: '#00FF00' }]);
  });

  test('points an override of the removed color at the replacement', () => {
    const chart = createChartFromRows(['AA'], { columnPalettes: { 1: [1] } });

    expect(removeColor(chart, 1, 3).columnPalettes).toEqual({ 1: [2, null, null] });
  });

  test('removes an override that would display its own index', () => {
    const chart = createChartFromRows(['AA'], { columnPalettes: { 1: [1] } });

    expect(removeColor(chart, 1, 0).columnPalettes).toEqual({});
  });

  test('keeps an override that no cell uses yet', () => {
    const chart = createChartFromRows(['A'], { columnPalettes: { 0: [null, null, 3] } });

    expect(removeColor(chart, 1, 0).columnPalettes).toEqual({ 0: [null, 2, null] });
  });

  test('removes the overrides of an unused color with it', () => {
    const chart = createChartFromRows(['A'], { columnPalettes: { 0: [null, 3] } });

    expect(removeColor(chart, 1, null).columnPalettes).toEqual({});
  });

  test('refuses the only color', () => {
    expect(() => removeColor(namedChart, 0, 0)).toThrow(PaletteSizeError);
  });

  test.each([1, 4, null])('refuses replacementIndex %s for a color in use', (replacementIndex) => {
    expect(() => removeColor(createChartFromRows(['AB']), 1, replacementIndex)).toThrow('replacementIndex');
  });

  test('changes exactly the cells that displayed the removed color', () => {
    fc.assert(
      fc.property(chartArbitrary, fc.nat(), fc.nat(), (randomChart, firstSeed, secondSeed) => {
        const palette = createSequentialPalette(randomChart.palette.length);
        const chart = { ...randomChart, palette };
        const removedIndex = firstSeed % palette.length;
        const replacementIndex = secondSeed % palette.length;
        fc.pre(removedIndex !== replacementIndex);
        const expectedRows = getDisplayedHexRows(chart).map((row) =>
          row.map((hex) => (hex === palette[removedIndex].hex ? palette[replacementIndex].hex : hex)),
        );

        expect(getDisplayedHexRows(removeColor(chart, removedIndex, replacementIndex))).toEqual(expectedRows);
      }),
    );
  });
});
