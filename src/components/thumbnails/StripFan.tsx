import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { STRIP_HEIGHT_RATIO } from '@/domain/thumbnails/thumbnail';

interface StripFanProps {
  /** Each has a key, and fills one strip. */
  strips: readonly ReactElement[];
  stripWidth: number;
  /** The distance between the centers of adjacent strips. */
  pitch: number;
  stripStyle: ViewStyle;
}

const ANGLE_STEP_DEGREES = 7;
const ARC_DEPTH_RATIO = 0.22;

/** Spreads strips around its center. Rotated strips extend beyond its bounds. */
export function StripFan({ strips, stripWidth, pitch, stripStyle }: StripFanProps): ReactElement {
  const size = { width: stripWidth, height: stripWidth * STRIP_HEIGHT_RATIO };
  const centerIndex = (strips.length - 1) / 2;

  return (
    <View style={size}>
      {strips.map((strip, index) => {
        const centerOffset = index - centerIndex;
        const transform = [
          { translateX: centerOffset * pitch },
          { translateY: (Math.abs(centerOffset) - centerIndex) * stripWidth * ARC_DEPTH_RATIO },
          { rotate: `${centerOffset * ANGLE_STEP_DEGREES}deg` },
        ];
        return (
          <View
            key={strip.key}
            style={[styles.strip, { borderRadius: stripWidth / 10, transform }, stripStyle]}
          >
            {strip}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
