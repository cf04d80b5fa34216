/** Files under one root directory. Paths are relative to it and use `/`. */
export interface FileStore {
  hasFile(path: string): Promise<boolean>;
  /** Rejects if `path` does not exist. */
  readText(path: string): Promise<string>;
  /** Creates parent directories, truncates and writes. Not atomic. */
  writeFile(path: string, contents: string | Uint8Array): Promise<void>;
  /** Rejects if `path` does not exist. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Deletes `destinationPath` if it exists, then renames. Not atomic. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Does nothing if `path` does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Deletes recursively. Does nothing if `directoryPath` does not exist. */
  deleteDirectory(directoryPath: string): Promise<void>;
  /** Returns the names of the files directly inside; none if the directory does not exist. */
  listFileNames(directoryPath: string): Promise<string[]>;
  /** Returns a URI for image views and the share sheet. It is valid only until the app exits. */
  getFileUri(path: string): string;
}
