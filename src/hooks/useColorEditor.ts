import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useReducer, type Dispatch } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { useRuntime } from '@/contexts/RuntimeContext';
import { MAX_PALETTE_SIZE } from '@/domain/chart/chart';
import type { NumberRange } from '@/domain/chart/rowNumbers';
import { createLineSelection } from '@/domain/chart/selection';
import {
  createColorDraft,
  getTargetColor,
  reduceColorDraft,
  resolveColorDraft,
  type ColorDraft,
  type ColorDraftAction,
  type ColorDraftResult,
} from '@/domain/colors/colorDraft';
import { parseHexInput } from '@/domain/colors/hexInput';
import { createNumberRangeSchema, getDefaultLineRange, getLineNumberRange } from '@/domain/lines/lineRange';
import { useCanvasOverlay } from '@/hooks/useCanvasOverlay';
import { useChartSnapshot } from '@/hooks/useChartSnapshot';

/** The fields as typed. Only valid values reach the draft. */
export interface ColorFormValues {
  hexText: string;
  columnNumbers: NumberRange;
}

interface ColorEditor {
  draft: ColorDraft;
  dispatch: Dispatch<ColorDraftAction>;
  result: ColorDraftResult;
  /** The selected color's new hex, even if `result` refuses it. */
  hex: string;
  hasChanges: boolean;
  form: UseFormReturn<ColorFormValues>;
}

/** Holds the Color editor's draft and form, and previews the draft on the chart. */
export function useColorEditor(isAddingColor: boolean): ColorEditor {
  const { editorStore } = useRuntime();
  const { chart } = useChartSnapshot();

  const [draft, dispatch] = useReducer(reduceColorDraft, editorStore.getState(), (editorState) => {
    const initialDraft = createColorDraft(chart, {
      paletteIndex: editorState.activePaletteIndex,
      scope: 'chart',
      columnRange: getDefaultLineRange(chart, 'column', editorState.selection),
    });
    const canAddColor = chart.palette.length < MAX_PALETTE_SIZE;
    return isAddingColor && canAddColor ? reduceColorDraft(initialDraft, { type: 'addColor' }) : initialDraft;
  });
  const result = useMemo(() => resolveColorDraft(draft), [draft]);
  const hex = draft.pendingChange.hex ?? getTargetColor(draft.baseChart, draft.target).hex;
  const { paletteIndex, scope, columnRange } = draft.target;
  const targetRegion = useMemo(
    () => (scope === 'columns' ? createLineSelection(chart, 'column', columnRange) : null),
    [chart, scope, columnRange],
  );
  useCanvasOverlay('previewChart', result.chart);
  useCanvasOverlay('highlightedRegion', targetRegion);

  const schema = useMemo(
    () =>
      z.object({
        hexText: z.string().refine((text) => parseHexInput(text) !== null),
        columnNumbers: createNumberRangeSchema(chart.width),
      }),
    [chart.width],
  );
  const form = useForm<ColorFormValues>({
    resolver: zodResolver(schema),
    defaultValues: { hexText: hex, columnNumbers: getLineNumberRange(chart, 'column', columnRange) },
    mode: 'onChange',
  });

  // Text that already denotes `hex` is kept as typed, because replacing it would move the cursor.
  const { getValues, resetField } = form;
  useEffect(() => {
    if (parseHexInput(getValues('hexText')) !== hex) resetField('hexText', { defaultValue: hex });
  }, [getValues, resetField, hex, paletteIndex]);

  return { draft, dispatch, result, hex, hasChanges: result.chart !== chart, form };
}
