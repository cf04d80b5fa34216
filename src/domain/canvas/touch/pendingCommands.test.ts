import { createRegion } from '@dev/testing/canvasScenes';

import { getUncommittedRegions } from './pendingCommands';

const regions = [createRegion(0, 0, 1, 2)];

test('a released stroke stays visible, as the same array, until it is committed', () => {
  expect(getUncommittedRegions([{ type: 'paint', regions }], null)).toBe(regions);
});

test('a released stroke stays visible during the next stroke', () => {
  expect(getUncommittedRegions([{ type: 'paint', regions }], [createRegion(5, 5, 1, 1)])).toEqual([
    createRegion(0, 0, 1, 2),
    createRegion(5, 5, 1, 1),
  ]);
});
