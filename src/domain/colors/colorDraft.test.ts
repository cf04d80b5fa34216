import type { Chart } from '@/domain/chart/chart';
import { createChartFromRows } from '@dev/testing/chartBuilders';
import { createMulticolorChart, getDisplayedHexRows } from '@dev/testing/colorHelpers';

import {
  createColorDraft,
  findOverwrittenIndex,
  reduceColorDraft,
  resolveColorDraft,
  type ColorDraft,
  type ColorDraftAction,
} from './colorDraft';

/** Starts on palette index 0, in the chart scope, with the first column as the column range. */
function applyActions(actions: ColorDraftAction[], chart: Chart = createChartFromRows(['AAB'])): ColorDraft {
  const columnRange = { startIndex: 0, endIndex: 1 };
  return actions.reduce(
    reduceColorDraft,
    createColorDraft(chart, { paletteIndex: 0, scope: 'chart', columnRange }),
  );
}

function getDisplayedRow(draft: ColorDraft): string[] {
  return getDisplayedHexRows(resolveColorDraft(draft).chart)[0];
}

test('a typed hex is applied without an HSB round trip', () => {
  const draft = applyActions([{ type: 'setHex', hex: '#1A2B3C' }]);

  expect(getDisplayedRow(draft)).toEqual(['#1A2B3C', '#1A2B3C', '#000000']);
});

test('a slider set to its current value keeps the typed hex', () => {
  const draft = applyActions([
    { type: 'setHex', hex: '#1A2B3C' },
    { type: 'setChannel', channel: 'hue', value: 210 },
  ]);

  expect(draft.pendingChange.hex).toBe('#1A2B3C');
});

test.each([
  ['saturation', 50],
  ['brightness', 80],
] as const)('the hue survives a drag through zero %s', (channel, value) => {
  const draft = applyActions([
    { type: 'setHex', hex: '#6699CC' },
    { type: 'setChannel', channel, value: 0 },
    { type: 'setChannel', channel, value },
  ]);

  expect(draft.pendingChange.hex).toBe('#6699CC');
});

test('selecting another color keeps the change to the previous one', () => {
  const draft = applyActions([
    { type: 'setHex', hex: '#111111' },
    { type: 'selectColor', paletteIndex: 1 },
    { type: 'setHex', hex: '#222222' },
  ]);

  expect(getDisplayedRow(draft)).toEqual(['#111111', '#111111', '#222222']);
});

test('the pending change follows the scope and the column range', () => {
  const draft = applyActions([
    { type: 'setHex', hex: '#1A2B3C' },
    { type: 'setScope', scope: 'columns' },
    { type: 'setColumnRange', columnRange: { startIndex: 1, endIndex: 3 } },
  ]);

  expect(getDisplayedRow(draft)).toEqual(['#FFFFFF', '#1A2B3C', '#000000']);
});

test('a column change that passes through an existing hex adds one palette entry', () => {
  const draft = applyActions([
    { type: 'setScope', scope: 'columns' },
    { type: 'setChannel', channel: 'brightness', value: 50 },
    { type: 'setChannel', channel: 'brightness', value: 0 },
    { type: 'setChannel', channel: 'brightness', value: 20 },
  ]);

  expect(resolveColorDraft(draft).chart.palette.slice(4)).toEqual([{ hex: '#333333' }]);
});

test('the sliders show the override when the scope changes to an overridden column', () => {
  const chart = createChartFromRows(['AA'], { columnPalettes: { 0: [3] } });

  const draft = applyActions([{ type: 'setScope', scope: 'columns' }], chart);

  expect(draft.hsb).toEqual({ hue: 120, saturation: 100, brightness: 100 });
});

test('a yarn name typed for columns goes to the entry that they display', () => {
  const draft = applyActions([
    { type: 'setScope', scope: 'columns' },
    { type: 'setYarnName', yarnName: 'Indigo' },
    { type: 'setHex', hex: '#1A2B3C' },
  ]);

  const { palette } = resolveColorDraft(draft).chart;

  expect([palette[0], palette[4]]).toEqual([{ hex: '#FFFFFF' }, { hex: '#1A2B3C', yarnName: 'Indigo' }]);
});

test('a column change that needs a 33rd color is refused', () => {
  const chart = createMulticolorChart(32);

  const draft = applyActions(
    [
      { type: 'setScope', scope: 'columns' },
      { type: 'setHex', hex: '#1A2B3C' },
    ],
    chart,
  );

  expect(resolveColorDraft(draft)).toEqual({ chart, isRefused: true });
});

test.each([
  ['adds an entry', {}, '#1A2B3C'],
  ['reuses an unused entry', {}, '#00FF00'],
  ['edits its own entry in place', { 0: [3] }, '#1A2B3C'],
])('a column change that %s overwrites no color', (_, columnPalettes, hex) => {
  const chart = createChartFromRows(['AA'], { columnPalettes });

  const draft = applyActions(
    [
      { type: 'setScope', scope: 'columns' },
      { type: 'setHex', hex },
    ],
    chart,
  );

  expect(findOverwrittenIndex(draft, resolveColorDraft(draft).chart)).toBeNull();
});

test('adding a color selects it in the chart scope', () => {
  const draft = applyActions([{ type: 'setScope', scope: 'columns' }, { type: 'addColor' }]);

  expect(draft.target).toMatchObject({ paletteIndex: 4, scope: 'chart' });
});

test('removing a color selects its replacement', () => {
  const draft = applyActions([{ type: 'removeColor', replacementIndex: 2 }]);

  expect(draft.baseChart.palette[draft.target.paletteIndex]).toEqual({ hex: '#FF0000' });
});

test('resetting columns discards their pending change', () => {
  const draft = applyActions([
    { type: 'setScope', scope: 'columns' },
    { type: 'setHex', hex: '#1A2B3C' },
    { type: 'resetColumns' },
  ]);

  expect(getDisplayedRow(draft)).toEqual(['#FFFFFF', '#FFFFFF', '#000000']);
});

test('resetting in the chart scope clears every override and keeps the pending change', () => {
  const chart = createChartFromRows(['AA'], { columnPalettes: { 0: [2], 1: [3] } });

  const draft = applyActions([{ type: 'setHex', hex: '#1A2B3C' }, { type: 'resetColumns' }], chart);

  expect(getDisplayedRow(draft)).toEqual(['#1A2B3C', '#1A2B3C']);
});
