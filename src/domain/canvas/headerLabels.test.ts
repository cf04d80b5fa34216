import { TEST_GRID } from '@dev/testing/canvasScenes';

import { getHeaderLabels } from './headerLabels';

test('labels line 1 and every fifth line when labels are wider than a cell', () => {
  const labels = getHeaderLabels(TEST_GRID, 'column', { startIndex: 0, endIndex: 16 }, 1.3);

  expect(labels.map(({ lineNumber }) => lineNumber)).toEqual([1, 5, 10, 15]);
});

test('numbers the rows from the bottom of a chart that is read bottom-up', () => {
  const labels = getHeaderLabels(
    { ...TEST_GRID, rowDirection: 'bottomUp' },
    'row',
    { startIndex: 0, endIndex: 2 },
    1,
  );

  expect(labels).toEqual([
    { lineIndex: 0, lineNumber: 100 },
    { lineIndex: 1, lineNumber: 99 },
  ]);
});
