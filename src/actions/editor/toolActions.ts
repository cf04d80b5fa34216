import type { Runtime } from '@/actions/runtime';
import type { NudgeOptions } from '@/domain/selection/nudge';
import type { EditorState, ToolMode } from '@/stores/editorStore';

export type PaintOptions = Pick<EditorState, 'isMirrorPaintEnabled' | 'isColumnPaintEnabled'>;

/** Leaving Select clears the selection. */
export function setToolMode({ editorStore }: Runtime, toolMode: ToolMode): void {
  editorStore.setState(
    toolMode === 'select' ? { toolMode } : { toolMode, selection: null, pastePosition: null },
  );
}

export function setActivePaletteIndex({ editorStore }: Runtime, activePaletteIndex: number): void {
  editorStore.setState({ activePaletteIndex });
}

export function updatePaintOptions({ editorStore }: Runtime, options: Partial<PaintOptions>): void {
  editorStore.setState(options);
}

export function updateNudgeOptions({ editorStore }: Runtime, options: Partial<NudgeOptions>): void {
  editorStore.setState(({ nudgeOptions }) => ({ nudgeOptions: { ...nudgeOptions, ...options } }));
}
