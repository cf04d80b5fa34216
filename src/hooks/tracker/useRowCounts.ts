import { useMemo } from 'react';

import type { Chart } from '@/domain/chart/chart';
import { getColorName } from '@/domain/chart/colorName';
import { countColorRuns, type ColorRun, type CountDirection } from '@/domain/tracking/colorRuns';
import { getPebbleRowKind, type PebbleRowKind } from '@/domain/weaving/pebble';
import { useSetting } from '@/hooks/useSetting';

export interface RowCounts {
  /** In reading order. */
  runs: readonly ColorRun[];
  direction: CountDirection;
  /** Indexed by palette index. */
  colors: readonly { hex: string; name: string }[];
  pebbleRowKind: PebbleRowKind | null;
}

/** Returns the text that a screen reader speaks for a run, such as `3 red`. */
export function formatRun(run: ColorRun, colors: RowCounts['colors']): string {
  return `${run.length} ${colors[run.paletteIndex].name}`;
}

export function useRowCounts(chart: Chart, rowIndex: number): RowCounts {
  const [direction] = useSetting('countDirection');
  const colors = useMemo(
    () => chart.palette.map((color) => ({ hex: color.hex, name: getColorName(color) })),
    [chart.palette],
  );

  return useMemo(
    () => ({
      runs: countColorRuns(chart, rowIndex, direction),
      direction,
      colors,
      pebbleRowKind: getPebbleRowKind(chart, rowIndex),
    }),
    [chart, rowIndex, direction, colors],
  );
}
