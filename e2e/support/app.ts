import path from 'node:path';

import type { Locator, Page } from '@playwright/test';

import { REPOSITORY_ROOT } from './baseConfig';
import { expect, test } from './fixtures';

/** Covered screens and sheets are excluded, because they are hidden from the accessibility tree. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).tap();
}

async function waitForLibrary(page: Page): Promise<void> {
  await page.getByLabel('Add', { exact: true }).waitFor({ timeout: 120_000 });
}

/** Without `scenario`, the library starts empty and persists across `relaunchApp`. */
export async function launchApp(page: Page, scenario?: string): Promise<void> {
  await page.goto(scenario ? `/?scenario=${scenario}` : '/');
  await waitForLibrary(page);
}

/** Returns a text file of the persistent preview storage, or an empty string if it does not exist. */
function readStoredFile(page: Page, filePath: string): Promise<string> {
  return page.evaluate(
    (key) =>
      new Promise<string>((resolve) => {
        const openRequest = indexedDB.open('keyval-store');
        openRequest.onsuccess = () => {
          const readRequest = openRequest.result.transaction('keyval').objectStore('keyval').get(key);
          readRequest.onsuccess = () => resolve(readRequest.result ?? '');
        };
      }),
    filePath,
  );
}

/** Call it before `relaunchApp`, with a condition that shows the last change has been saved. */
export async function waitForStoredFile(
  page: Page,
  filePath: string,
  expectedText: string | RegExp,
): Promise<void> {
  await expect.poll(() => readStoredFile(page, filePath)).toMatch(expectedText);
}

export async function relaunchApp(page: Page): Promise<void> {
  await page.reload();
  await waitForLibrary(page);
}

export function getScreenshotPath(name: string): string {
  return path.join(REPOSITORY_ROOT, 'dist/screenshots', test.info().project.name, `${name}.png`);
}

/** Writes the screenshot once two consecutive captures are identical. */
export async function captureScreenshot(page: Page, name: string): Promise<void> {
  await expect(page.getByTestId(/-loading$/).filter({ visible: true })).toHaveCount(0);
  let previousImage: Buffer = Buffer.alloc(0);
  for (let attemptIndex = 0; attemptIndex < 10; attemptIndex++) {
    await page.waitForTimeout(300);
    const image = await page.screenshot({ path: getScreenshotPath(name), animations: 'disabled' });
    if (image.equals(previousImage)) return;
    previousImage = image;
  }
}
