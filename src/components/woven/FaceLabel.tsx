import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/contexts/ThemeContext';
import { getBandLabelX, type BandFrame, type BandViewport } from '@/domain/woven/bandViewport';
import { RADIUS, SHADOWS, SPACING } from '@/theme/layout';

interface FaceLabelProps {
  label: string;
  frame: BandFrame;
  viewport: DerivedValue<BandViewport>;
  bandIndex: number;
}

const LABEL_WIDTH = 64;

/** Names a band, and follows it as it moves sideways. */
export function FaceLabel({ label, frame, viewport, bandIndex }: FaceLabelProps): ReactElement {
  const { colors } = useTheme();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getBandLabelX(frame, viewport.get(), bandIndex, LABEL_WIDTH) }],
  }));

  return (
    <Animated.View
      style={[
        styles.label,
        { backgroundColor: colors.surfaceRaised, borderColor: colors.switchTrack },
        positionStyle,
      ]}
    >
      <AppText variant="caption" isCompact>
        {label}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: SPACING.md,
    left: 0,
    width: LABEL_WIDTH,
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.full,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'none',
  },
});
