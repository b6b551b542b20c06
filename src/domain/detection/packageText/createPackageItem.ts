import { convertToPieces } from '../../foods/convertToPieces';
import { isDescriptor } from '../../foods/descriptors';
import { findFood } from '../../foods/findFood';
import { inferState } from '../../foods/inferState';
import { createItem } from '../../foods/items';
import {
  type ConfirmedItem,
  type FoodCategory,
  type FoodRef,
  type FoodState,
  MAX_PIECES,
  MIN_PIECES,
} from '../../foods/types';
import type { ProductName } from './findProductNames';
import { isFoodTerm, joinTerms, parseCount, type Term } from './parseTerms';
import type { PackageLabel } from './splitPackages';
import { MEAT_FREE_TOKENS } from './vocabulary';

/** Text recognition reports no score, and a printed name is strong evidence. */
const PACKAGE_CONFIDENCE = 0.9;
const DOZEN = 12;
const COUNTED_CATEGORIES: FoodCategory[] = ['meat', 'fish', 'bread'];
const TIN_LIQUID_PATTERN =
  /^in\b.*\b(juice|brine|water|oil|syrup|tomato sauce)\b/;

function joinDescriptors(terms: Term[]): string {
  return joinTerms(terms.filter(term => isDescriptor(term.text)));
}

/** Applies the name's descriptors: "chopped Italian tomatoes" are tinned, and "dried mango" is not mango. */
function resolveFood(
  { leadingTerms, head, trailingTerms }: ProductName,
  isTinned: boolean,
): FoodRef | undefined {
  const leadingName = `${joinDescriptors(leadingTerms)} ${head.text}`;
  const fullName = `${leadingName} ${joinDescriptors(trailingTerms)}`;
  const tinnedFood = isTinned ? findFood(`tinned ${head.text}`) : undefined;
  const isOtherProduct =
    /\bdried\b/.test(leadingName) ||
    /\b(crumble|loaf|cheese|ball|leaf)\b/.test(joinTerms(trailingTerms));
  return (
    tinnedFood ?? findFood(fullName) ?? (isOtherProduct ? undefined : head.food)
  );
}

/** A cooking word counts only before the product: "roast beef" is cooked, "chuck roast" is not. */
function resolveState(
  { leadingTerms, head, trailingTerms }: ProductName,
  food: FoodRef,
  isTinned: boolean,
): FoodState {
  // In "roasted garlic chicken" only the garlic is cooked.
  const flavourIndex = leadingTerms.map(isFoodTerm).lastIndexOf(true);
  const stateWords = [
    joinTerms(leadingTerms.slice(flavourIndex + 1)),
    ...head.text.split(' ').slice(0, -1),
    joinTerms(
      trailingTerms.filter(term => /^(raw|(un)?cooked)$/.test(term.text)),
    ),
    // Meat and fish are also sold raw in oil or sauce.
    isTinned && food.vegetarian ? 'tinned' : '',
  ];
  return inferState(stateWords.join(' '), food) ?? food.usualState;
}

function resolvePieces(
  { leadingTerms, trailingTerms }: ProductName,
  food: FoodRef,
  state: FoodState,
): number {
  const terms = [...leadingTerms, ...trailingTerms];
  const dozenMatch = joinTerms(terms).match(/(half )?(a )?dozen/);
  const dozenCount = dozenMatch?.[1] ? DOZEN / 2 : DOZEN;
  const amount = dozenMatch ? dozenCount : terms.map(parseCount).find(Boolean);
  const isCountable =
    food.unit === null ||
    food.gramsPerWhole !== undefined ||
    COUNTED_CATEGORIES.includes(food.category);
  if (amount === undefined || !isCountable) {
    return MIN_PIECES;
  }
  return Math.min(
    MAX_PIECES,
    convertToPieces(
      { amount, measure: undefined, isShareOfWhole: false },
      food,
      state,
    ),
  );
}

/** Returns the item that `name` describes on `label`, or undefined if the catalog lacks that product. */
export function createPackageItem(
  name: ProductName,
  label: PackageLabel,
): ConfirmedItem | undefined {
  const isTinned = TIN_LIQUID_PATTERN.test(joinTerms(name.accompaniment));
  const labelTerms = label.lines.flat();
  const isMeatFree = labelTerms.some(term => MEAT_FREE_TOKENS.has(term.text));
  const namedFood = resolveFood(name, isTinned);
  const food =
    isMeatFree && namedFood?.vegetarian === false
      ? findFood(`vegetarian ${name.head.text}`)
      : namedFood;
  if (!food) {
    return undefined;
  }

  const isRawMeat =
    !food.vegetarian &&
    (label.needsCooking || labelTerms.some(term => term.text === 'raw'));
  const state = isRawMeat ? 'raw' : resolveState(name, food, isTinned);
  return createItem(food, {
    state,
    pieces: resolvePieces(name, food, state),
    confidence: PACKAGE_CONFIDENCE,
  });
}
