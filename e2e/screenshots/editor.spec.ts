import type { Page } from '@playwright/test';

import { captureScreenshot, getButton, launchApp, tapButton } from '../support/app';
import { dragAcrossCells } from '../support/chartCanvas';
import { test } from '../support/fixtures';
import { createChart, tapEditorMenuItem } from '../support/weaving';

const DIAMOND_PATH_SIZE = { width: 21, height: 48 };

async function selectMotif(page: Page): Promise<void> {
  await launchApp(page, 'examples');
  await tapButton(page, 'Diamond path');
  await page.getByRole('radio', { name: 'Select' }).tap();
  await dragAcrossCells(
    page,
    DIAMOND_PATH_SIZE,
    { rowIndex: 2, columnIndex: 5 },
    { rowIndex: 4, columnIndex: 15 },
  );
}

test('editor, menu and lock', async ({ page }) => {
  await launchApp(page, 'examples');
  await tapButton(page, 'River pebbles');
  await captureScreenshot(page, 'editor');
  await page.getByRole('switch', { name: 'Lock' }).tap();
  await captureScreenshot(page, 'editor-locked');
  await tapButton(page, 'Unlock');
  await tapButton(page, 'Actions for River pebbles');
  await captureScreenshot(page, 'editor-menu');
  await page.getByRole('switch', { name: 'Mirror painting' }).tap();
  await tapButton(page, 'Select all');
  await page.getByRole('radio', { name: 'Paint' }).tap();
  await captureScreenshot(page, 'editor-mirror-painting');
});

test('selection, nudge and duplicate', async ({ page }) => {
  await selectMotif(page);
  await captureScreenshot(page, 'editor-selection');
  while (await getButton(page, 'Nudge up').isEnabled()) await tapButton(page, 'Nudge up');
  await captureScreenshot(page, 'editor-selection-at-edge');
  await tapButton(page, 'Wrap at edges');
  await tapButton(page, 'Nudge up');
  await tapButton(page, 'More');
  await captureScreenshot(page, 'editor-selection-wrapped');
  await tapEditorMenuItem(page, 'Rows…');
  await captureScreenshot(page, 'editor-selection-wrapped-rows');
});

test('clipped duplicate', async ({ page }) => {
  await selectMotif(page);
  await tapButton(page, 'Duplicate motif');
  await captureScreenshot(page, 'editor-duplicate');
  await dragAcrossCells(
    page,
    DIAMOND_PATH_SIZE,
    { rowIndex: 6, columnIndex: 6 },
    { rowIndex: 6, columnIndex: 14 },
  );
  await captureScreenshot(page, 'editor-duplicate-clipped');
  await tapButton(page, 'Paste');
  await captureScreenshot(page, 'editor-duplicate-pasted');
});

test('new chart with its hints', async ({ page }) => {
  await launchApp(page);
  const name = 'Wedding belt from Setesdal, recharted with wide borders';
  await createChart(page, name, 'Pickup', { width: 20, height: 30 });
  await captureScreenshot(page, 'editor-hint-pan');
  await tapButton(page, 'Dismiss tip');
  await captureScreenshot(page, 'editor-hint-headers');
});

test('damaged chart', async ({ page }) => {
  await launchApp(page, 'corrupt-files');
  await tapButton(page, 'River pebbles');
  await getButton(page, 'Try again').waitFor();
  await captureScreenshot(page, 'editor-failed');
});

test('loading chart', async ({ page }) => {
  await launchApp(page, 'chart-loading');
  await tapButton(page, 'River pebbles');
  await captureScreenshot(page, 'editor-loading');
});
