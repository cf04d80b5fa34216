import { colord } from 'colord';

import type { ChartSummary } from '@/domain/library/library';

import type { Chart } from './chart';

function getChroma(hex: string): number {
  const { r, g, b } = colord(hex).toRgb();
  return Math.max(r, g, b) - Math.min(r, g, b);
}

/** Returns the fields of a summary that derive from the chart's contents. */
export function summarizeChart(
  chart: Chart,
): Pick<ChartSummary, 'width' | 'height' | 'weaveType' | 'rowDirection' | 'accentHex'> {
  const { width, height, weaveType, rowDirection, palette } = chart;
  const chromas = palette.map(({ hex }) => getChroma(hex));
  const accentHex = palette[chromas.indexOf(Math.max(...chromas))].hex;
  return { width, height, weaveType, rowDirection, accentHex };
}
