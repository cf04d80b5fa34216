import type { Page } from '@playwright/test';

import { captureScreenshot, launchApp, tapButton } from '../support/app';
import {
  dragAcrossCells,
  dragAlongHeader,
  getCanvasRect,
  locateCells,
  tapHeader,
} from '../support/chartCanvas';
import { test } from '../support/fixtures';
import { TouchGesture } from '../support/touch';

const DIAMOND_PATH_SIZE = { width: 21, height: 48 };

async function openChart(page: Page, scenario: string, name: string): Promise<void> {
  await launchApp(page, scenario);
  await tapButton(page, new RegExp(`^${name}`));
  await getCanvasRect(page);
}

test('selection, duplicate and header highlight', async ({ page }) => {
  await openChart(page, 'examples', 'Diamond path');
  await captureScreenshot(page, 'canvas-default');

  await dragAlongHeader(page, DIAMOND_PATH_SIZE, 'row', 2, 4);
  await captureScreenshot(page, 'canvas-row-selection');

  await dragAcrossCells(
    page,
    DIAMOND_PATH_SIZE,
    { rowIndex: 1, columnIndex: 6 },
    { rowIndex: 5, columnIndex: 14 },
  );
  await captureScreenshot(page, 'canvas-selection');

  await tapButton(page, /^Duplicate/);
  await captureScreenshot(page, 'canvas-floating-duplicate');

  await tapButton(page, 'Cancel');
  await tapHeader(page, DIAMOND_PATH_SIZE, 'column', 17);
  await captureScreenshot(page, 'canvas-header-highlight');
});

test('zoom levels', async ({ page }) => {
  await openChart(page, 'examples', 'Diamond path');
  const points = await locateCells(
    page,
    DIAMOND_PATH_SIZE,
    [8, 12, 4, 16].map((columnIndex) => ({ rowIndex: 7, columnIndex })),
  );
  const gesture = await TouchGesture.startGesture(page, points.slice(0, 2));
  await gesture.movePointers(points.slice(2));
  await gesture.releasePointers();
  await captureScreenshot(page, 'canvas-zoomed-in');

  await tapButton(page, 'Zoom to fit');
  await captureScreenshot(page, 'canvas-fitted');
});

test('largest chart', async ({ page }) => {
  await openChart(page, 'large-charts', 'Wall hanging');
  await captureScreenshot(page, 'canvas-largest');

  await tapButton(page, 'Zoom to fit');
  await captureScreenshot(page, 'canvas-largest-fitted');
});

test('offset rows', async ({ page }) => {
  await openChart(page, 'examples', 'Running key');
  await tapButton(page, 'Actions for Running key');
  await page.getByRole('switch', { name: 'Offset rows' }).first().tap();
  await page.keyboard.press('Escape');
  await captureScreenshot(page, 'canvas-offset-rows');
});
