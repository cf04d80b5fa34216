import { Picture } from '@shopify/react-native-skia';
import { useEffect, type ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import type { Chart } from '@/domain/chart/chart';
import { getBandPlacement, type BandFrame, type BandViewport } from '@/domain/woven/bandViewport';
import { createWovenBand } from '@/rendering/woven/wovenBand';

import { useBandPicture } from './useBandPicture';

interface BandPictureProps {
  chart: Chart;
  frame: BandFrame;
  viewport: DerivedValue<BandViewport>;
  bandIndex: number;
}

/** One of the bands of `frame`. It must be inside a Skia `Canvas`. */
export function BandPicture({ chart, frame, viewport, bandIndex }: BandPictureProps): ReactElement {
  const placement = useDerivedValue(() => getBandPlacement(frame, viewport.get(), bandIndex));
  const { picture, setBand } = useBandPicture(placement);

  useEffect(() => setBand(createWovenBand(chart)), [setBand, chart]);

  return <Picture picture={picture} />;
}
