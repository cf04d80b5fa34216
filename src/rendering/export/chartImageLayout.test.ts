import fc from 'fast-check';

import { getChartGrid, getChartRect } from '@/domain/canvas/chartGrid';
import { createChart } from '@/domain/chart/chart';

import { layOutChartImage } from './chartImageLayout';

function createContents(size) {
  return {
    grid: getChartGrid(createChart(size, 'pickup')),
    keyEntryCount: 32,
    keyRowHeight: 100,
    measureTitleHeight: () => 300,
  };
}

const sizeArbitrary = fc.record({
  width: fc.integer({ min: 1, max: 400 }),
  height: fc.integer({ min: 1, max: 2000 }),
});

test('a 21×48 chart has 32-pixel cells', () => {
  expect(layOutChartImage(createContents({ width: 21, height: 48 })).viewport.cellSize).toBe(32);
});

test('a 400×2000 chart has 4-pixel cells', () => {
  expect(layOutChartImage(createContents({ width: 400, height: 2000 })).viewport.cellSize).toBe(4);
});

test('no image exceeds 16 megapixels', () => {
  fc.assert(
    fc.property(sizeArbitrary, (chartSize) => {
      const { size } = layOutChartImage(createContents(chartSize));

      expect(size.width * size.height).toBeLessThanOrEqual(16_000_000);
    }),
  );
});

test('the whole chart is inside the image', () => {
  fc.assert(
    fc.property(sizeArbitrary, (chartSize) => {
      const contents = createContents(chartSize);
      const { size, viewport } = layOutChartImage(contents);
      const chartRect = getChartRect(contents.grid, viewport);

      expect(chartRect.x + chartRect.width).toBeLessThan(size.width);
      expect(chartRect.y + chartRect.height).toBeLessThan(size.height);
    }),
  );
});
