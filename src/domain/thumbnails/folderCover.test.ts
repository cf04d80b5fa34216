import { buildChartSummary, buildFolder, buildLibrary, buildProject } from '@dev/testing/libraryBuilders';

import { getCoverChartIds } from './folderCover';

test('a cover has the first three charts in manual order', () => {
  const charts = ['d', 'c', 'b', 'a'].map((name) => buildChartSummary(name, { folderId: 'Belts' }));

  expect(getCoverChartIds(buildLibrary([buildFolder('Belts'), ...charts]), 'Belts')).toEqual(['d', 'c', 'b']);
});

test("charts in subfolders follow the folder's own", () => {
  const library = buildLibrary([
    buildFolder('Belts'),
    buildFolder('Wide', { parentId: 'Belts' }),
    buildChartSummary('nested', { folderId: 'Wide' }),
    buildChartSummary('own', { folderId: 'Belts' }),
  ]);

  expect(getCoverChartIds(library, 'Belts')).toEqual(['own', 'nested']);
});

test('a folder that holds only a project has no cover charts', () => {
  const library = buildLibrary([
    buildFolder('Belts'),
    buildChartSummary('outside'),
    buildProject('Gift', { folderId: 'Belts', chartIds: ['outside'] }),
  ]);

  expect(getCoverChartIds(library, 'Belts')).toEqual([]);
});
