import { assertChartSize, type Chart, type ChartSize } from '@/domain/chart/chart';
import { remapPalettes } from '@/domain/colors/remapPalettes';
import { concatColumns, spliceRows } from '@/domain/lines/spliceLines';

import { mergePalettes } from './mergePalettes';

export type CombineLayout = 'stackRows' | 'sideBySide';

export class WidthMismatchError extends RangeError {
  readonly firstWidth: number;
  readonly secondWidth: number;

  constructor(firstWidth: number, secondWidth: number) {
    super(`firstWidth ${firstWidth} differs from secondWidth ${secondWidth}`);
    this.name = 'WidthMismatchError';
    this.firstWidth = firstWidth;
    this.secondWidth = secondWidth;
  }
}

function getCombinedSize(first: ChartSize, second: ChartSize, layout: CombineLayout): ChartSize {
  if (layout === 'sideBySide') {
    return { width: first.width + second.width, height: Math.max(first.height, second.height) };
  }
  if (first.width !== second.width) throw new WidthMismatchError(first.width, second.width);
  return { width: first.width, height: first.height + second.height };
}

/** Returns the number of rows of palette index 0 that are added below the shorter chart. */
export function getPaddingRowCount(first: ChartSize, second: ChartSize, layout: CombineLayout): number {
  return layout === 'sideBySide' ? Math.abs(first.height - second.height) : 0;
}

/**
 * Puts `second` below or to the right of `first`. Every cell keeps its displayed color, and all settings
 * come from `first`. Throws `WidthMismatchError`, `ChartSizeError` or `PaletteSizeError`.
 */
export function combineCharts(first: Chart, second: Chart, layout: CombineLayout): Chart {
  const size = getCombinedSize(first, second, layout);
  assertChartSize(size);
  const palette = mergePalettes(first, second, getPaddingRowCount(first, second, layout) > 0);
  const indexByHex = new Map(palette.map(({ hex }, paletteIndex) => [hex, paletteIndex]));
  const sources = [first, second].map((chart) => ({
    chart,
    indexMap: chart.palette.map(({ hex }) => indexByHex.get(hex) ?? null),
  }));

  if (layout === 'stackRows') {
    const [top, bottom] = remapPalettes(sources, palette);
    return spliceRows(top, { startIndex: top.height, endIndex: top.height }, bottom.cells).chart;
  }
  const blocks = sources.flatMap((source) => remapPalettes([source], palette));
  return { ...first, ...size, ...concatColumns(blocks, size.height), palette };
}
