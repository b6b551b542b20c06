import { expect, test } from '@playwright/test';
import { openPreview, openTab, pressButton } from '../support/preview';
import { choosePhoto, createPackagePhoto } from '../support/scan';

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Scan');
});

test('reads the text of a chosen photo and adds no canned labels', async ({
  page,
}) => {
  await choosePhoto(page, await createPackagePhoto('6 FREE RANGE EGGS'));

  await expect(page.getByText('6 eggs', { exact: true })).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(1);
});

test('displays a chosen photo after a reload', async ({ page }) => {
  await choosePhoto(page, await createPackagePhoto('BASMATI RICE'));
  await expect(page.getByRole('checkbox')).toBeVisible();

  await page.reload();
  await openTab(page, 'Scan');
  await pressButton(page, /Continue your list/);

  await expect(
    page.getByLabel('See your photo').locator('img'),
  ).toHaveJSProperty('naturalWidth', 800);
});

test('explains a file that is not an image', async ({ page }) => {
  await choosePhoto(page, {
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });

  await expect(
    page.getByText('We couldn’t open that as a photo'),
  ).toBeVisible();
});

test('shows a dismissible note when there is no labeler model', async ({
  page,
}) => {
  test.skip(Boolean(process.env.LABELER_MODEL_PATH));
  const note = page.getByText(/reads only package text/);
  await choosePhoto(page, await createPackagePhoto('BASMATI RICE'));
  await expect(note).toBeInViewport();

  await pressButton(page, 'Dismiss note');

  await expect(note).toBeHidden();
});
