import { expect, type FileChooser, type Page } from '@playwright/test';
import { openTab, pressButton } from './preview';

/** Opens Scan and grants the camera permission. */
export async function startCamera(page: Page) {
  await openTab(page, 'Scan');
  await pressButton(page, 'Take photo');
  await expect(page.getByRole('button', { name: 'Next scene' })).toBeVisible();
  // Outlasts the shutter's double tap guard.
  await page.waitForTimeout(400);
}

export async function choosePhoto(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose photo'),
  ]);
  await fileChooser.setFiles(file);
}
