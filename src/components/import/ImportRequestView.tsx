import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { readImportPreview, type ImportPreview } from '@/actions/import/readImportPreview';
import { TaskProgress } from '@/components/storage/TaskProgress';
import { Skeleton } from '@/components/ui/Skeleton';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { FormatProblem } from '@/domain/formats/formatError';
import { useLongTask } from '@/hooks/useLongTask';
import type { ImportRequest } from '@/stores/importStore';
import { RADIUS } from '@/theme/layout';

import { ImportForm, type ImportOutcome } from './ImportForm';
import { ImportLayout } from './ImportLayout';
import { ImportRefusal } from './ImportRefusal';

interface ImportRequestViewProps {
  /** Must not change while the component is mounted. */
  request: ImportRequest;
  onImported: (outcome: ImportOutcome) => void;
  onCancel: () => void;
}

const UNREADABLE_PROBLEM: FormatProblem = { type: 'unreadable' };

/** Reads the request's files, then shows their preview or why they are refused. */
export function ImportRequestView({
  request: { files },
  onImported,
  onCancel,
}: ImportRequestViewProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { state, startTask } = useLongTask<ImportPreview>();
  const sourceName =
    files.length === 1 ? files[0].name : t('storage.import.fileCount', { count: files.length });

  useEffect(() => {
    void startTask((options) => readImportPreview(runtime, files, options));
  }, [runtime, files, startTask]);

  if (files.length === 0) return <ImportRefusal files={[{ fileName: '', problem: UNREADABLE_PROBLEM }]} />;
  if (state.status === 'failed') {
    return <ImportRefusal files={[{ fileName: sourceName, problem: state.problem ?? UNREADABLE_PROBLEM }]} />;
  }
  if (state.status === 'done') {
    const { plan, charts } = state.result;
    if (plan.library.size === 0) return <ImportRefusal files={plan.rejectedFiles} />;
    return <ImportForm plan={plan} charts={charts} sourceName={sourceName} onImported={onImported} />;
  }

  const progress = state.status === 'running' ? state.progress : undefined;
  return (
    <ImportLayout
      subtitle={sourceName}
      fields={<Skeleton style={styles.destinationSkeleton} />}
      footer={<TaskProgress label={t('storage.import.reading')} progress={progress} onCancel={onCancel} />}
    >
      <Skeleton style={styles.previewSkeleton} />
    </ImportLayout>
  );
}

const styles = StyleSheet.create({
  previewSkeleton: { flex: 1, borderRadius: RADIUS.card },
  destinationSkeleton: { height: 64, borderRadius: RADIUS.card },
});
