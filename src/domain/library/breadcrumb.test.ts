import { buildNestedFolders } from '@dev/testing/libraryBuilders';

import { getBreadcrumbSegments } from './breadcrumb';

test.each([
  [3, ['root', 'Level 1', 'Level 2', 'Level 3']],
  [4, ['root', 'overflow', 'Level 3', 'Level 4']],
  [10, ['root', 'overflow', 'Level 9', 'Level 10']],
])('four segments show a path of depth %i as %j', (depth, expectedLabels) => {
  const segments = getBreadcrumbSegments(buildNestedFolders(depth), 4);

  const labels = segments.map((segment) =>
    segment.kind === 'folder' ? (segment.folder?.name ?? 'root') : segment.kind,
  );
  expect(labels).toEqual(expectedLabels);
});
