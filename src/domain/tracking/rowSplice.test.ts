import type { RowDirection } from '@/domain/chart/chart';

import { spliceTrackStates, type ChartRowSplice } from './rowSplice';
import type { TrackState, TrackStates } from './trackState';

const CHART_HEIGHT = 10;
const TRACK_KEY = 'project/chart';

function createTrackStates(overrides: Partial<TrackState>): TrackStates {
  const trackState: TrackState = {
    projectId: 'project',
    chartId: 'chart',
    currentRow: 0,
    repeatStart: null,
    repeatEnd: null,
    repeatCount: 0,
    sessionStartRow: null,
    lastWovenAt: null,
    updatedAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
  return new Map([[TRACK_KEY, trackState]]);
}

/** Deletes rows from a chart of `CHART_HEIGHT` rows. */
function createDeletion(
  startIndex: number,
  deletedCount: number,
  rowDirection: RowDirection = 'topDown',
): ChartRowSplice {
  return {
    chartId: 'chart',
    rowSplice: { startIndex, deletedCount, insertedCount: 0 },
    numbering: { height: CHART_HEIGHT - deletedCount, rowDirection },
  };
}

/** Inserts rows so that the chart has `CHART_HEIGHT` rows. */
function createInsertion(startIndex: number, insertedCount: number): ChartRowSplice {
  return {
    chartId: 'chart',
    rowSplice: { startIndex, deletedCount: 0, insertedCount },
    numbering: { height: CHART_HEIGHT, rowDirection: 'topDown' },
  };
}

function applySplice(overrides: Partial<TrackState>, splice: ChartRowSplice): TrackState | undefined {
  return spliceTrackStates(createTrackStates(overrides), splice).trackStates.get(TRACK_KEY);
}

describe('the current row', () => {
  test.each([
    ['moves down when rows are inserted directly above it', createInsertion(4, 2), 6],
    ['stays when rows are inserted directly below it', createInsertion(5, 2), 4],
    ['moves up when rows above it are deleted', createDeletion(1, 3), 1],
    ['moves to the next surviving row when it is deleted', createDeletion(3, 3), 3],
    ['moves to the last row when it and all later rows are deleted', createDeletion(3, 7), 2],
    ['moves to the surviving row above when row 1 is at the bottom', createDeletion(3, 3, 'bottomUp'), 2],
    ['moves to the top row when no later row survives bottom-up', createDeletion(0, 6, 'bottomUp'), 0],
  ])('%s', (_, splice, expectedRow) => {
    expect(applySplice({ currentRow: 4 }, splice)?.currentRow).toBe(expectedRow);
  });

  test('of another chart stays', () => {
    expect(applySplice({ chartId: 'other', currentRow: 4 }, createInsertion(0, 2))?.currentRow).toBe(4);
  });
});

test('the session start follows its row', () => {
  expect(applySplice({ currentRow: 5, sessionStartRow: 2 }, createInsertion(1, 2))?.sessionStartRow).toBe(4);
});

describe('the repeat', () => {
  const position = { currentRow: 4, repeatStart: 2, repeatEnd: 5, repeatCount: 3 };

  test.each([
    ['moves with rows inserted above it', createInsertion(2, 2), [4, 7]],
    ['grows with rows inserted inside it', createInsertion(3, 2), [2, 7]],
    ['excludes rows inserted directly below it', createInsertion(6, 2), [2, 5]],
    ['shrinks when its first row is deleted', createDeletion(1, 2), [1, 3]],
    ['shrinks when its last row is deleted', createDeletion(5, 2), [2, 4]],
  ])('%s', (_, splice, [repeatStart, repeatEnd]) => {
    expect(applySplice(position, splice)).toMatchObject({ repeatStart, repeatEnd, repeatCount: 3 });
  });

  test('is cleared when all its rows are deleted', () => {
    expect(applySplice(position, createDeletion(2, 4))).toMatchObject({
      currentRow: 2,
      repeatStart: null,
      repeatEnd: null,
      repeatCount: 0,
    });
  });

  test('starts its next pass when the rest of the current pass is deleted', () => {
    expect(applySplice(position, createDeletion(4, 2))).toMatchObject({
      currentRow: 2,
      repeatStart: 2,
      repeatEnd: 3,
      repeatCount: 4,
    });
  });
});

describe('reverting the deletion of row indices 2 to 5', () => {
  const position = { currentRow: 4, repeatStart: 2, repeatEnd: 5, repeatCount: 3, sessionStartRow: 3 };

  function deleteAndRestoreRows(trackerChange: Partial<TrackState>): TrackState | undefined {
    const deletion = spliceTrackStates(createTrackStates(position), createDeletion(2, 4));
    const trackStates = createTrackStates({ ...deletion.trackStates.get(TRACK_KEY), ...trackerChange });
    const restoration = spliceTrackStates(trackStates, createInsertion(2, 4), deletion.displacements);
    return restoration.trackStates.get(TRACK_KEY);
  }

  test('restores the position, the repeat and its count', () => {
    expect(deleteAndRestoreRows({})).toMatchObject(position);
  });

  test('keeps the progress made since the deletion', () => {
    expect(deleteAndRestoreRows({ currentRow: 3 })).toMatchObject({ currentRow: 7, repeatStart: null });
  });

  test('keeps a repeat that was set since the deletion, with the current row inside it', () => {
    expect(deleteAndRestoreRows({ repeatStart: 2, repeatEnd: 4 })).toMatchObject({
      currentRow: 6,
      repeatStart: 6,
      repeatEnd: 8,
    });
  });
});
