import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { RADIUS, SPACING } from '@/theme/layout';

import { ChartFigure, PREVIEW_HEIGHT, type ChartFigureProps } from './ChartFigure';

interface ChartComparisonProps {
  source: ChartFigureProps;
  result: ChartFigureProps;
}

/** A chart before and after an operation. */
export function ChartComparison({ source, result }: ChartComparisonProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.card, { borderColor: colors.border }]}>
      <ChartFigure {...source} />
      <View style={styles.arrow}>
        <ArrowRight size={22} color={colors.textMuted} />
      </View>
      <ChartFigure {...result} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: SPACING.md, borderWidth: 1, borderRadius: RADIUS.card },
  arrow: { height: PREVIEW_HEIGHT, justifyContent: 'center' },
});
