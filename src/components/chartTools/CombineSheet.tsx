import { useNavigation } from '@react-navigation/native';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Rows2 from 'lucide-react-native/icons/rows-2';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addCombinedChart } from '@/actions/chartTools/addCombinedChart';
import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { showToast } from '@/components/ui/showToast';
import { useRuntime } from '@/contexts/RuntimeContext';
import { combineCharts, getPaddingRowCount, type CombineLayout } from '@/domain/combine/combineCharts';
import { getCombinedName } from '@/domain/combine/combinedName';
import { findChartSummary } from '@/domain/library/library';
import { useChart } from '@/hooks/useChart';
import { useChartSnapshot } from '@/hooks/useChartSnapshot';

import { catchRefusal } from './refusals';
import { ResultPreviewSheet } from './ResultPreviewSheet';
import { SecondChartRow } from './SecondChartRow';
import { useSubmitOperation } from './useSubmitOperation';

export function CombineSheet(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const submitOperation = useSubmitOperation();
  const { chartId, chart } = useChartSnapshot();
  // Following the store would renumber the previewed name once the result is added and the sheet closes.
  const [{ library }] = useState(runtime.libraryStore.getState);
  const [secondChartId, setSecondChartId] = useState<string | null>(null);
  const [selectedLayout, setSelectedLayout] = useState<CombineLayout | null>(null);

  const first = findChartSummary(library, chartId);
  const second = secondChartId === null ? undefined : findChartSummary(library, secondChartId);
  const hasDifferentWidth = second !== undefined && second.width !== chart.width;
  const layout = selectedLayout ?? (hasDifferentWidth ? 'sideBySide' : 'stackRows');

  const loadState = useChart(secondChartId);
  const secondChart = loadState.status === 'ready' ? loadState.chart : undefined;
  const outcome = useMemo(
    () => secondChart && catchRefusal(t, () => combineCharts(chart, secondChart, layout)),
    [t, chart, secondChart, layout],
  );
  const combinedChart = outcome?.value;
  const paddingRowCount = combinedChart && second ? getPaddingRowCount(chart, second, layout) : 0;

  function createCombinedChart(): void {
    if (!first || !second || !combinedChart) return;
    const { id, name } = addCombinedChart(runtime, first, second, combinedChart);
    navigation.navigate('Editor', { chartId: id });
    showToast({ title: t('chartTools.combine.done', { name }) });
  }

  return (
    <ResultPreviewSheet
      title={t('chartTools.combine.title')}
      subtitle={t('chartTools.combine.subtitle')}
      source={{ label: t('chartTools.combine.current'), chart }}
      result={{
        label: first && second ? getCombinedName(library, first, second) : t('chartTools.combine.result'),
        chart: combinedChart,
        isLoading: second !== undefined && loadState.status === 'loading',
      }}
      refusal={
        loadState.status === 'failed' ? t('common.chartError', { returnObjects: true }) : outcome?.refusal
      }
      confirmLabel={t('chartTools.combine.confirm')}
      onConfirm={() => submitOperation(createCombinedChart)}
    >
      <SecondChartRow summary={second} onSelect={setSecondChartId} />
      <SegmentedControl
        label={t('chartTools.combine.layout')}
        options={[
          { value: 'stackRows', label: t('chartTools.combine.stackRows'), icon: Rows2 },
          { value: 'sideBySide', label: t('chartTools.combine.sideBySide'), icon: Columns2 },
        ]}
        value={layout}
        onChange={setSelectedLayout}
      />
      {paddingRowCount > 0 && (
        <AppText variant="caption" weight="medium" color="textMuted">
          {t('chartTools.combine.padding', { count: paddingRowCount })}
        </AppText>
      )}
    </ResultPreviewSheet>
  );
}
