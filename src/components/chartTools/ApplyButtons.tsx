import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useCloseSheet } from '@/contexts/SheetContext';

interface ApplyButtonsProps {
  canApply?: boolean;
  onApply: () => void;
}

/** Cancel and Apply, for the header of a sheet that previews its changes on the chart. */
export function ApplyButtons({ canApply = true, onApply }: ApplyButtonsProps): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();

  return (
    <>
      <Button label={t('common.cancel')} variant="secondary" size="small" onPress={closeSheet} />
      <Button label={t('common.apply')} size="small" disabled={!canApply} onPress={onApply} />
    </>
  );
}
