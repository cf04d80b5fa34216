import type { Runtime } from '@/actions/runtime';
import type { SortOrder } from '@/domain/library/sortOrder';
import type { Settings } from '@/domain/settings';

export function setOpenFolder({ settingsStore }: Runtime, folderId: string | null): void {
  settingsStore.setState({ lastFolderId: folderId });
}

export function setLibraryLayout({ settingsStore }: Runtime, libraryLayout: Settings['libraryLayout']): void {
  settingsStore.setState({ libraryLayout });
}

export function updateSortOrder({ settingsStore }: Runtime, changes: Partial<SortOrder>): void {
  settingsStore.setState(({ librarySortOrder }) => ({
    librarySortOrder: { ...librarySortOrder, ...changes },
  }));
}
