import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseSheet } from '@/contexts/SheetContext';

import { AppText } from './AppText';
import { BaseSheet } from './BaseSheet';
import { Button } from './Button';
import { ControlRow } from './ControlRow';

interface ConfirmSheetProps extends PropsWithChildren {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

/** Asks a question, and closes itself on either answer. `children` follow the message. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();

  function handleConfirm(): void {
    closeSheet();
    onConfirm();
  }

  const footer = (
    <ControlRow>
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={closeSheet} />
      <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={handleConfirm} />
    </ControlRow>
  );

  return (
    <BaseSheet title={title} footer={footer}>
      {message !== undefined && <AppText color="textMuted">{message}</AppText>}
      {children}
    </BaseSheet>
  );
}
