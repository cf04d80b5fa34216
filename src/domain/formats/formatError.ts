/** Why a file was refused. Each `type` has a message that interpolates the other fields. */
export type FormatProblem =
  | { type: 'unreadable' }
  | { type: 'empty' }
  | { type: 'invalidEncoding' }
  | { type: 'invalidJson' }
  | { type: 'unknownFileType' }
  | { type: 'wrongFormat'; formatName: string }
  | { type: 'newerVersion'; version: number }
  | { type: 'invalidField'; fieldPath: string }
  | { type: 'invalidSize'; width: number; height: number }
  | { type: 'invalidBase64' }
  | { type: 'cellCountMismatch'; expectedCount: number; actualCount: number }
  | { type: 'cellOutsidePalette'; rowNumber: number; columnNumber: number }
  | { type: 'invalidPaletteSize'; colorCount: number }
  | { type: 'invalidPaletteIndices' }
  | { type: 'invalidHex'; hex: string }
  | { type: 'overrideOutsideChart'; width: number }
  | { type: 'overrideOutsidePalette'; columnNumber: number }
  | { type: 'fileTooLarge' }
  | { type: 'chartFileTooLarge' }
  | { type: 'backupTooLarge' }
  | { type: 'manifestTooLarge' }
  | { type: 'tooManyEntries'; entryCount: number }
  | { type: 'foldersTooDeep' }
  | { type: 'corruptZip' }
  | { type: 'encryptedZip' }
  | { type: 'unsupportedCompression' }
  | { type: 'emptyZip' }
  | { type: 'invalidManifest' }
  | { type: 'missingEntry'; entryName: string }
  | { type: 'invalidEntry'; entryName: string };

const MAX_QUOTED_VALUE_LENGTH = 20;

/** Bounds a value from a file before a message quotes it. */
export function truncateQuotedValue(value: string): string {
  return value.slice(0, MAX_QUOTED_VALUE_LENGTH);
}

export class FormatError extends Error {
  readonly problem: FormatProblem;

  constructor(problem: FormatProblem) {
    super(`file contents are invalid: ${JSON.stringify(problem)}`);
    this.name = 'FormatError';
    this.problem = problem;
  }
}
