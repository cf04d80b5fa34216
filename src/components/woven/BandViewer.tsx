import { Canvas } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Size } from '@/domain/canvas/geometry';
import type { Chart } from '@/domain/chart/chart';
import { createBandFrame } from '@/domain/woven/bandViewport';
import { SPACING } from '@/theme/layout';

import { BandPicture } from './BandPicture';
import { BandZoomControls } from './BandZoomControls';
import { FaceLabel } from './FaceLabel';
import { useBandViewport } from './useBandViewport';

export interface BandFace {
  side: 'front' | 'back';
  chart: Chart;
}

interface BandViewerProps {
  /** One or two faces of the same band. */
  faces: readonly BandFace[];
  /** The size of the parent, which the viewer fills. */
  size: Size;
  bottomInset: number;
}

/** Shows faces side by side as endless bands, with pan and zoom. */
export function BandViewer({ faces, size, bottomInset }: BandViewerProps): ReactElement {
  const { t } = useTranslation();
  const columnCount = faces[0].chart.width;
  const frame = useMemo(
    () => createBandFrame(size, columnCount, faces.length),
    [size, columnCount, faces.length],
  );
  const { viewport, gesture, animateZoom } = useBandViewport(frame);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('woven.bandLabel')}
          accessibilityHint={t('woven.bandHint')}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <Canvas colorSpace="srgb" style={styles.canvas}>
            {faces.map(({ side, chart }, bandIndex) => (
              <BandPicture key={side} chart={chart} frame={frame} viewport={viewport} bandIndex={bandIndex} />
            ))}
          </Canvas>
        </View>
      </GestureDetector>
      {faces.length > 1 &&
        faces.map(({ side }, bandIndex) => (
          <FaceLabel
            key={side}
            label={t(`woven.faces.${side}`)}
            frame={frame}
            viewport={viewport}
            bandIndex={bandIndex}
          />
        ))}
      <View style={[styles.zoomControls, { bottom: bottomInset + SPACING.md }]}>
        <BandZoomControls viewport={viewport} maxZoom={frame.maxZoom} onZoomChange={animateZoom} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  zoomControls: { position: 'absolute', right: SPACING.md },
});
