import FolderIcon from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FolderPickerSheet } from '@/components/library/FolderPickerSheet';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useOpenSheet } from '@/contexts/SheetContext';
import type { Folder } from '@/domain/library/library';

interface DestinationFieldProps {
  /** Undefined is the library root. */
  folder: Folder | undefined;
  /** The names that imported items get because theirs are taken in `folder`. */
  numberedNames: readonly string[];
  disabled: boolean;
  onChange: (folderId: string | null) => void;
}

export function DestinationField({
  folder,
  numberedNames,
  disabled,
  onChange,
}: DestinationFieldProps): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();

  function openFolderPicker(): void {
    openSheet(
      <FolderPickerSheet
        title={t('storage.import.folderPickerTitle')}
        confirmLabel={t('storage.import.chooseFolder')}
        initialFolderId={folder?.id ?? null}
        onSelect={onChange}
      />,
    );
  }

  return (
    <Section isList>
      <ListRow
        icon={FolderIcon}
        label={t('storage.import.destination', { name: folder?.name ?? t('library.title') })}
        description={
          numberedNames.length > 0
            ? t('storage.import.renamed', { count: numberedNames.length, name: numberedNames[0] })
            : t('storage.import.nothingReplaced')
        }
        trailing={
          <AppText variant="label" color="accent" isCompact>
            {t('storage.import.change')}
          </AppText>
        }
        disabled={disabled}
        onPress={openFolderPicker}
      />
    </Section>
  );
}
