import fc from 'fast-check';

import type { Chart } from '@/domain/chart/chart';
import { getChangedRowRanges } from '@/domain/chart/chartEdit';
import type { Selection } from '@/domain/chart/selection';
import { applyPatch, createInversePatch } from '@/domain/history/chartPatch';
import { selectedChartArbitrary } from '@dev/testing/selectionArbitrary';

import { copyMotif } from './motif';
import { NUDGE_DIRECTIONS, NUDGE_STEPS, canNudge, nudgeRegion, type NudgeDirection } from './nudge';

const OPPOSITE_DIRECTIONS = { up: 'down', down: 'up', left: 'right', right: 'left' } as const;

function applyNudge(...parameters: Parameters<typeof nudgeRegion>) {
  const result = nudgeRegion(...parameters);
  if (!result) throw new Error(`nudgeRegion refused direction "${parameters[2]}"`);
  return result;
}

const nudgeArbitrary = fc
  .tuple(
    selectedChartArbitrary,
    fc.constantFrom(...NUDGE_DIRECTIONS),
    fc.record({ step: fc.constantFrom(...NUDGE_STEPS), isWrapEnabled: fc.boolean() }),
  )
  .filter(([{ chart, selection }, direction, options]) => canNudge(chart, selection, direction, options))
  .map(([{ chart, selection }, direction, options]) => ({
    chart,
    selection,
    direction,
    options,
    result: applyNudge(chart, selection, direction, options),
  }));

function countPaletteIndices({ palette, cells }: Chart): number[] {
  return palette.map((_, paletteIndex) => cells.filter((cell) => cell === paletteIndex).length);
}

function findChangedCells(chart: Chart, editedChart: Chart) {
  return Array.from(chart.cells.keys())
    .filter((index) => chart.cells[index] !== editedChart.cells[index])
    .map((index) => ({ rowIndex: Math.floor(index / chart.width), columnIndex: index % chart.width }));
}

/** The result may start above row index 0 or end below the last row; its rows wrap. */
function extendSelection(selection: Selection, direction: NudgeDirection, lineCount: number): Selection {
  const isVertical = direction === 'up' || direction === 'down';
  return {
    rowIndex: selection.rowIndex - (direction === 'up' ? lineCount : 0),
    columnIndex: selection.columnIndex - (direction === 'left' ? lineCount : 0),
    rowCount: selection.rowCount + (isVertical ? lineCount : 0),
    columnCount: selection.columnCount + (isVertical ? 0 : lineCount),
  };
}

test('a nudge keeps the count of every palette index', () => {
  fc.assert(
    fc.property(nudgeArbitrary, ({ chart, result }) => {
      expect(countPaletteIndices(result.edit.chart)).toEqual(countPaletteIndices(chart));
    }),
  );
});

test('the opposite nudge restores the cells and the selection', () => {
  fc.assert(
    fc.property(nudgeArbitrary, ({ chart, selection, direction, options, result }) => {
      // Returning to a position that spans the edge requires wrap.
      const isWrapEnabled = options.isWrapEnabled || selection.rowIndex + selection.rowCount > chart.height;

      const reversal = applyNudge(result.edit.chart, result.selection, OPPOSITE_DIRECTIONS[direction], {
        ...options,
        isWrapEnabled,
      });

      expect(reversal.edit.chart).toEqual(chart);
      expect(reversal.selection).toEqual(selection);
    }),
  );
});

test('no cell outside the selection and the displaced lines changes', () => {
  fc.assert(
    fc.property(nudgeArbitrary, ({ chart, selection, direction, options, result }) => {
      const region = extendSelection(selection, direction, options.step);

      const outsideCells = findChangedCells(chart, result.edit.chart).filter(({ rowIndex, columnIndex }) => {
        const rowOffset = (rowIndex - region.rowIndex + chart.height) % chart.height;
        const columnOffset = columnIndex - region.columnIndex;
        return rowOffset >= region.rowCount || columnOffset < 0 || columnOffset >= region.columnCount;
      });

      expect(outsideCells).toEqual([]);
    }),
  );
});

test('every changed cell is inside changedRowRanges', () => {
  fc.assert(
    fc.property(nudgeArbitrary, ({ chart, result }) => {
      const rowRanges = getChangedRowRanges(result.edit);

      const outsideCells = findChangedCells(chart, result.edit.chart).filter(({ rowIndex }) =>
        rowRanges.every(({ startIndex, endIndex }) => rowIndex < startIndex || rowIndex >= endIndex),
      );

      expect(outsideCells).toEqual([]);
    }),
  );
});

test('a selection that moves still holds the same cells', () => {
  fc.assert(
    fc.property(nudgeArbitrary, ({ chart, selection, result }) => {
      fc.pre(result.selection !== selection);

      expect(copyMotif(result.edit.chart, result.selection)).toEqual(copyMotif(chart, selection));
    }),
  );
});

test('undoing a nudge restores the chart', () => {
  fc.assert(
    fc.property(nudgeArbitrary, ({ chart, result }) => {
      const undoPatch = createInversePatch(chart, result.edit);

      expect(applyPatch(result.edit.chart, undoPatch).edit.chart).toEqual(chart);
    }),
  );
});
