import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import type { WindowLayout } from '@/hooks/useWindowLayout';
import { RADIUS, SCREEN_MARGIN, SPACING } from '@/theme/layout';

interface EditorSkeletonProps {
  chartName: string;
  layout: WindowLayout;
}

export function EditorSkeleton({ chartName, layout }: EditorSkeletonProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SCREEN_MARGIN);
  const isPhone = layout === 'phone';

  return (
    <Screen>
      <ScreenHeader title={chartName} />
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        style={[styles.body, !isPhone && styles.wideBody, { paddingBottom }]}
      >
        {isPhone && <Skeleton style={styles.actionRow} />}
        <Skeleton style={styles.chart} />
        <Skeleton style={toolbarStyles[layout]} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs },
  wideBody: { flexDirection: 'row' },
  actionRow: { width: '80%', height: 36, borderRadius: RADIUS.full },
  chart: { flex: 1 },
});

const toolbarStyles = StyleSheet.create({
  phone: { height: 106 },
  phoneLandscape: { width: 108 },
  tablet: { width: 308 },
});
