import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';

export function TrackerSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      <Skeleton style={styles.heading} />
      <Skeleton style={styles.options} />
      <Skeleton style={styles.chart} />
      <Skeleton style={styles.counts} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs },
  heading: { width: 190, height: 44 },
  options: { width: 250, height: 36 },
  chart: { height: '34%' },
  counts: { height: '16%' },
});
