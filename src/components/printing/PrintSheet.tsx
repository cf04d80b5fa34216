import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';
import { useChart } from '@/hooks/useChart';
import { useChartDetails } from '@/hooks/useChartDetails';

import { PrintForm } from './PrintForm';

export function PrintSheet({ chartId }: { chartId: string }): ReactElement {
  const { t } = useTranslation();
  const details = useChartDetails(chartId);
  const loadState = useChart(chartId);

  if (details && loadState.status === 'ready')
    return <PrintForm name={details.name} chart={loadState.chart} />;

  return (
    <Sheet title={t('weaving.print.title')}>
      {loadState.status === 'loading' ? (
        <View accessible role="progressbar" aria-label={t('common.loading')}>
          <Skeleton style={styles.skeleton} />
        </View>
      ) : (
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title={t('common.chartError.title')}
          message={t('common.chartError.message')}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  skeleton: { height: 196 },
});
