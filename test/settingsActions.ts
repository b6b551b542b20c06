import { buildPickedFile } from './fakes/files';
import { renderApp } from './renderApp';
import { openTab, pressButton } from './userActions';

/** Launches the app and opens Settings. */
export async function renderSettings(options = {}) {
  const services = await renderApp(options);
  await openTab('Settings');
  return services;
}

/** Starts a restore from a file that contains `text`. */
export async function pickBackupFile({ files }, text: string) {
  files.pickFile.mockResolvedValueOnce(buildPickedFile(text));
  await openTab('Settings');
  await pressButton('Restore from a backup');
}

export async function restoreBackup(services, backup: object) {
  await pickBackupFile(services, JSON.stringify(backup));
  await pressButton('Replace and restore');
}

export async function deleteAllData() {
  await openTab('Settings');
  await pressButton('Delete all data');
  await pressButton('Delete everything');
}

/** Launches the app on `platform` and presses the row of Settings named `rowName`. */
export async function openSettingsPage(
  rowName: string | RegExp,
  { platform = 'ios', ...appOptions } = {},
) {
  await renderSettings({
    ...appOptions,
    configureServices: ({ device }) => Object.assign(device, { platform }),
  });
  await pressButton(rowName);
}
