import { parseChartFile } from './chartFile';
import type { NamedChart } from './chartJson';
import { assertChartFileSize } from './limits';
import { decodeText } from './versionedJson';
import type { ZipEntry } from './zipDirectory';
import { readZipEntry } from './zipEntry';
import type { ByteSource } from './zipRecords';

export async function readChartFile(source: ByteSource): Promise<NamedChart> {
  assertChartFileSize(source.byteLength);
  return parseChartFile(decodeText(await source.readBytes(0, source.byteLength)));
}

export async function readChartEntry(source: ByteSource, entry: ZipEntry): Promise<NamedChart> {
  assertChartFileSize(entry.byteLength);
  return parseChartFile(decodeText(await readZipEntry(source, entry)));
}
