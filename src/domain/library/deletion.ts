import type { TrackStates } from '@/domain/tracking/trackState';

import type { Library, LibraryItem, Project } from './library';
import { getDescendants, getOutermostItems } from './tree';

interface DeletionPlan {
  /** The requested items, without those inside another requested folder. */
  readonly outermostItems: readonly LibraryItem[];
  /** Everything inside the folders of `outermostItems`. */
  readonly containedItems: readonly LibraryItem[];
  readonly deletedIds: ReadonlySet<string>;
  /** Projects that remain and lose at least one chart. */
  readonly affectedProjects: readonly Project[];
}

export function planDeletion(library: Library, itemIds: readonly string[]): DeletionPlan {
  const outermostItems = getOutermostItems(library, itemIds);
  const containedItems = outermostItems.flatMap((item) =>
    item.kind === 'folder' ? getDescendants(library, item.id) : [],
  );
  const deletedIds = new Set([...outermostItems, ...containedItems].map(({ id }) => id));
  const affectedProjects = Array.from(library.values())
    .filter((item) => item.kind === 'project')
    .filter(({ id, chartIds }) => !deletedIds.has(id) && chartIds.some((chartId) => deletedIds.has(chartId)));
  return { outermostItems, containedItems, deletedIds, affectedProjects };
}

/** `updatedAt` is the new ISO 8601 time of the affected projects. */
export function applyDeletion(library: Library, plan: DeletionPlan, updatedAt: string): Library {
  const nextLibrary = new Map(library);
  for (const itemId of plan.deletedIds) nextLibrary.delete(itemId);
  for (const project of plan.affectedProjects) {
    const chartIds = project.chartIds.filter((chartId) => !plan.deletedIds.has(chartId));
    nextLibrary.set(project.id, { ...project, chartIds, updatedAt });
  }
  return nextLibrary;
}

/** Returns `trackStates` itself if no entry belongs to a deleted chart or project. */
export function removeDeletedTrackStates(
  trackStates: TrackStates,
  { deletedIds }: DeletionPlan,
): TrackStates {
  const remainingEntries = Array.from(trackStates).filter(
    ([, { projectId, chartId }]) => !deletedIds.has(projectId) && !deletedIds.has(chartId),
  );
  return remainingEntries.length === trackStates.size ? trackStates : new Map(remainingEntries);
}
