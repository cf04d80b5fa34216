import type { Dispatch, ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { NumberRange } from '@/domain/chart/rowNumbers';
import type { ColorDraft, ColorDraftAction, ColorScope } from '@/domain/colors/colorDraft';
import { getLineNumberRange, parseLineRange } from '@/domain/lines/lineRange';
import type { ColorFormValues } from '@/hooks/useColorEditor';

import { LineRangeFields } from './LineRangeFields';

interface ColorScopeFieldsProps {
  control: Control<ColorFormValues>;
  draft: ColorDraft;
  dispatch: Dispatch<ColorDraftAction>;
}

export function ColorScopeFields({ control, draft, dispatch }: ColorScopeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'columnNumbers' });
  const { baseChart, target } = draft;

  function handleScopeChange(scope: ColorScope): void {
    // Invalid numbers in hidden fields would block Apply with no visible error.
    field.onChange(getLineNumberRange(baseChart, 'column', target.columnRange));
    dispatch({ type: 'setScope', scope });
  }

  function handleNumbersChange(columnNumbers: NumberRange): void {
    field.onChange(columnNumbers);
    const columnRange = parseLineRange(baseChart, 'column', columnNumbers);
    if (columnRange) dispatch({ type: 'setColumnRange', columnRange });
  }

  return (
    <>
      <SegmentedControl
        label={t('chartTools.colors.scope')}
        options={[
          { value: 'chart', label: t('chartTools.colors.wholeChart') },
          { value: 'columns', label: t('chartTools.colors.selectedColumns') },
        ]}
        value={target.scope}
        onChange={handleScopeChange}
      />
      {target.scope === 'columns' && (
        <LineRangeFields
          axis="column"
          lineCount={baseChart.width}
          value={field.value}
          onChange={handleNumbersChange}
        />
      )}
    </>
  );
}
