import type { Chart } from '@/domain/chart/chart';
import { memoizeByIdentity } from '@/domain/library/memoizeByIdentity';
import { getWarpColors } from '@/domain/weaving/warpEnds';
import { getColumnColors, sortByBrightness } from '@/domain/weaving/weaveStructure';

export interface ColorSymbol {
  /** Relative SVG path commands that start at the cell's center, for a radius of 1. Every number is a length. */
  readonly commands: string;
  readonly isFilled: boolean;
}

const DOT_COMMANDS = 'm-0.5 0c0 -0.66 1 -0.66 1 0s-1 0.66 -1 0z';
const RING_COMMANDS = 'm-1 0c0 -1.33 2 -1.33 2 0s-2 1.33 -2 0z';

const OPEN_SHAPES = {
  cross: 'm-1 -1l2 2m0 -2l-2 2',
  slash: 'm-1 1l2 -2',
  plus: 'm-1 0h2m-1 -1v2',
  dash: 'm-1 0h2',
  bar: 'm0 -1v2',
  chevronDown: 'm-1 -1l1 2l1 -2',
  equals: 'm-1 -0.5h2m0 1h-2',
  chevronRight: 'm-1 -1l2 1l-2 1',
  backslash: 'm-1 -1l2 2',
  tee: 'm-1 -1h2m-1 0v2',
  zigzag: 'm-1 -1h2l-2 2h2',
};

const CLOSED_SHAPES = {
  triangleUp: 'm0 -1l1 2h-2z',
  square: 'm-1 -1h2v2h-2z',
  diamond: 'm0 -1l1 1l-1 1l-1 -1z',
  triangleDown: 'm0 1l1 -2h-2z',
  hourglass: 'm-1 -1h2l-2 2h2z',
  triangleRight: 'm1 0l-2 1v-2z',
  triangleLeft: 'm-1 0l2 1v-2z',
  bowTie: 'm-1 -1v2l2 -2v2z',
  lowerLeftCorner: 'm-1 -1v2h2z',
};

/** Paths rather than characters, since a phone's fonts can lack a glyph or draw it as an emoji. */
const SYMBOLS: readonly ColorSymbol[] = [
  { commands: DOT_COMMANDS, isFilled: true },
  ...Object.values(OPEN_SHAPES).map((commands) => ({ commands, isFilled: false })),
  { commands: RING_COMMANDS, isFilled: false },
  ...Object.values(CLOSED_SHAPES).map((commands) => ({ commands, isFilled: true })),
  ...Object.values(CLOSED_SHAPES).map((commands) => ({ commands, isFilled: false })),
];

export function scaleSymbolCommands({ commands }: ColorSymbol, radius: number): string {
  return commands.replace(/[\d.]+/g, (length) => String(Number((Number(length) * radius).toFixed(1))));
}

/** Returns the palette indices that the chart displays or that its warp holds, in palette order. */
export const getPrintedColors = memoizeByIdentity((chart: Chart): number[] => {
  const paletteIndices = new Set([...getColumnColors(chart), ...getWarpColors(chart)].flat());
  return [...chart.palette.keys()].filter((paletteIndex) => paletteIndices.has(paletteIndex));
});

/** Keyed by palette index. The lightest color has no symbol, so that the motif stands out. */
export const getColorSymbols = memoizeByIdentity((chart: Chart): ReadonlyMap<number, ColorSymbol> => {
  const printedColors = getPrintedColors(chart);
  const [lightestIndex] = sortByBrightness(chart, printedColors);
  const markedColors = printedColors.filter((paletteIndex) => paletteIndex !== lightestIndex);
  return new Map(markedColors.map((paletteIndex, symbolIndex) => [paletteIndex, SYMBOLS[symbolIndex]]));
});
