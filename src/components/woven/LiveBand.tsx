import { Canvas, Picture } from '@shopify/react-native-skia';
import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { watchCanvasScene } from '@/actions/canvas/watchCanvasScene';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { Size } from '@/domain/canvas/geometry';
import type { Chart } from '@/domain/chart/chart';
import { createBandFrame, getBandPlacement, INITIAL_BAND_VIEWPORT } from '@/domain/woven/bandViewport';
import { createWovenBand } from '@/rendering/woven/wovenBand';
import type { EditorState } from '@/stores/editorStore';

import { useBandPicture } from './useBandPicture';

function selectDisplayedChart({ previewChart, chart }: EditorState): Chart | null {
  return previewChart ?? chart;
}

/** Draws the open chart. An edit that keeps its width redraws it without a React render. */
export function LiveBand({ size }: { size: Size }): ReactElement {
  const runtime = useRuntime();
  const columnCount = useStore(runtime.editorStore, (state) => selectDisplayedChart(state)?.width ?? 1);
  const frame = useMemo(() => createBandFrame(size, columnCount, 1), [size, columnCount]);
  const placement = useDerivedValue(() => getBandPlacement(frame, INITIAL_BAND_VIEWPORT, 0));
  const { picture, setBand } = useBandPicture(placement);

  useEffect(
    () =>
      watchCanvasScene(runtime, (_scene, changedBitmap) => {
        const chart = selectDisplayedChart(runtime.editorStore.getState());
        if (chart && changedBitmap) setBand(createWovenBand(chart, changedBitmap));
      }),
    [runtime, setBand],
  );

  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      <Picture picture={picture} />
    </Canvas>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
});
