import { expect, test } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import {
  openPreview,
  openTab,
  pressButton,
  setPreviewQuery,
} from '../support/preview';
import { choosePhoto, startCamera } from '../support/scan';

const INVALID_IMAGE = {
  name: 'notes.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('text'),
};

for (const [suffix, query] of [
  ['', 'textSize=100'],
  ['-large-text', 'textSize=200'],
]) {
  test(`camera states with ${query}`, async ({ page }) => {
    await openPreview(page, `${query}&camera=denied`);
    await openTab(page, 'Scan');
    await captureScreen(page, `scan-intro${suffix}`);
    await choosePhoto(page, INVALID_IMAGE);
    await captureScreen(page, `scan-intro-not-an-image${suffix}`);

    await pressButton(page, 'Take photo');
    await captureScreen(page, `scan-denied${suffix}`);
    await choosePhoto(page, INVALID_IMAGE);
    await captureScreen(page, `scan-denied-not-an-image${suffix}`);

    await setPreviewQuery(page, `${query}&camera=missing`);
    await openTab(page, 'Tonight');
    await openTab(page, 'Scan');
    await captureScreen(page, `scan-no-camera${suffix}`);
  });

  test(`two photos with ${query}`, async ({ page }) => {
    await openPreview(page, query);
    await startCamera(page);
    await captureScreen(page, `scan-viewfinder${suffix}`);

    await pressButton(page, 'Next scene');
    await pressButton(page, 'Take photo');
    await captureScreen(page, `scan-found${suffix}`);

    await pressButton(page, 'Add another photo');
    await captureScreen(page, `scan-appending${suffix}`);

    await setPreviewQuery(page, `${query}&detector=timeout`);
    await pressButton(page, 'Next scene');
    await pressButton(page, 'Take photo');
    await captureScreen(page, `scan-analysing${suffix}`);

    await openTab(page, 'Tonight');
    await openTab(page, 'Scan');
    await captureScreen(page, `scan-unfinished-list${suffix}`);
  });
}

test('photos without a result', async ({ page }) => {
  await openPreview(page, 'detector=timeout');
  await startCamera(page);
  await pressButton(page, 'Take photo');
  await expect(page.getByText('Looking for food…')).toBeVisible();
  await page.clock.fastForward(10_000);
  await captureScreen(page, 'scan-timeout');

  for (const detector of ['empty', 'error']) {
    await setPreviewQuery(page, `detector=${detector}`);
    await pressButton(page, 'Add another photo');
    await pressButton(page, 'Take photo');
    await captureScreen(page, `scan-${detector}`);
  }

  await pressButton(page, 'Add another photo');
  await choosePhoto(page, INVALID_IMAGE);
  await captureScreen(page, 'scan-not-an-image');
});
