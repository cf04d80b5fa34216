import type { TFunction } from 'i18next';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { clearSelection } from '@/actions/editor/selectionActions';
import { updateNudgeOptions } from '@/actions/editor/toolActions';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { selectBlockingEdge, type EditorState } from '@/stores/editorStore';
import { SPACING } from '@/theme/layout';

import { formatSelectionLabel } from './formatSelectionLabel';

/** Returns the reason that a nudge is disabled, else the selection's size and the non-default options. */
function formatStatus(t: TFunction, state: EditorState): string {
  if (!state.selection) return '';
  const { step, isWrapEnabled } = state.nudgeOptions;
  const edge = selectBlockingEdge(state);
  if (edge)
    return step === 1 ? t(`editor.nudge.atEdge.${edge}`) : t(`editor.nudge.nearEdge.${edge}`, { step });

  const { columnCount: width, rowCount: height } = state.selection;
  const parts = [
    t('editor.selection.size', { count: width * height, width, height }),
    step > 1 && t('editor.nudge.step', { step }),
    isWrapEnabled && t('editor.nudge.wrapStatus'),
  ];
  return parts.filter(Boolean).join(' · ');
}

/** Names the selected range. At an edge it says so, and offers wrapping if `canOfferWrap`. */
export function SelectionStatus({ canOfferWrap }: { canOfferWrap: boolean }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const label = useStore(runtime.editorStore, ({ chart, selection }) =>
    chart && selection ? formatSelectionLabel(t, chart, selection) : '',
  );
  const status = useStore(runtime.editorStore, (state) => formatStatus(t, state));
  const blockingEdge = useStore(runtime.editorStore, selectBlockingEdge);
  useAnnouncement(label);

  return (
    <View style={styles.status}>
      <View style={styles.text}>
        <AppText variant="caption" weight="bold" isCompact numberOfLines={2}>
          {label}
        </AppText>
        <AppText variant="footnote" weight="medium" color="textMuted" isCompact numberOfLines={2}>
          {status}
        </AppText>
      </View>
      {blockingEdge !== null && canOfferWrap && (
        <Pill
          label={t('editor.nudge.wrap')}
          isActive
          onPress={() => updateNudgeOptions(runtime, { isWrapEnabled: true })}
        />
      )}
      <IconButton
        icon={X}
        label={t('editor.selection.clear')}
        variant="plain"
        size="small"
        color="textMuted"
        onPress={() => clearSelection(runtime)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexGrow: 1,
    flexBasis: 290,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  text: { flex: 1 },
});
