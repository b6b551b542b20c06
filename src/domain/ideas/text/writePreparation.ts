import type { Preparation } from '../../foods/types';
import { capitalizeText, formatList } from '../../formatText';
import type { Candidate } from '../fitDish';
import type { Ingredient } from '../ingredients';
import { isSelected } from '../selectors';
import type { Mentions } from './mentions';
import { formatAttributiveName } from './menuNames';

const MAX_CLAUSES_PER_SENTENCE = 3;
const MAX_SENTENCE_LENGTH = 120;

function getPreparation(
  ingredient: Ingredient,
  { routes }: Candidate,
): Preparation | null {
  const cut = routes
    .get(ingredient)
    ?.flatMap(action => action.cuts ?? [])
    .find(
      ([foods, , minGrams = 0]) =>
        isSelected(ingredient, foods) && ingredient.grams >= minGrams,
    );
  const { food, item } = ingredient;
  const catalogPreparation =
    item.state === 'raw' ? food.rawPreparation : food.cookedPreparation;
  // The time of a custom food holds only for its own small cut.
  if (!cut || (item.category && catalogPreparation?.suffix)) {
    return catalogPreparation;
  }
  const [, preparation] = cut;
  return preparation && catalogPreparation?.verb.startsWith('peel')
    ? { ...preparation, verb: `peel and ${preparation.verb}` }
    : preparation;
}

function joinClauses(clauses: string[]): string {
  const hasInnerList = clauses.some(clause => clause.includes(' and '));
  return `${capitalizeText(hasInnerList ? clauses.join(', then ') : formatList(clauses))}.`;
}

function canShareSentence(clauses: string[]): boolean {
  const hasInnerList = clauses.some(clause => clause.includes(' and '));
  return (
    clauses.length <= (hasInnerList ? 2 : MAX_CLAUSES_PER_SENTENCE) &&
    joinClauses(clauses).length <= MAX_SENTENCE_LENGTH
  );
}

/** Returns the sentences of knife work. Foods that are cut alike share a clause. */
export function writePreparation(
  candidate: Candidate,
  { mentionFoods, resultNames }: Mentions,
): string[] {
  const groups = new Map<string, [Preparation, Ingredient[]]>();
  for (const ingredient of candidate.ingredients) {
    const preparation = getPreparation(ingredient, candidate);
    if (preparation) {
      const key = `${preparation.verb} ${preparation.suffix}`;
      groups.set(key, [
        preparation,
        [...(groups.get(key)?.[1] ?? []), ingredient],
      ]);
    }
  }

  const sentences: string[][] = [];
  for (const [{ verb, suffix }, ingredients] of groups.values()) {
    const clause = [verb, formatList(mentionFoods(ingredients)), suffix]
      .filter(Boolean)
      .join(' ');
    if (verb === 'bone and shred') {
      ingredients.forEach(ingredient =>
        resultNames.set(
          ingredient,
          `shredded ${formatAttributiveName(ingredient)}`,
        ),
      );
    }
    const current: string[] | undefined = sentences[sentences.length - 1];
    if (current && canShareSentence([...current, clause])) {
      current.push(clause);
    } else {
      sentences.push([clause]);
    }
  }
  return sentences.map(joinClauses);
}
