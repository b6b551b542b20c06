import type { FoodGroup, FoodRef } from '../../../domain/foods/types';
import {
  findBuiltInStyle,
  type BuiltInStyle,
} from '../../../domain/ideas/types';
import type { ColorScheme } from '../../../theme/tokens';
import type { Layer } from './layers';

interface StyleColors {
  broth: string;
  stew: string;
  seasoning: string;
}

/** The input of every function that draws a presentation. */
export interface Scene {
  /** The foods that remain to be drawn. */
  foods: FoodRef[];
  /** The scale of one piece. Larger pieces are fewer. */
  pieceScale: number;
  styleColors: StyleColors;
  colorScheme: ColorScheme;
}

export type DishDrawer = (scene: Scene) => Layer[];

const STYLE_COLORS: Record<BuiltInStyle | 'custom', StyleColors> = {
  chinese: { broth: '#D9973F', stew: '#9C5526', seasoning: '#7A4322' },
  italian: { broth: '#E58A45', stew: '#C8642F', seasoning: '#4C7431' },
  indian: { broth: '#EDAA24', stew: '#D67C18', seasoning: '#A5481B' },
  mexican: { broth: '#D96A32', stew: '#A84220', seasoning: '#A62E17' },
  british: { broth: '#DCAE5C', stew: '#8F562D', seasoning: '#5A6232' },
  mediterranean: { broth: '#E6B548', stew: '#C9722E', seasoning: '#5F7A34' },
  custom: { broth: '#E0A24A', stew: '#B56A2E', seasoning: '#82502A' },
};

export function getStyleColors(style: string): StyleColors {
  return STYLE_COLORS[findBuiltInStyle(style) ?? 'custom'];
}

/** Returns the food of the earliest of `groups` that `scene` has, and the scene without it. */
export function extractFood(
  scene: Scene,
  groups: FoodGroup[],
): [FoodRef | undefined, Scene] {
  const [match] = groups.flatMap(group =>
    scene.foods.filter(food => food.group === group),
  );
  return [
    match,
    { ...scene, foods: scene.foods.filter(food => food !== match) },
  ];
}

export function hasFood({ foods }: Scene, groups: FoodGroup[]): boolean {
  return foods.some(food => groups.includes(food.group));
}

export function scalePieces(scene: Scene, factor: number): Scene {
  return { ...scene, pieceScale: scene.pieceScale * factor };
}
