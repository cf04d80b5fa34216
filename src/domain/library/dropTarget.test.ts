import { buildChartSummary, buildFolder, buildLibrary } from '@dev/testing/libraryBuilders';

import { resolveDropTarget, type DropContext } from './dropTarget';
import type { CellSide, ListRegion } from './listGeometry';

const inkle = buildFolder('Inkle');
const fern = buildChartSummary('Fern', { folderId: 'Inkle' });
const hearts = buildChartSummary('Hearts', { folderId: 'Inkle' });
const gifts = buildFolder('Gifts', { parentId: 'Inkle' });
const context: DropContext = {
  library: buildLibrary([inkle, fern, hearts, gifts]),
  items: [fern, hearts, gifts],
  segments: [{ kind: 'folder', folder: null }, { kind: 'overflow' }, { kind: 'folder', folder: inkle }],
  draggedItems: [fern],
  isReorderable: true,
};

function createCenterRegion(itemIndex: number): ListRegion {
  return { kind: 'cell', itemIndex, side: 'after', isNearEdge: false };
}

function createEdgeRegion(itemIndex: number, side: CellSide): ListRegion {
  return { kind: 'cell', itemIndex, side, isNearEdge: true };
}

test('the center of a folder takes the drop', () => {
  expect(resolveDropTarget(createCenterRegion(2), context)).toEqual({ kind: 'folder', folderId: 'Gifts' });
});

test.each<[string, ListRegion, number]>([
  ['the edge of a folder', createEdgeRegion(2, 'before'), 2],
  ['the center of a chart', createCenterRegion(1), 2],
  ['the space after the last item', { kind: 'afterLastCell' }, 3],
])('%s is a gap', (_, region, insertionIndex) => {
  expect(resolveDropTarget(region, context)).toMatchObject({ kind: 'gap', insertionIndex });
});

test('a gap beside the dragged item is no target', () => {
  expect(resolveDropTarget(createEdgeRegion(1, 'before'), context)).toBeNull();
});

test('a folder is no target for itself', () => {
  expect(resolveDropTarget(createCenterRegion(2), { ...context, draggedItems: [gifts] })).toBeNull();
});

test('a folder is no target for its ancestor', () => {
  expect(resolveDropTarget(createCenterRegion(2), { ...context, draggedItems: [inkle] })).toBeNull();
});

test.each([
  ['an ancestor', 0, { kind: 'folder', folderId: null }],
  ['the overflow', 1, { kind: 'ancestors' }],
  ['the current folder', 2, null],
])('the breadcrumb segment of %s resolves to its target', (_, segmentIndex, expectedTarget) => {
  expect(resolveDropTarget({ kind: 'segment', segmentIndex }, context)).toEqual(expectedTarget);
});

test('a list that cannot be reordered has no gaps', () => {
  expect(resolveDropTarget(createCenterRegion(1), { ...context, isReorderable: false })).toBeNull();
});

test('the whole folder takes a drop of several items', () => {
  const target = resolveDropTarget(createEdgeRegion(2, 'after'), {
    ...context,
    draggedItems: [fern, hearts],
  });

  expect(target).toEqual({ kind: 'folder', folderId: 'Gifts' });
});
