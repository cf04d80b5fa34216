import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartThumbnail } from '@/components/thumbnails/ChartThumbnail';
import { useTheme } from '@/contexts/ThemeContext';
import type { Library } from '@/domain/library/library';
import { getChartSummaries } from '@/domain/library/librarySnapshot';
import { RADIUS, SHADOWS, SPACING } from '@/theme/layout';

const MAX_COVER_COUNT = 5;
const COVER_WIDTH = 66;
const ROTATION_STEP_DEGREES = 6;

/** The first charts of a backup, overlapping along an arc. */
export function BackupCovers({ library }: { library: Library }): ReactElement {
  const { colors } = useTheme();
  const summaries = getChartSummaries(library).slice(0, MAX_COVER_COUNT);

  return (
    <View aria-hidden style={styles.row}>
      {summaries.map(({ id }, index) => {
        const centerOffset = index - (summaries.length - 1) / 2;
        const transform = [
          { translateY: 3 * centerOffset ** 2 },
          { rotate: `${centerOffset * ROTATION_STEP_DEGREES}deg` },
        ];
        return (
          <View key={id} style={[styles.cover, { backgroundColor: colors.surfaceRaised, transform }]}>
            <ChartThumbnail chartId={id} width={COVER_WIDTH} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', paddingBottom: SPACING.lg },
  cover: {
    marginHorizontal: -SPACING.sm,
    padding: 2,
    borderRadius: RADIUS.medium,
    boxShadow: SHADOWS.raised,
  },
});
