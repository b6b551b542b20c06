import { expect, type Page, test } from '@playwright/test';
import axe from 'axe-core';

const ANIMATION_MS = 600;

async function findSeriousViolations(page: Page) {
  await page.evaluate(axe.source);
  // Keyboard focus of scroll views does not apply to a phone.
  const options = {
    rules: { 'scrollable-region-focusable': { enabled: false } },
  };
  const { violations } = await page.evaluate(
    runOptions => window.axe.run(runOptions),
    options,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Saves `build/screenshots/<width>-<scheme>/<name>.png` and checks that state with axe. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_MS);
  // On a busy machine, a sheet can still be opening after ANIMATION_MS.
  const closeButton = page
    .getByRole('dialog')
    .getByRole('button', { name: 'Close' });
  if (await closeButton.isVisible()) {
    await closeButton.click({ trial: true });
  }
  const outputDirectory = `build/${test.info().project.name.replace('-', '/')}`;
  await page.screenshot({ path: `${outputDirectory}/${name}.png` });
  expect
    .soft(await findSeriousViolations(page), `axe violations in ${name}`)
    .toEqual([]);
}
