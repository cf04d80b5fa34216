import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';
import { MAX_NAME_LENGTH } from '@/domain/library/library';

interface NameFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  /** The path of a form field that `nameSchema` validates. */
  name: FieldPath<Values>;
  onSubmitEditing?: () => void;
}

export function NameField<Values extends FieldValues>({
  control,
  name,
  onSubmitEditing,
}: NameFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const errorText =
    fieldState.error?.message === 'nameTooLong'
      ? t('library.form.nameTooLong', { max: MAX_NAME_LENGTH })
      : t('library.form.nameRequired');

  return (
    <TextField
      label={t('library.form.name')}
      value={field.value}
      onChangeText={field.onChange}
      onSubmitEditing={onSubmitEditing}
      error={fieldState.invalid ? errorText : undefined}
      autoCapitalize="sentences"
      autoFocus
      selectTextOnFocus
    />
  );
}
