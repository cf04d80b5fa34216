import { captureScreenshot, getButton } from '../support/app';
import { test } from '../support/fixtures';

test('loading skeleton', async ({ page }) => {
  await page.goto('/?scenario=loading');
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreenshot(page, 'startup-loading');
});

test('unreadable storage', async ({ page }) => {
  await page.goto('/?scenario=read-failure');
  await getButton(page, 'Try again').waitFor();
  await captureScreenshot(page, 'startup-error');
});
