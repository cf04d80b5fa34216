import type { Chart } from '@/domain/chart/chart';
import type { FormatProblem } from '@/domain/formats/formatError';
import { createSnapshot, type LibrarySnapshot } from '@/domain/library/librarySnapshot';
import { getDescendants } from '@/domain/library/tree';

export interface RejectedFile {
  readonly fileName: string;
  readonly problem: FormatProblem;
}

/** Reads a chart from its source file on demand, because a backup's charts need not fit in memory together. */
export interface ChartSource {
  readonly chartId: string;
  readChart(): Promise<Chart>;
}

/** What an import adds. Its items already have their new ids, and its top level has no parent. */
export interface ImportPlan extends LibrarySnapshot {
  readonly chartSources: readonly ChartSource[];
  readonly rejectedFiles: readonly RejectedFile[];
  /** The ISO 8601 creation time of each backup among the files. */
  readonly backupTimes: readonly string[];
}

export const EMPTY_IMPORT_PLAN: ImportPlan = {
  ...createSnapshot([], []),
  chartSources: [],
  rejectedFiles: [],
  backupTimes: [],
};

/** Joins `plans` in order. Each keeps its own manual order. */
export function mergeImportPlans(plans: readonly ImportPlan[]): ImportPlan {
  const items = plans
    .flatMap(({ library }) => getDescendants(library, null))
    .map((item, sortIndex) => ({ ...item, sortIndex }));
  const trackStates = plans.flatMap((plan) => [...plan.trackStates.values()]);
  return {
    ...createSnapshot(items, trackStates),
    chartSources: plans.flatMap((plan) => plan.chartSources),
    rejectedFiles: plans.flatMap((plan) => plan.rejectedFiles),
    backupTimes: plans.flatMap((plan) => plan.backupTimes),
  };
}
