import { launchApp, tapButton } from './support/app';
import { getCanvasRect, locateCells } from './support/chartCanvas';
import { expect, test } from './support/fixtures';
import { TouchGesture } from './support/touch';

test('a selection held at the bottom edge scrolls to the last row', async ({ page }) => {
  await launchApp(page, 'examples');
  await tapButton(page, /^Diamond path/);
  await page.getByRole('radio', { name: 'Select' }).tap();
  const [start] = await locateCells(page, { width: 21, height: 48 }, [{ rowIndex: 9, columnIndex: 9 }]);
  const { y, height } = await getCanvasRect(page);

  const gesture = await TouchGesture.startGesture(page, [start]);
  await gesture.movePointers([{ x: start.x, y: y + height }]);

  await expect(page.getByText(/^Rows 10–48/)).toBeVisible();
});
