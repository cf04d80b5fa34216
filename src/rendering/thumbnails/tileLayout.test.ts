import fc from 'fast-check';

import { layOutTile } from './tileLayout';

const TILE = { width: 300, height: 400 };

function layOutSquareCells(columnCount: number, rowCount: number) {
  return layOutTile({ columnCount, rowCount, cellHeightRatio: 1 }, TILE);
}

const contentArbitrary = fc.record({
  columnCount: fc.integer({ min: 1, max: 400 }),
  rowCount: fc.integer({ min: 1, max: 2000 }),
  cellHeightRatio: fc.constantFrom(1, 1.25, 1.5, 3),
});

test('rows that fit at full width fill the tile', () => {
  expect(layOutSquareCells(20, 10)).toEqual([
    { bounds: { x: 0, y: 0, width: 300, height: 400 }, startRow: 0, rowHeight: 15 },
  ]);
});

test('a longer band narrows until it fits, and is centered', () => {
  expect(layOutSquareCells(20, 80)).toEqual([
    { bounds: { x: 100, y: 0, width: 100, height: 400 }, startRow: 0, rowHeight: 5 },
  ]);
});

test('a band under a third of the tile wide is cut into strips', () => {
  expect(layOutSquareCells(20, 81).map(({ startRow }) => startRow)).toEqual([0, 41]);
});

test('a single column is a quarter of the tile wide', () => {
  expect(layOutSquareCells(1, 1)[0].bounds).toEqual({ x: 113, y: 0, width: 75, height: 400 });
});

test('the sections show every row', () => {
  fc.assert(
    fc.property(contentArbitrary, (content) => {
      let shownRowCount = 0;
      for (const { bounds, startRow, rowHeight } of layOutTile(content, TILE)) {
        expect(startRow).toBeCloseTo(shownRowCount);
        shownRowCount += bounds.height / rowHeight;
      }
      expect(shownRowCount).toBeGreaterThan(content.rowCount - 0.001);
    }),
  );
});

test('the sections lie inside the tile and do not overlap', () => {
  fc.assert(
    fc.property(contentArbitrary, (content) => {
      let right = 0;
      for (const { bounds } of layOutTile(content, TILE)) {
        expect(bounds.x).toBeGreaterThanOrEqual(Math.floor(right));
        expect(bounds.y).toBeGreaterThanOrEqual(0);
        expect(bounds.y + bounds.height).toBeLessThanOrEqual(TILE.height);
        right = bounds.x + bounds.width;
      }
      expect(right).toBeLessThanOrEqual(TILE.width);
    }),
  );
});
