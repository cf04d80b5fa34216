import type { CellPosition } from './chart';

/**
 * A rectangle whose top left cell is inside the chart. After a wrapping nudge `rowIndex + rowCount` can
 * exceed the chart's height, and the remaining rows continue from row index 0. Columns never wrap.
 */
export interface Selection extends CellPosition {
  readonly rowCount: number;
  readonly columnCount: number;
}
