import { commitEdit } from '@/actions/editor/commitEdit';
import { openChart } from '@/actions/editor/editorSession';
import type { Runtime } from '@/actions/runtime';
import { addChart } from '@/actions/storage/charts';
import { startThumbnailUpdates } from '@/actions/thumbnails/startThumbnailUpdates';
import { getThumbnailKey, THUMBNAIL_DIRECTORY, type ThumbnailKind } from '@/domain/thumbnails/thumbnail';
import type { Unsubscribe } from '@/services/services';
import type { ThumbnailEntry } from '@/stores/thumbnailStore';
import { createMemoryServices, type MemoryServices } from '@dev/memory/memoryServices';
import { launchRuntime } from '@dev/scenarios/seedStorage';

import { createChartFromRows } from './chartBuilders';

/** A runtime with thumbnail updates running and no screens. It needs fake timers. */
export interface ThumbnailSession {
  services: MemoryServices;
  runtime: Runtime;
  /** A 1×1 chart at revision 1, open in the editor store. */
  chartId: string;
  stopUpdates: Unsubscribe;
}

export function addSingleCellChart(runtime: Runtime): string {
  return addChart(runtime, { name: 'Band', folderId: null, chart: createChartFromRows(['A']) }).id;
}

export async function startThumbnailSession(): Promise<ThumbnailSession> {
  const services = createMemoryServices();
  const runtime = await launchRuntime(services);
  const chartId = addSingleCellChart(runtime);
  const stopUpdates = startThumbnailUpdates(runtime);
  await openChart(runtime, chartId);
  await jest.advanceTimersByTimeAsync(1000);
  return { services, runtime, chartId, stopUpdates };
}

export function recolorChart({ runtime }: ThumbnailSession, colorLetter: string): void {
  commitEdit(runtime, { chart: createChartFromRows([colorLetter]) });
}

export function getThumbnailEntry(
  { runtime, chartId }: Pick<ThumbnailSession, 'runtime' | 'chartId'>,
  kind: ThumbnailKind = 'tile',
): ThumbnailEntry | undefined {
  return runtime.thumbnailStore.getState().entries.get(getThumbnailKey({ chartId, kind }));
}

export function listThumbnailFiles(services: MemoryServices): Promise<string[]> {
  return services.documentFileStore.listFileNames(THUMBNAIL_DIRECTORY);
}

/** Awaits `beforeWrite` ahead of each thumbnail write, which fails if it rejects. */
export function interceptThumbnailWrites(
  { documentFileStore }: MemoryServices,
  beforeWrite: () => Promise<void>,
): void {
  const writeFile = documentFileStore.writeFile.bind(documentFileStore);
  documentFileStore.writeFile = async (path, contents) => {
    if (path.startsWith(THUMBNAIL_DIRECTORY)) await beforeWrite();
    await writeFile(path, contents);
  };
}
