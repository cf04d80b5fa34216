import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Invisible. On Android, Gesture Handler passes a touch through any view that has no background. */
export const TOUCH_BLOCKING_COLOR = '#00000001';

const DOUBLE_TAP_INTERVAL_MS = 250;

/** Covers its parent briefly after it mounts, so that the second tap of a double tap has no effect. */
export function TouchBlocker(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive ? <View testID="touchBlocker" style={styles.blocker} /> : null;
}

const styles = StyleSheet.create({
  blocker: { position: 'absolute', inset: 0, zIndex: 10, backgroundColor: TOUCH_BLOCKING_COLOR },
});
