import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { TYPOGRAPHY } from '@/theme/typography';

export type TitleVariant = 'title' | 'subtitle' | 'heading';

interface CollapsingTitleProps {
  title: string;
  /** The size before scrolling. `heading`, the collapsed size, also wraps to two lines. */
  variant: TitleVariant;
  scrollOffset: SharedValue<number>;
}

const COLLAPSE_DISTANCE = 56;

export function CollapsingTitle({ title, variant, scrollOffset }: CollapsingTitleProps): ReactElement {
  const collapsedScale = TYPOGRAPHY.heading.fontSize / TYPOGRAPHY[variant].fontSize;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: interpolate(scrollOffset.get(), [0, COLLAPSE_DISTANCE], [1, collapsedScale], 'clamp') },
    ],
  }));

  return (
    <Animated.View style={[styles.title, animatedStyle]}>
      <AppText role="heading" variant={variant} isCompact numberOfLines={variant === 'heading' ? 2 : 1}>
        {title}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, transformOrigin: 'left center' },
});
