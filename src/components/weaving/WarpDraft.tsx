import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { PaletteColor } from '@/domain/chart/chart';
import { getColorName } from '@/domain/chart/colorName';
import { getEvenPartSize, listNumbers, splitNumberRange } from '@/domain/chart/numberRanges';
import { getContrastHex } from '@/domain/colors/contrastHex';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { SPACING } from '@/theme/layout';

import { DraftLine, SHED_LABEL_WIDTH, SHED_OFFSET } from './DraftLine';

interface WarpDraftProps {
  palette: readonly PaletteColor[];
  warpEnds: readonly number[];
  shedLabels: readonly string[];
}

const COLLAPSED_LINE_COUNT = 6;
const DIGIT_WIDTH = 6;
const CELL_PADDING = 10;
const MAX_CELL_PITCH = 36;

export function WarpDraft({ palette, warpEnds, shedLabels }: WarpDraftProps): ReactElement {
  const { t } = useTranslation();
  const { size, onLayout } = useLayoutSize();
  const [isExpanded, setIsExpanded] = useState(false);
  const draftColors = palette.map((color) => ({
    hex: color.hex,
    textHex: getContrastHex(color.hex),
    colorName: getColorName(color),
  }));

  const cellsWidth = size.width - SHED_LABEL_WIDTH;
  const minCellPitch = Math.max(2, String(warpEnds.length).length) * DIGIT_WIDTH + CELL_PADDING;
  const cellsPerShed = getEvenPartSize(
    Math.ceil(warpEnds.length / 2),
    cellsWidth / minCellPitch - SHED_OFFSET,
  );
  const cellPitch = Math.min(cellsWidth / (cellsPerShed + SHED_OFFSET), MAX_CELL_PITCH);
  const lineRanges =
    size.width === 0
      ? []
      : splitNumberRange({ firstNumber: 1, lastNumber: warpEnds.length }, 2 * cellsPerShed);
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
          cellPitch={cellPitch}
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
