import { fromUint8Array, toUint8Array } from 'js-base64';
import { z } from 'zod';

import {
  assertChartSize,
  DEFAULT_CHART_OPTIONS,
  DEFAULT_GUIDES,
  MAX_GUIDE_SPACING,
  MAX_PALETTE_SIZE,
  MAX_YARN_NAME_LENGTH,
  WEAVE_TYPES,
  type Chart,
  type ColumnPalette,
  type ColumnPalettes,
  type PaletteColor,
} from '@/domain/chart/chart';
import { getRowNumber } from '@/domain/chart/rowNumbers';
import { truncateName } from '@/domain/library/names';
import { warpPlanInputsSchema } from '@/domain/weaving/warpPlanInputs';

import { FormatError, truncateQuotedValue } from './formatError';

const HEX_PATTERN = /^#?([0-9A-F]{6})$/i;
const COLUMN_KEY_PATTERN = /^(0|[1-9]\d*)$/;

export interface NamedChart {
  readonly name: string;
  readonly chart: Chart;
}

/** The shape of a chart file's `chart` key. `decodeChart` checks the rules that have their own message. */
export const chartJsonSchema = z.object({
  name: z.string().trim().min(1),
  width: z.int(),
  height: z.int(),
  weaveType: z.enum(WEAVE_TYPES),
  cells: z.string(),
  palette: z.array(z.object({ index: z.int(), hex: z.string(), yarnName: z.string().optional() })),
  columnPalettes: z
    .record(z.string(), z.array(z.int().min(0).nullable()).max(MAX_PALETTE_SIZE).readonly().nullable())
    .optional(),
  guides: z
    .object({ enabled: z.boolean(), spacing: z.int().min(1).max(MAX_GUIDE_SPACING), offset: z.int().min(0) })
    .optional(),
  rowDirection: z.enum(['topDown', 'bottomUp']).optional(),
  hasOffsetRows: z.boolean().optional(),
  floatLimit: z.int().min(1).optional(),
  warpPlanInputs: warpPlanInputsSchema.optional(),
});

type ChartJson = z.infer<typeof chartJsonSchema>;

function decodePalette({ palette }: ChartJson): PaletteColor[] {
  if (palette.length < 1 || palette.length > MAX_PALETTE_SIZE) {
    throw new FormatError({ type: 'invalidPaletteSize', colorCount: palette.length });
  }
  const sortedPalette = [...palette].sort((first, second) => first.index - second.index);
  return sortedPalette.map(({ index, hex, yarnName }, paletteIndex) => {
    if (index !== paletteIndex) throw new FormatError({ type: 'invalidPaletteIndices' });
    const hexDigits = HEX_PATTERN.exec(hex)?.[1];
    if (!hexDigits) throw new FormatError({ type: 'invalidHex', hex: truncateQuotedValue(hex) });
    const color = { hex: `#${hexDigits.toUpperCase()}` };
    return yarnName ? { ...color, yarnName: [...yarnName].slice(0, MAX_YARN_NAME_LENGTH).join('') } : color;
  });
}

function decodeColumnPalettes({ columnPalettes = {}, width, palette }: ChartJson): ColumnPalettes {
  const decodedPalettes: Record<number, ColumnPalette> = {};
  for (const [columnKey, overrides] of Object.entries(columnPalettes)) {
    const columnIndex = Number(columnKey);
    if (!COLUMN_KEY_PATTERN.test(columnKey) || columnIndex >= width) {
      throw new FormatError({ type: 'overrideOutsideChart', width });
    }
    if (overrides?.some((paletteIndex) => paletteIndex !== null && paletteIndex >= palette.length)) {
      throw new FormatError({ type: 'overrideOutsidePalette', columnNumber: columnIndex + 1 });
    }
    if (overrides?.some((paletteIndex) => paletteIndex !== null)) decodedPalettes[columnIndex] = overrides;
  }
  return decodedPalettes;
}

function decodeBase64(base64: string): Uint8Array {
  try {
    return toUint8Array(base64);
  } catch {
    throw new FormatError({ type: 'invalidBase64' });
  }
}

function assertValidSize({ width, height }: ChartJson): void {
  try {
    assertChartSize({ width, height });
  } catch {
    throw new FormatError({ type: 'invalidSize', width, height });
  }
}

function assertValidCells(chart: Chart): void {
  const { cells, width, height } = chart;
  const expectedCount = width * height;
  if (cells.length !== expectedCount) {
    throw new FormatError({ type: 'cellCountMismatch', expectedCount, actualCount: cells.length });
  }
  const paletteSize = chart.palette.length;
  for (let cellIndex = 0; cellIndex < expectedCount; cellIndex++) {
    if (cells[cellIndex] >= paletteSize) {
      const rowNumber = getRowNumber(chart, Math.floor(cellIndex / width));
      throw new FormatError({ type: 'cellOutsidePalette', rowNumber, columnNumber: (cellIndex % width) + 1 });
    }
  }
}

export function decodeChart(json: ChartJson): NamedChart {
  assertValidSize(json);
  const chart: Chart = {
    width: json.width,
    height: json.height,
    weaveType: json.weaveType,
    palette: decodePalette(json),
    columnPalettes: decodeColumnPalettes(json),
    cells: decodeBase64(json.cells),
    guides: json.guides ?? DEFAULT_GUIDES,
    rowDirection: json.rowDirection ?? DEFAULT_CHART_OPTIONS.rowDirection,
    hasOffsetRows: json.hasOffsetRows ?? DEFAULT_CHART_OPTIONS.hasOffsetRows,
    floatLimit: json.floatLimit ?? DEFAULT_CHART_OPTIONS.floatLimit,
    warpPlanInputs: json.warpPlanInputs ?? DEFAULT_CHART_OPTIONS.warpPlanInputs,
  };
  assertValidCells(chart);
  return { name: truncateName(json.name), chart };
}

/** An option at its default is `undefined`, which `JSON.stringify` omits. */
export function encodeChart({ name, chart }: NamedChart): ChartJson {
  return {
    name,
    width: chart.width,
    height: chart.height,
    weaveType: chart.weaveType,
    cells: fromUint8Array(chart.cells),
    palette: chart.palette.map(({ hex, yarnName }, index) => ({ index, hex, yarnName })),
    columnPalettes: chart.columnPalettes,
    guides: chart.guides,
    rowDirection: chart.rowDirection === DEFAULT_CHART_OPTIONS.rowDirection ? undefined : chart.rowDirection,
    hasOffsetRows: chart.hasOffsetRows || undefined,
    floatLimit: chart.floatLimit ?? undefined,
    warpPlanInputs: chart.warpPlanInputs ?? undefined,
  };
}
