import type { Locator, Page } from '@playwright/test';

import { launchApp, tapButton } from './app';

export function getRowHeading(page: Page): Locator {
  return page.getByRole('heading', { name: /^Row \d+ of \d+$/ });
}

export function getTrackerChart(page: Page): Locator {
  return page.getByRole('img', { name: /^Chart rows around/ });
}

/** Waits until no closing sheet or screen transition covers the Tracker. */
async function waitForTracker(page: Page): Promise<void> {
  await getTrackerChart(page).hover({ trial: true });
}

/** Opens "Diamond path" on row 22 of 48, with rows 17 to 32 as the repeat and 3 repeats woven. */
export async function openSampleTracker(page: Page): Promise<void> {
  await launchApp(page, 'examples');
  await tapButton(page, /^Continue weaving/);
  await waitForTracker(page);
}

export async function weaveFromLibrary(page: Page, chartName: string): Promise<void> {
  await tapButton(page, `Actions for ${chartName}`);
  await tapButton(page, 'Weave');
  await waitForTracker(page);
}

export async function submitGoToRow(page: Page, rowNumber: number): Promise<void> {
  await tapButton(page, 'More');
  await tapButton(page, 'Go to row');
  await page.getByRole('textbox', { name: 'Row' }).fill(String(rowNumber));
  await tapButton(page, 'Go');
}
