import fc from 'fast-check';

import type { Selection } from '@/domain/chart/selection';
import { createRegion, TEST_CELL_AREA, TEST_GRID, TEST_VIEWPORT } from '@dev/testing/canvasScenes';
import { createChartFromRows } from '@dev/testing/chartBuilders';

import { containsCell, getCellAtPoint } from './chartGrid';
import type { Point } from './geometry';
import { extendStroke, getBrushColorSpans, traceSegment } from './stroke';

const PLAIN_BRUSH = { isMirrorPaintEnabled: false, isColumnPaintEnabled: false };

function traceTestSegment(start: Point, end: Point, viewport = TEST_VIEWPORT): Selection[] {
  return traceSegment(TEST_GRID, viewport, TEST_CELL_AREA, start, end);
}

describe('traceSegment', () => {
  test('returns the crossed cells of each row', () => {
    expect(traceTestSegment({ x: 105, y: 105 }, { x: 145, y: 115 })).toEqual([
      createRegion(0, 0, 1, 3),
      createRegion(1, 2, 1, 3),
    ]);
  });

  test('returns only the diagonal cells of a segment through their corners', () => {
    expect(traceTestSegment({ x: 105, y: 115 }, { x: 115, y: 105 })).toEqual([
      createRegion(0, 1, 1, 1),
      createRegion(1, 0, 1, 1),
    ]);
  });

  test('omits the cells that are scrolled under a header', () => {
    const scrolledViewport = { ...TEST_VIEWPORT, x: 0 };

    expect(traceTestSegment({ x: 115, y: 105 }, { x: 20, y: 105 }, scrolledViewport)).toEqual([
      createRegion(0, 10, 1, 2),
    ]);
  });

  test('includes the cell under every point of the segment', () => {
    const pointArbitrary = fc
      .record({ x: fc.integer({ min: 100, max: 398 }), y: fc.integer({ min: 100, max: 498 }) })
      .map(({ x, y }) => ({ x: x + 0.05, y: y + 0.05 }));
    fc.assert(
      fc.property(
        pointArbitrary,
        pointArbitrary,
        fc.nat(10),
        fc.boolean(),
        (start, end, tenths, hasOffsetRows) => {
          const grid = { ...TEST_GRID, hasOffsetRows };
          const point = {
            x: start.x + ((end.x - start.x) * tenths) / 10,
            y: start.y + ((end.y - start.y) * tenths) / 10,
          };
          const cell = getCellAtPoint(grid, TEST_VIEWPORT, point);
          fc.pre(containsCell(grid, cell));

          const regions = traceSegment(grid, TEST_VIEWPORT, TEST_CELL_AREA, start, end);

          const [region] = regions.filter(({ rowIndex }) => rowIndex === cell.rowIndex);
          expect(cell.columnIndex).toBeGreaterThanOrEqual(region.columnIndex);
          expect(cell.columnIndex).toBeLessThan(region.columnIndex + region.columnCount);
        },
      ),
    );
  });
});

describe('extendStroke', () => {
  test('joins the regions that a new one connects', () => {
    const regions = [createRegion(0, 0, 1, 2), createRegion(0, 4, 1, 2)];

    expect(extendStroke(TEST_GRID, PLAIN_BRUSH, regions, [createRegion(0, 2, 1, 2)])).toEqual([
      createRegion(0, 0, 1, 6),
    ]);
  });

  test('returns the same array when no cell is new', () => {
    const regions = [createRegion(0, 0, 1, 5)];

    expect(extendStroke(TEST_GRID, PLAIN_BRUSH, regions, [createRegion(0, 2, 1, 1)])).toBe(regions);
  });

  test('mirror painting adds the reflection about the center column', () => {
    const brush = { ...PLAIN_BRUSH, isMirrorPaintEnabled: true };

    expect(extendStroke(TEST_GRID, brush, [], [createRegion(3, 1, 1, 2)])).toEqual([
      createRegion(3, 1, 1, 2),
      createRegion(3, 97, 1, 2),
    ]);
  });

  test('column painting covers every row', () => {
    const brush = { ...PLAIN_BRUSH, isColumnPaintEnabled: true };

    expect(extendStroke(TEST_GRID, brush, [], [createRegion(3, 1, 1, 1), createRegion(4, 2, 1, 1)])).toEqual([
      createRegion(0, 1, 100, 2),
    ]);
  });
});

test('getBrushColorSpans follows column overrides', () => {
  const chart = createChartFromRows(['AAAA'], { columnPalettes: { 3: [null, 2] } });

  expect(getBrushColorSpans(chart, 1)).toEqual([
    { hex: '#000000', startIndex: 0, endIndex: 3 },
    { hex: '#FF0000', startIndex: 3, endIndex: 4 },
  ]);
});
