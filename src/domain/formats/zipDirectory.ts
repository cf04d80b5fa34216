import { strFromU8 } from 'fflate';

import { assertBackupSize, assertEntryCount, MAX_MANIFEST_BYTE_LENGTH } from './limits';
import { assertValidZip, readInteger, readRange, type ByteSource } from './zipRecords';

// fflate reads a central directory only from a whole archive in memory, and a backup can be 512 MB.
// The field offsets in this file and in zipEntry.ts are those of the .ZIP File Format Specification.

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_LENGTH = 22;
const MAX_COMMENT_LENGTH = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_LENGTH = 20;
const ZIP64_END_RECORD_LENGTH = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const DIRECTORY_RECORD_SIGNATURE = 0x02014b50;
const DIRECTORY_RECORD_LENGTH = 46;

export interface ZipEntry {
  readonly name: string;
  readonly isEncrypted: boolean;
  readonly compressionMethod: number;
  readonly checksum: number;
  readonly byteLength: number;
  readonly compressedByteLength: number;
  readonly headerOffset: number;
}

interface DirectoryLocation {
  readonly entryCount: number;
  readonly byteLength: number;
  readonly byteOffset: number;
}

export async function isZipFile(source: ByteSource): Promise<boolean> {
  return source.byteLength >= 2 && strFromU8(await source.readBytes(0, 2), true) === 'PK';
}

/** Archivers on Windows write `\` as the separator, and those on macOS decompose accented letters. */
export function decodeEntryName(bytes: Uint8Array): string {
  return strFromU8(bytes).replaceAll('\\', '/').normalize('NFC');
}

async function locateDirectory(source: ByteSource): Promise<DirectoryLocation> {
  const tailLength = Math.min(
    source.byteLength,
    ZIP64_LOCATOR_LENGTH + END_RECORD_LENGTH + MAX_COMMENT_LENGTH,
  );
  const tail = await readRange(source, source.byteLength - tailLength, tailLength);
  let endOffset = tailLength - END_RECORD_LENGTH;
  while (readInteger(tail, endOffset, 4) !== END_RECORD_SIGNATURE) endOffset--;

  const locatorOffset = endOffset - ZIP64_LOCATOR_LENGTH;
  if (locatorOffset >= 0 && readInteger(tail, locatorOffset, 4) === ZIP64_LOCATOR_SIGNATURE) {
    const record = await readRange(source, readInteger(tail, locatorOffset + 8, 8), ZIP64_END_RECORD_LENGTH);
    return {
      entryCount: readInteger(record, 32, 8),
      byteLength: readInteger(record, 40, 8),
      byteOffset: readInteger(record, 48, 8),
    };
  }
  return {
    entryCount: readInteger(tail, endOffset + 10, 2),
    byteLength: readInteger(tail, endOffset + 12, 4),
    byteOffset: readInteger(tail, endOffset + 16, 4),
  };
}

/** Replaces each placeholder in `entry` with the next value of the ZIP64 extra field. */
function resolveZip64Fields(entry: ZipEntry, extraFields: Uint8Array): ZipEntry {
  const placeholderKeys = (['byteLength', 'compressedByteLength', 'headerOffset'] as const).filter(
    (key) => entry[key] === ZIP64_PLACEHOLDER,
  );
  if (placeholderKeys.length === 0) return entry;

  let fieldOffset = 0;
  while (readInteger(extraFields, fieldOffset, 2) !== ZIP64_EXTRA_FIELD_ID) {
    fieldOffset += 4 + readInteger(extraFields, fieldOffset + 2, 2);
  }
  const resolvedEntry = { ...entry };
  placeholderKeys.forEach((key, index) => {
    resolvedEntry[key] = readInteger(extraFields, fieldOffset + 4 + 8 * index, 8);
  });
  return resolvedEntry;
}

function parseDirectory(directory: Uint8Array, entryCount: number): ZipEntry[] {
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (entries.length < entryCount) {
    assertValidZip(readInteger(directory, offset, 4) === DIRECTORY_RECORD_SIGNATURE);
    const nameOffset = offset + DIRECTORY_RECORD_LENGTH;
    const extraOffset = nameOffset + readInteger(directory, offset + 28, 2);
    const commentOffset = extraOffset + readInteger(directory, offset + 30, 2);
    const entry: ZipEntry = {
      name: decodeEntryName(directory.subarray(nameOffset, extraOffset)),
      isEncrypted: (readInteger(directory, offset + 8, 2) & 1) === 1,
      compressionMethod: readInteger(directory, offset + 10, 2),
      checksum: readInteger(directory, offset + 16, 4),
      compressedByteLength: readInteger(directory, offset + 20, 4),
      byteLength: readInteger(directory, offset + 24, 4),
      headerOffset: readInteger(directory, offset + 42, 4),
    };
    entries.push(resolveZip64Fields(entry, directory.subarray(extraOffset, commentOffset)));
    offset = commentOffset + readInteger(directory, offset + 32, 2);
  }
  assertValidZip(offset === directory.length);
  return entries;
}

/** Lists the entries and enforces the backup limits, without unpacking anything. */
export async function readZipDirectory(source: ByteSource): Promise<ZipEntry[]> {
  const { entryCount, byteOffset, byteLength } = await locateDirectory(source);
  assertEntryCount(entryCount);
  // A manifest repeats every entry name, so no backup's directory is larger than its manifest.
  assertValidZip(byteLength <= MAX_MANIFEST_BYTE_LENGTH);
  const entries = parseDirectory(await readRange(source, byteOffset, byteLength), entryCount);
  assertBackupSize(entries.reduce((totalLength, entry) => totalLength + entry.byteLength, 0));
  return entries;
}
