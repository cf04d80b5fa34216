import { captureScreenshot, getButton, launchApp, tapButton } from '../support/app';
import { test } from '../support/fixtures';

test('settings and help', async ({ page }) => {
  await launchApp(page, 'examples');
  await tapButton(page, 'Settings');
  await captureScreenshot(page, 'settings');
  await page.getByRole('textbox', { name: 'Columns' }).fill('401');
  await captureScreenshot(page, 'settings-invalid-size');
  await getButton(page, 'Help').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'settings-scrolled');
  await tapButton(page, 'Help');
  await captureScreenshot(page, 'help');
});
