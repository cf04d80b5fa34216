import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useCloseSheet } from '@/contexts/SheetContext';
import { nameSchema } from '@/domain/library/names';

import { NameField } from './NameField';
import { useLibraryErrorToast } from './useLibraryErrorToast';

interface NameSheetProps {
  title: string;
  confirmLabel: string;
  initialName?: string;
  /** If it throws, the sheet stays open with the typed name. */
  onSubmit: (name: string) => void;
}

const formSchema = z.object({ name: nameSchema });

export function NameSheet({ title, confirmLabel, initialName = '', onSubmit }: NameSheetProps): ReactElement {
  const closeSheet = useCloseSheet();
  const showErrorToast = useLibraryErrorToast();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: initialName },
    mode: 'onChange',
  });

  const submitForm = handleSubmit(({ name }) => {
    try {
      onSubmit(name);
      closeSheet();
    } catch (error) {
      showErrorToast(error);
    }
  });

  return (
    <Sheet
      title={title}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label={confirmLabel} onPress={submitForm} />}
    >
      <NameField control={control} name="name" onSubmitEditing={submitForm} />
    </Sheet>
  );
}
