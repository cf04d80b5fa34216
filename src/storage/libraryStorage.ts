import type { Chart } from '@/domain/chart/chart';
import { serializeIndexFile, serializeTrackingFile } from '@/domain/formats/libraryFiles';
import type { StoredChart } from '@/domain/formats/storedChartFile';
import { findChartSummary, type ChartSummary, type Library } from '@/domain/library/library';
import type { LibrarySnapshot } from '@/domain/library/librarySnapshot';
import type { TrackStates } from '@/domain/tracking/trackState';
import type { FileStore } from '@/services/fileStore';
import type { Services } from '@/services/services';

import { ChartRepository } from './chartRepository';
import { writeDurableFile, type ReadResult } from './durableFile';
import { readStoredLibrary, type StoredLibrary } from './readStoredLibrary';
import { INDEX_PATH, TRACKING_PATH } from './storagePaths';

interface UnsavedChart {
  readonly chart: Chart;
  readonly revision: number;
}

/** Runs every operation on the stored library through one serial queue, and writes only what changed. */
export class LibraryStorage {
  private readonly fileStore: FileStore;
  private readonly chartRepository: ChartRepository;
  private readonly unsavedCharts = new Map<string, UnsavedChart>();
  private readonly deletedChartIds = new Set<string>();
  /** The charts of a transaction that is not committed yet. */
  private readonly stagedChartIds = new Set<string>();
  private savedLibrary: Library = new Map();
  private savedTrackStates: TrackStates = new Map();
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(fileStore: FileStore) {
    this.fileStore = fileStore;
    this.chartRepository = new ChartRepository(fileStore);
  }

  readLibrary(): Promise<StoredLibrary> {
    return this.enqueueTask(async () => {
      const storedLibrary = await readStoredLibrary(this.fileStore, this.chartRepository);
      this.savedLibrary = storedLibrary.savedSnapshot.library;
      this.savedTrackStates = storedLibrary.savedSnapshot.trackStates;
      this.markChartsDeleted(storedLibrary.pendingDeletionIds);
      return storedLibrary;
    });
  }

  readChart(chartId: string): Promise<ReadResult<StoredChart>> {
    return this.enqueueTask(() => this.chartRepository.readChart(chartId));
  }

  findUnsavedChart(chartId: string): Chart | undefined {
    return this.unsavedCharts.get(chartId)?.chart;
  }

  setUnsavedChart({ id, revision }: ChartSummary, chart: Chart): void {
    this.unsavedCharts.set(id, { chart, revision });
  }

  markChartsDeleted(chartIds: readonly string[]): void {
    for (const chartId of chartIds) {
      this.unsavedCharts.delete(chartId);
      this.deletedChartIds.add(chartId);
    }
  }

  /**
   * Writes charts, then tracking, then the index, then applies deletions. After a rejection, whatever was
   * not written is still unsaved. `getSnapshot` is called when the task starts, so queued saves coalesce.
   */
  saveChanges(getSnapshot: () => LibrarySnapshot): Promise<void> {
    return this.enqueueTask(async () => {
      const { library, trackStates } = getSnapshot();
      const unsavedCharts = new Map(this.unsavedCharts);
      const deletedChartIds = [...this.deletedChartIds].filter((chartId) => !library.has(chartId));
      const hasLibraryChanged = library !== this.savedLibrary;

      if (hasLibraryChanged) await this.writeChangedCharts(library, unsavedCharts);
      await this.writeTracking(this.includeRemovedTrackStates(trackStates));
      if (hasLibraryChanged) await this.writeIndex(library);
      await this.writeTracking(trackStates);
      if (deletedChartIds.length > 0) await this.deleteCharts(deletedChartIds);
    });
  }

  /** Records `chartIds` as pending deletion. Saving a library that holds them commits them. */
  stageChartIds(chartIds: readonly string[]): Promise<void> {
    return this.enqueueTask(async () => {
      for (const chartId of chartIds) this.stagedChartIds.add(chartId);
      await this.writeIndex(this.savedLibrary);
    });
  }

  writeStagedChart(summary: ChartSummary, chart: Chart): Promise<void> {
    return this.enqueueTask(() => this.chartRepository.writeChart(summary.id, { chart, metadata: summary }));
  }

  deleteStagedCharts(chartIds: readonly string[]): Promise<void> {
    return this.enqueueTask(() => this.deleteCharts(chartIds));
  }

  private enqueueTask<Result>(runTask: () => Promise<Result>): Promise<Result> {
    const task = this.lastTask.then(runTask, runTask);
    this.lastTask = task;
    return task;
  }

  private async writeChangedCharts(
    library: Library,
    unsavedCharts: Map<string, UnsavedChart>,
  ): Promise<void> {
    for (const item of library.values()) {
      if (item.kind !== 'chart' || item === this.savedLibrary.get(item.id)) continue;
      const chart = unsavedCharts.get(item.id)?.chart;
      if (chart) {
        await this.chartRepository.writeChart(item.id, { chart, metadata: item });
        // An edit made during the write has a later revision, and stays unsaved.
        if (this.unsavedCharts.get(item.id)?.revision === item.revision) this.unsavedCharts.delete(item.id);
      } else {
        await this.writeChangedMetadata(item);
      }
    }
  }

  private async writeChangedMetadata({ id, name, locked, updatedAt }: ChartSummary): Promise<void> {
    const savedSummary = findChartSummary(this.savedLibrary, id);
    if (!savedSummary || (savedSummary.name === name && savedSummary.locked === locked)) return;
    // The index owns these fields, so an unreadable chart file must not keep it from being written.
    const result = await this.chartRepository.readChart(id).catch(() => undefined);
    if (!result?.contents) return;
    const { chart, metadata } = result.contents;
    await this.chartRepository.writeChart(id, { chart, metadata: { ...metadata, name, locked, updatedAt } });
  }

  /** A removed position stays on disk until the index records the removal of its chart or project. */
  private includeRemovedTrackStates(trackStates: TrackStates): TrackStates {
    if (trackStates === this.savedTrackStates) return trackStates;
    const mergedStates = new Map([...this.savedTrackStates, ...trackStates]);
    return mergedStates.size === trackStates.size ? trackStates : mergedStates;
  }

  private async writeTracking(trackStates: TrackStates): Promise<void> {
    if (trackStates === this.savedTrackStates) return;
    await writeDurableFile(this.fileStore, TRACKING_PATH, serializeTrackingFile([...trackStates.values()]));
    this.savedTrackStates = trackStates;
  }

  private async writeIndex(library: Library): Promise<void> {
    const pendingDeletionIds = [...this.deletedChartIds, ...this.stagedChartIds].filter(
      (chartId) => !library.has(chartId),
    );
    const text = serializeIndexFile({ items: [...library.values()], pendingDeletionIds });
    await writeDurableFile(this.fileStore, INDEX_PATH, text);
    this.savedLibrary = library;
    for (const chartId of this.stagedChartIds) {
      if (library.has(chartId)) this.stagedChartIds.delete(chartId);
    }
  }

  /** The stored index must already list `chartIds` as pending deletion. */
  private async deleteCharts(chartIds: readonly string[]): Promise<void> {
    for (const chartId of chartIds) {
      await this.chartRepository.deleteChart(chartId);
      this.deletedChartIds.delete(chartId);
      this.stagedChartIds.delete(chartId);
    }
    await this.writeIndex(this.savedLibrary);
  }
}

export function createLibraryStorage(services: Pick<Services, 'documentFileStore'>): LibraryStorage {
  return new LibraryStorage(services.documentFileStore);
}
