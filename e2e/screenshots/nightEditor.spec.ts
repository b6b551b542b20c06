import { type Page, test } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { LONGEST_MEAL_NAME, LONGEST_NOTES } from '../support/longText';
import {
  fillField,
  openPreview,
  openTab,
  pressButton,
  pressControl,
  setPreviewQuery,
} from '../support/preview';

async function openThursday(page: Page, query = '') {
  await openPreview(page, query);
  await openTab(page, 'Week');
  await pressButton(page, /^Thursday/);
}

test('new night', async ({ page }) => {
  await openThursday(page);
  await captureScreen(page, 'night-editor-empty');
  await fillField(page, 'Meal', 'Fish pie');
  await pressButton(page, 'Back');
  await captureScreen(page, 'night-editor-discard');
});

test('planned night', async ({ page }) => {
  await openThursday(page, 'data=sample');
  await captureScreen(page, 'night-editor-meal');
  await pressButton(page, 'See all');
  await captureScreen(page, 'night-editor-favourites');
});

test('changing the status', async ({ page }) => {
  await openThursday(page, 'data=sample');
  await pressControl(page, 'radio', 'Eating out');
  await captureScreen(page, 'night-editor-confirm');
  await pressButton(page, 'Clear and change');
  await captureScreen(page, 'night-editor-eating-out');
});

test('text past the limits', async ({ page }) => {
  await openThursday(page);
  await fillField(page, 'Meal', `${LONGEST_MEAL_NAME} and mint`);
  await fillField(page, 'Notes', `${LONGEST_NOTES} Buy lemons.`);
  await captureScreen(page, 'night-editor-too-long');
});

test('failed save', async ({ page }) => {
  await openThursday(page);
  await fillField(page, 'Meal', 'Fish pie');
  await setPreviewQuery(page, 'database=full');
  await pressButton(page, 'Save');
  await captureScreen(page, 'night-editor-failed-save');
});

test('large text', async ({ page }) => {
  await openThursday(page, 'data=sample&textSize=200');
  await captureScreen(page, 'night-editor-large-text');
});

test('suggestions for a renamed idea', async ({ page }) => {
  await openThursday(page, 'data=sample&billing=pro');
  await fillField(page, 'Meal', 'chick');
  await captureScreen(page, 'night-editor-suggestions');
});
