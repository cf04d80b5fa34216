import type { ReactElement } from 'react';

import type { WeaveType } from '@/domain/chart/chart';

import { getSampleChart } from './sampleCharts';
import { useRenderedImage } from './useRenderedImage';
import { WovenImage } from './WovenImage';

export function SampleStrip({ weaveType }: { weaveType: WeaveType }): ReactElement {
  const image = useRenderedImage(getSampleChart(weaveType), 'strip');

  return <WovenImage testID="sample-strip" image={image} />;
}
