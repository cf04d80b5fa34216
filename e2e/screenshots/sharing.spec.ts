import { captureScreenshot, getScreenshotPath, launchApp, tapButton } from '../support/app';
import { test } from '../support/fixtures';

test('share sheet and shared image', async ({ page }) => {
  await launchApp(page, 'examples');
  await tapButton(page, 'Diamond path');
  await tapButton(page, 'Share');
  await captureScreenshot(page, 'share-sheet');

  const download = page.waitForEvent('download');
  await tapButton(page, 'Share image');
  await (await download).saveAs(getScreenshotPath('share-image'));
});
