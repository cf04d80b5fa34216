import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { PRIMARY_GRADIENT, THEME_COLORS } from './colors';

extend([a11yPlugin]);

const neutralBackgrounds = ['background', 'sheet', 'surface', 'surfaceRaised', 'control'];
const tokenPairs = [
  ...['textPrimary', 'textMuted', 'accent', 'danger'].flatMap((text) =>
    neutralBackgrounds.map((background) => [text, background]),
  ),
  ...['accent', 'danger', 'warning', 'success'].map((tone) => [tone, `${tone}Surface`]),
  ['onAccent', 'accent'],
];

describe.each(['light', 'dark'])('%s theme', (colorScheme) => {
  test.each(tokenPairs)('%s on %s has a contrast ratio of at least 4.5', (textToken, backgroundToken) => {
    const colors = THEME_COLORS[colorScheme];

    expect(colord(colors[textToken]).contrast(colors[backgroundToken])).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(PRIMARY_GRADIENT)(
  'onPrimary on gradient stop %s has a contrast ratio of at least 4.5',
  (stopHex) => {
    expect(colord(THEME_COLORS.light.onPrimary).contrast(stopHex)).toBeGreaterThanOrEqual(4.5);
  },
);
