import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { CellSide } from '@/domain/library/listGeometry';
import type { CellMetrics } from '@/hooks/library/useCellMetrics';
import { RADIUS } from '@/theme/layout';

const THICKNESS = 4;

/** Marks the gap on one side of its cell: vertical in the grid and horizontal in the list. */
export function InsertionLine({ side, metrics }: { side: CellSide; metrics: CellMetrics }): ReactElement {
  const { colors } = useTheme();
  const { layout, cellWidth, cellHeight, cellPadding, coverHeight } = metrics;
  const cellLength = layout === 'grid' ? cellWidth : cellHeight;
  const offset = (side === 'before' ? 0 : cellLength) - THICKNESS / 2;
  const frame =
    layout === 'grid'
      ? { left: offset, top: cellPadding, width: THICKNESS, height: coverHeight }
      : { top: offset, left: cellPadding, right: cellPadding, height: THICKNESS };

  return <View testID="insertionLine" style={[styles.line, frame, { backgroundColor: colors.accent }]} />;
}

const styles = StyleSheet.create({
  line: { position: 'absolute', borderRadius: RADIUS.full },
});
