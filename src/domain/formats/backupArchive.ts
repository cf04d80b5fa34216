import type { Chart } from '@/domain/chart/chart';
import { getDescendants } from '@/domain/library/tree';

import { MANIFEST_FILE_NAME, parseBackupManifest, type BackupManifest } from './backupManifest';
import { readChartEntry } from './chartReaders';
import { FormatError } from './formatError';
import { assertChartFileSize, assertManifestSize } from './limits';
import { decodeText } from './versionedJson';
import type { ZipEntry } from './zipDirectory';
import { readZipEntry } from './zipEntry';
import type { ByteSource } from './zipRecords';

export interface BackupArchive {
  readonly manifest: BackupManifest;
  /** The entry of each chart id in the manifest. */
  readonly chartEntries: ReadonlyMap<string, ZipEntry>;
  /** Files that were added to the zip after its export. */
  readonly unlistedEntries: readonly ZipEntry[];
}

/** A backup that was unpacked and compressed again has its manifest inside a directory. */
function findManifestEntry(entries: readonly ZipEntry[]): ZipEntry | undefined {
  return entries
    .filter(({ name }) => `/${name}`.endsWith(`/${MANIFEST_FILE_NAME}`))
    .sort((first, second) => first.name.length - second.name.length)[0];
}

async function readManifest(source: ByteSource, entry: ZipEntry): Promise<BackupManifest> {
  assertManifestSize(entry.byteLength);
  const bytes = await readZipEntry(source, entry);
  try {
    return parseBackupManifest(decodeText(bytes));
  } catch (error) {
    // The messages of the other problems describe a chart file.
    const problemType = error instanceof FormatError ? error.problem.type : undefined;
    if (problemType === 'newerVersion' || problemType === 'foldersTooDeep') throw error;
    throw new FormatError({ type: 'invalidManifest' });
  }
}

/** Reads the manifest and finds each chart's entry, without unpacking any. Undefined if there is no manifest. */
export async function readBackupArchive(
  source: ByteSource,
  entries: readonly ZipEntry[],
): Promise<BackupArchive | undefined> {
  const manifestEntry = findManifestEntry(entries);
  if (!manifestEntry) return undefined;
  const manifest = await readManifest(source, manifestEntry);

  const directoryPath = manifestEntry.name.slice(0, -MANIFEST_FILE_NAME.length);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  const chartEntries = new Map<string, ZipEntry>();
  for (const { id } of getDescendants(manifest.library, null).filter(({ kind }) => kind === 'chart')) {
    const entryName = manifest.chartPaths.get(id);
    if (entryName === undefined) throw new FormatError({ type: 'invalidManifest' });
    const entry = entriesByName.get(directoryPath + entryName);
    if (!entry) throw new FormatError({ type: 'missingEntry', entryName });
    assertChartFileSize(entry.byteLength);
    chartEntries.set(id, entry);
  }

  const listedEntries = new Set(chartEntries.values());
  // Charts that share an entry would unpack to more than the size that the limit was checked against.
  if (listedEntries.size !== chartEntries.size) throw new FormatError({ type: 'invalidManifest' });
  const unlistedEntries = entries.filter((entry) => entry !== manifestEntry && !listedEntries.has(entry));
  return { manifest, chartEntries, unlistedEntries };
}

export async function readBackupChart(source: ByteSource, entry: ZipEntry): Promise<Chart> {
  try {
    return (await readChartEntry(source, entry)).chart;
  } catch (error) {
    if (error instanceof FormatError) throw new FormatError({ type: 'invalidEntry', entryName: entry.name });
    throw error;
  }
}
