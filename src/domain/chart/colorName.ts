import { colord, extend } from 'colord';
import labPlugin from 'colord/plugins/lab';

import type { PaletteColor } from './chart';

extend([labPlugin]);

const NAMED_HEXES = {
  White: '#FFFFFF',
  Cream: '#F3EAD8',
  Beige: '#D9C5A0',
  Tan: '#B98F5E',
  Brown: '#7A4A2B',
  'Dark brown': '#42291A',
  'Light gray': '#C8C8C8',
  Gray: '#828282',
  Charcoal: '#38383C',
  Black: '#0A0A0A',
  Scarlet: '#F0282D',
  Red: '#B3261E',
  Burgundy: '#701C2C',
  Rust: '#A9482A',
  Coral: '#F5806E',
  Peach: '#F8C3A0',
  Orange: '#EE7F2D',
  Gold: '#D9A441',
  Yellow: '#F7E12E',
  'Pale yellow': '#F8EFA0',
  Olive: '#7A7A2E',
  Lime: '#8FDC32',
  Green: '#2E9E44',
  'Forest green': '#2C5A30',
  Sage: '#7FA078',
  Mint: '#B4E8C8',
  Teal: '#1F807C',
  Turquoise: '#35D4D4',
  'Sky blue': '#86BEE0',
  Blue: '#2A6CC8',
  'Royal blue': '#1E2FD8',
  'Slate blue': '#56738F',
  Navy: '#1B3358',
  Indigo: '#38307E',
  Purple: '#7A2E9E',
  Lavender: '#BBA6E0',
  Plum: '#63305A',
  Magenta: '#E022B8',
  Raspberry: '#C2365A',
  Pink: '#F07CA8',
  'Pale pink': '#EFC0C8',
};

const NAMED_COLORS = Object.entries(NAMED_HEXES).map(([name, hex]) => ({ name, lab: colord(hex).toLab() }));

function findNearestColorName(hex: string): string {
  const { l, a, b } = colord(hex).toLab();
  const distances = NAMED_COLORS.map(({ lab }) => Math.hypot(lab.l - l, lab.a - a, lab.b - b));
  return NAMED_COLORS[distances.indexOf(Math.min(...distances))].name;
}

/** Returns the yarn name if there is one, or else the nearest common color name. */
export function getColorName({ hex, yarnName }: PaletteColor): string {
  return yarnName ?? findNearestColorName(hex);
}
