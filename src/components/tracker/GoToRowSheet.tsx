import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { goToRow } from '@/actions/tracker/positionChanges';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormStepper } from '@/components/ui/FormStepper';
import { Sheet } from '@/components/ui/Sheet';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useCloseSheet, useOpenSheet } from '@/contexts/SheetContext';
import { containsNumber } from '@/domain/tracking/repeat';
import { createRowNumberSchema } from '@/domain/tracking/trackingSchemas';
import type { TrackerControls } from '@/hooks/tracker/useTracker';

export function GoToRowSheet({ controls }: { controls: TrackerControls }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const [{ rowNumber: previousNumber, rowCount, repeatRange }] = useState(controls.getPosition);
  const { control, handleSubmit } = useForm({
    mode: 'onChange',
    resolver: zodResolver(z.object({ rowNumber: createRowNumberSchema(rowCount) })),
    defaultValues: { rowNumber: previousNumber },
  });

  function applyRowNumber(rowNumber: number): void {
    closeSheet();
    if (rowNumber === previousNumber) return;
    controls.offerUndo(
      t('tracker.status.moved', { previousNumber, rowNumber }),
      goToRow(runtime, controls.target, rowNumber),
    );
  }

  const submitForm = handleSubmit(({ rowNumber }) => {
    if (!repeatRange || containsNumber(repeatRange, rowNumber)) {
      applyRowNumber(rowNumber);
      return;
    }
    openSheet(
      <ConfirmSheet
        title={t('tracker.goToRow.clearTitle')}
        message={t('tracker.goToRow.clearMessage', { rowNumber, ...repeatRange })}
        confirmLabel={t('tracker.goToRow.clearConfirm')}
        onConfirm={() => applyRowNumber(rowNumber)}
      />,
    );
  });

  return (
    <Sheet
      title={t('tracker.goToRow.title')}
      subtitle={t('tracker.goToRow.subtitle', { rowNumber: previousNumber, rowCount })}
      footer={<Button label={t('tracker.goToRow.confirm')} onPress={() => submitForm()} />}
    >
      <FormStepper
        control={control}
        name="rowNumber"
        label={t('tracker.goToRow.field')}
        min={1}
        max={rowCount}
      />
    </Sheet>
  );
}
