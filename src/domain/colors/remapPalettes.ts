import type { Chart, ColumnPalette, PaletteColor } from '@/domain/chart/chart';
import { resolvePaletteIndex } from '@/domain/chart/displayedColors';

import { getStoredIndices } from './storedIndices';

export interface RemapSource {
  readonly chart: Chart;
  /** The new palette index of each old one. Null drops an entry, which no cell may display. */
  readonly indexMap: readonly (number | null)[];
}

/** One old palette index in one column of one source, with the new indices that it stores and displays. */
interface ColumnEntry {
  readonly storedIndex: number | null;
  readonly displayedIndex: number | null;
}

interface ColumnRemap {
  /** For each source, the new cell value of each old cell value. */
  readonly lookupTables: readonly Uint8Array[];
  readonly columnPalette: ColumnPalette;
}

export function hasOverrides(columnPalette: ColumnPalette): boolean {
  return columnPalette.some((displayedIndex) => displayedIndex !== null);
}

function getColumnEntries({ chart, indexMap }: RemapSource, columnIndex: number): ColumnEntry[] {
  return indexMap.map((storedIndex, oldIndex) => ({
    storedIndex,
    displayedIndex: indexMap[resolvePaletteIndex(chart, columnIndex, oldIndex)],
  }));
}

/** Returns each `storedIndex` whose cells must store their `displayedIndex` instead. */
function findConflictingIndices(entries: readonly ColumnEntry[]): Set<number | null> {
  const conflictingIndices = new Set<number | null>([null]);
  const overrides = new Map<number | null, number | null>();
  for (const { storedIndex, displayedIndex } of entries) {
    if (!overrides.has(storedIndex)) overrides.set(storedIndex, displayedIndex);
    else if (overrides.get(storedIndex) !== displayedIndex) conflictingIndices.add(storedIndex);
  }

  // Once cells store their displayed index, that index cannot have an override either.
  // A Set's iterator also visits the values added during the loop.
  for (const index of conflictingIndices) {
    for (const entry of entries) {
      if (entry.storedIndex === index) conflictingIndices.add(entry.displayedIndex);
    }
  }
  return conflictingIndices;
}

function remapOverriddenColumn(
  sources: readonly RemapSource[],
  columnIndex: number,
  paletteSize: number,
): ColumnRemap {
  const entriesBySource = sources.map((source) => getColumnEntries(source, columnIndex));
  const entries = entriesBySource.flat();
  // Reading the cells is the expensive step, and it only matters if some entries conflict.
  const canConflict = [...findConflictingIndices(entries)].some((index) => index !== null);
  const usedEntries = canConflict
    ? sources.flatMap(({ chart }, sourceIndex) =>
        getStoredIndices(chart, columnIndex).map((oldIndex) => entriesBySource[sourceIndex][oldIndex]),
      )
    : [];
  const conflictingIndices = findConflictingIndices(usedEntries);

  function getCellValue({ storedIndex, displayedIndex }: ColumnEntry): number {
    return (conflictingIndices.has(storedIndex) ? displayedIndex : storedIndex) ?? 0;
  }

  // Every override is kept, also one that no cell uses yet, unless it contradicts a used entry.
  const columnPalette = new Array<number | null>(paletteSize).fill(null);
  for (const { storedIndex, displayedIndex } of entries) {
    if (storedIndex !== null && storedIndex !== displayedIndex) columnPalette[storedIndex] ??= displayedIndex;
  }
  for (const entry of usedEntries) {
    const cellValue = getCellValue(entry);
    columnPalette[cellValue] = cellValue === entry.displayedIndex ? null : entry.displayedIndex;
  }

  const lookupTables = entriesBySource.map((sourceEntries) => Uint8Array.from(sourceEntries, getCellValue));
  return { lookupTables, columnPalette };
}

function remapColumnCells(
  cells: Uint8Array,
  width: number,
  columnIndex: number,
  lookupTable: Uint8Array,
): void {
  if (lookupTable.every((newValue, oldValue) => newValue === oldValue)) return;
  const cellCount = cells.length;
  for (let cellIndex = columnIndex; cellIndex < cellCount; cellIndex += width) {
    cells[cellIndex] = lookupTable[cells[cellIndex]];
  }
}

/**
 * Converts charts of one width to `palette` and to one shared set of overrides, so that a cell that
 * displayed index `i` displays `indexMap[i]`. Overrides that conflict are resolved into the cells.
 */
export function remapPalettes(sources: readonly RemapSource[], palette: readonly PaletteColor[]): Chart[] {
  const { width } = sources[0].chart;
  const columnPalettes: Record<number, ColumnPalette> = {};
  const charts = sources.map(({ chart }) => ({
    ...chart,
    cells: chart.cells.slice(),
    palette,
    columnPalettes,
  }));
  const defaultRemap: ColumnRemap = {
    lookupTables: sources.map(({ indexMap }) => Uint8Array.from(indexMap, (newIndex) => newIndex ?? 0)),
    columnPalette: [],
  };

  for (let columnIndex = 0; columnIndex < width; columnIndex++) {
    const isOverridden = sources.some(({ chart }) => columnIndex in chart.columnPalettes);
    const remap = isOverridden ? remapOverriddenColumn(sources, columnIndex, palette.length) : defaultRemap;
    charts.forEach(({ cells }, index) =>
      remapColumnCells(cells, width, columnIndex, remap.lookupTables[index]),
    );
    if (hasOverrides(remap.columnPalette)) columnPalettes[columnIndex] = remap.columnPalette;
  }
  return charts;
}
