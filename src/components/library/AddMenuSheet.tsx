import FileInput from 'lucide-react-native/icons/file-input';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { MenuItem } from '@/components/ui/MenuItem';
import { Sheet } from '@/components/ui/Sheet';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useOpenSheet } from '@/contexts/SheetContext';
import { useFileImport } from '@/hooks/useFileImport';

import { formatFolderName } from './itemText';
import { NewChartSheet } from './NewChartSheet';
import { NewFolderSheet } from './NewFolderSheet';
import { NewProjectSheet } from './NewProjectSheet';

interface AddMenuSheetProps {
  folderId: string | null;
  onFolderCreated: (folderId: string) => void;
}

export function AddMenuSheet({ folderId, onFolderCreated }: AddMenuSheetProps): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const importFile = useFileImport();
  const folderName = useStore(useRuntime().libraryStore, ({ library }) =>
    formatFolderName(t, library, folderId),
  );

  const entries = [
    { key: 'chart', icon: Grid3x3, onPress: () => openSheet(<NewChartSheet folderId={folderId} />) },
    {
      key: 'folder',
      icon: FolderPlus,
      onPress: () => openSheet(<NewFolderSheet parentId={folderId} onCreated={onFolderCreated} />),
    },
    { key: 'project', icon: Play, onPress: () => openSheet(<NewProjectSheet folderId={folderId} />) },
    { key: 'import', icon: FileInput, onPress: importFile },
  ] as const;

  return (
    <Sheet layout="menu" title={t('library.add.title', { name: folderName })}>
      {entries.map(({ key, icon, onPress }) => (
        <MenuItem
          key={key}
          icon={icon}
          label={t(`library.add.${key}`)}
          description={t(`library.add.${key}Description`)}
          onPress={onPress}
        />
      ))}
    </Sheet>
  );
}
