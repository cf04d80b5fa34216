import { colord } from 'colord';

import type { Chart, ChartSize, IndexRange, PaletteColor } from '@/domain/chart/chart';
import { resolvePaletteIndex } from '@/domain/chart/displayedColors';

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
  const { width, cells } = chart;
  const packedColors = packPalette(chart.palette);
  const packedPixels = new Uint32Array(bitmap.pixels.buffer);
  const endCellIndex = rowRange.endIndex * width;

  // Column by column, so that a cell with an override costs no more than any other.
  for (let columnIndex = 0; columnIndex < width; columnIndex++) {
    const columnColors =
      columnIndex in chart.columnPalettes
        ? packedColors.map(
            (_, paletteIndex) => packedColors[resolvePaletteIndex(chart, columnIndex, paletteIndex)],
          )
        : packedColors;
    const startCellIndex = rowRange.startIndex * width + columnIndex;
    for (let cellIndex = startCellIndex; cellIndex < endCellIndex; cellIndex += width) {
      packedPixels[cellIndex] = columnColors[cells[cellIndex]];
    }
  }
}

export function createChartBitmap(chart: Chart): ChartBitmap {
  const { width, height } = chart;
  const bitmap = { width, height, pixels: new Uint8Array(width * height * BYTES_PER_PIXEL) };
  updateChartBitmap(bitmap, chart, { startIndex: 0, endIndex: height });
  return bitmap;
}
