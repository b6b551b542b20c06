import { screen } from '@testing-library/react-native';
import { buildFavourite, buildNight } from '../../../test/builders/planning';
import { buildPickedFile, EXPORT_DIRECTORY } from '../../../test/fakes/files';
import backup from '../../../test/fixtures/version1/backup.json';
import { readWidget } from '../../../test/readWidget';
import { renderApp } from '../../../test/renderApp';
import { pickBackupFile, restoreBackup } from '../../../test/settingsActions';
import { openTab, pressButton } from '../../../test/userActions';
import { readTables } from '../../database/allTables';

const BACKUP_JSON = JSON.stringify(backup);

let services;
let initialData;

async function readStoredData() {
  return {
    tables: await readTables(services.connection),
    settings: services.keyValueStorage.values.get('settings'),
  };
}

beforeEach(async () => {
  services = await renderApp({
    nights: [buildNight({ mealName: 'Moussaka' })],
    favourites: [
      buildFavourite('Laksa'),
      buildFavourite('Pho'),
      buildFavourite('Dal'),
    ],
    settings: { exportDirectory: EXPORT_DIRECTORY },
  });
  initialData = await readStoredData();
  await openTab('Settings');
});

it('summarises the records that a backup would replace', async () => {
  await pickBackupFile(services, BACKUP_JSON);

  expect(screen.getByText(/made on 9 January 2027/)).toBeOnTheScreen();
  expect(screen.getByText('Replaces 3 on this phone')).toBeOnTheScreen();
});

it('changes nothing if the confirmation is cancelled', async () => {
  await pickBackupFile(services, BACKUP_JSON);

  await pressButton('Cancel');

  expect(await readStoredData()).toEqual(initialData);
});

it('shows no message if the picker is cancelled', async () => {
  await pressButton('Restore from a backup');

  expect(services.files.pickFile).toHaveBeenCalledTimes(1);
  expect(
    screen.queryByText(/that file|Nothing has changed/),
  ).not.toBeOnTheScreen();
});

it('replaces the records on a tab that is already open', async () => {
  await openTab('Favourites');

  await restoreBackup(services, backup);
  await openTab('Favourites');

  expect(screen.getByText('Fish pie')).toBeOnTheScreen();
  expect(screen.queryByText('Laksa')).not.toBeOnTheScreen();
});

it('updates the widget', async () => {
  await restoreBackup(services, backup);

  expect(readWidget(services).tonight.title).toBe(backup.ideas[0].title);
});

it('keeps the exportDirectory of this device', async () => {
  await restoreBackup(services, backup);

  expect(screen.getByText(EXPORT_DIRECTORY.name)).toBeOnTheScreen();
});

it.each([
  ['That file is empty', ''],
  ['That isn’t a Second Supper backup', '{"recipes":[]}'],
  ['That backup is damaged', BACKUP_JSON.slice(0, -1)],
  ['That backup has been altered', JSON.stringify({ ...backup, ideas: [] })],
  [
    'That backup is from a newer version',
    JSON.stringify({ ...backup, version: 2 }),
  ],
])('displays "%s" and changes nothing', async (expectedTitle, text) => {
  await pickBackupFile(services, text);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(await readStoredData()).toEqual(initialData);
});

it('rejects a file above 50 MB without reading it', async () => {
  const file = buildPickedFile(BACKUP_JSON, 50_000_001);
  services.files.pickFile.mockResolvedValue(file);

  await pressButton('Restore from a backup');

  expect(screen.getByText('That file is too big')).toBeOnTheScreen();
  expect(file.readText).not.toHaveBeenCalled();
});

it('explains a file that cannot be opened', async () => {
  services.files.pickFile.mockRejectedValue(new Error('EACCES'));

  await pressButton('Restore from a backup');

  expect(screen.getByText('We couldn’t open that file')).toBeOnTheScreen();
});

it('accepts another file after an invalid one', async () => {
  await pickBackupFile(services, 'Shopping list');
  services.files.pickFile.mockResolvedValue(buildPickedFile(BACKUP_JSON));

  await pressButton('Choose another file');

  expect(screen.getByText('Restore this backup?')).toBeOnTheScreen();
});

it('changes nothing if the last insert fails', async () => {
  services.connection.failingSql = /INSERT INTO customStyles/;

  await restoreBackup(services, backup);

  expect(screen.getByText('We couldn’t restore that backup')).toBeOnTheScreen();
  expect(await readStoredData()).toEqual(initialData);
});
