import { readdirSync } from 'node:fs';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createFolder } from '@/actions/library/createItems';
import type { FormatProblem } from '@/domain/formats/formatError';
import type { ExternalFile } from '@/services/services';
import { createMemoryFile } from '@dev/memory/fakeExternalFiles';
import { createChartFromRows } from '@dev/testing/chartBuilders';
import { buildFolder, buildNestedFolders, buildProject, getNames } from '@dev/testing/libraryBuilders';
import {
  addChartFromRows,
  createChartFile,
  encodeChartFile,
  exportBackupBytes,
  FIXTURE_DIRECTORY,
  launchWithFiles,
  readFixtureFile,
} from '@dev/testing/storageHelpers';

import { readImportFiles } from './readImportFiles';

jest.useFakeTimers();

const MEGABYTE = 1024 * 1024;

async function readPlan(...files: ExternalFile[]) {
  return readImportFiles(await launchWithFiles(), files);
}

async function readNames(file: ExternalFile): Promise<string[]> {
  const { library, rejectedFiles } = await readPlan(file);
  expect(rejectedFiles).toEqual([]);
  return getNames([...library.values()]);
}

async function expectRefusal(file: ExternalFile, problem: FormatProblem): Promise<void> {
  const { library, rejectedFiles } = await readPlan(file);
  expect(rejectedFiles.map((rejectedFile) => rejectedFile.problem)).toEqual([problem]);
  expect(library.size).toBe(0);
}

function createZipFile(entries: Record<string, Uint8Array>): ExternalFile {
  return createMemoryFile('charts.zip', zipSync(entries));
}

/** Returns a zip of one entry whose central directory record has been changed by `patchRecord`. */
function createPatchedZipFile(contents: Uint8Array, patchRecord: (record: Buffer) => void): ExternalFile {
  const bytes = Buffer.from(zipSync({ 'a.bandchart': contents }));
  patchRecord(bytes.subarray(bytes.lastIndexOf('PK\x01\x02')));
  return createMemoryFile('charts.zip', bytes);
}

describe('chart files', () => {
  const INVALID_FIXTURE_PROBLEMS: Record<string, FormatProblem> = {
    'empty.bandchart': { type: 'empty' },
    'index-outside-palette.bandchart': { type: 'cellOutsidePalette', rowNumber: 1, columnNumber: 1 },
    'invalid-base64.bandchart': { type: 'invalidBase64' },
    'newer-version.bandchart': { type: 'newerVersion', version: 2 },
    'no-cell-data.bandchart': { type: 'cellCountMismatch', expectedCount: 12, actualCount: 0 },
    'override-outside-chart.bandchart': { type: 'overrideOutsideChart', width: 6 },
    'too-wide.bandchart': { type: 'invalidSize', width: 401, height: 1 },
    'truncated.bandchart': { type: 'invalidJson' },
    'wrong-format.bandchart': { type: 'wrongFormat', formatName: 'beadchart' },
  };

  test.each(readdirSync(`${FIXTURE_DIRECTORY}/import/valid`))('%s is the same chart', async (fileName) => {
    const { library, chartSources } = await readPlan(readFixtureFile(`import/valid/${fileName}`));

    expect(getNames([...library.values()])).toEqual(['Sámi bånd [v2]']);
    expect(await chartSources[0].readChart()).toEqual(
      createChartFromRows(['BBBAAB', 'ABCCBA'], {
        palette: [{ hex: '#F3EAD8' }, { hex: '#1A2B3C' }, { hex: '#B3261E' }],
      }),
    );
  });

  test.each(readdirSync(`${FIXTURE_DIRECTORY}/import/invalid`))('%s is refused with its cause', (fileName) =>
    expectRefusal(readFixtureFile(`import/invalid/${fileName}`), INVALID_FIXTURE_PROBLEMS[fileName]),
  );

  test('Latin-1 text is refused, so that no name is misread', () =>
    expectRefusal(
      createMemoryFile('a.bandchart', Buffer.from(strFromU8(encodeChartFile('Sámi')), 'latin1')),
      { type: 'invalidEncoding' },
    ));

  test('a read error is reported as unreadable', () =>
    expectRefusal(
      { ...createChartFile('Fern'), readBytes: () => Promise.reject(new Error('I/O error')) },
      { type: 'unreadable' },
    ));

  test('an invalid file among several is listed, and the others are kept', async () => {
    const plan = await readPlan(createChartFile('Fern'), createMemoryFile('notes.txt', strToU8('Warp: 2 m')));

    expect(getNames([...plan.library.values()])).toEqual(['Fern']);
    expect(plan.rejectedFiles).toEqual([{ fileName: 'notes.txt', problem: { type: 'unknownFileType' } }]);
  });
});

describe('a zip without a manifest', () => {
  test('gives its charts and ignores directories and system files', async () => {
    const file = createZipFile({
      'Bands/': new Uint8Array(),
      'Bands/.DS_Store': strToU8('x'),
      'Bands/fern.bandchart': encodeChartFile('Fern'),
      'Bands/hearts.txt': encodeChartFile('Hearts'),
      '__MACOSX/Bands/._fern.bandchart': strToU8('x'),
    });

    expect(await readNames(file)).toEqual(['Fern', 'Hearts']);
  });

  test('can use the ZIP64 format and have a comment', async () => {
    expect(await readNames(readFixtureFile('import/zip64.zip'))).toEqual(['Sámi bånd [v2]']);
  });

  test('is refused if it is empty', () => expectRefusal(createZipFile({}), { type: 'emptyZip' }));

  test('is refused if it is truncated', () =>
    expectRefusal(createMemoryFile('a.zip', zipSync({ a: encodeChartFile('Fern') }).slice(0, -30)), {
      type: 'corruptZip',
    }));

  test('is refused if it is encrypted', () =>
    expectRefusal(
      createPatchedZipFile(encodeChartFile('Fern'), (record) => record.writeUInt16LE(1, 8)),
      { type: 'encryptedZip' },
    ));

  test('is refused if it uses LZMA', () =>
    expectRefusal(
      createPatchedZipFile(encodeChartFile('Fern'), (record) => record.writeUInt16LE(14, 10)),
      { type: 'unsupportedCompression' },
    ));
});

