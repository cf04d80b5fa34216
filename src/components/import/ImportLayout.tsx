import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '@/theme/layout';

interface ImportLayoutProps extends PropsWithChildren {
  subtitle?: string;
  /** Stays visible under the content, or beside it on a phone in landscape. */
  footer: ReactNode;
}

export function ImportLayout({ subtitle, footer, children }: ImportLayoutProps): ReactElement {
  const { t } = useTranslation();
  const isLandscape = useWindowLayout() === 'phoneLandscape';
  const bottomInsetStyle = { paddingBottom: Math.max(useSafeAreaInsets().bottom, SPACING.lg) };

  return (
    <Screen>
      <ScreenHeader title={t('storage.import.title')} subtitle={subtitle || undefined} />
      <View style={isLandscape ? styles.row : styles.column}>
        <ScrollView
          style={styles.body}
          contentContainerStyle={[styles.content, isLandscape && bottomInsetStyle]}
        >
          {children}
        </ScrollView>
        <ScrollView
          alwaysBounceVertical={false}
          style={isLandscape ? styles.sideFooter : styles.bottomFooter}
          contentContainerStyle={[styles.footerContent, bottomInsetStyle]}
        >
          {footer}
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
  sideFooter: { flexGrow: 0, width: '42%' },
  bottomFooter: { flexGrow: 0, maxHeight: '65%' },
  footerContent: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
  },
});
