import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { Figure } from '@/domain/weaving/warpPlanDisplay';
import { SPACING } from '@/theme/layout';

interface FigureGridProps {
  figures: readonly Figure[];
  columnCount: number;
}

export function FigureGrid({ figures, columnCount }: FigureGridProps): ReactElement {
  return (
    <View style={styles.grid}>
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.figure, { minWidth: `${Math.floor(100 / columnCount)}%` }]}
        >
          <AppText variant="count">{value}</AppText>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  figure: { paddingRight: SPACING.lg },
});
