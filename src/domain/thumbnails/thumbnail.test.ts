import { getThumbnailPath, parseThumbnailFileName } from './thumbnail';

test('getThumbnailPath includes the chart, the kind and the revision', () => {
  expect(getThumbnailPath({ chartId: 'c-1', kind: 'tile', revision: 7 })).toBe('thumbnails/c-1.tile.7.png');
});

test('parseThumbnailFileName returns the chart, the kind and the revision', () => {
  expect(parseThumbnailFileName('c-1.overview.12.png')).toEqual({
    chartId: 'c-1',
    kind: 'overview',
    revision: 12,
  });
});

test.each(['pending.tmp', 'c-1.poster.1.png', 'c-1.tile.png', 'c-1.tile.1.png.tmp'])(
  'parseThumbnailFileName rejects %s',
  (fileName) => {
    expect(parseThumbnailFileName(fileName)).toBeNull();
  },
);
