import fc from 'fast-check';

import type { Chart } from '@/domain/chart/chart';
import { chartArbitrary } from '@dev/testing/chartArbitrary';
import { createChartFromRows } from '@dev/testing/chartBuilders';

import { findWarpFloats } from './floats';
import { checkWeaving } from './weavingCheck';

/** Builds a one-column chart from its cells, top to bottom. */
function createColumnChart(column: string, overrides: Partial<Chart> = {}): Chart {
  return createChartFromRows([...column], overrides);
}

describe('published case: norwegianpickupbandweaving.com/2015/05/12/pattern-design-basics/', () => {
  test('a pick-up float of 5 rows passes', () => {
    expect(checkWeaving(createColumnChart('ABBBBBA'))).toEqual([]);
  });

  test('a pick-up float of 6 rows is flagged', () => {
    expect(checkWeaving(createColumnChart('ABBBBBBA'))).toEqual([
      {
        kind: 'warpFloat',
        paletteIndex: 1,
        region: { rowIndex: 1, columnIndex: 0, rowCount: 6, columnCount: 1 },
      },
    ]);
  });
});

describe('warp floats', () => {
  test('a float across the repeat seam is one finding', () => {
    expect(checkWeaving(createColumnChart('BBBBABB'))).toMatchObject([
      { region: { rowIndex: 5, rowCount: 6 } },
    ]);
  });

  test('a float that starts at the first row is found', () => {
    expect(checkWeaving(createColumnChart('BBBBBBA'))).toMatchObject([
      { region: { rowIndex: 0, rowCount: 6 } },
    ]);
  });

  test('a border column has no float', () => {
    expect(checkWeaving(createColumnChart('BBBBBBBB'))).toEqual([]);
  });

  test('a column that an override reduces to one color is a border', () => {
    expect(checkWeaving(createColumnChart('ABBBBBBA', { columnPalettes: { 0: [1] } }))).toEqual([]);
  });

  test('pebble weave flags a float of 4 rows and not one of 3', () => {
    const chart = createColumnChart('BBBBAAABBBAA', { weaveType: 'pebble' });

    expect(checkWeaving(chart)).toMatchObject([{ region: { rowIndex: 0, rowCount: 4 } }]);
  });

  test('chart.floatLimit replaces the default limit', () => {
    expect(checkWeaving(createColumnChart('ABBBBBBA', { floatLimit: 6 }))).toEqual([]);
  });

  test('double weave has no floats, even with a stored limit', () => {
    expect(checkWeaving(createColumnChart('ABBBBBBA', { weaveType: 'doubleWeave', floatLimit: 2 }))).toEqual(
      [],
    );
  });

  test('inkle with pick-up is checked as warpFloat', () => {
    const chart = createColumnChart('ABBBBBBA', { weaveType: 'inkle' });

    expect(checkWeaving(chart)).toMatchObject([{ kind: 'warpFloat' }]);
  });

  test('moving the first row to the end changes no float length', () => {
    const getFloatLengths = (chart: Chart) =>
      findWarpFloats(chart, 1)
        .map(({ region }) => `${region.columnIndex}:${region.rowCount}`)
        .sort();

    fc.assert(
      fc.property(chartArbitrary, (chart) => {
        const cells = Uint8Array.of(...chart.cells.slice(chart.width), ...chart.cells.slice(0, chart.width));

        expect(getFloatLengths({ ...chart, cells })).toEqual(getFloatLengths(chart));
      }),
    );
  });
});

describe('supplementary weft', () => {
  const checkRows = (rows: string[], overrides: Partial<Chart> = {}) =>
    checkWeaving(createChartFromRows(rows, { weaveType: 'supplementaryWeft', ...overrides }));

  test('a weft float of 6 columns is flagged and one of 5 is not', () => {
    expect(checkRows(['AAAAAAA', 'ABBBBBA', 'ABBBBBB'])).toEqual([
      {
        kind: 'weftFloat',
        paletteIndex: 1,
        region: { rowIndex: 2, columnIndex: 1, rowCount: 1, columnCount: 6 },
      },
    ]);
  });

  test('a border in the weft color does not lengthen a float', () => {
    expect(checkRows(['BBAAAAA', 'BBBBBBB'])).toEqual([]);
  });

  test('a ground recolored by column overrides is not a float', () => {
    expect(checkRows(['AA', 'BC'], { floatLimit: 1, columnPalettes: { 0: [3], 1: [3] } })).toEqual([]);
  });

  test('a column may show more than two colors', () => {
    expect(checkRows(['A', 'B', 'C'])).toEqual([]);
  });
});

test('a column with three colors is flagged', () => {
  expect(checkWeaving(createChartFromRows(['AA', 'BB', 'AC']))).toEqual([
    {
      kind: 'excessColors',
      paletteIndices: [0, 1, 2],
      region: { rowIndex: 0, columnIndex: 1, rowCount: 3, columnCount: 1 },
    },
  ]);
});

describe('row count', () => {
  test('pebble weave flags the rows after the last multiple of four', () => {
    expect(checkWeaving(createColumnChart('ABABAB', { weaveType: 'pebble' }))).toEqual([
      {
        kind: 'rowCount',
        cycleRowCount: 4,
        region: { rowIndex: 4, columnIndex: 0, rowCount: 2, columnCount: 1 },
      },
    ]);
  });

  test('double weave flags an odd row count', () => {
    const chart = createColumnChart('ABA', { weaveType: 'doubleWeave' });

    expect(checkWeaving(chart)).toMatchObject([{ kind: 'rowCount', cycleRowCount: 2 }]);
  });

  test('the incomplete cycle of a bottom-up chart is at its top', () => {
    const chart = createColumnChart('ABABAB', { weaveType: 'pebble', rowDirection: 'bottomUp' });

    expect(checkWeaving(chart)).toMatchObject([{ region: { rowIndex: 0, rowCount: 2 } }]);
  });
});
