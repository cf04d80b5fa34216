import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import fc from 'fast-check';

import { THEME_COLORS } from '@/theme/colors';
import { hexArbitrary } from '@dev/testing/chartArbitrary';

import { getCardTint } from './cardTint';

extend([a11yPlugin]);

test.each(['light', 'dark'] as const)('muted text has 4.5:1 contrast on any %s card tint', (colorScheme) => {
  const textColor = colord(THEME_COLORS[colorScheme].textMuted);

  fc.assert(
    fc.property(hexArbitrary, (accentHex) => {
      expect(textColor.contrast(getCardTint(accentHex, colorScheme).gradientStart)).toBeGreaterThanOrEqual(
        4.5,
      );
    }),
  );
});
