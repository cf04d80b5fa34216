import { Canvas, Picture } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { useTheme } from '@/contexts/ThemeContext';
import { getLabelScale } from '@/domain/canvas/canvasLayout';
import { getUncommittedRegions, predictScene } from '@/domain/canvas/touch/pendingCommands';
import { getViewport, type CanvasState } from '@/hooks/canvas/useCanvasState';
import { useLabelFont } from '@/hooks/useLabelFont';
import { usePicture } from '@/hooks/usePicture';
import { drawCellLayer, drawOverlayLayer, type CellLayer } from '@/rendering/chart/drawEditorLayers';
import type { EditorView } from '@/rendering/chart/editorView';

interface CanvasLayersProps {
  state: CanvasState;
}

const LABEL_FONT_SIZE = 11;

/** The lines and headers have their own picture, which a stroke, its commit and its undo all reuse. */
export const CanvasLayers = memo(function CanvasLayers({ state }: CanvasLayersProps): ReactElement {
  const { colors } = useTheme();
  const { scale: pixelRatio, fontScale } = useWindowDimensions();
  const labelFont = useLabelFont(LABEL_FONT_SIZE * getLabelScale(fontScale));
  // A derived value depends on every shared value that it captures, so none captures `state` itself.
  const { publishedScene, pendingCommands, image, viewport, strokeRegions, nudgeOffset, nudgeProgress } =
    state;

  const scene = useDerivedValue(() => {
    const currentScene = publishedScene.get();
    return currentScene && predictScene(currentScene, pendingCommands.get());
  });

  const view = useDerivedValue((): EditorView | null => {
    const currentScene = scene.get();
    if (!currentScene) return null;
    const { x, y, cellSize } = getViewport(viewport);
    const nudgeScale = (1 - nudgeProgress.get()) * cellSize;
    return {
      scene: currentScene,
      grid: currentScene.grid,
      bounds: currentScene.layout.cellArea,
      viewport: { x, y, cellSize },
      selectionViewport: {
        x: x + nudgeOffset.get().x * nudgeScale,
        y: y + nudgeOffset.get().y * nudgeScale,
        cellSize,
      },
      pixelRatio,
      colors,
      labelFont,
    };
  });

  const uncommittedRegions = useDerivedValue(() =>
    getUncommittedRegions(pendingCommands.get(), strokeRegions.get()),
  );

  const cellLayer = useDerivedValue((): CellLayer | null => {
    const currentView = view.get();
    const currentImage = image.get();
    if (!currentView || !currentImage) return null;
    return { view: currentView, image: currentImage, strokeRegions: uncommittedRegions.get() ?? [] };
  });

  const cellPicture = usePicture(cellLayer, drawCellLayer);
  const overlayPicture = usePicture(view, drawOverlayLayer);

  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      <Picture picture={cellPicture} />
      <Picture picture={overlayPicture} />
    </Canvas>
  );
});

const styles = StyleSheet.create({
  canvas: { flex: 1 },
});