describe('a backup', () => {
  async function createBackupEntries(): Promise<Record<string, Uint8Array>> {
    const runtime = await launchWithFiles();
    addChartFromRows(runtime, 'Fern', ['AB'], createFolder(runtime, { name: 'Bånd', parentId: null }).id);
    return unzipSync(await exportBackupBytes(runtime));
  }

  test.each<[string, (name: string) => string]>([
    ['macOS', (name) => `Backup/${name.normalize('NFD')}`],
    ['Windows', (name) => `Backup/${name}`.replaceAll('/', '\\')],
  ])('is read after being unpacked and compressed again on %s', async (_, renameEntry) => {
    const entries = Object.entries(await createBackupEntries()).map(([name, bytes]) => [
      renameEntry(name),
      bytes,
    ]);

    expect(await readNames(createZipFile(Object.fromEntries(entries)))).toEqual(['Bånd', 'Fern']);
  });

  test('also gives a chart that was added to the zip later', async () => {
    const file = createZipFile({
      ...(await createBackupEntries()),
      'new.bandchart': encodeChartFile('Hearts'),
    });

    expect(await readNames(file)).toEqual(['Bånd', 'Fern', 'Hearts']);
  });

  test('is refused if a listed chart is missing', async () => {
    const file = createZipFile({ 'manifest.json': (await createBackupEntries())['manifest.json'] });

    await expectRefusal(file, { type: 'missingEntry', entryName: 'Bånd/Fern.bandchart' });
  });

  test.each<[string, object, FormatProblem]>([
    ['a later version', { version: 2 }, { type: 'newerVersion', version: 2 }],
    ['a folder cycle', { items: [buildFolder('A', { parentId: 'A' })] }, { type: 'invalidManifest' }],
    ['a repeated id', { items: [buildFolder('A'), buildProject('A')] }, { type: 'invalidManifest' }],
    ['a dangling chart id', { items: [buildProject('A', { chartIds: ['x'] })] }, { type: 'invalidManifest' }],
    ['a chart without a path', { chartPaths: {} }, { type: 'invalidManifest' }],
    ['folders 51 deep', { items: buildNestedFolders(51) }, { type: 'foldersTooDeep' }],
  ])('is refused if its manifest has %s', async (_, overrides, problem) => {
    const entries = await createBackupEntries();
    const manifest = { ...JSON.parse(strFromU8(entries['manifest.json'])), ...overrides };

    await expectRefusal(
      createZipFile({ ...entries, 'manifest.json': strToU8(JSON.stringify(manifest)) }),
      problem,
    );
  });
});

describe('limits', () => {
  function createPaddedChartBytes(byteLength: number): Uint8Array {
    return strToU8(strFromU8(encodeChartFile('Fern')).padEnd(byteLength));
  }

  test('a chart file of exactly 8 MB is read', async () => {
    expect(await readNames(createMemoryFile('a', createPaddedChartBytes(8 * MEGABYTE)))).toEqual(['Fern']);
  });

  test('a chart file over 8 MB is refused after reading two bytes', async () => {
    const file = createMemoryFile('a', createPaddedChartBytes(8 * MEGABYTE + 1));
    const readBytes = jest.spyOn(file, 'readBytes');

    await expectRefusal(file, { type: 'chartFileTooLarge' });
    expect(readBytes.mock.calls).toEqual([[0, 2]]);
  });

  test('a file of 1 GB is refused without being read', () =>
    expectRefusal(
      {
        ...createChartFile('Fern'),
        byteLength: 1024 * MEGABYTE,
        readBytes: () => Promise.reject(new Error('I/O error')),
      },
      { type: 'fileTooLarge' },
    ));

  // Unpacking either entry would give corruptZip, because its declared size is false.
  test.each<[number, FormatProblem]>([
    [8 * MEGABYTE + 1, { type: 'chartFileTooLarge' }],
    [512 * MEGABYTE + 1, { type: 'backupTooLarge' }],
  ])('an entry that declares %d bytes is refused as %j without being unpacked', (byteLength, problem) =>
    expectRefusal(
      createPatchedZipFile(encodeChartFile('Fern'), (record) => record.writeUInt32LE(byteLength, 24)),
      problem,
    ),
  );

  test('an entry that unpacks to more than it declares is refused', () =>
    expectRefusal(
      createPatchedZipFile(new Uint8Array(MEGABYTE), (record) => record.writeUInt32LE(1000, 24)),
      { type: 'corruptZip' },
    ));

  test('a zip of 20,001 entries is refused after reading only its signature and its end', async () => {
    const entries = Array.from({ length: 20_001 }, (_, index) => [`${index}`, new Uint8Array()]);
    const file = createMemoryFile('a.zip', zipSync(Object.fromEntries(entries), { level: 0 }));
    const readBytes = jest.spyOn(file, 'readBytes');

    await expectRefusal(file, { type: 'tooManyEntries', entryCount: 20_001 });
    expect(readBytes).toHaveBeenCalledTimes(2);
  });
});
