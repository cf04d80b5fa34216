import { useEffect } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useOpenImport } from '@/hooks/useOpenImport';

/** Shows the Import screen for each file opened from another app. Mount it once, after the library loads. */
export function IncomingFileListener(): null {
  const { incomingFileSource } = useRuntime().services;
  const openImport = useOpenImport();

  useEffect(
    () =>
      incomingFileSource.subscribe(
        (uri) => void openImport(incomingFileSource.openFile(uri).then((file) => [file])),
      ),
    [incomingFileSource, openImport],
  );

  return null;
}
