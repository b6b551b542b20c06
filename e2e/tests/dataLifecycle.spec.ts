import { expect, test } from '@playwright/test';
import { extractText } from 'unpdf';
import { chooseBackupFile, downloadFile } from '../support/files';
import { LONGEST_MEAL_NAME, LONGEST_NOTES } from '../support/longText';
import {
  fillField,
  openPreview,
  openTab,
  pressButton,
} from '../support/preview';

async function planNight(page, dayOfMonth, fields) {
  await pressButton(page, new RegExp(`${dayOfMonth} January, `));
  for (const [name, text] of Object.entries(fields)) {
    await fillField(page, name, text);
  }
  await pressButton(page, 'Save');
}

async function exportWeek(page, name) {
  await pressButton(page, 'Week menu');
  return downloadFile(page, name);
}

test('a week is planned, exported, backed up, deleted and restored', async ({
  page,
}) => {
  await openPreview(page);
  await openTab(page, 'Week');
  await planNight(page, 12, { Meal: 'Crème fraîche pasta', Backup: 'Toast' });
  await planNight(page, 13, { Meal: 'Tacos 🌮', Notes: 'Buy limes' });

  const originalWeek = await exportWeek(page, 'Export text');
  expect(originalWeek.content.toString()).toContain(
    'Tuesday 12 January: Crème fraîche pasta\nBackup: Toast',
  );

  await openTab(page, 'Settings');
  const backup = await downloadFile(page, /^Back up/);
  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Delete everything');
  await expect(page.getByText('All data deleted')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Nothing planned tonight')).toBeVisible();

  await openTab(page, 'Settings');
  await chooseBackupFile(
    page,
    'Restore from a backup',
    backup.content.toString(),
  );
  await pressButton(page, 'Replace and restore');
  await expect(page.getByText('Backup restored')).toBeVisible();
  await page.reload();
  await openTab(page, 'Week');
  expect(await exportWeek(page, 'Export text')).toEqual(originalWeek);
});

test('a week with the longest text on every night is one PDF page in the app’s fonts', async ({
  page,
}) => {
  await openPreview(page, 'billing=pro');
  await openTab(page, 'Week');
  for (let dayOfMonth = 17; dayOfMonth >= 11; dayOfMonth--) {
    await planNight(page, dayOfMonth, {
      Meal: LONGEST_MEAL_NAME,
      Backup: LONGEST_MEAL_NAME.replace('lemon', 'honey'),
      Notes: LONGEST_NOTES,
    });
  }

  const pdf = await exportWeek(page, 'Export PDF');

  const { totalPages } = await extractText(new Uint8Array(pdf.content));
  expect(pdf.fileName).toBe('dinners-2027-01-11.pdf');
  expect(totalPages).toBe(1);
  expect(pdf.content.toString()).toContain('Fraunces');
});

test('the PDF has markup characters and accents exactly as typed', async ({
  page,
}) => {
  const fields = {
    Meal: 'Mac&cheese',
    Backup: "Shepherd's pie <mild>",
    Notes: '½ crème brûlée',
  };
  await openPreview(page, 'billing=pro');
  await openTab(page, 'Week');
  await planNight(page, 12, fields);

  const pdf = await exportWeek(page, 'Export PDF');

  const { text } = await extractText(new Uint8Array(pdf.content), {
    mergePages: true,
  });
  for (const expectedText of Object.values(fields)) {
    expect(text).toContain(expectedText);
  }
});
