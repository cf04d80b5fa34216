import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/baseConfig';

const TABLET_TAG = /@tablet/;

const devices = {
  small: { viewport: { width: 360, height: 640 }, safeAreaInsets: { top: 24, bottom: 16 } },
  phone: { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
  landscape: { viewport: { width: 844, height: 390 }, safeAreaInsets: { left: 47, right: 47, bottom: 21 } },
  tablet: { viewport: { width: 1180, height: 820 }, safeAreaInsets: { top: 24, bottom: 20 } },
};

const themedProjects = Object.entries(devices).flatMap(([deviceName, device]) =>
  (['light', 'dark'] as const).map((colorScheme) => ({
    name: `${deviceName}-${colorScheme}`,
    grepInvert: deviceName === 'tablet' ? undefined : TABLET_TAG,
    use: { ...device, colorScheme, deviceScaleFactor: deviceName === 'tablet' ? 1.5 : 2 },
  })),
);

export default defineConfig({
  ...baseConfig,
  projects: [
    ...themedProjects,
    { name: 'large-text', grepInvert: TABLET_TAG, use: { ...devices.small, fontScale: 2 } },
  ],
});
