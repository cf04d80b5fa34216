import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import type { BreadcrumbSegment } from '@/domain/library/breadcrumb';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';

import { formatSegment } from './itemText';

interface BreadcrumbLinkProps {
  segment: BreadcrumbSegment;
  isDropTarget: boolean;
  onPress: () => void;
}

/** The distance from a link's edge to its label. */
export const SEGMENT_PADDING = SPACING.sm;
const BORDER_WIDTH = 2;

export function BreadcrumbLink({ segment, isDropTarget, onPress }: BreadcrumbLinkProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOverflow = segment.kind === 'overflow';
  const name = formatSegment(t, segment);

  return (
    <Touchable
      aria-label={isOverflow ? t('library.breadcrumb.overflow') : t('library.breadcrumb.goTo', { name })}
      onPress={onPress}
      style={[
        styles.link,
        isDropTarget && { backgroundColor: colors.accentSurface, borderColor: colors.accent },
      ]}
    >
      {isOverflow ? (
        <Ellipsis size={20} color={colors.accent} />
      ) : (
        <AppText variant="label" color="accent" isCompact style={styles.label}>
          {name}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SEGMENT_PADDING - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADIUS.medium,
  },
  label: { flexShrink: 1 },
});
