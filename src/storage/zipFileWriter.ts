import { Zip, ZipPassThrough } from 'fflate';

import { assertBackupSize } from '@/domain/formats/limits';
import type { FileStore } from '@/services/fileStore';

const MIN_APPEND_BYTE_LENGTH = 1024 * 1024;
const UNIX_HOST_SYSTEM = 3;
const UNIX_FILE_ATTRIBUTES = 0o644 << 16;

/** Streams a zip to a file. Entries are stored uncompressed, because deflate takes 2.5 s per MB on Hermes. */
export class ZipFileWriter {
  private readonly fileStore: FileStore;
  private readonly path: string;
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.bufferedChunks.push(chunk);
    this.bufferedByteLength += chunk.length;
  });
  private bufferedChunks: Uint8Array[] = [];
  private bufferedByteLength = 0;
  private writtenByteLength = 0;
  private unpackedByteLength = 0;

  constructor(fileStore: FileStore, path: string) {
    this.fileStore = fileStore;
    this.path = path;
  }

  async addEntry(name: string, bytes: Uint8Array): Promise<void> {
    this.unpackedByteLength += bytes.length;
    assertBackupSize(this.unpackedByteLength);
    const entry = new ZipPassThrough(name);
    // With fflate's default of MS-DOS, Info-ZIP's unzip ignores the UTF-8 flag and garbles names.
    entry.os = UNIX_HOST_SYSTEM;
    entry.attrs = UNIX_FILE_ATTRIBUTES;
    this.zip.add(entry);
    entry.push(bytes, true);
    if (this.bufferedByteLength >= MIN_APPEND_BYTE_LENGTH) await this.flushBuffer();
  }

  /** Writes the central directory, and resolves to the file's byte length. */
  async finishFile(): Promise<number> {
    this.zip.end();
    await this.flushBuffer();
    return this.writtenByteLength;
  }

  private async flushBuffer(): Promise<void> {
    const bytes = new Uint8Array(this.bufferedByteLength);
    let byteOffset = 0;
    for (const chunk of this.bufferedChunks) {
      bytes.set(chunk, byteOffset);
      byteOffset += chunk.length;
    }
    this.bufferedChunks = [];
    this.bufferedByteLength = 0;

    if (this.writtenByteLength === 0) await this.fileStore.writeFile(this.path, bytes);
    else await this.fileStore.appendBytes(this.path, bytes);
    this.writtenByteLength += bytes.length;
  }
}
