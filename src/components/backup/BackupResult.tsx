import FileArchive from 'lucide-react-native/icons/file-archive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupFile } from '@/actions/backup/exportBackup';
import { Banner } from '@/components/ui/Banner';

export function BackupResult({ file }: { file: BackupFile }): ReactElement {
  const { t } = useTranslation();
  const kilobyteCount = Math.ceil(file.byteLength / 1024);
  const size =
    kilobyteCount < 1024
      ? t('backup.kilobytes', { value: kilobyteCount })
      : t('backup.megabytes', { value: kilobyteCount / 1024 });

  return (
    <>
      {file.skippedCharts.length > 0 && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          title={t('backup.skipped', { count: file.skippedCharts.length })}
          message={file.skippedCharts.map(({ name }) => name).join(', ')}
        />
      )}
      <Banner
        icon={FileArchive}
        title={t('backup.ready.title', { size })}
        message={t('backup.ready.message')}
      />
    </>
  );
}
