import type { SkImage, SkPicture } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { PixelRatio } from 'react-native';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { useTheme } from '@/contexts/ThemeContext';
import type { Chart } from '@/domain/chart/chart';
import { clampNumber } from '@/domain/clampNumber';
import type { TrackerLayout } from '@/domain/tracking/trackerLayout';
import { useLabelFont } from '@/hooks/useLabelFont';
import { usePicture } from '@/hooks/usePicture';
import { useSkiaDisposal } from '@/hooks/useSkiaDisposal';
import { createBitmapImage } from '@/rendering/chart/bitmapImage';
import { createChartBitmap } from '@/rendering/chart/chartBitmap';
import { drawTracker } from '@/rendering/tracker/drawTracker';
import { ROW_NUMBER_FONT_SIZE, type TrackerScene } from '@/rendering/tracker/trackerScene';

const SLIDE_DURATION_MS = 160;

interface TrackerPictureInput extends Pick<TrackerScene, 'grid' | 'size' | 'rowIndex' | 'highlightedRun'> {
  chart: Chart;
  layout: DerivedValue<TrackerLayout>;
}

export function useTrackerPicture({
  chart,
  grid,
  size,
  layout,
  rowIndex,
  highlightedRun,
}: TrackerPictureInput): DerivedValue<SkPicture> {
  const { colors } = useTheme();
  const labelFont = useLabelFont(ROW_NUMBER_FONT_SIZE);
  const pixelRatio = PixelRatio.get();
  const replaceImage = useSkiaDisposal();
  const chartImage = useSharedValue<SkImage | null>(null);
  const animatedRowIndex = useSharedValue(rowIndex);

  useEffect(() => {
    const image = createBitmapImage(createChartBitmap(chart));
    scheduleOnUI(() => {
      chartImage.set(image);
      replaceImage(image);
    });
  }, [chart, chartImage, replaceImage]);

  useEffect(() => {
    scheduleOnUI(() => {
      // A jump of any distance slides by one row.
      animatedRowIndex.set(clampNumber(animatedRowIndex.get(), rowIndex - 1, rowIndex + 1));
      animatedRowIndex.set(
        withTiming(rowIndex, { duration: SLIDE_DURATION_MS, easing: Easing.out(Easing.cubic) }),
      );
    });
  }, [animatedRowIndex, rowIndex]);

  const scene = useDerivedValue<TrackerScene | null>(() => {
    const image = chartImage.get();
    if (!image || size.width === 0) return null;
    const slideOffset = clampNumber(rowIndex - animatedRowIndex.get(), -1, 1);
    return {
      image,
      grid,
      size,
      layout: layout.get(),
      rowIndex,
      slideOffset,
      highlightedRun,
      labelFont,
      colors,
      pixelRatio,
    };
  });

  return usePicture(scene, drawTracker);
}
