import { readdirSync, readFileSync } from 'node:fs';

import { createChartFromRows } from '@dev/testing/chartBuilders';
import {
  dumpLibrary,
  FIXTURE_DIRECTORY,
  importFiles,
  launchWithFiles,
  readFixtureFile,
  relaunchRuntime,
} from '@dev/testing/storageHelpers';

// Users have files like these. If a test here fails, fix the reader; never regenerate the fixtures.

jest.useFakeTimers();

const FIRST_DAY = '2027-01-01T12:00:00.000Z';
const SECOND_DAY = '2027-01-02T12:00:00.000Z';
const ITEM_DATES = { createdAt: FIRST_DAY, updatedAt: FIRST_DAY };
const TRACK_FIELDS = { chartId: 5, sessionStartRow: 3, lastWovenAt: SECOND_DAY, updatedAt: SECOND_DAY };

const EXPECTED_LIBRARY = [
  {
    ...ITEM_DATES,
    kind: 'project',
    name: 'Strap',
    parentIndex: -1,
    charts: [
      { ...TRACK_FIELDS, projectId: 0, currentRow: 0, repeatStart: null, repeatEnd: null, repeatCount: 0 },
    ],
  },
  {
    ...ITEM_DATES,
    kind: 'chart',
    name: 'Hearts [v2] / 50%',
    parentIndex: -1,
    locked: false,
    chart: createChartFromRows(['AB', 'CD']),
  },
  { ...ITEM_DATES, kind: 'folder', name: 'Inkle', parentIndex: -1 },
  {
    ...ITEM_DATES,
    kind: 'project',
    name: 'Gift',
    parentIndex: 2,
    charts: [
      { ...TRACK_FIELDS, projectId: 3, currentRow: 1, repeatStart: 0, repeatEnd: 2, repeatCount: 5 },
      { projectId: 3, chartId: 1 },
    ],
  },
  { ...ITEM_DATES, kind: 'folder', name: 'Belts 🧶', parentIndex: 2 },
  {
    kind: 'chart',
    name: 'Sámi bånd',
    parentIndex: 4,
    locked: true,
    createdAt: FIRST_DAY,
    updatedAt: SECOND_DAY,
    chart: createChartFromRows(['ABC', 'BCA', 'CAB', 'AAB'], {
      weaveType: 'doubleWeave',
      palette: [{ hex: '#F3EAD8' }, { hex: '#B3261E', yarnName: 'Madder 8/2' }, { hex: '#1A2B3C' }],
      columnPalettes: { 2: [null, 2] },
      guides: { enabled: true, spacing: 2, offset: 1 },
      rowDirection: 'bottomUp',
      hasOffsetRows: true,
      floatLimit: 3,
      warpPlanInputs: {
        unit: 'centimeter',
        finishedLength: 120,
        endsPerUnit: 20,
        rowsPerUnit: 5.5,
        takeUpPercent: 15,
        shrinkagePercent: 5,
        loomWasteLength: 30,
      },
    }),
  },
];

test('a stored version 1 library opens whole', async () => {
  const directory = `${FIXTURE_DIRECTORY}/version1/library`;
  const chartPaths = readdirSync(`${directory}/charts`).map((fileName) => `charts/${fileName}`);
  const paths = ['library.json', 'tracking.json', ...chartPaths];

  const runtime = await launchWithFiles(
    paths.map((path) => [path, readFileSync(`${directory}/${path}`, 'utf8')]),
  );

  expect(await dumpLibrary(runtime)).toEqual(EXPECTED_LIBRARY);
  expect(runtime.storageStore.getState().recoveryNotices).toEqual([]);
});

test('a version 1 backup restores whole', async () => {
  const runtime = await launchWithFiles();

  await importFiles(runtime, [readFixtureFile('version1/backup.zip')]);

  expect(await dumpLibrary(await relaunchRuntime(runtime))).toEqual(EXPECTED_LIBRARY);
});
