import {
  findCellRegion,
  findDragRegion,
  getAutoScrollOffset,
  getCellOrigin,
  isCellVisible,
  type ListGeometry,
} from './listGeometry';

const grid: ListGeometry = {
  itemCount: 29,
  columnCount: 3,
  cellWidth: 100,
  cellHeight: 200,
  cellsLeft: 10,
  cellsTop: 300,
  paddingBottom: 20,
  viewportHeight: 800,
  headerHeight: 100,
  breadcrumb: { left: 10, top: 250, height: 50, segmentWidths: [60, 80] },
};
const list: ListGeometry = { ...grid, columnCount: 1, cellWidth: 300, cellHeight: 100 };

describe('findCellRegion', () => {
  test.each([
    [115, { side: 'before', isNearEdge: true }],
    [150, { side: 'before', isNearEdge: false }],
    [205, { side: 'after', isNearEdge: true }],
  ])('divides a grid cell horizontally at x %i', (x, expectedPart) => {
    expect(findCellRegion(grid, { x, y: 310 }, 0)).toEqual({ kind: 'cell', itemIndex: 1, ...expectedPart });
  });

  test.each([
    [405, { side: 'before', isNearEdge: true }],
    [460, { side: 'after', isNearEdge: false }],
    [495, { side: 'after', isNearEdge: true }],
  ])('divides a list row vertically at y %i', (y, expectedPart) => {
    expect(findCellRegion(list, { x: 15, y }, 0)).toEqual({ kind: 'cell', itemIndex: 1, ...expectedPart });
  });

  test('adds the scroll offset', () => {
    expect(findCellRegion(grid, { x: 150, y: 310 }, 400)).toMatchObject({ itemIndex: 7 });
  });

  test('assigns the screen margin to the nearest column', () => {
    expect(findCellRegion(grid, { x: 318, y: 310 }, 0)).toMatchObject({ itemIndex: 2, side: 'after' });
  });

  test('finds no cell under the fixed header', () => {
    expect(findCellRegion(grid, { x: 150, y: 90 }, 400)).toEqual({ kind: 'none' });
  });

  test('recognizes the empty end of the last row', () => {
    expect(findCellRegion(grid, { x: 250, y: 700 }, 1500)).toEqual({ kind: 'afterLastCell' });
  });
});

describe('findDragRegion', () => {
  test('finds a breadcrumb segment by its width', () => {
    expect(findDragRegion(grid, { x: 75, y: 270 }, 0)).toEqual({ kind: 'segment', segmentIndex: 1 });
  });

  test('finds the breadcrumb under the header once it has scrolled there', () => {
    expect(findDragRegion(grid, { x: 20, y: 120 }, 900)).toEqual({ kind: 'segment', segmentIndex: 0 });
  });

  test('finds nothing past the last segment', () => {
    expect(findDragRegion(grid, { x: 200, y: 120 }, 900)).toEqual({ kind: 'none' });
  });
});

test.each([
  ['inside the viewport', 150, true],
  ['partly under the header', 401, false],
  ['partly below the viewport', -101, false],
])('isCellVisible classifies a cell %s', (_, scrollOffset, isExpectedVisible) => {
  expect(isCellVisible(grid, 3, scrollOffset)).toBe(isExpectedVisible);
});

test('getCellOrigin returns a position in the viewport', () => {
  expect(getCellOrigin(grid, 5, 50)).toEqual({ x: 210, y: 450 });
});

test.each([
  ['stays still in the middle', { x: 200, y: 400 }, 500, 500],
  ['scrolls down at the bottom edge', { x: 200, y: 800 }, 500, 514],
  ['scrolls up over the header', { x: 200, y: 50 }, 500, 486],
  ['stays still over a breadcrumb segment', { x: 20, y: 120 }, 500, 500],
  ['stops at the start of the content', { x: 200, y: 50 }, 5, 0],
  ['stops at the end of the content', { x: 200, y: 800 }, 1515, 1520],
])('getAutoScrollOffset %s', (_, point, scrollOffset, expectedOffset) => {
  expect(getAutoScrollOffset(grid, point, scrollOffset, 10)).toBeCloseTo(expectedOffset);
});
