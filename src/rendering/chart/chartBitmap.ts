import { colord } from 'colord';

import type { Chart, ChartSize, IndexRange, PaletteColor } from '@/domain/chart/chart';
import { getDisplayedCells } from '@/domain/chart/displayedColors';

export const BYTES_PER_PIXEL = 4;

/** A chart's displayed colors, one opaque pixel per cell. */
export interface ChartBitmap extends ChartSize {
  /** RGBA, row-major. Spans its whole buffer. */
  readonly pixels: Uint8Array;
}

/** Returns each color's RGBA bytes as one 32-bit value in the platform's byte order. */
function packPalette(palette: readonly PaletteColor[]): Uint32Array {
  const channels = palette.flatMap(({ hex }) => {
    const { r, g, b } = colord(hex).toRgb();
    return [r, g, b, 255];
  });
  return new Uint32Array(Uint8Array.from(channels).buffer);
}

/** Recomputes the pixels of `rowRange` in place. `chart` must have the bitmap's size. */
export function updateChartBitmap(bitmap: ChartBitmap, chart: Chart, rowRange: IndexRange): void {
  if (chart.width !== bitmap.width || chart.height !== bitmap.height) {
    throw new RangeError(
      `chart size ${chart.width}×${chart.height} differs from bitmap size ${bitmap.width}×${bitmap.height}`,
    );
  }
  const packedColors = packPalette(chart.palette);
  const displayedCells = getDisplayedCells(chart, rowRange);
  const cellCount = displayedCells.length;
  const byteOffset = rowRange.startIndex * chart.width * BYTES_PER_PIXEL;
  const packedPixels = new Uint32Array(bitmap.pixels.buffer, byteOffset, cellCount);
  for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) {
    packedPixels[cellIndex] = packedColors[displayedCells[cellIndex]];
  }
}

export function createChartBitmap(chart: Chart): ChartBitmap {
  const { width, height } = chart;
  const bitmap = { width, height, pixels: new Uint8Array(width * height * BYTES_PER_PIXEL) };
  updateChartBitmap(bitmap, chart, { startIndex: 0, endIndex: height });
  return bitmap;
}
