import type { Runtime } from '@/actions/runtime';
import { deleteChartFiles } from '@/actions/storage/charts';
import { applyDeletion, planDeletion, removeDeletedTrackStates } from '@/domain/library/deletion';
import { findChartSummary } from '@/domain/library/library';

/** Deletes the items and the contents of those that are folders. A project's charts are not its contents. */
export function deleteItems(runtime: Runtime, itemIds: readonly string[]): void {
  const { library } = runtime.libraryStore.getState();
  const plan = planDeletion(library, itemIds);
  if (plan.deletedIds.size === 0) return;

  runtime.libraryStore.setState({ library: applyDeletion(library, plan, new Date().toISOString()) });
  runtime.trackerStore.setState(({ trackStates }) => ({
    trackStates: removeDeletedTrackStates(trackStates, plan),
  }));
  const chartIds = Array.from(plan.deletedIds).filter((itemId) => findChartSummary(library, itemId));
  deleteChartFiles(runtime, chartIds);
}
