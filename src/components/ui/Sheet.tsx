import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useCloseSheet, useOpenSheet } from '@/contexts/SheetContext';

import { BaseSheet, type BaseSheetProps } from './BaseSheet';
import { ConfirmSheet } from './ConfirmSheet';

interface SheetProps extends BaseSheetProps {
  /** Asks for confirmation before a backdrop press or Android Back closes the sheet. */
  hasUnsavedChanges?: boolean;
}

/** The root of a component that is passed to `useOpenSheet`. */
export function Sheet({
  hasUnsavedChanges = false,
  onDismissRequest,
  ...sheetProps
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();

  function confirmDiscard(): void {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
      return;
    }
    openSheet(
      <ConfirmSheet
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        isDestructive
        onConfirm={closeSheet}
      />,
    );
  }

  return (
    <BaseSheet onDismissRequest={hasUnsavedChanges ? confirmDiscard : onDismissRequest} {...sheetProps} />
  );
}
