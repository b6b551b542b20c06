import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { getMealTint, type PicturedMeal } from './illustration/mealArtwork';
import MealPicture from './illustration/MealPicture';
import { useTheme } from '../theme/useTheme';

const MIN_PICTURE_SIZE = 96;
const MAX_PICTURE_SIZE = 250;
/** The picture takes this share of the screen height above BASE_SCREEN_HEIGHT. */
const EXTRA_HEIGHT_SHARE = 0.33;
const BASE_SCREEN_HEIGHT = 568;
const VERTICAL_PADDING = 8;

interface NightHeroProps {
  meal: PicturedMeal;
  /** Absolutely positioned content. */
  children?: ReactNode;
}

/** The tinted picture at the top of a night's card. */
export default function NightHero({
  meal,
  children,
}: NightHeroProps): ReactElement {
  const { colors } = useTheme();
  const extraHeight = Math.max(
    useSafeAreaFrame().height - BASE_SCREEN_HEIGHT,
    0,
  );
  const pictureSize = Math.min(
    MIN_PICTURE_SIZE + Math.round(extraHeight * EXTRA_HEIGHT_SHARE),
    MAX_PICTURE_SIZE,
  );

  return (
    <View
      className="items-center justify-center"
      style={{
        height: pictureSize + 2 * VERTICAL_PADDING,
        backgroundColor: colors[getMealTint(meal)],
      }}
    >
      <MealPicture meal={meal} size={pictureSize} />
      {children}
    </View>
  );
}
