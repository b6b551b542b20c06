import type { Page } from '@playwright/test';
import { fillField, pressButton } from './preview';

export async function openConfirm(page: Page) {
  await pressButton(page, 'Cook from leftovers');
  await pressButton(page, 'Type it in');
}

export async function addFoods(page: Page, text: string) {
  await fillField(page, 'Add a food', text);
  await page.keyboard.press('Enter');
}

export async function getIdeasFor(page: Page, text: string) {
  await openConfirm(page);
  await addFoods(page, text);
  await pressButton(page, 'Get ideas');
}

export function openFirstIdea(page: Page) {
  return page.getByRole('button', { name: /kcal/ }).first().click();
}
