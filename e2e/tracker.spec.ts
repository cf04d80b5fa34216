import type { Locator, Page } from '@playwright/test';

import { getButton, launchApp, relaunchApp, tapButton, waitForStoredFile } from './support/app';
import { expect, test } from './support/fixtures';
import { getCenter, TouchGesture, type Point } from './support/touch';
import {
  getRowHeading,
  getTrackerChart,
  openSampleTracker,
  submitGoToRow,
  weaveFromLibrary,
} from './support/tracker';

const LONG_PRESS_MS = 1000;

async function dragBy(page: Page, locator: Locator, offset: Point): Promise<void> {
  const { x, y } = await getCenter(locator);
  const gesture = await TouchGesture.startGesture(page, [{ x, y }]);
  await gesture.movePointers([{ x: x + offset.x, y: y + offset.y }]);
  await gesture.releasePointers();
}

async function tapCenter(page: Page, locator: Locator): Promise<void> {
  const { x, y } = await getCenter(locator);
  await page.touchscreen.tap(x, y);
}

test('keys and buttons advance one row each, and the row survives a relaunch', async ({ page }) => {
  await launchApp(page);
  await tapButton(page, 'Add example charts');
  await weaveFromLibrary(page, 'Fern');

  await getButton(page, 'Next').click();
  await page.keyboard.press('Space');
  await page.keyboard.press('Enter');
  // Each further `down` without an `up` is an auto-repeat.
  for (let repeatIndex = 0; repeatIndex < 10; repeatIndex++) await page.keyboard.down('PageDown');
  await page.keyboard.up('PageDown');
  await waitForStoredFile(page, 'tracking.json', '"currentRow":4,');
  await relaunchApp(page);
  await tapButton(page, /^Continue weaving/);

  await expect(getRowHeading(page)).toHaveText('Row 5 of 40');
});

test('with tap-anywhere on, a tap on each part of the screen advances one row', async ({ page }) => {
  await openSampleTracker(page);
  await page.getByRole('switch', { name: 'Tap anywhere' }).tap();
  const targets = [
    getRowHeading(page),
    getTrackerChart(page),
    page.getByRole('img', { name: /^Whole chart/ }),
    page.getByLabel('Block counts'),
    page.getByText(/^Last woven/),
    getButton(page, 'Next'),
  ];

  for (const [index, target] of targets.entries()) {
    await tapCenter(page, target);
    await expect(getRowHeading(page)).toHaveText(`Row ${23 + index} of 48`);
  }
});

test('with tap-anywhere on, scrolling and zooming a wide chart keep the row', async ({ page }) => {
  await launchApp(page, 'large-charts');
  await weaveFromLibrary(page, 'Wall hanging');
  await page.getByRole('switch', { name: 'Tap anywhere' }).tap();
  const counts = page.getByLabel('Block counts');
  const { x, y } = await getCenter(getTrackerChart(page));

  await dragBy(page, getTrackerChart(page), { x: -120, y: 0 });
  const pinch = await TouchGesture.startGesture(page, [
    { x: x - 30, y },
    { x: x + 30, y },
  ]);
  await pinch.movePointers([
    { x: x - 90, y },
    { x: x + 90, y },
  ]);
  await pinch.releasePointers();
  await dragBy(page, counts, { x: 0, y: -80 });

  await expect.poll(() => counts.evaluate((element) => element.scrollTop)).toBeGreaterThan(0);
  await expect(getRowHeading(page)).toHaveText('Row 1 of 2000');
});

test('the buttons stay in place when the counts and the status change', async ({ page }) => {
  await launchApp(page, 'large-charts');
  await weaveFromLibrary(page, 'Wall hanging');
  const initialBounds = await getButton(page, 'Next').boundingBox();

  await submitGoToRow(page, 2000);
  await tapButton(page, 'Next');
  await page.getByText('End of chart').waitFor();

  await expect.poll(() => getButton(page, 'Next').boundingBox()).toEqual(initialBounds);
});

test('a long press and drag reorders the charts of a project', async ({ page }) => {
  await page.clock.install();
  await launchApp(page, 'examples');
  await tapButton(page, 'Camera strap');
  const cards = page.getByRole('button', { name: /, Row \d+ of 48$/ });
  await expect(cards).toHaveCount(2);
  await cards.first().hover({ trial: true });
  const destination = await getCenter(cards.last());

  const drag = await TouchGesture.startGesture(page, [await getCenter(cards.first())]);
  await page.clock.runFor(LONG_PRESS_MS);
  await drag.movePointers([{ x: destination.x, y: destination.y + 20 }]);
  await expect.poll(async () => (await getCenter(cards.last())).y).toBeLessThan(destination.y);
  await drag.releasePointers();

  await expect(cards).toHaveText([/^Running key/, /^Diamond path/]);
});
