import {
  buildChartSummary,
  buildFolder,
  buildLibrary,
  buildProject,
  getNames,
} from '@dev/testing/libraryBuilders';

import type { LibraryItem } from './library';
import { sortItems } from './sortItems';
import type { SortOrder } from './sortOrder';
import { getChildren } from './tree';

function getSortedNames(
  items: LibraryItem[],
  key: SortOrder['key'],
  direction: SortOrder['direction'],
): string[] {
  const library = buildLibrary(items);
  return getNames(sortItems(library, getChildren(library, null), { key, direction }));
}

test('the manual order ignores the direction', () => {
  const items = ['B', 'C', 'A'].map((name) => buildChartSummary(name));

  expect(getSortedNames(items, 'manual', 'descending')).toEqual(['B', 'C', 'A']);
});

test.each([
  ['ascending', ['apron', 'Band 2', 'Band 10']],
  ['descending', ['Band 10', 'Band 2', 'apron']],
] as const)('names sort naturally, %s', (direction, expectedNames) => {
  const items = ['Band 10', 'apron', 'Band 2'].map((name) => buildChartSummary(name));

  expect(getSortedNames(items, 'name', direction)).toEqual(expectedNames);
});

test.each([
  ['accents', ['Sami a', 'Sámi b', 'Sami c']],
  ['leading zeros', ['Band 0', 'Band 007', 'Band 8']],
  ['several numbers', ['9×100', '10×9', '10×20']],
  ['a ten-digit number', ['Band 999999999', 'Band 1000000000', 'Band A']],
  ['a copy number', ['Band', 'Band (2)', 'Band (10)', 'Bands']],
])('names with %s sort naturally', (_, expectedNames) => {
  const items = [...expectedNames].reverse().map((name) => buildChartSummary(name));

  expect(getSortedNames(items, 'name', 'ascending')).toEqual(expectedNames);
});

test.each([
  ['width', 'ascending', ['Tall', 'Wide', 'Folder', 'Project']],
  ['width', 'descending', ['Wide', 'Tall', 'Folder', 'Project']],
  ['height', 'ascending', ['Wide', 'Tall', 'Folder', 'Project']],
  ['height', 'descending', ['Tall', 'Wide', 'Folder', 'Project']],
] as const)('items without a %s go last, %s', (key, direction, expectedNames) => {
  const items = [
    buildProject('Project'),
    buildFolder('Folder'),
    buildChartSummary('Wide', { width: 100, height: 9 }),
    buildChartSummary('Tall', { width: 9, height: 100 }),
  ];

  expect(getSortedNames(items, key, direction)).toEqual(expectedNames);
});

test.each(['ascending', 'descending'] as const)('ties sort by ascending name, %s', (direction) => {
  const items = ['B', 'C', 'A'].map((name) => buildChartSummary(name));

  expect(getSortedNames(items, 'width', direction)).toEqual(['A', 'B', 'C']);
});

test.each([
  ['createdAt', ['Old', 'New']],
  ['updatedAt', ['New', 'Old']],
] as const)('%s sorts by its own date', (key, expectedNames) => {
  const items = [
    buildFolder('New', { createdAt: '2026-06-01T00:00:00.000Z', updatedAt: '2026-06-01T00:00:00.000Z' }),
    buildChartSummary('Old', {
      createdAt: '2025-01-01T00:00:00.000Z',
      updatedAt: '2027-01-01T00:00:00.000Z',
    }),
  ];

  expect(getSortedNames(items, key, 'ascending')).toEqual(expectedNames);
});

test('the number of charts orders folders, charts and projects together', () => {
  const items = [
    buildFolder('Empty'),
    buildChartSummary('One'),
    buildFolder('Two'),
    buildChartSummary('A', { folderId: 'Two' }),
    buildChartSummary('B', { folderId: 'Two' }),
    buildProject('Three', { chartIds: ['One', 'A', 'B'] }),
  ];

  expect(getSortedNames(items, 'chartCount', 'descending')).toEqual(['Three', 'Two', 'One', 'Empty']);
});
