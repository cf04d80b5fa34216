import type { Size } from '@/domain/canvas/geometry';

import type { ColorRun } from './colorRuns';

export const COUNT_CHIP_GAP = 6;

const MIN_CHIP_HEIGHT = 44;
const MIN_CHIPS_PER_LINE = 3;

/** In multiples of the font size. The base width covers the swatch and the padding. */
const CHIP_BASE_WIDTH = 1.9;
const DIGIT_WIDTH = 0.64;

export interface FontSizeRange {
  readonly minFontSize: number;
  readonly maxFontSize: number;
}

export interface CountLayout {
  readonly fontSize: number;
  readonly lines: readonly (readonly ColorRun[])[];
  /** Includes the gap below the line. */
  readonly lineHeight: number;
  readonly height: number;
  readonly hasOverflow: boolean;
}

function getChipWidth(digitCount: number, fontSize: number): number {
  return Math.round(fontSize * (CHIP_BASE_WIDTH + digitCount * DIGIT_WIDTH));
}

function getChipHeight(fontSize: number): number {
  return Math.max(MIN_CHIP_HEIGHT, Math.round(2 * fontSize));
}

export function getChipSize(runLength: number, fontSize: number): Size {
  return { width: getChipWidth(String(runLength).length, fontSize), height: getChipHeight(fontSize) };
}

function wrapRuns(runs: readonly ColorRun[], size: Size, fontSize: number): CountLayout {
  const lines: ColorRun[][] = [];
  let remainingWidth = 0;
  for (const run of runs) {
    const { width } = getChipSize(run.length, fontSize);
    if (width > remainingWidth) {
      lines.push([]);
      remainingWidth = size.width;
    }
    lines[lines.length - 1].push(run);
    remainingWidth -= width + COUNT_CHIP_GAP;
  }
  const lineHeight = getChipHeight(fontSize) + COUNT_CHIP_GAP;
  const height = lines.length * lineHeight - COUNT_CHIP_GAP;
  return { fontSize, lines, lineHeight, height, hasOverflow: height > size.height };
}

/** Wraps `runs` at the largest font size that needs no scrolling, or no more than `minFontSize` needs. */
export function layOutCounts(
  runs: readonly ColorRun[],
  size: Size,
  { minFontSize, maxFontSize }: FontSizeRange,
): CountLayout {
  const smallestLayout = wrapRuns(runs, size, minFontSize);
  const maxHeight = Math.max(size.height, smallestLayout.height);
  for (let fontSize = maxFontSize; fontSize > minFontSize; fontSize--) {
    const layout = wrapRuns(runs, size, fontSize);
    const chipsPerLine = (size.width + COUNT_CHIP_GAP) / (getChipWidth(1, fontSize) + COUNT_CHIP_GAP);
    if (layout.height <= maxHeight && chipsPerLine >= MIN_CHIPS_PER_LINE) return layout;
  }
  return smallestLayout;
}
