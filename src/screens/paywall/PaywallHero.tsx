import { type ReactElement, useMemo, useState } from 'react';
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

/** Three dishes, which shrink to the height that the rest of the screen leaves free. */
export default function PaywallHero(): ReactElement {
  // Module constants would load the food catalog on import.
  const [salad, friedRice, curry] = useMemo(() => createHeroDishes(), []);
  const [sideSize, centreSize] = useIsNarrowScreen() ? [64, 88] : [102, 152];
  const [scale, setScale] = useState(1);

  return (
    <View className="grow bg-accentSurface pb-2">
      <View
        className="min-h-[88px] grow items-center justify-center"
        onLayout={({ nativeEvent: { layout } }) =>
          setScale(Math.min(1, layout.height / centreSize))
        }
      >
        <View
          className="absolute flex-row items-end"
          style={{ transform: [{ scale }] }}
        >
          <DishIllustration dish={salad} size={sideSize} />
          <DishIllustration dish={friedRice} size={centreSize} />
          <DishIllustration dish={curry} size={sideSize} />
        </View>
      </View>
    </View>
  );
}
