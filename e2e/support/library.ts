import type { Locator, Page } from '@playwright/test';

import { tapButton } from './app';
import { getCenter, TouchGesture, type Point } from './touch';

/** `clock.pauseAt` rejects a time that has passed, so its argument is ahead by more than a test can last. */
const CLOCK_PAUSE_OFFSET_MS = 600_000;

export function getItem(page: Page, name: string | RegExp): Locator {
  return page.getByTestId('libraryItem').and(page.getByLabel(name, { exact: true }));
}

/** Returns the point at the given fractions of the item's width and height. */
export async function getItemPoint(page: Page, name: string, xRatio: number, yRatio: number): Promise<Point> {
  const box = await getItem(page, name).evaluate((element) => element.getBoundingClientRect());
  return { x: box.x + box.width * xRatio, y: box.y + box.height * yRatio };
}

/** Returns the names of the items inside the viewport, in reading order. */
export function getVisibleItemNames(page: Page): Promise<string[]> {
  return page.getByTestId('libraryItem').evaluateAll((elements) =>
    elements
      .map((element) => ({ name: element.ariaLabel ?? '', box: element.getBoundingClientRect() }))
      .filter(({ box }) => box.bottom > 0 && box.top < window.innerHeight)
      .sort((first, second) => first.box.top - second.box.top || first.box.left - second.box.left)
      .map(({ name }) => name),
  );
}

/** Waits until the item is at rest in the viewport, with no sheet or screen transition covering it. */
async function waitForTouchableItem(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('dialog', { includeHidden: true }).first().waitFor({ state: 'detached' });
  await page.getByTestId('dragPreview').waitFor({ state: 'detached' });
  await getItem(page, name).hover({ trial: true });
}

/** Touches and holds the item until it is lifted. */
export async function liftItem(page: Page, name: string | RegExp): Promise<TouchGesture> {
  await waitForTouchableItem(page, name);
  const gesture = await TouchGesture.startGesture(page, [await getCenter(getItem(page, name))]);
  await page.getByTestId('dragPreview').waitFor();
  return gesture;
}

export function getDropSegment(page: Page, label: string): Locator {
  return page.getByTestId('dropBreadcrumb').getByLabel(label);
}

/**
 * Swipes from the item's center with the page's timers paused, so that the touch cannot become a long
 * press on a slow machine. Call `page.clock.install()` before launching the app.
 */
export async function swipeItem(page: Page, name: string, offset: Point): Promise<void> {
  await waitForTouchableItem(page, name);
  const { x, y } = await getCenter(getItem(page, name));
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + CLOCK_PAUSE_OFFSET_MS);
  const gesture = await TouchGesture.startGesture(page, [{ x, y }]);
  await gesture.movePointers([{ x: x + offset.x, y: y + offset.y }]);
  await gesture.releasePointers();
  await page.clock.resume();
}

export async function createFolder(page: Page, name: string): Promise<void> {
  await tapButton(page, 'Add');
  await tapButton(page, 'New folder');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await tapButton(page, 'Create folder');
}
