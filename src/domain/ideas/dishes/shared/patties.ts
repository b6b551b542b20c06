import {
  combineSelectors,
  selectCooked,
  selectFoods,
  selectGroups,
  selectRaw,
} from '../../selectors';
import { BOIL_DRY_FOODS, BOIL_DRY_SIDE } from '../actions/boiling';
import {
  COOK_EGGS_IN_HOLLOWS,
  CRISP_CHIPS,
  FRY_IN_SAME_PAN,
  HEAT_PAN,
} from '../actions/hob';
import { FINISH_IN_OVEN, HEAT_OVEN, ROAST } from '../actions/oven';
import { ADD_SAUCE_BASE, BROWN_FOR_STEWING, STEW } from '../actions/sauces';
import {
  GARNISH,
  MELT_CHEESE,
  SERVE_BREAD,
  SERVE_COLD_SIDES,
  serveWithSides,
} from '../actions/serving';
import {
  COOKED_FISH,
  COOKED_POTATOES,
  CURED_MEATS,
  EGGS,
  FLAVOURINGS,
  GRAINS,
  HOT_SIDES,
  MASH,
  MEAT_ALTERNATIVES,
  PASTA,
  POTATOES,
  PULSES,
  RAW_MEAT,
  RAW_MINCE,
  ROOTS,
  SEAFOOD,
  TOMATO_BASES,
  TOMATOES,
  VEGETABLES,
} from '../foodSets';
import type { Action, Dish } from '../types';

const MEATBALL_MEATS = combineSelectors(RAW_MINCE, selectRaw('sausage'));
const PATTY_BINDERS = combineSelectors(
  EGGS,
  MASH,
  selectCooked('potato'),
  selectGroups('flour'),
);
const PATTY_FOODS = combineSelectors(
  PATTY_BINDERS,
  PULSES,
  COOKED_FISH,
  selectCooked('pea', 'sweetcorn', 'root', 'floret'),
  selectGroups(
    'sliced_bread',
    'spring_onion',
    'aromatic',
    'crumbly_cheese',
    'hard_cheese',
  ),
);

const SHAPE_MEATBALLS: Action = {
  mentions: MEATBALL_MEATS,
  otherFoods: combineSelectors(FLAVOURINGS, selectFoods('breadcrumb')),
  text: 'Knead {foods} with {seasoning+salt}, then roll into 3 cm balls.',
  cuts: [
    [RAW_MINCE, null],
    [selectRaw('sausage'), { verb: 'skin' }],
  ],
  resultName: 'meatballs',
};

/** Dishes that are shaped by hand. */
export const PATTY_DISHES: Dish[] = [
  {
    key: 'meatballs_in_sauce',
    family: 'meatballs',
    method: 'pan_fry',
    presentation: 'stew',
    titles: ['<base> meatballs in tomato sauce[ with {extra}]'],
    requires: [
      { foods: MEATBALL_MEATS, minShare: 0.2 },
      { foods: TOMATO_BASES, minShare: 0.18, minGrams: 180, isImplied: true },
    ],
    maxGrams: 2200,
    excludes: combineSelectors(RAW_MEAT, SEAFOOD, MEAT_ALTERNATIVES),
    actions: [
      SHAPE_MEATBALLS,
      ...BOIL_DRY_FOODS,
      HEAT_PAN,
      BROWN_FOR_STEWING,
      ADD_SAUCE_BASE,
      { ...STEW, heat: { method: 'simmer', phase: 'finish', minMinutes: 9 } },
      ...MELT_CHEESE,
      ...serveWithSides(combineSelectors(GRAINS, PASTA, MASH)),
    ],
  },
  {
    key: 'meatball_traybake',
    family: 'traybake',
    method: 'bake',
    presentation: 'traybake',
    titles: ['Baked <base> meatballs with {vegetables}'],
    requires: [
      { foods: RAW_MINCE, minShare: 0.2 },
      {
        foods: combineSelectors(
          ROOTS,
          POTATOES,
          selectRaw(
            'onion',
            'floret',
            'pepper',
            'soft_vegetable',
            'mushroom',
            'tomato',
          ),
        ),
        minShare: 0.2,
      },
    ],
    maxGrams: 4000,
    preheatText: HEAT_OVEN,
    allowsUnusualPairs: true,
    excludes: combineSelectors(SEAFOOD, selectGroups('tofu')),
    actions: [
      SHAPE_MEATBALLS,
      {
        ...ROAST,
        foods: MEATBALL_MEATS,
        text: 'Turn {foods} in {oil} and roast on {trays} for {minutes}[, {swap}][, until {done}].',
        heat: {
          method: 'bake',
          minMinutes: 15,
          addedMinutes: 4,
          minFirmVegetableMinutes: 15,
        },
      },
      ...FINISH_IN_OVEN,
      ...BOIL_DRY_SIDE,
      ...serveWithSides(HOT_SIDES),
    ],
  },
  {
    key: 'bean_or_fish_patties',
    family: 'patties',
    method: 'pan_fry',
    presentation: 'patties',
    titles: ['Crisp <bases> patties[ with {extra}]'],
    requires: [
      { foods: combineSelectors(PULSES, COOKED_FISH), minShare: 0.3 },
      { foods: PATTY_BINDERS, isImplied: true },
      // More egg than this makes a batter.
      { foods: EGGS, minCount: 0, maxShare: 0.25, maxGrams: 100 },
    ],
    maxGrams: 1200,
    actions: [
      {
        mentions: PATTY_FOODS,
        text: 'Mash {foods} together with {seasoning+salt}.',
        cuts: [[selectGroups('sliced_bread'), { verb: 'finely crumble' }]],
        startsStep: true,
      },
      { text: 'Press firmly into small, flat patties.' },
      HEAT_PAN,
      {
        foods: PATTY_FOODS,
        text: 'Fry the patties for {minutes}, turning once, until golden, set and piping hot.',
        heat: { method: 'pan_fry', minMinutes: 7 },
      },
      ...GARNISH,
      ...SERVE_BREAD,
      {
        ...SERVE_COLD_SIDES,
        foods: combineSelectors(TOMATOES, selectFoods('spinach')),
      },
    ],
  },
  {
    key: 'mince_patties',
    family: 'seared',
    method: 'pan_fry',
    presentation: 'patties',
    titles: ['[{style} ]<base> patties[ with {extras}]'],
    requires: [{ foods: RAW_MINCE, minShare: 0.33, maxCount: 1 }],
    maxGrams: 1600,
    actions: [
      {
        ...SHAPE_MEATBALLS,
        text: 'Knead {foods} with {seasoning+salt}, then press into thin patties.',
        resultName: 'patties',
      },
      ...BOIL_DRY_FOODS,
      HEAT_PAN,
      CRISP_CHIPS,
      {
        foods: MEATBALL_MEATS,
        text: 'Fry {foods} for {minutes}, turning once, until browned and cooked through. Keep warm.',
        heat: { method: 'pan_fry', isSeparate: true },
      },
      {
        ...FRY_IN_SAME_PAN,
        otherFoods: combineSelectors(
          VEGETABLES,
          PULSES,
          COOKED_POTATOES,
          CURED_MEATS,
          selectGroups('frying_cheese'),
        ),
      },
      COOK_EGGS_IN_HOLLOWS,
      {
        text: 'Put the patties back on top.',
        emptyPanText: 'Spoon the pan juices over.',
      },
      ...MELT_CHEESE,
      ...serveWithSides(HOT_SIDES),
    ],
  },
];
