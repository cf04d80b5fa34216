import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';

export function EditorSkeleton({ chartName }: { chartName: string }): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SCREEN_MARGIN);

  return (
    <Screen>
      <ScreenHeader title={chartName} />
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        style={[styles.body, { paddingBottom }]}
      >
        <Skeleton style={styles.chart} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs },
  chart: { flex: 1 },
});
