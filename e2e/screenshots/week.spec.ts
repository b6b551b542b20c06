import { expect, test } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { LONGEST_MEAL_NAME } from '../support/longText';
import {
  fillField,
  openPreview,
  openTab,
  pressButton,
} from '../support/preview';

test('empty', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Week');
  await captureScreen(page, 'week-empty');
});

test('planned week and its menu', async ({ page }) => {
  await openPreview(page, 'data=sample');
  await openTab(page, 'Week');
  await captureScreen(page, 'week-planned');
  await pressButton(page, 'Week menu');
  await captureScreen(page, 'week-menu');
});

test('another week', async ({ page }) => {
  await openPreview(page, 'data=sample');
  await openTab(page, 'Week');
  await pressButton(page, 'Pick a week');
  await captureScreen(page, 'week-picker');
  await pressButton(page, /^Next week/);
  await captureScreen(page, 'week-next');
});

test('moving a night', async ({ page }) => {
  await openPreview(page, 'data=sample');
  await openTab(page, 'Week');
  await pressButton(page, 'Options for Tuesday');
  await captureScreen(page, 'week-night-menu');
  await pressButton(page, 'Move or swap');
  await page.getByText('Move to which night?').waitFor();
  await captureScreen(page, 'week-move');
});

test('longest text', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Week');
  await pressButton(page, /^Monday/);
  await fillField(page, 'Meal', LONGEST_MEAL_NAME);
  await fillField(page, 'Backup', LONGEST_MEAL_NAME);
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Options for Monday' }).waitFor();
  await captureScreen(page, 'week-longest-text');
});

test('large text', async ({ page }) => {
  await openPreview(page, 'data=sample&textSize=200');
  await openTab(page, 'Week');
  await captureScreen(page, 'week-large-text');
});

test('opening on Sunday', async ({ page }) => {
  await openPreview(page, 'data=sample');
  await page.getByRole('button', { name: 'See steps' }).waitFor();
  await page.clock.setSystemTime(new Date('2027-01-17T17:30:00Z'));
  await openTab(page, 'Week');
  await captureScreen(page, 'week-sunday');

  const row = await page.getByRole('button', { name: /^Today/ }).boundingBox();
  const tab = await page.getByRole('tab', { name: 'Week' }).boundingBox();
  expect(row.y + row.height).toBeLessThan(tab.y);
});

test('copying into an empty week', async ({ page }) => {
  await openPreview(page, 'data=sample&billing=pro');
  await openTab(page, 'Week');
  await pressButton(page, 'Next week');
  await pressButton(page, 'Next week');
  await pressButton(page, 'Week menu');
  await pressButton(page, /^Copy week/);
  await page.getByText('Copy the week before?').waitFor();
  await captureScreen(page, 'week-copy-previous');
});

test('replacing every night', async ({ page }) => {
  await openPreview(page, 'data=sample&billing=pro');
  await openTab(page, 'Week');
  await pressButton(page, 'Next week');
  await pressButton(page, 'Week menu');
  await pressButton(page, /^Copy week/);
  await pressButton(page, /^This week/);
  await page.getByText('Replace what’s planned?').waitFor();
  await captureScreen(page, 'week-replace-all');
  await pressButton(page, 'Replace all');
  await page.getByText(/^Cleared/).waitFor();
  await captureScreen(page, 'week-replaced');
});
