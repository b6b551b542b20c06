import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { chooseFile, type ChosenFile } from './files';
import { openTab, pressButton } from './preview';

/** Longer than the shutter's double tap guard. */
const SHUTTER_DELAY_MS = 400;

/** Opens Scan and grants the camera permission. */
export async function startCamera(page: Page) {
  await openTab(page, 'Scan');
  await pressButton(page, 'Take photo');
  await expect(page.getByRole('button', { name: 'Next scene' })).toBeVisible();
  await page.waitForTimeout(SHUTTER_DELAY_MS);
}

export function choosePhoto(page: Page, file: ChosenFile) {
  return chooseFile(page, 'Choose photo', file);
}

/** Returns a PNG file of a label that reads `text`. */
export async function createPackagePhoto(text: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="#F4E6CF"/>
    <text x="400" y="320" text-anchor="middle" font-family="sans-serif" font-size="52">${text}</text>
  </svg>`;
  const buffer = await sharp(Buffer.from(svg)).png().toBuffer();
  return { name: 'package.png', mimeType: 'image/png', buffer };
}
