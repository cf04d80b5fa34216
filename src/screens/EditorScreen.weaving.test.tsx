import { screen } from '@testing-library/react-native';

import { createChart, type Chart } from '@/domain/chart/chart';
import { dragAlongHeader } from '@dev/testing/canvasTouches';
import { createChartFromRows } from '@dev/testing/chartBuilders';
import { readStoredChart, readStoredRows, renderEditor } from '@dev/testing/editorScreen';
import { enterText, pressButton, pressControl } from '@dev/testing/renderApp';

async function pressMenuItem(label: string) {
  await pressButton('Actions for Test');
  await pressButton(label);
}

async function openSheet(label: string, chart: Chart, options?: { locked: boolean }) {
  const storedChart = await renderEditor(chart, options);
  await pressMenuItem(label);
  return storedChart;
}

describe('Fill pebble rows', () => {
  const rows = ['CAAAAC', 'CAAAAC', 'CAAAAC'];
  const chart = createChartFromRows(rows, { weaveType: 'pebble' });

  test('fills between the borders in the chosen phase', async () => {
    const storedChart = await openSheet('Fill pebble rows', chart);
    await pressControl('radio', 'A pair');

    await pressButton('Fill rows');

    expect(await readStoredRows(storedChart)).toEqual(['CAABBC', 'CAAAAC', 'CBBAAC']);
  });

  test('fills only the selection when there is one', async () => {
    const storedChart = await renderEditor(chart);
    await dragAlongHeader(chart, 'column', 2, 3);
    await pressMenuItem('Fill pebble rows');

    await pressButton('Fill rows');

    expect(await readStoredRows(storedChart)).toEqual(['CAABAC', 'CAAAAC', 'CABAAC']);
  });

  test('is one undo step', async () => {
    const storedChart = await openSheet('Fill pebble rows', chart);
    await pressButton('Fill rows');
    expect(await readStoredRows(storedChart)).toEqual(['CABBAC', 'CAAAAC', 'CBAABC']);

    await pressButton('Undo');

    expect(await readStoredRows(storedChart)).toEqual(rows);
  });

  test('asks for a second color when the palette has one', async () => {
    await openSheet(
      'Fill pebble rows',
      createChartFromRows(['A'], { weaveType: 'pebble', palette: [{ hex: '#FFFFFF' }] }),
    );

    expect(screen.getByText('Pebble weave needs two colors')).toBeOnTheScreen();
  });
});

describe('Weaving check', () => {
  const chart = createChartFromRows(['AB', 'BB', 'BB', 'BB', 'BB', 'BB', 'BA']);

  test('steps from a selected finding to the next', async () => {
    await openSheet('Weaving check', createChartFromRows(['AB', 'BB', 'CB', 'BB', 'BB', 'BB', 'BA']));
    await pressButton('3 colors in one column');

    await pressButton('Next finding');

    expect(screen.getByRole('heading', { name: 'Float over 6 rows' })).toBeOnTheScreen();
  });

  test('reports a clean chart once the limit allows its floats', async () => {
    await openSheet('Weaving check', chart);
    expect(screen.getByText('2 things to look at')).toBeOnTheScreen();

    await pressButton(/^Increase Longest float/);

    expect(screen.getByText('Ready to weave')).toBeOnTheScreen();
  });

  test('stores the limit, for a locked chart too', async () => {
    const storedChart = await openSheet('Weaving check', chart, { locked: true });

    await enterText('Longest float allowed, in rows', '7');

    expect((await readStoredChart(storedChart)).floatLimit).toBe(7);
  });

  test('does not store a limit of zero', async () => {
    const storedChart = await openSheet('Weaving check', chart);

    await enterText('Longest float allowed, in rows', '0');

    expect(screen.getByText('Enter a number from 1 to 99.')).toBeOnTheScreen();
    expect((await readStoredChart(storedChart)).floatLimit).toBeNull();
  });
});

describe('Print', () => {
  const chart = createChartFromRows(['AB', 'BA']);

  test('prints on the chosen paper', async () => {
    const { services } = await openSheet('Print', chart);
    await pressControl('radio', 'A4');

    await pressButton('Print');

    expect(services.printRequests).toEqual([
      { width: 595, height: 842, html: expect.stringContaining('size: 595pt 842pt') },
    ]);
  });

  test('Save PDF shares a file that is named after the chart', async () => {
    const { services } = await openSheet('Print', chart);

    await pressButton('Save PDF');

    const [{ cachePath }] = services.printRequests;
    expect(cachePath).toMatch(/\/Test\.pdf$/);
    expect(services.shareService.shareRequests).toMatchObject([
      { uri: `memory:///${cachePath}`, mimeType: 'application/pdf' },
    ]);
  });

  test('a chart of more than 60 pages prints only after a row range is chosen', async () => {
    const { services } = await openSheet('Print', createChart({ width: 60, height: 800 }, 'pickup'));
    await pressControl('switch', 'Large blocks');
    expect(screen.queryByRole('button', { name: 'Print' })).toBeNull();

    await pressButton('Use rows 1–684');
    await pressButton('Print');

    expect(services.printRequests[0].html.match(/<section>/g)).toHaveLength(58);
  });

  test('a row range outside the chart disables printing', async () => {
    await openSheet('Print', chart);

    await enterText('To row', '3');

    expect(screen.getByRole('button', { name: 'Print' })).toBeDisabled();
  });

  test('a failed print job shows a message and can be tried again', async () => {
    const { services } = await openSheet('Print', chart);
    services.printService.printHtml = () => Promise.reject(new Error('print service is unavailable'));

    await pressButton('Print');

    expect(screen.getByText('The chart could not be printed')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Print' })).toBeEnabled();
  });
});
