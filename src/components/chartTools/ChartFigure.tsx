import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChartPreview } from '@/components/thumbnails/ChartPreview';
import { AppText } from '@/components/ui/AppText';
import { Skeleton } from '@/components/ui/Skeleton';
import { useTheme } from '@/contexts/ThemeContext';
import type { Chart } from '@/domain/chart/chart';
import { RADIUS, SPACING } from '@/theme/layout';

export interface ChartFigureProps {
  label: string;
  /** Undefined shows an empty frame. */
  chart: Chart | undefined;
  isLoading?: boolean;
}

const PREVIEW_WIDTH = 108;
export const PREVIEW_HEIGHT = 144;

/** A chart's woven preview above its label and size. */
export function ChartFigure({ label, chart, isLoading = false }: ChartFigureProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View accessible style={styles.figure}>
      <View style={styles.preview}>
        {chart && <ChartPreview chart={chart} width={PREVIEW_WIDTH} />}
        {isLoading && <Skeleton style={styles.fill} />}
        {!chart && !isLoading && (
          <View style={[styles.fill, styles.emptyFrame, { borderColor: colors.switchTrack }]}>
            <Grid3x3 size={26} color={colors.switchTrack} />
          </View>
        )}
      </View>
      <AppText variant="caption" weight="bold" numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
      {chart && (
        <AppText variant="caption" color="textMuted">
          {t('common.size', { width: chart.width, height: chart.height })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1, alignItems: 'center' },
  preview: { width: PREVIEW_WIDTH, height: PREVIEW_HEIGHT, marginBottom: SPACING.sm },
  fill: { flex: 1, borderRadius: RADIUS.medium },
  emptyFrame: { alignItems: 'center', justifyContent: 'center', borderWidth: 1.5, borderStyle: 'dashed' },
  label: { textAlign: 'center' },
});
