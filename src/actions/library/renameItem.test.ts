import type { Runtime } from '@/actions/runtime';
import { addChartFromRows, launchWithFiles } from '@dev/testing/storageHelpers';

import { createFolder } from './createItems';
import { renameItem } from './renameItem';

const CREATION_TIME = '2027-01-01T00:00:00.000Z';
const RENAME_TIME = '2027-02-01T00:00:00.000Z';

beforeEach(() => void jest.useFakeTimers({ now: new Date(CREATION_TIME) }));

describe.each([
  ['chart', (runtime: Runtime) => addChartFromRows(runtime, 'Old')],
  ['folder', (runtime: Runtime) => createFolder(runtime, { name: 'Old', parentId: null }).id],
])('renaming a %s', (_, createItem) => {
  test.each([
    ['to a new name changes updatedAt', ' New ', { name: 'New', updatedAt: RENAME_TIME }],
    ['to its own name keeps updatedAt', 'Old ', { name: 'Old', updatedAt: CREATION_TIME }],
  ])('%s', async (_title, name, expectedFields) => {
    const runtime = await launchWithFiles();
    const itemId = createItem(runtime);
    jest.setSystemTime(new Date(RENAME_TIME));

    renameItem(runtime, itemId, name);

    expect(runtime.libraryStore.getState().library.get(itemId)).toMatchObject(expectedFields);
  });
});
