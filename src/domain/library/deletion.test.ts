import {
  buildChartSummary,
  buildFolder,
  buildLibrary,
  buildProject,
  getNames,
} from '@dev/testing/libraryBuilders';

import { applyDeletion, planDeletion } from './deletion';

const DELETION_TIME = '2027-02-01T00:00:00.000Z';
const library = buildLibrary([
  buildFolder('Inkle'),
  buildFolder('Belts', { parentId: 'Inkle' }),
  buildChartSummary('Key', { folderId: 'Belts' }),
  buildProject('Sampler', { folderId: 'Inkle', chartIds: ['Key'] }),
  buildChartSummary('Fern'),
  buildProject('Gift', { chartIds: ['Key', 'Fern'] }),
  buildProject('Strap', { chartIds: ['Fern'] }),
]);

test('planDeletion lists the contents of a folder once, even if they are requested too', () => {
  expect(getNames(planDeletion(library, ['Inkle', 'Belts']).containedItems)).toEqual([
    'Belts',
    'Key',
    'Sampler',
  ]);
});

test('planDeletion lists only the remaining projects that lose a chart', () => {
  expect(getNames(planDeletion(library, ['Inkle']).affectedProjects)).toEqual(['Gift']);
});

test('applyDeletion removes a folder with its contents', () => {
  const nextLibrary = applyDeletion(library, planDeletion(library, ['Inkle']), DELETION_TIME);

  expect([...nextLibrary.keys()]).toEqual(['Fern', 'Gift', 'Strap']);
});

test('applyDeletion removes a chart from its projects', () => {
  const nextLibrary = applyDeletion(library, planDeletion(library, ['Key']), DELETION_TIME);

  expect(nextLibrary.get('Gift')).toMatchObject({ chartIds: ['Fern'], updatedAt: DELETION_TIME });
});

test('deleting a project keeps its charts', () => {
  expect(planDeletion(library, ['Gift']).deletedIds).toEqual(new Set(['Gift']));
});
