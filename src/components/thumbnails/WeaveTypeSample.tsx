import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WeaveType } from '@/domain/chart/chart';

import { getSampleChart } from './sampleCharts';
import { useRenderedImage } from './useRenderedImage';
import { WovenImage } from './WovenImage';

interface WeaveTypeSampleProps {
  weaveType: WeaveType;
  height: number;
}

export function WeaveTypeSample({ weaveType, height }: WeaveTypeSampleProps): ReactElement {
  const image = useRenderedImage(getSampleChart(weaveType), 'sample');

  return (
    <View style={[styles.sample, { height }]}>
      <WovenImage testID="weave-type-sample" image={image} />
    </View>
  );
}

const styles = StyleSheet.create({
  sample: { alignSelf: 'stretch', overflow: 'hidden', pointerEvents: 'none' },
});
