import { expect, type Page, test } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { LONGEST_MEAL_NAME } from '../support/longText';
import {
  fillField,
  openPreview,
  openTab,
  pressButton,
} from '../support/preview';

async function openFavourites(page: Page, query = 'data=sample') {
  await openPreview(page, query);
  await openTab(page, 'Favourites');
}

test('empty', async ({ page }) => {
  await openFavourites(page, '');
  await captureScreen(page, 'favourites-empty');
});

test('list and search', async ({ page }) => {
  await openFavourites(page);
  await captureScreen(page, 'favourites-list');
  await fillField(page, 'Search favourites', 'lasagne');
  await captureScreen(page, 'favourites-no-results');
});

test('planning a favourite', async ({ page }) => {
  await openFavourites(page);
  await page
    .getByRole('button', { name: /^Options for/ })
    .first()
    .click();
  await captureScreen(page, 'favourites-menu');
  await pressButton(page, 'Add to a night');
  await page.getByText('Add to which night?').waitFor();
  await captureScreen(page, 'favourites-night-picker');
  await pressButton(page, /^Tonight/);
  await page.getByText('Replace or set as backup?').waitFor();
  await captureScreen(page, 'favourites-replace');
});

test('swipe to delete', async ({ page }) => {
  await openFavourites(page);
  const row = page.getByRole('button', { name: /^Spaghetti bolognese/ });
  const { x, y, width } = await row.boundingBox();
  await page.mouse.move(x + width - 10, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + width - 170, y + 20, { steps: 8 });
  await captureScreen(page, 'favourites-swipe');
  await page.mouse.up();
  await expect(page.getByText('Removed from favourites')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await captureScreen(page, 'favourites-removed');
});

test('longest text at large size', async ({ page }) => {
  await openPreview(page, 'data=sample&textSize=200');
  await pressButton(page, 'Edit tonight');
  await fillField(page, 'Meal', LONGEST_MEAL_NAME);
  await pressButton(page, 'Add to favourites');
  await page.getByText('Saved to favourites').waitFor();
  await page.reload();
  await openTab(page, 'Favourites');
  await captureScreen(page, 'favourites-large-text');
});

test('adding a duplicate', async ({ page }) => {
  await openFavourites(page);
  await pressButton(page, 'Add a favourite');
  await expect(page.getByRole('textbox', { name: 'Meal name' })).toBeFocused();
  await fillField(page, 'Meal name', 'fish pie');
  await pressButton(page, 'Save');
  await captureScreen(page, 'favourites-duplicate');
});
