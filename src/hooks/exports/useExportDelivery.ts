import { useChoiceSheet } from '../../components/sheet/useChoiceSheet';
import { useToast } from '../../components/toast/ToastContext';
import { capitalizeText } from '../../domain/formatText';
import type { ExportDirectory, ExportFile } from '../../services/files';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../stores/StoresContext';

/** Shared as a message, which needs no disk space. It becomes a file only in `exportDirectory`. */
interface TextExport {
  fileName: string;
  messageText: string;
}

export type PreparedExport = ExportFile | TextExport;

/** Reports every failure and never rejects. */
type DeliverExport = (subject: string, file: PreparedExport) => Promise<void>;

/** Returns a function that sends a file to `exportDirectory` if it is set, otherwise to the share sheet. */
export function useExportDelivery(): DeliverExport {
  const { files } = useServices();
  const { settings } = useStores();
  const askChoice = useChoiceSheet();
  const showToast = useToast();

  async function shareExport(
    subject: string,
    file: PreparedExport,
  ): Promise<void> {
    showToast(null);
    try {
      const result = await ('messageText' in file
        ? files.shareText(file.messageText)
        : files.shareFile(file));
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

  async function writeTextFile({
    fileName,
    messageText,
  }: TextExport): Promise<ExportFile> {
    const uri = await files.writeTemporaryFile(fileName, messageText);
    return { uri, fileName, mimeType: 'text/plain' };
  }

  async function saveExport(
    subject: string,
    file: PreparedExport,
    directory: ExportDirectory,
  ): Promise<void> {
    try {
      const renewedDirectory = await files.copyToDirectory(
        'messageText' in file ? await writeTextFile(file) : file,
        directory,
      );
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

  return (subject, file) => {
    const { exportDirectory } = settings.getState();
    return exportDirectory
      ? saveExport(subject, file, exportDirectory)
      : shareExport(subject, file);
  };
}
