import type { FoodRef } from '../../domain/foods/types';
import { drawPiece } from './drawing/cutShapes';
import {
  getPathAttributes,
  type PathAttributes,
  repeatLayers,
} from './drawing/layers';
import { drawPlate } from './drawing/vessels';

/** Returns the paths of a small bowl that holds only `food`. */
export function drawFoodBowl(food: FoodRef): PathAttributes[] {
  const piece = repeatLayers(drawPiece(food.appearance), [{ x: 0, y: 0 }], 4.5);
  return [...drawPlate(), ...piece].map(getPathAttributes);
}
