import { distance } from 'fastest-levenshtein';
import { COMMON_FOOD_KEYS, FOODS } from './catalog';
import { isDescriptor } from './descriptors';
import { findFood } from './findFood';
import { splitWords } from './tokenize';
import type { FoodRef } from './types';

const MIN_FUZZY_QUERY_LENGTH = 3;
const MIN_TWO_EDIT_QUERY_LENGTH = 6;
const MAX_EDIT_COUNT = 2;
const PREFIX_MATCH_COST = 0.5;
const MAX_FALLBACK_WORD_COUNT = 3;
const MEAT_FREE_WORDS = ['vegan', 'veggie', 'vegetarian', 'meatless', 'quorn'];

/** Added to a search term's rank. Lower ranks sort first. */
const RANK_PENALTIES = { alias: 200, uncommonFood: 120, laterWord: 90 };

/** Foods that are suggested before the rest, commonest first. */
const RANKED_FOOD_KEYS = [
  ...COMMON_FOOD_KEYS,
  ...`cheddar salmon tuna prawn beef pork lamb turkey steak roast_chicken chicken_thigh
  noodle spaghetti tortilla sweet_potato sweetcorn cabbage cauliflower leek lettuce
  cucumber green_bean bean baked_bean lentil tofu tinned_tomato cherry_tomato
  red_onion aubergine avocado celery kale salad_leaf white_fish cod mozzarella feta
  parmesan paneer halloumi chorizo mash roast_potato chip curry dal couscous chilli
  ginger lemon lime apple banana milk butter cream yoghurt pesto coriander basil`.split(
    /\s+/,
  ),
];

/** A label or alias, from the start of one of its words. */
interface SearchTerm {
  text: string;
  food: FoodRef;
  rank: number;
}

let searchTerms: SearchTerm[] | undefined;

function buildSearchTerms(food: FoodRef): SearchTerm[] {
  const commonIndex = RANKED_FOOD_KEYS.indexOf(food.foodKey);
  const foodRank = commonIndex >= 0 ? commonIndex : RANK_PENALTIES.uncommonFood;
  const labels = [...new Set([food.label, food.pluralLabel])];
  return [...labels, ...food.aliases].flatMap(name =>
    splitWords(name).map((_, wordIndex, words) => ({
      text: words.slice(wordIndex).join(' '),
      food,
      rank:
        foodRank +
        (labels.includes(name) ? 0 : RANK_PENALTIES.alias) +
        (wordIndex === 0 ? 0 : RANK_PENALTIES.laterWord),
    })),
  );
}

function getSearchTerms(): SearchTerm[] {
  searchTerms ??= FOODS.flatMap(buildSearchTerms).sort(
    (first, second) => first.rank - second.rank,
  );
  return searchTerms;
}

function sortLetters(text: string): string {
  return [...text].sort().join('');
}

/** Returns the edit distance, or Infinity if the lengths differ by more than MAX_EDIT_COUNT. */
function countEdits(query: string, text: string): number {
  if (Math.abs(query.length - text.length) > MAX_EDIT_COUNT) {
    return Infinity;
  }
  const editCount = distance(query, text);
  const isTransposition =
    editCount === 2 && sortLetters(query) === sortLetters(text);
  return isTransposition ? 1 : editCount;
}

/** Returns the cost of matching `query` to the whole of `text` or to its prefix. */
function calculateMatchCost(query: string, text: string): number {
  const prefixCost =
    text.length > query.length
      ? countEdits(query, text.slice(0, query.length)) + PREFIX_MATCH_COST
      : Infinity;
  return Math.min(countEdits(query, text), prefixCost);
}

function searchByEditDistance(query: string): FoodRef[] {
  const maxCost =
    query.length >= MIN_TWO_EDIT_QUERY_LENGTH
      ? MAX_EDIT_COUNT
      : 1 + PREFIX_MATCH_COST;
  const [firstLetter, secondLetter, thirdLetter] = query;
  return getSearchTerms()
    .filter(
      ({ text }) =>
        text[0] === firstLetter ||
        (text[1] === secondLetter && text[2] === thirdLetter),
    )
    .map(({ text, food }) => ({ food, cost: calculateMatchCost(query, text) }))
    .filter(({ cost }) => cost <= maxCost)
    .sort((first, second) => first.cost - second.cost)
    .map(({ food }) => food);
}

function searchByPrefix(query: string, limit: number): FoodRef[] {
  const foods = new Set<FoodRef>();
  for (const { text, food } of getSearchTerms()) {
    if (foods.size === limit) {
      break;
    }
    if (text.startsWith(query)) {
      foods.add(food);
    }
  }
  return [...foods];
}

function searchFoods(query: string, limit: number): FoodRef[] {
  if (query === '') {
    return [];
  }
  const prefixMatches = searchByPrefix(query, limit);
  return prefixMatches.length > 0 || query.length < MIN_FUZZY_QUERY_LENGTH
    ? prefixMatches
    : searchByEditDistance(query);
}

/** Searches for `words` with and without descriptors. If that fails, looks up each word alone. */
function searchWords(words: string[], limit: number): FoodRef[] {
  // The last word may be unfinished, so it is not treated as a descriptor.
  const baseWords = words.filter(
    (word, index) => index === words.length - 1 || !isDescriptor(word),
  );
  const queries = new Set([words.join(' '), baseWords.join(' ')]);
  const foods = [...queries].flatMap(query => searchFoods(query, limit));
  if (foods.length > 0) {
    return foods;
  }
  if (words.some(word => MEAT_FREE_WORDS.includes(word))) {
    return FOODS.filter(food => food.group === 'meat_substitute');
  }
  return baseWords.length > 1
    ? baseWords
        .filter(
          word => word.length >= MIN_FUZZY_QUERY_LENGTH && !isDescriptor(word),
        )
        .slice(-MAX_FALLBACK_WORD_COUNT)
        .flatMap(word => suggestFoods(word, 1))
    : [];
}

/** Returns up to `limit` foods for a partial or misspelt `query`, best match first. */
export function suggestFoods(query: string, limit: number): FoodRef[] {
  const certainFood = findFood(query);
  const foods = searchWords(splitWords(query), limit);
  return [...new Set(certainFood ? [certainFood, ...foods] : foods)].slice(
    0,
    limit,
  );
}
