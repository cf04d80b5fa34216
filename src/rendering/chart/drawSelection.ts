import { BlurStyle, ClipOp, Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import { getFloatingRegion, splitRegion } from '@/domain/canvas/canvasScene';
import { getChartRect, getRegionRect } from '@/domain/canvas/chartGrid';
import { inflateRect, type Rect } from '@/domain/canvas/geometry';
import { getSelectionHandles } from '@/domain/canvas/selectionHandles';
import { THEME_COLORS } from '@/theme/colors';

import { drawCellRegion } from './drawChart';
import type { EditorView } from './editorView';
import { createFillPaint, createStrokePaint } from './paints';

// The outline lies on the chart, whose colors do not follow the theme.
const OUTLINE_COLOR = THEME_COLORS.light.accent;
const CONTRAST_COLOR = THEME_COLORS.light.onAccent;
const OUTLINE_WIDTH = 2.5;
const INNER_LINE_WIDTH = 1.5;
const DASH_LENGTH = 5;
const HANDLE_RADIUS = 6.5;
const HANDLE_RING_WIDTH = 2.5;
const SHADOW_COLOR = 'rgba(0, 0, 0, 0.65)';
const SHADOW_BLUR_SIGMA = 7;
const SHADOW_OFFSET = 3;
// Every frame shares it, because the native SkMaskFilter has no dispose().
const SHADOW_FILTER = Skia.MaskFilter.MakeBlur(BlurStyle.Normal, SHADOW_BLUR_SIGMA, true);

/** Draws only outside `rect`, so that the cells inside keep their colors. */
function drawShadow(canvas: SkCanvas, rect: Rect): void {
  'worklet';
  const paint = createFillPaint(SHADOW_COLOR);
  paint.setMaskFilter(SHADOW_FILTER);
  canvas.save();
  canvas.clipRect(rect, ClipOp.Difference, false);
  canvas.drawRect(inflateRect({ ...rect, y: rect.y + SHADOW_OFFSET }, OUTLINE_WIDTH), paint);
  canvas.restore();
  paint.dispose();
}

/** Draws the selected cells where the nudge animation has brought them. */
export function drawNudgedCells(canvas: SkCanvas, image: SkImage, view: EditorView): void {
  'worklet';
  const { scene, grid, viewport, selectionViewport } = view;
  const isAnimating = selectionViewport.x !== viewport.x || selectionViewport.y !== viewport.y;
  if (!scene.selection || !isAnimating) return;

  canvas.save();
  canvas.clipRect(getChartRect(grid, viewport), ClipOp.Intersect, false);
  for (const part of splitRegion(grid, scene.selection)) {
    drawCellRegion(canvas, image, { ...view, viewport: selectionViewport }, part);
  }
  canvas.restore();
}

/** Two contrasting lines, so that the outline shows on any cell color without tinting the cells. */
function drawOutline(canvas: SkCanvas, rect: Rect): void {
  'worklet';
  const innerPaint = createStrokePaint(CONTRAST_COLOR, 2 * INNER_LINE_WIDTH);
  const outerPaint = createStrokePaint(OUTLINE_COLOR, OUTLINE_WIDTH);
  canvas.drawRect(rect, innerPaint);
  canvas.drawRect(inflateRect(rect, OUTLINE_WIDTH / 2), outerPaint);
  innerPaint.dispose();
  outerPaint.dispose();
}

function drawDashedOutline(canvas: SkCanvas, rect: Rect): void {
  'worklet';
  const dashEffect = Skia.PathEffect.MakeDash([DASH_LENGTH, DASH_LENGTH], 0);
  const gapPaint = createStrokePaint(CONTRAST_COLOR, OUTLINE_WIDTH);
  const dashPaint = createStrokePaint(OUTLINE_COLOR, OUTLINE_WIDTH);
  dashPaint.setPathEffect(dashEffect);
  canvas.drawRect(rect, gapPaint);
  canvas.drawRect(rect, dashPaint);
  gapPaint.dispose();
  dashPaint.dispose();
  dashEffect.dispose();
}

/** The selection is dashed while a floating duplicate or a highlighted region is the active one. */
export function drawRegionOutlines(canvas: SkCanvas, view: EditorView): void {
  'worklet';
  const { scene, grid, viewport } = view;
  const floatingRegion = getFloatingRegion(scene);
  const activeParts = scene.highlightedRegion ? splitRegion(grid, scene.highlightedRegion) : [];
  if (floatingRegion) activeParts.push(floatingRegion);
  const drawSelectionOutline = activeParts.length > 0 ? drawDashedOutline : drawOutline;

  canvas.save();
  canvas.clipRect(inflateRect(view.bounds, OUTLINE_WIDTH), ClipOp.Intersect, false);
  if (floatingRegion) drawShadow(canvas, getRegionRect(grid, viewport, floatingRegion));
  for (const part of scene.selection ? splitRegion(grid, scene.selection) : []) {
    drawSelectionOutline(canvas, getRegionRect(grid, view.selectionViewport, part));
  }
  for (const part of activeParts) drawOutline(canvas, getRegionRect(grid, viewport, part));
  canvas.restore();
}

export function drawSelectionHandles(canvas: SkCanvas, { scene, selectionViewport }: EditorView): void {
  'worklet';
  for (const { x, y } of getSelectionHandles(scene, selectionViewport)) {
    const ringPaint = createFillPaint(CONTRAST_COLOR);
    const fillPaint = createFillPaint(OUTLINE_COLOR);
    canvas.drawCircle(x, y, HANDLE_RADIUS + HANDLE_RING_WIDTH, ringPaint);
    canvas.drawCircle(x, y, HANDLE_RADIUS, fillPaint);
    ringPaint.dispose();
    fillPaint.dispose();
  }
}
