import { test } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import {
  addFoods,
  getIdeasFor,
  openConfirm,
  openFirstIdea,
} from '../support/ideas';
import {
  fillField,
  openPreview,
  pressButton,
  pressControl,
  setPreviewQuery,
} from '../support/preview';

const TYPICAL_FOODS = '2 carrots, rice, broccoli, 2 cooked chicken';
const LONGEST_FOODS =
  '20 butternut squash, 12 dry wholewheat pasta, sun-dried tomatoes, smoked mackerel, spring onions, feta, peas, kale, leek, ham, banana, soy sauce, garlic, eggs, sweet chilli sauce';

test('Confirm', async ({ page }) => {
  await openPreview(page);
  await openConfirm(page);
  await captureScreen(page, 'confirm-empty');
  await fillField(page, 'Add a food', 'ch');
  await captureScreen(page, 'confirm-suggestions');
  await addFoods(page, '2 eggs, leftover rice and brocoli');
  await captureScreen(page, 'confirm-misspelling');
  await pressButton(page, /as your own food/);
  await captureScreen(page, 'confirm-category-sheet');
  await pressButton(page, 'Sauce');
  await captureScreen(page, 'confirm-vegetarian-sheet');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Broccoli');
  await captureScreen(page, 'confirm-list');
  await pressButton(page, 'Change Rice');
  await fillField(page, 'What is it really?', 'noo');
  await captureScreen(page, 'confirm-change-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete Broccoli');
  await captureScreen(page, 'confirm-deleted');
});

test('Ideas and Idea Detail', async ({ page }) => {
  await openPreview(page, 'data=sample');
  await getIdeasFor(page, TYPICAL_FOODS);
  await captureScreen(page, 'ideas-list');
  await openFirstIdea(page);
  await captureScreen(page, 'idea-detail');
  await page.getByRole('checkbox').first().click();
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'idea-steps');
  await pressButton(page, 'Add to another night');
  await captureScreen(page, 'idea-night-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add to tonight');
  await captureScreen(page, 'idea-replace-sheet');
  await setPreviewQuery(page, 'database=full');
  await pressButton(page, 'Replace');
  await captureScreen(page, 'idea-save-error');
});

test('Ideas with filters that exclude everything', async ({ page }) => {
  await openPreview(page);
  await getIdeasFor(page, '2 chicken, rice');
  await pressControl(page, 'radio', '15 min');
  await captureScreen(page, 'ideas-no-match');
});

test('Ideas for foods that make no dinner', async ({ page }) => {
  await openPreview(page);
  await getIdeasFor(page, 'banana');
  await captureScreen(page, 'ideas-no-dinner');
});

for (const [variant, query, foods] of [
  ['longest', '', LONGEST_FOODS],
  ['large-text', 'textSize=200', TYPICAL_FOODS],
]) {
  test(`core flow: ${variant}`, async ({ page }) => {
    await openPreview(page, query);
    await openConfirm(page);
    await addFoods(page, foods);
    await page.getByRole('radiogroup').last().scrollIntoViewIfNeeded();
    await captureScreen(page, `confirm-${variant}`);
    await pressButton(page, 'Get ideas');
    await captureScreen(page, `ideas-${variant}`);
    await openFirstIdea(page);
    await captureScreen(page, `idea-${variant}`);
  });
}
