import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackupSheet } from '@/components/backup/BackupSheet';
import { useOpenSheet } from '@/contexts/SheetContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { ItemSelection } from '@/hooks/library/useItemSelection';
import { MAX_SHEET_WIDTH, SCREEN_MARGIN, SPACING } from '@/theme/layout';

import { DeleteItemsSheet } from './DeleteItemsSheet';
import { ACTION_BUTTON_HEIGHT, ItemActionButton } from './ItemActionButton';
import { MoveItemsSheet } from './MoveItemsSheet';

/** Without the bottom safe-area inset. */
export const SELECTION_BAR_HEIGHT = ACTION_BUTTON_HEIGHT + 2 * SPACING.md;

export function SelectionBar({ selection }: { selection: ItemSelection }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const openSheet = useOpenSheet();
  const { selectedItems, endSelection } = selection;
  const itemIds = selectedItems.map(({ id }) => id);
  const isEmpty = itemIds.length === 0;

  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, backgroundColor: colors.sheet, borderColor: colors.border },
      ]}
    >
      <View style={styles.buttons}>
        <ItemActionButton
          name="move"
          disabled={isEmpty}
          onPress={() => openSheet(<MoveItemsSheet itemIds={itemIds} onMoved={endSelection} />)}
        />
        <ItemActionButton
          name="exportBackup"
          disabled={isEmpty}
          onPress={() => openSheet(<BackupSheet itemIds={itemIds} />)}
        />
        <ItemActionButton
          name="delete"
          disabled={isEmpty}
          onPress={() => openSheet(<DeleteItemsSheet itemIds={itemIds} onDeleted={endSelection} />)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  buttons: {
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    height: SELECTION_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
