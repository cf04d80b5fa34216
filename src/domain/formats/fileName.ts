import { strToU8 } from 'fflate';

const DEFAULT_FILE_NAME = 'Untitled';
// File systems allow 255 bytes; the rest is for a " (n)" suffix and an extension.
const MAX_FILE_NAME_BYTE_LENGTH = 200;
// Separators, what Windows or a java.net.URI rejects, control characters, bidirectional overrides and
// unpaired surrogates.
const UNSAFE_CHARACTER_PATTERN =
  /[/\\:*?"<>|^`{}\u0000-\u001F\u007F-\u009F\u202A-\u202E\u2066-\u2069\uD800-\uDFFF]/gu;
const WINDOWS_DEVICE_NAME_PATTERN = /^(CON|PRN|AUX|NUL|COM\d|LPT\d)(?=\.|$)/i;

function truncateToByteLength(text: string, maxByteLength: number): string {
  const characters = [...text].slice(0, maxByteLength);
  while (strToU8(characters.join('')).length > maxByteLength) characters.pop();
  return characters.join('');
}

/** Returns `name` as one path segment, without an extension, that is valid on every common system. */
export function sanitizeFileName(name: string): string {
  const safeName = name
    .normalize('NFC')
    .replaceAll('[', '(')
    .replaceAll(']', ')')
    .replace(UNSAFE_CHARACTER_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const fileName = truncateToByteLength(safeName, MAX_FILE_NAME_BYTE_LENGTH)
    .replace(/[. ]+$/, '')
    .replace(WINDOWS_DEVICE_NAME_PATTERN, '$1_');
  return fileName || DEFAULT_FILE_NAME;
}
