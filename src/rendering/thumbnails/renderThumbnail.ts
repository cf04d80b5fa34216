import { ImageFormat, Skia, type SkSurface } from '@shopify/react-native-skia';

import type { Size } from '@/domain/canvas/geometry';
import type { Chart } from '@/domain/chart/chart';
import type { ThumbnailKind } from '@/domain/thumbnails/thumbnail';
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
  canvas.clear(Skia.Color('transparent'));
  for (const section of sections) drawWovenBand(canvas, band, section, 1);
  surface.flush();

  const snapshot = surface.makeImageSnapshot({ x: 0, y: 0, ...size });
  // The native encoder returns null when it cannot read the texture, which its type does not declare.
  const pngBytes: Uint8Array | null = snapshot.encodeToBytes(ImageFormat.PNG);
  snapshot.dispose();
  disposeWovenBand(band);
  if (!pngBytes) throw new Error(`encodeToBytes failed for a ${size.width}×${size.height} thumbnail`);
  return pngBytes;
}
