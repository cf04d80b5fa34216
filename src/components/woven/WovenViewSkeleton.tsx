import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { useTheme } from '@/contexts/ThemeContext';

export function WovenViewSkeleton({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <>
      <ScreenHeader title={name} subtitle={t('common.loading')} />
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        style={[styles.viewer, { backgroundColor: colors.surface }]}
      >
        <Skeleton style={styles.band} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, alignItems: 'center' },
  band: { flex: 1, width: 200, borderRadius: 0 },
});
