import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SPACING } from '@/theme/layout';

const SECTION_HEIGHTS = [104, 280, 200];

export function WarpPlanSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.sections}>
      {SECTION_HEIGHTS.map((height) => (
        <Skeleton key={height} style={{ height }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.xl },
});
