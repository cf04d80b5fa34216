import { captureScreenshot, launchApp, tapButton } from '../support/app';
import { test } from '../support/fixtures';
import { getDropSegment, getItem, getItemPoint, liftItem, swipeItem } from '../support/library';
import { getCenter } from '../support/touch';

test('first use', async ({ page }) => {
  await launchApp(page);
  await captureScreenshot(page, 'library-empty');
  await tapButton(page, 'Add example charts');
  await captureScreenshot(page, 'library-hint');
  await tapButton(page, 'Add');
  await captureScreenshot(page, 'library-add-menu');
  await tapButton(page, 'New chart');
  await page.getByRole('textbox', { name: 'Name' }).fill('Hat band');
  await captureScreenshot(page, 'library-new-chart');
  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await page.getByRole('textbox', { name: 'Columns' }).fill('401');
  await captureScreenshot(page, 'library-new-chart-errors');
});

test('layouts, search and selection', async ({ page }) => {
  await launchApp(page, 'examples');
  await captureScreenshot(page, 'library-grid');
  await page.getByTestId('libraryList').evaluate((element) => (element.scrollTop = 230));
  await captureScreenshot(page, 'library-scrolled');
  await page.getByTestId('libraryList').evaluate((element) => (element.scrollTop = 0));
  await page.getByRole('searchbox').fill('belt');
  await captureScreenshot(page, 'library-search');
  await page.getByRole('searchbox').fill('tablet');
  await captureScreenshot(page, 'library-no-results');
  await tapButton(page, 'Clear search');
  await tapButton(page, 'Select items');
  await getItem(page, 'Inkle').tap();
  await getItem(page, 'Diamond path').tap();
  await captureScreenshot(page, 'library-selection');
  await tapButton(page, 'Delete');
  await captureScreenshot(page, 'library-delete');
});

test('item sheets', async ({ page }) => {
  await launchApp(page, 'examples');
  await tapButton(page, 'Sort: Manual');
  await captureScreenshot(page, 'library-sort-manual');
  await page.getByRole('radio', { name: 'Name' }).tap();
  await captureScreenshot(page, 'library-sort');
  await tapButton(page, 'Done');
  const gesture = await liftItem(page, 'Diamond path');
  await gesture.movePointers([await getItemPoint(page, 'Camera strap', 0.1, 0.3)], 1);
  await gesture.releasePointers();
  await captureScreenshot(page, 'library-switch-to-manual');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Actions for Diamond path');
  await captureScreenshot(page, 'library-item-menu');
  await tapButton(page, 'Move');
  await captureScreenshot(page, 'library-move-source');
  await tapButton(page, 'Inkle');
  await captureScreenshot(page, 'library-move');
  await tapButton(page, 'Move here');
  await captureScreenshot(page, 'library-moved');
  await tapButton(page, 'Actions for Fern');
  await tapButton(page, 'Rename');
  await captureScreenshot(page, 'library-rename');
});

test('the chart picker', async ({ page }) => {
  await launchApp(page, 'examples');
  await getItem(page, 'Camera strap').tap();
  await tapButton(page, 'Add charts');
  await captureScreenshot(page, 'library-chart-picker');
  await page.getByRole('searchbox').fill('b');
  await page.getByRole('checkbox').first().tap();
  await captureScreenshot(page, 'library-chart-picker-search');
});

test('dragging in the grid', async ({ page }) => {
  await launchApp(page, 'examples');
  const gesture = await liftItem(page, 'Diamond path');
  await captureScreenshot(page, 'library-drag-lifted');
  await gesture.movePointers([await getItemPoint(page, 'Camera strap', 0.1, 0.5)]);
  await captureScreenshot(page, 'library-drag-gap');
  await gesture.movePointers([await getItemPoint(page, 'Inkle', 0.6, 0.5)]);
  await captureScreenshot(page, 'library-drag-folder');
});

test('the list inside a folder', async ({ page }) => {
  await page.clock.install();
  await launchApp(page, 'examples');
  await tapButton(page, 'Show as list');
  await captureScreenshot(page, 'library-list');
  await tapButton(page, 'Inkle');
  await swipeItem(page, 'Bookmark', { x: -150, y: 0 });
  await captureScreenshot(page, 'library-swipe');
  await tapButton(page, 'Lock');
  const gesture = await liftItem(page, 'Bookmark');
  await gesture.movePointers([await getItemPoint(page, 'Gifts', 0.7, 0.7)]);
  await captureScreenshot(page, 'library-drag-row');
  await gesture.movePointers([await getCenter(getDropSegment(page, 'Go to Library'))], 1);
  await captureScreenshot(page, 'library-drag-breadcrumb');
});

test('an empty folder and a damaged chart', async ({ page }) => {
  await launchApp(page, 'corrupt-files');
  await page.getByText('Damaged').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'library-damaged');
  await tapButton(page, 'Actions for River pebbles');
  await captureScreenshot(page, 'library-damaged-menu');
  await tapButton(page, 'Delete');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Inkle');
  await tapButton(page, 'Gifts');
  await captureScreenshot(page, 'library-empty-folder');
});

test('long names and a deep path', async ({ page }) => {
  await launchApp(page, 'long-text');
  await captureScreenshot(page, 'library-long-grid');
  await tapButton(page, 'Show as list');
  await captureScreenshot(page, 'library-long-list');
  await page.getByRole('searchbox').fill('fringe');
  await captureScreenshot(page, 'library-long-search');
  await page.getByRole('searchbox').fill('Level 10');
  await tapButton(page, 'Actions for Level 10');
  await tapButton(page, 'Rename');
  await page
    .getByRole('textbox', { name: 'Name' })
    .fill('Level 10 🧶 patterns collected at the summer school of the Setesdal weaving guild');
  await tapButton(page, 'Save');
  await getItem(page, /^Level 10/).tap();
  await captureScreenshot(page, 'library-deep-path');
  await tapButton(page, 'Show all enclosing folders');
  await captureScreenshot(page, 'library-ancestors');
});
