import { createRequiredContext } from '../../services/createRequiredContext';

export interface ToastOptions {
  message: string;
  /** A second, smaller line. */
  detail?: string;
  /** Defaults to `success`. */
  kind?: 'success' | 'info' | 'error';
  /** Defaults to `bottom`. */
  position?: 'top' | 'bottom';
  action?: { label: string; onPress(): void };
}

/** Displays a toast in place of the current one. `null` only removes the current one. */
export type ShowToast = (options: ToastOptions | null) => void;

export const [ToastContext, useToast] =
  createRequiredContext<ShowToast>('ToastContext');
