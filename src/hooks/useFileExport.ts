import { useChoiceSheet } from '../components/sheet/useChoiceSheet';
import { useToast } from '../components/toast/ToastContext';
import { capitalizeText } from '../domain/formatText';
import type { ExportDirectory, ExportFile } from '../services/files';
import { useServices } from '../services/ServicesContext';
import { useStores } from '../stores/StoresContext';

interface PreparedExport extends ExportFile {
  /** If set, the share sheet receives this text instead of the file. */
  messageText?: string;
}

/**
 * `subject` completes "Getting your … ready". `prepareExport` resolves with null if there is
 * nothing to export. The function reports every failure and never rejects.
 */
type RunExport = (
  subject: string,
  prepareExport: () => Promise<PreparedExport | null>,
) => Promise<void>;

/** Returns a function that sends a file to `exportDirectory` if it is set, otherwise to the share sheet. */
export function useFileExport(): RunExport {
  const { files } = useServices();
  const { settings } = useStores();
  const askChoice = useChoiceSheet();
  const showToast = useToast();

  async function shareExport(
    subject: string,
    { messageText, ...file }: PreparedExport,
  ): Promise<void> {
    showToast(null);
    try {
      const result = await (messageText === undefined
        ? files.shareFile(file)
        : files.shareText(messageText));
      if (result === 'shared') {
        showToast({ message: `${capitalizeText(subject)} shared` });
      }
    } catch {
      showToast({
        kind: 'error',
        message: `We couldn’t share your ${subject}`,
        detail: 'Nothing has been lost. Please try again.',
      });
    }
  }

  async function saveExport(
    subject: string,
    file: PreparedExport,
    directory: ExportDirectory,
  ): Promise<void> {
    try {
      const renewedDirectory = await files.copyToDirectory(file, directory);
      // The setting can change while a cloud provider is still copying.
      if (settings.getState().exportDirectory === directory) {
        settings.setState({ exportDirectory: renewedDirectory });
      }
      showToast({
        message: `Saved to ${directory.name}`,
        detail: file.fileName,
      });
    } catch {
      const shouldShare = await askChoice({
        title: 'We can’t save to your export folder',
        message: `“${directory.name}” may be full, moved or no longer open to this app. You can choose it again in Settings.`,
        choices: [{ value: true, label: 'Share instead' }],
      });
      if (shouldShare) {
        await shareExport(subject, file);
      }
    }
  }

  return async (subject, prepareExport) => {
    showToast({ kind: 'info', message: `Getting your ${subject} ready…` });
    let file: PreparedExport | null;
    try {
      file = await prepareExport();
    } catch {
      showToast({
        kind: 'error',
        message: `We couldn’t get your ${subject} ready`,
        detail:
          'Nothing has been lost. Check your phone has free space, then try again.',
      });
      return;
    }

    const { exportDirectory } = settings.getState();
    if (file === null) {
      showToast({
        kind: 'info',
        message: 'Nothing to export yet',
        detail: 'Plan a night first, then try again.',
      });
    } else if (exportDirectory) {
      await saveExport(subject, file, exportDirectory);
    } else {
      await shareExport(subject, file);
    }
  };
}
