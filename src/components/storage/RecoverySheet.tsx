import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { dismissRecoveryNotices } from '@/actions/storage/recoveryNotices';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useCloseSheet } from '@/contexts/SheetContext';
import type { RecoveryNotice } from '@/domain/recovery/recoveryNotice';

export function RecoverySheet({ notices }: { notices: readonly RecoveryNotice[] }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const closeSheet = useCloseSheet();

  function handleDismiss(): void {
    dismissRecoveryNotices(runtime, notices);
    closeSheet();
  }

  return (
    <Sheet
      title={t('storage.recovery.title')}
      footer={<Button label={t('common.done')} onPress={handleDismiss} />}
      onDismissRequest={handleDismiss}
    >
      {notices.map(({ type, ...values }, index) => (
        <Banner
          key={index}
          icon={TriangleAlert}
          tone="warning"
          title={t(`storage.recovery.${type}.title`)}
          message={t(`storage.recovery.${type}.message`, values)}
        />
      ))}
    </Sheet>
  );
}
