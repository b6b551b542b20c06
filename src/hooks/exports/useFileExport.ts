import { useToast } from '../../components/toast/ToastContext';
import { type PreparedExport, useExportDelivery } from './useExportDelivery';

/**
 * `subject` completes "Getting your … ready". `prepareExport` resolves with null if there is
 * nothing to export. The function reports every failure and never rejects.
 */
type RunExport = (
  subject: string,
  prepareExport: () => Promise<PreparedExport | null>,
) => Promise<void>;

/** Returns a function that prepares and delivers an export, with a progress toast. */
export function useFileExport(): RunExport {
  const showToast = useToast();
  const deliverExport = useExportDelivery();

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

    if (file === null) {
      showToast({
        kind: 'info',
        message: 'Nothing to export yet',
        detail: 'Plan a night first, then try again.',
      });
    } else {
      await deliverExport(subject, file);
    }
  };
}
