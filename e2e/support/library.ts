import type { Locator, Page } from '@playwright/test';

import { getButton, tapButton } from './app';
import { getCenter, TouchGesture, type Point } from './touch';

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

/** Touches and holds the item until it is lifted. */
export async function liftItem(page: Page, name: string | RegExp): Promise<TouchGesture> {
  const item = getItem(page, name);
  await page.getByRole('dialog', { includeHidden: true }).first().waitFor({ state: 'detached' });
  await page.getByTestId('dragPreview').waitFor({ state: 'detached' });
  await item.scrollIntoViewIfNeeded();
  const gesture = await TouchGesture.startGesture(page, [await getCenter(item)]);
  await page.getByTestId('dragPreview').waitFor();
  return gesture;
}

export function getDropSegment(page: Page, label: string): Locator {
  return page.getByTestId('dropBreadcrumb').getByLabel(label);
}

export async function swipeList(page: Page, start: Point, end: Point): Promise<void> {
  // Rendering a thumbnail could delay the first move until the touch has become a long press.
  await page
    .getByTestId(/^thumbnail-.*-loading$/)
    .first()
    .waitFor({ state: 'detached' });
  const gesture = await TouchGesture.startGesture(page, [start]);
  await gesture.movePointers([end], 6);
  await gesture.releasePointers();
}

export async function swipeRow(page: Page, name: string): Promise<void> {
  await getItem(page, name).scrollIntoViewIfNeeded();
  const start = await getItemPoint(page, name, 0.9, 0.5);
  await swipeList(page, start, { x: start.x - 240, y: start.y });
  await getButton(page, 'Rename').waitFor();
}

export async function createFolder(page: Page, name: string): Promise<void> {
  await tapButton(page, 'Add');
  await tapButton(page, 'New folder');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await tapButton(page, 'Create folder');
}
