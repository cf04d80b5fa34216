import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenSheet } from '@/contexts/SheetContext';
import type { Tracker } from '@/hooks/tracker/useTracker';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import { MAX_CONTROL_FONT_SCALE } from '@/theme/typography';

import { RepeatCountSheet } from './RepeatCountSheet';

const LONG_NUMBER_MIN_WINDOW_WIDTH = 1000;

export function RowHeading({ tracker }: { tracker: Tracker }): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { width: windowWidth } = useWindowDimensions();
  const { rowNumber, rowCount, repeatRange, repeatCount } = tracker.position;
  // The size depends on the chart and not on the current row, so it stays constant while weaving.
  const fitsDisplaySize = rowCount < 100 || windowWidth >= LONG_NUMBER_MIN_WINDOW_WIDTH;

  return (
    <View style={styles.heading}>
      <AppText
        role="heading"
        variant={fitsDisplaySize ? 'display' : 'title'}
        maxFontSizeMultiplier={1}
        numberOfLines={1}

        style={styles.rowText}
      >
        {t('tracker.row', { rowNumber })}{' '}
        <AppText variant="heading" color="textMuted" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {t('tracker.ofRows', { rowCount })}
        </AppText>
      </AppText>
      {repeatRange && (
        <Touchable
          onPress={() => openSheet(<RepeatCountSheet controls={tracker.controls} />)}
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
  rowText: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  repeatCount: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    justifyContent: 'flex-end',
    paddingBottom: 6,
  },
  repeatCountText: { textAlign: 'right' },
});
