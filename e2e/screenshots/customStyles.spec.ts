import { type Page, test } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import {
  fillField,
  openPreview,
  pressButton,
  pressControl,
} from '../support/preview';
import { openProTool } from '../support/pro';

async function openCustomStyles(page: Page, query: string) {
  await openPreview(page, `billing=pro&${query}`);
  await openProTool(page, 'Custom styles');
}

test('first style', async ({ page }) => {
  await openCustomStyles(page, 'data=own');
  await captureScreen(page, 'custom-styles-empty');
  await pressButton(page, 'New style');
  await captureScreen(page, 'custom-styles-new');
  await fillField(page, 'Name', 'Italian');
  await pressButton(page, 'Save');
  await captureScreen(page, 'custom-styles-invalid');
});

test('list and editor', async ({ page }) => {
  await openCustomStyles(page, 'data=sample');
  await pressButton(page, 'New style');
  await fillField(page, 'Name', 'Grandma’s Sunday Thai-ish soup');
  await fillField(
    page,
    'Seasonings',
    'lemongrass, fish sauce, makrut lime leaves, galangal, white pepper, ground coriander, turmeric and chilli flakes',
  );
  await pressControl(page, 'radio', 'Simmer');
  await page.getByText('Not vegetarian').scrollIntoViewIfNeeded();
  await captureScreen(page, 'custom-styles-longest-text');
  await pressButton(page, 'Save');
  await captureScreen(page, 'custom-styles-full');
  await pressButton(page, /^Smoky barbecue/);
  await captureScreen(page, 'custom-styles-edit');
});

test('large text', async ({ page }) => {
  await openCustomStyles(page, 'data=sample&textSize=200');
  await captureScreen(page, 'custom-styles-large-text');
  await pressButton(page, /^Smoky barbecue/);
  await page.getByText('For example').scrollIntoViewIfNeeded();
  await captureScreen(page, 'custom-styles-edit-large-text');
});
