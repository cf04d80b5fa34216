import { FormatError } from './formatError';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Import and export enforce the same limits, so every exported file can be imported. */
export const FILE_LIMITS = {
  maxChartFileMegabytes: 8,
  maxManifestMegabytes: 32,
  maxBackupMegabytes: 512,
  maxEntryCount: 20_000,
} as const;

export const MAX_MANIFEST_BYTE_LENGTH = FILE_LIMITS.maxManifestMegabytes * BYTES_PER_MEGABYTE;

/** The check for a file of unknown type. It allows for a zip's two headers per entry. */
export function assertImportFileSize(byteLength: number): void {
  if (byteLength > FILE_LIMITS.maxBackupMegabytes * BYTES_PER_MEGABYTE + 2 * MAX_MANIFEST_BYTE_LENGTH) {
    throw new FormatError({ type: 'fileTooLarge' });
  }
}

export function assertChartFileSize(byteLength: number): void {
  if (byteLength > FILE_LIMITS.maxChartFileMegabytes * BYTES_PER_MEGABYTE) {
    throw new FormatError({ type: 'chartFileTooLarge' });
  }
}

export function assertManifestSize(byteLength: number): void {
  if (byteLength > MAX_MANIFEST_BYTE_LENGTH) throw new FormatError({ type: 'manifestTooLarge' });
}

export function assertBackupSize(unpackedByteLength: number): void {
  if (unpackedByteLength > FILE_LIMITS.maxBackupMegabytes * BYTES_PER_MEGABYTE) {
    throw new FormatError({ type: 'backupTooLarge' });
  }
}

export function assertEntryCount(entryCount: number): void {
  if (entryCount > FILE_LIMITS.maxEntryCount) throw new FormatError({ type: 'tooManyEntries', entryCount });
}
