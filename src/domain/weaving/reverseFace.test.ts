import { createChartFromRows, formatRows } from '@dev/testing/chartBuilders';
import { getDisplayedHexRows } from '@dev/testing/colorHelpers';

import { getReverseFace } from './reverseFace';

test.each(['pickup', 'pebble', 'doubleWeave'])(
  'the back of %s exchanges colors and is mirrored',
  (weaveType) => {
    const chart = createChartFromRows(['AAC', 'BAD', 'BBD'], { weaveType });

    expect(formatRows(getReverseFace(chart))).toEqual(['DBB', 'CBA', 'CAA']);
  },
);

test('a border column keeps its color', () => {
  expect(formatRows(getReverseFace(createChartFromRows(['CA', 'CB'])))).toEqual(['BC', 'AC']);
});

test('a third color in a column is backed by the most frequent one', () => {
  expect(formatRows(getReverseFace(createChartFromRows([...'BBBAAC'])))).toEqual([...'AAABBB']);
});

test('a column override shows on the mirrored column', () => {
  const chart = createChartFromRows(['AA', 'BB'], { columnPalettes: { 0: [null, 2] } });

  expect(getDisplayedHexRows(getReverseFace(chart))).toEqual([
    ['#000000', '#FF0000'],
    ['#FFFFFF', '#FFFFFF'],
  ]);
});

test('the back of an inkle band is its front, mirrored', () => {
  const chart = createChartFromRows(['ABC', 'ABC'], { weaveType: 'inkle' });

  expect(formatRows(getReverseFace(chart))).toEqual(['CBA', 'CBA']);
});

test.each(['warpFloat', 'supplementaryWeft', 'inkle'])(
  '%s with a picked-up pattern has no back',
  (weaveType) => {
    expect(getReverseFace(createChartFromRows(['AB', 'BA'], { weaveType }))).toBeNull();
  },
);
