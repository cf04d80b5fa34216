import FolderIcon from 'lucide-react-native/icons/folder';
import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuItem } from '@/components/ui/MenuItem';
import { Sheet } from '@/components/ui/Sheet';
import type { Folder } from '@/domain/library/library';

interface AncestorSheetProps {
  title: string;
  folderPath: readonly Folder[];
  onSelect: (folderId: string | null) => void;
}

/** Lists the root and every folder that encloses the last one of `folderPath`. */
export function AncestorSheet({ title, folderPath, onSelect }: AncestorSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet layout="menu" title={title}>
      <MenuItem icon={LibraryBig} label={t('library.title')} onPress={() => onSelect(null)} />
      {folderPath.slice(0, -1).map(({ id, name }) => (
        <MenuItem key={id} icon={FolderIcon} label={name} onPress={() => onSelect(id)} />
      ))}
    </Sheet>
  );
}
