import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { Chart } from '@/domain/chart/chart';
import { getColorName } from '@/domain/chart/colorName';
import { listNumbers, splitNumberRange } from '@/domain/chart/numberRanges';
import { getContrastHex } from '@/domain/colors/contrastHex';
import { getWarpEnds } from '@/domain/weaving/warpEnds';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { SPACING } from '@/theme/layout';

import { DraftLine, SHED_LABEL_WIDTH } from './DraftLine';

interface WarpDraftProps {
  chart: Chart;
  shedLabels: readonly string[];
}

const COLLAPSED_LINE_COUNT = 6;
const DIGIT_WIDTH = 6;
const CELL_PADDING = 10;

export function WarpDraft({ chart, shedLabels }: WarpDraftProps): ReactElement {
  const { t } = useTranslation();
  const { size, onLayout } = useLayoutSize();
  const [isExpanded, setIsExpanded] = useState(false);
  const warpEnds = getWarpEnds(chart);
  const draftColors = chart.palette.map((color) => ({
    hex: color.hex,
    textHex: getContrastHex(color.hex),
    colorName: getColorName(color),
  }));

  const cellsWidth = size.width - SHED_LABEL_WIDTH;
  const minCellPitch = Math.max(2, String(warpEnds.length).length) * DIGIT_WIDTH + CELL_PADDING;
  const cellsPerRow = Math.floor(cellsWidth / minCellPitch - 0.5);
  const lineRanges =
    cellsPerRow > 0 ? splitNumberRange({ firstNumber: 1, lastNumber: warpEnds.length }, 2 * cellsPerRow) : [];
  const visibleRanges = isExpanded ? lineRanges : lineRanges.slice(0, COLLAPSED_LINE_COUNT);

  return (
    <View onLayout={onLayout} style={styles.draft}>
      <AppText variant="caption" weight="medium" color="textMuted">
        {t('weaving.plan.draftHint')}
      </AppText>
      {visibleRanges.map((range) => (
        <DraftLine
          key={range.firstNumber}
          ends={listNumbers(range).map((endNumber) => ({
            endNumber,
            ...draftColors[warpEnds[endNumber - 1]],
          }))}
          shedLabels={shedLabels}
          cellPitch={cellsWidth / (cellsPerRow + 0.5)}
        />
      ))}
      {visibleRanges.length < lineRanges.length && (
        <Button
          label={t('weaving.plan.showAllThreads', { count: warpEnds.length })}
          variant="secondary"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  draft: { gap: SPACING.md },
});
