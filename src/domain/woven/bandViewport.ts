import type { Point, Size } from '@/domain/canvas/geometry';
import { clampNumber } from '@/domain/clampNumber';

/** The space between bands, and between a band and the side of the view, in band widths. */
const GAP_RATIO = 0.2;
/** At zoom 1, the view shows at least this many band widths of the band's length. */
const MIN_LENGTH_RATIO = 2.5;
/** Column widths, in points. */
const DEFAULT_COLUMN_WIDTH = 10;
const MAX_COLUMN_WIDTH = 56;

export const MIN_ZOOM = 0.25;

/** Bands of equal width, side by side and centered in a view. */
export interface BandFrame {
  readonly size: Size;
  readonly bandCount: number;
  /** In points, at zoom 1. */
  readonly bandWidth: number;
  readonly maxZoom: number;
}

/** `x` and `y` are the pan distance in band widths, so that zooming keeps the view's center in place. */
export interface BandViewport extends Point {
  readonly zoom: number;
}

/** In points. The band runs through the whole `height` of the view. */
export interface BandPlacement extends Size {
  readonly x: number;
  /** The top of row index 0. */
  readonly originY: number;
}

export const INITIAL_BAND_VIEWPORT: BandViewport = { x: 0, y: 0, zoom: 1 };

export function createBandFrame(size: Size, columnCount: number, bandCount: number): BandFrame {
  const fittingWidth = Math.min(
    size.width / (bandCount + (bandCount + 1) * GAP_RATIO),
    size.height / MIN_LENGTH_RATIO,
  );
  const bandWidth = clampNumber(fittingWidth, 1, columnCount * DEFAULT_COLUMN_WIDTH);
  return { size, bandCount, bandWidth, maxZoom: (columnCount * MAX_COLUMN_WIDTH) / bandWidth };
}

/** Centers bands that fit, and keeps wider ones across the view. A band has no top or bottom end. */
export function clampBandViewport(frame: BandFrame, viewport: BandViewport): BandViewport {
  'worklet';
  const zoom = clampNumber(viewport.zoom, MIN_ZOOM, frame.maxZoom);
  const contentWidth = frame.bandCount + (frame.bandCount - 1) * GAP_RATIO;
  const viewWidth = frame.size.width / (frame.bandWidth * zoom);
  const margin = Math.min(GAP_RATIO, viewWidth / 8);
  const maxX = Math.max(0, (contentWidth - viewWidth) / 2 + margin);
  return { x: clampNumber(viewport.x, -maxX, maxX), y: viewport.y, zoom };
}

/** Moves the bands by `distance`, in points. */
export function panBandViewport(frame: BandFrame, viewport: BandViewport, distance: Point): BandViewport {
  'worklet';
  const bandWidth = frame.bandWidth * viewport.zoom;
  const x = viewport.x - distance.x / bandWidth;
  const y = viewport.y - distance.y / bandWidth;
  return clampBandViewport(frame, { x, y, zoom: viewport.zoom });
}

/** Multiplies the zoom by `scale`, keeping the thread under `focalPoint` in place. */
export function zoomBandViewport(
  frame: BandFrame,
  viewport: BandViewport,
  scale: number,
  focalPoint: Point,
): BandViewport {
  'worklet';
  const zoom = clampNumber(viewport.zoom * scale, MIN_ZOOM, frame.maxZoom);
  const shiftPerPoint = (1 / viewport.zoom - 1 / zoom) / frame.bandWidth;
  const x = viewport.x + (focalPoint.x - frame.size.width / 2) * shiftPerPoint;
  const y = viewport.y + (focalPoint.y - frame.size.height / 2) * shiftPerPoint;
  return clampBandViewport(frame, { x, y, zoom });
}

/** Zooms around the center of the view, or toward the first band if the gap between two is centered. */
export function setBandZoom(frame: BandFrame, viewport: BandViewport, zoom: number): BandViewport {
  const isGapCentered = frame.bandCount === 2 && Math.abs(viewport.x) < GAP_RATIO / 2;
  const x = isGapCentered ? -(1 + GAP_RATIO) / 2 : viewport.x;
  return clampBandViewport(frame, { x, y: viewport.y, zoom });
}

export function getBandPlacement(frame: BandFrame, viewport: BandViewport, bandIndex: number): BandPlacement {
  'worklet';
  const { size, bandCount } = frame;
  const width = frame.bandWidth * viewport.zoom;
  const centerOffset = (bandIndex - (bandCount - 1) / 2) * (1 + GAP_RATIO) - viewport.x;
  return {
    x: size.width / 2 + (centerOffset - 0.5) * width,
    originY: (size.height / 2) * (1 - viewport.zoom) - viewport.y * width,
    width,
    height: size.height,
  };
}

/** Returns the left edge of a label that is centered on the visible part of a band and stays on the band. */
export function getBandLabelX(
  frame: BandFrame,
  viewport: BandViewport,
  bandIndex: number,
  labelWidth: number,
): number {
  'worklet';
  const { x, width } = getBandPlacement(frame, viewport, bandIndex);
  const rightAlignedX = x + width - labelWidth;
  // Labels wider than their bands extend outward, so that they do not overlap.
  if (width < labelWidth) return bandIndex === 0 ? rightAlignedX : x;
  const visibleCenterX = (Math.max(x, 0) + Math.min(x + width, frame.size.width)) / 2;
  return clampNumber(visibleCenterX - labelWidth / 2, x, rightAlignedX);
}
