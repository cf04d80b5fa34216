import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlRow } from '@/components/ui/ControlRow';
import { FormStepper } from '@/components/ui/FormStepper';
import { useRuntime } from '@/contexts/RuntimeContext';
import { MAX_CHART_HEIGHT, MAX_CHART_WIDTH } from '@/domain/chart/chart';
import { chartSizeSchema } from '@/domain/chart/chartSizeSchema';

/** Saves each valid value as it is entered. An invalid one restores the value from when it mounted. */
export function DefaultSizeFields(): ReactElement {
  const { t } = useTranslation();
  const { settingsStore } = useRuntime();
  const [{ defaultWidth, defaultHeight }] = useState(settingsStore.getState);
  const { control, subscribe } = useForm({
    resolver: zodResolver(chartSizeSchema),
    mode: 'onChange',
    defaultValues: { width: defaultWidth, height: defaultHeight },
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          settingsStore.setState({
            defaultWidth: chartSizeSchema.shape.width.catch(defaultWidth).parse(values.width),
            defaultHeight: chartSizeSchema.shape.height.catch(defaultHeight).parse(values.height),
          }),
      }),
    [subscribe, settingsStore, defaultWidth, defaultHeight],
  );

  return (
    <ControlRow>
      <FormStepper
        control={control}
        name="width"
        label={t('settings.charts.columns')}
        min={1}
        max={MAX_CHART_WIDTH}
      />
      <FormStepper
        control={control}
        name="height"
        label={t('settings.charts.rows')}
        min={1}
        max={MAX_CHART_HEIGHT}
      />
    </ControlRow>
  );
}
