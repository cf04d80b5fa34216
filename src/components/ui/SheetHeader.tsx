import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View, type Text } from 'react-native';

import { SHEET_ANIMATION_MS, SHEET_MARGIN, SPACING } from '@/theme/layout';
import { MAX_CONTROL_FONT_SCALE } from '@/theme/typography';

import { AppText } from './AppText';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** Shown before the title, such as a thumbnail. */
  headerLeading?: ReactNode;
  /** Shown after the title, such as small Cancel and Apply buttons. */
  headerTrailing?: ReactNode;
}

export function SheetHeader({
  title,
  subtitle,
  headerLeading,
  headerTrailing,
}: SheetHeaderProps): ReactElement {
  const titleRef = useRef<Text>(null);

  // The control that had the screen reader's focus is now hidden.
  useEffect(() => {
    const timer = setTimeout(() => {
      if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }, SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.header}>
      {headerLeading}
      <View style={styles.text}>
        <AppText
          ref={titleRef}
          role="heading"
          variant="heading"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {subtitle}
          </AppText>
        )}
      </View>
      {headerTrailing ? <View style={styles.trailing}>{headerTrailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SHEET_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  text: { flex: 1, gap: 2 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
