import { Platform } from 'react-native';

import { FormatError } from '@/domain/formats/formatError';

import { deviceIncomingFileSource } from './deviceExternalFiles';

const mockFileSystem = { mimeType: '', copiedUris: [] as string[], deletedUris: [] as string[] };

jest.mock('expo-file-system', () => ({
  FileMode: {},
  Paths: { cache: 'file:///cache' },
  File: function (uri: string) {
    return {
      size: 100 * 1024 * 1024,
      type: mockFileSystem.mimeType,
      exists: false,
      copy: async () => mockFileSystem.copiedUris.push(uri),
      delete: () => mockFileSystem.deletedUris.push(uri),
      open: () => ({ readBytes: (byteCount: number) => new Uint8Array(byteCount), close: () => {} }),
    };
  },
}));

beforeEach(() => {
  Object.assign(mockFileSystem, { mimeType: '', copiedUris: [], deletedUris: [] });
});

test('a large video from a content provider is refused without being copied', async () => {
  mockFileSystem.mimeType = 'video/mp4';
  const file = await deviceIncomingFileSource.openFile('content://media/1');

  await expect(file.readBytes(0, 2)).rejects.toThrow(new FormatError({ type: 'chartFileTooLarge' }));
  expect(mockFileSystem.copiedUris).toEqual([]);
});

test.each(['application/zip', 'application/octet-stream'])(
  'a large %s file from a content provider is copied once',
  async (mimeType) => {
    mockFileSystem.mimeType = mimeType;
    const file = await deviceIncomingFileSource.openFile('content://media/1');

    await Promise.all([file.readBytes(0, 2), file.readBytes(2, 2)]);

    expect(mockFileSystem.copiedUris).toEqual(['content://media/1']);
  },
);

test.each(['content://media/1', 'file:///Users/weaver/Documents/Backup.zip'])(
  'dispose does not delete the original file %s',
  async (uri) => {
    await (await deviceIncomingFileSource.openFile(uri)).dispose();

    expect(mockFileSystem.deletedUris).toEqual([]);
  },
);

test.each(['file:///app/Documents/Inbox/a.zip', 'file:///app/tmp/app.warpline.mobile-Inbox/a.zip'])(
  'dispose deletes the inbox copy %s on iOS only',
  async (uri) => {
    await (await deviceIncomingFileSource.openFile(uri)).dispose();

    expect(mockFileSystem.deletedUris).toEqual(Platform.OS === 'ios' ? [uri] : []);
  },
);
