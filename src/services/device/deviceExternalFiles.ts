import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import type { ExternalFile, FilePicker, IncomingFileSource } from '../services';

const FILE_URI_PATTERN = /^(file|content):/;

function readFileRange(file: File, byteOffset: number, byteCount: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = byteOffset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

/** iOS passes the app a private copy of a picked or opened file, which the app must delete. */
function openPrivateCopy(file: File, name: string): ExternalFile {
  return {
    name,
    byteLength: file.size,
    readBytes: async (byteOffset, byteCount) => readFileRange(file, byteOffset, byteCount),
    dispose: async () => file.delete(),
  };
}

/**
 * Android passes the user's own file, and a content provider has no random access. It is copied on the
 * first read, so a file that is refused for its size is never copied.
 */
function openOriginalFile(file: File, name: string): ExternalFile {
  const cachedFile = new File(Paths.cache, `import-${randomUUID()}`);
  let copyOperation: Promise<void> | undefined;
  return {
    name,
    byteLength: file.size,
    async readBytes(byteOffset, byteCount) {
      await (copyOperation ??= file.copy(cachedFile));
      return readFileRange(cachedFile, byteOffset, byteCount);
    },
    async dispose() {
      if (cachedFile.exists) cachedFile.delete();
    },
  };
}

const receivesPrivateCopies = Platform.OS === 'ios';
const openExternalFile = receivesPrivateCopies ? openPrivateCopy : openOriginalFile;

export const deviceFilePicker: FilePicker = {
  async pickFiles() {
    // File providers report no MIME type for .bandchart, so any narrower filter would hide chart files.
    const { assets } = await getDocumentAsync({
      type: '*/*',
      multiple: true,
      copyToCacheDirectory: receivesPrivateCopies,
    });
    return (assets ?? []).map(({ uri, name }) => openExternalFile(new File(uri), name));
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
    return openExternalFile(file, file.name);
  },
};
