import {
  combineSelectors,
  selectCooked,
  selectFoods,
  selectGroups,
  selectRaw,
} from '../../selectors';
import { BOIL, BOIL_DRY_FOODS, OVERLAPPED_BOILING } from '../actions/boiling';
import {
  ADD_FLAVOURINGS,
  COOK_EGGS_IN_HOLLOWS,
  CRISP_CHIPS,
  ENRICH,
  FOLD_IN_DELICATES,
  FRY,
  FRY_IN_SAME_PAN,
  GLAZE,
  HEAT_PAN,
  HEAT_WOK,
  rubWithSeasoning,
  SCRAMBLE_ASIDE,
  SEASON,
  SEASON_RAW_PROTEIN,
  STIR_FRY,
  TOMATO_LIMIT,
  tossThrough,
} from '../actions/hob';
import { SEASON_LIGHTLY } from '../actions/separately';
import {
  FINISH_WITH_CHEESE,
  GARNISH,
  SERVE_COLD_SIDES,
  SERVE_WITH_BREAD,
  serveHotSide,
  serveWithSides,
  TOP_WITH_CHEESE,
} from '../actions/serving';
import { THIN_FILLETS, WHOLE_CHOPS } from '../cuts';
import {
  COOKED_POTATOES,
  COOKED_VEGETABLES,
  CURED_MEATS,
  FISH,
  FLAVOURINGS,
  GRAINS,
  GREENS,
  HOT_SIDES,
  MAYONNAISE,
  MEAT_ALTERNATIVES,
  MELTING_CHEESES,
  NOODLES,
  PLATED_PROTEINS,
  PULSES,
  QUICK_VEGETABLES,
  RAW_FISH,
  SEARED_FOODS,
  SHELLFISH,
  VEGETABLES,
  WOK_VEGETABLES,
} from '../foodSets';
import type { Dish } from '../types';

const BOILED_VEGETABLES = selectRaw(
  'potato',
  'root',
  'squash',
  'floret',
  'cabbage',
  'pod',
  'pea',
  'sweetcorn',
  'lentil',
);

const BACON_RASHERS = selectFoods('bacon');
const WRAPPED_FOODS = combineSelectors(
  selectRaw('poultry', 'sausage', 'white_fish', 'oily_fish'),
  selectFoods('halloumi'),
);
const CRISPED_MEATS = selectCooked(
  'poultry',
  'red_meat',
  'bone_in_meat',
  'stewing_meat',
);

