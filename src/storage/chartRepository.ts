import { CHART_FILE_SUFFIX } from '@/domain/formats/chartFile';
import {
  parseStoredChartFile,
  serializeStoredChartFile,
  type StoredChart,
} from '@/domain/formats/storedChartFile';
import type { FileStore } from '@/services/fileStore';

import {
  deleteDurableFile,
  listDurableFileNames,
  readDurableFile,
  writeDurableFile,
  type ReadResult,
} from './durableFile';
import { CHART_DIRECTORY, getChartPath } from './storagePaths';

const MAX_CACHED_CHART_COUNT = 4;

/** The chart files, with a cache of the most recently used. Calls must not overlap. */
export class ChartRepository {
  private readonly fileStore: FileStore;
  private readonly cachedCharts = new Map<string, StoredChart>();

  constructor(fileStore: FileStore) {
    this.fileStore = fileStore;
  }

  async listChartIds(): Promise<string[]> {
    const fileNames = await listDurableFileNames(this.fileStore, CHART_DIRECTORY);
    return fileNames
      .filter((fileName) => fileName.endsWith(CHART_FILE_SUFFIX))
      .map((fileName) => fileName.slice(0, -CHART_FILE_SUFFIX.length));
  }

  async readChart(chartId: string): Promise<ReadResult<StoredChart>> {
    const cachedChart = this.cachedCharts.get(chartId);
    const result: ReadResult<StoredChart> = cachedChart
      ? { status: 'valid', contents: cachedChart }
      : await readDurableFile(this.fileStore, getChartPath(chartId), parseStoredChartFile);
    if (result.contents) this.cacheChart(chartId, result.contents);
    return result;
  }

  async writeChart(chartId: string, storedChart: StoredChart): Promise<void> {
    await writeDurableFile(this.fileStore, getChartPath(chartId), serializeStoredChartFile(storedChart));
    this.cacheChart(chartId, storedChart);
  }

  async deleteChart(chartId: string): Promise<void> {
    this.cachedCharts.delete(chartId);
    await deleteDurableFile(this.fileStore, getChartPath(chartId));
  }

  private cacheChart(chartId: string, storedChart: StoredChart): void {
    // A Map iterates in insertion order, so reinserting keeps the least recently used key first.
    this.cachedCharts.delete(chartId);
    this.cachedCharts.set(chartId, storedChart);
    if (this.cachedCharts.size > MAX_CACHED_CHART_COUNT) {
      const [oldestChartId] = this.cachedCharts.keys();
      this.cachedCharts.delete(oldestChartId);
    }
  }
}
