import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartCanvas } from '@/components/canvas/ChartCanvas';
import { LineActionsSheet } from '@/components/chartTools/LineActionsSheet';
import { useOpenSheet } from '@/contexts/SheetContext';
import type { Axis, IndexRange } from '@/domain/chart/chart';
import { SPACING } from '@/theme/layout';

import { CanvasControls } from './CanvasControls';

interface CanvasAreaProps {
  isLocked: boolean;
  /** The height of the system area that overlaps the bottom of the canvas. */
  safeAreaInset: number;
}

/** Keeps the corner handle of a selection above the controls. */
const HANDLE_CLEARANCE = SPACING.md;

/** The chart and the controls over it. The chart can always be scrolled clear of them. */
export function CanvasArea({ isLocked, safeAreaInset }: CanvasAreaProps): ReactElement {
  const openSheet = useOpenSheet();
  // Only the height is state, so the first layout of the empty controls causes no render.
  const [controlsHeight, setControlsHeight] = useState(0);
  const controlsOffset = Math.max(safeAreaInset, SPACING.md);
  const bottomInset = controlsHeight > 0 ? controlsOffset + controlsHeight + HANDLE_CLEARANCE : safeAreaInset;

  const openLineActions = useCallback(
    (axis: Axis, range: IndexRange) => {
      if (!isLocked) openSheet(<LineActionsSheet axis={axis} range={range} />);
    },
    [isLocked, openSheet],
  );

  return (
    <View style={styles.area}>
      <ChartCanvas bottomInset={bottomInset} onHeaderPress={openLineActions} />
      <View
        onLayout={(event) => setControlsHeight(event.nativeEvent.layout.height)}
        style={[styles.controls, { bottom: controlsOffset }]}
      >
        {!isLocked && <CanvasControls />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  controls: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
