import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { redoEdit, undoEdit } from '@/actions/editor/commitEdit';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { HistoryDirection } from '@/domain/history/history';
import { RADIUS } from '@/theme/layout';

interface HistoryButtonProps {
  direction: HistoryDirection;
  disabled: boolean;
  isLabelVisible?: boolean;
}

const HISTORY_ACTIONS = {
  undo: { icon: Undo2, labelKey: 'common.undo', runAction: undoEdit },
  redo: { icon: Redo2, labelKey: 'editor.redo', runAction: redoEdit },
} as const;

export function HistoryButton({
  direction,
  disabled,
  isLabelVisible = false,
}: HistoryButtonProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isStackEmpty = useStore(runtime.editorStore, (state) => state.history[direction].length === 0);
  const { icon, labelKey, runAction } = HISTORY_ACTIONS[direction];
  const buttonProps = {
    icon,
    label: t(labelKey),
    disabled: disabled || isStackEmpty,
    onPress: () => runAction(runtime),
  };

  return isLabelVisible ? (
    <Button variant="secondary" size="small" style={styles.labeledButton} {...buttonProps} />
  ) : (
    <IconButton variant="plain" {...buttonProps} />
  );
}

const styles = StyleSheet.create({
  labeledButton: { flex: 1, borderRadius: RADIUS.card },
});
