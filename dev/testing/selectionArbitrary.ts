import fc from 'fast-check';

import type { Chart } from '@/domain/chart/chart';
import type { Selection } from '@/domain/chart/selection';

import { chartArbitrary } from './chartArbitrary';

/** A chart with one of its selections, which may wrap past the bottom edge. */
export const selectedChartArbitrary: fc.Arbitrary<{ chart: Chart; selection: Selection }> =
  chartArbitrary.chain((chart) =>
    fc
      .record({
        rowIndex: fc.nat(chart.height - 1),
        rowCount: fc.integer({ min: 1, max: chart.height }),
        columnIndices: fc.tuple(fc.nat(chart.width - 1), fc.nat(chart.width - 1)),
      })
      .map(({ rowIndex, rowCount, columnIndices }) => {
        const columnIndex = Math.min(...columnIndices);
        const columnCount = Math.max(...columnIndices) - columnIndex + 1;
        return { chart, selection: { rowIndex, columnIndex, rowCount, columnCount } };
      }),
  );
