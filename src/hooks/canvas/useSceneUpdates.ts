import type { SkImage } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { watchCanvasScene, type SceneContent } from '@/actions/canvas/watchCanvasScene';
import { useRuntime } from '@/contexts/RuntimeContext';
import { getCanvasLayout, type CanvasFrame } from '@/domain/canvas/canvasLayout';
import type { CanvasScene } from '@/domain/canvas/canvasScene';
import {
  getNudgeOffset,
  getScrollTarget,
  isSceneResized,
  resizeViewport,
} from '@/domain/canvas/sceneTransition';
import { predictScene } from '@/domain/canvas/touch/pendingCommands';
import { getDefaultViewport } from '@/domain/canvas/viewport';
import { useSkiaDisposal } from '@/hooks/useSkiaDisposal';
import { createBitmapImage } from '@/rendering/chart/bitmapImage';

import {
  animateValue,
  animateViewport,
  getScene,
  getViewport,
  setViewport,
  type CanvasState,
} from './useCanvasState';

function startTransition(state: CanvasState, previous: CanvasScene, next: CanvasScene): void {
  'worklet';
  const { viewport } = state;
  if (isSceneResized(previous, next))
    setViewport(viewport, resizeViewport(previous, next, getViewport(viewport)));

  const scrollTarget = getScrollTarget(previous, next, getViewport(viewport));
  const isTouching = state.touchState.get().phase !== 'idle';
  if (scrollTarget && !isTouching) animateViewport(viewport, scrollTarget);

  const nudgeOffset = getNudgeOffset(previous, next);
  if (nudgeOffset) {
    state.nudgeOffset.set(nudgeOffset);
    state.nudgeProgress.set(0);
    animateValue(state.nudgeProgress, 1);
  }
}

function updateScene(state: CanvasState, content: SceneContent | null, frame: CanvasFrame | null): void {
  'worklet';
  if (!content || !frame) return;
  const previous = getScene(state);
  const scene = { ...content, layout: getCanvasLayout(frame, content.grid.height) };
  state.publishedScene.set(scene);
  if (previous) startTransition(state, previous, predictScene(scene, state.pendingCommands.get()));
  else setViewport(state.viewport, getDefaultViewport(scene));
}

/** Sends store changes to the UI thread without a React render. */
export function useSceneUpdates(state: CanvasState, frame: CanvasFrame | null): void {
  const runtime = useRuntime();
  const latestContent = useSharedValue<SceneContent | null>(null);
  const latestFrame = useSharedValue<CanvasFrame | null>(null);
  const replaceImage = useSkiaDisposal();

  useEffect(() => {
    function receiveImage(image: SkImage): void {
      'worklet';
      state.image.set(image);
      replaceImage(image);
    }

    function receiveContent(content: SceneContent): void {
      'worklet';
      latestContent.set(content);
      updateScene(state, content, latestFrame.get());
    }

    let sentContent: SceneContent | null = null;
    // Calls in one task reach the UI thread in one batch, so no frame mixes a new image with an old grid.
    return watchCanvasScene(runtime, (content, changedBitmap) => {
      if (changedBitmap) scheduleOnUI(receiveImage, createBitmapImage(changedBitmap));
      if (content !== sentContent) scheduleOnUI(receiveContent, content);
      sentContent = content;
    });
  }, [runtime, state, latestContent, latestFrame, replaceImage]);

  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      latestFrame.set(frame);
      updateScene(state, latestContent.get(), frame);
    });
  }, [state, latestContent, latestFrame, frame]);
}
