import type { ExternalFile, FilePicker, IncomingFileSource } from '@/services/services';

import { FakeIncomingFileSource } from '../memory/fakeExternalFiles';

function createExternalFile(file: File): ExternalFile {
  return {
    name: file.name,
    byteLength: file.size,
    readBytes: async (byteOffset, byteCount) =>
      new Uint8Array(await file.slice(byteOffset, byteOffset + byteCount).arrayBuffer()),
    dispose: async () => {},
  };
}

export const browserFilePicker: FilePicker = {
  pickFiles: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
      input.onchange = () => resolve(Array.from(input.files ?? [], createExternalFile));
      input.oncancel = () => resolve([]);
      input.click();
    }),
};

/** A file dropped on the page stands in for one opened from another app. */
export function createDroppedFileSource(): IncomingFileSource {
  const fileSource = new FakeIncomingFileSource();
  window.addEventListener('dragover', (event) => event.preventDefault());
  window.addEventListener('drop', (event) => {
    event.preventDefault();
    for (const file of event.dataTransfer?.files ?? []) fileSource.emitFile(createExternalFile(file));
  });
  return fileSource;
}
