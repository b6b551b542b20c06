import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { type PathAttributes, VIEW_BOX } from './drawing/layers';

interface PathPictureProps {
  paths: PathAttributes[];
  size: number;
}

export default function PathPicture({
  paths,
  size,
}: PathPictureProps): ReactElement {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={VIEW_BOX}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {paths.map(({ d, fill, stroke, strokeWidth }, index) =>
        strokeWidth > 0 ? (
          <Path key={index} d={d} stroke={stroke} strokeWidth={strokeWidth} />
        ) : (
          <Path key={index} d={d} fill={fill} />
        ),
      )}
    </Svg>
  );
}
