import type { Runtime } from '@/actions/runtime';
import { createChartSummary } from '@/actions/storage/charts';
import { AbortError, mapWithProgress, type LongTaskOptions } from '@/actions/storage/longTask';
import { readBackupArchive, readBackupChart, type BackupArchive } from '@/domain/formats/backupArchive';
import type { NamedChart } from '@/domain/formats/chartJson';
import { readChartEntry, readChartFile } from '@/domain/formats/chartReaders';
import { FormatError } from '@/domain/formats/formatError';
import { assertImportFileSize } from '@/domain/formats/limits';
import { isZipFile, readZipDirectory, type ZipEntry } from '@/domain/formats/zipDirectory';
import { replaceIds } from '@/domain/import/importedItems';
import { EMPTY_IMPORT_PLAN, mergeImportPlans, type ImportPlan } from '@/domain/import/importPlan';
import { createSnapshot } from '@/domain/library/librarySnapshot';
import { reportError } from '@/services/reportError';
import type { ExternalFile } from '@/services/services';

// The metadata files that macOS and Windows add when they compress a directory.
const METADATA_ENTRY_PATTERN = /(^|\/)(\._[^/]*|\.DS_Store|Thumbs\.db|desktop\.ini)$/;

function isUserFile({ name, byteLength }: ZipEntry): boolean {
  const isDirectory = name.endsWith('/') && byteLength === 0;
  return !isDirectory && !METADATA_ENTRY_PATTERN.test(name);
}

function createRejectedPlan({ services }: Runtime, fileName: string, error: unknown): ImportPlan {
  if (error instanceof AbortError) throw error;
  if (error instanceof FormatError) {
    return { ...EMPTY_IMPORT_PLAN, rejectedFiles: [{ fileName, problem: error.problem }] };
  }
  reportError(services, error);
  return { ...EMPTY_IMPORT_PLAN, rejectedFiles: [{ fileName, problem: { type: 'unreadable' } }] };
}

async function planChart(runtime: Runtime, readNamedChart: () => Promise<NamedChart>): Promise<ImportPlan> {
  const summary = createChartSummary(runtime, await readNamedChart());
  return {
    ...EMPTY_IMPORT_PLAN,
    ...createSnapshot([summary], []),
    chartSources: [{ chartId: summary.id, readChart: async () => (await readNamedChart()).chart }],
  };
}

function planBackup({ services }: Runtime, file: ExternalFile, backup: BackupArchive): ImportPlan {
  const newIds = new Map<string, string>();
  function getNewId(id: string): string {
    const newId = newIds.get(id) ?? services.generateId();
    newIds.set(id, newId);
    return newId;
  }

  return {
    ...replaceIds(backup.manifest, getNewId),
    chartSources: [...backup.chartEntries].map(([chartId, entry]) => ({
      chartId: getNewId(chartId),
      readChart: () => readBackupChart(file, entry),
    })),
    rejectedFiles: [],
    backupTimes: [backup.manifest.createdAt],
  };
}

async function planZip(runtime: Runtime, file: ExternalFile, options: LongTaskOptions): Promise<ImportPlan> {
  const entries = (await readZipDirectory(file)).filter(isUserFile);
  const backup = await readBackupArchive(file, entries);
  const chartPlans = await mapWithProgress(backup?.unlistedEntries ?? entries, options, (entry) =>
    planChart(runtime, () => readChartEntry(file, entry)).catch((error: unknown) => {
      // The corrupt entry could be a manifest, and the charts alone would then be a partial restore.
      if (error instanceof FormatError && error.problem.type === 'corruptZip') throw error;
      return createRejectedPlan(runtime, entry.name, error);
    }),
  );
  const plan = mergeImportPlans(backup ? [planBackup(runtime, file, backup), ...chartPlans] : chartPlans);
  if (plan.library.size + plan.rejectedFiles.length === 0) throw new FormatError({ type: 'emptyZip' });
  return plan;
}

async function planFile(runtime: Runtime, file: ExternalFile, options: LongTaskOptions): Promise<ImportPlan> {
  assertImportFileSize(file.byteLength);
  return (await isZipFile(file))
    ? planZip(runtime, file, options)
    : planChart(runtime, () => readChartFile(file));
}

/**
 * Recognizes each file by its contents and returns what importing them adds. It changes nothing, and
 * rejects only with an `AbortError`: a file that cannot be imported is listed in `rejectedFiles`.
 */
export async function readImportFiles(
  runtime: Runtime,
  files: readonly ExternalFile[],
  options: LongTaskOptions = {},
): Promise<ImportPlan> {
  const plans = await mapWithProgress(files, options, (file) =>
    planFile(runtime, file, options).catch((error: unknown) => createRejectedPlan(runtime, file.name, error)),
  );
  return mergeImportPlans(plans);
}
