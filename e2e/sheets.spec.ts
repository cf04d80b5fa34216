import { getButton, launchApp, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { getCenter } from './support/touch';

test('a sheet that is taller than the rotated window stays on screen', async ({ page }) => {
  await launchApp(page);
  await tapButton(page, 'Add');
  await tapButton(page, 'New chart');
  await getButton(page, 'Create chart').tap({ trial: true });

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(getButton(page, 'Create chart')).toBeInViewport({ ratio: 1 });
});

test('a double tap on a button leaves its sheet open', async ({ page }) => {
  await launchApp(page);
  const { x, y } = await getCenter(getButton(page, 'Add'));

  await page.mouse.dblclick(x, y);

  await tapButton(page, 'New folder');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeVisible();
});
