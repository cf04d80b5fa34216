import { LegendList } from '@legendapp/list/react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ItemCover } from '@/components/thumbnails/ItemCover';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useCloseSheet, useOpenSheet } from '@/contexts/SheetContext';
import { useTheme } from '@/contexts/ThemeContext';
import { getParentId, type LibraryItem } from '@/domain/library/library';
import { sortItems } from '@/domain/library/sortItems';
import { getChildren, getFolderPath, resolveFolderId } from '@/domain/library/tree';
import { SHEET_MARGIN } from '@/theme/layout';

import { Breadcrumb } from './Breadcrumb';
import { formatItemSize } from './itemText';
import { NewFolderSheet } from './NewFolderSheet';

interface FolderPickerSheetProps {
  title: string;
  confirmLabel: string;
  initialFolderId: string | null;
  /** For a move: these cannot be opened, and the folder that already holds them cannot be chosen. */
  movedItems?: readonly LibraryItem[];
  onSelect: (folderId: string | null) => void;
}

const COVER_WIDTH = 45;

/** A folder browser that can create a folder. It closes itself on confirmation. */
export function FolderPickerSheet({
  title,
  confirmLabel,
  initialFolderId,
  movedItems,
  onSelect,
}: FolderPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const runtime = useRuntime();
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const library = useStore(runtime.libraryStore, (state) => state.library);
  const sortOrder = useStore(runtime.settingsStore, (settings) => settings.librarySortOrder);
  const [folderId, setFolderId] = useState(resolveFolderId(library, initialFolderId));

  const subfolders = useMemo(() => {
    const folders = getChildren(library, folderId).filter((item) => item.kind === 'folder');
    return sortItems(library, folders, sortOrder);
  }, [library, folderId, sortOrder]);
  const isSourceFolder = movedItems?.every((item) => getParentId(item) === folderId) ?? false;

  function handleConfirm(): void {
    closeSheet();
    onSelect(folderId);
  }

  const newFolderButton = (
    <Pill
      icon={FolderPlus}
      label={t('library.add.folder')}
      onPress={() => openSheet(<NewFolderSheet parentId={folderId} onCreated={setFolderId} />)}
    />
  );
  const footer = (
    <>
      {isSourceFolder && (
        <AppText variant="caption" weight="medium" color="textMuted" style={styles.note}>
          {t('library.move.alreadyHere')}
        </AppText>
      )}
      <Button label={confirmLabel} disabled={isSourceFolder} onPress={handleConfirm} />
    </>
  );

  return (
    <Sheet layout="list" title={title} headerTrailing={newFolderButton} footer={footer}>
      <View style={styles.breadcrumbRow}>
        <Breadcrumb folderPath={getFolderPath(library, folderId)} onNavigate={setFolderId} />
      </View>
      <LegendList
        key={folderId}
        data={subfolders}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ListRow
            label={item.name}
            description={formatItemSize(t, library, item)}
            leading={<ItemCover item={item} width={COVER_WIDTH} />}
            trailing={<ChevronRight size={20} color={colors.textMuted} />}
            disabled={movedItems?.some(({ id }) => id === item.id)}
            onPress={() => setFolderId(item.id)}
          />
        )}
        ListEmptyComponent={<EmptyState icon={FolderOpen} title={t('library.folderPicker.emptyTitle')} />}
        contentContainerStyle={styles.listContent}
        recycleItems={false}
        showImmediately
        style={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  breadcrumbRow: { flexDirection: 'row', paddingHorizontal: SHEET_MARGIN },
  list: { flex: 1 },
  listContent: { paddingLeft: SHEET_MARGIN, paddingRight: SHEET_MARGIN },
  note: { textAlign: 'center' },
});
