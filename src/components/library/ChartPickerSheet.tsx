import { LegendList } from '@legendapp/list/react-native';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ItemCover } from '@/components/thumbnails/ItemCover';
import { Button } from '@/components/ui/Button';
import { CheckIndicator } from '@/components/ui/CheckIndicator';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useCloseSheet } from '@/contexts/SheetContext';
import { getParentId, type LibraryItem } from '@/domain/library/library';
import { sortItems } from '@/domain/library/sortItems';
import type { SortOrder } from '@/domain/library/sortOrder';
import { useItemSearch } from '@/hooks/library/useItemSearch';
import { useItemSelection } from '@/hooks/library/useItemSelection';
import { SHEET_MARGIN, SPACING } from '@/theme/layout';

import { formatFolderName, formatItemDetails, joinDetails } from './itemText';
import { NoResults } from './NoResults';

interface ChartPickerSheetProps {
  title: string;
  mode: 'single' | 'multiple';
  excludedChartIds?: readonly string[];
  /** Receives the ids in the order in which they were chosen. */
  onSelect: (chartIds: string[]) => void;
}

const RECENT_FIRST: SortOrder = { key: 'updatedAt', direction: 'descending' };
const COVER_WIDTH = 45;

/** Offers the undamaged charts of every folder. It closes itself on selection. */
export function ChartPickerSheet({
  title,
  mode,
  excludedChartIds,
  onSelect,
}: ChartPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { library, damagedChartIds } = useStore(useRuntime().libraryStore);
  const { query, results, setQuery, setIsFieldFocused } = useItemSearch(library, RECENT_FIRST);
  const charts = useMemo(() => {
    const items = results ?? sortItems(library, Array.from(library.values()), RECENT_FIRST);
    return items.filter(
      ({ id, kind }) => kind === 'chart' && !damagedChartIds.has(id) && !excludedChartIds?.includes(id),
    );
  }, [library, results, damagedChartIds, excludedChartIds]);
  const { selectedIds, toggleItem } = useItemSelection(charts);
  const selectedChartIds = Array.from(selectedIds ?? []);

  function confirmSelection(chartIds: string[]): void {
    closeSheet();
    onSelect(chartIds);
  }

  function renderChart({ item }: { item: LibraryItem }): ReactElement {
    const folderId = getParentId(item);
    const rowProps = {
      label: item.name,
      description: joinDetails([
        formatItemDetails(t, library, item),
        folderId !== null &&
          t('library.chartPicker.location', { name: formatFolderName(t, library, folderId) }),
      ]),
      leading: <ItemCover item={item} width={COVER_WIDTH} />,
    };
    if (mode === 'single') return <ListRow {...rowProps} onPress={() => confirmSelection([item.id])} />;

    const isChecked = selectedChartIds.includes(item.id);
    return (
      <ListRow
        {...rowProps}
        role="checkbox"
        aria-checked={isChecked}
        trailing={<CheckIndicator isChecked={isChecked} />}
        onPress={() => toggleItem(item)}
      />
    );
  }

  const footer = mode === 'multiple' && (
    <Button
      label={t('library.chartPicker.confirm', { count: selectedChartIds.length })}
      disabled={selectedChartIds.length === 0}
      onPress={() => confirmSelection(selectedChartIds)}
    />
  );
  const emptyState = results ? (
    <NoResults query={query} />
  ) : (
    <EmptyState
      icon={Grid3x3}
      title={t('library.chartPicker.emptyTitle')}
      message={t('library.chartPicker.emptyMessage')}
    />
  );

  return (
    <Sheet layout="list" title={title} footer={footer}>
      <SearchField
        placeholder={t('library.chartPicker.placeholder')}
        value={query}
        onChangeText={setQuery}
        onFocusChange={setIsFieldFocused}
        style={styles.searchField}
      />
      <LegendList
        dataKey={query}
        data={charts}
        extraData={selectedIds}
        keyExtractor={({ id }) => id}
        renderItem={renderChart}
        ListEmptyComponent={emptyState}
        contentContainerStyle={styles.listContent}
        keyboardShouldPersistTaps="handled"
        recycleItems={false}
        showImmediately
        style={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: SHEET_MARGIN, marginVertical: SPACING.sm },
  list: { flex: 1 },
  listContent: { paddingLeft: SHEET_MARGIN, paddingRight: SHEET_MARGIN },
});
