import { z } from 'zod';

import { MAX_NAME_LENGTH, type Library, type LibraryItem } from './library';
import { getChildren } from './tree';

const COPY_SUFFIX_PATTERN = / \(\d{1,3}\)$/;

/** Counts code points, so that a surrogate pair is one character. */
function isWithinLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || Array.from(text).length <= maxLength;
}

/** Its issue messages are the codes `nameRequired` and `nameTooLong`, which a form translates. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, 'nameRequired')
  .refine((name) => isWithinLength(name, MAX_NAME_LENGTH), 'nameTooLong');

/** Trims `name` and cuts it to `maxLength` code points. */
export function truncateName(name: string, maxLength = MAX_NAME_LENGTH): string {
  const trimmedName = name.trim();
  if (trimmedName.length <= maxLength) return trimmedName;
  // A code point is at most two UTF-16 units, which bounds the work for a name from an imported file.
  const codePoints = Array.from(trimmedName.slice(0, 2 * maxLength));
  return codePoints.slice(0, maxLength).join('').trimEnd();
}

/** Returns `name` if it is free, and otherwise appends the lowest free " (n)", from 2. */
export function getAvailableName(name: string, takenNames: ReadonlySet<string>): string {
  const validName = truncateName(name);
  if (!takenNames.has(validName)) return validName;

  // "Band (2)" beside "Band" is a numbered copy. On its own, its suffix is part of the user's name.
  const unnumberedName = validName.replace(COPY_SUFFIX_PATTERN, '');
  const baseName = takenNames.has(unnumberedName) ? unnumberedName : validName;

  for (let copyNumber = 2; ; copyNumber++) {
    const suffix = ` (${copyNumber})`;
    const numberedName = truncateName(baseName, MAX_NAME_LENGTH - suffix.length) + suffix;
    if (!takenNames.has(numberedName)) return numberedName;
  }
}

export function getSiblingNames(
  library: Library,
  folderId: string | null,
  kind: LibraryItem['kind'],
): Set<string> {
  const siblings = getChildren(library, folderId).filter((item) => item.kind === kind);
  return new Set(siblings.map((item) => item.name));
}
