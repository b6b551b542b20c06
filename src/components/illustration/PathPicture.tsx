import type { ReactElement } from 'react';
import { View } from 'react-native';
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
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox={VIEW_BOX}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {paths.map((path, index) => (
          <Path key={index} {...path} />
        ))}
      </Svg>
    </View>
  );
}
