import { createChartFromRows } from '@dev/testing/chartBuilders';

import { summarizeChart } from './summarizeChart';

const CREAM_RED_GOLD_PALETTE = [{ hex: '#F3EAD8' }, { hex: '#B3261E' }, { hex: '#D9A441' }];

test('accentHex is the pattern color, not the more frequent pale ground', () => {
  const chart = createChartFromRows(['AAAABAAAAA'], { palette: CREAM_RED_GOLD_PALETTE });

  expect(summarizeChart(chart).accentHex).toBe('#B3261E');
});

test('accentHex is the pattern color, not a narrow border of higher chroma', () => {
  const chart = createChartFromRows(['CABABABABA'], { palette: CREAM_RED_GOLD_PALETTE });

  expect(summarizeChart(chart).accentHex).toBe('#B3261E');
});
