import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import {
  clampBandViewport,
  INITIAL_BAND_VIEWPORT,
  panBandViewport,
  setBandZoom,
  zoomBandViewport,
  type BandFrame,
  type BandViewport,
} from '@/domain/woven/bandViewport';

const DOUBLE_TAP_ZOOM = 3;
const ZOOM_TIMING = { duration: 220 };

interface BandViewportControl {
  viewport: DerivedValue<BandViewport>;
  /** Pan with momentum, pinch, and double tap. */
  gesture: ComposedGesture;
  animateZoom: (zoom: number) => void;
}

/** Gestures call this too: pan and pinch can both fire before a derived value has updated. */
function readViewport(
  frame: BandFrame,
  { x, y, zoom }: Record<keyof BandViewport, SharedValue<number>>,
): BandViewport {
  'worklet';
  return clampBandViewport(frame, { x: x.get(), y: y.get(), zoom: zoom.get() });
}

export function useBandViewport(frame: BandFrame): BandViewportControl {
  const x = useSharedValue(INITIAL_BAND_VIEWPORT.x);
  const y = useSharedValue(INITIAL_BAND_VIEWPORT.y);
  const zoom = useSharedValue(INITIAL_BAND_VIEWPORT.zoom);
  const values = { x, y, zoom };
  const viewport = useDerivedValue(() => readViewport(frame, values));

  const setViewport = (target: BandViewport): void => {
    'worklet';
    x.set(target.x);
    y.set(target.y);
    zoom.set(target.zoom);
  };

  const animateViewport = (target: BandViewport): void => {
    'worklet';
    x.set(withTiming(target.x, ZOOM_TIMING));
    y.set(withTiming(target.y, ZOOM_TIMING));
    zoom.set(withTiming(target.zoom, ZOOM_TIMING));
  };

  const pan = Gesture.Pan()
    .withTestId('band-pan')
    .averageTouches(true)
    .onTouchesDown(() => cancelAnimation(y))
    .onChange(({ changeX, changeY }) =>
      setViewport(panBandViewport(frame, readViewport(frame, values), { x: changeX, y: changeY })),
    )
    .onEnd(({ velocityY }) => {
      // withDecay stops below 1 unit per second, so the velocity stays in points and the factor converts it.
      const velocityFactor = 1 / (frame.bandWidth * readViewport(frame, values).zoom);
      y.set(withDecay({ velocity: -velocityY, velocityFactor }));
    });

  const pinch = Gesture.Pinch()
    .withTestId('band-pinch')
    .onChange(({ scaleChange, focalX, focalY }) =>
      setViewport(
        zoomBandViewport(frame, readViewport(frame, values), scaleChange, { x: focalX, y: focalY }),
      ),
    );

  const doubleTap = Gesture.Tap()
    .withTestId('band-double-tap')
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart((event) => {
      const currentViewport = readViewport(frame, values);
      const targetZoom = currentViewport.zoom > 1 ? 1 : DOUBLE_TAP_ZOOM;
      animateViewport(zoomBandViewport(frame, currentViewport, targetZoom / currentViewport.zoom, event));
    });

  return {
    viewport,
    gesture: Gesture.Simultaneous(pan, pinch, doubleTap),
    animateZoom: (targetZoom) => animateViewport(setBandZoom(frame, readViewport(frame, values), targetZoom)),
  };
}
