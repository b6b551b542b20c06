import { useChoiceSheet } from '../../components/sheet/useChoiceSheet';
import { useToast } from '../../components/toast/ToastContext';
import type { ExportDirectory } from '../../services/files';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../stores/StoresContext';

interface ExportDirectoryActions {
  /** Stores `directory` and releases the access to the previous one. */
  setDirectory(directory: ExportDirectory | null): Promise<void>;
  /** Lets the user choose, change or remove the directory. */
  editDirectory(): Promise<void>;
}

export function useExportDirectory(): ExportDirectoryActions {
  const { files } = useServices();
  const { settings } = useStores();
  const askChoice = useChoiceSheet();
  const showToast = useToast();

  async function setDirectory(
    directory: ExportDirectory | null,
  ): Promise<void> {
    const previousDirectory = settings.getState().exportDirectory;
    settings.setState({ exportDirectory: directory });
    // On Android, picking the same directory again returns the same token.
    if (
      previousDirectory &&
      previousDirectory.accessToken !== directory?.accessToken
    ) {
      // Rejects if the system has already revoked the access.
      await Promise.allSettled([files.releaseDirectory(previousDirectory)]);
    }
  }

  async function pickDirectory(): Promise<void> {
    try {
      const directory = await files.pickDirectory();
      if (directory) {
        await setDirectory(directory);
      }
    } catch {
      showToast({
        kind: 'error',
        message: 'We can’t use that folder',
        detail: 'Nothing has changed. Try choosing another.',
      });
    }
  }

  async function editDirectory(): Promise<void> {
    const { exportDirectory } = settings.getState();
    if (exportDirectory === null) {
      await pickDirectory();
      return;
    }
    const choice = await askChoice({
      title: 'Export folder',
      message: `Exports and backups are saved to “${exportDirectory.name}”.`,
      choices: [
        { value: 'pick', label: 'Choose another folder' },
        { value: 'remove', label: 'Share them instead', variant: 'secondary' },
      ],
    });
    if (choice === 'pick') {
      await pickDirectory();
    } else if (choice === 'remove') {
      await setDirectory(null);
    }
  }

  return { setDirectory, editDirectory };
}
