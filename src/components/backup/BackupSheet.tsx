import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { exportBackup, getBackupContents, type BackupFile } from '@/actions/backup/exportBackup';
import { useFileSharing } from '@/components/sharing/useFileSharing';
import { describeProblem } from '@/components/storage/describeProblem';
import { FailureBanner } from '@/components/storage/FailureBanner';
import { TaskProgress } from '@/components/storage/TaskProgress';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useLongTask } from '@/hooks/useLongTask';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { BackupCovers } from './BackupCovers';
import { BackupResult } from './BackupResult';
import { ItemCounts } from './ItemCounts';

/** Backs up `itemIds`, or the whole library if it is omitted. */
export function BackupSheet({ itemIds }: { itemIds?: readonly string[] }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const shareFile = useFileSharing();
  const windowLayout = useWindowLayout();
  const [contents] = useState(() => getBackupContents(runtime, itemIds));
  const { state, startTask, abortTask } = useLongTask<BackupFile>();
  const title = itemIds ? t('backup.title') : t('backup.titleAll');
  const { library } = state.status === 'done' ? state.result.contents : contents;
  const hasWarning =
    state.status === 'failed' || (state.status === 'done' && state.result.skippedCharts.length > 0);

  async function createBackup(): Promise<void> {
    const file = await startTask((options) => exportBackup(runtime, contents, options));
    // The system share sheet would cover the list of skipped charts.
    if (file?.skippedCharts.length === 0) await shareFile(file);
  }

  function renderFooter(): ReactElement {
    if (state.status === 'running') {
      return <TaskProgress label={t('backup.creating')} progress={state.progress} onCancel={abortTask} />;
    }
    if (state.status === 'done') {
      // A Close button here would take the second tap of a double tap on Create backup.
      return <Button label={t('backup.share')} onPress={() => void shareFile(state.result)} />;
    }
    return <Button label={t('backup.create')} onPress={() => void createBackup()} />;
  }

  return (
    <Sheet
      title={title}
      footer={renderFooter()}
      onDismissRequest={state.status === 'running' ? abortTask : undefined}
    >
      {windowLayout !== 'phoneLandscape' && !hasWarning && <BackupCovers library={library} />}
      {(state.status === 'idle' || state.status === 'running') && (
        <AppText color="textMuted">{t('backup.description')}</AppText>
      )}
      {state.status === 'done' && <BackupResult file={state.result} />}
      {state.status === 'failed' && (
        <FailureBanner
          title={t('backup.failed.title')}
          message={state.problem ? describeProblem(t, state.problem) : t('backup.failed.message')}
        />
      )}
      <ItemCounts library={library} />
    </Sheet>
  );
}
