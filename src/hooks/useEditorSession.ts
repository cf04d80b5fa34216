import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { closeChart, openChart } from '@/actions/editor/editorSession';
import { useRuntime } from '@/contexts/RuntimeContext';
import { reportError } from '@/services/reportError';

interface EditorSession {
  status: 'loading' | 'ready' | 'failed';
  reloadChart: () => void;
}

/**
 * Keeps `chartId` open in the editor store until the calling screen unmounts. The store holds one chart,
 * so a route to the Editor must pop to the mounted one instead of pushing a second.
 */
export function useEditorSession(chartId: string): EditorSession {
  const runtime = useRuntime();
  const isReady = useStore(runtime.editorStore, (state) => state.chartId === chartId && state.chart !== null);
  const [failedChartId, setFailedChartId] = useState<string | null>(null);

  const startLoading = useCallback(() => {
    openChart(runtime, chartId).catch((error: unknown) => {
      reportError(runtime.services, error);
      setFailedChartId(chartId);
    });
  }, [runtime, chartId]);

  useEffect(() => {
    startLoading();
    return () => closeChart(runtime);
  }, [runtime, startLoading]);

  function reloadChart(): void {
    setFailedChartId(null);
    startLoading();
  }

  if (isReady) return { status: 'ready', reloadChart };
  return { status: failedChartId === chartId ? 'failed' : 'loading', reloadChart };
}
