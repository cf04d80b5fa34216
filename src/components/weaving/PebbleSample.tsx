import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { useTheme } from '@/contexts/ThemeContext';
import type { Chart } from '@/domain/chart/chart';
import {
  createPebbleRows,
  CYCLE_ROW_NUMBERS,
  getCycleRowKind,
  type PebblePattern,
} from '@/domain/weaving/pebbleFill';
import { SPACING } from '@/theme/layout';

interface PebbleSampleProps {
  chart: Chart;
  pattern: PebblePattern;
}

const SAMPLE_COLUMN_COUNT = 12;

/** Shows one cycle of `pattern`, in the chart's row direction. */
export function PebbleSample({ chart, pattern }: PebbleSampleProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const pebbleRows = createPebbleRows(chart, pattern, SAMPLE_COLUMN_COUNT);

  return (
    <Section cardStyle={[styles.card, chart.rowDirection === 'bottomUp' && styles.reversed]}>
      {CYCLE_ROW_NUMBERS.map((rowNumber) => {
        const kind = getCycleRowKind(pattern, rowNumber);
        return (
          <View key={rowNumber} accessible style={styles.row}>
            <AppText variant="footnote" color="textMuted" isCompact style={styles.rowNumber}>
              {rowNumber}
            </AppText>
            <View style={styles.cells}>
              {Array.from({ length: SAMPLE_COLUMN_COUNT }, (_, columnIndex) => {
                const backgroundColor = kind ? chart.palette[pebbleRows[kind][columnIndex]].hex : undefined;
                return (
                  <View
                    key={columnIndex}
                    style={[
                      styles.cell,
                      { backgroundColor, borderColor: kind ? colors.outline : colors.border },
                    ]}
                  />
                );
              })}
            </View>
            <AppText
              variant="footnote"
              color={kind ? 'textPrimary' : 'textMuted'}
              isCompact
              style={styles.kind}
            >
              {t(`weaving.pebble.rowKinds.${kind ?? 'pickUp'}`)}
            </AppText>
          </View>
        );
      })}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: SPACING.md, paddingRight: 0 },
  reversed: { flexDirection: 'column-reverse' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  rowNumber: { width: 12, textAlign: 'center' },
  cells: { flex: 1, flexDirection: 'row', gap: 2 },
  cell: { flex: 1, height: 20, borderWidth: 1, borderRadius: 4 },
  kind: { width: 72 },
});
