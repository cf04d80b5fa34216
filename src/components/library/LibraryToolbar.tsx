import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { setLibraryLayout } from '@/actions/library/viewSettings';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useOpenSheet } from '@/contexts/SheetContext';
import type { LibraryView } from '@/hooks/library/useLibraryView';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';

import { Breadcrumb } from './Breadcrumb';
import { ResultCount } from './ResultCount';
import { DIRECTION_ICONS, SortSheet } from './SortSheet';

export const TOOLBAR_ROW_HEIGHT = MIN_TOUCH_SIZE;

/** The breadcrumb is in the first row, which it has to itself when the path is two or more folders deep. */
export function countToolbarRows({ isSearching, folderPath }: LibraryView): number {
  return !isSearching && folderPath.length > 1 ? 2 : 1;
}

export function LibraryToolbar({ view }: { view: LibraryView }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const openSheet = useOpenSheet();
  const { items, isSearching, folderPath, sortOrder, selection } = view;
  const isSelecting = selection.selectedIds !== null;
  const otherLayout = view.layout === 'grid' ? 'list' : 'grid';
  const isManual = sortOrder.key === 'manual';
  const sortName = t(`library.sort.keys.${sortOrder.key}`);

  const breadcrumb = (
    <Breadcrumb folderPath={folderPath} maxSegmentCount={view.maxSegmentCount} onNavigate={view.openFolder} />
  );
  const itemCount = (
    <AppText variant="label" isCompact style={styles.itemCount}>
      {isSearching ? <ResultCount count={items.length} /> : t('library.itemCount', { count: items.length })}
    </AppText>
  );

  return (
    <View>
      {countToolbarRows(view) > 1 && <View style={styles.row}>{breadcrumb}</View>}
      <View style={styles.row}>
        {!isSearching && folderPath.length === 1 ? breadcrumb : itemCount}
        <Pill
          icon={isManual ? ArrowUpDown : DIRECTION_ICONS[sortOrder.direction]}
          label={sortOrder.key === 'chartCount' ? t('library.sort.shortChartCount') : sortName}
          aria-label={t('library.sort.button', { order: sortName })}
          aria-valuetext={isManual ? undefined : t(`library.sort.directions.${sortOrder.direction}`)}
          onPress={() => openSheet(<SortSheet />)}
        />
        {!isSearching && (
          <IconButton
            icon={otherLayout === 'grid' ? LayoutGrid : List}
            label={t(`library.layouts.${otherLayout}`)}
            size="small"
            onPress={() => setLibraryLayout(runtime, otherLayout)}
          />
        )}
        <IconButton
          icon={CircleCheck}
          label={t(isSelecting ? 'library.selection.end' : 'library.selection.start')}
          variant={isSelecting ? 'accent' : 'surface'}
          size="small"
          disabled={items.length === 0 && !isSelecting}
          onPress={isSelecting ? selection.endSelection : () => selection.selectItems([])}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: TOOLBAR_ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  itemCount: { flex: 1 },
});
