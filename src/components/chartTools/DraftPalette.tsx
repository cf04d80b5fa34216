import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, type Dispatch, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/components/ui/showToast';
import { SwatchPicker } from '@/components/ui/SwatchPicker';
import { useOpenSheet } from '@/contexts/SheetContext';
import { MAX_PALETTE_SIZE, type Chart } from '@/domain/chart/chart';
import { getTargetColor, type ColorDraft, type ColorDraftAction } from '@/domain/colors/colorDraft';
import { isColorInUse } from '@/domain/colors/paletteEdits';
import { SPACING } from '@/theme/layout';

import { describePaletteRefusal } from './refusals';
import { ReplaceColorSheet } from './ReplaceColorSheet';

interface DraftPaletteProps {
  draft: ColorDraft;
  previewChart: Chart;
  dispatch: Dispatch<ColorDraftAction>;
}

/** The colors as the draft's scope displays them, with buttons to add and remove one. */
export function DraftPalette({ draft, previewChart, dispatch }: DraftPaletteProps): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const scrollViewRef = useRef<ScrollView>(null);
  const { baseChart, target } = draft;
  const palette = baseChart.palette.map((_, paletteIndex) =>
    getTargetColor(previewChart, { ...target, paletteIndex }),
  );

  function scrollToSelectedColor(contentWidth: number): void {
    const precedingIndex = Math.max(target.paletteIndex - 1, 0);
    scrollViewRef.current?.scrollTo({ x: (contentWidth * precedingIndex) / palette.length, animated: false });
  }

  function handleAdd(): void {
    if (palette.length < MAX_PALETTE_SIZE) dispatch({ type: 'addColor' });
    else showToast({ ...describePaletteRefusal(t, palette.length + 1), tone: 'warning' });
  }

  function handleRemove(): void {
    if (!isColorInUse(baseChart, target.paletteIndex)) {
      dispatch({ type: 'removeColor', replacementIndex: null });
      return;
    }
    openSheet(
      <ReplaceColorSheet
        palette={baseChart.palette}
        removedIndex={target.paletteIndex}
        onConfirm={(replacementIndex) => dispatch({ type: 'removeColor', replacementIndex })}
      />,
    );
  }

  return (
    <View style={styles.row}>
      <ScrollView
        // The scope changes this view's width, and a remount scrolls to the selected color again.
        key={target.scope}
        ref={scrollViewRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={scrollToSelectedColor}
        showsHorizontalScrollIndicator={false}
        style={styles.swatches}
      >
        <SwatchPicker
          label={t('chartTools.colors.palette')}
          palette={palette}
          selectedIndex={target.paletteIndex}
          onSelect={(paletteIndex) => dispatch({ type: 'selectColor', paletteIndex })}
          isSingleLine
        />
      </ScrollView>
      {target.scope === 'chart' && (
        <View style={styles.buttons}>
          <IconButton icon={Plus} label={t('chartTools.colors.add')} size="small" onPress={handleAdd} />
          <IconButton
            icon={Trash}
            label={t('chartTools.colors.remove')}
            variant="plain"
            color="textMuted"
            disabled={palette.length === 1}
            onPress={handleRemove}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  swatches: { flexGrow: 0 },
  buttons: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
  },
});
