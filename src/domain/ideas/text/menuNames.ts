import { formatFoodName } from '../../foods/formatPieces';
import type { FoodGroup } from '../../foods/types';
import type { Ingredient } from '../ingredients';

/** A menu says `tomato soup` and `beef keema`, whatever the packet says. */
const PACKAGING_PREFIX = /^(tinned|stir-fry|bone-in|whole|stewing|deli) /;
const CUT_SUFFIX =
  /^((?!veggie|meat-free).+) (mince|piece|drumstick|leg|wing|thigh|chop|steak|fillet|rib|tikka)$/;

/** Groups that a menu names in the plural, however many there are: `with peppers`. */
const PLURAL_GROUPS: FoodGroup[] = [
  'pepper',
  'potato',
  'root',
  'onion',
  'tomato',
];

/** Returns the name that precedes a dish's name: `pea` in `pea soup`. */
export function formatAttributiveName({ food }: Ingredient): string {
  return formatFoodName({ ...food, unit: null }, 1)
    .replace(PACKAGING_PREFIX, '')
    .replace(CUT_SUFFIX, '$1')
    .replace(/^mash$/, 'potato')
    .replace(/^sausage meat$/, 'sausage')
    .replace(/^roast /, '');
}

/** Returns the name that stands alone in a title: `peas` in `rice with peas`. */
export function formatMenuName(ingredient: Ingredient): string {
  const { food, item, isRaw } = ingredient;
  const isShredded = food.group === 'bone_in_meat' && !isRaw;
  if (isShredded || (food.category === 'fruit' && food.unit === null)) {
    return formatAttributiveName(ingredient);
  }
  const pieces = PLURAL_GROUPS.includes(food.group) ? 2 : item.pieces;
  return formatFoodName(food, pieces)
    .replace(PACKAGING_PREFIX, '')
    .replace(/^steaks$/, 'steak')
    .replace(/^tortilla(s?)$/, 'wrap$1');
}
