import Pointer from 'lucide-react-native/icons/pointer';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Pill } from '@/components/ui/Pill';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useOpenSheet } from '@/contexts/SheetContext';
import type { Chart } from '@/domain/chart/chart';
import { getDisplayedPosition } from '@/domain/tracking/displayedPosition';
import { getTrackKey } from '@/domain/tracking/trackState';
import type { TrackerControls } from '@/hooks/tracker/useTracker';
import { SPACING } from '@/theme/layout';

import { RepeatSheet } from './RepeatSheet';

/** From this row number on, the repeat's label omits its word, so that both pills fit at every text size. */
const MIN_LONG_ROW_NUMBER = 100;

interface TrackerOptionsProps {
  chart: Chart;
  controls: TrackerControls;
  isTapAnywhereEnabled: boolean;
  onTapAnywhereChange: (isEnabled: boolean) => void;
}

export const TrackerOptions = memo(function TrackerOptions({
  chart,
  controls,
  isTapAnywhereEnabled,
  onTapAnywhereChange,
}: TrackerOptionsProps): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const repeatRange = useStore(
    useRuntime().trackerStore,
    useShallow(
      ({ trackStates }) =>
        getDisplayedPosition(chart, trackStates.get(getTrackKey(controls.target))).repeatRange,
    ),
  );
  const repeatLabel = repeatRange ? t('tracker.repeat.range', { ...repeatRange }) : t('tracker.repeat.title');
  const isLongRange = repeatRange !== null && repeatRange.lastNumber >= MIN_LONG_ROW_NUMBER;

  return (
    <View style={styles.options}>
      <Pill
        icon={Repeat}
        label={isLongRange ? t('tracker.repeat.shortRange', { ...repeatRange }) : repeatLabel}
        aria-label={repeatLabel}
        isActive={repeatRange !== null}
        onPress={() => openSheet(<RepeatSheet chart={chart} controls={controls} />)}
      />
      <Pill
        icon={Pointer}
        label={t('tracker.tapAnywhere')}
        role="switch"
        aria-checked={isTapAnywhereEnabled}
        isActive={isTapAnywhereEnabled}
        onPress={() => onTapAnywhereChange(!isTapAnywhereEnabled)}
        style={styles.toggle}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: SPACING.sm, paddingVertical: 6 },
  toggle: { flexShrink: 1 },
});
