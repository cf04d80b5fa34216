import type { Point } from '@/domain/canvas/geometry';

import { createText, type TextShape, type TextStyle } from './shapes';

/** Upper bounds in ems for bold Helvetica, Arial and Roboto. The first matching pattern applies. */
const CHARACTER_WIDTHS: readonly [pattern: RegExp, width: number][] = [
  [/[ .,:;'()·/Ifijlt-]/, 0.38],
  [/[MWmw%@]/, 1],
  [/[a-z0-9]/, 0.62],
  [/[!-~]/, 0.8],
];

/** Covers CJK characters and emoji. */
const FALLBACK_CHARACTER_WIDTH = 1.25;

const DIGIT_HEIGHT_RATIO = 0.72;

/** The fonts of the printing web view cannot be measured from here, so the result is an upper bound. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let emCount = 0;
  for (const character of text) {
    emCount += CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? FALLBACK_CHARACTER_WIDTH;
  }
  return Math.ceil(emCount * fontSize);
}

/** Reduces the font size until `text` fits `maxWidth`, because a name must print in full. */
export function createFittedText(text: string, origin: Point, style: TextStyle, maxWidth: number): TextShape {
  const scale = Math.min(1, maxWidth / estimateTextWidth(text, style.fontSize));
  return createText(text, origin, { ...style, fontSize: Math.floor(style.fontSize * scale) });
}

/** Breaks at spaces only. */
export function wrapText(text: string, fontSize: number, maxWidth: number): string[] {
  const [firstWord, ...otherWords] = text.split(' ');
  const lines = [firstWord];
  for (const word of otherWords) {
    const extendedLine = `${lines[lines.length - 1]} ${word}`;
    if (estimateTextWidth(extendedLine, fontSize) <= maxWidth) lines[lines.length - 1] = extendedLine;
    else lines.push(word);
  }
  return lines;
}

/** Returns the baseline that centers digits and capitals vertically in a box. */
export function getCenteredBaseline(top: number, height: number, fontSize: number): number {
  return Math.round(top + (height + fontSize * DIGIT_HEIGHT_RATIO) / 2);
}
