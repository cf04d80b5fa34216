import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Progress } from '@/actions/storage/longTask';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/theme/layout';

interface TaskProgressProps {
  label: string;
  /** Undefined until the task first reports it. */
  progress: Progress | undefined;
  onCancel: () => void;
}

export function TaskProgress({ label, progress, onCancel }: TaskProgressProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <View style={styles.progress}>
        <View style={styles.labels}>
          <AppText variant="label">{label}</AppText>
          {progress && (
            <AppText variant="caption" color="textMuted" style={styles.count}>
              {t('storage.progress', { ...progress })}
            </AppText>
          )}
        </View>
        <ProgressBar label={label} ratio={progress ? progress.completedCount / progress.totalCount : 0} />
      </View>
      <Button label={t('common.cancel')} variant="secondary" size="small" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  progress: { flex: 1, gap: SPACING.sm },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
  count: { fontVariant: ['tabular-nums'] },
});
