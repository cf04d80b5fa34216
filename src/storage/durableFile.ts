import { FormatError } from '@/domain/formats/formatError';
import type { FileStore } from '@/services/fileStore';

const COPY_SUFFIX_PATTERN = /\.(tmp|bak)$/;

export type ReadResult<Contents> =
  /** `rolledBack` contents come from the `.bak` copy, so they can lack the latest save. */
  | { status: 'valid' | 'rolledBack'; contents: Contents }
  | { status: 'missing' | 'corrupt'; contents?: undefined };

/** Writes so that an interruption at any point leaves a complete old or new copy. */
export async function writeDurableFile(fileStore: FileStore, path: string, text: string): Promise<void> {
  await fileStore.writeFile(`${path}.tmp`, text);
  if (await fileStore.hasFile(path)) await fileStore.moveFile(path, `${path}.bak`);
  await fileStore.moveFile(`${path}.tmp`, path);
}

async function readCopy<Contents>(
  fileStore: FileStore,
  path: string,
  parseText: (text: string) => Contents,
): Promise<ReadResult<Contents>> {
  if (!(await fileStore.hasFile(path))) return { status: 'missing' };
  try {
    return { status: 'valid', contents: parseText(await fileStore.readText(path)) };
  } catch (error) {
    // Neither an I/O error nor a later release's file is corruption, so the file must stay as it is.
    if (error instanceof FormatError && error.problem.type !== 'newerVersion') return { status: 'corrupt' };
    throw error;
  }
}

interface ReadOptions {
  /** Leaves a valid `.bak` copy in place, so that every read is `rolledBack` until the next write. */
  readonly shouldKeepBackup?: boolean;
}

/**
 * Reads the first valid one of `path`, `path.tmp` and `path.bak`, and restores it as `path`. An invalid
 * `path` is kept as `path.corrupt`. `parseText` must throw a `FormatError` for invalid text.
 */
export async function readDurableFile<Contents>(
  fileStore: FileStore,
  path: string,
  parseText: (text: string) => Contents,
  { shouldKeepBackup = false }: ReadOptions = {},
): Promise<ReadResult<Contents>> {
  const primaryCopy = await readCopy(fileStore, path, parseText);
  if (primaryCopy.status === 'valid') return primaryCopy;
  if (primaryCopy.status === 'corrupt') await fileStore.moveFile(path, `${path}.corrupt`);

  const temporaryCopy = await readCopy(fileStore, `${path}.tmp`, parseText);
  if (temporaryCopy.status === 'valid') {
    await fileStore.moveFile(`${path}.tmp`, path);
    return temporaryCopy;
  }
  if (temporaryCopy.status === 'corrupt') await fileStore.deleteFile(`${path}.tmp`);

  const backupCopy = await readCopy(fileStore, `${path}.bak`, parseText);
  if (backupCopy.status === 'valid') {
    if (!shouldKeepBackup) await fileStore.moveFile(`${path}.bak`, path);
    return { status: 'rolledBack', contents: backupCopy.contents };
  }
  if (backupCopy.status === 'missing') return primaryCopy;
  await fileStore.moveFile(`${path}.bak`, `${path}.bak.corrupt`);
  return backupCopy;
}

export async function deleteDurableFile(fileStore: FileStore, path: string): Promise<void> {
  for (const suffix of ['.bak.corrupt', '.corrupt', '.bak', '.tmp', '']) {
    await fileStore.deleteFile(path + suffix);
  }
}

/** Lists a file and its `.tmp` and `.bak` copies as one name. */
export async function listDurableFileNames(fileStore: FileStore, directoryPath: string): Promise<string[]> {
  const fileNames = await fileStore.listFileNames(directoryPath);
  return [...new Set(fileNames.map((fileName) => fileName.replace(COPY_SUFFIX_PATTERN, '')))];
}
