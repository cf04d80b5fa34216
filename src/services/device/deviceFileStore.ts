import { Directory, File, FileMode } from 'expo-file-system';

import type { FileStore } from '../fileStore';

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
      file.write(contents);
    },

    // On iOS File.write with `append` raises an uncatchable exception when the disk is full.
    async appendBytes(path, bytes) {
      const handle = createFile(path).open(FileMode.Append);
      try {
        handle.writeBytes(bytes);
      } finally {
        handle.close();
      }
    },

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
