import { z } from 'zod';

import { chartJsonSchema, decodeChart, encodeChart, type NamedChart } from './chartJson';
import { parseVersionedJson, type FileHeader } from './versionedJson';

export const CHART_FILE_EXTENSION = 'bandchart';
export const CHART_FILE_SUFFIX = `.${CHART_FILE_EXTENSION}`;
export const CHART_FILE_HEADER: FileHeader = { format: 'bandchart', version: 1 };

const CONTROL_CHARACTERS_PATTERN = /[\u0000-\u001F]+/g;

const singleLineNameSchema = z
  .string()
  .overwrite((name) => name.replace(CONTROL_CHARACTERS_PATTERN, ' '))
  .pipe(chartJsonSchema.shape.name);

const chartFileSchema = z.object({ chart: chartJsonSchema.extend({ name: singleLineNameSchema }) });

/** Throws a `FormatError` that names the cause. The embedded thumbnail is never decoded. */
export function parseChartFile(text: string): NamedChart {
  return decodeChart(parseVersionedJson(text, CHART_FILE_HEADER, chartFileSchema).chart);
}

export function serializeChartFile(contents: NamedChart & { thumbnailBase64?: string }): string {
  return JSON.stringify({
    ...CHART_FILE_HEADER,
    chart: encodeChart(contents),
    thumbnail: contents.thumbnailBase64,
  });
}
