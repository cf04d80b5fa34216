import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { cancelPaste, confirmPaste } from '@/actions/editor/selectionActions';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/showToast';
import { useRuntime } from '@/contexts/RuntimeContext';
import { countClippedCells, getPasteRegion } from '@/domain/selection/pasteTarget';
import { useBackButton } from '@/hooks/useBackButton';
import { SPACING } from '@/theme/layout';

import { FloatingCard } from './FloatingCard';
import { formatSelectionLabel } from './formatSelectionLabel';

/** Confirms or cancels the floating copy of a motif. */
export function PasteBar(): ReactElement | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { chart, selection, pastePosition } = useStore(runtime.editorStore);
  const isFocused = useIsFocused();
  useBackButton(isFocused, () => cancelPaste(runtime));
  if (!chart || !selection || !pastePosition) return null;

  const pasteRegion = getPasteRegion(chart, selection, pastePosition);
  const clippedCellCount = countClippedCells(chart, selection, pastePosition);
  const isClipped = clippedCellCount > 0;

  function handleConfirm(): void {
    confirmPaste(runtime);
    if (isClipped)
      showToast({ title: t('editor.paste.clipped', { count: clippedCellCount }), tone: 'warning' });
  }

  return (
    <FloatingCard>
      <View style={styles.text}>
        <AppText variant="caption" weight="bold" isCompact numberOfLines={2}>
          {pasteRegion && formatSelectionLabel(t, chart, pasteRegion)}
        </AppText>
        <AppText variant="footnote" color={isClipped ? 'warning' : 'textMuted'} isCompact numberOfLines={2}>
          {isClipped
            ? t('editor.paste.willClip', { count: clippedCellCount })
            : t('editor.paste.instruction')}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          size="small"
          onPress={() => cancelPaste(runtime)}
          style={styles.button}
        />
        <Button
          label={t('editor.paste.confirm')}
          size="small"
          onPress={handleConfirm}
          style={styles.button}
        />
      </View>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  text: {
    flexGrow: 3,
    flexBasis: 270,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  buttons: {
    flexGrow: 1,
    flexBasis: 200,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  button: { flex: 1 },
});
