import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from '@/contexts/RuntimeContext';
import { findChartSummary, type ChartSummary } from '@/domain/library/library';

export type ChartDetails = Pick<ChartSummary, 'id' | 'name' | 'width' | 'height' | 'weaveType' | 'locked'>;

/** Returns the summary fields that a stroke leaves unchanged, so that saving one causes no render. */
export function useChartDetails(chartId: string): ChartDetails | undefined {
  return useStore(
    useRuntime().libraryStore,
    useShallow(({ library }) => {
      const summary = findChartSummary(library, chartId);
      if (!summary) return undefined;
      const { id, name, width, height, weaveType, locked } = summary;
      return { id, name, width, height, weaveType, locked };
    }),
  );
}
