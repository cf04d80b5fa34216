import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addExampleCharts } from '@/actions/library/addExampleCharts';
import { BandFan } from '@/components/thumbnails/BandFan';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useOpenSheet } from '@/contexts/SheetContext';
import type { LibraryView } from '@/hooks/library/useLibraryView';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { NewChartSheet } from './NewChartSheet';
import { NoResults } from './NoResults';

interface LibraryEmptyStateProps {
  view: LibraryView;
  /** The height in which the state is centered. */
  availableHeight: number;
}

export function LibraryEmptyState({ view, availableHeight }: LibraryEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const openSheet = useOpenSheet();
  const showsIllustration = useWindowLayout() !== 'phoneLandscape';

  // Not centered, because the keyboard covers the lower half of the screen.
  if (view.isSearching) return <NoResults query={view.search.query} />;

  const newChartButton = (
    <Button
      icon={Plus}
      label={t('library.add.chart')}
      onPress={() => openSheet(<NewChartSheet folderId={view.folderId} />)}
    />
  );

  return (
    <View style={{ minHeight: availableHeight }}>
      {view.folderId === null ? (
        <EmptyState
          illustration={showsIllustration && <BandFan />}
          title={t('library.empty.title')}
          message={t('library.empty.message')}
        >
          {newChartButton}
          <Button
            label={t('library.empty.addExamples')}
            variant="text"
            onPress={() => addExampleCharts(runtime, null)}
          />
        </EmptyState>
      ) : (
        <EmptyState
          icon={showsIllustration ? FolderOpen : undefined}
          title={t('library.empty.folderTitle')}
          message={t('library.empty.folderMessage')}
        >
          {newChartButton}
        </EmptyState>
      )}
    </View>
  );
}
