import Replace from 'lucide-react-native/icons/replace';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { applyColorDraft } from '@/actions/chartTools/applyColorDraft';
import { Banner } from '@/components/ui/Banner';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useRuntime } from '@/contexts/RuntimeContext';
import { MAX_PALETTE_SIZE, MAX_YARN_NAME_LENGTH } from '@/domain/chart/chart';
import { getColorName } from '@/domain/chart/colorName';
import { findOverwrittenIndex, getTargetColor } from '@/domain/colors/colorDraft';
import { isColorInColumns } from '@/domain/colors/columnColors';
import { useColorEditor } from '@/hooks/useColorEditor';
import { SPACING } from '@/theme/layout';

import { ApplyButtons } from './ApplyButtons';
import { ColorScopeFields } from './ColorScopeFields';
import { ColumnOverridesBanner } from './ColumnOverridesBanner';
import { DraftPalette } from './DraftPalette';
import { HexField } from './HexField';
import { HsbSliders } from './HsbSliders';
import { RefusalBanner } from './RefusalBanner';
import { describePaletteRefusal } from './refusals';
import { useSubmitOperation } from './useSubmitOperation';

interface ColorSheetProps {
  /** Starts on a new color instead of the active one. */
  isAddingColor?: boolean;
}

export function ColorSheet({ isAddingColor = false }: ColorSheetProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const submitOperation = useSubmitOperation();
  const { draft, dispatch, result, hex, hasChanges, form } = useColorEditor(isAddingColor);
  const { baseChart, target, pendingChange } = draft;
  const colorCount = result.chart.palette.length;
  const isMissingFromColumns = useMemo(
    () => target.scope === 'columns' && !isColorInColumns(baseChart, target.columnRange, target.paletteIndex),
    [baseChart, target],
  );

  function applyDraft(): void {
    submitOperation(() => applyColorDraft(runtime, draft));
  }

  function renderFullPaletteNotice(): ReactElement | null {
    if (result.isRefused) return <RefusalBanner {...describePaletteRefusal(t, colorCount + 1)} />;
    const overwrittenIndex = findOverwrittenIndex(draft, result.chart);
    if (overwrittenIndex === null) return null;
    const message = t('chartTools.colors.overwrite', {
      max: MAX_PALETTE_SIZE,
      number: overwrittenIndex + 1,
      name: getColorName(baseChart.palette[overwrittenIndex]),
    });
    return <Banner icon={Replace} message={message} />;
  }

  return (
    <Sheet
      title={t('chartTools.colors.title')}
      subtitle={
        isMissingFromColumns
          ? t('chartTools.colors.notInColumns')
          : t('chartTools.colors.paletteSize', { colorCount, max: MAX_PALETTE_SIZE })
      }
      headerTrailing={<ApplyButtons canApply={!result.isRefused} onApply={form.handleSubmit(applyDraft)} />}
      footer={renderFullPaletteNotice()}
      contentStyle={styles.content}
      hasDragControls
      hasUnsavedChanges={hasChanges}
      isBackdropTransparent
    >
      <ColorScopeFields control={form.control} draft={draft} dispatch={dispatch} />
      <ColumnOverridesBanner draft={draft} onReset={() => dispatch({ type: 'resetColumns' })} />
      <DraftPalette draft={draft} previewChart={result.chart} dispatch={dispatch} />
      <HexField
        control={form.control}
        previousHex={getTargetColor(baseChart, target).hex}
        hex={hex}
        onChange={(typedHex) => dispatch({ type: 'setHex', hex: typedHex })}
      />
      <HsbSliders
        hsb={draft.hsb}
        onChange={(channel, value) => dispatch({ type: 'setChannel', channel, value })}
      />
      <TextField
        label={t('chartTools.colors.yarnName')}
        labelPosition="inline"
        placeholder={t('chartTools.colors.optional')}
        value={pendingChange.yarnName ?? getTargetColor(result.chart, target).yarnName ?? ''}
        onChangeText={(yarnName) => dispatch({ type: 'setYarnName', yarnName })}
        maxLength={MAX_YARN_NAME_LENGTH}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
});
