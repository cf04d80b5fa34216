import type { ChartSummary, Folder, Library, LibraryItem, Project } from '@/domain/library/library';

const TIMESTAMP = '2027-01-01T12:00:00.000Z';

/** Each builder uses the name as the id too, unless `overrides` has one. */
function buildMetadata(name: string) {
  return { id: name, name, sortIndex: 0, createdAt: TIMESTAMP, updatedAt: TIMESTAMP };
}

export function buildFolder(name: string, overrides: Partial<Folder> = {}): Folder {
  return { ...buildMetadata(name), kind: 'folder', parentId: null, ...overrides };
}

export function buildChartSummary(name: string, overrides: Partial<ChartSummary> = {}): ChartSummary {
  return {
    ...buildMetadata(name),
    kind: 'chart',
    folderId: null,
    width: 20,
    height: 30,
    weaveType: 'pickup',
    rowDirection: 'topDown',
    locked: false,
    revision: 1,
    accentHex: '#B3261E',
    ...overrides,
  };
}

export function buildProject(name: string, overrides: Partial<Project> = {}): Project {
  return { ...buildMetadata(name), kind: 'project', folderId: null, chartIds: [], ...overrides };
}

/** Returns folders named `Level 1` to `Level <depth>`, each inside the one before. */
export function buildNestedFolders(depth: number): Folder[] {
  return Array.from({ length: depth }, (_, index) =>
    buildFolder(`Level ${index + 1}`, { parentId: index === 0 ? null : `Level ${index}` }),
  );
}

/** The order of `items` is their manual order. */
export function buildLibrary(items: readonly LibraryItem[]): Library {
  return new Map(items.map((item, sortIndex) => [item.id, { ...item, sortIndex }]));
}

export function getNames(items: readonly LibraryItem[]): string[] {
  return items.map(({ name }) => name);
}
