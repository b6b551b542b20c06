import type { ReactNode } from 'react';
import { createRequiredContext } from '../../services/createRequiredContext';

export interface SheetOptions<Result> {
  title: string;
  message?: string;
  /**
   * Called once. The content is outside the navigator, so it returns a result
   * through `close` and the caller navigates.
   */
  renderContent(close: (result?: Result) => void): ReactNode;
}

/** Opens a sheet. Resolves after it has closed, with `undefined` if it was dismissed. */
export type OpenSheet = <Result>(
  options: SheetOptions<Result>,
) => Promise<Result | undefined>;

export const [SheetContext, useSheet] =
  createRequiredContext<OpenSheet>('SheetContext');
