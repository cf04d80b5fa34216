import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import type { PrintRequest, PrintService } from '../services';

/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

async function renderPdf(request: PrintRequest): Promise<string> {
  // Without textZoom, Android applies the system font scale to the page.
  const { uri } = await printToFileAsync({ ...request, textZoom: 100 });
  return uri;
}

export const devicePrintService: PrintService = {
  // Given HTML, the Android print dialog ignores the page size, so it is given a PDF.
  async printHtml(request) {
    try {
      await printAsync({ uri: await renderPdf(request) });
    } catch (error) {
      const isCancelled = error instanceof Error && 'code' in error && error.code === PRINT_CANCELLED_CODE;
      if (!isCancelled) throw error;
    }
  },

  async writePdf(request, cachePath) {
    const destination = new File(Paths.cache, cachePath);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(await renderPdf(request)).move(destination);
  },
};
