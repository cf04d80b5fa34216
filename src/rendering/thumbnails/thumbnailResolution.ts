import { PixelRatio } from 'react-native';

import type { ThumbnailKind } from '@/domain/thumbnails/thumbnail';

/** The widest that each kind is displayed, in points. */
const DISPLAY_WIDTHS: Readonly<Record<ThumbnailKind, number>> = {
  tile: 168,
  overview: 84,
  strip: 72,
  sample: 144,
};

/** Those widths occur on tablets. A phone has more pixels per point, and smaller tiles. */
const MAX_PIXEL_RATIO = 2.5;

export function getThumbnailPixelWidth(kind: ThumbnailKind): number {
  return Math.round(DISPLAY_WIDTHS[kind] * Math.min(PixelRatio.get(), MAX_PIXEL_RATIO));
}
