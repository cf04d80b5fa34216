import fc from 'fast-check';

import { createProject } from '@/actions/project/projects';
import type { Runtime } from '@/actions/runtime';
import { flushSaves } from '@/actions/storage/flushSaves';
import { goToRow } from '@/actions/tracker/positionChanges';
import {
  findChartSummary,
  findFolder,
  findProject,
  getParentId,
  type LibraryItem,
} from '@/domain/library/library';
import { PlacementError, type Placement } from '@/domain/library/placement';
import { getChildren } from '@/domain/library/tree';
import { addChartFromRows, dumpLibrary, launchWithFiles, relaunchRuntime } from '@dev/testing/storageHelpers';

import { createFolder } from './createItems';
import { deleteItems } from './deleteItems';
import { duplicateItem } from './duplicateItem';
import { moveItems, reorderItem, undoMove } from './moveItems';
import { renameItem } from './renameItem';

/** What an operation acts on, drawn from the library at its turn. */
interface Operands {
  runtime: Runtime;
  name: string;
  items: LibraryItem[];
  chartIds: string[];
  folderId: string | null;
  randomNumber: number;
  /** The previous placements of the moves so far, oldest first. */
  pastMoves: Placement[][];
}

const OPERATIONS = {
  createFolder: ({ runtime, name, folderId }) => createFolder(runtime, { name, parentId: folderId }),
  createChart: ({ runtime, name, folderId, randomNumber }) =>
    addChartFromRows(runtime, name, ['A', 'BCD'[randomNumber % 3]], folderId),
  createProject: ({ runtime, name, folderId, chartIds }) => {
    const projectId = createProject(runtime, { name, folderId, chartIds }).id;
    chartIds.forEach((chartId) => goToRow(runtime, { projectId, chartId }, 2));
  },
  move: ({ runtime, items, folderId, pastMoves }) =>
    pastMoves.push(moveItems(runtime, getIds(items), folderId)),
  undoOldestMove: ({ runtime, pastMoves }) => undoMove(runtime, pastMoves.shift() ?? []),
  reorder: ({ runtime, items: [item], randomNumber }) => {
    if (!item) return;
    const siblings = getChildren(runtime.libraryStore.getState().library, getParentId(item));
    reorderItem(runtime, item.id, randomNumber % (siblings.length + 1));
  },
  rename: ({ runtime, items: [item], name }) => item && renameItem(runtime, item.id, name),
  duplicate: ({ runtime, items: [item] }) => item && duplicateItem(runtime, item.id),
  delete: ({ runtime, items }) => deleteItems(runtime, getIds(items.slice(1))),
  save: ({ runtime }) => flushSaves(runtime),
} satisfies Record<string, (operands: Operands) => unknown>;

type OperationName = keyof typeof OPERATIONS;

const stepArbitrary = fc.record({
  operationName: fc.constantFrom(...(Object.keys(OPERATIONS) as OperationName[])),
  name: fc.constantFrom('Band', 'Band (2)', '🧶 Åse', 'x'.repeat(80)),
  itemNumbers: fc.array(fc.nat(), { minLength: 1, maxLength: 3 }),
  randomNumber: fc.nat(),
});

function getIds(items: LibraryItem[]): string[] {
  return items.map(({ id }) => id);
}

function pickElements<Element>(elements: Element[], numbers: number[]): Element[] {
  return elements.length === 0 ? [] : numbers.map((number) => elements[number % elements.length]);
}

function findIntegrityFaults({ libraryStore, trackerStore }: Runtime): string[] {
  const { library } = libraryStore.getState();
  const faults: string[] = [];
  for (const item of library.values()) {
    let ancestor = findFolder(library, getParentId(item));
    if (getParentId(item) !== null && !ancestor) faults.push(`orphan ${item.id}`);
    for (let depth = 0; ancestor && depth < library.size; depth++)
      ancestor = findFolder(library, ancestor.parentId);
    if (ancestor) faults.push(`cycle above ${item.id}`);
    if (item.kind === 'project' && item.chartIds.some((chartId) => !findChartSummary(library, chartId))) {
      faults.push(`dangling chart in ${item.id}`);
    }
  }
  for (const [trackKey, { projectId, chartId }] of trackerStore.getState().trackStates) {
    if (!findProject(library, projectId)?.chartIds.includes(chartId))
      faults.push(`dangling position ${trackKey}`);
  }
  return faults;
}

jest.useFakeTimers();

test('random operations never yield a cycle, an orphan or a dangling reference, and reload identically', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 80, size: 'max' }),
    async (steps) => {
      const runtime = await launchWithFiles();
      const pastMoves: Placement[][] = [];

      for (const { operationName, name, itemNumbers, randomNumber } of steps) {
        const allItems = [...runtime.libraryStore.getState().library.values()];
        const getIdsOfKind = (kind: LibraryItem['kind']) =>
          getIds(allItems.filter((item) => item.kind === kind));
        const items = pickElements(allItems, itemNumbers);
        const chartIds = pickElements(getIdsOfKind('chart'), itemNumbers);
        const [folderId] = pickElements([null, ...getIdsOfKind('folder')], [randomNumber]);
        try {
          await OPERATIONS[operationName]({
            runtime,
            name,
            items,
            chartIds,
            folderId,
            randomNumber,
            pastMoves,
          });
        } catch (error) {
          if (!(error instanceof PlacementError)) throw error;
        }
        expect(findIntegrityFaults(runtime)).toEqual([]);
      }

      const expectedContents = await dumpLibrary(runtime);
      const reloadedRuntime = await relaunchRuntime(runtime);
      expect(reloadedRuntime.libraryStore.getState()).toEqual(runtime.libraryStore.getState());
      expect(await dumpLibrary(reloadedRuntime)).toEqual(expectedContents);
      expect(reloadedRuntime.storageStore.getState().recoveryNotices).toEqual([]);
    },
  );

  await fc.assert(property);
});
