import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { loadChart } from '@/actions/storage/charts';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { Chart } from '@/domain/chart/chart';
import { findChartSummary } from '@/domain/library/library';
import { reportError } from '@/services/reportError';

type ChartLoadState = { status: 'loading' } | { status: 'failed' } | { status: 'ready'; chart: Chart };

const LOADING_STATE: ChartLoadState = { status: 'loading' };
const FAILED_STATE: ChartLoadState = { status: 'failed' };

/**
 * Loads a chart's contents, and again after each save. The previous contents stay until the next arrive.
 * A null `chartId` stays `loading`.
 */
export function useChart(chartId: string | null): ChartLoadState {
  const runtime = useRuntime();
  const revision = useStore(runtime.libraryStore, ({ library }) =>
    chartId === null ? undefined : findChartSummary(library, chartId)?.revision,
  );
  const [result, setResult] = useState<{ chartId: string; state: ChartLoadState }>();

  useEffect(() => {
    if (chartId === null || revision === undefined) return;
    let isCurrent = true;
    loadChart(runtime, chartId).then(
      (chart) => {
        if (isCurrent) setResult({ chartId, state: { status: 'ready', chart } });
      },
      (error: unknown) => {
        if (!isCurrent) return;
        reportError(runtime.services, error);
        setResult({ chartId, state: FAILED_STATE });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [runtime, chartId, revision]);

  if (chartId !== null && revision === undefined) return FAILED_STATE;
  return result?.chartId === chartId ? result.state : LOADING_STATE;
}
