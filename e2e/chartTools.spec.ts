import type { Page } from '@playwright/test';

import { launchApp, tapButton } from './support/app';
import { locateCells, readScreenColors, tapCell, tapHeader } from './support/chartCanvas';
import { expect, test } from './support/fixtures';
import { getCenter, TouchGesture, type Point } from './support/touch';
import { createChart, getTextField } from './support/weaving';

const CHART_SIZE = { width: 4, height: 2 };
const FIRST_ROW_CELLS = [0, 1, 2, 3].map((columnIndex) => ({ rowIndex: 0, columnIndex }));

async function expectScreenColors(page: Page, points: Point[], expectedHexes: string[]): Promise<void> {
  await expect.poll(() => readScreenColors(page, points)).toEqual(expectedHexes);
}

/** Drags from the center of the slider past its left or right end. */
async function dragSliderToEnd(page: Page, name: string, direction: -1 | 1): Promise<void> {
  const slider = page.getByRole('slider', { name });
  await slider.tap({ trial: true });
  const center = await getCenter(slider);
  const halfWidth = await slider.evaluate((element) => element.clientWidth / 2);
  const gesture = await TouchGesture.startGesture(page, [center]);
  await gesture.movePointers([{ x: center.x + direction * halfWidth, y: center.y }], 4);
  await gesture.releasePointers();
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await createChart(page, 'Test', 'Pickup', CHART_SIZE);
});

test('acceptance check 5: row flip', async ({ page }) => {
  for (const cell of FIRST_ROW_CELLS.slice(1)) {
    await page.getByRole('radio', { name: `Color ${cell.columnIndex + 1},` }).tap();
    await tapCell(page, CHART_SIZE, cell);
  }
  const points = await locateCells(page, CHART_SIZE, FIRST_ROW_CELLS);
  await expectScreenColors(page, points, ['#F3EAD8', '#B3261E', '#1F3A5F', '#D9A441']);

  await tapHeader(page, CHART_SIZE, 'row', 0);
  await tapButton(page, 'Flip');

  await expectScreenColors(page, points, ['#D9A441', '#1F3A5F', '#B3261E', '#F3EAD8']);
});

test('a color change is previewed on the chart until Cancel', async ({ page }) => {
  const points = await locateCells(page, CHART_SIZE, FIRST_ROW_CELLS.slice(0, 1));
  await tapCell(page, CHART_SIZE, FIRST_ROW_CELLS[0]);

  await tapButton(page, 'Edit colors');
  await getTextField(page, 'Hex').fill('#1A2B3C');
  await expectScreenColors(page, points, ['#1A2B3C']);
  await tapButton(page, 'Cancel');

  await expectScreenColors(page, points, ['#B3261E']);
});

test('the hue survives a slider drag through zero saturation', async ({ page }) => {
  await tapButton(page, 'Edit colors');
  await getTextField(page, 'Hex').fill('#0066CC');

  await dragSliderToEnd(page, 'Saturation', -1);
  await expect(getTextField(page, 'Hex')).toHaveValue('#CCCCCC');
  await dragSliderToEnd(page, 'Saturation', 1);

  await expect(getTextField(page, 'Hex')).toHaveValue('#0066CC');
});
