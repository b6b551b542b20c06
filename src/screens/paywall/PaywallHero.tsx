import { useMemo, type ReactElement } from 'react';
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

function createHeroDishes(): PicturedDish[] {
  return [
    createDish('salad', 'mediterranean', [
      'tomato',
      'cucumber',
      'feta',
      'olive',
    ]),
    createDish('wok', 'chinese', ['rice', 'chicken', 'broccoli', 'carrot']),
    createDish('stew', 'indian', ['chickpea', 'potato', 'spinach']),
  ];
}

export default function PaywallHero(): ReactElement {
  // Module constants would load the food catalog on import.
  const [salad, friedRice, curry] = useMemo(() => createHeroDishes(), []);
  const [sideSize, centreSize] = useIsNarrowScreen() ? [64, 88] : [102, 152];

  return (
    <View className="grow justify-center bg-accentSurface pb-2">
      <View className="flex-row items-end justify-center">
        <DishIllustration dish={salad} size={sideSize} />
        <DishIllustration dish={friedRice} size={centreSize} />
        <DishIllustration dish={curry} size={sideSize} />
      </View>
    </View>
  );
}
