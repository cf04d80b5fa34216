import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { tapButton } from './app';
import { REPOSITORY_ROOT } from './baseConfig';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function createTestFile(name: string, contents: string | Uint8Array): TestFile {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(contents) };
}

export async function readRepositoryFile(filePath: string): Promise<TestFile> {
  return createTestFile(path.basename(filePath), await readFile(path.join(REPOSITORY_ROOT, filePath)));
}

/** Taps a button that shares a file, and returns the file that the preview downloads. */
export async function captureSharedFile(page: Page, buttonName: string): Promise<TestFile> {
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, buttonName)]);
  return createTestFile(download.suggestedFilename(), await readFile(await download.path()));
}

/** Taps a button that opens the file picker, and picks `files`. */
export async function pickFiles(page: Page, buttonName: string, files: TestFile[]): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), tapButton(page, buttonName)]);
  await fileChooser.setFiles(files);
}

/** Drops `file` on the page, which stands in for opening it from another app. */
export async function openIncomingFile(page: Page, file: TestFile): Promise<void> {
  await page.evaluate(
    ([name, base64]) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(
        new File([Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))], name),
      );
      window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    [file.name, file.buffer.toString('base64')],
  );
}
