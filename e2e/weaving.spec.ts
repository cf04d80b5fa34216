import type { Locator, Page } from '@playwright/test';

import { launchApp, tapButton } from './support/app';
import { dragAcrossCells, locateCells, readScreenColors, tapCell } from './support/chartCanvas';
import { expect, test } from './support/fixtures';
import { createChart, getTextField, tapEditorMenuItem } from './support/weaving';

const ACCENT_HEX = '#4338CA';
const PEBBLE_LETTERS: Record<string, string> = { '#F3EAD8': 'L', '#B3261E': 'D' };

function readLabels(locator: Locator): Promise<(string | null)[]> {
  return locator.evaluateAll((elements) => elements.map((element) => element.getAttribute('aria-label')));
}

/** Returns the size in points of each page of the PDF that Chromium renders from `html`. */
async function renderPageSizes(page: Page, html: string): Promise<string[]> {
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ preferCSSPageSize: true });
  return [...pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 (\S+) (\S+)\]/g)].map(
    ([, width, height]) => `${Math.round(Number(width))}×${Math.round(Number(height))}`,
  );
}

test('a new user charts a 16-column pebble band and mirrors it', async ({ page }) => {
  await launchApp(page);
  await createChart(page, 'Pebbles', 'Pebble weave', { width: 16, height: 4 });
  await tapEditorMenuItem(page, 'Fill pebble rows');
  await tapButton(page, 'Fill rows');
  await tapCell(page, { width: 16, height: 4 }, { rowIndex: 1, columnIndex: 2 });

  await tapEditorMenuItem(page, 'Mirror and extend');
  await tapButton(page, 'Extend chart');

  const cells = Array.from({ length: 3 * 32 }, (_, cellIndex) => ({
    rowIndex: Math.floor(cellIndex / 32),
    columnIndex: cellIndex % 32,
  }));
  const points = await locateCells(page, { width: 32, height: 4 }, cells);
  const readRows = async () =>
    (await readScreenColors(page, points))
      .map((hex) => PEBBLE_LETTERS[hex])
      .join('')
      .match(/.{32}/g);
  await expect
    .poll(readRows)
    .toEqual([
      'LDDLLDDLLDDLLDDLLDDLLDDLLDDLLDDL',
      'LLDLLLLLLLLLLLLLLLLLLLLLLLLLLDLL',
      'DLLDDLLDDLLDDLLDDLLDDLLDDLLDDLLD',
    ]);
  await tapEditorMenuItem(page, 'Weaving check');
  await expect(page.getByRole('heading', { name: 'Ready to weave' })).toBeVisible();
  await tapButton(page, 'Done');
  await tapButton(page, 'Weave');
  await expect(page.getByText('Pebble A')).toBeVisible();
});

test('a new user designs a striped inkle strap and reads off its warping order and yarn', async ({
  page,
}) => {
  const size = { width: 11, height: 8 };
  await launchApp(page);
  await createChart(page, 'Strap', 'Inkle', size);
  await tapButton(page, 'Actions for Strap');
  await page.getByRole('switch', { name: 'Whole thread' }).tap();
  await page.getByRole('button', { name: 'Close sheet' }).tap({ position: { x: 5, y: 5 } });
  await page.getByRole('radio', { name: 'Paint' }).tap();
  await dragAcrossCells(page, size, { rowIndex: 3, columnIndex: 4 }, { rowIndex: 3, columnIndex: 6 });
  await page.getByRole('radio', { name: 'Color 3, Navy' }).tap();
  await tapCell(page, size, { rowIndex: 3, columnIndex: 0 });
  await tapCell(page, size, { rowIndex: 3, columnIndex: 10 });

  await tapEditorMenuItem(page, 'Warp plan');
  await page.getByRole('radio', { name: 'Centimeters' }).tap();
  await getTextField(page, 'Finished length').fill('120,5');

  await expect
    .poll(() => readLabels(page.getByRole('group', { name: /from thread|threads,/ })))
    .toEqual([
      'Heddled, from thread 1: Navy, Cream, Red, Red, Cream, Navy',
      'Open, from thread 2: Cream, Cream, Red, Cream, Cream',
      'Cream: 6 threads, 11.2 m',
      'Red: 3 threads, 5.6 m',
      'Navy: 2 threads, 3.8 m',
    ]);
});

test('a new user prints a double weave chart', async ({ page }) => {
  const name = '<b>A & B</b>';
  const size = { width: 21, height: 300 };
  await launchApp(page);
  await createChart(page, name, 'Double weave', size);
  await tapCell(page, size, { rowIndex: 2, columnIndex: 10 });

  await tapEditorMenuItem(page, 'Print');
  await page.getByRole('radio', { name: 'A4' }).tap();
  await page.getByRole('switch', { name: 'Symbols' }).tap();
  await tapButton(page, 'Print');

  const printFrame = page.locator('iframe[title="Print"]');
  await expect(printFrame.contentFrame().locator('section')).toHaveText([
    /^<b>A & B<\/b>21×300 · Double weave.*Rows 1–150Cream#F3EAD8Red#B3261E.*Page 1 of 3/,
    /^<b>A & B<\/b>.*Rows 151–300.*Page 2 of 3/,
    /^<b>A & B<\/b>.*Warp plan.*Page 3 of 3Threads84/,
  ]);
  const html = (await printFrame.getAttribute('srcdoc')) ?? '';
  expect(await renderPageSizes(page, html)).toEqual(['595×842', '595×842', '595×842']);
});

test('tapping a finding of the weaving check outlines it on the chart', async ({ page }) => {
  const size = { width: 16, height: 8 };
  await launchApp(page);
  await createChart(page, 'Float', 'Pickup', size);
  await tapCell(page, size, { rowIndex: 0, columnIndex: 8 });
  const [floatCenter] = await locateCells(page, size, [{ rowIndex: 4, columnIndex: 8 }]);
  const edgePoints = Array.from({ length: 20 }, (_, offset) => ({
    x: floatCenter.x + offset,
    y: floatCenter.y,
  }));
  await tapEditorMenuItem(page, 'Weaving check');

  await tapButton(page, 'Float over 7 rows');

  await expect.poll(() => readScreenColors(page, edgePoints)).toContain(ACCENT_HEX);
});
