import { Skia, type SkSurface } from '@shopify/react-native-skia';

import type { Size } from '@/domain/canvas/geometry';
import type { Chart } from '@/domain/chart/chart';
import type { ThumbnailKind } from '@/domain/thumbnails/thumbnail';
import { encodeSurface } from '@/rendering/encodeSurface';
import { drawWovenBand } from '@/rendering/woven/drawWovenBand';
import { createWovenBand, disposeWovenBand } from '@/rendering/woven/wovenBand';

import { layOutThumbnail } from './thumbnailLayout';

const SURFACE_SIZE: Size = { width: 960, height: 1280 };

// The shader needs a GPU surface, and each new one allocates a texture, so every render shares this one.
let sharedSurface: SkSurface | null = null;

function getSharedSurface({ width, height }: Size): SkSurface {
  if (width > SURFACE_SIZE.width || height > SURFACE_SIZE.height) {
    throw new RangeError(`size ${width}×${height} exceeds ${SURFACE_SIZE.width}×${SURFACE_SIZE.height}`);
  }
  sharedSurface ??= Skia.Surface.MakeOffscreen(SURFACE_SIZE.width, SURFACE_SIZE.height);
  if (!sharedSurface) throw new Error('Skia.Surface.MakeOffscreen failed for the thumbnail surface');
  return sharedSurface;
}

/** Draws the chart as its woven band, on a transparent background. */
export function renderThumbnailPng(
  chart: Chart,
  pixelWidth: number,
  kind: ThumbnailKind = 'tile',
): Uint8Array {
  const { size, sections } = layOutThumbnail(chart, kind, pixelWidth);
  const surface = getSharedSurface(size);
  const canvas = surface.getCanvas();
  const band = createWovenBand(chart);
  try {
    canvas.clear(Skia.Color('transparent'));
    for (const section of sections) drawWovenBand(canvas, band, section, 1);
    return encodeSurface(surface, size);
  } finally {
    disposeWovenBand(band);
  }
}
