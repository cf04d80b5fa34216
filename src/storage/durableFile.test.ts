import { FormatError } from '@/domain/formats/formatError';
import { MemoryFileStore } from '@dev/memory/memoryFileStore';

import { listDurableFileNames, readDurableFile, writeDurableFile } from './durableFile';

function createFileStore(files: Record<string, string>): MemoryFileStore {
  return new MemoryFileStore(Object.entries(files));
}

function parseText(text: string): string {
  if (text === 'invalid') throw new FormatError({ type: 'invalidJson' });
  return text;
}

test('writeDurableFile keeps the previous contents as the .bak copy', async () => {
  const fileStore = createFileStore({ x: 'old', 'x.bak': 'older' });

  await writeDurableFile(fileStore, 'x', 'new');

  expect(Object.fromEntries(fileStore.files)).toEqual({ x: 'new', 'x.bak': 'old' });
});

test.each<[Record<string, string>, object]>([
  [
    { x: 'primary', 'x.tmp': 'temporary', 'x.bak': 'backup' },
    { status: 'valid', contents: 'primary' },
  ],
  [
    { 'x.tmp': 'temporary', 'x.bak': 'backup' },
    { status: 'valid', contents: 'temporary' },
  ],
  [
    { x: 'invalid', 'x.tmp': 'invalid', 'x.bak': 'backup' },
    { status: 'rolledBack', contents: 'backup' },
  ],
  [{ x: 'invalid', 'x.bak': 'invalid' }, { status: 'corrupt' }],
  [{ 'x.tmp': 'invalid' }, { status: 'missing' }],
])('readDurableFile of %j gives %j', async (files, expectedResult) => {
  expect(await readDurableFile(createFileStore(files), 'x', parseText)).toEqual(expectedResult);
});

test('readDurableFile keeps an invalid file as .corrupt and restores the valid copy', async () => {
  const fileStore = createFileStore({ x: 'invalid', 'x.bak': 'backup' });

  await readDurableFile(fileStore, 'x', parseText);

  expect(Object.fromEntries(fileStore.files)).toEqual({ x: 'backup', 'x.corrupt': 'invalid' });
});

test('listDurableFileNames lists a file and its copies once', async () => {
  const fileStore = createFileStore({ 'charts/x': '', 'charts/x.bak': '', 'charts/y.tmp': '' });

  expect(await listDurableFileNames(fileStore, 'charts')).toEqual(['x', 'y']);
});
