import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import type { Chart } from '@/domain/chart/chart';
import {
  formatWarpPlanInputs,
  warpPlanFormSchema,
  type WarpPlanFormValues,
} from '@/domain/weaving/warpPlanForm';
import {
  convertWarpPlanInputs,
  type LengthUnit,
  type WarpPlanField,
  type WarpPlanInputs,
} from '@/domain/weaving/warpPlanInputs';

import { getWarpPlanInputs } from './getWarpPlanInputs';
import { useChartOptionsUpdate } from './useChartOptionsUpdate';

export interface WarpPlanForm {
  control: Control<WarpPlanFormValues, unknown, Record<WarpPlanField, number>>;
  /** The saved values, at full precision. */
  inputs: WarpPlanInputs;
  hasErrors: boolean;
  /** Invalid `text` restores the confirmed value, so that typing `1,200` does not leave 1.2 saved. */
  saveField: (field: WarpPlanField, text: string) => void;
  /** Call it when a field loses focus. */
  confirmInputs: () => void;
  saveInputs: (inputs: WarpPlanInputs) => void;
  changeUnit: (unit: LengthUnit) => void;
}

export function useWarpPlanForm(chartId: string, chart: Chart): WarpPlanForm {
  const updateOptions = useChartOptionsUpdate(chartId);
  const [inputs, setInputs] = useState(() => getWarpPlanInputs(chart));
  const [confirmedInputs, setConfirmedInputs] = useState(inputs);
  const { control, formState, reset } = useForm({
    resolver: zodResolver(warpPlanFormSchema),
    mode: 'onChange',
    defaultValues: formatWarpPlanInputs(inputs),
  });

  function saveInputs(warpPlanInputs: WarpPlanInputs): void {
    setInputs(warpPlanInputs);
    updateOptions({ warpPlanInputs });
  }

  function saveField(field: WarpPlanField, text: string): void {
    const result = warpPlanFormSchema.shape[field].safeParse(text);
    saveInputs({ ...inputs, [field]: result.data ?? confirmedInputs[field] });
  }

  function changeUnit(unit: LengthUnit): void {
    const convertedInputs = convertWarpPlanInputs(inputs, unit);
    saveInputs(convertedInputs);
    setConfirmedInputs(convertedInputs);
    reset(formatWarpPlanInputs(convertedInputs));
  }

  return {
    control,
    inputs,
    hasErrors: Object.keys(formState.errors).length > 0,
    saveField,
    confirmInputs: () => setConfirmedInputs(inputs),
    saveInputs,
    changeUnit,
  };
}
