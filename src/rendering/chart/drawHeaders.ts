import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';

import { getFloatingRegion, getHeaderRect, getRegionLineRanges } from '@/domain/canvas/canvasScene';
import { getVisibleColumnRange, getVisibleRowRange } from '@/domain/canvas/chartGrid';
import type { Rect } from '@/domain/canvas/geometry';
import { getHeaderLabels } from '@/domain/canvas/headerLabels';
import type { Axis, IndexRange } from '@/domain/chart/chart';
import { clipRegion } from '@/domain/chart/selection';
import { clampNumber } from '@/domain/clampNumber';

import type { EditorView } from './editorView';
import {
  BASELINE_OFFSET_RATIO,
  drawLabelRun,
  getLabelWidth,
  type LabelFont,
  type PositionedLabel,
} from './labelFont';
import { createFillPaint } from './paints';

const ROW_LABEL_MARGIN = 6;
const COLUMN_LABEL_GAP = 8;
const LINE_HEIGHT_RATIO = 1.1;
const HIGHLIGHT_INSET = 3;
const HIGHLIGHT_OPACITY = 0.14;
const HIGHLIGHT_RADIUS = 6;
const OVERRIDE_MARK_HEIGHT = 3;

interface LineLabel extends PositionedLabel {
  readonly lineIndex: number;
}

function getActiveRanges({ scene, grid }: EditorView, axis: Axis): IndexRange[] {
  'worklet';
  const floatingRegion = getFloatingRegion(scene);
  const selectedRegion = floatingRegion ? clipRegion(floatingRegion, grid) : scene.selection;
  return getRegionLineRanges(grid, scene.highlightedRegion ?? selectedRegion, axis);
}

function drawRangeHighlights(canvas: SkCanvas, view: EditorView, axis: Axis, headerRect: Rect): void {
  'worklet';
  const { x, y, cellSize } = view.viewport;
  const paint = createFillPaint(view.colors.accent);
  paint.setAlphaf(HIGHLIGHT_OPACITY);
  for (const { startIndex, endIndex } of getActiveRanges(view, axis)) {
    const offset = startIndex * cellSize;
    const length = Math.max((endIndex - startIndex) * cellSize, 2);
    const rect =
      axis === 'row'
        ? {
            x: headerRect.x + HIGHLIGHT_INSET,
            y: y + offset,
            width: headerRect.width - 2 * HIGHLIGHT_INSET,
            height: length,
          }
        : {
            x: x + offset,
            y: HIGHLIGHT_INSET,
            width: length,
            height: headerRect.height - 2 * HIGHLIGHT_INSET,
          };
    canvas.drawRRect({ rect, rx: HIGHLIGHT_RADIUS, ry: HIGHLIGHT_RADIUS }, paint);
  }
  paint.dispose();
}

function layOutLabels(view: EditorView, labelFont: LabelFont, axis: Axis, headerRect: Rect): LineLabel[] {
  'worklet';
  const { grid, viewport, bounds } = view;
  const isRowAxis = axis === 'row';
  const visibleRange = (isRowAxis ? getVisibleRowRange : getVisibleColumnRange)(grid, viewport, bounds);
  const minSpacing = isRowAxis
    ? labelFont.size * LINE_HEIGHT_RATIO
    : String(grid.width).length * labelFont.digitWidths[0] + COLUMN_LABEL_GAP;
  const labels = getHeaderLabels(grid, axis, visibleRange, minSpacing / viewport.cellSize);

  return labels.map(({ lineIndex, lineNumber }) => {
    const digits = String(lineNumber);
    const labelWidth = getLabelWidth(labelFont, digits);
    const centerOffset = (lineIndex + 0.5) * viewport.cellSize;
    const x = isRowAxis
      ? headerRect.x + headerRect.width - ROW_LABEL_MARGIN - labelWidth
      : viewport.x + centerOffset - labelWidth / 2;
    const centerY = isRowAxis ? viewport.y + centerOffset : headerRect.height / 2;
    return { lineIndex, digits, x, y: centerY + labelFont.size * BASELINE_OFFSET_RATIO };
  });
}

function drawLabels(canvas: SkCanvas, view: EditorView, axis: Axis, headerRect: Rect): void {
  'worklet';
  const { colors, labelFont } = view;
  if (!labelFont) return;
  const labels = layOutLabels(view, labelFont, axis, headerRect);
  const activeRanges = getActiveRanges(view, axis);
  const isActive = ({ lineIndex }: LineLabel): boolean =>
    activeRanges.some(({ startIndex, endIndex }) => lineIndex >= startIndex && lineIndex < endIndex);

  const runs = [
    { color: colors.textMuted, runLabels: labels.filter((label) => !isActive(label)) },
    { color: colors.accent, runLabels: labels.filter(isActive) },
  ];
  for (const { color, runLabels } of runs) {
    const paint = createFillPaint(color);
    drawLabelRun(canvas, labelFont, runLabels, paint);
    paint.dispose();
  }
}

function drawOverrideMarks(canvas: SkCanvas, { scene, grid, viewport, bounds, colors }: EditorView): void {
  'worklet';
  const { startIndex, endIndex } = getVisibleColumnRange(grid, viewport, bounds);
  const width = clampNumber(viewport.cellSize - 5, 2, 14);
  const y = bounds.y - OVERRIDE_MARK_HEIGHT - 2;
  const paint = createFillPaint(colors.accent);
  for (const columnIndex of scene.overriddenColumnIndices) {
    if (columnIndex < startIndex || columnIndex >= endIndex) continue;
    const x = viewport.x + (columnIndex + 0.5) * viewport.cellSize - width / 2;
    const radius = OVERRIDE_MARK_HEIGHT / 2;
    canvas.drawRRect({ rect: { x, y, width, height: OVERRIDE_MARK_HEIGHT }, rx: radius, ry: radius }, paint);
  }
  paint.dispose();
}

export function drawHeader(canvas: SkCanvas, view: EditorView, axis: Axis): void {
  'worklet';
  const headerRect = getHeaderRect(view.scene.layout, view.viewport, axis);
  // The first label is wider or taller than a small cell, so the clip extends into the empty corner.
  const clipRect =
    axis === 'row'
      ? { ...headerRect, y: headerRect.y - ROW_LABEL_MARGIN, height: headerRect.height + ROW_LABEL_MARGIN }
      : { ...headerRect, x: headerRect.x - ROW_LABEL_MARGIN, width: headerRect.width + ROW_LABEL_MARGIN };
  canvas.save();
  canvas.clipRect(clipRect, ClipOp.Intersect, false);
  drawRangeHighlights(canvas, view, axis, headerRect);
  drawLabels(canvas, view, axis, headerRect);
  if (axis === 'column') drawOverrideMarks(canvas, view);
  canvas.restore();
}
