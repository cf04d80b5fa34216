export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Rect extends Point, Size {}

export function getDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function subtractPoints(first: Point, second: Point): Point {
  'worklet';
  return { x: first.x - second.x, y: first.y - second.y };
}

export function getMidpoint(first: Point, second: Point): Point {
  'worklet';
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  'worklet';
  return x >= rect.x && x < rect.x + rect.width && y >= rect.y && y < rect.y + rect.height;
}

/** Moves every edge outward by `distance`, or inward when it is negative. */
export function inflateRect({ x, y, width, height }: Rect, distance: number): Rect {
  'worklet';
  return { x: x - distance, y: y - distance, width: width + 2 * distance, height: height + 2 * distance };
}

/** The result has zero width or height when the rectangles are disjoint. */
export function intersectRects(first: Rect, second: Rect): Rect {
  'worklet';
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  return {
    x,
    y,
    width: Math.max(0, Math.min(first.x + first.width, second.x + second.width) - x),
    height: Math.max(0, Math.min(first.y + first.height, second.y + second.height) - y),
  };
}
