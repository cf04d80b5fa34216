import Palette from 'lucide-react-native/icons/palette';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useCloseSheet } from '@/contexts/SheetContext';
import { getRegionInsideBorders, suggestPebbleColors } from '@/domain/weaving/pebbleFill';
import { useChartSnapshot } from '@/hooks/useChartSnapshot';

import { PebbleFillForm } from './PebbleFillForm';

export function PebbleFillSheet(): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { chart } = useChartSnapshot();
  const { selection, activePaletteIndex } = useStore(useRuntime().editorStore);

  const paletteIndices = suggestPebbleColors(
    chart,
    selection ?? getRegionInsideBorders(chart),
    activePaletteIndex,
  );
  if (paletteIndices) return <PebbleFillForm chart={chart} initialPaletteIndices={paletteIndices} />;

  return (
    <Sheet
      title={t('weaving.pebble.title')}
      footer={<Button label={t('common.close')} variant="secondary" onPress={closeSheet} />}
    >
      <EmptyState
        icon={Palette}
        title={t('weaving.pebble.oneColorTitle')}
        message={t('weaving.pebble.oneColorMessage')}
      />
    </Sheet>
  );
}
