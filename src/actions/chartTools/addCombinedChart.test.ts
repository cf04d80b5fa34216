import { createRuntime } from '@/actions/runtime';
import type { ChartSummary, LibraryItem } from '@/domain/library/library';
import { createMemoryServices } from '@dev/memory/memoryServices';
import { createChartFromRows } from '@dev/testing/chartBuilders';
import { buildChartSummary, buildFolder, buildLibrary } from '@dev/testing/libraryBuilders';

import { addCombinedChart } from './addCombinedChart';

function combineSummaries(
  first: ChartSummary,
  second: ChartSummary,
  otherItems: LibraryItem[] = [],
): ChartSummary {
  const runtime = createRuntime(createMemoryServices());
  runtime.libraryStore.setState({ library: buildLibrary([first, second, ...otherItems]) });
  return addCombinedChart(runtime, first, second, createChartFromRows(['AB']));
}

test('the result of a locked chart is unlocked, in the folder of that chart', () => {
  const first = buildChartSummary('Fern', { folderId: 'Belts', locked: true });

  const summary = combineSummaries(first, buildChartSummary('Key'), [buildFolder('Belts')]);

  expect(summary).toMatchObject({ name: 'Fern + Key', folderId: 'Belts', locked: false });
});

test('a name that is taken gets a number', () => {
  const summary = combineSummaries(buildChartSummary('Fern'), buildChartSummary('Key'), [
    buildChartSummary('Fern + Key'),
  ]);

  expect(summary.name).toBe('Fern + Key (2)');
});

test.each([
  [80, 80, 39, 38],
  [80, 7, 70, 7],
  [7, 80, 7, 70],
])(
  'names of %d and %d characters are cut to %d and %d',
  (firstLength, secondLength, firstCutLength, secondCutLength) => {
    const summary = combineSummaries(
      buildChartSummary('a'.repeat(firstLength)),
      buildChartSummary('b'.repeat(secondLength)),
    );

    expect(summary.name).toBe(`${'a'.repeat(firstCutLength)} + ${'b'.repeat(secondCutLength)}`);
  },
);
