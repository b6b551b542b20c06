import { isMainCategory, isMeatOrFish } from '../../foods/categoryDefaults';
import { type FoodKind, isOfKind } from '../../foods/foodKind';
import type { FoodRef } from '../../foods/types';

/** Foods that are sold in flavours: mushroom tortellini is tortellini, and has no mushrooms to cook. */
const FLAVOURED_KINDS: FoodKind[] = [
  'sauce',
  'prepared',
  'filled_pasta',
  'noodle',
  'couscous',
  'sausage',
  'soft_cheese',
  'meat_substitute',
  'dry_spice',
];

/** Foods that another food's name makes a different product: cashew butter, banana milk. */
const PLAIN_KINDS: FoodKind[] = [
  'fat',
  'cream',
  'flour',
  'sweetener',
  'baking',
  'wine',
];
const SWEET_KINDS: FoodKind[] = ['fruit', 'sweetener', 'baking'];

const ANIMAL_PATTERN = /chicken|beef|pork|lamb/i;

export function isSoldInFlavours(food: FoodRef): boolean {
  return isOfKind(food, FLAVOURED_KINDS) && !isOfKind(food, PLAIN_KINDS);
}

/** Returns whether "`flavour` `food`" is still `food`. Garlic mushrooms are; cauliflower rice is not. */
export function canFlavourFood(flavour: FoodRef, food: FoodRef): boolean {
  // Alone, "thighs" and "mince" mean chicken and beef, but turkey thighs are not chicken.
  const animal = food.label.match(ANIMAL_PATTERN)?.[0].toLowerCase();
  if (animal && isMeatOrFish(flavour)) {
    return flavour.foodKey.includes(animal);
  }
  if (flavour.group === food.group) {
    return true;
  }
  if (isOfKind(food, PLAIN_KINDS)) {
    return false;
  }
  // Honey roast ham is ham, but apple pie, strawberry yoghurt and chocolate eggs are desserts.
  if (isOfKind(flavour, SWEET_KINDS)) {
    return isOfKind(food, ['meat', 'fish', 'couscous']);
  }
  return (
    isSoldInFlavours(food) ||
    food.category === 'bread' ||
    !isMainCategory(flavour.category) ||
    flavour.category === food.category
  );
}
