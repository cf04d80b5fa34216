import type { Page } from '@playwright/test';
import { colord } from 'colord';

import { getButton, launchApp, tapButton } from './support/app';
import { readScreenColors, tapCell } from './support/chartCanvas';
import { expect, test } from './support/fixtures';
import { getCenter, TouchGesture, type Point } from './support/touch';

/** Shading changes a thread's brightness, but not which channel is the strongest. */
async function readStrongestChannel(page: Page, point: Point): Promise<'red' | 'blue' | 'none'> {
  const [hex] = await readScreenColors(page, [point]);
  const { r, g, b } = colord(hex).toRgb();
  if (r > 2 * g) return 'red';
  return b > 2 * r ? 'blue' : 'none';
}

test('the library shows the recolored band after an edit', async ({ page }) => {
  await launchApp(page, 'covers');
  const tile = getButton(page, 'One block').getByTestId('thumbnail-tile');
  const readTileColor = async () => readStrongestChannel(page, await getCenter(tile));
  await expect.poll(readTileColor).toBe('blue');

  await tapButton(page, 'One block');
  await tapCell(page, { width: 1, height: 1 }, { rowIndex: 0, columnIndex: 0 });
  await tapButton(page, 'Back');

  await expect.poll(readTileColor).toBe('red');
});

test('a pinch zooms the woven view', async ({ page }) => {
  await launchApp(page, 'covers');
  await tapButton(page, 'One block');
  await tapButton(page, 'Woven');
  await page.getByRole('radio', { name: 'Front only' }).tap();
  const { x, y } = await getCenter(page.getByRole('img', { name: 'Woven band' }));
  const pointBesideBand = { x: x + 9, y };
  await expect.poll(() => readStrongestChannel(page, { x, y })).toBe('blue');
  expect(await readStrongestChannel(page, pointBesideBand)).toBe('none');

  const pinch = await TouchGesture.startGesture(page, [
    { x, y: y - 20 },
    { x, y: y + 20 },
  ]);
  await pinch.movePointers(
    [
      { x, y: y - 260 },
      { x, y: y + 260 },
    ],
    16,
  );
  await pinch.releasePointers();

  await expect.poll(() => readStrongestChannel(page, pointBesideBand)).toBe('blue');
});
