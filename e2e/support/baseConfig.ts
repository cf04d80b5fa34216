import { existsSync } from 'node:fs';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

const PREVIEW_PORT = 4173;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => path.join(directory, command)))
      .find(existsSync);
  if (!chromiumPath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  return chromiumPath;
}

/** Serves dist/preview, unless PREVIEW_URL names a running server such as `npm run dev`. */
export const baseConfig: PlaywrightTestConfig = {
  outputDir: path.join(REPOSITORY_ROOT, 'dist/test-results'),
  reporter: 'list',
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    actionTimeout: 20_000,
    hasTouch: true,
    launchOptions: { executablePath: findChromiumPath() },
    locale: 'en-US',
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `npx sirv dist/preview --host 127.0.0.1 --port ${PREVIEW_PORT} --quiet`,
        cwd: REPOSITORY_ROOT,
        port: PREVIEW_PORT,
      },
};
