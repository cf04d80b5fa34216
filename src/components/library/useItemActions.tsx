import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Copy from 'lucide-react-native/icons/copy';
import FolderInput from 'lucide-react-native/icons/folder-input';
import ImageIcon from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { duplicateItem } from '@/actions/library/duplicateItem';
import { setChartLocked } from '@/actions/storage/charts';
import { BackupSheet } from '@/components/backup/BackupSheet';
import { useStartWeaving } from '@/components/project/useStartWeaving';
import { useChartSharing } from '@/components/sharing/useChartSharing';
import { showToast } from '@/components/ui/showToast';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useOpenSheet } from '@/contexts/SheetContext';
import type { LibraryItem } from '@/domain/library/library';

import { DeleteItemsSheet } from './DeleteItemsSheet';
import { MoveItemsSheet } from './MoveItemsSheet';
import { RenameSheet } from './RenameSheet';
import { useLibraryErrorToast } from './useLibraryErrorToast';

export const ACTION_ICONS = {
  weave: Play,
  rename: Pencil,
  duplicate: Copy,
  move: FolderInput,
  shareImage: ImageIcon,
  shareFile: Share,
  lock: Lock,
  unlock: LockOpen,
  exportBackup: Archive,
  delete: Trash,
} satisfies Record<string, LucideIcon>;

export type ItemActionName = keyof typeof ACTION_ICONS;

interface ItemAction {
  name: ItemActionName;
  onPress: () => void;
}

export function getActionNames(item: LibraryItem, isDamaged: boolean): ItemActionName[] {
  if (item.kind !== 'chart') return ['rename', 'duplicate', 'move', 'exportBackup', 'delete'];
  if (isDamaged) return ['rename', 'move', 'delete'];
  return [
    'weave',
    'rename',
    'duplicate',
    'move',
    'shareImage',
    'shareFile',
    item.locked ? 'unlock' : 'lock',
    'delete',
  ];
}

/** Returns the actions that apply to `item`, in menu order. */
export function useItemActions(item: LibraryItem): ItemAction[] {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const openSheet = useOpenSheet();
  const startWeaving = useStartWeaving();
  const { shareImage, shareFile } = useChartSharing();
  const showErrorToast = useLibraryErrorToast();
  const isDamaged = useStore(runtime.libraryStore, ({ damagedChartIds }) => damagedChartIds.has(item.id));

  async function duplicateWithToast(): Promise<void> {
    // A folder's copy appears only when all of its charts are stored, which can take seconds.
    const dismissProgress =
      item.kind === 'folder'
        ? showToast({
            tone: 'accent',
            title: t('library.duplicate.started', { name: item.name }),
            message: t('library.duplicate.startedMessage'),
          })
        : undefined;
    const { copy, skippedChartCount } = await duplicateItem(runtime, item.id).finally(dismissProgress);
    const hasSkippedCharts = skippedChartCount > 0;
    showToast({
      tone: copy && !hasSkippedCharts ? 'success' : 'warning',
      title: copy ? t('library.duplicate.done', { name: copy.name }) : t('library.duplicate.failed'),
      message: hasSkippedCharts ? t('library.duplicate.skipped', { count: skippedChartCount }) : undefined,
    });
  }

  const handlers: Record<ItemActionName, () => void> = {
    weave: () => startWeaving(item.id),
    rename: () => openSheet(<RenameSheet itemId={item.id} />),
    duplicate: () => void duplicateWithToast().catch(showErrorToast),
    move: () => openSheet(<MoveItemsSheet itemIds={[item.id]} />),
    shareImage: () => void shareImage(item.id),
    shareFile: () => void shareFile(item.id),
    lock: () => setChartLocked(runtime, item.id, true),
    unlock: () => setChartLocked(runtime, item.id, false),
    exportBackup: () => openSheet(<BackupSheet itemIds={[item.id]} />),
    delete: () => openSheet(<DeleteItemsSheet itemIds={[item.id]} />),
  };
  return getActionNames(item, isDamaged).map((name) => ({ name, onPress: handlers[name] }));
}
