import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { clampNumber } from '@/domain/clampNumber';
import type { StepDirection } from '@/domain/tracking/rowNavigation';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SCREEN_MARGIN } from '@/theme/layout';

const TABLET_BUTTON_HEIGHT = 112;
const MIN_PHONE_BUTTON_HEIGHT = 60;
const MAX_PHONE_BUTTON_HEIGHT = 76;

interface StepButtonsProps {
  isFirstRow: boolean;
  onStep: (direction: StepDirection) => void;
}

export const StepButtons = memo(function StepButtons({ isFirstRow, onStep }: StepButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const minHeight =
    useWindowLayout() === 'tablet'
      ? TABLET_BUTTON_HEIGHT
      : clampNumber(windowHeight / 11, MIN_PHONE_BUTTON_HEIGHT, MAX_PHONE_BUTTON_HEIGHT);

  return (
    <View style={styles.buttons}>
      <Button
        label={t('tracker.previous')}
        icon={ChevronLeft}
        variant="secondary"
        size="large"
        disabled={isFirstRow}
        onPress={() => onStep('previous')}
        style={[styles.previous, { minHeight }]}
      />
      <Button
        label={t('tracker.next')}
        trailingIcon={ChevronRight}
        size="large"
        onPress={() => onStep('next')}
        style={[styles.next, { minHeight }]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 10, paddingHorizontal: SCREEN_MARGIN },
  previous: { flexGrow: 1 },
  next: { flexGrow: 5 },
});
