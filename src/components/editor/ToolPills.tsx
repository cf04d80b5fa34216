import SquareDashed from 'lucide-react-native/icons/square-dashed';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { selectAllCells } from '@/actions/editor/selectionActions';
import { updatePaintOptions, type PaintOptions } from '@/actions/editor/toolActions';
import { Pill } from '@/components/ui/Pill';
import { useRuntime } from '@/contexts/RuntimeContext';
import { SHADOWS } from '@/theme/layout';

/** Select all in Select mode. In the other modes, the paint options that are on, each with its off switch. */
export function ToolPills(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isSelectMode = useStore(runtime.editorStore, (state) => state.toolMode === 'select');
  const isMirrorPaintEnabled = useStore(runtime.editorStore, (state) => state.isMirrorPaintEnabled);
  const isColumnPaintEnabled = useStore(runtime.editorStore, (state) => state.isColumnPaintEnabled);

  if (isSelectMode) {
    return (
      <Pill
        icon={SquareDashed}
        label={t('editor.selection.selectAll')}
        onPress={() => selectAllCells(runtime)}
        style={styles.pill}
      />
    );
  }

  function renderOptionPill(name: string, options: Partial<PaintOptions>): ReactElement {
    return (
      <Pill
        icon={X}
        label={name}
        aria-label={t('editor.turnOff', { name })}
        isActive
        onPress={() => updatePaintOptions(runtime, options)}
        style={styles.pill}
      />
    );
  }

  return (
    <>
      {isMirrorPaintEnabled &&
        renderOptionPill(t('editor.menu.mirrorPaint'), { isMirrorPaintEnabled: false })}
      {isColumnPaintEnabled &&
        renderOptionPill(t('editor.menu.columnPaint'), { isColumnPaintEnabled: false })}
    </>
  );
}

const styles = StyleSheet.create({
  pill: { boxShadow: SHADOWS.floating },
});
