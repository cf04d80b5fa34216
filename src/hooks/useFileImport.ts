import { useRuntime } from '@/contexts/RuntimeContext';

import { useOpenImport } from './useOpenImport';

/** Returns a function that opens the system file picker, and then the Import screen. */
export function useFileImport(): () => void {
  const { services } = useRuntime();
  const openImport = useOpenImport();
  return () => void openImport(services.filePicker.pickFiles());
}