/** Dishes from a frying pan or wok. */
export const PAN_DISHES: Dish[] = [
  {
    key: 'seared',
    method: 'pan_fry',
    presentation: 'plate',
    titles: ['[{style} ]pan-fried {base}[ with {extras}]'],
    requires: [{ foods: SEARED_FOODS, minShare: 0.24, maxCount: 1 }],
    maxGrams: 1500,
    actions: [
      {
        ...rubWithSeasoning(SEARED_FOODS),
        minShare: SEASON_RAW_PROTEIN.minShare,
      },
      SEASON_LIGHTLY,
      ...BOIL_DRY_FOODS,
      HEAT_PAN,
      CRISP_CHIPS,
      {
        foods: SEARED_FOODS,
        text: 'Fry {foods} for {minutes}, turning, until {done}. Rest on a warm plate.',
        heat: { method: 'pan_fry', isSeparate: true, appearance: 'golden' },
        cuts: [[RAW_FISH, null], WHOLE_CHOPS, THIN_FILLETS],
      },
      {
        ...FRY_IN_SAME_PAN,
        otherFoods: combineSelectors(
          QUICK_VEGETABLES,
          COOKED_VEGETABLES,
          COOKED_POTATOES,
          SHELLFISH,
          PULSES,
          CURED_MEATS,
          selectFoods('carrot'),
        ),
      },
      { ...SEASON, startsStep: false },
      {
        ...FOLD_IN_DELICATES,
        emptyPanText:
          'In the same pan, fry {foods} for {minutes}, until {done}.',
      },
      GLAZE,
      ENRICH,
      COOK_EGGS_IN_HOLLOWS,
      ...serveHotSide(HOT_SIDES),
      {
        mentions: SEARED_FOODS,
        text: 'Spoon everything from the pan over {foods}.',
        emptyPanText: 'Spoon the pan juices over {foods}.',
      },
      {
        ...TOP_WITH_CHEESE,
        otherFoods: selectGroups('hard_cheese', 'crumbly_cheese'),
      },
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'meat_and_vegetables',
    family: 'seared',
    method: 'pan_fry',
    presentation: 'plate',
    titles: ['Pan-fried {base} with [{style} ]{hotFoods}'],
    requires: [
      {
        foods: PLATED_PROTEINS,
      },
      { foods: BOILED_VEGETABLES, minShare: 0.2 },
    ],
    maxGrams: 2400,
    isPlain: true,
    excludes: combineSelectors(
      MELTING_CHEESES,
      GREENS,
      selectGroups('tofu', 'squash', 'shellfish'),
    ),
    actions: [
      {
        mentions: PLATED_PROTEINS,
        text: 'Mix {seasoning} with {salt} and rub half over {foods}.',
      },
      {
        ...BOIL,
        foods: BOILED_VEGETABLES,
        overlap: OVERLAPPED_BOILING,
      },
      HEAT_PAN,
      {
        ...FRY,
        otherFoods: combineSelectors(
          SEARED_FOODS,
          MEAT_ALTERNATIVES,
          selectGroups(
            'shellfish',
            'sausage',
            'bacon',
            'onion',
            'mushroom',
            'pepper',
          ),
        ),
        isStirred: false,
        emptyPanText: 'Fry {foods} for {minutes}, turning[, until {done}].',
        heat: { method: 'pan_fry', appearance: 'golden' },
        cuts: [
          [combineSelectors(RAW_FISH, selectRaw('sausage')), null],
          WHOLE_CHOPS,
        ],
      },
      ADD_FLAVOURINGS,
      { mentions: PLATED_PROTEINS, text: 'Lift {foods} on to warm plates.' },
      {
        mentions: BOILED_VEGETABLES,
        text: 'Toss {foods} in the pan juices with the rest of the seasoned salt for {minutes}, then plate up.',

        heat: { method: 'pan_fry', minMinutes: 2 },
        startsStep: true,
      },
      ...FINISH_WITH_CHEESE,
      ...GARNISH,
      ...serveHotSide(HOT_SIDES),
      SERVE_COLD_SIDES,
    ],
  },
  {
    key: 'stir_fry',
    method: 'stir_fry',
    presentation: 'wok',
    titles: [
      '<food> and <starch> stir-fry[ with {extra}]',
      '<food> and <food> stir-fry[ with {extra}]',
      'Stir-fried {food}[ with {extras}]',
    ],
    requires: [{ foods: WOK_VEGETABLES, minShare: 0.12 }, TOMATO_LIMIT],
    maxGrams: 1600,
    homeStyles: ['chinese'],
    excludes: combineSelectors(FISH, MAYONNAISE, selectGroups('stir_in_sauce')),

    allowsUnusualPairs: true,
    suitsUnusualPairs: true,
    isPlain: true,
    actions: [
      SEASON_RAW_PROTEIN,
      ...BOIL_DRY_FOODS,
      HEAT_WOK,
      STIR_FRY,
      SEASON,
      FOLD_IN_DELICATES,
      SCRAMBLE_ASIDE,
      tossThrough(NOODLES),
      GLAZE,
      ...GARNISH,
      ...serveHotSide(GRAINS),
      SERVE_COLD_SIDES,
    ],
  },
  {
    key: 'bacon_wrapped',
    method: 'pan_fry',
    presentation: 'plate',
    titles: ['Bacon-wrapped {base}[ with {extra}]'],
    requires: [
      { foods: WRAPPED_FOODS, minShare: 0.2, maxCount: 1 },
      { foods: BACON_RASHERS, minShare: 0.08, isImplied: true },
      { foods: selectRaw('bacon') },
    ],
    maxGrams: 1500,
    actions: [
      {
        mentions: BACON_RASHERS,
        text: 'Stretch {foods} thin and halve lengthways.',
        cuts: [[BACON_RASHERS, null]],
      },
      {
        mentions: WRAPPED_FOODS,
        text: 'Wrap the strips around {foods}.',
      },
      ...BOIL_DRY_FOODS,
      HEAT_PAN,
      {
        foods: combineSelectors(WRAPPED_FOODS, BACON_RASHERS),
        text: 'Fry the parcels for {minutes}, turning, until crisp and cooked through. Keep warm.',
        heat: { method: 'pan_fry', minMinutes: 10, isSeparate: true },
        cuts: [[combineSelectors(RAW_FISH, selectRaw('sausage')), null]],
      },
      {
        ...FRY_IN_SAME_PAN,
        otherFoods: combineSelectors(VEGETABLES, COOKED_POTATOES, PULSES),
      },
      { ...SEASON, startsStep: false },
      {
        text: 'Put the parcels back on top.',
        emptyPanText: 'Spoon a little over the parcels.',
      },
      ...serveWithSides(HOT_SIDES),
    ],
  },
  {
    key: 'crisped_meat',
    family: 'one_pan',
    method: 'pan_fry',
    presentation: 'plate',
    titles: ['Crispy [{style} ]{base}[ with {extras}]'],
    requires: [{ foods: CRISPED_MEATS, minShare: 0.4 }],
    maxGrams: 800,
    actions: [
      {
        mentions: CRISPED_MEATS,
        otherFoods: FLAVOURINGS,
        text: 'Toss {foods} with {seasoning+salt}.',
      },
      HEAT_PAN,
      {
        foods: CRISPED_MEATS,
        text: 'Spread out {foods} and fry for {minutes}, turning only once, until crisp at the edges and piping hot.',
        heat: { method: 'pan_fry', minMinutes: 4 },
        startsStep: true,
      },
      GLAZE,
      ...SERVE_WITH_BREAD,
    ],
  },
];
