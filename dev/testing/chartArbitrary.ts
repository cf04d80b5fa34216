import fc from 'fast-check';

import { createChart, WEAVE_TYPES, type Chart, type ColumnPalettes } from '@/domain/chart/chart';

export const hexArbitrary: fc.Arbitrary<string> = fc
  .nat(0xffffff)
  .map((rgb) => `#${rgb.toString(16).padStart(6, '0').toUpperCase()}`);

function createArrayArbitrary<Item>(item: fc.Arbitrary<Item>, length: number): fc.Arbitrary<Item[]> {
  return fc.array(item, { minLength: length, maxLength: length });
}

function createColumnPalettesArbitrary(width: number, paletteSize: number): fc.Arbitrary<ColumnPalettes> {
  const columnPalette = createArrayArbitrary(fc.option(fc.nat(paletteSize - 1), { freq: 2 }), paletteSize);
  return fc
    .array(fc.tuple(fc.nat(width - 1), columnPalette), { maxLength: 4 })
    .map((entries) => entries.filter(([, overrides]) => overrides.some((index) => index !== null)))
    .map((entries) => Object.fromEntries(entries));
}

/** Charts of up to 12×12 cells and 8 colors, with column overrides and guidelines. */
export const chartArbitrary: fc.Arbitrary<Chart> = fc
  .record({
    width: fc.integer({ min: 1, max: 12 }),
    height: fc.integer({ min: 1, max: 12 }),
    paletteSize: fc.integer({ min: 1, max: 8 }),
    weaveType: fc.constantFrom(...WEAVE_TYPES),
  })
  .chain(({ width, height, paletteSize, weaveType }) =>
    fc
      .record({
        cells: createArrayArbitrary(fc.nat(paletteSize - 1), width * height).map((cells) =>
          Uint8Array.from(cells),
        ),
        palette: createArrayArbitrary(
          hexArbitrary.map((hex) => ({ hex })),
          paletteSize,
        ),
        columnPalettes: createColumnPalettesArbitrary(width, paletteSize),
        guides: fc.record(
          { enabled: fc.boolean(), spacing: fc.integer({ min: 1, max: 100 }), offset: fc.nat(width - 1) },
          { noNullPrototype: true },
        ),
        rowDirection: fc.constantFrom('topDown', 'bottomUp'),
      })
      .map((contents) => ({ ...createChart({ width, height }, weaveType), ...contents })),
  );
