import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SHEET_MARGIN, SPACING } from '@/theme/layout';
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
  return (
    <View style={styles.header}>
      {headerLeading}
      <View style={styles.text}>
        <AppText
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
