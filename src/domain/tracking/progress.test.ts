import { buildChartSummary, buildLibrary, buildProject } from '@dev/testing/libraryBuilders';

import { findLastWovenPosition, findNextChart, getProgressRatio, getProjectPosition } from './progress';
import { getTrackKey, type TrackState } from './trackState';

const PROJECT = buildProject('Strap', { chartIds: ['A', 'B'] });
const LIBRARY = buildLibrary([
  buildChartSummary('A', { rowDirection: 'bottomUp' }),
  buildChartSummary('B'),
  PROJECT,
]);

function buildTrackState(chartId: string, lastWovenAt: string | null): TrackState {
  const position = { currentRow: 5, repeatStart: null, repeatEnd: null, repeatCount: 0 };
  return {
    ...position,
    projectId: 'Strap',
    chartId,
    sessionStartRow: null,
    lastWovenAt,
    updatedAt: '2026-04-01',
  };
}

test('getProjectPosition returns the most recently woven chart', () => {
  const trackStates = [buildTrackState('A', '2026-03-01'), buildTrackState('B', '2026-03-02')];

  const position = getProjectPosition(
    LIBRARY,
    new Map(trackStates.map((state) => [getTrackKey(state), state])),
    PROJECT,
  );

  expect(position).toMatchObject({ summary: { id: 'B' }, rowIndex: 5, lastWovenAt: '2026-03-02' });
});

test('getProjectPosition returns row number 1 of the first chart for an unstarted project', () => {
  expect(getProjectPosition(LIBRARY, new Map(), PROJECT)).toMatchObject({
    summary: { id: 'A' },
    rowIndex: 29,
  });
});

test('findLastWovenPosition ignores a track state with no row change', () => {
  expect(findLastWovenPosition(LIBRARY, [buildTrackState('A', null)])).toBeUndefined();
});

test('findLastWovenPosition ignores a chart that is no longer in the library', () => {
  const trackStates = [buildTrackState('Deleted', '2026-03-02'), buildTrackState('A', '2026-03-01')];

  expect(findLastWovenPosition(LIBRARY, trackStates)?.summary.id).toBe('A');
});

test.each([
  { chartId: 'A', expectedId: 'B' },
  { chartId: 'B', expectedId: undefined },
])('findNextChart after $chartId is $expectedId', ({ chartId, expectedId }) => {
  expect(findNextChart(LIBRARY, PROJECT, chartId)?.id).toBe(expectedId);
});

test('getProgressRatio counts from the bottom of a bottomUp chart', () => {
  expect(getProgressRatio({ height: 20, rowDirection: 'bottomUp' }, 15)).toBe(0.25);
});
