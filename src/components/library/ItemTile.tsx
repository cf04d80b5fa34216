import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ItemCover } from '@/components/thumbnails/ItemCover';
import { AppText } from '@/components/ui/AppText';
import { CheckIndicator } from '@/components/ui/CheckIndicator';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';

import type { ItemContentProps } from './itemContentProps';

const MENU_ICON_SIZE = 18;

export function ItemTile({
  item,
  metrics,
  details,
  detailsColor,
  isSelected,
  touchableProps,
  onMenuPress,
}: ItemContentProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const padding = metrics.cellPadding;

  return (
    <>
      <Touchable {...touchableProps} style={{ height: metrics.cellHeight, padding }}>
        <ItemCover item={item} width={metrics.coverWidth} />
        <AppText variant="label" numberOfLines={1} style={styles.name}>
          {item.name}
        </AppText>
        <AppText
          variant="caption"
          weight="medium"
          color={detailsColor}
          numberOfLines={1}
          style={styles.details}
        >
          {details}
        </AppText>
        {isSelected !== undefined && (
          <View style={styles.check}>
            <CheckIndicator isChecked={isSelected} />
          </View>
        )}
      </Touchable>
      {isSelected === undefined && (
        <Touchable
          aria-label={t('common.actionsFor', { name: item.name })}
          onPress={onMenuPress}
          style={[styles.menuButton, { padding }]}
        >
          <Ellipsis size={MENU_ICON_SIZE} color={colors.textMuted} />
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  name: { marginTop: SPACING.sm, fontSize: 14 },
  details: { marginRight: MENU_ICON_SIZE },
  check: { position: 'absolute', top: SPACING.md, right: SPACING.md },
  menuButton: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
  },
});
