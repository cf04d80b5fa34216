import dayjs from 'dayjs';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { importItems } from '@/actions/import/importItems';
import type { ImportPreview } from '@/actions/import/readImportPreview';
import { ItemCounts } from '@/components/backup/ItemCounts';
import { FailureBanner } from '@/components/storage/FailureBanner';
import { TaskProgress } from '@/components/storage/TaskProgress';
import { Button } from '@/components/ui/Button';
import { useRuntime } from '@/contexts/RuntimeContext';
import { findImportRefusal, getNumberedNames } from '@/domain/import/importedItems';
import { findFolder, MAX_FOLDER_DEPTH, type LibraryItem } from '@/domain/library/library';
import { useLongTask } from '@/hooks/useLongTask';

import { ChartDetails } from './ChartDetails';
import { ChartPreviewGrid } from './ChartPreviewGrid';
import { DestinationField } from './DestinationField';
import { ImportLayout } from './ImportLayout';
import { ImportRefusal } from './ImportRefusal';
import { RejectedFileList } from './RejectedFileList';

export interface ImportOutcome {
  folderId: string | null;
  /** Says what was imported. */
  message: string;
}

interface ImportFormProps extends ImportPreview {
  sourceName: string;
  onImported: (outcome: ImportOutcome) => void;
}

export function ImportForm({ plan, charts, sourceName, onImported }: ImportFormProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const library = useStore(runtime.libraryStore, (state) => state.library);
  const [chosenFolderId, setChosenFolderId] = useState(runtime.settingsStore.getState().lastFolderId);
  const { state, startTask, abortTask } = useLongTask<LibraryItem[]>();

  const folder = findFolder(library, chosenFolderId);
  const folderId = folder?.id ?? null;
  const isTooDeep = useMemo(
    () => findImportRefusal(library, plan, folderId) === 'tooDeep',
    [library, plan, folderId],
  );
  const numberedNames = useMemo(
    () => [...getNumberedNames(library, plan, folderId).values()],
    [library, plan, folderId],
  );
  const isBackup = plan.backupTimes.length > 0;
  const chartCount = plan.chartSources.length;
  const hasStarted = state.status === 'running' || state.status === 'done';

  async function startImport(): Promise<void> {
    const items = await startTask((options) => importItems(runtime, plan, folderId, options));
    if (!items) return;
    const message = isBackup
      ? t('storage.import.doneBackup')
      : t('storage.import.doneCharts', { count: chartCount, name: items[0].name });
    onImported({ folderId, message });
  }

  if (state.status === 'failed' && state.problem) {
    return <ImportRefusal files={[{ fileName: sourceName, problem: state.problem }]} />;
  }

  const fields = (
    <>
      {state.status === 'failed' && (
        <FailureBanner
          title={t('storage.import.failed.title')}
          message={t('storage.import.failed.message')}
        />
      )}
      <DestinationField
        folder={folder}
        numberedNames={numberedNames}
        disabled={hasStarted}
        onChange={setChosenFolderId}
      />
      {isTooDeep && (
        <FailureBanner
          title={t('library.refusals.tooDeep.title', { max: MAX_FOLDER_DEPTH })}
          message={t('library.refusals.tooDeep.message')}
        />
      )}
    </>
  );
  const confirmLabel = isBackup
    ? t('storage.import.confirmBackup')
    : t('storage.import.confirmCharts', { count: chartCount });
  const footer =
    state.status === 'running' ? (
      <TaskProgress label={t('storage.import.importing')} progress={state.progress} onCancel={abortTask} />
    ) : (
      <Button label={confirmLabel} disabled={isTooDeep || hasStarted} onPress={() => void startImport()} />
    );
  const subtitle =
    plan.backupTimes.length === 1
      ? t('storage.import.backupDate', { date: dayjs(plan.backupTimes[0]).format('MMM D, YYYY') })
      : sourceName;

  return (
    <ImportLayout subtitle={subtitle} fields={fields} footer={footer}>
      {plan.rejectedFiles.length > 0 && <RejectedFileList files={plan.rejectedFiles} />}
      {isBackup && <ItemCounts library={plan.library} />}
      {chartCount === 1 ? (
        <ChartDetails {...charts[0]} />
      ) : (
        <ChartPreviewGrid
          title={isBackup ? undefined : t('storage.import.readyCharts', { count: chartCount })}
          charts={charts}
          totalCount={chartCount}
        />
      )}
    </ImportLayout>
  );
}
