import { expect, test } from '@playwright/test';
import {
  fillField,
  openPreview,
  openTab,
  pressButton,
  setPreviewQuery,
} from '../support/preview';

test('a reload keeps a commit that follows a rollback', async ({ page }) => {
  await openPreview(page, 'database=full');
  await openTab(page, 'Favourites');
  await pressButton(page, 'Add a favourite');
  await fillField(page, 'Meal name', 'Tacos');
  await page.keyboard.press('Enter');
  await page.getByText('We couldn’t save that').first().waitFor();
  await setPreviewQuery(page, '');
  await page.getByRole('textbox', { name: 'Meal name' }).press('Enter');
  await page.getByText('Saved to favourites').waitFor();

  await page.reload();
  await openTab(page, 'Favourites');

  await expect(
    page.getByRole('button', { name: 'Tacos', exact: true }),
  ).toBeVisible();
});
