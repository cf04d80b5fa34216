import type { Size } from '@/domain/canvas/geometry';

import type { ColorRun } from './colorRuns';

export const COUNT_CHIP_GAP = 6;

const MIN_CHIP_HEIGHT = 44;
const FONT_SIZE_STEP = 2;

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
  readonly hasOverflow: boolean;
}

function getChipHeight(fontSize: number): number {
  return Math.max(MIN_CHIP_HEIGHT, Math.round(2 * fontSize));
}

export function getChipSize(run: ColorRun, fontSize: number): Size {
  const digitCount = String(run.length).length;
  return {
    width: Math.round(fontSize * (CHIP_BASE_WIDTH + digitCount * DIGIT_WIDTH)),
    height: getChipHeight(fontSize),
  };
}

function wrapRuns(runs: readonly ColorRun[], size: Size, fontSize: number): CountLayout {
  const lines: ColorRun[][] = [];
  let remainingWidth = 0;
  for (const run of runs) {
    const { width } = getChipSize(run, fontSize);
    if (width > remainingWidth) {
      lines.push([]);
      remainingWidth = size.width;
    }
    lines[lines.length - 1].push(run);
    remainingWidth -= width + COUNT_CHIP_GAP;
  }
  const lineHeight = getChipHeight(fontSize) + COUNT_CHIP_GAP;
  return {
    fontSize,
    lines,
    lineHeight,
    hasOverflow: lines.length * lineHeight - COUNT_CHIP_GAP > size.height,
  };
}

/** Wraps `runs` at the largest font size at which they need no scrolling, else at `minFontSize`. */
export function layOutCounts(
  runs: readonly ColorRun[],
  size: Size,
  { minFontSize, maxFontSize }: FontSizeRange,
): CountLayout {
  for (let fontSize = maxFontSize; fontSize > minFontSize; fontSize -= FONT_SIZE_STEP) {
    const layout = wrapRuns(runs, size, fontSize);
    if (!layout.hasOverflow) return layout;
  }
  return wrapRuns(runs, size, minFontSize);
}
