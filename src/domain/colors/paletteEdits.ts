import { MAX_PALETTE_SIZE, type Chart, type PaletteColor } from '@/domain/chart/chart';

import { convertHsbToHex } from './hsb';
import { remapPalettes } from './remapPalettes';

const FIRST_SUGGESTED_HUE = 150;
// Close to the golden angle, so successive hues are far apart, and coprime with 360, so none repeats.
const SUGGESTED_HUE_STEP = 137;

export class PaletteSizeError extends RangeError {
  readonly colorCount: number;

  constructor(colorCount: number) {
    super(`colorCount ${colorCount} is outside 1..${MAX_PALETTE_SIZE}`);
    this.name = 'PaletteSizeError';
    this.colorCount = colorCount;
  }
}

export function assertPaletteSize(colorCount: number): void {
  if (colorCount < 1 || colorCount > MAX_PALETTE_SIZE) throw new PaletteSizeError(colorCount);
}

export function replaceColor(chart: Chart, paletteIndex: number, color: PaletteColor): Chart {
  return { ...chart, palette: chart.palette.map((entry, index) => (index === paletteIndex ? color : entry)) };
}

export function setColorHex(chart: Chart, paletteIndex: number, hex: string): Chart {
  return replaceColor(chart, paletteIndex, { ...chart.palette[paletteIndex], hex });
}

/** A blank `name` removes the yarn name. */
export function setYarnName(chart: Chart, paletteIndex: number, name: string): Chart {
  const { hex } = chart.palette[paletteIndex];
  const yarnName = name.trim();
  return replaceColor(chart, paletteIndex, yarnName ? { hex, yarnName } : { hex });
}

/** Returns a starting hex for a new entry, different from every entry of `palette`. */
export function suggestHex(palette: readonly PaletteColor[]): string {
  for (let hue = FIRST_SUGGESTED_HUE; ; hue += SUGGESTED_HUE_STEP) {
    const hex = convertHsbToHex({ hue: hue % 360, saturation: 60, brightness: 55 });
    if (palette.every((color) => color.hex !== hex)) return hex;
  }
}

/** Appends an entry. Throws `PaletteSizeError` if the palette is full. */
export function addColor(chart: Chart, hex: string): Chart {
  assertPaletteSize(chart.palette.length + 1);
  return { ...chart, palette: [...chart.palette, { hex }] };
}

/** True if a cell stores `paletteIndex` or an override displays it. */
export function isColorInUse(chart: Chart, paletteIndex: number): boolean {
  return (
    Object.values(chart.columnPalettes).some((columnPalette) => columnPalette.includes(paletteIndex)) ||
    chart.cells.includes(paletteIndex)
  );
}

/** Returns the index that the entry at `paletteIndex` has once the entry at `removedIndex` is gone. */
export function getIndexAfterRemoval(paletteIndex: number, removedIndex: number): number {
  return paletteIndex > removedIndex ? paletteIndex - 1 : paletteIndex;
}

/**
 * Cells that displayed `removedIndex` display `replacementIndex`, and every other cell keeps its displayed
 * color. Both index `chart.palette`; `replacementIndex` can be null if the color is not in use. Throws
 * `PaletteSizeError` for the only entry.
 */
export function removeColor(chart: Chart, removedIndex: number, replacementIndex: number | null): Chart {
  assertPaletteSize(chart.palette.length - 1);
  const isValidReplacement =
    replacementIndex === null
      ? !isColorInUse(chart, removedIndex)
      : replacementIndex !== removedIndex && replacementIndex in chart.palette;
  if (!isValidReplacement) {
    throw new RangeError(`replacementIndex ${replacementIndex} cannot replace removedIndex ${removedIndex}`);
  }

  const palette = chart.palette.filter((_, index) => index !== removedIndex);
  const indexMap = chart.palette.map((_, index) => {
    const keptIndex = index === removedIndex ? replacementIndex : index;
    return keptIndex === null ? null : getIndexAfterRemoval(keptIndex, removedIndex);
  });
  return remapPalettes([{ chart, indexMap }], palette)[0];
}
