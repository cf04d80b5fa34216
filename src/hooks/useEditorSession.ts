import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { closeChart, openChart } from '@/actions/editor/editorSession';
import { useRuntime } from '@/contexts/RuntimeContext';
import { reportError } from '@/services/reportError';

interface EditorSession {
  status: 'loading' | 'ready' | 'failed';
  reloadChart: () => void;
}

/** Keeps `chartId` open in the editor store until the calling screen unmounts. */
export function useEditorSession(chartId: string): EditorSession {
  const runtime = useRuntime();
  const { editorStore } = runtime;
  const isReady = useStore(editorStore, (state) => state.chartId === chartId && state.chart !== null);
  const [hasFailed, setHasFailed] = useState(false);

  const reloadChart = useCallback(() => {
    setHasFailed(false);
    openChart(runtime, chartId).catch((error: unknown) => {
      reportError(runtime.services, error);
      setHasFailed(true);
    });
  }, [runtime, chartId]);

  // Checked on every focus, because an Editor higher in the stack replaces the store's chart.
  useFocusEffect(
    useCallback(() => {
      if (editorStore.getState().chartId !== chartId) reloadChart();
    }, [editorStore, chartId, reloadChart]),
  );

  useEffect(
    () => () => {
      if (runtime.editorStore.getState().chartId === chartId) closeChart(runtime);
    },
    [runtime, chartId],
  );

  if (isReady) return { status: 'ready', reloadChart };
  return { status: hasFailed ? 'failed' : 'loading', reloadChart };
}
