import { MAX_PALETTE_SIZE, type Chart, type PaletteColor } from '@/domain/chart/chart';
import { resolvePaletteIndex } from '@/domain/chart/displayedColors';
import { assertPaletteSize } from '@/domain/colors/paletteEdits';
import { getStoredIndices } from '@/domain/colors/storedIndices';

/** Keeps the position of the first entry with each hex, and the first yarn name given to it. */
function deduplicateByHex(colors: readonly PaletteColor[]): PaletteColor[] {
  const colorByHex = new Map<string, PaletteColor>();
  for (const color of colors) {
    if (!colorByHex.get(color.hex)?.yarnName) colorByHex.set(color.hex, color);
  }
  return [...colorByHex.values()];
}

function getDisplayedHexes(chart: Chart): string[] {
  const displayedIndices = Array.from({ length: chart.width }, (_, columnIndex) =>
    getStoredIndices(chart, columnIndex).map((index) => resolvePaletteIndex(chart, columnIndex, index)),
  );
  return displayedIndices.flat().map((paletteIndex) => chart.palette[paletteIndex].hex);
}

/**
 * Merges the two palettes by hex, `first`'s entries first. Entries that no cell displays are dropped,
 * last first, only as far as the palette size limit requires. Throws `PaletteSizeError`.
 */
export function mergePalettes(first: Chart, second: Chart, hasPadding: boolean): PaletteColor[] {
  const colors = deduplicateByHex([...first.palette, ...second.palette]);
  if (colors.length <= MAX_PALETTE_SIZE) return colors;

  const keptHexes = new Set([...getDisplayedHexes(first), ...getDisplayedHexes(second)]);
  if (hasPadding) keptHexes.add(first.palette[0].hex);
  assertPaletteSize(keptHexes.size);

  for (const { hex } of colors) {
    if (keptHexes.size < MAX_PALETTE_SIZE) keptHexes.add(hex);
  }
  return colors.filter(({ hex }) => keptHexes.has(hex));
}
