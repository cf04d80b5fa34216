import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { setRepeatCount } from '@/actions/tracker/positionChanges';
import { Button } from '@/components/ui/Button';
import { FormStepper } from '@/components/ui/FormStepper';
import { Sheet } from '@/components/ui/Sheet';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useCloseSheet } from '@/contexts/SheetContext';
import { MAX_ENTERED_REPEAT_COUNT, repeatCountSchema } from '@/domain/tracking/trackingSchemas';
import type { TrackerControls } from '@/hooks/tracker/useTracker';

export function RepeatCountSheet({ controls }: { controls: TrackerControls }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const closeSheet = useCloseSheet();
  const { control, handleSubmit, formState } = useForm({
    mode: 'onChange',
    resolver: zodResolver(z.object({ repeatCount: repeatCountSchema })),
    defaultValues: { repeatCount: controls.getPosition().repeatCount },
  });

  const submitForm = handleSubmit(({ repeatCount }) => {
    setRepeatCount(runtime, controls.target, repeatCount);
    closeSheet();
  });

  return (
    <Sheet
      title={t('tracker.repeatCount.title')}
      subtitle={t('tracker.repeatCount.subtitle')}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label={t('common.save')} onPress={() => submitForm()} />}
    >
      <FormStepper
        control={control}
        name="repeatCount"
        label={t('tracker.repeatCount.field')}
        min={0}
        max={MAX_ENTERED_REPEAT_COUNT}
      />
    </Sheet>
  );
}
