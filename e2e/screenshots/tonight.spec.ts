import { expect, type Page, test } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { LONGEST_MEAL_NAME, LONGEST_NOTES } from '../support/longText';
import {
  fillField,
  openPreview,
  pressButton,
  pressControl,
} from '../support/preview';

async function waitForToastToExpire(page: Page) {
  await page.getByRole('alert').waitFor();
  await page.getByRole('alert').waitFor({ state: 'hidden' });
}

test('empty', async ({ page }) => {
  await openPreview(page);
  await captureScreen(page, 'tonight-empty');
});

test('idea with a backup', async ({ page }) => {
  await openPreview(page, 'data=sample');
  await captureScreen(page, 'tonight-idea');
  await expect(page.getByText('Cook from leftovers')).toBeInViewport();
  await pressButton(page, 'Switch');
  await captureScreen(page, 'tonight-switched');
});

for (const status of ['Leftovers', 'Eating out', 'No plan']) {
  test(status, async ({ page }) => {
    await openPreview(page, 'data=sample');
    await pressButton(page, 'Edit tonight');
    await pressControl(page, 'radio', status);
    await pressButton(page, 'Clear and change');
    await pressButton(page, 'Save');
    await waitForToastToExpire(page);
    await captureScreen(
      page,
      `tonight-${status.toLowerCase().replace(' ', '-')}`,
    );
  });
}

test('longest text', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'Add by name');
  await fillField(page, 'Meal', LONGEST_MEAL_NAME);
  await fillField(page, 'Backup', LONGEST_MEAL_NAME);
  await fillField(page, 'Notes', LONGEST_NOTES);
  await pressButton(page, 'Save');
  await waitForToastToExpire(page);
  await page.getByText('Plan a dinner').scrollIntoViewIfNeeded();
  await captureScreen(page, 'tonight-longest-text');
});

test('large text', async ({ page }) => {
  await openPreview(page, 'data=sample&textSize=200');
  await captureScreen(page, 'tonight-large-text');
});

test('menu and tomorrow’s notes', async ({ page }) => {
  await openPreview(page, 'data=sample');
  await pressButton(page, /Tomorrow/);
  await fillField(
    page,
    'Notes',
    'Defrost the cod and buy lemons on the way home',
  );
  await pressButton(page, 'Save');
  await waitForToastToExpire(page);
  await page
    .getByRole('button', { name: /Defrost the cod/ })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'tonight-tomorrow-notes');
  await pressButton(page, 'Options for tonight');
  await captureScreen(page, 'tonight-menu');
});
