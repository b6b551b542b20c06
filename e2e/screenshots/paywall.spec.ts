import { type Page, test } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { openPreview, openTab, pressButton } from '../support/preview';
import { chooseWeekTool } from '../support/pro';

async function openPaywall(page: Page, query = '') {
  await openPreview(page, query);
  await chooseWeekTool(page, 'Smart fill');
}

test('offer', async ({ page }) => {
  await openPaywall(page);
  await captureScreen(page, 'paywall-offer');
  await pressButton(page, 'Restore');
  await captureScreen(page, 'paywall-nothing-to-restore');
});

test('slow store', async ({ page }) => {
  await openPaywall(page, 'billing=slow');
  await captureScreen(page, 'paywall-loading');
  await pressButton(page, 'Subscribe');
  await captureScreen(page, 'paywall-purchasing');
});

test('unreachable store', async ({ page }) => {
  await openPaywall(page, 'billing=unreachable');
  await captureScreen(page, 'paywall-unreachable');
});

for (const scenario of ['refused', 'pending']) {
  test(`${scenario} purchase`, async ({ page }) => {
    await openPaywall(page, `billing=${scenario}`);
    await pressButton(page, 'Subscribe');
    await captureScreen(page, `paywall-${scenario}`);
  });
}

test('subscriber', async ({ page }) => {
  await openPreview(page, 'billing=pro');
  await openTab(page, 'Settings');
  await captureScreen(page, 'paywall-card-active');
  await pressButton(page, 'See what’s included');
  await captureScreen(page, 'paywall-subscribed');
});

test('former subscriber', async ({ page }) => {
  await openPreview(page, 'billing=expired');
  await openTab(page, 'Settings');
  await captureScreen(page, 'paywall-card-expired');
});

test('large text', async ({ page }) => {
  await openPaywall(page, 'textSize=200');
  await captureScreen(page, 'paywall-large-text');
  await page.getByRole('button', { name: 'Privacy' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'paywall-large-text-end');
});
