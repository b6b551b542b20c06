import { test } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import {
  fillField,
  openPreview,
  pressButton,
  setPreviewQuery,
} from '../support/preview';
import { chooseWeekTool } from '../support/pro';

const LONGEST_NAME = 'Autumn half-term with all of the cousins';

test('no templates', async ({ page }) => {
  await openPreview(page, 'billing=pro');
  await chooseWeekTool(page, 'Apply template');
  await captureScreen(page, 'templates-empty');
});

test('list', async ({ page }) => {
  await openPreview(page, 'billing=pro&data=sample');
  await chooseWeekTool(page, 'Apply template');
  await captureScreen(page, 'templates-full');
  await pressButton(page, 'Rename Busy week');
  await fillField(page, 'Template name', 'winter comfort');
  await pressButton(page, 'Save');
  await captureScreen(page, 'templates-duplicate-name');
  await fillField(page, 'Template name', LONGEST_NAME);
  await pressButton(page, 'Save');
  await pressButton(page, /^Autumn half-term/);
  await captureScreen(page, 'templates-expanded');
});

test('save', async ({ page }) => {
  await openPreview(page, 'billing=pro&data=sample');
  await chooseWeekTool(page, 'Save as template');
  await page.getByText('Template name').waitFor();
  await captureScreen(page, 'templates-save');
  await setPreviewQuery(page, 'billing=pro&database=full');
  await fillField(page, 'Template name', 'January');
  await pressButton(page, 'Save');
  await captureScreen(page, 'templates-save-error');
});

test('large text', async ({ page }) => {
  await openPreview(page, 'billing=pro&data=sample&textSize=200');
  await chooseWeekTool(page, 'Apply template');
  await captureScreen(page, 'templates-large-text');
});
