import { useCallback, useState } from 'react';

import type { ColorRun } from '@/domain/tracking/colorRuns';

interface RunHighlight {
  selectedRun: ColorRun | null;
  /** Its identity is stable, so that it does not invalidate memoized chips. */
  toggleRun: (runIndex: number) => void;
}

/** Selects at most one of `runs`, until `runs` changes. */
export function useRunHighlight(runs: readonly ColorRun[]): RunHighlight {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [previousRuns, setPreviousRuns] = useState(runs);
  if (runs !== previousRuns) {
    setPreviousRuns(runs);
    setSelectedIndex(null);
  }

  const toggleRun = useCallback(
    (runIndex: number) => setSelectedIndex((currentIndex) => (currentIndex === runIndex ? null : runIndex)),
    [],
  );
  return { selectedRun: selectedIndex === null ? null : runs[selectedIndex], toggleRun };
}
