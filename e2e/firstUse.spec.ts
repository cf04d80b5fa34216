import type { Page } from '@playwright/test';

import { launchApp, relaunchApp, tapButton, waitForStoredFile } from './support/app';
import { dragAcrossCells, locateCells, readScreenColors } from './support/chartCanvas';
import { expect, test } from './support/fixtures';
import { getRowHeading } from './support/tracker';
import { createChart } from './support/weaving';

const CHART_SIZE = { width: 21, height: 48 };
const MOTIF_INDICES = [9, 10, 11];
const [CREAM, RED] = ['#F3EAD8', '#B3261E'];
const BAR_COLORS = [CREAM, CREAM, CREAM, RED, RED, RED, CREAM, CREAM, CREAM];
const CROSS_COLORS = [CREAM, RED, CREAM, RED, RED, RED, CREAM, RED, CREAM];

/** Returns the colors on screen of the motif's 3×3 cells, in row-major order. */
async function readMotifColors(page: Page): Promise<string[]> {
  const cells = MOTIF_INDICES.flatMap((rowIndex) =>
    MOTIF_INDICES.map((columnIndex) => ({ rowIndex, columnIndex })),
  );
  return readScreenColors(page, await locateCells(page, CHART_SIZE, cells));
}

test('a new user’s painted chart and woven rows survive a relaunch', async ({ page }) => {
  await test.step('create a chart and paint a cross in two strokes', async () => {
    await launchApp(page);
    await createChart(page, 'Hat band', 'Pickup', CHART_SIZE);
    await page.getByRole('radio', { name: 'Paint' }).tap();
    await dragAcrossCells(
      page,
      CHART_SIZE,
      { rowIndex: 10, columnIndex: 9 },
      { rowIndex: 10, columnIndex: 11 },
    );
    await dragAcrossCells(
      page,
      CHART_SIZE,
      { rowIndex: 9, columnIndex: 10 },
      { rowIndex: 11, columnIndex: 10 },
    );
    await expect.poll(() => readMotifColors(page)).toEqual(CROSS_COLORS);
  });

  await test.step('undo and redo the second stroke', async () => {
    await tapButton(page, 'Undo');
    await expect.poll(() => readMotifColors(page)).toEqual(BAR_COLORS);
    await tapButton(page, 'Redo');
  });

  await test.step('weave ten rows', async () => {
    await tapButton(page, 'Weave');
    for (let stepIndex = 0; stepIndex < 10; stepIndex++) await tapButton(page, 'Next');
    await waitForStoredFile(page, 'tracking.json', '"currentRow":10,');
    await waitForStoredFile(page, 'library.json', '"chartIds":["');
  });

  await relaunchApp(page);

  await tapButton(page, /^Continue weaving/);
  await expect(getRowHeading(page)).toHaveText('Row 11 of 48');
  await expect(page.getByLabel('Block counts').getByRole('button')).toHaveText(['9', '3', '9']);
  await tapButton(page, 'More');
  await tapButton(page, 'Edit chart');
  await expect.poll(() => readMotifColors(page)).toEqual(CROSS_COLORS);
});
