import type { Point } from '@/domain/canvas/geometry';
import { getContrastHex } from '@/domain/colors/contrastHex';

import type { PrintJob } from './printJob';
import { createPath, formatRectCommands, INK_COLORS, type Shape } from './shapes';
import { getColorSymbols, scaleSymbolCommands, type ColorSymbol } from './symbols';

/** `cellCount` adjacent square cells of one color, from the top left corner at `x`, `y`. */
interface CellSpan extends Point {
  readonly paletteIndex: number;
  readonly cellCount: number;
}

const SYMBOL_RADIUS_RATIO = 0.22;
const SYMBOL_STROKE_RATIO = 0.08;

function drawSymbols(symbol: ColorSymbol, hex: string, spans: readonly CellSpan[], cellSize: number): Shape {
  const symbolCommands = scaleSymbolCommands(symbol, Math.round(cellSize * SYMBOL_RADIUS_RATIO));
  const commands: string[] = [];
  for (const { x, y, cellCount } of spans) {
    for (let cellOffset = 0; cellOffset < cellCount; cellOffset++) {
      commands.push(`M${x + (cellOffset + 0.5) * cellSize} ${y + cellSize / 2}${symbolCommands}`);
    }
  }
  return createPath(commands, hex, Math.ceil(cellSize * SYMBOL_STROKE_RATIO), symbol.isFilled ? hex : 'none');
}

/**
 * Returns one path per color, and one per symbol if the job has symbols. A span is a line as thick as a
 * cell, whose commands are half as long as those of a rectangle.
 */
export function drawCellSpans(
  { chart, options }: PrintJob,
  spans: readonly CellSpan[],
  cellSize: number,
): Shape[] {
  const spansByColor = chart.palette.map((): CellSpan[] => []);
  for (const span of spans) spansByColor[span.paletteIndex].push(span);

  return spansByColor.flatMap((colorSpans, paletteIndex) => {
    if (colorSpans.length === 0) return [];
    const { hex } = chart.palette[paletteIndex];
    const lines = colorSpans.map(
      ({ x, y, cellCount }) => `M${x} ${y + cellSize / 2}h${cellCount * cellSize}`,
    );
    const cellPath = createPath(lines, hex, cellSize);
    const symbol = options.hasSymbols ? getColorSymbols(chart).get(paletteIndex) : undefined;
    return symbol ? [cellPath, drawSymbols(symbol, getContrastHex(hex), colorSpans, cellSize)] : [cellPath];
  });
}

/** Draws single cells, each with an outline. */
export function drawSwatches(
  job: PrintJob,
  swatches: readonly Omit<CellSpan, 'cellCount'>[],
  size: number,
): Shape[] {
  const spans = swatches.map((swatch) => ({ ...swatch, cellCount: 1 }));
  const outlines = swatches.map(({ x, y }) => formatRectCommands({ x, y, width: size, height: size }));
  return [...drawCellSpans(job, spans, size), createPath(outlines, INK_COLORS.mutedText, 1.5)];
}
