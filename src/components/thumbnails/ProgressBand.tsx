import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { clampNumber } from '@/domain/clampNumber';
import type { ChartSummary } from '@/domain/library/library';
import { TILE_HEIGHT_RATIO } from '@/domain/thumbnails/thumbnail';
import { RADIUS } from '@/theme/layout';

import { ChartOverview } from './ChartOverview';

interface ProgressBandProps {
  summary: ChartSummary;
  rowIndex: number;
  coverWidth: number;
}

const BAND_WIDTH_RATIO = 0.46;
const LINE_WIDTH_RATIO = 0.72;
const LINE_HEIGHT = 4;

/** A chart down the middle of a cover, with a line at the current row and the unwoven rows faded. */
export function ProgressBand({ summary, rowIndex, coverWidth }: ProgressBandProps): ReactElement {
  const { colors } = useTheme();
  const height = coverWidth * TILE_HEIGHT_RATIO;
  const rowY = clampNumber(((rowIndex + 0.5) / summary.height) * height, LINE_HEIGHT, height - LINE_HEIGHT);
  const unwovenFrame =
    summary.rowDirection === 'topDown' ? { top: rowY, height: height - rowY } : { top: 0, height: rowY };
  const lineFrame = { top: rowY - LINE_HEIGHT / 2, width: coverWidth * LINE_WIDTH_RATIO };

  return (
    <>
      <ChartOverview chartId={summary.id} width={coverWidth * BAND_WIDTH_RATIO} height={height} />
      <View style={[styles.unwovenRows, unwovenFrame, { backgroundColor: colors.accentSurface }]} />
      <View testID="progress-line" style={[styles.line, lineFrame, { backgroundColor: colors.accent }]} />
    </>
  );
}

const styles = StyleSheet.create({
  unwovenRows: { position: 'absolute', left: 0, right: 0, opacity: 0.62 },
  line: { position: 'absolute', height: LINE_HEIGHT, borderRadius: RADIUS.full },
});
