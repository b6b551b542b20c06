import { distance } from 'fastest-levenshtein';
import { COMMON_FOOD_KEYS, FOODS } from './catalog';
import { isDescriptor } from './descriptors';
import { findFood } from './findFood';
import { splitWords } from './tokenize';
import type { FoodRef } from './types';

const MIN_FUZZY_QUERY_LENGTH = 3;
const MIN_TWO_EDIT_QUERY_LENGTH = 6;
const MAX_FALLBACK_WORD_COUNT = 3;

/** Added to a search term's rank. Lower ranks sort first. */
const RANK_PENALTIES = { alias: 100, uncommonFood: 50, laterWord: 120 };

/** A label or alias, from the start of one of its words. */
interface SearchTerm {
  text: string;
  food: FoodRef;
  rank: number;
}

let searchTerms: SearchTerm[] | undefined;

function buildSearchTerms(food: FoodRef): SearchTerm[] {
  const commonIndex = COMMON_FOOD_KEYS.indexOf(food.foodKey);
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

/** Returns the edit distance, with two transposed letters counted as one edit. */
function countEdits(query: string, text: string): number {
  const editCount = distance(query, text);
  return editCount === 2 && sortLetters(query) === sortLetters(text)
    ? 1
    : editCount;
}

function searchByEditDistance(query: string): FoodRef[] {
  const maxEditCount = query.length >= MIN_TWO_EDIT_QUERY_LENGTH ? 2 : 1;
  return getSearchTerms()
    .filter(
      ({ text }) =>
        text[0] === query[0] || (text[1] === query[1] && text[2] === query[2]),
    )
    .map(({ text, food }) => ({
      food,
      // The half edit sorts a match on a prefix after a match on a whole name.
      editCount: Math.min(
        countEdits(query, text),
        countEdits(query, text.slice(0, query.length)) + 0.5,
      ),
    }))
    .filter(({ editCount }) => editCount <= Math.max(maxEditCount, 1.5))
    .sort((first, second) => first.editCount - second.editCount)
    .map(({ food }) => food);
}

function searchFoods(query: string): FoodRef[] {
  if (query === '') {
    return [];
  }
  const prefixMatches = getSearchTerms()
    .filter(({ text }) => text.startsWith(query))
    .map(({ food }) => food);
  return prefixMatches.length > 0 || query.length < MIN_FUZZY_QUERY_LENGTH
    ? prefixMatches
    : searchByEditDistance(query);
}

/** Searches for all of `words`, then without descriptors, then for the best match of each word. */
function searchWords(words: string[]): FoodRef[] {
  const baseWords = words.filter(word => !isDescriptor(word));
  for (const query of new Set([words.join(' '), baseWords.join(' ')])) {
    const foods = searchFoods(query);
    if (foods.length > 0) {
      return foods;
    }
  }
  return baseWords
    .slice(-MAX_FALLBACK_WORD_COUNT)
    .flatMap(word => findFood(word) ?? []);
}

/** Returns up to `limit` foods for a partial or misspelt `query`, best match first. */
export function suggestFoods(query: string, limit: number): FoodRef[] {
  const certainFood = findFood(query);
  const foods = searchWords(splitWords(query));
  return [...new Set(certainFood ? [certainFood, ...foods] : foods)].slice(
    0,
    limit,
  );
}
