import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '@/components/ui/IconButton';
import { useTheme } from '@/contexts/ThemeContext';
import { isZoomedOutToFit } from '@/domain/canvas/zoomCommands';
import { requestZoom, type CanvasState } from '@/hooks/canvas/useCanvasState';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { RADIUS, SHADOWS, SPACING } from '@/theme/layout';

interface ZoomControlsProps {
  state: CanvasState;
  bottomInset: number;
}

/** A phone gets only the fit button, because each button covers cells there. */
export function ZoomControls({ state, bottomInset }: ZoomControlsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasStepButtons = useWindowLayout() === 'tablet';
  const [isFitted, setIsFitted] = useState(false);
  const { publishedScene } = state;
  const { cellSize } = state.viewport;

  useAnimatedReaction(
    () => {
      const scene = publishedScene.get();
      return scene !== null && isZoomedOutToFit(scene, cellSize.get());
    },
    (isNowFitted, wasFitted) => {
      if (isNowFitted !== (wasFitted ?? isFitted)) scheduleOnRN(setIsFitted, isNowFitted);
    },
  );

  return (
    <View
      style={[styles.controls, { bottom: bottomInset + SPACING.md, backgroundColor: colors.surfaceRaised }]}
    >
      {hasStepButtons && (
        <>
          <IconButton
            icon={Plus}
            label={t('canvas.zoomIn')}
            variant="plain"
            onPress={() => requestZoom(state, 'in')}
          />
          <IconButton
            icon={Minus}
            label={t('canvas.zoomOut')}
            variant="plain"
            onPress={() => requestZoom(state, 'out')}
          />
        </>
      )}
      <IconButton
        icon={isFitted ? Maximize2 : Minimize2}
        label={t(isFitted ? 'canvas.resetZoom' : 'canvas.zoomToFit')}
        variant="plain"
        onPress={() => requestZoom(state, isFitted ? 'reset' : 'fit')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', right: SPACING.sm, borderRadius: RADIUS.full, boxShadow: SHADOWS.raised },
});
