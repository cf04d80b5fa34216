import { Directory, File, FileMode } from 'expo-file-system';

import type { FileStore } from '../fileStore';

/**
 * On a full disk, File.write of bytes truncates silently on Android, and with `append` it raises an
 * uncatchable exception on iOS. A handle throws on both.
 */
function appendFileBytes(file: File, bytes: Uint8Array): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

export function createDeviceFileStore(rootDirectory: Directory): FileStore {
  // File.move changes the instance's URI, so an instance is never reused.
  const createFile = (path: string): File => new File(rootDirectory, path);

  return {
    hasFile: async (path) => createFile(path).exists,

    // On iOS File.text rejects invalid UTF-8, which would report a truncated file as an I/O error.
    readText: async (path) => new TextDecoder().decode(await createFile(path).bytes()),

    async writeFile(path, contents) {
      const file = createFile(path);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      if (typeof contents === 'string') {
        file.write(contents);
      } else {
        file.create({ overwrite: true });
        appendFileBytes(file, contents);
      }
    },

    appendBytes: async (path, bytes) => appendFileBytes(createFile(path), bytes),

    moveFile: (sourcePath, destinationPath) =>
      createFile(sourcePath).move(createFile(destinationPath), { overwrite: true }),

    async deleteFile(path) {
      const file = createFile(path);
      if (file.exists) file.delete();
    },

    async deleteDirectory(directoryPath) {
      const directory = new Directory(rootDirectory, directoryPath);
      if (directory.exists) directory.delete();
    },

    // Directory.list creates a native object and parses a URL for each entry, and a launch lists thousands.
    async listFileNames(directoryPath) {
      const directory = new Directory(rootDirectory, directoryPath);
      if (!directory.exists) return [];
      return directory
        .listAsRecords()
        .filter(({ isDirectory }) => !isDirectory)
        .map(({ uri }) => decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1)));
    },

    getFileUri: (path) => createFile(path).uri,
  };
}
