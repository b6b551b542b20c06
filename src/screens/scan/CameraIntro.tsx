import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { EmojiName } from '../../components/illustration/emoji';
import EmojiIcon from '../../components/illustration/EmojiIcon';
import Typography from '../../components/Typography';
import { CONSTRAINED_FONT_SCALES } from '../../theme/tokens';

/** The position and size of each food, in fractions of the picture's width. */
const FOOD_PLACEMENTS: {
  name: EmojiName;
  x: number;
  y: number;
  size: number;
  rotate: string;
}[] = [
  { name: 'broccoli', x: 0.08, y: 0.08, size: 0.32, rotate: '10deg' },
  { name: 'canned-food', x: 0.55, y: 0.01, size: 0.32, rotate: '7deg' },
  { name: 'egg', x: 0.05, y: 0.48, size: 0.23, rotate: '-12deg' },
  { name: 'carrot', x: 0.34, y: 0.36, size: 0.32, rotate: '14deg' },
  { name: 'tomato', x: 0.7, y: 0.44, size: 0.25, rotate: '0deg' },
];
const PICTURE_ASPECT_RATIO = 4 / 3;
const MIN_PICTURE_WIDTH = 64;

/** How to lay out a photo. The picture scales to the height that the text leaves free. */
function CameraIntro(): ReactElement {
  const [width, setWidth] = useState(0);

  return (
    <View className="grow justify-center">
      <View
        className="max-h-[260px] grow items-center justify-center"
        onLayout={({ nativeEvent: { layout } }) =>
          setWidth(Math.min(layout.width, layout.height * PICTURE_ASPECT_RATIO))
        }
      >
        <View
          className="absolute"
          style={{ width, aspectRatio: PICTURE_ASPECT_RATIO }}
        >
          {width >= MIN_PICTURE_WIDTH &&
            FOOD_PLACEMENTS.map(({ name, x, y, size, rotate }) => (
              <View
                key={name}
                className="absolute"
                style={{
                  left: x * width,
                  top: y * width,
                  transform: [{ rotate }],
                }}
              >
                <EmojiIcon name={name} size={size * width} />
              </View>
            ))}
        </View>
      </View>
      <Typography variant="heading" className="text-center">
        Spread it out, labels up
      </Typography>
      <Typography
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={CONSTRAINED_FONT_SCALES.compactText}
        className="mt-1 text-center"
      >
        {'Leftovers, vegetables or packets.\nTap the shutter to start.'}
      </Typography>
    </View>
  );
}

export default memo(CameraIntro);
