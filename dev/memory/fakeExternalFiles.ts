import type { ExternalFile, FilePicker, IncomingFileSource, Unsubscribe } from '@/services/services';

import { FakeEventSource } from './fakeEventSource';

export function createMemoryFile(name: string, bytes: Uint8Array): ExternalFile {
  return {
    name,
    byteLength: bytes.length,
    readBytes: async (byteOffset, byteCount) =>
      new Uint8Array(bytes.subarray(byteOffset, byteOffset + byteCount)),
    dispose: async () => {},
  };
}

export class FakeFilePicker implements FilePicker {
  /** The result of every `pickFiles` call. */
  files: ExternalFile[] = [];

  async pickFiles(): Promise<ExternalFile[]> {
    return this.files;
  }
}

export class FakeIncomingFileSource extends FakeEventSource<string> implements IncomingFileSource {
  private readonly filesByUri = new Map<string, ExternalFile>();
  private launchUri: string | null = null;

  /** Simulates a cold start: the next subscriber receives `file`. */
  setLaunchFile(file: ExternalFile): void {
    this.launchUri = this.registerFile(file);
  }

  /** Simulates a warm start. */
  emitFile(file: ExternalFile): void {
    this.emitEvent(this.registerFile(file));
  }

  override subscribe(listener: (uri: string) => void): Unsubscribe {
    if (this.launchUri !== null) listener(this.launchUri);
    this.launchUri = null;
    return super.subscribe(listener);
  }

  async openFile(uri: string): Promise<ExternalFile> {
    const file = this.filesByUri.get(uri);
    if (!file) throw new Error(`uri "${uri}" is not registered`);
    return file;
  }

  private registerFile(file: ExternalFile): string {
    const uri = `content://provider/${this.filesByUri.size}`;
    this.filesByUri.set(uri, file);
    return uri;
  }
}
