import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useTheme } from '@/contexts/ThemeContext';
import { useCanvasFrame } from '@/hooks/canvas/useCanvasFrame';
import { useCanvasGesture, type HeaderPressHandler } from '@/hooks/canvas/useCanvasGesture';
import { requestZoom, useCanvasState } from '@/hooks/canvas/useCanvasState';
import { useSceneUpdates } from '@/hooks/canvas/useSceneUpdates';

import { CanvasLayers } from './CanvasLayers';
import { ZoomControls } from './ZoomControls';

interface ChartCanvasProps {
  /** The height of whatever floats over the bottom of the canvas. */
  bottomInset: number;
  onHeaderPress: HeaderPressHandler;
}

/** The grid of the chart in `editorStore`, with its headers and all touch handling. */
export function ChartCanvas({ bottomInset, onHeaderPress }: ChartCanvasProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const state = useCanvasState();
  const { frame, containerRef, onLayout } = useCanvasFrame(bottomInset);
  const gesture = useCanvasGesture(state, onHeaderPress);
  useSceneUpdates(state, frame);

  return (
    <View
      ref={containerRef}
      collapsable={false}
      style={[styles.container, { backgroundColor: colors.surface }]}
    >
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('canvas.gridLabel')}
          accessibilityHint={t('canvas.gridHint')}
          accessibilityActions={[
            { name: 'zoomIn', label: t('canvas.zoomIn') },
            { name: 'zoomOut', label: t('canvas.zoomOut') },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            requestZoom(state, nativeEvent.actionName === 'zoomIn' ? 'in' : 'out')
          }
          collapsable={false}
          onLayout={onLayout}
          style={StyleSheet.absoluteFill}
        >
          <CanvasLayers state={state} />
        </View>
      </GestureDetector>
      <ZoomControls state={state} bottomInset={bottomInset} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
