import type { CellPosition, ChartSize } from '@/domain/chart/chart';
import { clipRegion, type Selection } from '@/domain/chart/selection';

/** Returns the cells that a copy of `source` at `position` covers, or null if it is outside the chart. */
export function getPasteRegion(size: ChartSize, source: Selection, position: CellPosition): Selection | null {
  return clipRegion({ ...position, rowCount: source.rowCount, columnCount: source.columnCount }, size);
}

export function countClippedCells(size: ChartSize, source: Selection, position: CellPosition): number {
  const pasteRegion = getPasteRegion(size, source, position);
  const pastedCellCount = pasteRegion ? pasteRegion.rowCount * pasteRegion.columnCount : 0;
  return source.rowCount * source.columnCount - pastedCellCount;
}

/** Returns the first position adjacent to `source` at which a copy is not clipped, else one over it. */
export function getInitialPastePosition(size: ChartSize, source: Selection): CellPosition {
  const { rowIndex, columnIndex, rowCount, columnCount } = source;
  const adjacentPositions = [
    { rowIndex: rowIndex + rowCount, columnIndex },
    { rowIndex: rowIndex - rowCount, columnIndex },
    { rowIndex, columnIndex: columnIndex + columnCount },
    { rowIndex, columnIndex: columnIndex - columnCount },
  ];
  const adjacentPosition = adjacentPositions.find(
    (position) => countClippedCells(size, source, position) === 0,
  );
  return adjacentPosition ?? { rowIndex: Math.min(rowIndex, size.height - rowCount), columnIndex };
}
