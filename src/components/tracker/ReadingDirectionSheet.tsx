import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { updateChartOptions } from '@/actions/storage/charts';
import { CheckIndicator } from '@/components/ui/CheckIndicator';
import { MenuItem } from '@/components/ui/MenuItem';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/showToast';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { RowDirection } from '@/domain/chart/chart';
import { findChartSummary } from '@/domain/library/library';
import { reportError } from '@/services/reportError';

const DIRECTION_OPTIONS = [
  { rowDirection: 'topDown', icon: ArrowDown },
  { rowDirection: 'bottomUp', icon: ArrowUp },
] as const;

export function ReadingDirectionSheet({ chartId }: { chartId: string }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const currentDirection = useStore(
    runtime.libraryStore,
    ({ library }) => findChartSummary(library, chartId)?.rowDirection,
  );

  async function selectDirection(rowDirection: RowDirection): Promise<void> {
    if (rowDirection === currentDirection) return;
    try {
      await updateChartOptions(runtime, chartId, { rowDirection });
    } catch (error) {
      reportError(runtime.services, error);
      showToast({
        tone: 'danger',
        title: t('tracker.direction.error'),
        message: t('common.chartError.message'),
      });
    }
  }

  return (
    <Sheet layout="menu" title={t('tracker.direction.title')} subtitle={t('tracker.direction.subtitle')}>
      <View role="radiogroup" aria-label={t('tracker.direction.title')}>
        {DIRECTION_OPTIONS.map(({ rowDirection, icon }) => (
          <MenuItem
            key={rowDirection}
            role="radio"
            aria-checked={rowDirection === currentDirection}
            icon={icon}
            label={t(`tracker.direction.${rowDirection}`)}
            description={t(`tracker.direction.${rowDirection}Description`)}
            trailing={<CheckIndicator isChecked={rowDirection === currentDirection} />}
            onPress={() => selectDirection(rowDirection)}
          />
        ))}
      </View>
    </Sheet>
  );
}
