import { test } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { openPreview, openTab, pressButton } from '../support/preview';

test('database that fails to open', async ({ page }) => {
  await openPreview(page, 'database=unreadable');
  await captureScreen(page, 'recovery-startup');
});

for (const [state, option] of [
  ['loading', 'slow'],
  ['read-error', 'corrupt'],
]) {
  test(`tabs: ${state}`, async ({ page }) => {
    await openPreview(page, `database=${option}`);
    for (const tabName of ['Tonight', 'Week', 'Favourites']) {
      await openTab(page, tabName);
      await captureScreen(page, `${tabName.toLowerCase()}-${state}`);
    }
  });

  test(`pushed screens: ${state}`, async ({ page }) => {
    await openPreview(page, `database=${option}&billing=pro`);
    await openTab(page, 'Settings');
    for (const [screenName, rowName] of [
      ['history', /Week history/],
      ['templates', /Templates/],
      ['custom-styles', /Custom styles/],
      ['settings-voice', /Widget and voice/],
    ]) {
      await pressButton(page, rowName);
      await captureScreen(page, `${screenName}-${state}`);
      await pressButton(page, 'Back');
    }
  });
}
