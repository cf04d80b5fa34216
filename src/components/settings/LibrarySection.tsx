import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { addExampleCharts } from '@/actions/library/addExampleCharts';
import { BackupSheet } from '@/components/backup/BackupSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { showToast } from '@/components/ui/showToast';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useOpenSheet } from '@/contexts/SheetContext';
import { useFileImport } from '@/hooks/useFileImport';

export function LibrarySection(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const openSheet = useOpenSheet();
  const importFiles = useFileImport();
  const isLibraryEmpty = useStore(runtime.libraryStore, (state) => state.library.size === 0);

  function handleAddExamples(): void {
    showToast({ title: t('settings.library.examplesAdded', { count: addExampleCharts(runtime, null) }) });
  }

  return (
    <Section title={t('settings.library.title')} isList>
      <ListRow
        icon={Archive}
        label={t('settings.library.backUp')}
        description={t(
          isLibraryEmpty ? 'settings.library.backUpEmptyDescription' : 'settings.library.backUpDescription',
        )}
        disabled={isLibraryEmpty}
        onPress={() => openSheet(<BackupSheet />)}
      />
      <ListRow
        icon={ArchiveRestore}
        label={t('settings.library.restore')}
        description={t('settings.library.restoreDescription')}
        onPress={importFiles}
      />
      <ListRow
        icon={Sparkles}
        label={t('settings.library.addExamples')}
        description={t('settings.library.addExamplesDescription')}
        onPress={handleAddExamples}
      />
    </Section>
  );
}
