import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContinueWeavingCard } from '@/components/project/ContinueWeavingCard';
import { Hint } from '@/components/ui/Hint';
import { SearchField } from '@/components/ui/SearchField';
import type { LibraryView } from '@/hooks/library/useLibraryView';
import { SPACING } from '@/theme/layout';

import { LibraryToolbar } from './LibraryToolbar';

/** The controls that scroll with the items. */
export function LibraryListHeader({ view }: { view: LibraryView }): ReactElement {
  const { t } = useTranslation();
  const { search, isSearching } = view;

  return (
    <View style={styles.header}>
      <SearchField
        placeholder={t('library.search.placeholder')}
        value={search.query}
        onChangeText={search.setQuery}
        onFocusChange={search.setIsFieldFocused}
      />
      {view.folderId === null && !isSearching && <ContinueWeavingCard />}
      {view.items.length > 1 && !isSearching && <Hint id="libraryDrag" text={t('library.dragHint')} />}
      <LibraryToolbar view={view} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.xs },
});
