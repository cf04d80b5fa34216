import type { Chart } from '@/domain/chart/chart';

export const MAX_NAME_LENGTH = 80;
export const MAX_FOLDER_DEPTH = 50;

interface ItemMetadata {
  readonly id: string;
  readonly name: string;
  /** Manual order among the items of one folder, ascending. */
  readonly sortIndex: number;
  /** ISO 8601. */
  readonly createdAt: string;
  /** ISO 8601. */
  readonly updatedAt: string;
}

export interface Folder extends ItemMetadata {
  readonly kind: 'folder';
  /** Null is the library root. */
  readonly parentId: string | null;
}

/** Everything that the library shows of a chart without reading its file. */
export interface ChartSummary
  extends ItemMetadata, Pick<Chart, 'width' | 'height' | 'weaveType' | 'rowDirection'> {
  readonly kind: 'chart';
  readonly folderId: string | null;
  readonly locked: boolean;
  /** Counts the saves of the chart's contents. The stored chart file holds the same number. */
  readonly revision: number;
  /** The palette's most colorful entry; tints the chart's progress card. */
  readonly accentHex: string;
}

export interface Project extends ItemMetadata {
  readonly kind: 'project';
  readonly folderId: string | null;
  readonly chartIds: readonly string[];
}

export type LibraryItem = Folder | ChartSummary | Project;

/** Every item, keyed by its id. */
export type Library = ReadonlyMap<string, LibraryItem>;

export function getParentId(item: LibraryItem): string | null {
  return item.kind === 'folder' ? item.parentId : item.folderId;
}

export function findFolder(library: Library, folderId: string | null): Folder | undefined {
  const item = folderId === null ? undefined : library.get(folderId);
  return item?.kind === 'folder' ? item : undefined;
}

export function findChartSummary(library: Library, chartId: string): ChartSummary | undefined {
  const item = library.get(chartId);
  return item?.kind === 'chart' ? item : undefined;
}

export function findProject(library: Library, projectId: string): Project | undefined {
  const item = library.get(projectId);
  return item?.kind === 'project' ? item : undefined;
}

/** Returns a library in which `items` are added, or replace the items with the same ids. */
export function upsertItems(library: Library, items: readonly LibraryItem[]): Library {
  const nextLibrary = new Map(library);
  for (const item of items) nextLibrary.set(item.id, item);
  return nextLibrary;
}

/** Returns the `sortIndex` that puts a new item first in the folder's manual order. */
export function getLeadingSortIndex(library: Library, folderId: string | null): number {
  let minSortIndex = 1;
  for (const item of library.values()) {
    if (getParentId(item) === folderId) minSortIndex = Math.min(minSortIndex, item.sortIndex);
  }
  return minSortIndex - 1;
}
