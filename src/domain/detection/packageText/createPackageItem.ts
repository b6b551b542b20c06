import { convertToPieces } from '../../foods/convertToPieces';
import { isDescriptor } from '../../foods/descriptors';
import { findFood } from '../../foods/findFood';
import { inferState } from '../../foods/inferState';
import { createItem } from '../../foods/items';
import { findFoodByTokens } from '../../foods/phraseIndex';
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
const SAUCE_PATTERN = /^in\b.*\b(sauce|dressing)\b/;
const COATING_PATTERN = /^in\b.*\b(batter|breadcrumb|crumb)\b/;
const READY_RICE_PATTERN = /^microwav|\bready in (2 min|90 sec)/im;
const SOAKING_PATTERN = /\bsoak(ed)?\s+(overnight|in|for|before)\b/i;

function joinDescriptors(terms: Term[]): string {
  return joinTerms(terms.filter(term => isDescriptor(term.text)));
}

/** Applies the name's descriptors: "chopped Italian tomatoes" are tinned, and "dried mango" is not mango. */
function resolveFood(
  { leadingTerms, head, trailingTerms, accompaniment }: ProductName,
  isTinned: boolean,
): FoodRef | undefined {
  if (COATING_PATTERN.test(joinTerms(accompaniment))) {
    return findFood(`breaded ${head.text}`);
  }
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

/** Returns a food that is vegetarian only if the package is: "chicken and vegetable soup" is plain soup. */
function resolveDiet(
  name: ProductName,
  label: PackageLabel,
  food: FoodRef,
): FoodRef | undefined {
  if (label.lines.flat().some(term => MEAT_FREE_TOKENS.has(term.text))) {
    return food.vegetarian ? food : findFood(`vegetarian ${name.head.text}`);
  }
  const addedTerms = /^(with|in)\b/.test(joinTerms(name.accompaniment))
    ? name.accompaniment
    : [];
  const hasAnimalProduct = [...name.leadingTerms, ...addedTerms].some(
    term => term.food?.vegetarian === false,
  );
  // The flavour of noodles is in a sachet, which no idea uses.
  if (!food.vegetarian || !hasAnimalProduct || food.group === 'noodle') {
    return food;
  }
  const genericFood = findFoodByTokens(name.head.text.split(' ').slice(-1));
  return genericFood?.vegetarian ? undefined : genericFood;
}

/** A cooking word counts only before the product: "roast beef" is cooked, "chuck roast" is not. */
function resolveState(
  { leadingTerms, head, trailingTerms }: ProductName,
  label: PackageLabel,
  food: FoodRef,
  isTinned: boolean,
): FoodState | undefined {
  const labelTokens = joinTerms(label.lines.flat()).split(' ');
  if (
    !food.vegetarian &&
    (label.isCookingRequired || labelTokens.includes('raw'))
  ) {
    return 'raw';
  }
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
    labelTokens.includes('joint') ? 'joint' : '',
  ];
  return inferState(stateWords.join(' '), food);
}

/** Typed rice and beans are usually cooked, but packaged ones may be dry. Instructions can be in any block of `photoText`. */
function getPackagedState(
  { accompaniment }: ProductName,
  label: PackageLabel,
  food: FoodRef,
  photoText: string,
): FoodState {
  if (food.group === 'rice') {
    return READY_RICE_PATTERN.test(photoText) ? 'cooked' : 'raw';
  }
  if (food.category === 'pulse' && food.needsWater) {
    const isPrecooked =
      label.isPrecooked || SAUCE_PATTERN.test(joinTerms(accompaniment));
    return isPrecooked && !SOAKING_PATTERN.test(photoText) ? 'cooked' : 'raw';
  }
  return food.usualState;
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
  photoText: string,
): ConfirmedItem | undefined {
  const isTinned = TIN_LIQUID_PATTERN.test(joinTerms(name.accompaniment));
  const namedFood = resolveFood(name, isTinned);
  const food = namedFood && resolveDiet(name, label, namedFood);
  if (!food) {
    return undefined;
  }

  const state =
    resolveState(name, label, food, isTinned) ??
    getPackagedState(name, label, food, photoText);
  return createItem(food, {
    state,
    pieces: resolvePieces(name, food, state),
    confidence: PACKAGE_CONFIDENCE,
  });
}
