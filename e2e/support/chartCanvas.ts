import type { Locator, Page } from '@playwright/test';

import type { Rect } from '@/domain/canvas/geometry';
import type { Axis, CellPosition } from '@/domain/chart/chart';
import { getCellPoint, getHeaderPoint, type CanvasSize, type GridShape } from '@dev/testing/canvasPoints';

import { TouchGesture, type Point } from './touch';

// These helpers locate cells on a canvas that has not been zoomed or scrolled.

/** A change reaches the screen in three frames: layout, the worklet queue, and Skia's redraw. */
const REDRAW_FRAME_COUNT = 3;
const DEFAULT_ROOT_FONT_SIZE = 16;

export function getChartGridLocator(page: Page): Locator {
  return page.getByRole('img', { name: 'Chart grid' });
}

export async function waitForFrames(page: Page, frameCount = REDRAW_FRAME_COUNT): Promise<void> {
  await page.evaluate(async (count) => {
    for (let frameIndex = 0; frameIndex < count; frameIndex++) await new Promise(requestAnimationFrame);
  }, frameCount);
}

/** Waits until the canvas is at rest and no closing sheet covers it. */
export async function getCanvasRect(page: Page): Promise<Rect & CanvasSize> {
  const locator = getChartGridLocator(page);
  await locator.hover({ trial: true, position: { x: 1, y: 1 } });
  await waitForFrames(page);
  const rect = await locator.boundingBox();
  if (!rect) throw new Error('the chart grid is not visible');
  const rootFontSize = await page.evaluate(() => getComputedStyle(document.documentElement).fontSize);
  return { ...rect, fontScale: Number.parseFloat(rootFontSize) / DEFAULT_ROOT_FONT_SIZE };
}

export async function locateCells(page: Page, shape: GridShape, cells: CellPosition[]): Promise<Point[]> {
  const rect = await getCanvasRect(page);
  return cells
    .map((cell) => getCellPoint(rect, shape, cell))
    .map(({ x, y }) => ({ x: rect.x + x, y: rect.y + y }));
}

async function dragBetweenPoints(page: Page, start: Point, end: Point): Promise<void> {
  const gesture = await TouchGesture.startGesture(page, [start]);
  await gesture.movePointers([end], 2);
  await gesture.releasePointers();
  await waitForFrames(page);
}

export async function dragAcrossCells(
  page: Page,
  shape: GridShape,
  startCell: CellPosition,
  endCell: CellPosition,
): Promise<void> {
  const [start, end] = await locateCells(page, shape, [startCell, endCell]);
  await dragBetweenPoints(page, start, end);
}

export function tapCell(page: Page, shape: GridShape, cell: CellPosition): Promise<void> {
  return dragAcrossCells(page, shape, cell, cell);
}

/** Both indices are inclusive. */
export async function dragAlongHeader(
  page: Page,
  shape: GridShape,
  axis: Axis,
  firstIndex: number,
  lastIndex: number,
): Promise<void> {
  const rect = await getCanvasRect(page);
  const [start, end] = [firstIndex, lastIndex]
    .map((lineIndex) => getHeaderPoint(rect, shape, axis, lineIndex))
    .map(({ x, y }) => ({ x: rect.x + x, y: rect.y + y }));
  await dragBetweenPoints(page, start, end);
}

export function tapHeader(page: Page, shape: GridShape, axis: Axis, lineIndex: number): Promise<void> {
  return dragAlongHeader(page, shape, axis, lineIndex, lineIndex);
}

/** Returns the `#RRGGBB` color that the screen shows at each point. */
export async function readScreenColors(page: Page, points: Point[]): Promise<string[]> {
  const screenshot = await page.screenshot({ scale: 'css' });
  return page.evaluate(
    async ({ base64, pixelPoints }) => {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      const image = await createImageBitmap(new Blob([bytes]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d', {
        willReadFrequently: true,
      });
      if (!context) throw new Error('OffscreenCanvas has no 2d context');
      context.drawImage(image, 0, 0);
      return pixelPoints.map(({ x, y }) => {
        const [red, green, blue] = context.getImageData(x, y, 1, 1).data;
        return `#${((red << 16) | (green << 8) | blue).toString(16).padStart(6, '0').toUpperCase()}`;
      });
    },
    { base64: screenshot.toString('base64'), pixelPoints: points },
  );
}
