import type { Size } from '@/domain/canvas/geometry';

export const PAPER_FORMATS = ['a4', 'letter'] as const;

export type PaperFormat = (typeof PAPER_FORMATS)[number];

/** In points. expo-print on Android takes integers only. */
export const PAPER_POINT_SIZES: Readonly<Record<PaperFormat, Size>> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

/** Every coordinate and length in this directory is in page units of 0.1 mm. */
const PAGE_UNITS_PER_POINT = 254 / 72;

/**
 * A drawing as tall as the paper can overflow it through rounding in a web view, which adds a blank page.
 * It therefore stops at the bottom margin.
 */
const UNDRAWN_BOTTOM_HEIGHT = 110;

const LETTER_REGION_CODES = ['US', 'CA', 'MX', 'CL', 'CO', 'CR', 'GT', 'PH', 'PR', 'VE'];

export function getDrawingSize(paperFormat: PaperFormat): Size {
  const { width, height } = PAPER_POINT_SIZES[paperFormat];
  return {
    width: Math.floor(width * PAGE_UNITS_PER_POINT),
    height: Math.floor(height * PAGE_UNITS_PER_POINT) - UNDRAWN_BOTTOM_HEIGHT,
  };
}

export function getDefaultPaperFormat(regionCode: string | null): PaperFormat {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4';
}
