import { buildChartSummary, buildFolder, buildLibrary, getNames } from '@dev/testing/libraryBuilders';

import type { LibraryItem } from './library';
import { createSearchIndex, findMatchRange, searchItems } from './search';
import type { SortOrder } from './sortOrder';

function searchNames(items: LibraryItem[], query: string, key: SortOrder['key'] = 'manual'): string[] {
  return getNames(
    searchItems(createSearchIndex(buildLibrary(items), { key, direction: 'ascending' }), query),
  );
}

test('search finds items in every folder', () => {
  const items = [buildFolder('Belts'), buildChartSummary('Fern', { folderId: 'Belts' })];

  expect(searchNames(items, 'fern')).toEqual(['Fern']);
});

test('search does not match an item by the name of its folder', () => {
  const items = [buildFolder('Belts'), buildChartSummary('Fern', { folderId: 'Belts' })];

  expect(searchNames(items, 'belt')).toEqual(['Belts']);
});

test.each([
  ['SAMI', 'Sámi band'],
  ['sámi', 'Sami band'],
  ['roros', 'Røros'],
  [' 🧶 ', 'Yarn 🧶'],
])('the query "%s" matches "%s"', (query, name) => {
  expect(searchNames([buildChartSummary(name), buildChartSummary('Fern')], query)).toEqual([name]);
});

test('search treats pattern characters literally', () => {
  const items = ['Band (2)', 'Band 2'].map((name) => buildChartSummary(name));

  expect(searchNames(items, '(2')).toEqual(['Band (2)']);
});

test.each([
  ['manual', ['Band A', 'Band B']],
  ['width', ['Band B', 'Band A']],
] as const)('under the %s sort the results are %j', (key, expectedNames) => {
  const items = [buildChartSummary('Band B', { width: 5 }), buildChartSummary('Band A', { width: 9 })];

  expect(searchNames(items, 'band', key)).toEqual(expectedNames);
});

test.each([
  ['plain text', 'Little hearts', 'HEART', { startIndex: 7, endIndex: 12 }],
  ['text after an emoji', '🧶 Fern', 'fe', { startIndex: 3, endIndex: 5 }],
  ['a precomposed accent', 'Sámi', 'am', { startIndex: 1, endIndex: 3 }],
  ['a combining accent at its end', 'Sa\u0301mi', 'sa', { startIndex: 0, endIndex: 3 }],
  ['text after a combining accent', 'Sa\u0301mi', 'mi', { startIndex: 3, endIndex: 5 }],
])('findMatchRange locates %s', (_, name, query, expectedRange) => {
  expect(findMatchRange(name, query)).toEqual(expectedRange);
});

test.each(['', 'key'])('findMatchRange returns null for the query "%s" in "Fern"', (query) => {
  expect(findMatchRange('Fern', query)).toBeNull();
});
