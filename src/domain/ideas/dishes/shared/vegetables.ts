import {
  combineSelectors,
  selectCooked,
  selectFoods,
  selectGroups,
  selectRaw,
} from '../../selectors';
import { BOIL, BOIL_DRY_FOODS, OVERLAPPED_BOILING } from '../actions/boiling';
import {
  ENRICH,
  FOLD_IN_DELICATES,
  FRY,
  FRY_FINELY_CUT,
  FRY_IN_SAME_PAN,
  GLAZE,
  HEAT_PAN,
  SCRAMBLE_ASIDE,
  SEASON,
  tossThrough,
} from '../actions/hob';
import {
  FINISH_WITH_CHEESE,
  MELT_CHEESE,
  SERVE_WITH_BREAD,
  serveHotSide,
  serveWithSides,
} from '../actions/serving';
import { PAN_CUTS } from '../cuts';
import {
  COOKED_FISH,
  COOKED_MEAT,
  COOKED_POTATOES,
  COOKED_VEGETABLES,
  CURED_MEATS,
  DRY_LENTILS,
  FISH,
  GRAINS,
  GREENS,
  HOT_SIDES,
  POTATOES,
  PULSES,
  QUICK_VEGETABLES,
  RAW_FISH,
  RAW_MEAT,
  RAW_MINCE,
  ROOTS,
  SEAFOOD,
  SHELLFISH,
  VEGETABLES,
  WOK_FOODS,
} from '../foodSets';
import type { Dish } from '../types';

const BLANCHED_VEGETABLES = combineSelectors(
  selectFoods('kale', 'spring_greens', 'carrot'),
  selectRaw('floret', 'cabbage', 'pod', 'pea', 'potato'),
);
const SIZZLED_TOPPINGS = combineSelectors(
  CURED_MEATS,
  COOKED_MEAT,
  SHELLFISH,
  PULSES,
  RAW_MINCE,
  selectGroups('mushroom', 'onion', 'tomato', 'pepper', 'sweetcorn'),
);
const CRISPED_TOPPINGS = combineSelectors(
  COOKED_MEAT,
  selectGroups('frying_cheese', 'tofu', 'bacon', 'cured_meat', 'mince'),
);
const RAW_TOFU = selectRaw('tofu');
const SMOTHERED_VEGETABLES = combineSelectors(
  selectFoods('leek', 'fennel'),
  selectRaw('cabbage', 'pepper', 'soft_vegetable'),
);

