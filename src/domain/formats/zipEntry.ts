import { Inflate, ZipPassThrough } from 'fflate';

import { FormatError } from './formatError';
import { decodeEntryName, type ZipEntry } from './zipDirectory';
import { assertValidZip, readInteger, readRange, type ByteSource } from './zipRecords';

const LOCAL_HEADER_LENGTH = 30;
const STORE_METHOD = 0;
const DEFLATE_METHOD = 8;
// Deflate expands at most 1,032 times, so one chunk of a zip bomb yields about 4 MB before it is refused.
const INFLATE_CHUNK_LENGTH = 4096;

/** fflate exposes its CRC-32 only through this stream class. */
function computeChecksum(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => {};
  stream.push(bytes, true);
  return stream.crc >>> 0;
}

function inflateBytes(compressedBytes: Uint8Array, byteLength: number): Uint8Array {
  const bytes = new Uint8Array(byteLength);
  let outputOffset = 0;
  const stream = new Inflate((chunk) => {
    // Throws as soon as the output exceeds the declared byteLength.
    bytes.set(chunk, outputOffset);
    outputOffset += chunk.length;
  });
  try {
    for (let offset = 0; offset < compressedBytes.length; offset += INFLATE_CHUNK_LENGTH) {
      const endOffset = offset + INFLATE_CHUNK_LENGTH;
      stream.push(compressedBytes.subarray(offset, endOffset), endOffset >= compressedBytes.length);
    }
  } catch {
    throw new FormatError({ type: 'corruptZip' });
  }
  return bytes;
}

/** Returns the entry's verified contents. The caller must first check `entry.byteLength` against its limit. */
export async function readZipEntry(source: ByteSource, entry: ZipEntry): Promise<Uint8Array> {
  const { compressionMethod, byteLength, compressedByteLength, headerOffset } = entry;
  if (entry.isEncrypted) throw new FormatError({ type: 'encryptedZip' });
  if (compressionMethod !== STORE_METHOD && compressionMethod !== DEFLATE_METHOD) {
    throw new FormatError({ type: 'unsupportedCompression' });
  }
  // Extends the caller's limit on byteLength to the bytes that are read.
  assertValidZip(compressedByteLength <= 2 * byteLength + INFLATE_CHUNK_LENGTH);

  const header = await readRange(source, headerOffset, LOCAL_HEADER_LENGTH);
  const nameLength = readInteger(header, 26, 2);
  const dataOffset = nameLength + readInteger(header, 28, 2);
  const body = await readRange(source, headerOffset + LOCAL_HEADER_LENGTH, dataOffset + compressedByteLength);
  // No checksum covers a name, but the archive stores it twice.
  assertValidZip(decodeEntryName(body.subarray(0, nameLength)) === entry.name);

  const data = body.subarray(dataOffset);
  const bytes = compressionMethod === STORE_METHOD ? data : inflateBytes(data, byteLength);
  assertValidZip(bytes.length === byteLength && computeChecksum(bytes) === entry.checksum);
  return bytes;
}
