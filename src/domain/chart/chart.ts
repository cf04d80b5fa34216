import type { WarpPlanInputs } from '@/domain/weaving/warpPlanInputs';

export const MAX_CHART_WIDTH = 400;
export const MAX_CHART_HEIGHT = 2000;
export const MAX_PALETTE_SIZE = 32;
export const MAX_GUIDE_SPACING = 100;
export const MAX_YARN_NAME_LENGTH = 40;

export const WEAVE_TYPES = [
  'pickup',
  'pebble',
  'supplementaryWeft',
  'doubleWeave',
  'inkle',
  'warpFloat',
] as const;

export type WeaveType = (typeof WEAVE_TYPES)[number];

/** `topDown` shows row number 1 at the top, `bottomUp` at the bottom. */
export type RowDirection = 'topDown' | 'bottomUp';

/** A palette entry. Its palette index is its position in `Chart.palette`. */
export interface PaletteColor {
  /** Uppercase `#RRGGBB`. */
  readonly hex: string;
  readonly yarnName?: string;
}

/** Maps a cell's palette index to the one displayed. A null or missing entry is no override. */
export type ColumnPalette = readonly (number | null)[];

/** Keyed by column index. A column without overrides has no key. */
export type ColumnPalettes = Readonly<Record<number, ColumnPalette>>;

/** Guidelines fall after column numbers `offset + k × spacing`. */
export interface Guides {
  readonly enabled: boolean;
  readonly spacing: number;
  readonly offset: number;
}

export interface ChartSize {
  readonly width: number;
  readonly height: number;
}

/** Stored with the chart, but outside the edit history and the lock. */
export interface ChartOptions {
  readonly rowDirection: RowDirection;
  /** Draws odd row indices half a cell to the right. Applies to double weave only. */
  readonly hasOffsetRows: boolean;
  /** Null selects the weave type's default. */
  readonly floatLimit: number | null;
  /** Null selects the default inputs. */
  readonly warpPlanInputs: WarpPlanInputs | null;
}

/** A chart's contents. Its name, folder, lock and dates are in its `ChartSummary`. */
export interface Chart extends ChartSize, ChartOptions {
  readonly weaveType: WeaveType;
  /** Palette indices, row-major, with row index 0 at the top. Edits copy it and never mutate it. */
  readonly cells: Uint8Array;
  readonly palette: readonly PaletteColor[];
  readonly columnPalettes: ColumnPalettes;
  readonly guides: Guides;
}

export interface CellPosition {
  readonly rowIndex: number;
  readonly columnIndex: number;
}

/** Half-open: `startIndex` is included and `endIndex` is not. */
export interface IndexRange {
  readonly startIndex: number;
  readonly endIndex: number;
}

export type Axis = 'row' | 'column';

const DEFAULT_PALETTE: readonly PaletteColor[] = [
  { hex: '#F3EAD8' },
  { hex: '#B3261E' },
  { hex: '#1F3A5F' },
  { hex: '#D9A441' },
];

export const DEFAULT_GUIDES: Guides = { enabled: false, spacing: 5, offset: 0 };

export const DEFAULT_CHART_OPTIONS: ChartOptions = {
  rowDirection: 'topDown',
  hasOffsetRows: false,
  floatLimit: null,
  warpPlanInputs: null,
};

export class ChartSizeError extends RangeError {
  readonly size: ChartSize;

  constructor({ width, height }: ChartSize) {
    super(`size ${width}×${height} is outside 1×1..${MAX_CHART_WIDTH}×${MAX_CHART_HEIGHT}`);
    this.name = 'ChartSizeError';
    this.size = { width, height };
  }
}

export function assertChartSize(size: ChartSize): void {
  const { width, height } = size;
  if (width < 1 || width > MAX_CHART_WIDTH || height < 1 || height > MAX_CHART_HEIGHT) {
    throw new ChartSizeError(size);
  }
}

/** Returns a chart filled with palette index 0. */
export function createChart(size: ChartSize, weaveType: WeaveType): Chart {
  assertChartSize(size);
  return {
    ...DEFAULT_CHART_OPTIONS,
    width: size.width,
    height: size.height,
    weaveType,
    cells: new Uint8Array(size.width * size.height),
    palette: DEFAULT_PALETTE,
    columnPalettes: {},
    guides: DEFAULT_GUIDES,
  };
}
