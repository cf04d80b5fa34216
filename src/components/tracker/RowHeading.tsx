import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenSheet } from '@/contexts/SheetContext';
import type { Tracker } from '@/hooks/tracker/useTracker';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import { MAX_CONTROL_FONT_SCALE } from '@/theme/typography';

import { RepeatCountSheet } from './RepeatCountSheet';

export function RowHeading({ tracker }: { tracker: Tracker }): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const isTablet = useWindowLayout() === 'tablet';
  const { rowNumber, rowCount, repeatRange, repeatCount } = tracker.position;
  // The size depends on the chart and not on the current row, so it stays constant while weaving.
  const hasLongNumbers = rowCount >= 100;

  return (
    <View style={styles.heading}>
      <AppText
        role="heading"
        variant={hasLongNumbers && !isTablet ? 'title' : 'display'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.rowText}
      >
        {t('tracker.row', { rowNumber })}{' '}
        <AppText variant="heading" color="textMuted" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {t('tracker.ofRows', { rowCount })}
        </AppText>
      </AppText>
      {repeatRange && (
        <Touchable
          onPress={() => openSheet(<RepeatCountSheet tracker={tracker} />)}
          style={styles.repeatCount}
        >
          <AppText
            variant="caption"
            color="textMuted"
            isCompact
            numberOfLines={2}
            style={styles.repeatCountText}
          >
            {t('tracker.repeatCount.value', { count: repeatCount })}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  rowText: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  // The large shrink factor wraps the counter before the row number shrinks.
  repeatCount: {
    minWidth: 72,
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1000,
    justifyContent: 'flex-end',
    paddingBottom: 6,
  },
  repeatCountText: { textAlign: 'right' },
});
