import { createChart } from '@/domain/chart/chart';
import { createChartFromRows } from '@dev/testing/chartBuilders';
import { createPrintJob } from '@dev/testing/printJobs';

import { createPrintHtml } from './printHtml';

const CHART = createChartFromRows(['AB', 'BA']);

test('markup in a chart name is escaped', () => {
  const html = createPrintHtml(createPrintJob(CHART, {}, '<b>A & B</b>'));

  expect(html).toContain('>&lt;b&gt;A &amp; B&lt;/b&gt;</text>');
  expect(html).not.toContain('<b>');
});

test('markup in a yarn name is escaped in the key, the yarn list and the assumptions', () => {
  const palette = [
    { hex: '#FFFFFF', yarnName: '<i>warp' },
    { hex: '#000000', yarnName: '<i>weft' },
  ];

  const html = createPrintHtml(
    createPrintJob({ ...CHART, palette, weaveType: 'supplementaryWeft' }, { hasWarpPlan: true }),
  );

  expect(html.match(/(<i>|&lt;i&gt;)\w+/g)).toEqual([
    '&lt;i&gt;warp',
    '&lt;i&gt;weft',
    '&lt;i&gt;warp',
    '&lt;i&gt;weft',
    '&lt;i&gt;warp',
    '&lt;i&gt;weft',
  ]);
});

test('a job of more than 60 pages is refused', () => {
  const job = createPrintJob(createChart({ width: 400, height: 2000 }, 'pickup'));

  expect(() => createPrintHtml(job)).toThrow('page count 208 exceeds MAX_PAGE_COUNT 60');
});

test('60 dense pages with symbols stay under the 20 MiB base64 limit of the Android web view', () => {
  const chart = createChartFromRows(Array(1520).fill('A' + 'BC'.repeat(83)));

  const html = createPrintHtml(createPrintJob(chart, { hasSymbols: true }));

  expect(html.match(/<section>/g)).toHaveLength(60);
  expect(Buffer.from(html).toString('base64').length).toBeLessThan(20 * 2 ** 20);
});
