import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LibraryBackHandler } from '@/components/library/LibraryBackHandler';
import { LibraryHeader } from '@/components/library/LibraryHeader';
import { LibraryList } from '@/components/library/LibraryList';
import { SelectionBar } from '@/components/library/SelectionBar';
import { useLibraryView } from '@/hooks/library/useLibraryView';

export function LibraryScreen(): ReactElement {
  const view = useLibraryView();

  return (
    <View style={styles.screen}>
      <LibraryHeader view={view} />
      <LibraryList key={view.folderId} view={view} />
      {view.selection.selectedIds && <SelectionBar selection={view.selection} />}
      <LibraryBackHandler view={view} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
