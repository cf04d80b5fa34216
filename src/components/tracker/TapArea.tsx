import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, type GestureResponderEvent, type StyleProp, type ViewStyle } from 'react-native';

import { getDistance, type Point } from '@/domain/canvas/geometry';

const MAX_TAP_DISTANCE = 24;

interface TapAreaProps extends PropsWithChildren {
  /** Undefined while tap-anywhere is off. */
  onTap: (() => void) | undefined;
  style?: StyleProp<ViewStyle>;
}

function getPagePoint({ nativeEvent }: GestureResponderEvent): Point {
  return { x: nativeEvent.pageX, y: nativeEvent.pageY };
}

/**
 * A region that tap-anywhere covers. The responder system grants a touch to one view, so neither an
 * enabled control inside it nor a second finger on another region adds a tap. A disabled control would
 * pass its touches on to the region, and must stay outside.
 */
export function TapArea({ onTap, style, children }: TapAreaProps): ReactElement {
  const startPoint = useRef<Point | null>(null);

  function handlePress(event: GestureResponderEvent): void {
    const isDrag =
      startPoint.current !== null && getDistance(startPoint.current, getPagePoint(event)) > MAX_TAP_DISTANCE;
    startPoint.current = null;
    if (!isDrag) onTap?.();
  }

  return (
    <Pressable
      accessible={false}
      focusable={false}
      tabIndex={-1}
      android_disableSound
      onPressIn={(event) => (startPoint.current = getPagePoint(event))}
      onPress={handlePress}
      style={style}
    >
      {children}
    </Pressable>
  );
}
