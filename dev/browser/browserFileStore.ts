import { del, entries, set } from 'idb-keyval';

import { MemoryFileStore, type FileContents } from '../memory/memoryFileStore';

/** Serves its files through object URLs. The URL fragment is the file name. */
export class BrowserFileStore extends MemoryFileStore {
  private readonly objectUrls = new Map<string, string>();

  override getFileUri(path: string): string {
    if (!this.files.has(path)) return 'data:,';
    const objectUrl =
      this.objectUrls.get(path) ?? URL.createObjectURL(new Blob([this.getBytes(path).slice()]));
    this.objectUrls.set(path, objectUrl);
    return `${objectUrl}#${encodeURIComponent(path.slice(path.lastIndexOf('/') + 1))}`;
  }

  protected override async setEntry(path: string, contents: FileContents): Promise<void> {
    this.revokeObjectUrl(path);
    await super.setEntry(path, contents);
  }

  protected override async deleteEntry(path: string): Promise<void> {
    this.revokeObjectUrl(path);
    await super.deleteEntry(path);
  }

  private revokeObjectUrl(path: string): void {
    const objectUrl = this.objectUrls.get(path);
    if (objectUrl !== undefined) URL.revokeObjectURL(objectUrl);
    this.objectUrls.delete(path);
  }
}

/** Also writes to IndexedDB, so that its files survive a reload. */
export class PersistentFileStore extends BrowserFileStore {
  static async loadStore(): Promise<PersistentFileStore> {
    return new PersistentFileStore(await entries<string, FileContents>());
  }

  protected override async setEntry(path: string, contents: FileContents): Promise<void> {
    await set(path, contents);
    await super.setEntry(path, contents);
  }

  protected override async deleteEntry(path: string): Promise<void> {
    await del(path);
    await super.deleteEntry(path);
  }
}
