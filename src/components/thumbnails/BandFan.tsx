import { colord } from 'colord';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { WeaveType } from '@/domain/chart/chart';
import { STRIP_HEIGHT_RATIO } from '@/domain/thumbnails/thumbnail';
import { SHADOWS } from '@/theme/layout';

import { RenderedThumbnail } from './RenderedThumbnail';
import { getSampleChart } from './sampleCharts';
import { StripFan } from './StripFan';

const FAN_WEAVE_TYPES: readonly WeaveType[] = ['pebble', 'pickup', 'inkle'];
const MAX_STRIP_WIDTH = 68;
const STRIP_WIDTH_PER_WINDOW_HEIGHT = 0.078;

/** The empty library's picture: three bands that fade into the screen background. */
export function BandFan(): ReactElement {
  const { colors } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const stripWidth = Math.min(MAX_STRIP_WIDTH, Math.round(windowHeight * STRIP_WIDTH_PER_WINDOW_HEIGHT));
  const frame = {
    width: stripWidth * 4,
    height: Math.round(stripWidth * STRIP_HEIGHT_RATIO),
    paddingTop: stripWidth * 0.3,
  };

  return (
    <View style={[styles.picture, frame]}>
      <StripFan
        strips={FAN_WEAVE_TYPES.map((weaveType) => (
          <RenderedThumbnail
            key={weaveType}
            testID="sample-strip"
            chart={getSampleChart(weaveType)}
            kind="strip"
          />
        ))}
        stripWidth={stripWidth}
        pitch={stripWidth * 1.06}
        stripStyle={styles.strip}
      />
      <LinearGradient
        colors={[colord(colors.background).alpha(0).toHex(), colors.background]}
        locations={[0, 0.96]}
        style={styles.fade}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', overflow: 'hidden', pointerEvents: 'none' },
  strip: { boxShadow: SHADOWS.raised },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '40%' },
});
