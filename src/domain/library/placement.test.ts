import {
  buildChartSummary,
  buildFolder,
  buildLibrary,
  buildNestedFolders,
  getNames,
} from '@dev/testing/libraryBuilders';

import { placeAtIndex, placeInFolder, PlacementError, restorePlacements } from './placement';
import { getChildren, getDescendants, getFolderPath } from './tree';

const library = buildLibrary([
  buildChartSummary('Fern'),
  buildFolder('Inkle'),
  buildFolder('Belts', { parentId: 'Inkle' }),
  buildChartSummary('Key', { folderId: 'Belts' }),
  buildChartSummary('Hearts'),
  buildFolder('Gifts'),
]);

describe('placeInFolder', () => {
  test('puts the items first in the folder, in the given order', () => {
    const result = placeInFolder(library, ['Hearts', 'Fern'], 'Inkle');

    expect(getNames(getChildren(result.library, 'Inkle'))).toEqual(['Hearts', 'Fern', 'Belts']);
  });

  test('keeps updatedAt', () => {
    const result = placeInFolder(library, ['Fern'], 'Inkle');

    expect(result.library.get('Fern')?.updatedAt).toBe('2027-01-01T12:00:00.000Z');
  });

  test('leaves an item inside a folder that moves with it', () => {
    const result = placeInFolder(library, ['Key', 'Belts'], 'Gifts');

    expect(getNames(getChildren(result.library, 'Belts'))).toEqual(['Key']);
  });

  test('returns the same library if the item is already in the folder', () => {
    expect(placeInFolder(library, ['Key'], 'Belts').library).toBe(library);
  });

  test.each([
    ['itself', 'Inkle', 'cycle'],
    ['a descendant', 'Belts', 'cycle'],
    ['a chart', 'Fern', 'missingFolder'],
  ] as const)('refuses to move a folder into %s', (_, folderId, refusal) => {
    expect(() => placeInFolder(library, ['Inkle'], folderId)).toThrow(new PlacementError(folderId, refusal));
  });

  describe('at the depth limit', () => {
    const deepLibrary = buildLibrary([...library.values(), ...buildNestedFolders(50)]);

    test('accepts a folder whose subfolder ends up 50 deep', () => {
      const result = placeInFolder(deepLibrary, ['Inkle'], 'Level 48');

      expect(getFolderPath(result.library, 'Belts')).toHaveLength(50);
    });

    test('refuses a folder whose subfolder would be 51 deep', () => {
      expect(() => placeInFolder(deepLibrary, ['Inkle'], 'Level 49')).toThrow(
        new PlacementError('Level 49', 'tooDeep'),
      );
    });

    test('accepts a chart in the deepest folder', () => {
      const result = placeInFolder(deepLibrary, ['Fern'], 'Level 50');

      expect(getNames(getChildren(result.library, 'Level 50'))).toEqual(['Fern']);
    });
  });
});

describe('restorePlacements', () => {
  test('restores each folder and manual position', () => {
    const move = placeInFolder(library, ['Hearts', 'Belts'], 'Gifts');

    expect(restorePlacements(move.library, move.previousPlacements)).toEqual(library);
  });

  test('refuses to form a cycle with a later move', () => {
    const firstMove = placeInFolder(library, ['Belts'], null);
    const secondMove = placeInFolder(firstMove.library, ['Inkle'], 'Belts');

    expect(() => restorePlacements(secondMove.library, firstMove.previousPlacements)).toThrow(
      new PlacementError('Inkle', 'cycle'),
    );
  });

  test('refuses a folder that no longer exists', () => {
    const placements = [{ itemId: 'Fern', folderId: 'Deleted', sortIndex: 0 }];

    expect(() => restorePlacements(library, placements)).toThrow(
      new PlacementError('Deleted', 'missingFolder'),
    );
  });

  test('skips an item that no longer exists', () => {
    const restoredLibrary = restorePlacements(library, [
      { itemId: 'Deleted', folderId: 'Gifts', sortIndex: 0 },
    ]);

    expect(getDescendants(restoredLibrary, 'Gifts')).toEqual([]);
  });
});

test.each([
  ['Hearts', 0, ['Hearts', 'Fern', 'Inkle', 'Gifts']],
  ['Fern', 2, ['Inkle', 'Fern', 'Hearts', 'Gifts']],
  ['Fern', 4, ['Inkle', 'Hearts', 'Gifts', 'Fern']],
])('placeAtIndex moves %s into gap %i', (itemId, insertionIndex, expectedNames) => {
  const reorderedLibrary = placeAtIndex(library, getChildren(library, null), itemId, insertionIndex);

  expect(getNames(getChildren(reorderedLibrary, null))).toEqual(expectedNames);
});
