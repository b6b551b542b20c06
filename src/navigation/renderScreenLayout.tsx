import type { ReactElement } from 'react';
import BackgroundMount from '../components/BackgroundMount';
import DoubleTapGuard from './DoubleTapGuard';

interface ScreenLayoutProps {
  children: ReactElement;
}

/** A navigator's `screenLayout`. Navigators render synchronously, so a preloaded screen would otherwise block input. */
export function renderScreenLayout({
  children,
}: ScreenLayoutProps): ReactElement {
  return <BackgroundMount>{children}</BackgroundMount>;
}

export function renderStackScreenLayout(
  props: ScreenLayoutProps,
): ReactElement {
  return (
    <>
      {renderScreenLayout(props)}
      <DoubleTapGuard />
    </>
  );
}
