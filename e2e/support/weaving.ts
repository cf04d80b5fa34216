import type { Locator, Page } from '@playwright/test';

import type { ChartSize } from '@/domain/chart/chart';

import { launchApp, tapButton } from './app';
import { getCanvasRect } from './chartCanvas';

export function getTextField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Creates a chart from the library and waits for the Editor. */
export async function createChart(
  page: Page,
  name: string,
  structure: string,
  size: ChartSize,
): Promise<void> {
  await tapButton(page, 'Add');
  await page.getByRole('dialog').getByRole('button', { name: 'New chart' }).tap();
  await getTextField(page, 'Name').fill(name);
  await getTextField(page, 'Columns').fill(String(size.width));
  await getTextField(page, 'Rows').fill(String(size.height));
  await page.getByRole('radio', { name: structure }).tap();
  await tapButton(page, 'Create chart');
  await getCanvasRect(page);
}

export async function openChart(page: Page, scenario: string, chartName: string): Promise<void> {
  await launchApp(page, scenario);
  await page.getByPlaceholder(/^Search/).fill(chartName);
  await tapButton(page, new RegExp(`^${chartName}`));
}

export async function tapEditorMenuItem(page: Page, label: string): Promise<void> {
  await getCanvasRect(page);
  await tapButton(page, /^Actions for/);
  await tapButton(page, label);
}
