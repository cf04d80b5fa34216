import { colord } from 'colord';

import type { ChartSummary } from '@/domain/library/library';

import type { Chart } from './chart';
import { resolvePaletteIndex } from './displayedColors';

// Every edit updates the summary, so color use is estimated from a fixed number of cells.
const SAMPLE_COUNT = 400;
// A prime above the largest width and height, so that the samples do not line up with a repeat.
const SAMPLE_STRIDE = 7919;
// Without this cap a pale ground would outweigh the pattern.
const MAX_WEIGHT = SAMPLE_COUNT / 4;

function getChroma(hex: string): number {
  const { r, g, b } = colord(hex).toRgb();
  return Math.max(r, g, b) - Math.min(r, g, b);
}

/** Returns the color with the highest chroma, weighted by how much of the chart displays it. */
function findAccentHex(chart: Chart): string {
  const { cells, width, palette } = chart;
  const weights = palette.map(() => 1);
  for (let sampleIndex = 0; sampleIndex < SAMPLE_COUNT; sampleIndex++) {
    const cellIndex = (sampleIndex * SAMPLE_STRIDE) % cells.length;
    weights[resolvePaletteIndex(chart, cellIndex % width, cells[cellIndex])] += 1;
  }
  const scores = palette.map(({ hex }, index) => getChroma(hex) * Math.min(weights[index], MAX_WEIGHT));
  return palette[scores.indexOf(Math.max(...scores))].hex;
}

/** Returns the fields of a summary that derive from the chart's contents. */
export function summarizeChart(
  chart: Chart,
): Pick<ChartSummary, 'width' | 'height' | 'weaveType' | 'rowDirection' | 'accentHex'> {
  const { width, height, weaveType, rowDirection } = chart;
  return { width, height, weaveType, rowDirection, accentHex: findAccentHex(chart) };
}
