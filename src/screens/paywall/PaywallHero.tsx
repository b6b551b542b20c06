import type { ReactElement } from 'react';
import { View } from 'react-native';
import DishIllustration from '../../components/illustration/DishIllustration';
import type { PicturedDish } from '../../components/illustration/drawDish';
import { useIsNarrowScreen } from '../../components/layout/useIsNarrowScreen';
import { createItems } from '../../domain/foods/items';
import type { BuiltInStyle, DishPresentation } from '../../domain/ideas/types';

function createDish(
  presentation: DishPresentation,
  style: BuiltInStyle,
  foodKeys: string[],
): PicturedDish {
  return { presentation, style, items: createItems(foodKeys) };
}

const SALAD = createDish('salad', 'mediterranean', [
  'tomato',
  'cucumber',
  'feta',
  'olive',
]);
const FRIED_RICE = createDish('wok', 'chinese', [
  'rice',
  'chicken',
  'broccoli',
  'carrot',
]);
const CURRY = createDish('stew', 'indian', ['chickpea', 'potato', 'spinach']);

export default function PaywallHero(): ReactElement {
  const [sideSize, centreSize] = useIsNarrowScreen() ? [64, 88] : [102, 152];

  return (
    <View className="grow justify-center bg-accentSurface pb-2">
      <View className="flex-row items-end justify-center">
        <DishIllustration dish={SALAD} size={sideSize} />
        <DishIllustration dish={FRIED_RICE} size={centreSize} />
        <DishIllustration dish={CURRY} size={sideSize} />
      </View>
    </View>
  );
}
