import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ControlRow } from '@/components/ui/ControlRow';
import { Stepper } from '@/components/ui/Stepper';
import type { Axis } from '@/domain/chart/chart';
import type { NumberRange } from '@/domain/chart/rowNumbers';
import { createNumberRangeSchema } from '@/domain/lines/lineRange';

interface LineRangeFieldsProps {
  axis: Axis;
  lineCount: number;
  /** As typed, so it can be invalid. */
  value: NumberRange;
  onChange: (value: NumberRange) => void;
}

export function LineRangeFields({ axis, lineCount, value, onChange }: LineRangeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const schema = useMemo(() => createNumberRangeSchema(lineCount), [lineCount]);
  const invalidField = schema.safeParse(value).error?.issues[0].path[0];
  const minLastNumber = invalidField === 'firstNumber' ? 1 : value.firstNumber;

  function getError(field: keyof NumberRange, min: number): string | undefined {
    return field === invalidField ? t('common.integerRangeError', { min, max: lineCount }) : undefined;
  }

  function handleFirstNumberChange(firstNumber: number): void {
    // Object.is also matches NaN, so a single line stays single while its number is erased and retyped.
    const isSingleLine = Object.is(value.firstNumber, value.lastNumber) || firstNumber > value.lastNumber;
    onChange({ firstNumber, lastNumber: isSingleLine ? firstNumber : value.lastNumber });
  }

  return (
    <ControlRow>
      <Stepper
        label={t(`chartTools.${axis}.firstNumber`)}
        value={value.firstNumber}
        onChange={handleFirstNumberChange}
        min={1}
        max={lineCount}
        error={getError('firstNumber', 1)}
      />
      <Stepper
        label={t(`chartTools.${axis}.lastNumber`)}
        value={value.lastNumber}
        onChange={(lastNumber) => onChange({ ...value, lastNumber })}
        min={minLastNumber}
        max={lineCount}
        error={getError('lastNumber', minLastNumber)}
      />
    </ControlRow>
  );
}
