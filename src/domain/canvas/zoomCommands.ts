import type { Viewport } from './chartGrid';
import {
  clampViewport,
  getDefaultCellSize,
  getDefaultViewport,
  getFitCellSize,
  zoomViewport,
  type ViewportScene,
} from './viewport';

const ZOOM_STEP_RATIO = 1.5;

export type ZoomCommand = 'in' | 'out' | 'fit' | 'reset';

/** False for a chart that is whole at the default zoom, which has no other zoom to return to. */
export function isZoomedOutToFit(scene: ViewportScene, cellSize: number): boolean {
  'worklet';
  return cellSize <= getFitCellSize(scene) && cellSize < getDefaultCellSize(scene);
}

export function getZoomTarget(scene: ViewportScene, viewport: Viewport, command: ZoomCommand): Viewport {
  'worklet';
  const { x, y, width, height } = scene.layout.uncoveredArea;
  if (command === 'fit') return clampViewport(scene, { x, y, cellSize: getFitCellSize(scene) });
  if (command === 'reset') return getDefaultViewport(scene);

  const center = { x: x + width / 2, y: y + height / 2 };
  const scale = command === 'in' ? ZOOM_STEP_RATIO : 1 / ZOOM_STEP_RATIO;
  return zoomViewport(scene, viewport, viewport.cellSize * scale, center, center);
}
