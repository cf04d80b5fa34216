import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeProblem, getProblemTitle } from '@/components/storage/describeProblem';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { RejectedFile } from '@/domain/import/importPlan';
import { useFileImport } from '@/hooks/useFileImport';

import { ImportLayout } from './ImportLayout';
import { RejectedFileList } from './RejectedFileList';

/** The Import screen when nothing can be imported. `files` is not empty. */
export function ImportRefusal({ files }: { files: readonly RejectedFile[] }): ReactElement {
  const { t } = useTranslation();
  const importFiles = useFileImport();
  const pickButton = <Button label={t('storage.import.chooseAnother')} onPress={importFiles} />;

  if (files.length > 1) {
    return (
      <ImportLayout footer={pickButton}>
        <RejectedFileList files={files} />
      </ImportLayout>
    );
  }

  const [{ fileName, problem }] = files;
  return (
    <ImportLayout subtitle={fileName}>
      <EmptyState
        icon={FileX}
        tone="danger"
        title={getProblemTitle(t, problem)}
        message={describeProblem(t, problem)}
      >
        {pickButton}
      </EmptyState>
    </ImportLayout>
  );
}
