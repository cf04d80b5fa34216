import type { Page } from '@playwright/test';

import { captureScreenshot, launchApp, tapButton } from '../support/app';
import {
  captureSharedFile,
  createTestFile,
  openIncomingFile,
  pickFiles,
  readRepositoryFile,
  type TestFile,
} from '../support/files';
import { test } from '../support/fixtures';

async function readExampleFile(name: string, chartOverrides: object = {}): Promise<TestFile> {
  const json = JSON.parse((await readRepositoryFile(`assets/examples/${name}.json`)).buffer.toString());
  return createTestFile(
    `${name}.bandchart`,
    JSON.stringify({ ...json, chart: { ...json.chart, ...chartOverrides } }),
  );
}

async function captureState(page: Page, name: string, expectedText: string): Promise<void> {
  await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
  await captureScreenshot(page, name);
}

async function openBackupSheet(page: Page, scenario: string): Promise<void> {
  await launchApp(page, scenario);
  await tapButton(page, 'Settings');
  await tapButton(page, 'Back up everything');
}

test('import', async ({ page }) => {
  const tooWideFile = await readRepositoryFile('dev/fixtures/import/invalid/too-wide.bandchart');
  const truncatedFile = await readRepositoryFile('dev/fixtures/import/invalid/truncated.bandchart');
  const exampleFiles = await Promise.all(
    ['fern', 'running-key', 'little-hearts'].map((name) => readExampleFile(name)),
  );
  await launchApp(page, 'examples');

  await openIncomingFile(page, await readExampleFile('diamond-path', { name: 'Sámi shoe band' }));
  await captureState(page, 'import-chart', 'Import chart');
  await openIncomingFile(
    page,
    await readExampleFile('river-pebbles', { name: 'Grandmother’s wedding belt 🧶 '.repeat(3) }),
  );
  await captureState(page, 'import-long-name', 'Grandmother');
  await openIncomingFile(page, tooWideFile);
  await captureState(page, 'import-invalid', 'Not a valid chart file');
  await pickFiles(page, 'Choose another file', [tooWideFile, truncatedFile]);
  await captureState(page, 'import-all-invalid', '2 files cannot be imported');
  await pickFiles(page, 'Choose another file', [...exampleFiles, truncatedFile]);
  await captureState(page, 'import-several', 'Import 3 charts');

  await page.evaluate(() => {
    Blob.prototype.arrayBuffer = () => new Promise(() => {});
  });
  await tapButton(page, 'Import 3 charts');
  await captureState(page, 'import-progress', 'Importing');
  await tapButton(page, 'Back');
  await openIncomingFile(page, exampleFiles[0]);
  await captureState(page, 'import-loading', 'Reading files');
});

test('backup and restore', async ({ page }) => {
  await openBackupSheet(page, 'examples');
  await captureState(page, 'backup', 'Create backup');
  const backupFile = await captureSharedFile(page, 'Create backup');
  await captureState(page, 'backup-ready', 'Backup file ready');
  await openIncomingFile(page, backupFile);
  await captureState(page, 'import-backup', 'Import backup');
});

test('running backup', async ({ page }) => {
  await openBackupSheet(page, 'large-library');
  await captureState(page, 'backup-large', 'Create backup');
  // A long task yields through a timeout of 0 ms, so dropping those suspends it after its first time slice.
  await page.evaluate(() => {
    const { setTimeout } = window;
    Object.assign(window, {
      setTimeout: (handler: () => void, delay?: number) => (delay === 0 ? 0 : setTimeout(handler, delay)),
    });
  });
  await tapButton(page, 'Create backup');
  await captureState(page, 'backup-running', 'Packing charts');
});

test('failed backup', async ({ page }) => {
  await openBackupSheet(page, 'examples');
  await page.evaluate(() => {
    TextEncoder.prototype.encode = () => {
      throw new RangeError('array buffer allocation failed');
    };
  });
  await tapButton(page, 'Create backup');
  await captureState(page, 'backup-failed', 'No backup was made');
});

test('backup with a damaged chart', async ({ page }) => {
  await openBackupSheet(page, 'corrupt-files');
  await tapButton(page, 'Create backup');
  await captureState(page, 'backup-skipped', 'Backup file ready');
});

test('write failure', async ({ page }) => {
  await launchApp(page, 'write-failure');
  await openIncomingFile(page, await readExampleFile('fern'));
  await tapButton(page, 'Import chart');
  await captureState(page, 'import-failed', 'Nothing was imported');
  await tapButton(page, 'Back');
  await tapButton(page, 'Actions for Diamond path');
  await tapButton(page, 'Lock');
  await captureState(page, 'storage-save-error', 'Changes not saved');
});

test('recovery', async ({ page }) => {
  await launchApp(page, 'corrupt-index');
  await captureState(page, 'storage-recovery', 'Library rebuilt');
});
