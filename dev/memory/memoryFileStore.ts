import { strFromU8, strToU8 } from 'fflate';

import type { FileStore } from '@/services/fileStore';

export type FileContents = string | Uint8Array;

const URI_PREFIX = 'memory:///';

/** A map from path to contents, with the failure modes of the device file system. */
export class MemoryFileStore implements FileStore {
  readonly files: Map<string, FileContents>;

  constructor(entries: Iterable<[string, FileContents]> = []) {
    this.files = new Map(entries);
  }

  async hasFile(path: string): Promise<boolean> {
    return this.files.has(path);
  }

  async readText(path: string): Promise<string> {
    const contents = this.getContents(path);
    return typeof contents === 'string' ? contents : strFromU8(contents);
  }

  async writeFile(path: string, contents: FileContents): Promise<void> {
    if (/[[\]|]/.test(path)) throw new Error(`path "${path}" has a character that Android rejects`);
    await this.setEntry(path, contents);
  }

  async appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    const previousBytes = this.getBytes(path);
    const nextBytes = new Uint8Array(previousBytes.length + bytes.length);
    nextBytes.set(previousBytes);
    nextBytes.set(bytes, previousBytes.length);
    await this.setEntry(path, nextBytes);
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    const contents = this.getContents(sourcePath);
    await this.deleteEntry(destinationPath);
    await this.setEntry(destinationPath, contents);
    await this.deleteEntry(sourcePath);
  }

  async deleteFile(path: string): Promise<void> {
    await this.deleteEntry(path);
  }

  async deleteDirectory(directoryPath: string): Promise<void> {
    for (const path of this.listDescendantPaths(directoryPath)) await this.deleteEntry(path);
  }

  async listFileNames(directoryPath: string): Promise<string[]> {
    return this.listDescendantPaths(directoryPath)
      .map((path) => path.slice(directoryPath.length + 1))
      .filter((relativePath) => !relativePath.includes('/'));
  }

  getFileUri(path: string): string {
    return URI_PREFIX + path;
  }

  /** Accepts a path, or a URI from `getFileUri`. */
  getBytes(pathOrUri: string): Uint8Array {
    const contents = this.getContents(pathOrUri.replace(URI_PREFIX, ''));
    return typeof contents === 'string' ? strToU8(contents) : contents;
  }

  protected async setEntry(path: string, contents: FileContents): Promise<void> {
    this.files.set(path, contents);
  }

  protected async deleteEntry(path: string): Promise<void> {
    this.files.delete(path);
  }

  private getContents(path: string): FileContents {
    const contents = this.files.get(path);
    if (contents === undefined) throw new Error(`path "${path}" does not exist`);
    return contents;
  }

  private listDescendantPaths(directoryPath: string): string[] {
    return [...this.files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }
}
