import type { Page } from '@playwright/test';

import { getButton, launchApp, tapButton } from './support/app';
import { dragAlongHeader, locateCells, readScreenColors, tapCell } from './support/chartCanvas';
import { expect, test } from './support/fixtures';
import { getCenter, TouchGesture } from './support/touch';
import { createChart } from './support/weaving';

const CHART_SIZE = { width: 20, height: 30 };
const [CREAM, RED, NAVY] = ['#F3EAD8', '#B3261E', '#1F3A5F'];
const INITIAL_COLORS = [CREAM, NAVY, RED, CREAM, RED, CREAM];

/** Returns the colors on screen of rows 1 to 6 in the first column. */
async function readFirstColumn(page: Page): Promise<string[]> {
  const cells = INITIAL_COLORS.map((_, rowIndex) => ({ rowIndex, columnIndex: 0 }));
  return readScreenColors(page, await locateCells(page, CHART_SIZE, cells));
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await createChart(page, 'Test', 'Pickup', CHART_SIZE);
  await tapCell(page, CHART_SIZE, { rowIndex: 2, columnIndex: 0 });
  await tapCell(page, CHART_SIZE, { rowIndex: 4, columnIndex: 0 });
  await page.getByRole('radio', { name: 'Color 3' }).tap();
  await tapCell(page, CHART_SIZE, { rowIndex: 1, columnIndex: 0 });
});

test('acceptance check 4: lock', async ({ page }) => {
  await page.getByRole('switch', { name: 'Lock' }).tap();

  await tapCell(page, CHART_SIZE, { rowIndex: 0, columnIndex: 0 });

  await expect(page.getByText('Chart locked')).toBeVisible();
  await expect.poll(() => readFirstColumn(page)).toEqual(INITIAL_COLORS);
});

test('acceptance check 6: nudge', async ({ page }) => {
  await dragAlongHeader(page, CHART_SIZE, 'row', 2, 4);

  await tapButton(page, 'Nudge up');

  await expect(page.getByText('Rows 2–4 · Columns 1–20')).toBeVisible();
  await expect.poll(() => readFirstColumn(page)).toEqual([CREAM, RED, CREAM, RED, NAVY, CREAM]);
});

test('holding Nudge up repeats to the edge, and one Undo reverts the hold', async ({ page }) => {
  await dragAlongHeader(page, CHART_SIZE, 'row', 2, 4);
  const gesture = await TouchGesture.startGesture(page, [await getCenter(getButton(page, 'Nudge up'))]);
  await expect(page.getByText('Rows 1–3 · Columns 1–20')).toBeVisible();
  await gesture.releasePointers();

  await tapButton(page, 'Undo');

  await expect(page.getByText('Rows 3–5 · Columns 1–20')).toBeVisible();
  await expect.poll(() => readFirstColumn(page)).toEqual(INITIAL_COLORS);
});
