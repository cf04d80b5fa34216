import type { Chart } from '@/domain/chart/chart';
import { memoizeByIdentity } from '@/domain/library/memoizeByIdentity';
import { getWarpColors } from '@/domain/weaving/warpEnds';
import { getColumnColors, sortByBrightness } from '@/domain/weaving/weaveStructure';

export interface ColorSymbol {
  /** Returns relative SVG path commands that start at the cell's center; `r` is the symbol's radius. */
  formatCommands(r: number): string;
  readonly isFilled: boolean;
}

type CommandFormatter = ColorSymbol['formatCommands'];

const formatCircle: CommandFormatter = (r) => `m${-r} 0a${r} ${r} 0 1 0 0-.1z`;

const CLOSED_SHAPES = {
  triangleUp: (r) => `m0${-r}l${r} ${2 * r}h${-2 * r}z`,
  square: (r) => `m${-r}${-r}h${2 * r}v${2 * r}h${-2 * r}z`,
  diamond: (r) => `m0${-r}l${r} ${r}${-r} ${r}${-r}${-r}z`,
  triangleDown: (r) => `m0 ${r}l${r}${-2 * r}h${-2 * r}z`,
  hourglass: (r) => `m${-r}${-r}h${2 * r}l${-2 * r} ${2 * r}h${2 * r}z`,
  triangleRight: (r) => `m${r} 0l${-2 * r} ${r}v${-2 * r}z`,
  triangleLeft: (r) => `m${-r} 0l${2 * r} ${r}v${-2 * r}z`,
  bowTie: (r) => `m${-r}${-r}v${2 * r}l${2 * r}${-2 * r}v${2 * r}z`,
  rightTriangle: (r) => `m${-r}${-r}v${2 * r}h${2 * r}z`,
} satisfies Record<string, CommandFormatter>;

const OPEN_SHAPES = {
  cross: (r) => `m${-r}${-r}l${2 * r} ${2 * r}m0${-2 * r}l${-2 * r} ${2 * r}`,
  slash: (r) => `m${-r} ${r}l${2 * r}${-2 * r}`,
  plus: (r) => `m${-r} 0h${2 * r}m${-r}${-r}v${2 * r}`,
  dash: (r) => `m${-r} 0h${2 * r}`,
  bar: (r) => `m0${-r}v${2 * r}`,
  chevronDown: (r) => `m${-r}${-r}l${r} ${2 * r} ${r}${-2 * r}`,
  equals: (r) => `m${-r}${-r / 2}h${2 * r}m0 ${r}h${-2 * r}`,
  chevronRight: (r) => `m${-r}${-r}l${2 * r} ${r}${-2 * r} ${r}`,
  backslash: (r) => `m${-r}${-r}l${2 * r} ${2 * r}`,
  tee: (r) => `m${-r}${-r}h${2 * r}m${-r} 0v${2 * r}`,
  zigzag: (r) => `m${-r}${-r}h${2 * r}l${-2 * r} ${2 * r}h${2 * r}`,
} satisfies Record<string, CommandFormatter>;

function createSymbols(shapes: Record<string, CommandFormatter>, isFilled: boolean): ColorSymbol[] {
  return Object.values(shapes).map((formatCommands) => ({ formatCommands, isFilled }));
}

/** Paths rather than characters, since a phone's fonts can lack a glyph or draw it as an emoji. */
const SYMBOLS: readonly ColorSymbol[] = [
  { formatCommands: (r) => formatCircle(r / 2), isFilled: true },
  ...createSymbols(OPEN_SHAPES, false),
  { formatCommands: formatCircle, isFilled: false },
  ...createSymbols(CLOSED_SHAPES, true),
  ...createSymbols(CLOSED_SHAPES, false),
];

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
