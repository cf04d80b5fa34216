import { FormatError } from './formatError';

/** Random access to a file that can be too large to hold in memory. */
export interface ByteSource {
  readonly byteLength: number;
  readBytes(byteOffset: number, byteCount: number): Promise<Uint8Array>;
}

export function assertValidZip(condition: boolean): asserts condition {
  if (!condition) throw new FormatError({ type: 'corruptZip' });
}

export async function readRange(
  source: ByteSource,
  byteOffset: number,
  byteCount: number,
): Promise<Uint8Array> {
  assertValidZip(byteOffset >= 0 && byteOffset + byteCount <= source.byteLength);
  return source.readBytes(byteOffset, byteCount);
}

/** Reads an unsigned little-endian integer. */
export function readInteger(bytes: Uint8Array, byteOffset: number, byteCount: 2 | 4 | 8): number {
  assertValidZip(byteOffset >= 0 && byteOffset + byteCount <= bytes.length);
  let value = 0;
  for (let index = byteOffset + byteCount - 1; index >= byteOffset; index--)
    value = value * 256 + bytes[index];
  return value;
}
