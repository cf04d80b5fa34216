import type { Runtime } from '@/actions/runtime';
import { renameChart } from '@/actions/storage/charts';
import { upsertItems } from '@/domain/library/library';
import { nameSchema } from '@/domain/library/names';

export function renameItem(runtime: Runtime, itemId: string, name: string): void {
  const validName = nameSchema.parse(name);
  const { library } = runtime.libraryStore.getState();
  const item = library.get(itemId);
  if (!item || item.name === validName) return;

  if (item.kind === 'chart') {
    renameChart(runtime, itemId, validName);
    return;
  }
  const renamedItem = { ...item, name: validName, updatedAt: new Date().toISOString() };
  runtime.libraryStore.setState({ library: upsertItems(library, [renamedItem]) });
}