/** Hob dishes on a base of vegetables or pulses. */
export const VEGETABLE_DISHES: Dish[] = [
  {
    key: 'smothered_vegetables',
    family: 'one_pan',
    method: 'pan_fry',
    presentation: 'stew',
    titles: ['Caramelised {bases}[ with {extras}]'],
    requires: [{ foods: SMOTHERED_VEGETABLES, minShare: 0.25 }],
    maxGrams: 1200,
    isPlain: true,
    homeStyles: ['italian', 'british', 'mediterranean'],
    excludes: combineSelectors(
      selectRaw('bacon'),
      selectGroups('avocado', 'sauced_bean', 'oily_fish', 'floret', 'pod'),
      selectCooked('root', 'cabbage'),
    ),
    actions: [
      ...BOIL_DRY_FOODS,
      {
        ...HEAT_PAN,
        text: 'Warm {oil+foods} in a wide, heavy pan on medium.',
      },

      {
        ...FRY,
        otherFoods: combineSelectors(
          VEGETABLES,
          PULSES,
          COOKED_MEAT,
          COOKED_FISH,
          selectGroups('potato', 'bacon', 'cured_meat'),
        ),
        emptyPanText:
          'Fry {foods} gently for {minutes}, letting the edges caramelise[, until {done}].',
        heat: {
          method: 'pan_fry',
          minMinutes: 12,
          minFirmVegetableMinutes: 12,
          optionalMinutes: 3,
        },
      },
      SEASON,
      tossThrough(DRY_LENTILS),
      ENRICH,
      ...MELT_CHEESE,
      ...serveWithSides(HOT_SIDES),
    ],
  },
  {
    key: 'crispy_topping',
    method: 'pan_fry',
    presentation: 'bowl',
    titles: ['Crispy {base} with [{style} ]{hotFood}[ and {extra}]'],
    requires: [
      { foods: CRISPED_TOPPINGS, maxCount: 1 },
      {
        foods: combineSelectors(
          VEGETABLES,
          POTATOES,
          PULSES,
          DRY_LENTILS,
          GRAINS,
        ),
        minShare: 0.4,
      },
      { foods: combineSelectors(VEGETABLES, DRY_LENTILS) },
    ],
    maxGrams: 1100,
    // The topping would lose its crispness while these cook.
    excludes: selectRaw('squash'),
    actions: [
      ...BOIL_DRY_FOODS,
      HEAT_PAN,
      {
        foods: CRISPED_TOPPINGS,
        text: 'Fry {foods} for {minutes}, turning once or twice, until crisp at the edges and {done}. Keep warm.',
        heat: { method: 'pan_fry', minMinutes: 4, isSeparate: true },
        cuts: PAN_CUTS,
      },
      {
        ...FRY_IN_SAME_PAN,
        otherFoods: combineSelectors(
          ROOTS,
          QUICK_VEGETABLES,
          COOKED_VEGETABLES,
          COOKED_POTATOES,
          PULSES,
        ),
      },
      { ...SEASON, startsStep: false },
      FOLD_IN_DELICATES,
      tossThrough(combineSelectors(DRY_LENTILS, GRAINS)),
      GLAZE,
      {
        mentions: CRISPED_TOPPINGS,
        text: 'Dish up and pile {foods} on top.',
        startsStep: true,
      },
      ...FINISH_WITH_CHEESE,
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'tofu_scramble',
    family: 'scramble',
    method: 'pan_fry',
    presentation: 'scramble',
    titles: ['[{style} ]scrambled {base} with {extras}'],
    requires: [{ foods: RAW_TOFU, minShare: 0.28 }],
    maxGrams: 1100,
    excludes: combineSelectors(
      SEAFOOD,
      RAW_MEAT,
      RAW_MINCE,
      selectGroups('frying_cheese'),
    ),
    actions: [
      HEAT_PAN,
      FRY_FINELY_CUT,
      SEASON,
      {
        foods: RAW_TOFU,
        text: 'Add {foods} and fry for {minutes}, stirring, until golden in places.',
        heat: { method: 'pan_fry' },
        cuts: [[RAW_TOFU, { verb: 'dry and crumble' }]],
      },
      FOLD_IN_DELICATES,
      SCRAMBLE_ASIDE,
      GLAZE,
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'dressed_vegetables',
    family: 'boiled_vegetables',
    method: 'simmer',
    presentation: 'plate',
    titles: [
      'Twice-cooked {bases} with {protein}',
      'Twice-cooked {bases} with {hotFood}',
    ],
    requires: [
      { foods: BLANCHED_VEGETABLES, minShare: 0.3 },
      { foods: SIZZLED_TOPPINGS },
    ],
    maxGrams: 1600,
    excludes: combineSelectors(FISH, selectCooked('root')),
    isPlain: true,
    fallbackFor: ['one_pan'],
    actions: [
      { ...BOIL, foods: BLANCHED_VEGETABLES, overlap: OVERLAPPED_BOILING },
      HEAT_PAN,
      { ...FRY_FINELY_CUT, otherFoods: SIZZLED_TOPPINGS },
      SEASON,
      FOLD_IN_DELICATES,
      {
        mentions: BLANCHED_VEGETABLES,
        text: 'Add {foods} and fry on high for {minutes}, until catching at the edges.',
        heat: { method: 'pan_fry', minMinutes: 3 },
      },
      GLAZE,
      ...MELT_CHEESE,
      ...serveHotSide(selectCooked('rice', 'whole_grain', 'couscous')),
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'smashed_beans',
    family: 'refried_beans',
    method: 'pan_fry',
    presentation: 'plate',
    titles: ['[{style} ]{hotFoods} on smashed {base}'],
    requires: [
      { foods: selectCooked('bean'), minShare: 0.3, isImplied: true },
      { foods: WOK_FOODS },
    ],
    maxGrams: 1500,
    excludes: RAW_FISH,
    actions: [
      HEAT_PAN,
      {
        ...FRY,
        otherFoods: combineSelectors(WOK_FOODS, GREENS),
        heat: { method: 'pan_fry', isSeparate: true, appearance: 'browned' },
      },
      { text: 'Lift out and keep warm.' },
      SEASON,
      {
        foods: selectCooked('bean'),
        text: 'Add {foods} with a little of the liquid and crush for {minutes}, until piping hot.',
        heat: { method: 'pan_fry' },
        cuts: [
          [
            selectCooked('bean'),
            { verb: 'drain', suffix: '(keep the liquid)' },
          ],
        ],
      },
      {
        mentions: combineSelectors(WOK_FOODS, GREENS),
        text: 'Dish up and pile {foods} on top.',
        startsStep: true,
      },
      ...FINISH_WITH_CHEESE,
      ...SERVE_WITH_BREAD,
    ],
  },
];
