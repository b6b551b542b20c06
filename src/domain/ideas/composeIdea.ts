import { formatFoodName, formatPieces } from '../foods/formatPieces';
import { estimateServingCount, sumMainGrams } from './amounts';
import type { Candidate } from './fitDish';
import type { Ingredient } from './ingredients';
import type { StyleProfile } from './styles';
import { writeTitle } from './text/writeTitle';
import type { Idea, IdeaItem, OmissionReason } from './types';
import type { Recipe } from './writeRecipe';

const HASH_MULTIPLIER = 16_777_619;

export interface IdeaContext {
  style: StyleProfile;
  allIngredients: Ingredient[];
  /** Ingredients that no dish may use. */
  exclusions: Map<Ingredient, OmissionReason>;
  getRecipe: (candidate: Candidate) => Recipe | false;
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

/** Returns undefined if `candidate` has no recipe, or no title that differs from `earlierTitles`. */
export function composeIdea(
  candidate: Candidate,
  { style, allIngredients, exclusions, getRecipe }: IdeaContext,
  earlierTitles: string[],
): Idea | undefined {
  const recipe = getRecipe(candidate);
  const title =
    recipe &&
    writeTitle(recipe.variant, recipe.seasoning.adjective, earlierTitles);
  if (!recipe || !title) {
    return undefined;
  }
  const { dish, ingredients, kcal, method, omissions } = candidate;
  const { text, basics, seasoning, minutes } = recipe;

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
    servingCount: estimateServingCount(kcal, sumMainGrams(ingredients)),
    vegetarian:
      style.isVegetarian && ingredients.every(({ food }) => food.vegetarian),
  };
  return { id: createIdeaId(content), ...content };
}
