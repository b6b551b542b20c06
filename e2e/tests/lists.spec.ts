import { expect, test } from '@playwright/test';
import { openPreview, openTab } from '../support/preview';

/** Longer than the delay between a tap and its sheet. */
const SHEET_OPENING_MS = 1000;

test('a favourite opens its sheet on a tap, not on a drag to the right', async ({
  page,
}) => {
  await openPreview(page, 'data=sample');
  await openTab(page, 'Favourites');
  const row = page.getByRole('button', { name: /^Spaghetti bolognese/ });
  const { x, y } = await row.boundingBox();

  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 160, y + 20, { steps: 8 });
  await page.mouse.up();
  await page.clock.runFor(SHEET_OPENING_MS);

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await row.click();
  await expect(page.getByRole('dialog')).toHaveCount(1);
});

test('Week opens scrolled to today on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.clock.install({ time: new Date('2027-01-17T17:30:00Z') });
  await page.goto('/');
  await page.getByLabel(/^Today/).waitFor({ state: 'attached' });

  await openTab(page, 'Week');

  const tabBar = await page.getByRole('tablist').boundingBox();
  await expect
    .poll(async () => {
      const { y, height } = await page.getByLabel(/^Today/).boundingBox();
      return y + height;
    })
    .toBeLessThan(tabBar.y);
});
