import type { Point, Rect } from '@/domain/canvas/geometry';

export const INK_COLORS = {
  text: '#1D1D20',
  mutedText: '#55555C',
  /** A middle gray, which shows on both black and white cells. */
  gridLine: '#85858B',
  divider: '#C9C9CE',
  paper: '#FFFFFF',
} as const;

/** The properties other than `kind` are SVG attributes. */
interface PathShape {
  readonly kind: 'path';
  readonly d: string;
  readonly fill: string;
  readonly stroke: string;
  readonly strokeWidth: number;
}

export interface TextStyle {
  readonly fontSize: number;
  readonly fontWeight?: 'normal' | 'bold';
  readonly textAnchor?: 'start' | 'middle' | 'end';
  readonly fill?: string;
}

/** One line of plain text, with its baseline at `y`. */
export interface TextShape extends Point, Required<TextStyle> {
  readonly kind: 'text';
  readonly text: string;
}

export type Shape = PathShape | TextShape;

export function createPath(
  commands: readonly string[],
  stroke: string,
  strokeWidth: number,
  fill = 'none',
): PathShape {
  return { kind: 'path', d: commands.join(''), fill, stroke, strokeWidth };
}

export function createText(text: string, { x, y }: Point, style: TextStyle): TextShape {
  return {
    kind: 'text',
    text,
    x,
    y,
    fontWeight: 'normal',
    textAnchor: 'start',
    fill: INK_COLORS.text,
    ...style,
  };
}

export function createDivider({ x, y }: Point, width: number): PathShape {
  return createPath([`M${x} ${y}h${width}`], INK_COLORS.divider, 1.5);
}

export function formatRectCommands({ x, y, width, height }: Rect): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}
