import { useRef } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';

import { useOpenImport } from './useOpenImport';

/** Returns a function that opens the system file picker, and then the Import screen. */
export function useFileImport(): () => void {
  const { services } = useRuntime();
  const openImport = useOpenImport();
  const isPickingRef = useRef(false);

  async function importFiles(): Promise<void> {
    // The picker rejects a concurrent call, so a double tap would report a file that cannot be opened.
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    await openImport(services.filePicker.pickFiles());
    isPickingRef.current = false;
  }

  return () => void importFiles();
}
