import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import ThemeScope from '../../theme/ThemeScope';

const CORNER_CLASSES = [
  'left-4 top-4 rounded-tl-control border-l-[3px] border-t-[3px]',
  'right-4 top-4 rounded-tr-control border-r-[3px] border-t-[3px]',
  'bottom-4 left-4 rounded-bl-control border-b-[3px] border-l-[3px]',
  'bottom-4 right-4 rounded-br-control border-b-[3px] border-r-[3px]',
];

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
      className="min-h-[160px] grow justify-end overflow-hidden rounded-hero bg-surface p-7"
    >
      {background}
      {CORNER_CLASSES.map(classes => (
        <View
          key={classes}
          pointerEvents="none"
          className={clsx('absolute h-9 w-9 border-textPrimary', classes)}
        />
      ))}
      {children}
    </ThemeScope>
  );
}
