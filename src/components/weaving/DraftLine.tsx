import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/contexts/ThemeContext';
import { SPACING } from '@/theme/layout';

interface DraftEnd {
  endNumber: number;
  hex: string;
  textHex: string;
  colorName: string;
}

interface DraftLineProps {
  /** Consecutive warp ends, starting with a heddled one. */
  ends: readonly DraftEnd[];
  shedLabels: readonly string[];
  /** The distance between neighboring cells of one shed. */
  cellPitch: number;
}

export const SHED_LABEL_WIDTH = 64;

/** In cells. Shifting the second shed makes the ends read in order from left to right. */
export const SHED_OFFSET = 0.5;

const CELL_GAP = 2;

export function DraftLine({ ends, shedLabels, cellPitch }: DraftLineProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const cellStyle = { width: cellPitch - CELL_GAP, borderColor: colors.outline };

  return (
    <View style={styles.line}>
      {shedLabels.slice(0, ends.length).map((shed, shedIndex) => {
        const shedEnds = ends.filter((_, endOffset) => endOffset % 2 === shedIndex);
        const colorNames = shedEnds.map(({ colorName }) => colorName).join(', ');
        return (
          <View
            key={shed}
            accessible
            role="group"
            aria-label={t('weaving.plan.draftRow', {
              shed,
              first: shedEnds[0].endNumber,
              colors: colorNames,
            })}
            style={styles.row}
          >
            <AppText
              variant="footnote"
              color="textMuted"
              isCompact
              style={{ width: SHED_LABEL_WIDTH + shedIndex * SHED_OFFSET * cellPitch }}
            >
              {shed}
            </AppText>
            {shedEnds.map(({ endNumber, hex, textHex }) => (
              <View key={endNumber} style={[styles.cell, cellStyle, { backgroundColor: hex }]}>
                <AppText
                  variant="footnote"
                  maxFontSizeMultiplier={1}
                  style={[styles.endNumber, { color: textHex }]}
                >
                  {endNumber}
                </AppText>
              </View>
            ))}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: CELL_GAP, marginTop: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: CELL_GAP },
  cell: { height: 30, alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderRadius: 6 },
  endNumber: { fontSize: 11, letterSpacing: -0.4 },
});
