import type { Page } from '@playwright/test';

import { captureScreenshot, launchApp, tapButton } from '../support/app';
import { dragAlongHeader, getCanvasRect, tapCell } from '../support/chartCanvas';
import { test } from '../support/fixtures';
import { createChart, getTextField, openChart, tapEditorMenuItem } from '../support/weaving';

const PEBBLE_CHART_SIZE = { width: 16, height: 30 };
const AUTOSAVE_TIMEOUT_MS = 1000;

async function openChartTool(page: Page, scenario: string, chartName: string, tool: string): Promise<void> {
  await openChart(page, scenario, chartName);
  await tapEditorMenuItem(page, tool);
}

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page
    .getByRole('heading', { name })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
}

test('pebble fill and the findings of the weaving check', async ({ page }) => {
  await launchApp(page, 'examples');
  await createChart(page, 'Pebble band', 'Pebble weave', PEBBLE_CHART_SIZE);
  await tapEditorMenuItem(page, 'Fill pebble rows');
  await captureScreenshot(page, 'weaving-pebble-fill');

  await tapButton(page, 'Fill rows');
  await getCanvasRect(page);
  await page.getByRole('radio', { name: /^Color 1,/ }).tap();
  await tapCell(page, PEBBLE_CHART_SIZE, { rowIndex: 0, columnIndex: 2 });
  await tapCell(page, PEBBLE_CHART_SIZE, { rowIndex: 4, columnIndex: 9 });
  await page.getByRole('radio', { name: /^Color 3,/ }).tap();
  await tapCell(page, PEBBLE_CHART_SIZE, { rowIndex: 1, columnIndex: 12 });
  await tapEditorMenuItem(page, 'Weaving check');
  await captureScreenshot(page, 'weaving-check-findings');

  await page.getByRole('button', { name: 'Float over 7 rows' }).last().tap();
  await captureScreenshot(page, 'weaving-check-selected');
});

test('pebble fill of a selection, and a clean weaving check', async ({ page }) => {
  await openChartTool(page, 'examples', 'River pebbles', 'Weaving check');
  await captureScreenshot(page, 'weaving-check-clean');

  await tapButton(page, 'Done');
  await dragAlongHeader(page, { width: 24, height: 48 }, 'column', 4, 11);
  await tapEditorMenuItem(page, 'Fill pebble rows');
  await captureScreenshot(page, 'weaving-pebble-fill-selection');

  await page.getByRole('radio', { name: 'Whole chart' }).tap();
  await captureScreenshot(page, 'weaving-pebble-fill-borders');
});

test('warp plan', async ({ page }) => {
  await openChartTool(page, 'examples', 'Harbor strap', 'Warp plan');
  await captureScreenshot(page, 'weaving-plan');

  await scrollToHeading(page, 'Your band');
  await captureScreenshot(page, 'weaving-plan-results');

  await getTextField(page, 'Take-up').fill('100');
  await captureScreenshot(page, 'weaving-plan-error');

  await getTextField(page, 'Take-up').fill('19');
  await scrollToHeading(page, 'Assumptions');
  await captureScreenshot(page, 'weaving-plan-assumptions');
});

test('print sheet', async ({ page }) => {
  await openChartTool(page, 'examples', 'Diamond path', 'Print');
  await captureScreenshot(page, 'weaving-print');

  await page.getByRole('switch', { name: 'Written row counts' }).tap();
  await getTextField(page, 'To row').fill('99');
  await captureScreenshot(page, 'weaving-print-error');
});

test('warp plan and print sheet of the largest chart', async ({ page }) => {
  await openChartTool(page, 'large-charts', 'Wall hanging', 'Warp plan');
  await captureScreenshot(page, 'weaving-plan-largest');

  await scrollToHeading(page, 'Your band');
  await captureScreenshot(page, 'weaving-plan-largest-results');

  await tapButton(page, 'Print or save as PDF');
  await captureScreenshot(page, 'weaving-print-page-limit');
});

test('the woven view, the warp plan and the print sheet while the chart is loading', async ({ page }) => {
  await openChart(page, 'write-pending', 'Diamond path');
  await page.getByRole('switch', { name: 'Lock' }).tap();
  await page.waitForTimeout(AUTOSAVE_TIMEOUT_MS);

  await tapButton(page, /^(Woven|Open woven view)$/);
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreenshot(page, 'woven-loading');

  await tapButton(page, 'Back');
  await tapEditorMenuItem(page, 'Warp plan');
  await captureScreenshot(page, 'weaving-plan-loading');

  await tapButton(page, 'Print or save as PDF');
  await captureScreenshot(page, 'weaving-print-loading');
});
