import { test as baseTest, expect } from '@playwright/test';

interface Options {
  fontScale: number;
  safeAreaInsets: { top?: number; right?: number; bottom?: number; left?: number };
}

/** Warnings that libraries print in a development bundle, and Chromium's software GPU notices. */
const THIRD_PARTY_WARNING_PATTERN =
  /props\.pointerEvents is deprecated|"shadow\*" style props|GL Driver Message|software WebGL|Reduced motion setting|could not find scrollable ref|keyboardShouldPersistTaps|keyboardDismissMode|No unused container available/;

/** Playwright's `test`, with emulated insets and text size. A console error or warning fails the test. */
export const test = baseTest.extend<Options>({
  fontScale: [1, { option: true }],
  safeAreaInsets: [{}, { option: true }],
  page: async ({ page, fontScale, safeAreaInsets }, runTest) => {
    const consoleProblems: string[] = [];
    page.on('pageerror', (error) => consoleProblems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !THIRD_PARTY_WARNING_PATTERN.test(message.text()))
        consoleProblems.push(message.text());
    });
    // Against a development server, Fast Refresh would otherwise reload the page during a test.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    const session = await page.context().newCDPSession(page);
    await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * fontScale } });
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });

    await runTest(page);

    expect(consoleProblems).toEqual([]);
  },
});

export { expect };
