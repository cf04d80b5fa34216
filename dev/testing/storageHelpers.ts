import { readFileSync } from 'node:fs';
import path from 'node:path';

import { strToU8 } from 'fflate';

import { exportBackup, getBackupContents } from '@/actions/backup/exportBackup';
import { importItems } from '@/actions/import/importItems';
import { readImportFiles } from '@/actions/import/readImportFiles';
import type { Runtime } from '@/actions/runtime';
import { addChart, loadChart } from '@/actions/storage/charts';
import { flushSaves } from '@/actions/storage/flushSaves';
import { serializeChartFile } from '@/domain/formats/chartFile';
import { getParentId, type LibraryItem } from '@/domain/library/library';
import { getDescendants, getFolderPath } from '@/domain/library/tree';
import { getTrackKey } from '@/domain/tracking/trackState';
import type { ExternalFile } from '@/services/services';

import { createChartFromRows } from './chartBuilders';
import { SteppingFileStore } from './steppingFileStore';
import { createMemoryFile } from '../memory/fakeExternalFiles';
import type { FileContents } from '../memory/memoryFileStore';
import { createMemoryServices, type MemoryServices } from '../memory/memoryServices';
import { launchRuntime } from '../scenarios/seedStorage';

export const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures');

export interface TestRuntime extends Runtime {
  services: MemoryServices & { documentFileStore: SteppingFileStore };
}

/** Launches on a copy of `files`. */
export async function launchWithFiles(files: Iterable<[string, FileContents]> = []): Promise<TestRuntime> {
  const services = { ...createMemoryServices(), documentFileStore: new SteppingFileStore(files) };
  return { ...(await launchRuntime(services)), services };
}

/** Returns every state in which a copy of `files` would be if the process ended during a launch. */
export function recordLaunchStates(files: Map<string, FileContents>): Promise<Map<string, FileContents>[]> {
  const documentFileStore = new SteppingFileStore(files);
  return documentFileStore.recordStates(() =>
    launchRuntime({ ...createMemoryServices(), documentFileStore }),
  );
}

export function getFiles(runtime: TestRuntime): Map<string, FileContents> {
  return runtime.services.documentFileStore.files;
}

export async function relaunchRuntime(runtime: TestRuntime): Promise<TestRuntime> {
  await flushSaves(runtime);
  return launchWithFiles(getFiles(runtime));
}

export function addChartFromRows(
  runtime: Runtime,
  name: string,
  rows = ['AB'],
  folderId: string | null = null,
): string {
  return addChart(runtime, { name, folderId, chart: createChartFromRows(rows) }).id;
}

export function readFixtureFile(fixturePath: string): ExternalFile {
  const bytes = Uint8Array.from(readFileSync(path.join(FIXTURE_DIRECTORY, fixturePath)));
  return createMemoryFile(path.basename(fixturePath), bytes);
}

export function encodeChartFile(name: string, rows = ['AB']): Uint8Array {
  return strToU8(serializeChartFile({ name, chart: createChartFromRows(rows) }));
}

export function createChartFile(name: string, rows = ['AB']): ExternalFile {
  return createMemoryFile(`${name}.bandchart`, encodeChartFile(name, rows));
}

export async function importFiles(
  runtime: Runtime,
  files: ExternalFile[],
  folderId: string | null = null,
): Promise<LibraryItem[]> {
  return importItems(runtime, await readImportFiles(runtime, files), folderId);
}

export async function exportBackupBytes(runtime: TestRuntime, itemIds?: string[]): Promise<Uint8Array> {
  const backupFile = await exportBackup(runtime, getBackupContents(runtime, itemIds));
  return runtime.services.cacheFileStore.getBytes(backupFile.path);
}

/** Returns "Folder/Name" for every item, in manual order. */
export function listItemPaths({ libraryStore }: Runtime): string[] {
  const { library } = libraryStore.getState();
  return getDescendants(library, null).map((item) =>
    [...getFolderPath(library, getParentId(item)), item].map(({ name }) => name).join('/'),
  );
}

/** Returns every item with its chart or positions, with each id replaced by the item's index in the tree. */
export async function dumpLibrary(runtime: Runtime): Promise<object[]> {
  const items = getDescendants(runtime.libraryStore.getState().library, null);
  const { trackStates } = runtime.trackerStore.getState();
  const getIndex = (itemId: string | null): number => items.findIndex(({ id }) => id === itemId);

  return Promise.all(
    items.map(async (item) => {
      const { id, kind, name, createdAt, updatedAt } = item;
      const commonFields = { kind, name, createdAt, updatedAt, parentIndex: getIndex(getParentId(item)) };
      if (item.kind === 'folder') return commonFields;
      if (item.kind === 'chart')
        return { ...commonFields, locked: item.locked, chart: await loadChart(runtime, id) };
      const charts = item.chartIds.map((chartId) => ({
        ...trackStates.get(getTrackKey({ projectId: id, chartId })),
        projectId: getIndex(id),
        chartId: getIndex(chartId),
      }));
      return { ...commonFields, charts };
    }),
  );
}
