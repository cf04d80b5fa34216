import { createPath, INK_COLORS, type Shape, type TextShape } from './shapes';

const MIN_LEGIBLE_FONT_SIZE = 38;
const AVERAGE_CHARACTER_WIDTH = 0.5;
const PLACEHOLDER_THICKNESS = 16;
const ANCHOR_RATIOS = { start: 0, middle: 0.5, end: 1 };

function isSmallText(shape: Shape): shape is TextShape {
  return shape.kind === 'text' && shape.fontSize < MIN_LEGIBLE_FONT_SIZE;
}

/** Replaces all small text by one path of bars. It is illegible in a thumbnail, and each line costs a native view. */
export function replaceSmallText(shapes: readonly Shape[]): Shape[] {
  const bars = shapes.filter(isSmallText).map(({ text, x, y, fontSize, textAnchor }) => {
    const width = text.length * fontSize * AVERAGE_CHARACTER_WIDTH;
    return `M${x - width * ANCHOR_RATIOS[textAnchor]} ${y - PLACEHOLDER_THICKNESS / 2}h${width}`;
  });
  return [
    ...shapes.filter((shape) => !isSmallText(shape)),
    createPath(bars, INK_COLORS.divider, PLACEHOLDER_THICKNESS),
  ];
}
