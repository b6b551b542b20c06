import { type Page, test } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { LONGEST_MEAL_NAME, LONGEST_NOTES } from '../support/longText';
import { fillField, openPreview, pressButton } from '../support/preview';
import { expireSubscription, openProTool } from '../support/pro';

async function openHistory(page: Page, query: string) {
  await openPreview(page, `billing=pro&${query}`);
  await openProTool(page, 'Week history');
}

test('no past weeks', async ({ page }) => {
  await openHistory(page, 'data=own');
  await captureScreen(page, 'history-empty');
});

test('past weeks', async ({ page }) => {
  await openHistory(page, 'data=sample');
  await captureScreen(page, 'history-full');
  await pressButton(page, /^4 – 10 January/);
  await captureScreen(page, 'history-expanded');
  await pressButton(page, 'Jump to a month');
  await captureScreen(page, 'history-months');
  await pressButton(page, 'Nov');
  await captureScreen(page, 'history-first-week');
  await expireSubscription(page);
  await captureScreen(page, 'history-locked');
});

test('copy', async ({ page }) => {
  await openHistory(page, 'data=sample');
  await page.getByRole('button', { name: 'Copy to week…' }).first().click();
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'history-copy-target');
  await pressButton(page, /^This week/);
  await captureScreen(page, 'history-copy-conflict');
  await pressButton(page, 'Fill empty nights only');
  await captureScreen(page, 'history-copy-result');
});

test('longest text', async ({ page }) => {
  await openPreview(page, 'billing=pro');
  await pressButton(page, 'Add by name');
  await fillField(page, 'Meal', LONGEST_MEAL_NAME);
  await fillField(page, 'Notes', LONGEST_NOTES);
  await pressButton(page, 'Save');
  await page.clock.fastForward(7 * 24 * 60 * 60 * 1000);
  await openProTool(page, 'Week history');
  await pressButton(page, /^11 – 17 January/);
  await captureScreen(page, 'history-longest-text');
});

test('large text', async ({ page }) => {
  await openHistory(page, 'data=sample&textSize=200');
  await captureScreen(page, 'history-large-text');
});
