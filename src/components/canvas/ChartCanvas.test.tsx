import { screen } from '@testing-library/react-native';

import { getCellPoint } from '@dev/testing/canvasPoints';
import {
  dragAcrossCells,
  dragAlongHeader,
  fireTouch,
  layOutCanvas,
  TEST_CANVAS_SIZE,
} from '@dev/testing/canvasTouches';
import { createChartFromRows } from '@dev/testing/chartBuilders';
import { readStoredRows, renderEditor } from '@dev/testing/editorScreen';
import { pressButton, pressControl } from '@dev/testing/renderApp';

const chart = createChartFromRows(['AAAAAAA', 'AAAAAAA', 'AAAAAAA']);

test('acceptance check 2: paint mode', async () => {
  const storedChart = await renderEditor(chart);
  await pressControl('radio', 'Paint');
  await pressControl('radio', /^Color 2/);

  await dragAcrossCells(chart, { rowIndex: 1, columnIndex: 1 }, { rowIndex: 1, columnIndex: 5 });
  expect(await readStoredRows(storedChart)).toEqual(['AAAAAAA', 'ABBBBBA', 'AAAAAAA']);

  await pressButton('Undo');
  expect(await readStoredRows(storedChart)).toEqual(['AAAAAAA', 'AAAAAAA', 'AAAAAAA']);
});

test('a drag along the row header in Tap mode selects the rows and switches to Select', async () => {
  await renderEditor(chart);

  await dragAlongHeader(chart, 'row', 1, 2);

  expect(screen.getByText('Rows 2–3 · Columns 1–7')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Select' })).toBeChecked();
});

test('a stroke is discarded when the chart is locked before its release', async () => {
  const storedChart = await renderEditor(chart);
  await pressControl('radio', 'Paint');
  await layOutCanvas();
  const point = getCellPoint(TEST_CANVAS_SIZE, chart, { rowIndex: 1, columnIndex: 1 });

  await fireTouch('onTouchesDown', point);
  await pressControl('switch', 'Lock');
  await fireTouch('onTouchesUp', point);

  expect(await readStoredRows(storedChart)).toEqual(['AAAAAAA', 'AAAAAAA', 'AAAAAAA']);
});
