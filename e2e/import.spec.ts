import { getButton, launchApp, relaunchApp, tapButton } from './support/app';
import { captureSharedFile, openIncomingFile, pickFiles } from './support/files';
import { expect, test } from './support/fixtures';

test('acceptance check 12: import', async ({ page, context }) => {
  await launchApp(page, 'examples');
  await context.setOffline(true);
  await tapButton(page, 'Actions for River pebbles');
  const exportedFile = await captureSharedFile(page, 'Share file');
  await tapButton(page, 'Actions for River pebbles');
  await tapButton(page, 'Delete');
  await page.getByRole('heading', { name: 'Delete “River pebbles”?' }).waitFor();
  await tapButton(page, 'Delete');
  await expect(page.getByText('River pebbles')).toHaveCount(0);

  await openIncomingFile(page, exportedFile);
  await expect(page.getByTestId('chart-preview')).toBeVisible();
  await tapButton(page, 'Import chart');

  await tapButton(page, 'Actions for River pebbles');
  const reexportedFile = await captureSharedFile(page, 'Share file');
  expect(JSON.parse(reexportedFile.buffer.toString()).chart).toEqual(
    JSON.parse(exportedFile.buffer.toString()).chart,
  );
});

test('a backup restores the current row on a new device, and it survives a relaunch', async ({ page }) => {
  await launchApp(page, 'examples');
  await tapButton(page, 'Settings');
  await tapButton(page, 'Back up everything');
  const backupFile = await captureSharedFile(page, 'Create backup');

  await launchApp(page);
  await tapButton(page, 'Add');
  await pickFiles(page, 'Import file', [backupFile]);
  await tapButton(page, 'Import backup');
  await page.getByText('Backup imported').waitFor();
  await relaunchApp(page);

  await expect(getButton(page, 'Actions for Inkle')).toBeVisible();
  await expect(page.getByText('Row 22 of 48')).toBeVisible();
});
