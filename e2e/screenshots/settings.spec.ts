import { readFileSync } from 'node:fs';
import { test } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { chooseBackupFile } from '../support/files';
import { LONGEST_MEAL_NAME } from '../support/longText';
import {
  fillField,
  openPreview,
  openTab,
  pressButton,
  pressControl,
  setPreviewQuery,
} from '../support/preview';

const BACKUP_JSON = readFileSync('test/fixtures/version1/backup.json', 'utf8');

async function openSettings(page, query = '') {
  await openPreview(page, query);
  await openTab(page, 'Settings');
}

function scrollToText(page, text) {
  return page
    .getByText(text, { exact: true })
    .evaluate(element => element.scrollIntoView());
}

for (const textSize of ['100', '200']) {
  test.describe(`at ${textSize}% text size`, () => {
    test.beforeEach(({ page }) =>
      openSettings(page, `data=sample&textSize=${textSize}`),
    );

    test('settings', async ({ page }) => {
      await captureScreen(page, `settings-top-${textSize}`);
      await scrollToText(page, 'Your kitchen');
      await pressControl(page, 'switch', 'Vegetarian by default');
      await captureScreen(page, `settings-preferences-${textSize}`);
      await scrollToText(page, 'Your data');
      await captureScreen(page, `settings-data-${textSize}`);
      await pressButton(page, 'Delete all data');
      await captureScreen(page, `settings-delete-${textSize}`);
      await pressButton(page, 'Delete everything');
      await page.getByText('All data deleted').waitFor();
      await captureScreen(page, `settings-deleted-${textSize}`);
    });

    test('restore', async ({ page }) => {
      await chooseBackupFile(page, 'Restore from a backup', 'Shopping list');
      await page.getByText('Choose another file').waitFor();
      await captureScreen(page, `settings-restore-foreign-${textSize}`);
      await chooseBackupFile(page, 'Choose another file', BACKUP_JSON);
      await captureScreen(page, `settings-restore-summary-${textSize}`);
      await setPreviewQuery(page, `database=full&textSize=${textSize}`);
      await pressButton(page, 'Replace and restore');
      await page.getByText('We couldn’t restore that backup').waitFor();
      await captureScreen(page, `settings-restore-failed-${textSize}`);
    });

    test('widget and voice', async ({ page }) => {
      await pressButton(page, /^Widget and voice/);
      await captureScreen(page, `settings-widget-${textSize}`);
      await scrollToText(page, 'Ask Siri');
      await captureScreen(page, `settings-voice-${textSize}`);
    });

    test('privacy and licences', async ({ page }) => {
      await pressButton(page, /^Privacy/);
      await captureScreen(page, `settings-privacy-${textSize}`);
      await pressButton(page, 'Back');
      await pressButton(page, 'Licences and credits');
      await captureScreen(page, `settings-licences-${textSize}`);
      await pressButton(page, /^Typefaces/);
      await captureScreen(page, `settings-licence-terms-${textSize}`);
    });
  });
}

test('subscriber with an export directory', async ({ page }) => {
  await openSettings(page, 'billing=pro');
  await captureScreen(page, 'settings-pro');
  await pressButton(page, /^Export folder/);
  await pressButton(page, /^Back up/);
  await captureScreen(page, 'settings-directory-saved');
  await pressButton(page, /^Export folder/);
  await captureScreen(page, 'settings-directory');
  await pressButton(page, 'Cancel');
  await setPreviewQuery(page, 'files=failing');
  await pressButton(page, /^Back up/);
  await captureScreen(page, 'settings-directory-lost');
});

test('Android with nothing planned', async ({ page }) => {
  await openSettings(page, 'platform=android');
  await pressButton(page, /^Widget and voice/);
  await captureScreen(page, 'settings-android-widget');
  await scrollToText(page, 'Hear it with a shortcut');
  await captureScreen(page, 'settings-android-voice');
  await pressButton(page, 'Back');
  await pressButton(page, /^Privacy/);
  await scrollToText(page, 'Your photos');
  await captureScreen(page, 'settings-android-privacy');
});

test('widget with the longest names', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'Add by name');
  await fillField(page, 'Meal', LONGEST_MEAL_NAME);
  await fillField(page, 'Backup', 'W'.repeat(80));
  await pressButton(page, 'Save');
  await openTab(page, 'Settings');
  await pressButton(page, /^Widget and voice/);
  await captureScreen(page, 'settings-widget-longest');
  await scrollToText(page, 'Ask Siri');
  await captureScreen(page, 'settings-voice-longest');
});
