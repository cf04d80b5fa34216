import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderIcon from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ItemCover } from '@/components/thumbnails/ItemCover';
import { AppText } from '@/components/ui/AppText';
import { CheckIndicator } from '@/components/ui/CheckIndicator';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { SPACING } from '@/theme/layout';

import { HighlightedName } from './HighlightedName';
import type { ItemContentProps } from './itemContentProps';
import { formatItemLocation } from './itemText';

export function ItemRow({
  item,
  view,
  metrics,
  details,
  detailsColor,
  isSelected,
  touchableProps,
  onMenuPress,
}: ItemContentProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={[styles.row, { height: metrics.cellHeight, paddingHorizontal: metrics.cellPadding }]}>
      <Touchable {...touchableProps} style={styles.item}>
        <ItemCover item={item} width={metrics.coverWidth} />
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={2}>
            <HighlightedName name={item.name} query={view.search.query} />
          </AppText>
          <AppText variant="caption" weight="medium" color={detailsColor} numberOfLines={1}>
            {details}
          </AppText>
          {view.isSearching && (
            <View style={styles.location}>
              <FolderIcon size={13} color={colors.textMuted} />
              <AppText
                variant="caption"
                weight="medium"
                color="textMuted"
                numberOfLines={1}
                ellipsizeMode="head"
                style={styles.text}
              >
                {formatItemLocation(t, view.library, item)}
              </AppText>
            </View>
          )}
        </View>
        {isSelected !== undefined && <CheckIndicator isChecked={isSelected} />}
      </Touchable>
      {isSelected === undefined && (
        <IconButton
          icon={Ellipsis}
          label={t('common.actionsFor', { name: item.name })}
          variant="plain"
          color="textMuted"
          onPress={onMenuPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  item: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1 },
  location: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
