import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SwatchPicker } from '@/components/ui/SwatchPicker';
import type { PaletteColor } from '@/domain/chart/chart';
import { getColorName } from '@/domain/chart/colorName';

interface ReplaceColorSheetProps {
  palette: readonly PaletteColor[];
  removedIndex: number;
  onConfirm: (replacementIndex: number) => void;
}

export function ReplaceColorSheet({
  palette,
  removedIndex,
  onConfirm,
}: ReplaceColorSheetProps): ReactElement {
  const { t } = useTranslation();
  const [replacementIndex, setReplacementIndex] = useState(removedIndex === 0 ? 1 : 0);

  return (
    <ConfirmSheet
      title={t('chartTools.colors.replace.title', { name: getColorName(palette[removedIndex]) })}
      message={t('chartTools.colors.replace.message')}
      confirmLabel={t('chartTools.colors.replace.confirm')}
      onConfirm={() => onConfirm(replacementIndex)}
    >
      <SwatchPicker
        label={t('chartTools.colors.replace.palette')}
        palette={palette}
        excludedIndex={removedIndex}
        selectedIndex={replacementIndex}
        onSelect={setReplacementIndex}
      />
    </ConfirmSheet>
  );
}
