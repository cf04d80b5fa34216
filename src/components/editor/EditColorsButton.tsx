import Palette from 'lucide-react-native/icons/palette';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ColorSheet } from '@/components/chartTools/ColorSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useOpenSheet } from '@/contexts/SheetContext';

export function EditColorsButton({ disabled }: { disabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();

  return (
    <IconButton
      icon={Palette}
      label={t('editor.colors.editLabel')}
      disabled={disabled}
      onPress={() => openSheet(<ColorSheet />)}
    />
  );
}
