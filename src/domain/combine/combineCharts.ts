import { assertChartSize, type Chart, type ChartSize, type ColumnPalette } from '@/domain/chart/chart';
import { remapPalette } from '@/domain/colors/remapPalette';
import { concatColumns, type ColumnBlock } from '@/domain/lines/spliceLines';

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

/** Adds `indexOffset` to every palette index in the cells and the overrides. */
function shiftPaletteIndices(block: ColumnBlock, indexOffset: number): ColumnBlock {
  const cells = block.cells.slice();
  const cellCount = cells.length;
  for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) cells[cellIndex] += indexOffset;

  const leadingNulls = new Array<number | null>(indexOffset).fill(null);
  const columnPalettes = Object.fromEntries(
    Object.entries(block.columnPalettes).map(([key, columnPalette]) => [
      key,
      leadingNulls.concat(columnPalette.map((index) => (index === null ? null : index + indexOffset))),
    ]),
  );
  return { width: block.width, cells, columnPalettes };
}

/** Every palette index of `bottom` must be higher than those of `top`. */
function stackBlocks(top: ColumnBlock, bottom: ColumnBlock): ColumnBlock {
  const cells = new Uint8Array(top.cells.length + bottom.cells.length);
  cells.set(top.cells);
  cells.set(bottom.cells, top.cells.length);

  const columnPalettes: Record<number, ColumnPalette> = { ...top.columnPalettes };
  for (const [key, bottomOverrides] of Object.entries(bottom.columnPalettes)) {
    const topOverrides = top.columnPalettes[Number(key)] ?? [];
    columnPalettes[Number(key)] = topOverrides.concat(bottomOverrides.slice(topOverrides.length));
  }
  return { width: top.width, cells, columnPalettes };
}

/**
 * Puts `second` below or to the right of `first`. Every cell keeps its displayed color, and all settings
 * come from `first`. Throws `WidthMismatchError`, `ChartSizeError` or `PaletteSizeError`.
 */
export function combineCharts(first: Chart, second: Chart, layout: CombineLayout): Chart {
  const size = getCombinedSize(first, second, layout);
  assertChartSize(size);
  const palette = mergePalettes(first, second, getPaddingRowCount(first, second, layout) > 0);

  // With the two palettes end to end no index is shared, so the join cannot change a color.
  const shiftedSecond = shiftPaletteIndices(second, first.palette.length);
  const joinedBlock =
    layout === 'stackRows'
      ? stackBlocks(first, shiftedSecond)
      : concatColumns([first, shiftedSecond], size.height);
  const joinedChart = { ...first, ...size, ...joinedBlock, palette: [...first.palette, ...second.palette] };

  const indexByHex = new Map(palette.map(({ hex }, paletteIndex) => [hex, paletteIndex]));
  const indexMap = joinedChart.palette.map(({ hex }) => indexByHex.get(hex) ?? null);
  return remapPalette(joinedChart, palette, indexMap);
}
