import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WeaveType } from '@/domain/chart/chart';

import { RenderedThumbnail } from './RenderedThumbnail';
import { getSampleChart } from './sampleCharts';

interface WeaveTypeSampleProps {
  weaveType: WeaveType;
  height: number;
}

export function WeaveTypeSample({ weaveType, height }: WeaveTypeSampleProps): ReactElement {
  return (
    <View style={[styles.sample, { height }]}>
      <RenderedThumbnail testID="weave-type-sample" chart={getSampleChart(weaveType)} kind="sample" />
    </View>
  );
}

const styles = StyleSheet.create({
  sample: { alignSelf: 'stretch', overflow: 'hidden', pointerEvents: 'none' },
});
