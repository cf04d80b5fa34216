import type { Runtime } from '@/actions/runtime';
import { addChart } from '@/actions/storage/charts';
import { createChart, type ChartSize, type WeaveType } from '@/domain/chart/chart';
import { getLeadingSortIndex, upsertItems, type ChartSummary, type Folder } from '@/domain/library/library';
import { nameSchema } from '@/domain/library/names';
import { assertPlacement } from '@/domain/library/placement';

/** Throws a `PlacementError` if `parentId` is missing or already at the depth limit. */
export function createFolder(
  runtime: Runtime,
  { name, parentId }: Pick<Folder, 'name' | 'parentId'>,
): Folder {
  const { library } = runtime.libraryStore.getState();
  const createdAt = new Date().toISOString();
  const folder: Folder = {
    kind: 'folder',
    id: runtime.services.generateId(),
    name: nameSchema.parse(name),
    parentId,
    sortIndex: getLeadingSortIndex(library, parentId),
    createdAt,
    updatedAt: createdAt,
  };
  assertPlacement(library, [folder], parentId);
  runtime.libraryStore.setState({ library: upsertItems(library, [folder]) });
  return folder;
}

interface BlankChartRequest extends ChartSize {
  name: string;
  folderId: string | null;
  weaveType: WeaveType;
}

export function createBlankChart(
  runtime: Runtime,
  { name, folderId, width, height, weaveType }: BlankChartRequest,
): ChartSummary {
  const chart = createChart({ width, height }, weaveType);
  return addChart(runtime, { name: nameSchema.parse(name), folderId, chart });
}
