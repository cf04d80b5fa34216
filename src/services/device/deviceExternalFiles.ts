import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { assertChartFileSize } from '@/domain/formats/limits';

import type { ExternalFile, FilePicker, IncomingFileSource } from '../services';

const FILE_URI_PATTERN = /^(file|content):/;
// iOS copies an opened file to Documents/Inbox or tmp/<bundle id>-Inbox. Any other file is the user's own.
const INBOX_URI_PATTERN = /\/(Documents\/|tmp\/[^/]+-)Inbox\/[^/]+$/;
const NON_ZIP_MIME_TYPE_PATTERN = /^(audio|image|text|video)\/|^application\/(json|pdf|x-bandchart)$/;

function readFileRange(file: File, byteOffset: number, byteCount: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = byteOffset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

/** Opens a copy that the system made for the app, which the app must delete. */
function openPrivateCopy(file: File, name: string): ExternalFile {
  return {
    name,
    byteLength: file.size,
    readBytes: async (byteOffset, byteCount) => readFileRange(file, byteOffset, byteCount),
    dispose: async () => file.delete(),
  };
}

/**
 * Opens the user's own file. A content provider has no random access, so the file is copied, but only on
 * the first read: a file that is refused for its size is never copied.
 */
function openOriginalFile(file: File, name: string): ExternalFile {
  const cachedFile = new File(Paths.cache, `import-${randomUUID()}`);
  let copyOperation: Promise<void> | undefined;
  return {
    name,
    byteLength: file.size,
    async readBytes(byteOffset, byteCount) {
      // Only a zip can exceed the chart file limit, and reading its signature would copy the whole file.
      if (!copyOperation && NON_ZIP_MIME_TYPE_PATTERN.test(file.type)) assertChartFileSize(file.size);
      await (copyOperation ??= file.copy(cachedFile));
      return readFileRange(cachedFile, byteOffset, byteCount);
    },
    async dispose() {
      await Promise.allSettled([copyOperation]);
      if (cachedFile.exists) cachedFile.delete();
    },
  };
}

const receivesPrivateCopies = Platform.OS === 'ios';
const openPickedFile = receivesPrivateCopies ? openPrivateCopy : openOriginalFile;

export const deviceFilePicker: FilePicker = {
  async pickFiles() {
    // File providers report no MIME type for .bandchart, so any narrower filter would hide chart files.
    const { assets } = await getDocumentAsync({
      type: '*/*',
      multiple: true,
      copyToCacheDirectory: receivesPrivateCopies,
    });
    return (assets ?? []).map(({ uri, name }) => openPickedFile(new File(uri), name));
  },
};

export const deviceIncomingFileSource: IncomingFileSource = {
  subscribe(listener) {
    function handleUrl(url: string | null): void {
      if (url === null || !FILE_URI_PATTERN.test(url)) return;
      // getLinkingURL keeps returning the latest URL, which a later subscriber would import again.
      Linking.clearInitialURL();
      listener(url);
    }

    handleUrl(Linking.getLinkingURL());
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  },

  async openFile(uri) {
    const file = new File(uri);
    const isPrivateCopy = receivesPrivateCopies && INBOX_URI_PATTERN.test(uri);
    return isPrivateCopy ? openPrivateCopy(file, file.name) : openOriginalFile(file, file.name);
  },
};
