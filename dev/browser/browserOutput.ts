import type { PrintRequest, PrintService, ShareService } from '@/services/services';

/** `uri` comes from `BrowserFileStore.getFileUri`. */
function downloadFile(uri: string): void {
  const [href, encodedFileName] = uri.split('#');
  Object.assign(document.createElement('a'), { href, download: decodeURIComponent(encodedFileName) }).click();
}

export const browserShareService: ShareService = {
  isSharingAvailable: async () => true,
  isEmailAvailable: async () => true,
  async shareFile({ uri, mimeType }) {
    // A page cannot write a PDF, so writePdf has opened the print dialog instead.
    if (mimeType !== 'application/pdf') downloadFile(uri);
  },
  composeEmail: async ({ attachmentUris }) => attachmentUris.forEach(downloadFile),
};

async function openPrintDialog({ html }: PrintRequest): Promise<void> {
  document.querySelector('iframe[title="Print"]')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    title: 'Print',
    srcdoc: html,
    hidden: true,
  });
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}

export const browserPrintService: PrintService = { printHtml: openPrintDialog, writePdf: openPrintDialog };
