import type { Page } from '@playwright/test';

import { getButton, launchApp, relaunchApp, tapButton, waitForStoredFile } from './support/app';
import { expect, test } from './support/fixtures';
import {
  createFolder,
  getDropSegment,
  getItem,
  getItemPoint,
  getVisibleItemNames,
  liftItem,
  swipeItem,
} from './support/library';
import { getCenter } from './support/touch';

const BOTTOM_EDGE = { x: 195, y: 840 };

function getScrollOffset(page: Page): Promise<number> {
  return page.getByTestId('libraryList').evaluate((element) => element.scrollTop);
}

async function scrollList(page: Page, offset: number): Promise<void> {
  await page
    .getByTestId('libraryList')
    .evaluate((element, scrollTop) => (element.scrollTop = scrollTop), offset);
}

for (const layout of ['grid', 'list']) {
  test(`acceptance check 8: Drag into folder, in the ${layout}`, async ({ page }) => {
    await launchApp(page);
    await tapButton(page, 'Add example charts');
    await createFolder(page, 'Belts');
    if (layout === 'list') await tapButton(page, 'Show as list');

    const gesture = await liftItem(page, 'Diamond path');
    await gesture.movePointers([await getCenter(getItem(page, 'Belts'))]);
    await gesture.releasePointers();

    await expect(getItem(page, 'Diamond path')).toBeHidden();
    await tapButton(page, 'Belts');
    await expect.poll(() => getVisibleItemNames(page)).toEqual(['Diamond path']);
    await waitForStoredFile(page, 'library.json', '"folderId":"');
    await relaunchApp(page);
    await expect.poll(() => getVisibleItemNames(page)).toEqual(['Diamond path']);
  });
}

test('a drop on the insertion line reorders', async ({ page }) => {
  await launchApp(page, 'examples');
  await tapButton(page, 'Inkle');
  const gesture = await liftItem(page, 'Lanyard');
  await gesture.movePointers([await getItemPoint(page, 'Gifts', 0.05, 0.5)]);
  await expect(page.getByTestId('insertionLine')).toBeVisible();

  await gesture.releasePointers();

  await expect.poll(() => getVisibleItemNames(page)).toEqual(['Belts', 'Lanyard', 'Gifts', 'Bookmark']);
});

test('an invalid drop ends the drag and changes nothing', async ({ page }) => {
  await launchApp(page, 'examples');
  await tapButton(page, 'Inkle');
  const gesture = await liftItem(page, 'Lanyard');

  await gesture.movePointers([await getCenter(page.getByRole('searchbox'))]);
  await gesture.releasePointers();

  await expect(page.getByTestId('dragPreview')).not.toBeAttached();
  expect(await getVisibleItemNames(page)).toEqual(['Belts', 'Gifts', 'Bookmark', 'Lanyard']);
});

test('a long press released in place opens the menu and not the chart', async ({ page }) => {
  await launchApp(page, 'examples');
  const gesture = await liftItem(page, 'Diamond path');

  await gesture.releasePointers();

  await tapButton(page, 'Duplicate');
  await expect(getButton(page, 'Diamond path (2)')).toBeVisible();
});

test('swiping a row reveals its actions', async ({ page }) => {
  await page.clock.install();
  await launchApp(page, 'examples');
  await tapButton(page, 'Show as list');

  await swipeItem(page, 'Diamond path', { x: -150, y: 0 });

  // Chromium consumes the first tap after a swipe to cancel the fling.
  await getButton(page, 'Duplicate').click();
  await expect(getItem(page, 'Diamond path (2)')).toBeVisible();
});

test('a touch that moves before the long press scrolls the list', async ({ page }) => {
  await page.clock.install();
  await launchApp(page, 'examples');

  await swipeItem(page, 'Running key', { x: 0, y: -200 });

  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(50);
});

for (const name of ['Running key', 'Inkle']) {
  test(`the scroll position survives a visit to ${name}`, async ({ page }) => {
    await launchApp(page, 'examples');
    await getItem(page, 'Fern').waitFor();
    await scrollList(page, 80);

    await tapButton(page, name);
    await tapButton(page, 'Back');

    await expect(getButton(page, 'Settings')).toBeVisible();
    await expect.poll(() => getScrollOffset(page)).toBe(80);
  });
}

test('a new folder is scrolled into view', async ({ page }) => {
  await launchApp(page, 'examples');
  await tapButton(page, 'Show as list');
  await tapButton(page, 'Sort: Manual');
  await page.getByRole('radio', { name: 'Name' }).tap();
  await tapButton(page, 'Done');

  await createFolder(page, 'Zigzags');

  await expect(getItem(page, 'Zigzags')).toBeInViewport({ ratio: 1 });
});

test('in a long folder, a drag scrolls at the edge and can still drop on the breadcrumb', async ({
  page,
}) => {
  await launchApp(page, 'large-library');
  await page.getByRole('searchbox').fill('Collection 50');
  await tapButton(page, 'Collection 50');
  await getButton(page, 'Go to Library').waitFor();
  await expect.poll(() => getVisibleItemNames(page)).not.toEqual([]);
  const [name] = await getVisibleItemNames(page);
  const gesture = await liftItem(page, name);

  await gesture.movePointers([BOTTOM_EDGE]);
  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(1200);
  await gesture.movePointers([await getCenter(getDropSegment(page, 'Go to Library'))], 1);
  await gesture.releasePointers();

  await tapButton(page, 'Back');
  await expect(getItem(page, name)).toBeInViewport();
});
