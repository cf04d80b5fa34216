import type { CanvasScene } from '@/domain/canvas/canvasScene';
import type { Viewport } from '@/domain/canvas/chartGrid';
import type { ThemeColors } from '@/theme/colors';

import type { ChartView } from './drawChart';
import type { LabelFont } from './labelFont';

/** Everything that one frame of the Editor's canvas is drawn from, except the cells. */
export interface EditorView extends ChartView {
  readonly scene: CanvasScene;
  /** Positions the selection. It differs from `viewport` only while a nudge is animating. */
  readonly selectionViewport: Viewport;
  readonly colors: ThemeColors;
  readonly labelFont: LabelFont | null;
}
