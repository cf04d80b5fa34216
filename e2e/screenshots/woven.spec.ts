import type { Page } from '@playwright/test';

import { captureScreenshot, launchApp, tapButton } from '../support/app';
import { test } from '../support/fixtures';
import { openChart } from '../support/weaving';

async function openWovenView(page: Page, chartName: string, scenario = 'examples'): Promise<void> {
  await openChart(page, scenario, chartName);
  await tapButton(page, /^(Woven|Open woven view)$/);
  await page.getByRole('img', { name: 'Woven band', exact: true }).waitFor();
}

for (const scenario of ['examples', 'covers', 'corrupt-files']) {
  test(`covers in the ${scenario} scenario`, async ({ page }) => {
    await launchApp(page, scenario);
    await page
      .getByTestId(/^thumbnail-/)
      .first()
      .waitFor();
    await captureScreenshot(page, `thumbnails-${scenario}`);
  });
}

test('sample bands', async ({ page }) => {
  await launchApp(page);
  await captureScreenshot(page, 'thumbnails-fan');
  await tapButton(page, 'New chart');
  await page.getByRole('radio', { name: 'Warp floats' }).waitFor();
  await captureScreenshot(page, 'thumbnails-samples');
});

test('the live side panel', { tag: '@tablet' }, async ({ page }) => {
  await openChart(page, 'examples', 'Diamond path');
  await page.getByRole('img', { name: 'Live preview of the woven band' }).waitFor();
  await captureScreenshot(page, 'woven-side-panel');
});

test('front and back', async ({ page }) => {
  await openWovenView(page, 'Diamond path');
  await captureScreenshot(page, 'woven-both');
  await tapButton(page, 'Zoom in');
  await page.getByText('200%').waitFor();
  await tapButton(page, 'Zoom in');
  await captureScreenshot(page, 'woven-zoomed');
});

test('an inkle band', async ({ page }) => {
  await openWovenView(page, 'Harbor strap');
  await captureScreenshot(page, 'woven-inkle');
});

test('the back alone', async ({ page }) => {
  await openWovenView(page, 'Running key');
  await page.getByRole('radio', { name: 'Back only' }).tap();
  await captureScreenshot(page, 'woven-back');
});

test('a weave with a plain back', async ({ page }) => {
  await openWovenView(page, 'Little hearts');
  await captureScreenshot(page, 'woven-one-sided');
});

test('the largest chart', async ({ page }) => {
  await openWovenView(page, 'Wall hanging', 'large-charts');
  await captureScreenshot(page, 'woven-largest');
});
