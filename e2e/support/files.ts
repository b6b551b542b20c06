import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import type { FileChooser, Page } from '@playwright/test';
import { pressButton } from './preview';

/** Printing a PDF starts another browser. */
const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Presses the button `name` and returns the file that it downloads. */
export async function downloadFile(page: Page, name: string | RegExp) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: DOWNLOAD_TIMEOUT_MS }),
    pressButton(page, name),
  ]);
  return {
    fileName: download.suggestedFilename(),
    content: await readFile(await download.path()),
  };
}

export type ChosenFile = Parameters<FileChooser['setFiles']>[0];

/** Presses the button `name` and selects `file` in its file chooser. */
export async function chooseFile(page: Page, name: string, file: ChosenFile) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, name),
  ]);
  await fileChooser.setFiles(file);
}

export function chooseBackupFile(page: Page, name: string, text: string) {
  return chooseFile(page, name, {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}
