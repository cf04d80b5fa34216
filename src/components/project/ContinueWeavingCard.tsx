import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import Play from 'lucide-react-native/icons/play';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChartThumbnail } from '@/components/thumbnails/ChartThumbnail';
import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Touchable } from '@/components/ui/Touchable';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useTheme } from '@/contexts/ThemeContext';
import { getRowNumber } from '@/domain/chart/rowNumbers';
import { findLastWovenPosition, getProgressRatio } from '@/domain/tracking/progress';
import { useFocusedStore } from '@/hooks/useFocusedStore';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';

import { getCardTint } from './cardTint';

/** Opens the Tracker at the most recently woven chart. */
export function ContinueWeavingCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colorScheme, colors } = useTheme();
  const { libraryStore, trackerStore } = useRuntime();
  const library = useFocusedStore(libraryStore, (state) => state.library);
  const trackStates = useFocusedStore(trackerStore, (state) => state.trackStates);
  const position = useMemo(
    () => findLastWovenPosition(library, trackStates.values()),
    [library, trackStates],
  );
  if (!position) return null;

  const { project, summary, rowIndex } = position;
  const showsChartName = summary.name !== project.name;
  const tint = getCardTint(summary.accentHex, colorScheme);
  const rowText = t('tracker.rowOf', {
    rowNumber: getRowNumber(summary, rowIndex),
    rowCount: summary.height,
  });

  return (
    <Touchable
      aria-label={t('tracker.continueCard.label', {
        projectName: project.name,
        chartName: summary.name,
        rowText,
      })}
      onPress={() => navigation.navigate('Tracker', { projectId: project.id, chartId: summary.id })}
    >
      <LinearGradient
        colors={[tint.gradientStart, tint.gradientEnd]}
        start={[0, 0]}
        end={[1, 1]}
        style={[styles.card, { borderColor: tint.border }]}
      >
        <ChartThumbnail chartId={summary.id} width={57} />
        <View style={styles.text}>
          <AppText variant="caption" color="textMuted" isCompact>
            {t('tracker.continueCard.title')}
          </AppText>
          <AppText variant="heading" isCompact>
            {project.name}
          </AppText>
          <View style={styles.details}>
            {showsChartName && (
              <AppText variant="caption" color="textMuted" isCompact style={styles.chartName}>
                {summary.name}
              </AppText>
            )}
            <AppText variant="caption" color="textMuted" isCompact style={styles.rowText}>
              {showsChartName ? `· ${rowText}` : rowText}
            </AppText>
          </View>
          <ProgressBar
            label={t('tracker.project.progress', { name: summary.name })}
            ratio={getProgressRatio(summary, rowIndex)}
            fillColor={tint.progress}
            style={styles.progress}
          />
        </View>
        <View
          style={[styles.playBadge, { backgroundColor: colors.surfaceRaised, borderColor: colors.border }]}
        >
          <Play size={20} color={colors.textPrimary} />
        </View>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
  details: { flexDirection: 'row', gap: SPACING.xs },
  chartName: { flexShrink: 1 },
  rowText: { flexShrink: 0 },
  progress: { marginTop: 6 },
  playBadge: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.full,
  },
});
