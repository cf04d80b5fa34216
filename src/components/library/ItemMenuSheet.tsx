import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ItemCover } from '@/components/thumbnails/ItemCover';
import { MenuItem } from '@/components/ui/MenuItem';
import { Sheet } from '@/components/ui/Sheet';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { LibraryItem } from '@/domain/library/library';
import { SPACING } from '@/theme/layout';

import { formatDate, formatItemDetails, joinDetails } from './itemText';
import { ACTION_ICONS, useItemActions } from './useItemActions';

const COVER_WIDTH = 48;

export function ItemMenuSheet({ item }: { item: LibraryItem }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const actions = useItemActions(item);
  const subtitle = useStore(useRuntime().libraryStore, ({ library, damagedChartIds }) =>
    damagedChartIds.has(item.id)
      ? t('common.chartError.message')
      : joinDetails([
          formatItemDetails(t, library, item),
          item.kind !== 'folder' && formatDate(t, item.updatedAt, 'editDates'),
        ]),
  );

  return (
    <Sheet
      layout="menu"
      title={item.name}
      subtitle={subtitle}
      headerLeading={<ItemCover item={item} width={COVER_WIDTH} />}
    >
      <View style={[styles.divider, { backgroundColor: colors.border }]} />
      {actions.map(({ name, onPress }) => (
        <MenuItem
          key={name}
          icon={ACTION_ICONS[name]}
          label={t(`library.actions.${name}`)}
          isDestructive={name === 'delete'}
          onPress={onPress}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, marginTop: 2, marginBottom: SPACING.sm },
});
