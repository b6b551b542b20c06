import { expect, test } from '@playwright/test';
import {
  addFoods,
  getIdeasFor,
  openConfirm,
  openFirstIdea,
} from '../support/ideas';
import { openPreview, pressButton, pressControl } from '../support/preview';

test('reopens the steps of tonight’s idea after a reload', async ({ page }) => {
  await openPreview(page);
  await getIdeasFor(page, 'chicken (2, raw) and rice (1, cooked)');
  await pressControl(page, 'radio', 'Italian');
  await openFirstIdea(page);
  await expect(page.getByRole('checkbox').first()).toBeAttached();
  const expectedSteps = await page.getByRole('checkbox').allTextContents();
  await pressButton(page, 'Add to tonight');
  await expect(page.getByText('Added to tonight')).toBeVisible();

  await page.reload();
  await pressButton(page, 'See steps');

  await expect(page.getByRole('checkbox')).toHaveText(expectedSteps);
});

test('plans four recent foods in nine taps from launch', async ({ page }) => {
  await openPreview(page);
  await getIdeasFor(page, 'salmon, leek, couscous, feta');
  await openFirstIdea(page);
  await pressButton(page, 'Add to tonight');
  await pressButton(page, 'Undo');
  await expect(page.getByText('Nothing planned tonight')).toBeVisible();
  await page.reload();

  const buttonNames = [
    'Cook from leftovers',
    'Type it in',
    'Salmon',
    'Leeks',
    'Couscous',
    'Feta',
    'Get ideas',
    /kcal/,
    'Add to tonight',
  ];
  for (const name of buttonNames) {
    await page.getByRole('button', { name, exact: true }).first().click();
  }

  await expect(page.getByText('Added to tonight')).toBeVisible();
});

test('keeps the focus in the field after adding a food', async ({ page }) => {
  await openPreview(page);
  await openConfirm(page);

  await addFoods(page, '2 eggs');

  await expect(page.getByRole('checkbox', { name: 'Eggs' })).toBeChecked();
  await expect(page.getByRole('textbox', { name: 'Add a food' })).toBeFocused();
});

test('opens no idea after a double tap on Get ideas', async ({ page }) => {
  // At this height, an idea card opens under the button.
  await page.setViewportSize({ width: 390, height: 460 });
  await openPreview(page);
  await openConfirm(page);
  await addFoods(page, '2 chicken, leftover rice, broccoli, 2 carrots');
  const getIdeasButton = page.getByRole('button', { name: 'Get ideas' });
  await getIdeasButton.hover();
  // A paused clock keeps the two taps close together on a busy machine.
  await page.clock.pauseAt(new Date('2027-01-12T18:00:00Z'));

  await getIdeasButton.dblclick({ delay: 50 });

  await expect(
    page.getByRole('heading', { name: 'Dinner ideas' }),
  ).toBeVisible();
});
