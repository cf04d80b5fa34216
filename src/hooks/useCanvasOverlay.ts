import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useSheetId } from '@/contexts/SheetContext';
import type { EditorState } from '@/stores/editorStore';

type OverlayKey = 'previewChart' | 'highlightedRegion';

/** Sets `key` of the editor store to `value` until the calling sheet starts to close. */
export function useCanvasOverlay<Key extends OverlayKey>(key: Key, value: EditorState[Key]): void {
  const { editorStore, sheetStore } = useRuntime();
  const sheetId = useSheetId();
  const isSheetOpen = useStore(sheetStore, ({ entries }) =>
    entries.some(({ id, isClosing }) => id === sheetId && !isClosing),
  );

  useEffect(() => {
    if (isSheetOpen) editorStore.setState({ [key]: value });
  }, [editorStore, isSheetOpen, key, value]);

  // Separate from the effect above: a null between two previews would rebuild the bitmap twice.
  useEffect(() => {
    if (isSheetOpen) return () => editorStore.setState({ [key]: null });
  }, [editorStore, isSheetOpen, key]);
}
