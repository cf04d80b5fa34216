import type { ColorRun } from './colorRuns';
import { layOutCounts } from './countLayout';

const FONT_SIZES = { minFontSize: 20, maxFontSize: 26 };
const PANEL_SIZE = { width: 358, height: 174 };

function createRuns(runCount: number, length = 1): ColorRun[] {
  return Array.from({ length: runCount }, (_, index) => ({
    paletteIndex: index % 2,
    startIndex: index * length,
    length,
  }));
}

test('counts that fit wrap at the maximum font size', () => {
  const layout = layOutCounts(createRuns(13), PANEL_SIZE, FONT_SIZES);

  expect(layout.fontSize).toBe(26);
  expect(layout.lines.map((line) => line.length)).toEqual([5, 5, 3]);
});

test('two-digit counts take more width', () => {
  const layout = layOutCounts(createRuns(5, 10), PANEL_SIZE, FONT_SIZES);

  expect(layout.lines.map((line) => line.length)).toEqual([4, 1]);
});

test('the font size decreases before the counts scroll', () => {
  expect(layOutCounts(createRuns(18), PANEL_SIZE, FONT_SIZES)).toMatchObject({
    fontSize: 21,
    hasOverflow: false,
  });
});

test('400 counts overflow in order, at the largest font size that adds no line', () => {
  const runs = createRuns(400);

  const layout = layOutCounts(runs, PANEL_SIZE, FONT_SIZES);

  expect(layout).toMatchObject({ fontSize: 21, hasOverflow: true });
  expect(layout.lines.flat()).toEqual(runs);
});

test('a narrow panel decreases the font size until three counts fit on a line', () => {
  const layout = layOutCounts(
    createRuns(6),
    { width: 308, height: 900 },
    { minFontSize: 24, maxFontSize: 42 },
  );

  expect(layout.lines.map((line) => line.length)).toEqual([3, 3]);
});
