import type { Page } from '@playwright/test';

import { getButton, launchApp, tapButton } from './support/app';
import { locateCells, readScreenColors } from './support/chartCanvas';
import { expect, test } from './support/fixtures';
import { TouchGesture, type Point } from './support/touch';

const CHART_SIZE = { width: 20, height: 30 };
const [CREAM, RED] = ['#F3EAD8', '#B3261E'];
const UNPAINTED_COLORS = [CREAM, CREAM, CREAM, CREAM, CREAM, CREAM, CREAM];
const PAINTED_COLORS = [CREAM, RED, RED, RED, RED, RED, CREAM];

/** Returns the centers of seven adjacent cells. */
function locateRow(page: Page): Promise<Point[]> {
  return locateCells(
    page,
    CHART_SIZE,
    UNPAINTED_COLORS.map((_, index) => ({ rowIndex: 5, columnIndex: 6 + index })),
  );
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await tapButton(page, 'New chart');
  await page.getByRole('textbox', { name: 'Name' }).fill('Test');
  await tapButton(page, 'Create chart');
  await page.getByRole('radio', { name: 'Paint' }).tap();
});

test('acceptance check 2: paint mode', async ({ page }) => {
  await page.getByRole('radio', { name: 'Color 2' }).tap();
  const points = await locateRow(page);

  const gesture = await TouchGesture.startGesture(page, [points[1]]);
  await gesture.movePointers([points[5]], 1);
  await gesture.releasePointers();
  await expect(getButton(page, 'Undo')).toBeEnabled();
  await expect.poll(() => readScreenColors(page, points)).toEqual(PAINTED_COLORS);

  await tapButton(page, 'Undo');
  await expect.poll(() => readScreenColors(page, points)).toEqual(UNPAINTED_COLORS);
});

test('a stroke shows before it is released', async ({ page }) => {
  const points = await locateRow(page);

  const gesture = await TouchGesture.startGesture(page, [points[1]]);
  await gesture.movePointers([points[5]]);

  await expect.poll(() => readScreenColors(page, points)).toEqual(PAINTED_COLORS);
});

test('a pinch zooms and leaves no mark', async ({ page }) => {
  const points = await locateRow(page);
  await page.touchscreen.tap(points[3].x, points[3].y);

  const gesture = await TouchGesture.startGesture(page, [points[2], points[4]]);
  await gesture.movePointers([points[0], points[6]]);
  await gesture.releasePointers();

  // The painted cell is now almost three times as wide, and the tap is still the only undo step.
  await expect
    .poll(() => readScreenColors(page, points))
    .toEqual([CREAM, CREAM, RED, RED, RED, CREAM, CREAM]);
  await tapButton(page, 'Undo');
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('with "Only the stylus paints", a pen paints and a finger does not', async ({ page }) => {
  await tapButton(page, 'Actions for Test');
  await page.getByRole('switch', { name: 'Only the stylus paints' }).first().tap();
  await page.keyboard.press('Escape');
  const points = await locateRow(page);

  await page.touchscreen.tap(points[0].x, points[0].y);
  const session = await page.context().newCDPSession(page);
  const pen = { pointerType: 'pen', button: 'left', clickCount: 1 } as const;
  await session.send('Input.dispatchMouseEvent', { ...pen, ...points[1], type: 'mousePressed' });
  await session.send('Input.dispatchMouseEvent', { ...pen, ...points[5], type: 'mouseMoved' });
  await session.send('Input.dispatchMouseEvent', { ...pen, ...points[5], type: 'mouseReleased' });

  await expect.poll(() => readScreenColors(page, points)).toEqual(PAINTED_COLORS);
});
