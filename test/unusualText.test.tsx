import { screen } from '@testing-library/react-native';
import { readTables } from '../src/database/allTables';
import { buildItem } from './builders/items';
import { buildFavourite, buildNight } from './builders/planning';
import { openConfirm, openIdea } from './ideaActions';
import { chooseWeekTool, openProTool } from './proActions';
import { renderApp, renderTab, restartApp } from './renderApp';
import { deleteAllData, restoreBackup } from './settingsActions';
import { fillField, openTab, pressButton } from './userActions';

const MIXED_TEXT = `👩‍🍳 كبسة <b>'%`;
const LONG_TEXT = 'pie '.repeat(2500);

async function openNightForm() {
  await pressButton('Edit tonight');
}

async function openTemplateForm() {
  await chooseWeekTool('Save as template');
}

async function openStyleForm() {
  await openProTool('Custom styles');
  await pressButton('New style');
  await fillField('Name', 'Smoky');
  await fillField('Seasonings', 'paprika');
}

/** Backs up, deletes and restores all data, and returns the restored tables as JSON. */
async function roundTripBackup(services) {
  await restartApp(services);
  await openTab('Settings');
  await pressButton(/^Back up/);
  const [backupJson] = services.files.temporaryFiles.values();
  await deleteAllData();
  await restoreBackup(services, JSON.parse(backupJson));
  return JSON.stringify(await readTables(services.connection));
}

describe.each([
  ['Meal', openNightForm],
  ['Backup', openNightForm],
  ['Notes', openNightForm],
  ['Template name', openTemplateForm],
  ['Name', openStyleForm],
  ['Seasonings', openStyleForm],
])('the field "%s"', (label, openForm) => {
  async function submitText(text) {
    const services = await renderApp({
      billing: 'pro',
      nights: [buildNight({ mealName: 'Soup' })],
    });
    await openForm();
    await fillField(label, text);
    await pressButton('Save');
    return services;
  }

  it('keeps emoji, right-to-left text and markup through a backup', async () => {
    const services = await submitText(MIXED_TEXT);

    expect(await roundTripBackup(services)).toContain(MIXED_TEXT);
  });

  it('keeps a 10,000-character paste and names the limit', async () => {
    await submitText(LONG_TEXT);

    expect(screen.getByText(/^Keep it to \d+ characters/)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(LONG_TEXT);
  });
});

it('keeps a custom food with emoji and right-to-left text through a backup', async () => {
  const services = await renderApp({ items: [buildItem('rice', 1, 'cooked')] });
  await openConfirm();
  await fillField('Add a food', '🥬 ملوخية');
  await pressButton(/as your own food/);
  await pressButton('Vegetable');
  await pressButton('Get ideas');
  await openIdea();
  await pressButton('Add to tonight');

  expect(await roundTripBackup(services)).toContain('ملوخية');
});

it.each([
  ['right-to-left text', 'كبسة', MIXED_TEXT],
  ['10,000 characters', LONG_TEXT, 'No favourites match'],
])('searches favourites for %s', async (_, query, expectedText) => {
  await renderTab('Favourites', { favourites: [buildFavourite(MIXED_TEXT)] });

  await fillField('Search favourites', query);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
