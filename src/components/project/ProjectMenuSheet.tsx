import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteItemsSheet } from '@/components/library/DeleteItemsSheet';
import { RenameSheet } from '@/components/library/RenameSheet';
import { ItemCover } from '@/components/thumbnails/ItemCover';
import { MenuItem } from '@/components/ui/MenuItem';
import { Sheet } from '@/components/ui/Sheet';
import { useOpenSheet } from '@/contexts/SheetContext';
import type { Project } from '@/domain/library/library';

interface ProjectMenuSheetProps {
  project: Project;
  onDeleted: () => void;
}

export function ProjectMenuSheet({ project, onDeleted }: ProjectMenuSheetProps): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();

  return (
    <Sheet
      layout="menu"
      title={project.name}
      subtitle={t('common.chartCount', { count: project.chartIds.length })}
      headerLeading={<ItemCover item={project} width={48} />}
    >
      <MenuItem
        icon={Pencil}
        label={t('tracker.project.rename')}
        onPress={() => openSheet(<RenameSheet itemId={project.id} />)}
      />
      <MenuItem
        icon={Trash}
        label={t('tracker.project.delete')}
        isDestructive
        onPress={() => openSheet(<DeleteItemsSheet itemIds={[project.id]} onDeleted={onDeleted} />)}
      />
    </Sheet>
  );
}
