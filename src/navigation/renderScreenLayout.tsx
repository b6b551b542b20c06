import type { ReactElement } from 'react';
import BackgroundMount from '../components/BackgroundMount';

/** A navigator's `screenLayout`. Navigators render synchronously, so a preloaded screen would otherwise block input. */
export function renderScreenLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return <BackgroundMount>{children}</BackgroundMount>;
}
