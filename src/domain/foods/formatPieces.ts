import pluralize from 'pluralize';
import { uncapitalizeText } from '../formatText';
import { memoize } from '../memoize';
import { getItemFood } from './items';
import type { ConfirmedItem, FoodRef } from './types';

export const ABBREVIATED_UNITS = ['tbsp', 'tsp'];

export const pluralizeUnit = memoize(pluralize.plural);

/** Returns the name of `food` inside a sentence: "carrot", "carrots", "peas", "Parmesan". */
export function formatFoodName(food: FoodRef, pieces: number): string {
  const name =
    food.unit === null && pieces === 1 ? food.label : food.pluralLabel;
  return food.isProperNoun ? name : uncapitalizeText(name);
}

/** Returns the amount of `item`: "2 breasts", "3 carrots", "1 portion (60 g dry)". */
export function formatPieces(item: ConfirmedItem): string {
  const { pieces, state } = item;
  const food = getItemFood(item);
  if (state === 'raw' && food.dryGramsPerPiece) {
    return `${pluralize('portion', pieces, true)} (${pieces * food.dryGramsPerPiece} g dry)`;
  }
  if (food.unit === null) {
    return `${pieces} ${formatFoodName(food, pieces)}`;
  }
  return pieces === 1 || ABBREVIATED_UNITS.includes(food.unit)
    ? `${pieces} ${food.unit}`
    : `${pieces} ${pluralizeUnit(food.unit)}`;
}
