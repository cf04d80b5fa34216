import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createProject } from '@/actions/project/projects';
import { useRuntime } from '@/contexts/RuntimeContext';

import { NameSheet } from './NameSheet';

export function NewProjectSheet({ folderId }: { folderId: string | null }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();

  function handleSubmit(name: string): void {
    const project = createProject(runtime, { name, folderId, chartIds: [] });
    navigation.navigate('Project', { projectId: project.id });
  }

  return (
    <NameSheet
      title={t('library.add.project')}
      confirmLabel={t('library.add.createProject')}
      onSubmit={handleSubmit}
    />
  );
}
