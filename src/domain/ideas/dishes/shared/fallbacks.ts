import {
  combineSelectors,
  selectCooked,
  selectGroups,
  selectRaw,
  subtractSelector,
} from '../../selectors';
import { BOIL_DRY_FOODS } from '../actions/boiling';
import {
  ADD_FLAVOURINGS,
  COOK_EGGS_IN_HOLLOWS,
  ENRICH,
  FOLD_IN_DELICATES,
  FRY,
  GLAZE,
  HEAT_PAN,
  SCRAMBLE_ASIDE,
  SEASON,
  SEASON_RAW_PROTEIN,
  tossThrough,
} from '../actions/hob';
import { ADD_READY_SAUCE } from '../actions/sauces';
import {
  FINISH_WITH_CHEESE,
  MELT_CHEESE,
  SERVE_WITH_BREAD,
  serveHotSide,
  serveWithSides,
} from '../actions/serving';
import { WHOLE_CHOPS } from '../cuts';
import {
  COLD_CUTS,
  CURED_MEATS,
  DRY_LENTILS,
  FISH,
  GREENS,
  HOT_SIDES,
  MASH,
  MEAT_ALTERNATIVES,
  NOODLES,
  PAN_FOODS_AND_POTATOES,
  PASTA,
  PLATED_PROTEINS,
  POTATOES,
  PROTEINS,
  PULSES,
  SEAFOOD,
  STARCHES,
  UNCURED_MEAT,
  VEGETABLES,
} from '../foodSets';
import type { Action, Dish } from '../types';

const UNSALTED_PROTEINS = subtractSelector(
  PROTEINS,
  combineSelectors(CURED_MEATS, selectGroups('frying_cheese')),
);
const SAUTEED_FOODS = combineSelectors(
  PAN_FOODS_AND_POTATOES,
  selectRaw('patty', 'offal'),
);

const SAUTE: Action[] = [
  SEASON_RAW_PROTEIN,
  ...BOIL_DRY_FOODS,
  HEAT_PAN,
  {
    ...FRY,
    otherFoods: SAUTEED_FOODS,
  },
  SEASON,
  ADD_READY_SAUCE,
  FOLD_IN_DELICATES,
  tossThrough(combineSelectors(PASTA, NOODLES, DRY_LENTILS)),
  GLAZE,
  ENRICH,
  COOK_EGGS_IN_HOLLOWS,
  ...MELT_CHEESE,
  ...serveWithSides(HOT_SIDES),
];

/** Plain fried dishes for foods that no named dish takes together. */
export const FALLBACK_DISHES: Dish[] = [
  {
    key: 'sharing_platter',
    method: 'pan_fry',
    presentation: 'plate',
    titles: ['<base> and <base> platter[ with {extra}]'],
    requires: [
      { foods: UNSALTED_PROTEINS, minCount: 2 },
      { foods: FISH },
      { foods: UNCURED_MEAT },
    ],
    maxGrams: 2200,
    allowsUnusualPairs: true,

    excludes: selectGroups('mince', 'tinned_fish'),
    fallbackFor: ['grilled'],
    actions: [
      ...BOIL_DRY_FOODS,
      HEAT_PAN,
      {
        ...FRY,
        otherFoods: combineSelectors(
          PLATED_PROTEINS,
          COLD_CUTS,
          CURED_MEATS,
          SEAFOOD,
          MEAT_ALTERNATIVES,
        ),
        laterText:
          'Lay {foods} alongside and fry for {minutes}[, until {done}].',
        heat: { method: 'pan_fry', isSeparate: true, appearance: 'golden' },
        cuts: [
          [selectCooked('sausage'), { verb: 'thickly slice' }],
          [
            combineSelectors(
              FISH,
              selectGroups('sausage', 'bacon', 'cured_meat'),
            ),
            null,
          ],
          WHOLE_CHOPS,
        ],
      },
      {
        text: 'Mix {seasoning} with {salt}, sprinkle half into the pan and keep everything warm on a platter.',
      },
      {
        ...FRY,
        otherFoods: combineSelectors(VEGETABLES, POTATOES, PULSES),
        startsStep: true,
      },
      ADD_FLAVOURINGS,
      SCRAMBLE_ASIDE,
      tossThrough(combineSelectors(STARCHES, DRY_LENTILS)),
      {
        text: 'Toss with the rest of the seasoned salt for {minutes}, then add to the platter.',
        emptyPanText:
          'Warm the rest of the seasoned salt in the pan juices for {minutes} and drizzle over the platter.',
        heat: { method: 'pan_fry' },
      },
      ...FINISH_WITH_CHEESE,
      ...serveHotSide(combineSelectors(MASH, selectGroups('sauced_bean'))),
      ...SERVE_WITH_BREAD,
    ],
  },
  {
    key: 'saute',
    family: 'one_pan',
    method: 'pan_fry',
    presentation: 'frying_pan',
    titles: ['[{style} ]<base> and <base> sauté[ with {extra}]'],
    requires: [{ foods: combineSelectors(SAUTEED_FOODS, GREENS), minCount: 2 }],
    maxGrams: 2200,
    allowsUnusualPairs: true,
    fallbackFor: ['pasta', 'stir_fry'],
    excludes: selectRaw('white_fish'),
    isPlain: true,
    actions: SAUTE,
  },
  {
    key: 'single_saute',
    family: 'one_pan',
    method: 'pan_fry',
    presentation: 'frying_pan',
    titles: ['[{style} ]sautéed {base}[ with {extras}]'],
    requires: [
      { foods: combineSelectors(SAUTEED_FOODS, GREENS), minShare: 0.25 },
    ],
    maxGrams: 2200,
    allowsUnusualPairs: true,
    fallbackFor: ['pasta', 'stir_fry', 'warm_salad', 'seared', 'toast', 'wrap'],
    isPlain: true,
    actions: SAUTE,
  },
];
