import { createChart, type Chart, type ChartSize } from '@/domain/chart/chart';

// The Park–Miller generator, with a fixed seed so that every run uses the same cells.
const SEED = 1;
const MULTIPLIER = 48271;
const MODULUS = 2 ** 31 - 1;

/** Returns four colors in pseudo-random runs of three cells on average, with guidelines on. */
export function createRandomChart(size: ChartSize): Chart {
  const chart = createChart(size, 'pebble');
  let randomValue = SEED;
  let paletteIndex = 0;
  const cells = chart.cells.map(() => {
    randomValue = (randomValue * MULTIPLIER) % MODULUS;
    const candidateIndex = randomValue % 9;
    if (candidateIndex < chart.palette.length) paletteIndex = candidateIndex;
    return paletteIndex;
  });
  return { ...chart, cells, guides: { ...chart.guides, enabled: true } };
}
