import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createBlankChart } from '@/actions/library/createItems';
import { Button } from '@/components/ui/Button';
import { ControlRow } from '@/components/ui/ControlRow';
import { FormStepper } from '@/components/ui/FormStepper';
import { Sheet } from '@/components/ui/Sheet';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useCloseSheet } from '@/contexts/SheetContext';
import { MAX_CHART_HEIGHT, MAX_CHART_WIDTH, WEAVE_TYPES } from '@/domain/chart/chart';
import { chartSizeSchema } from '@/domain/chart/chartSizeSchema';
import { nameSchema } from '@/domain/library/names';

import { NameField } from './NameField';
import { WeaveTypePicker } from './WeaveTypePicker';

const formSchema = chartSizeSchema.extend({ name: nameSchema, weaveType: z.enum(WEAVE_TYPES) });

export function NewChartSheet({ folderId }: { folderId: string | null }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const closeSheet = useCloseSheet();
  const { defaultWidth, defaultHeight } = runtime.settingsStore.getState();
  const { control, formState, handleSubmit } = useForm<z.infer<typeof formSchema>>({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '', width: defaultWidth, height: defaultHeight, weaveType: 'pickup' },
    mode: 'onChange',
  });

  const submitForm = handleSubmit((values) => {
    const summary = createBlankChart(runtime, { ...values, folderId });
    closeSheet();
    navigation.navigate('Editor', { chartId: summary.id });
  });

  return (
    <Sheet
      title={t('library.add.chart')}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label={t('library.add.createChart')} onPress={submitForm} />}
    >
      <NameField control={control} name="name" />
      <ControlRow>
        <FormStepper
          control={control}
          name="width"
          label={t('library.form.columns')}
          min={1}
          max={MAX_CHART_WIDTH}
        />
        <FormStepper
          control={control}
          name="height"
          label={t('library.form.rows')}
          min={1}
          max={MAX_CHART_HEIGHT}
        />
      </ControlRow>
      <Controller
        control={control}
        name="weaveType"
        render={({ field }) => <WeaveTypePicker value={field.value} onChange={field.onChange} />}
      />
    </Sheet>
  );
}
