import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { commitPebbleFill } from '@/actions/weaving/commitPebbleFill';
import { Button } from '@/components/ui/Button';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/showToast';
import { SwatchPicker } from '@/components/ui/SwatchPicker';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useCloseSheet } from '@/contexts/SheetContext';
import type { Chart } from '@/domain/chart/chart';
import { createFullSelection } from '@/domain/chart/selection';
import { PEBBLE_PHASES } from '@/domain/weaving/pebble';
import {
  CYCLE_ROW_NUMBERS,
  getRegionInsideBorders,
  setPebbleColor,
  type PebblePattern,
} from '@/domain/weaving/pebbleFill';

import { PebbleSample } from './PebbleSample';

interface PebbleFillFormProps {
  chart: Chart;
  initialPaletteIndices: PebblePattern['paletteIndices'];
}

const SCOPES = ['chart', 'selection'] as const;

export function PebbleFillForm({ chart, initialPaletteIndices }: PebbleFillFormProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const closeSheet = useCloseSheet();
  const selection = useStore(runtime.editorStore, (state) => state.selection);
  const [scope, setScope] = useState<(typeof SCOPES)[number]>(selection ? 'selection' : 'chart');
  const [shouldKeepBorders, setShouldKeepBorders] = useState(true);
  const [pattern, setPattern] = useState<PebblePattern>({
    paletteIndices: initialPaletteIndices,
    phase: 'single',
    firstRowNumber: 1,
  });

  const interiorRegion = getRegionInsideBorders(chart);
  const chartRegion = shouldKeepBorders ? interiorRegion : createFullSelection(chart);
  const region = scope === 'selection' && selection ? selection : chartRegion;

  function fillRows(): void {
    if (commitPebbleFill(runtime, region, pattern)) closeSheet();
    else
      showToast({
        title: t('weaving.pebble.unchanged'),
        message: t('weaving.pebble.unchangedMessage'),
        tone: 'accent',
      });
  }

  return (
    <Sheet
      title={t('weaving.pebble.title')}
      subtitle={t('weaving.pebble.subtitle')}
      footer={<Button label={t('weaving.pebble.confirm')} onPress={fillRows} />}
    >
      <PebbleSample chart={chart} pattern={pattern} />
      {selection && (
        <SegmentedControl
          label={t('weaving.pebble.scope')}
          options={SCOPES.map((value) => ({ value, label: t(`weaving.pebble.scopes.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      )}
      {[t('weaving.pebble.firstColor'), t('weaving.pebble.secondColor')].map((label, pairIndex) => (
        <View key={label} style={styles.field}>
          <FieldLabel>{label}</FieldLabel>
          <SwatchPicker
            label={label}
            palette={chart.palette}
            selectedIndex={pattern.paletteIndices[pairIndex]}
            onSelect={(paletteIndex) => setPattern(setPebbleColor(pattern, pairIndex, paletteIndex))}
          />
        </View>
      ))}
      <View style={styles.field}>
        <FieldLabel>{t('weaving.pebble.phase')}</FieldLabel>
        <SegmentedControl
          label={t('weaving.pebble.phase')}
          options={PEBBLE_PHASES.map((value) => ({ value, label: t(`weaving.pebble.phases.${value}`) }))}
          value={pattern.phase}
          onChange={(phase) => setPattern({ ...pattern, phase })}
        />
      </View>
      <View style={styles.field}>
        <FieldLabel>{t('weaving.pebble.firstRow')}</FieldLabel>
        <SegmentedControl
          label={t('weaving.pebble.firstRow')}
          options={CYCLE_ROW_NUMBERS.map((value) => ({ value, label: String(value) }))}
          value={pattern.firstRowNumber}
          onChange={(firstRowNumber) => setPattern({ ...pattern, firstRowNumber })}
        />
      </View>
      {scope === 'chart' && interiorRegion.columnCount < chart.width && (
        <SwitchRow
          label={t('weaving.pebble.keepBorders')}
          value={shouldKeepBorders}
          onChange={setShouldKeepBorders}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
