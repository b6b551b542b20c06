import { test } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { openPreview, openTab, pressButton } from '../support/preview';
import { chooseWeekTool } from '../support/pro';

test('no favourites', async ({ page }) => {
  await openPreview(page, 'billing=pro');
  await chooseWeekTool(page, 'Smart fill');
  await captureScreen(page, 'smart-fill-no-favourites');
});

test('filled week', async ({ page }) => {
  await openPreview(page, 'billing=pro&data=sample');
  await openTab(page, 'Week');
  await pressButton(page, 'Next week');
  await pressButton(page, 'Week menu');
  await pressButton(page, 'Smart fill');
  await captureScreen(page, 'smart-fill-result');
  await pressButton(page, 'Week menu');
  await pressButton(page, 'Smart fill');
  await captureScreen(page, 'smart-fill-full-week');
});
