import { useToast } from '../components/toast/ToastContext';
import { useServices } from '../services/ServicesContext';

/** Returns a function that opens `url` outside the app, or reports the failure. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const { device } = useServices();
  const showToast = useToast();

  return url =>
    device.openUrl(url).catch(() =>
      showToast({
        kind: 'error',
        message: 'We couldn’t open that page',
        detail: `You’ll find it at ${url}`,
      }),
    );
}
