import type { Page } from '@playwright/test';

import { captureScreenshot, launchApp, tapButton } from '../support/app';
import { getCanvasRect, tapHeader } from '../support/chartCanvas';
import { test } from '../support/fixtures';
import { getTextField, tapEditorMenuItem } from '../support/weaving';

const DIAMOND_PATH_SIZE = { width: 21, height: 48 };

function fillField(page: Page, name: string, text: string): Promise<void> {
  return getTextField(page, name).fill(text);
}

function tapOption(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('radio', { name }).tap();
}

test.beforeEach(async ({ page }) => {
  await launchApp(page, 'examples');
  await tapButton(page, /^Diamond path/);
  await getCanvasRect(page);
});

test('row menu', async ({ page }) => {
  await tapHeader(page, DIAMOND_PATH_SIZE, 'row', 2);
  await captureScreenshot(page, 'tools-row-menu');

  await fillField(page, 'Rows to insert', '1990');
  await tapButton(page, 'Insert after');
  await captureScreenshot(page, 'tools-row-menu-refusal');

  await fillField(page, 'Rows to insert', '2');
  await tapButton(page, 'Insert after');
  await captureScreenshot(page, 'tools-rows-inserted');
});

test('column menu', async ({ page }) => {
  await tapHeader(page, DIAMOND_PATH_SIZE, 'column', 5);
  await fillField(page, 'To column', '9');
  await captureScreenshot(page, 'tools-column-menu');

  await fillField(page, 'To column', '99');
  await captureScreenshot(page, 'tools-column-menu-error');
});

test('color editor', async ({ page }) => {
  await tapButton(page, 'Edit colors');
  await captureScreenshot(page, 'tools-colors-unchanged');

  await fillField(page, 'Hex', '#8C2F4B');
  await getTextField(page, 'Hex').blur();
  await captureScreenshot(page, 'tools-colors');

  await fillField(page, 'Hex', '#12GG34');
  await captureScreenshot(page, 'tools-colors-hex-error');

  await fillField(page, 'Hex', '#2E8B7F');
  await tapOption(page, 'Selected columns');
  await fillField(page, 'From column', '8');
  await fillField(page, 'To column', '14');
  await captureScreenshot(page, 'tools-colors-columns');

  await tapButton(page, 'Apply');
  await tapButton(page, 'Edit colors');
  await captureScreenshot(page, 'tools-colors-overrides');

  await tapButton(page, 'Remove color');
  await captureScreenshot(page, 'tools-colors-replace');
});

test('full palette', async ({ page }) => {
  await tapButton(page, 'Edit colors');
  for (let colorCount = 4; colorCount < 32; colorCount++) await tapButton(page, 'Add color');
  await captureScreenshot(page, 'tools-colors-full');

  await tapOption(page, 'Selected columns');
  await fillField(page, 'Hex', '#1A2B3C');
  await captureScreenshot(page, 'tools-colors-overwrite');

  await tapOption(page, 'Whole chart');
  await tapButton(page, 'Add color');
  await captureScreenshot(page, 'tools-colors-refusal');
});

test('guidelines', async ({ page }) => {
  await tapButton(page, 'Guidelines');
  await captureScreenshot(page, 'tools-guidelines');

  await fillField(page, 'Spacing in columns', '101');
  await captureScreenshot(page, 'tools-guidelines-error');
});

test('mirror and extend', async ({ page }) => {
  await tapEditorMenuItem(page, 'Mirror and extend');
  await captureScreenshot(page, 'tools-mirror');
});

test('combine', async ({ page }) => {
  await tapButton(page, 'Combine');
  await captureScreenshot(page, 'tools-combine-empty');

  await tapButton(page, 'Choose second chart');
  await captureScreenshot(page, 'tools-combine-picker');

  await page
    .getByRole('dialog')
    .getByPlaceholder(/Search/)
    .fill('river');
  await tapButton(page, 'River pebbles');
  await captureScreenshot(page, 'tools-combine');

  await tapOption(page, 'Stack rows');
  await captureScreenshot(page, 'tools-combine-refusal');

  await tapOption(page, 'Side by side');
  await tapButton(page, 'Create chart');
  await captureScreenshot(page, 'tools-combine-result');
});
