import { useEffect, useState } from 'react';

import type { OpenChart } from '@/actions/editor/editorSession';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useCloseSheet } from '@/contexts/SheetContext';

/**
 * Returns the Editor's chart as it was when the calling sheet opened. The sheet closes if that chart is
 * replaced, so it cannot commit an edit of outdated contents.
 */
export function useChartSnapshot(): OpenChart {
  const { editorStore } = useRuntime();
  const closeSheet = useCloseSheet();
  const [{ chartId, chart }] = useState(editorStore.getState);

  useEffect(
    () =>
      editorStore.subscribe((state, previousState) => {
        if (state.chart !== previousState.chart) closeSheet();
      }),
    [editorStore, closeSheet],
  );

  if (chartId === null || chart === null) throw new Error('editorStore has no open chart');
  return { chartId, chart };
}
