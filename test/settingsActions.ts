import { buildPickedFile } from './fakes/files';
import { type AppOptions, renderTab } from './renderApp';
import { openTab, pressButton } from './userActions';

/** Launches the app and opens Settings. */
export function renderSettings(options?: AppOptions) {
  return renderTab('Settings', options);
}

/** Launches the app and presses the row of Settings named `rowName`. */
export async function renderSettingsPage(
  rowName: string | RegExp,
  options?: AppOptions,
) {
  await renderSettings(options);
  await pressButton(rowName);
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
