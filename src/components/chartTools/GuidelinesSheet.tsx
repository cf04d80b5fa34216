import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useMemo, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { commitEdit } from '@/actions/editor/commitEdit';
import { ControlRow } from '@/components/ui/ControlRow';
import { FormStepper } from '@/components/ui/FormStepper';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useRuntime } from '@/contexts/RuntimeContext';
import { MAX_CHART_WIDTH, MAX_GUIDE_SPACING, type Chart, type Guides } from '@/domain/chart/chart';
import { getGuidePositions } from '@/domain/chart/guides';
import { useCanvasOverlay } from '@/hooks/useCanvasOverlay';
import { useChartSnapshot } from '@/hooks/useChartSnapshot';

import { ApplyButtons } from './ApplyButtons';
import { useSubmitOperation } from './useSubmitOperation';

const MAX_GUIDE_OFFSET = MAX_CHART_WIDTH - 1;
const MAX_LISTED_POSITIONS = 4;

const guidesSchema = z.object({
  enabled: z.boolean(),
  spacing: z.int().min(1).max(MAX_GUIDE_SPACING),
  offset: z.int().min(0).max(MAX_GUIDE_OFFSET),
});

function describeGuides(t: TFunction, chart: Chart): string {
  if (!chart.guides.enabled) return t('chartTools.guidelines.off');
  const positions = getGuidePositions(chart);
  if (positions.length === 0) return t('chartTools.guidelines.none');
  const numbers = positions.slice(0, MAX_LISTED_POSITIONS).join(', ');
  return positions.length > MAX_LISTED_POSITIONS
    ? t('chartTools.guidelines.truncatedPositions', { numbers })
    : t('chartTools.guidelines.positions', { numbers, count: positions.length });
}

export function GuidelinesSheet(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const submitOperation = useSubmitOperation();
  const { chart } = useChartSnapshot();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(guidesSchema),
    defaultValues: chart.guides,
    mode: 'onChange',
  });
  const { field: enabledField } = useController({ control, name: 'enabled' });
  const values = useWatch({ control });
  const previewChart = useMemo(
    () => ({ ...chart, guides: guidesSchema.safeParse(values).data ?? chart.guides }),
    [chart, values],
  );
  useCanvasOverlay('previewChart', previewChart);

  function applyGuides(guides: Guides): void {
    submitOperation(() => commitEdit(runtime, { chart: { ...chart, guides } }));
  }

  return (
    <Sheet
      title={t('chartTools.guidelines.title')}
      headerTrailing={<ApplyButtons onApply={handleSubmit(applyGuides)} />}
      hasUnsavedChanges={formState.isDirty}
      isBackdropTransparent
    >
      <SwitchRow
        label={t('chartTools.guidelines.enabled')}
        description={describeGuides(t, previewChart)}
        value={enabledField.value}
        onChange={enabledField.onChange}
      />
      <ControlRow>
        <FormStepper
          control={control}
          name="spacing"
          label={t('chartTools.guidelines.spacing')}
          min={1}
          max={MAX_GUIDE_SPACING}
        />
        <FormStepper
          control={control}
          name="offset"
          label={t('chartTools.guidelines.offset')}
          min={0}
          max={MAX_GUIDE_OFFSET}
        />
      </ControlRow>
    </Sheet>
  );
}
