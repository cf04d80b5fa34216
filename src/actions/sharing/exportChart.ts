import type { SkTypeface } from '@shopify/react-native-skia';
import { fromUint8Array } from 'js-base64';

import type { Runtime } from '@/actions/runtime';
import { loadChart } from '@/actions/storage/charts';
import { flushSaves } from '@/actions/storage/flushSaves';
import type { Chart } from '@/domain/chart/chart';
import { CHART_FILE_EXTENSION, serializeChartFile } from '@/domain/formats/chartFile';
import type { NamedChart } from '@/domain/formats/chartJson';
import { getChartSummary } from '@/domain/library/librarySnapshot';
import { i18n } from '@/i18n';
import { renderChartImage } from '@/rendering/export/renderChartImage';
import { renderThumbnailPng } from '@/rendering/thumbnails/renderThumbnail';
import { reportError } from '@/services/reportError';

import { createExportPath, type ExportFile } from './exportFiles';

const EMBEDDED_THUMBNAIL_WIDTH = 180;

// app.json declares the same MIME type and identifier, so that other apps open the file in Warpline.
const CHART_FILE_TYPE = { mimeType: 'application/x-bandchart', uti: 'app.warpline.bandchart' };
const PNG_FILE_TYPE = { mimeType: 'image/png', uti: 'public.png' };

/** Saves pending changes first, because the system can terminate the app while a share target is open. */
export async function loadChartForExport(runtime: Runtime, chartId: string): Promise<NamedChart> {
  const { name } = getChartSummary(runtime.libraryStore.getState().library, chartId);
  await flushSaves(runtime);
  return { name, chart: await loadChart(runtime, chartId) };
}

/** Returns undefined if rendering fails, because a chart file is complete without its thumbnail. */
function renderThumbnailBase64({ services }: Runtime, chart: Chart): string | undefined {
  try {
    return fromUint8Array(renderThumbnailPng(chart, EMBEDDED_THUMBNAIL_WIDTH));
  } catch (error) {
    reportError(services, error);
    return undefined;
  }
}

export async function exportChartFile(runtime: Runtime, { name, chart }: NamedChart): Promise<ExportFile> {
  const thumbnailBase64 = renderThumbnailBase64(runtime, chart);
  const path = createExportPath(runtime, name, CHART_FILE_EXTENSION);
  await runtime.services.cacheFileStore.writeFile(path, serializeChartFile({ name, chart, thumbnailBase64 }));
  return { path, ...CHART_FILE_TYPE };
}

export async function exportChartImage(
  runtime: Runtime,
  { name, chart }: NamedChart,
  typeface: SkTypeface | null,
): Promise<ExportFile> {
  const { width, height } = chart;
  const detail = i18n.t('sharing.imageSubtitle', {
    width,
    height,
    weaveType: i18n.t(`common.weaveTypes.${chart.weaveType}`),
  });
  const path = createExportPath(runtime, name, 'png');
  await runtime.services.cacheFileStore.writeFile(
    path,
    renderChartImage(chart, { heading: name, detail }, typeface),
  );
  return { path, ...PNG_FILE_TYPE };
}

export async function composeChartEmail(
  runtime: Runtime,
  name: string,
  attachments: readonly ExportFile[],
): Promise<void> {
  const { shareService, cacheFileStore } = runtime.services;
  await shareService.composeEmail({
    subject: i18n.t('sharing.email.subject', { name }),
    body: i18n.t('sharing.email.body', { name }),
    attachmentUris: attachments.map(({ path }) => cacheFileStore.getFileUri(path)),
  });
}
