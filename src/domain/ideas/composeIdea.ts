import { formatFoodName, formatPieces } from '../foods/formatPieces';
import {
  calculateBasics,
  calculateMinutes,
  estimateServingCount,
  sumMainGrams,
} from './amounts';
import type { Candidate } from './fitDish';
import type { Ingredient } from './ingredients';
import { formatBasicAmount } from './labels';
import { scheduleTasks } from './schedule/scheduleTasks';
import { separateFoods } from './schedule/separateFoods';
import type { StyleProfile } from './styles';
import { writeSteps } from './text/writeSteps';
import { writeTitle } from './text/writeTitle';
import type { Idea, IdeaItem, OmissionReason } from './types';

const HASH_MULTIPLIER = 16_777_619;

export interface IdeaContext {
  style: StyleProfile;
  allIngredients: Ingredient[];
  /** Ingredients that no dish may use. */
  exclusions: Map<Ingredient, OmissionReason>;
}

function hashText(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash + text.charCodeAt(index), HASH_MULTIPLIER);
  }
  return (hash + 2 ** 31).toString(36);
}

/** The steps already state every item and basic, so those are not hashed again. */
function createIdeaId(idea: Omit<Idea, 'id'>): string {
  const omissions = idea.omittedItems.map(
    ({ label, reason }) => label + reason,
  );
  const fields = [
    idea.title,
    idea.style,
    idea.seasoningLabel,
    idea.minutes,
    idea.kcalApprox,
    idea.vegetarian,
    idea.items.map(({ state }) => state),
    idea.steps,
    omissions,
  ];
  return `${idea.dishKey}-${hashText(fields.join())}`;
}

function createIdeaItem({ item }: Ingredient): IdeaItem {
  const ideaItem = { ...item, piecesLabel: formatPieces(item) };
  delete ideaItem.confidence;
  return ideaItem;
}

function composeVariant(
  candidate: Candidate,
  { style, allIngredients, exclusions }: IdeaContext,
  earlierTitles: string[],
): Idea | undefined {
  const { dish, ingredients, kcal, method, omissions } = candidate;
  const minutes = calculateMinutes(ingredients);
  const tasks = scheduleTasks(candidate, minutes);
  if (!tasks) {
    return undefined;
  }
  const seasoning = style.getSeasoning(candidate);

  const mainGrams = sumMainGrams(ingredients);
  const basics = calculateBasics(mainGrams, method === 'simmer');
  const basicPhrases = Object.fromEntries(
    basics.map(basic => [
      basic.name,
      `${formatBasicAmount(basic)} ${basic.name === 'seasoning' ? seasoning.phrase : basic.name}`,
    ]),
  );
  const text = writeSteps({
    candidate,
    tasks,
    basicPhrases,
    allIngredients,
    isGroundSpice: seasoning.isGroundSpice,
  });
  const title =
    text && writeTitle(candidate, seasoning.adjective, earlierTitles);
  if (!text || !title) {
    return undefined;
  }

  const content: Omit<Idea, 'id'> = {
    dishKey: dish.key,
    title,
    style: style.name,
    method,
    presentation: dish.presentation,
    ...text,
    basics,
    seasoningLabel: seasoning.label,
    items: ingredients.map(createIdeaItem),
    omittedItems: allIngredients
      .filter(ingredient => !ingredients.includes(ingredient))
      .map(ingredient => ({
        foodKey: ingredient.item.foodKey,
        label: formatFoodName(ingredient.food, ingredient.item.pieces),
        reason:
          exclusions.get(ingredient) ??
          omissions.get(ingredient) ??
          'incompatible',
      })),
    minutes,
    kcalApprox: kcal,
    servingCount: estimateServingCount(kcal, mainGrams),
    vegetarian:
      style.isVegetarian && ingredients.every(({ food }) => food.vegetarian),
  };
  return { id: createIdeaId(content), ...content };
}

/** Returns undefined if no technique fits the idea's minutes with a text that fits its steps. */
export function composeIdea(
  candidate: Candidate,
  context: IdeaContext,
  earlierTitles: string[],
): Idea | undefined {
  const { preferred, shortcuts } = separateFoods(candidate);
  for (const variant of candidate.allowsShortcuts
    ? [...preferred, ...shortcuts]
    : preferred) {
    const idea = composeVariant(variant, context, earlierTitles);
    if (idea) {
      return idea;
    }
  }
  return undefined;
}
