import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDate } from '@/components/library/itemText';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { getRowNumber, type RowNumbering } from '@/domain/chart/rowNumbers';
import type { ChartSummary } from '@/domain/library/library';
import type { Tracker } from '@/hooks/tracker/useTracker';

interface TrackerStatusProps {
  tracker: Tracker;
  numbering: RowNumbering;
  nextChart: ChartSummary | undefined;
  onOpenChart: (chartId: string) => void;
}

/** Shows the current notice, or else the latest weaving session. A toast would cover the row number. */
export function TrackerStatus({
  tracker,
  numbering,
  nextChart,
  onOpenChart,
}: TrackerStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const { notice } = tracker;
  const { lastWovenAt, sessionStartRow } = tracker.session;

  if (notice?.type === 'endOfChart') {
    return (
      <Banner
        icon={Flag}
        tone="success"
        title={t('tracker.status.endOfChart')}
        message={nextChart && t('tracker.status.upNext', { name: nextChart.name })}
        isCompact
        action={
          nextChart && { label: t('tracker.status.nextChart'), onPress: () => onOpenChart(nextChart.id) }
        }
      />
    );
  }
  if (notice?.type === 'undo') {
    const undoAction = { label: t('common.undo'), onPress: () => tracker.controls.undoChange(notice.change) };
    return <Banner icon={CornerDownRight} message={notice.message} action={undoAction} isCompact />;
  }
  if (lastWovenAt === null || sessionStartRow === null) return null;

  return (
    <AppText variant="footnote" color="textMuted" isCompact numberOfLines={2} style={styles.session}>
      {t('tracker.status.session', {
        lastWoven: formatDate(t, lastWovenAt, 'wovenDates'),
        rowNumber: getRowNumber(numbering, sessionStartRow),
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  session: { textAlign: 'center' },
});
