import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { ChartSummary } from '@/domain/library/library';

import { ChartThumbnail } from './ChartThumbnail';
import { CoverBadge } from './CoverBadge';

interface ChartCoverProps {
  summary: ChartSummary;
  width: number;
}

export function ChartCover({ summary, width }: ChartCoverProps): ReactElement {
  const { t } = useTranslation();
  const { libraryStore } = useRuntime();
  const isDamaged = useStore(libraryStore, ({ damagedChartIds }) => damagedChartIds.has(summary.id));

  return (
    <View style={{ width }}>
      <ChartThumbnail chartId={summary.id} width={width} />
      {isDamaged && (
        <CoverBadge icon={TriangleAlert} color="danger" label={t('woven.damaged')} coverWidth={width} />
      )}
      {summary.locked && !isDamaged && (
        <CoverBadge icon={Lock} label={t('woven.locked')} coverWidth={width} />
      )}
    </View>
  );
}
