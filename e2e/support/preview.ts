import { expect, type Page } from '@playwright/test';

/** Opens the preview on Tuesday 12 January 2027. `query` selects the stand-ins' behaviour. */
export async function openPreview(page: Page, query = '') {
  await page.clock.install({ time: new Date('2027-01-12T17:30:00Z') });
  await page.goto(`/?${query}`);
  await expect(page.getByRole('heading').first()).toBeVisible();
}

/** Changes the stand-ins' behaviour without a reload. */
export function setPreviewQuery(page: Page, query: string) {
  return page.evaluate(
    search => history.replaceState(null, '', `?${search}`),
    query,
  );
}

export function pressControl(
  page: Page,
  role: Parameters<Page['getByRole']>[0],
  name: string | RegExp,
) {
  return page.getByRole(role, { name, exact: true }).click();
}

export function pressButton(page: Page, name: string | RegExp) {
  return pressControl(page, 'button', name);
}

export function openTab(page: Page, name: string) {
  return pressControl(page, 'tab', name);
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}
