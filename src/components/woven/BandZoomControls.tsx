import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { MIN_ZOOM, type BandViewport } from '@/domain/woven/bandViewport';
import { RADIUS, SHADOWS } from '@/theme/layout';

interface BandZoomControlsProps {
  viewport: DerivedValue<BandViewport>;
  maxZoom: number;
  onZoomChange: (zoom: number) => void;
}

const ZOOM_STEP = 2;

export function BandZoomControls({ viewport, maxZoom, onZoomChange }: BandZoomControlsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [percent, setPercent] = useState(100);

  useAnimatedReaction(
    () => Math.round(viewport.get().zoom * 100),
    (currentPercent, previousPercent) => {
      if (currentPercent !== previousPercent) scheduleOnRN(setPercent, currentPercent);
    },
  );

  return (
    <View style={[styles.controls, { backgroundColor: colors.surfaceRaised }]}>
      <IconButton
        icon={Minus}
        label={t('woven.zoomOut')}
        variant="plain"
        disabled={percent <= MIN_ZOOM * 100}
        onPress={() => onZoomChange(percent / 100 / ZOOM_STEP)}
      />
      <Touchable
        aria-label={t('woven.resetZoom', { percent })}
        onPress={() => onZoomChange(1)}
        style={styles.reset}
      >
        <AppText variant="caption" isCompact style={styles.percent}>
          {t('woven.zoomPercent', { percent })}
        </AppText>
      </Touchable>
      <IconButton
        icon={Plus}
        label={t('woven.zoomIn')}
        variant="plain"
        disabled={percent >= Math.round(maxZoom * 100)}
        onPress={() => onZoomChange((percent / 100) * ZOOM_STEP)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', borderRadius: RADIUS.full, boxShadow: SHADOWS.floating },
  reset: { minWidth: 52, alignItems: 'center', justifyContent: 'center' },
  percent: { fontVariant: ['tabular-nums'] },
});
