import { Skia, type SkCanvas, type SkParagraph, type SkTypeface } from '@shopify/react-native-skia';

import { getChartGrid, getChartRect, type ChartGrid, type Viewport } from '@/domain/canvas/chartGrid';
import type { Point, Size } from '@/domain/canvas/geometry';
import type { Chart } from '@/domain/chart/chart';
import { getColorName } from '@/domain/chart/colorName';
import { getDisplayedPaletteIndices } from '@/domain/chart/displayedColors';
import { createBitmapImage } from '@/rendering/chart/bitmapImage';
import { createChartBitmap } from '@/rendering/chart/chartBitmap';
import { drawChart } from '@/rendering/chart/drawChart';
import { createFillPaint, createStrokePaint } from '@/rendering/chart/paints';

import { encodeSurface } from '../encodeSurface';
import { createCaptionParagraph, createFontProvider, type Caption } from './captionParagraph';
import { IMAGE_MARGIN, KEY_ENTRY_WIDTH, layOutChartImage } from './chartImageLayout';
import { drawLineNumbers } from './drawLineNumbers';

const TITLE_FONT_SIZES = { heading: 36, detail: 20 };
const KEY_FONT_SIZES = { heading: 17, detail: 14 };
const SWATCH_SIZE = 40;
const KEY_GAP = 12;
const OUTLINE_COLOR = 'rgba(0, 0, 0, 0.3)';

function drawOutlinedChart(canvas: SkCanvas, chart: Chart, grid: ChartGrid, viewport: Viewport): void {
  const bounds = getChartRect(grid, viewport);
  const image = createBitmapImage(createChartBitmap(chart));
  // The cells cover the inner half of the stroke.
  const outlinePaint = createStrokePaint(OUTLINE_COLOR, 2);
  canvas.drawRect(bounds, outlinePaint);
  drawChart(canvas, image, { grid, viewport, bounds, pixelRatio: 1 });
  outlinePaint.dispose();
  image.dispose();
}

function drawKeyEntry(canvas: SkCanvas, hex: string, paragraph: SkParagraph, { x, y }: Point): void {
  const swatch = { rect: { x, y, width: SWATCH_SIZE, height: SWATCH_SIZE }, rx: 10, ry: 10 };
  for (const paint of [createFillPaint(hex), createStrokePaint(OUTLINE_COLOR, 1)]) {
    canvas.drawRRect(swatch, paint);
    paint.dispose();
  }
  paragraph.paint(canvas, x + SWATCH_SIZE + KEY_GAP, y);
}

/** Uses a CPU surface, because a GPU surface above the texture size limit aborts on iOS. */
function renderPng({ width, height }: Size, drawContents: (canvas: SkCanvas) => void): Uint8Array {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Skia.Surface.Make failed for ${width}×${height} pixels`);
  try {
    drawContents(surface.getCanvas());
    return encodeSurface(surface, { width, height });
  } finally {
    surface.dispose();
  }
}

/** Returns a PNG of the whole chart on white, with its title, line numbers, guidelines and color key. */
export function renderChartImage(chart: Chart, title: Caption, typeface: SkTypeface | null): Uint8Array {
  const grid = getChartGrid(chart);
  const fontProvider = createFontProvider(typeface);
  const titleParagraph = createCaptionParagraph(fontProvider, title, TITLE_FONT_SIZES);
  const keyColors = getDisplayedPaletteIndices(chart).map((paletteIndex) => chart.palette[paletteIndex]);
  const keyParagraphs = keyColors.map((color) =>
    createCaptionParagraph(fontProvider, { heading: getColorName(color), detail: color.hex }, KEY_FONT_SIZES),
  );
  keyParagraphs.forEach((paragraph) => paragraph.layout(KEY_ENTRY_WIDTH - SWATCH_SIZE - 2 * KEY_GAP));

  const { size, contentWidth, viewport, keyEntryPositions } = layOutChartImage({
    grid,
    keyEntryCount: keyColors.length,
    keyRowHeight:
      Math.ceil(Math.max(SWATCH_SIZE, ...keyParagraphs.map((paragraph) => paragraph.getHeight()))) + KEY_GAP,
    measureTitleHeight(width) {
      titleParagraph.layout(width);
      return titleParagraph.getHeight();
    },
  });

  const pngBytes = renderPng(size, (canvas) => {
    canvas.clear(Skia.Color('white'));
    titleParagraph.layout(contentWidth);
    titleParagraph.paint(canvas, IMAGE_MARGIN, IMAGE_MARGIN);
    drawOutlinedChart(canvas, chart, grid, viewport);
    if (typeface) drawLineNumbers(canvas, grid, viewport, typeface);
    keyColors.forEach(({ hex }, index) =>
      drawKeyEntry(canvas, hex, keyParagraphs[index], keyEntryPositions[index]),
    );
  });
  [titleParagraph, ...keyParagraphs].forEach((paragraph) => paragraph.dispose());
  return pngBytes;
}
