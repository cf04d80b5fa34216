import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { MAX_SHEET_WIDTH, SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { MAX_CONTROL_FONT_SCALE } from '@/theme/typography';

interface ImportLayoutProps extends PropsWithChildren {
  subtitle?: string;
  /** Shown above `footer`. With large text it scrolls with the content instead. */
  fields?: ReactNode;
  /** Stays visible under the content, or beside it on a phone in landscape. */
  footer?: ReactNode;
}

export function ImportLayout({ subtitle, fields, footer, children }: ImportLayoutProps): ReactElement {
  const { t } = useTranslation();
  const isLandscape = useWindowLayout() === 'phoneLandscape';
  const hasLargeText = useWindowDimensions().fontScale > MAX_CONTROL_FONT_SCALE;
  const bottomInsetStyle = { paddingBottom: Math.max(useSafeAreaInsets().bottom, SPACING.lg) };

  return (
    <Screen>
      <ScreenHeader title={t('storage.import.title')} subtitle={subtitle || undefined} />
      <View style={isLandscape ? styles.row : styles.column}>
        <ScrollView
          style={styles.body}
          contentContainerStyle={[styles.content, (isLandscape || footer === undefined) && bottomInsetStyle]}
        >
          {hasLargeText && fields}
          {children}
        </ScrollView>
        {footer !== undefined && (
          <View style={[styles.footer, isLandscape && styles.sideFooter, bottomInsetStyle]}>
            {!hasLargeText && fields}
            {footer}
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  column: { flex: 1, width: '100%', maxWidth: MAX_SHEET_WIDTH, alignSelf: 'center' },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
  footer: {
    justifyContent: 'flex-end',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
  },
  sideFooter: { width: '42%', paddingLeft: 0 },
});
