import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

const BLACK_HEX = '#000000';
const WHITE_HEX = '#FFFFFF';

/** Returns black or white, whichever has the higher contrast on `backgroundHex`. It is at least 4.5:1. */
export function getContrastHex(backgroundHex: string): string {
  const background = colord(backgroundHex);
  return background.contrast(WHITE_HEX) > background.contrast(BLACK_HEX) ? WHITE_HEX : BLACK_HEX;
}
