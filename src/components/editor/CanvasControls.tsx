import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/RuntimeContext';

import { PasteBar } from './PasteBar';
import { SelectionBar } from './SelectionBar';
import { ToolPills } from './ToolPills';

/** The controls that float over the chart in the current tool state. */
export function CanvasControls(): ReactElement {
  const { editorStore } = useRuntime();
  const hasSelection = useStore(editorStore, (state) => state.selection !== null);
  const isPasting = useStore(editorStore, (state) => state.pastePosition !== null);

  if (isPasting) return <PasteBar />;
  return hasSelection ? <SelectionBar /> : <ToolPills />;
}
