import { Canvas, Picture } from '@shopify/react-native-skia';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { Size } from '@/domain/canvas/geometry';
import { createBandFrame, getBandPlacement, INITIAL_BAND_VIEWPORT } from '@/domain/woven/bandViewport';

import { useBandPicture } from './useBandPicture';
import { watchEditorBand } from './watchEditorBand';

/** Draws the open chart. An edit that keeps its width redraws it without a React render. */
export function LiveBand({ size }: { size: Size }): ReactElement {
  const runtime = useRuntime();
  const [columnCount, setColumnCount] = useState(1);
  const frame = useMemo(() => createBandFrame(size, columnCount, 1), [size, columnCount]);
  const placement = useDerivedValue(() => getBandPlacement(frame, INITIAL_BAND_VIEWPORT, 0));
  const { picture, setBand } = useBandPicture(placement);

  useEffect(
    () =>
      watchEditorBand(runtime, (band) => {
        setColumnCount(band.columnCount);
        setBand(band);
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
