import { screen } from '@testing-library/react-native';
import { buildNight } from '../../../test/builders/planning';
import { renderSettings } from '../../../test/settingsActions';
import { pressButton } from '../../../test/userActions';
import { parseBackup } from '../../domain/exports/backup/parseBackup';

it('shares a valid backup that includes a free user’s hidden past weeks', async () => {
  const pastNight = buildNight({ date: '2020-05-05', mealName: 'Fish pie' });
  const { files } = await renderSettings({ nights: [pastNight] });

  await pressButton(/^Back up/);

  const [{ uri, fileName }] = files.shareFile.mock.lastCall;
  expect(fileName).toBe('second-supper-backup-2027-01-12.json');
  expect(parseBackup(files.temporaryFiles.get(uri))).toMatchObject({
    backup: { nights: [pastNight] },
  });
});

it('shares nothing if a table cannot be read', async () => {
  const { connection, files } = await renderSettings();
  connection.failingSql = /FROM templates/;

  await pressButton(/^Back up/);

  expect(
    screen.getByText('We couldn’t get your backup ready'),
  ).toBeOnTheScreen();
  expect(files.shareFile).not.toHaveBeenCalled();
});
