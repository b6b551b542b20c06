import type { Page } from '@playwright/test';
import { openTab, pressButton, setPreviewQuery } from './preview';

export async function chooseWeekTool(page: Page, title: string) {
  await openTab(page, 'Week');
  await pressButton(page, 'Week menu');
  await pressButton(page, new RegExp(`^${title}`));
}

export async function openProTool(page: Page, title: string) {
  await openTab(page, 'Settings');
  await pressButton(page, title);
}

/** Ends the subscription and returns the app to the foreground, which queries the store. */
export async function expireSubscription(page: Page) {
  await setPreviewQuery(page, 'billing=expired');
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
}
