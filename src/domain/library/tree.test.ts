import {
  buildChartSummary,
  buildFolder,
  buildLibrary,
  buildProject,
  getNames,
} from '@dev/testing/libraryBuilders';

import { upsertItems } from './library';
import {
  countCharts,
  getChildren,
  getDescendants,
  getFolderPath,
  getOutermostItems,
  resolveFolderId,
} from './tree';

const inkle = buildFolder('Inkle');
const fern = buildChartSummary('Fern');
const gift = buildProject('Gift', { folderId: 'Inkle', chartIds: ['Fern', 'Hearts', 'Key'] });
const library = buildLibrary([
  inkle,
  buildFolder('Belts', { parentId: 'Inkle' }),
  buildChartSummary('Hearts', { folderId: 'Inkle' }),
  buildChartSummary('Key', { folderId: 'Belts' }),
  gift,
  fern,
]);

test('getChildren orders items by sortIndex', () => {
  const reorderedLibrary = upsertItems(library, [{ ...fern, sortIndex: -1 }]);

  expect(getNames(getChildren(reorderedLibrary, null))).toEqual(['Fern', 'Inkle']);
});

test('getDescendants lists each folder before its contents', () => {
  expect(getNames(getDescendants(library, 'Inkle'))).toEqual(['Belts', 'Key', 'Hearts', 'Gift']);
});

test('getFolderPath runs from the outermost folder to the folder itself', () => {
  expect(getNames(getFolderPath(library, 'Belts'))).toEqual(['Inkle', 'Belts']);
});

test('resolveFolderId falls back to the root for a missing folder', () => {
  expect(resolveFolderId(library, 'Deleted')).toBeNull();
});

test('getOutermostItems omits items inside a listed folder', () => {
  expect(getNames(getOutermostItems(library, ['Key', 'Inkle', 'Fern']))).toEqual(['Inkle', 'Fern']);
});

test.each([
  ['the nested charts of a folder, but not those that its projects refer to', inkle, 2],
  ['the charts of a project', gift, 3],
  ['a chart as one', fern, 1],
])('countCharts counts %s', (_, item, expectedCount) => {
  expect(countCharts(library, item)).toBe(expectedCount);
});
