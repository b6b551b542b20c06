import { collapseWhitespace } from '../normalizeText';
import { isMeatOrFish } from './categoryDefaults';
import { convertToPieces } from './convertToPieces';
import { isDescriptor } from './descriptors';
import { findFood } from './findFood';
import { isOfKind } from './foodKind';
import { inferState } from './inferState';
import { findPartMeasure } from './measures';
import { parseQuantity, type Quantity } from './parseQuantity';
import { findFoodByTokens } from './phraseIndex';
import { splitWords, tokenize } from './tokenize';
import { MIN_PIECES, type FoodRef, type FoodState } from './types';

export interface FoodEntry {
  /** The part of the typed text that this entry came from: "2 raw eggs". */
  sourceText: string;
  /** `sourceText` without its quantity or state words: "eggs". */
  name: string;
  quantity: Quantity | undefined;
  /** `quantity` in pieces. It can be outside MIN_PIECES to MAX_PIECES, which the caller reports. */
  pieces: number;
  /** Undefined if the text gives no state. */
  state: FoodState | undefined;
  /** Undefined unless `name` is a certain match. */
  food: FoodRef | undefined;
  /** Whether the entry is oil, salt or water, which ideas include without confirmation. */
  isBasic: boolean;
  /** Set if `sourceText` is several foods with a count that could belong to either of two. */
  ambiguousCount?: { text: string; foodNames: string[] };
}

const BASIC_NAME_PATTERNS = [
  /^((virgin|olive|vegetable|sunflower|rapeseed|canola|corn|peanut|groundnut|grapeseed|salad|cooking) )*oil$/,
  /(oil|cooking|nonstick) spray$/,
  /^((sea|kosher|table|rock) )*salt( flake| and pepper)?$/,
  /^((hot|warm|boiling|tap|ice) )?water$/,
  /^ice( cube)?$/,
];
const STATE_WORD_PATTERN = /\b(left[ -]?overs?|(un)?cooked|raw|some)\b/gi;

/** Letters and digits that `tokenize` discards, such as Cyrillic, Arabic and Chinese. */
const NON_LATIN_PATTERN = /[\u0370-\u1DBF\u3040-\uD7FF]/;

export function isRecognized(entry: FoodEntry): boolean {
  return entry.food !== undefined || entry.isBasic;
}

/** Returns whether `name` is plain cooking oil, salt or water. */
export function isBasicName(name: string): boolean {
  const baseName = tokenize(name)
    .filter(token => !isDescriptor(token))
    .join(' ');
  return BASIC_NAME_PATTERNS.some(pattern => pattern.test(baseName));
}

/** Returns whether a plural food precedes another food: "eggs noodles" are not egg noodles. */
function hasPluralModifier(name: string): boolean {
  // "Pasta" is a descriptor in "penne pasta", but a food in "eggs pasta".
  const words = splitWords(name).filter(
    word => word === 'pasta' || !tokenize(word).every(isDescriptor),
  );
  const foods = words.map(word => findFoodByTokens(tokenize(word)));
  return words.some((word, index) => {
    const nextFood = foods[index + 1];
    const isPlural =
      word.endsWith('s') && word === foods[index]?.pluralLabel.toLowerCase();
    // "Veg curry" is one dish, but "veg chicken" may include real chicken.
    return /^veg(gies|etables)?$/.test(word)
      ? isMeatOrFish(nextFood)
      : isPlural && nextFood !== undefined;
  });
}

/** Returns whether a quantity separates two foods: "chicken 2 eggs" are not two chicken eggs. */
function isSplitByQuantity(nameParts: string[]): boolean {
  if (nameParts.some(part => tokenize(part).every(isDescriptor))) {
    return false;
  }
  const [firstFood, secondFood] = nameParts.map(findFood);
  if (!firstFood || !secondFood) {
    return false;
  }
  // "Salmon 2 steaks" names a cut of the first food.
  return (
    !isMeatOrFish(secondFood) || isOfKind(secondFood, ['sausage', 'mince'])
  );
}

/** Returns `entry` as `food`, with the pieces and state that its text means for that food. */
export function resolveFoodEntry(
  entry: Pick<FoodEntry, 'sourceText' | 'name' | 'quantity'>,
  food: FoodRef | undefined,
): FoodEntry {
  const state = inferState(entry.sourceText, food);
  const measure =
    entry.quantity?.measure ?? (food && findPartMeasure(entry.name, food));
  return {
    ...entry,
    pieces: entry.quantity
      ? convertToPieces({ ...entry.quantity, measure }, food, state)
      : MIN_PIECES,
    state,
    food,
    isBasic: !food && isBasicName(entry.name),
  };
}

/** Parses `sourceText` as one food with an optional quantity and state. */
export function parseFoodEntry(sourceText: string): FoodEntry {
  // The number in "five spice" or "half and half" is not a quantity.
  // NFKC expands "½" to digits, which `tokenize` keeps.
  const exactFood = findFoodByTokens(tokenize(sourceText.normalize('NFKC')));
  const { name, nameParts, quantity } = exactFood
    ? { name: sourceText, nameParts: [], quantity: undefined }
    : parseQuantity(sourceText);
  // The measure can decide the food: a tin of tomatoes is not a tomato.
  const food =
    (quantity?.measure
      ? findFood(`${quantity.measure} of ${name}`)
      : undefined) ?? findFood(name);
  const isOneFood =
    food !== undefined &&
    !NON_LATIN_PATTERN.test(name) &&
    !hasPluralModifier(name) &&
    !isSplitByQuantity(nameParts);
  return resolveFoodEntry(
    {
      sourceText,
      name: collapseWhitespace(name.replace(STATE_WORD_PATTERN, '')),
      quantity,
    },
    isOneFood ? food : undefined,
  );
}
