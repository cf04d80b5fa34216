import { getDescendants } from '@/domain/library/tree';
import {
  buildChartSummary,
  buildFolder,
  buildLibrary,
  buildProject,
  getNames,
} from '@dev/testing/libraryBuilders';

import { repairLibrary } from './repairLibrary';

test('a consistent library is returned unchanged', () => {
  const library = buildLibrary([
    buildFolder('Inner', { parentId: 'Outer' }),
    buildFolder('Outer'),
    buildChartSummary('Fern', { folderId: 'Inner' }),
  ]);

  expect(repairLibrary(library)).toBe(library);
});

test('an item whose folder is missing moves to the root', () => {
  const library = buildLibrary([buildChartSummary('Fern', { folderId: 'missing' })]);

  expect(repairLibrary(library).get('Fern')).toMatchObject({ folderId: null });
});

test('a folder cycle becomes reachable from the root, with its contents', () => {
  const library = buildLibrary([
    buildFolder('Child', { parentId: 'A' }),
    buildFolder('A', { parentId: 'B' }),
    buildFolder('B', { parentId: 'A' }),
  ]);

  expect(getNames(getDescendants(repairLibrary(library), null))).toEqual(['A', 'Child', 'B']);
});

test('a project loses chart ids that are missing or repeated', () => {
  const library = buildLibrary([
    buildChartSummary('Fern'),
    buildProject('Gift', { chartIds: ['missing', 'Fern', 'Fern'] }),
  ]);

  expect(repairLibrary(library).get('Gift')).toMatchObject({ chartIds: ['Fern'] });
});
