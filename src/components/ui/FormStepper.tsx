import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Stepper, type StepperProps } from './Stepper';

interface FormStepperProps<Values extends FieldValues> extends Omit<StepperProps, 'value' | 'onChange'> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** A `Stepper` bound to a form field. While the field is invalid it shows `error`, or else its range. */
export function FormStepper<Values extends FieldValues>({
  control,
  name,
  error,
  ...stepperProps
}: FormStepperProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { min, max } = stepperProps;

  return (
    <Stepper
      {...stepperProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.invalid ? (error ?? t('common.integerRangeError', { min, max })) : undefined}
    />
  );
}
