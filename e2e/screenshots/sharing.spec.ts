import type { Page } from '@playwright/test';

import { captureScreenshot, getScreenshotPath, launchApp, tapButton } from '../support/app';
import { test } from '../support/fixtures';

async function saveSharedImage(page: Page, name: string): Promise<void> {
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Share image')]);
  await download.saveAs(getScreenshotPath(name));
}

test('share sheet and shared image', async ({ page }) => {
  await launchApp(page, 'examples');
  await tapButton(page, 'Diamond path');
  await tapButton(page, 'Share');
  await captureScreenshot(page, 'share-sheet');
  await saveSharedImage(page, 'share-image');
});

test('shared image of the largest chart', async ({ page }) => {
  await launchApp(page, 'large-charts');
  await tapButton(page, 'Actions for Wall hanging');
  await saveSharedImage(page, 'share-image-largest');
});
