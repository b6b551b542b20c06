import { FOODS } from '../../src/domain/foods/catalog';
import { getItemFood } from '../../src/domain/foods/items';
import type { Idea } from '../../src/domain/ideas/types';
import { escapeRegExp, maskItemNames } from './parseSteps';

const TOMATO_GROUPS = ['tomato', 'tinned_tomato'];
const POTATO_GROUPS = ['potato', 'mash', 'cooked_potato'];
const BREAD_GROUPS = ['sliced_bread', 'bread_roll', 'flatbread', 'tortilla'];

/** Words that imply a food, and the groups of which the idea must then use one. */
const IMPLICATIONS: [RegExp, string[]][] = [
  [
    /frittata|omelette|foo yung|huevos|shakshuka|carbonara|\begg(y|-drop)/g,
    ['egg'],
  ],
  [
    /tacos|quesadillas|burritos|enchiladas|fajitas/g,
    ['tortilla', 'crunchy_topping'],
  ],
  [/pizza(?!-)/g, ['pastry']],
  [/nachos/g, ['crunchy_topping']],
  [/wraps|kathi rolls|fattoush|pizza-style/g, ['tortilla', 'flatbread']],
  [
    /on toast|toastie|bruschetta|panzanella|sandwich|ploughman|(eggy|soaked) bread/g,
    BREAD_GROUPS,
  ],
  [/\bdal\b|khichdi|lentil/g, ['lentil']],
  [/pulao|congee|kedgeree|risotto|khichdi|\brice\b/g, ['rice']],
  [/chow mein|noodle soup|fideo/g, ['noodle', 'long_pasta', 'short_pasta']],
  [
    /pomodoro|shakshuka|bravas|ratatouille|cacciatore|ragù|panzanella|tomato/g,
    TOMATO_GROUPS,
  ],
  [
    /aloo|patatas|and mash|bubble and squeak|spanish omelette|potato/g,
    POTATO_GROUPS,
  ],
  [/keema|köfte|picadillo/g, ['mince']],
  [/bangers/g, ['sausage']],
  [/shredded \w+/g, ['bone_in_meat']],
  [/meatballs/g, ['mince', 'sausage']],
  [/bacon-wrapped/g, ['bacon']],
  [/salsa/g, ['salad_fruit', 'avocado']],
  [/lettuce cups/g, ['salad_leaf']],
  [
    /fishcakes|the fish/g,
    ['white_fish', 'oily_fish', 'smoked_fish', 'tinned_fish'],
  ],
];

/** Catalog names that are also ordinary words for a kind of dish, a texture or the seasoning. */
const COOKING_WORD_PATTERN =
  /\b(soup|stew|curry|stir-fry|minestrone|sabzi|pie|cakes?|mash|crisp|spices?|five-spice)\b|@ steaks/g;

const FOOD_NAME_PATTERN = new RegExp(
  `\\b(${FOODS.flatMap(({ label, pluralLabel }) => [pluralLabel, label])
    .map(name => escapeRegExp(name.toLowerCase()))
    .join('|')})\\b`,
  'g',
);

/** Returns the foods that the title or steps name or imply although no item of `idea` supplies them. */
export function findUnconfirmedFoods(idea: Idea): string[] {
  const foods = idea.items.map(getItemFood);
  // A title may shorten a name: "beef keema" for beef mince.
  const itemWords = foods.flatMap(({ label, pluralLabel }) =>
    `${label} ${pluralLabel}`.toLowerCase().split(' '),
  );
  const title = maskItemNames(idea.title, idea).replace(/[^\s,]+/g, word =>
    itemWords.includes(word) ? '@' : word,
  );
  const text = `${title}. ${maskItemNames(idea.steps.join(' '), idea)}`;

  const unsupportedWords = IMPLICATIONS.flatMap(([pattern, groups]) =>
    foods.some(({ group }) => groups.includes(group))
      ? []
      : (text.match(pattern) ?? []),
  );
  const impliedWordPattern = new RegExp(
    ['eggy bread', ...IMPLICATIONS.map(([pattern]) => pattern.source)].join(
      '|',
    ),
    'g',
  );
  const otherNames =
    text
      .replace(impliedWordPattern, '')
      .replace(COOKING_WORD_PATTERN, '')
      .match(FOOD_NAME_PATTERN) ?? [];
  return [...unsupportedWords, ...otherNames];
}
