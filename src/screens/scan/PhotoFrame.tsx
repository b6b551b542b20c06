import type { ReactElement, ReactNode } from 'react';
import ThemeScope from '../../theme/ThemeScope';
import FrameCorners from './FrameCorners';

interface PhotoFrameProps {
  /** Fills the frame, behind the corner marks. */
  background?: ReactNode;
  children: ReactNode;
}

/** The viewfinder's frame. It takes the screen's free height and is dark in both colour schemes. */
export default function PhotoFrame({
  background,
  children,
}: PhotoFrameProps): ReactElement {
  return (
    <ThemeScope
      colorScheme="dark"
      className="min-h-[160px] grow justify-end gap-3 overflow-hidden rounded-hero bg-surface p-7"
    >
      {background}
      <FrameCorners />
      {children}
    </ThemeScope>
  );
}
