import { serializeChartFile } from '@/domain/formats/chartFile';
import { createChartFromRows } from '@dev/testing/chartBuilders';

import { captureScreenshot, launchApp, tapButton } from '../support/app';
import { createTestFile, openIncomingFile } from '../support/files';
import { test } from '../support/fixtures';
import { openSampleTracker, submitGoToRow, weaveFromLibrary } from '../support/tracker';

test('tracker and its sheets', async ({ page }) => {
  await openSampleTracker(page);
  await captureScreenshot(page, 'tracker');
  await page.getByLabel('Block counts').getByRole('button').nth(4).tap();
  await captureScreenshot(page, 'tracker-highlight');

  await tapButton(page, 'Repeat 17–32');
  await captureScreenshot(page, 'tracker-repeat');
  await page.getByRole('textbox', { name: 'Start row' }).fill('40');
  await captureScreenshot(page, 'tracker-repeat-invalid');
  await tapButton(page, 'Use 17–32');
  await tapButton(page, 'Set repeat');

  await tapButton(page, '3 repeats woven');
  await captureScreenshot(page, 'tracker-repeat-count');
  await tapButton(page, 'Save');

  await tapButton(page, 'More');
  await captureScreenshot(page, 'tracker-menu');
  await tapButton(page, 'Reading direction');
  await captureScreenshot(page, 'tracker-reading-direction');
  await page.getByRole('radio', { name: 'Row 1 at the bottom' }).tap();

  await submitGoToRow(page, 48);
  await captureScreenshot(page, 'tracker-clear-repeat');
  await tapButton(page, 'Cancel');
  await captureScreenshot(page, 'tracker-go-to-row');
  await tapButton(page, 'Go');
  await tapButton(page, 'Clear and go');
  await captureScreenshot(page, 'tracker-undo');
  await tapButton(page, 'Next');
  await captureScreenshot(page, 'tracker-end-of-chart');
});

test('tracker with a pebble row', async ({ page }) => {
  await launchApp(page, 'examples');
  await weaveFromLibrary(page, 'River pebbles');
  await captureScreenshot(page, 'tracker-pebble');
});

test('tracker with offset rows', async ({ page }) => {
  await launchApp(page, 'examples');
  await tapButton(page, 'Running key');
  await tapButton(page, 'Actions for Running key');
  await page.getByRole('switch', { name: 'Offset rows' }).first().tap();
  await page.keyboard.press('Escape');
  await tapButton(page, 'Weave');
  await tapButton(page, 'Next');
  await captureScreenshot(page, 'tracker-offset-rows');
});

test('tracker with a 400×2000 chart', async ({ page }) => {
  await launchApp(page, 'large-charts');
  await weaveFromLibrary(page, 'Wall hanging');
  await tapButton(page, 'Repeat');
  await page.getByRole('textbox', { name: 'Start row' }).fill('1203');
  await tapButton(page, 'Set repeat');
  await tapButton(page, 'Next');
  await captureScreenshot(page, 'tracker-wide');
  await tapButton(page, 'Zoom in');
  await page.getByLabel('Block counts').getByRole('button').nth(11).tap();
  await captureScreenshot(page, 'tracker-wide-zoomed');
});

test('tracker with 400 counts in a row', async ({ page }) => {
  const chart = createChartFromRows(['AB', 'BC', 'CA', 'BA'].map((pair) => pair.repeat(200)));
  await launchApp(page);
  await openIncomingFile(
    page,
    createTestFile('checks.bandchart', serializeChartFile({ name: 'Checks', chart })),
  );
  await tapButton(page, 'Import chart');
  await weaveFromLibrary(page, 'Checks');
  await captureScreenshot(page, 'tracker-400-counts');

  await page.getByLabel('Block counts').evaluate((element) => (element.scrollTop = element.scrollHeight));
  await captureScreenshot(page, 'tracker-400-counts-end');
  await page.getByLabel('Block counts').getByRole('button').last().tap();
  await captureScreenshot(page, 'tracker-400-counts-highlight');
});

test('tracker while the chart loads', async ({ page }) => {
  await launchApp(page, 'chart-loading');
  await tapButton(page, /^Continue weaving/);
  await captureScreenshot(page, 'tracker-loading');
});

test('tracker after rotation', async ({ page }) => {
  await openSampleTracker(page);
  await page.getByLabel('Block counts').getByRole('button').nth(3).tap();
  await page.setViewportSize(await page.evaluate(() => ({ width: innerHeight, height: innerWidth })));
  await captureScreenshot(page, 'tracker-rotated');
});

test('tracker with a damaged chart', async ({ page }) => {
  await launchApp(page, 'corrupt-project-chart');
  await tapButton(page, 'Camera strap');
  await tapButton(page, /^Running key,/);
  await captureScreenshot(page, 'tracker-error');
  await tapButton(page, 'Back');
  await captureScreenshot(page, 'project-damaged-chart');
});
