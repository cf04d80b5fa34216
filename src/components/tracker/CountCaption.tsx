import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/contexts/ThemeContext';
import type { RowCounts } from '@/hooks/tracker/useRowCounts';
import { RADIUS, SCREEN_MARGIN, SPACING } from '@/theme/layout';

interface CountCaptionProps {
  counts: RowCounts;
  hasOverflow: boolean;
}

export function CountCaption({ counts, hasOverflow }: CountCaptionProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { direction, runs, pebbleRowKind } = counts;
  const DirectionIcon = direction === 'leftToRight' ? ArrowRight : ArrowLeft;

  return (
    <View style={styles.caption}>
      <AppText variant="caption" color="textMuted" isCompact>
        {t(`tracker.counts.${direction}`)}
      </AppText>
      <DirectionIcon size={15} color={colors.textMuted} />
      <View style={styles.trailing}>
        {hasOverflow && (
          <AppText variant="caption" color="accent" isCompact style={styles.overflowText}>
            {t(pebbleRowKind ? 'tracker.counts.shortOverflow' : 'tracker.counts.overflow', {
              runCount: runs.length,
            })}
          </AppText>
        )}
        {pebbleRowKind && (
          <View style={[styles.badge, { backgroundColor: colors.accent }]}>
            <AppText variant="label" color="onAccent" isCompact>
              {t('tracker.pebbleRow', { kind: pebbleRowKind })}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    height: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SCREEN_MARGIN,
  },
  trailing: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  overflowText: { flexShrink: 1 },
  badge: { paddingHorizontal: 10, paddingVertical: 1, borderRadius: RADIUS.full },
});
