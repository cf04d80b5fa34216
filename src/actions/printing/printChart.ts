import type { Runtime } from '@/actions/runtime';
import { createExportPath, type ExportFile } from '@/actions/sharing/exportFiles';
import { PAPER_POINT_SIZES } from '@/domain/printing/paper';
import { createPrintHtml } from '@/domain/printing/printHtml';
import type { PrintJob } from '@/domain/printing/printJob';
import type { PrintRequest } from '@/services/services';

function createPrintRequest(job: PrintJob): PrintRequest {
  return { html: createPrintHtml(job), ...PAPER_POINT_SIZES[job.options.paperFormat] };
}

export async function printChart({ services }: Runtime, job: PrintJob): Promise<void> {
  await services.printService.printHtml(createPrintRequest(job));
}

export async function exportChartPdf(runtime: Runtime, job: PrintJob): Promise<ExportFile> {
  const path = createExportPath(runtime, job.text.title, 'pdf');
  await runtime.services.printService.writePdf(createPrintRequest(job), path);
  return { path, mimeType: 'application/pdf', uti: 'com.adobe.pdf' };
}
