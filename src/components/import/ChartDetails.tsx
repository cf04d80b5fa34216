import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { joinDetails } from '@/components/library/itemText';
import { ChartPreview } from '@/components/thumbnails/ChartPreview';
import { AppText } from '@/components/ui/AppText';
import { Swatch } from '@/components/ui/Swatch';
import { useTheme } from '@/contexts/ThemeContext';
import { getColorName } from '@/domain/chart/colorName';
import { getDisplayedPaletteIndices } from '@/domain/chart/displayedColors';
import type { NamedChart } from '@/domain/formats/chartJson';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { RADIUS, SPACING } from '@/theme/layout';

const STACKED_PREVIEW_HEIGHT_RATIO = 0.27;
const INLINE_PREVIEW_WIDTH = 150;
const MAX_LARGE_NAME_LENGTH = 24;

/** The preview, name, size and colors of a single imported chart. */
export function ChartDetails({ name, chart }: NamedChart): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const windowHeight = useWindowDimensions().height;
  const isStacked = useWindowLayout() !== 'phoneLandscape';
  const previewWidth = isStacked
    ? Math.round(windowHeight * STACKED_PREVIEW_HEIGHT_RATIO)
    : INLINE_PREVIEW_WIDTH;
  const usedColors = useMemo(
    () => getDisplayedPaletteIndices(chart).map((index) => chart.palette[index]),
    [chart],
  );
  const details = [
    t('common.size', { width: chart.width, height: chart.height }),
    t(`common.weaveTypes.${chart.weaveType}`),
    t('storage.import.colorCount', { count: usedColors.length }),
  ];

  return (
    <View style={[styles.card, !isStacked && styles.inlineCard, { backgroundColor: colors.surface }]}>
      <ChartPreview chart={chart} width={previewWidth} />
      <View style={isStacked ? styles.stackedText : styles.inlineText}>
        <AppText
          role="heading"
          variant={isStacked && name.length <= MAX_LARGE_NAME_LENGTH ? 'subtitle' : 'heading'}
          style={isStacked && styles.centeredText}
        >
          {name}
        </AppText>
        <AppText color="textMuted" style={isStacked && styles.centeredText}>
          {joinDetails(details)}
        </AppText>
        <View
          accessible
          role="img"
          aria-label={usedColors.map(getColorName).join(', ')}
          style={[styles.swatches, isStacked && styles.centeredSwatches]}
        >
          {usedColors.map(({ hex }) => (
            <Swatch key={hex} hex={hex} size={26} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  inlineCard: { flexDirection: 'row' },
  stackedText: { alignSelf: 'stretch', gap: 2 },
  inlineText: { flex: 1, gap: 2 },
  centeredText: { textAlign: 'center' },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: SPACING.sm },
  centeredSwatches: { justifyContent: 'center' },
});
