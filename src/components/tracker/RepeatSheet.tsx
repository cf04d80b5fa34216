import { zodResolver } from '@hookform/resolvers/zod';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { clearRepeat, setRepeat } from '@/actions/tracker/positionChanges';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ControlRow } from '@/components/ui/ControlRow';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useCloseSheet } from '@/contexts/SheetContext';
import type { Chart } from '@/domain/chart/chart';
import type { NumberRange } from '@/domain/chart/rowNumbers';
import { findVerticalRepeat } from '@/domain/chart/verticalRepeat';
import { containsNumber, suggestRepeatRange } from '@/domain/tracking/repeat';
import { createRepeatRangeSchema } from '@/domain/tracking/trackingSchemas';
import type { TrackerControls } from '@/hooks/tracker/useTracker';

import { RepeatPreview } from './RepeatPreview';

interface RepeatSheetProps {
  chart: Chart;
  controls: TrackerControls;
}

export function RepeatSheet({ chart, controls }: RepeatSheetProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const closeSheet = useCloseSheet();
  const { target } = controls;
  const [position] = useState(controls.getPosition);
  const detectedRowCount = useMemo(() => findVerticalRepeat(chart), [chart]);
  const suggestedRange = suggestRepeatRange(chart.height, detectedRowCount, position.rowNumber);
  const schema = createRepeatRangeSchema(chart.height);
  const { control, handleSubmit, setValue, trigger, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: position.repeatRange ?? { firstNumber: 1, lastNumber: chart.height },
  });
  const [firstNumber, lastNumber] = useWatch({ control, name: ['firstNumber', 'lastNumber'] });
  const { errors, isDirty } = formState;
  const rangeError = t('common.integerRangeError', { min: 1, max: chart.height });
  const lastNumberError = errors.lastNumber?.type === 'custom' ? t('tracker.repeat.orderError') : rangeError;

  function setRange(range: NumberRange): void {
    setValue('firstNumber', range.firstNumber, { shouldDirty: true });
    setValue('lastNumber', range.lastNumber, { shouldDirty: true });
    // The order rule spans both fields, so a change to either validates both.
    void trigger();
  }

  function handleClear(): void {
    closeSheet();
    controls.offerUndo(t('tracker.repeat.cleared'), clearRepeat(runtime, target));
  }

  const submitForm = handleSubmit((range) => {
    closeSheet();
    const change = setRepeat(runtime, target, range);
    if (containsNumber(range, position.rowNumber)) return;
    const rowNumbers = { previousNumber: position.rowNumber, rowNumber: range.firstNumber };
    controls.offerUndo(t('tracker.status.moved', rowNumbers), change);
  });

  const footer = (
    <ControlRow>
      {position.repeatRange && <Button label={t('common.clear')} variant="secondary" onPress={handleClear} />}
      <Button label={t('tracker.repeat.confirm')} onPress={() => submitForm()} />
    </ControlRow>
  );

  return (
    <Sheet
      title={t('tracker.repeat.title')}
      subtitle={t('tracker.repeat.subtitle')}
      hasUnsavedChanges={isDirty}
      footer={footer}
    >
      <ControlRow>
        <Stepper
          label={t('tracker.repeat.startRow')}
          value={firstNumber}
          onChange={(value) => setRange({ firstNumber: value, lastNumber })}
          min={1}
          max={chart.height}
          error={errors.firstNumber && rangeError}
        />
        <Stepper
          label={t('tracker.repeat.endRow')}
          value={lastNumber}
          onChange={(value) => setRange({ firstNumber, lastNumber: value })}
          min={1}
          max={chart.height}
          error={errors.lastNumber && lastNumberError}
        />
      </ControlRow>
      {detectedRowCount < chart.height && (
        <Banner
          icon={Sparkles}
          message={t('tracker.repeat.detected', { count: detectedRowCount })}
          action={{
            label: t('tracker.repeat.useRows', { ...suggestedRange }),
            onPress: () => setRange(suggestedRange),
          }}
        />
      )}
      <RepeatPreview
        chartId={target.chartId}
        chart={chart}
        position={position}
        range={schema.safeParse({ firstNumber, lastNumber }).data ?? null}
      />
    </Sheet>
  );
}
