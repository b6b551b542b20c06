import {
  ALL_METHODS,
  HEATED_METHODS,
  type FoodDefaults,
} from './categoryDefaults';
import type { FoodCategory, FoodGroup, Preparation } from './types';

type Overrides = Partial<FoodDefaults>;

const EDIBLE_RAW: Overrides = { heat: 'optional', methods: ALL_METHODS };
const NEVER_HEATED: Overrides = {
  heat: 'never',
  cookMinutesRaw: 0,
  methods: ['assemble'],
};
const ALWAYS_HEATED: Overrides = { heat: 'required', methods: HEATED_METHODS };
const NO_STIR_FRY: Overrides = { methods: ['bake', 'simmer', 'pan_fry'] };
const SMALL_DICE: Preparation = { verb: 'cut', suffix: 'into 1 cm cubes' };
const PEELED_DICE: Preparation = { ...SMALL_DICE, verb: 'peel and cut' };

function prepareBothStates(verb: string | null): Overrides {
  const preparation = verb === null ? null : { verb };
  return { rawPreparation: preparation, cookedPreparation: preparation };
}

/** The category of each group, and the values in which the group differs from CATEGORY_DEFAULTS. */
export const GROUP_DEFAULTS: Record<
  FoodGroup,
  Overrides & { category: FoodCategory }
> = {
  poultry: { category: 'meat', cookedPreparation: { verb: 'shred' } },
  red_meat: {
    category: 'meat',
    cookMinutesRaw: 10,
    rawPreparation: { verb: 'slice', suffix: 'into strips' },
  },
  bone_in_meat: {
    category: 'meat',
    unit: null,
    cookMinutesRaw: 35,
    methods: ['bake', 'simmer'],
    rawPreparation: { verb: 'slash', suffix: 'to the bone' },
    cookedPreparation: { verb: 'bone and shred' },
  },
  stewing_meat: {
    category: 'meat',
    gramsPerPiece: 150,
    cookMinutesRaw: 36,
    doneness: 'tender and cooked through',
    methods: ['simmer'],
    needsWater: true,
    rawPreparation: SMALL_DICE,
    cookedPreparation: { verb: 'shred' },
  },
  mince: { category: 'meat', cookMinutesRaw: 10, ...prepareBothStates(null) },
  patty: {
    category: 'meat',
    unit: null,
    ...NO_STIR_FRY,
    rawPreparation: null,
    cookedPreparation: { verb: 'roughly chop' },
  },
  sausage: {
    category: 'meat',
    unit: null,
    gramsPerPiece: 60,
    rawPreparation: { verb: 'cut', suffix: 'into chunks' },
  },
  bacon: {
    category: 'meat',
    gramsPerPiece: 30,
    cookMinutesRaw: 6,
    ...prepareBothStates('chop'),
  },
  cured_meat: {
    category: 'meat',
    ...EDIBLE_RAW,
    unit: 'slice',
    gramsPerPiece: 25,
    cookMinutesRaw: 2,
    doneness: 'hot',
    ...prepareBothStates('chop'),
  },
  offal: {
    category: 'meat',
    gramsPerPiece: 100,
    cookMinutesRaw: 10,
    methods: ['stir_fry', 'pan_fry'],
    rawPreparation: { verb: 'trim and slice' },
  },

  white_fish: { category: 'fish' },
  oily_fish: { category: 'fish' },
  smoked_fish: { category: 'fish' },
  tinned_fish: {
    category: 'fish',
    unit: 'tin',
    usualState: 'cooked',
    gramsPerPiece: 110,
    cookMinutesRaw: 6,
    rawPreparation: { verb: 'cut', suffix: 'into chunks' },
    cookedPreparation: { verb: 'drain and flake' },
  },
  shellfish: {
    category: 'fish',
    unit: 'handful',
    gramsPerPiece: 80,
    cookMinutesRaw: 5,
    ...prepareBothStates(null),
  },

  egg: { category: 'egg' },

  melting_cheese: {
    category: 'cheese',
    unit: 'handful',
    cookMinutesRaw: 2,
    ...prepareBothStates('grate'),
  },
  hard_cheese: {
    category: 'cheese',
    unit: 'handful',
    gramsPerPiece: 20,
    ...prepareBothStates('finely grate'),
  },
  crumbly_cheese: {
    category: 'cheese',
    gramsPerPiece: 50,
    doneness: 'softened',
    ...prepareBothStates('crumble'),
  },
  soft_cheese: { category: 'cheese', unit: 'spoonful' },
  frying_cheese: {
    category: 'cheese',
    ...ALWAYS_HEATED,
    gramsPerPiece: 100,
    cookMinutesRaw: 5,
    doneness: 'golden',
    ...prepareBothStates('cube'),
  },

  tofu: {
    category: 'plant_protein',
    cookMinutesRaw: 8,
    doneness: 'golden',
    rawPreparation: { verb: 'drain and cube' },
    cookedPreparation: { verb: 'cube' },
  },
  meat_substitute: { category: 'plant_protein' },

  lentil: { category: 'pulse', rawPreparation: { verb: 'rinse' } },
  bean: {
    category: 'pulse',
    unit: 'tin',
    usualState: 'cooked',
    gramsPerPiece: 240,
    dryGramsPerPiece: 100,
    cookMinutesRaw: 75,
    needsSoaking: true,
    cookedPreparation: { verb: 'drain' },
  },
  sauced_bean: {
    category: 'pulse',
    ...NO_STIR_FRY,
    unit: 'tin',
    usualState: 'cooked',
    gramsPerPiece: 400,
    dryGramsPerPiece: undefined,
    cookMinutesRaw: 5,
    doneness: 'piping hot',
    needsWater: false,
  },

  potato: {
    category: 'vegetable',
    ...NO_STIR_FRY,
    unit: null,
    gramsPerPiece: 170,
    cookMinutesRaw: 20,
    rawPreparation: SMALL_DICE,
  },
  root: {
    category: 'vegetable',
    unit: null,
    cookMinutesRaw: 15,
    rawPreparation: PEELED_DICE,
  },
  squash: {
    category: 'vegetable',
    ...NO_STIR_FRY,
    unit: 'wedge',
    gramsPerPiece: 200,
    cookMinutesRaw: 15,
    rawPreparation: PEELED_DICE,
  },
  onion: {
    category: 'vegetable',
    unit: null,
    gramsPerPiece: 110,
    doneness: 'soft',
  },
  spring_onion: {
    category: 'vegetable',
    ...EDIBLE_RAW,
    unit: null,
    gramsPerPiece: 15,
    cookMinutesRaw: 1,
    doneness: 'just softened',
  },
  stalk: { category: 'vegetable' },
  floret: {
    category: 'vegetable',
    rawPreparation: { verb: 'cut', suffix: 'into small florets' },
  },
  cabbage: {
    category: 'vegetable',
    cookMinutesRaw: 6,
    rawPreparation: { verb: 'finely shred' },
  },
  leafy_green: {
    category: 'vegetable',
    gramsPerPiece: 40,
    cookMinutesRaw: 4,
    doneness: 'wilted',
    rawPreparation: { verb: 'shred' },
  },
  pod: {
    category: 'vegetable',
    cookMinutesRaw: 6,
    rawPreparation: { verb: 'trim and halve' },
  },
  pea: { category: 'vegetable', cookMinutesRaw: 4, ...prepareBothStates(null) },
  sweetcorn: {
    category: 'vegetable',
    cookMinutesRaw: 4,
    ...prepareBothStates(null),
  },
  pepper: {
    category: 'vegetable',
    ...EDIBLE_RAW,
    unit: null,
    gramsPerPiece: 120,
    cookMinutesRaw: 6,
    doneness: 'softened',
  },
  soft_vegetable: {
    category: 'vegetable',
    unit: null,
    gramsPerPiece: 200,
    rawPreparation: { verb: 'dice' },
  },
  mushroom: { category: 'vegetable', cookMinutesRaw: 6 },
  tomato: {
    category: 'vegetable',
    ...EDIBLE_RAW,
    unit: null,
    gramsPerPiece: 100,
    cookMinutesRaw: 4,
    doneness: 'softened',
    rawPreparation: { verb: 'chop' },
  },
  tinned_tomato: {
    category: 'vegetable',
    ...NO_STIR_FRY,
    unit: 'tin',
    gramsPerPiece: 400,
    cookMinutesRaw: 10,
    doneness: 'thickened',
    ...prepareBothStates(null),
  },
  shoot: {
    category: 'vegetable',
    cookMinutesRaw: 3,
    doneness: 'piping hot',
    methods: ['stir_fry', 'simmer', 'pan_fry'],
    ...prepareBothStates(null),
  },
  salad_leaf: {
    category: 'vegetable',
    ...NEVER_HEATED,
    gramsPerPiece: 30,
    ...prepareBothStates(null),
  },
  salad_vegetable: { category: 'vegetable', ...NEVER_HEATED },
  avocado: {
    category: 'vegetable',
    ...NEVER_HEATED,
    unit: null,
    gramsPerPiece: 140,
    rawPreparation: { verb: 'peel and slice' },
  },
  preserved_vegetable: {
    category: 'vegetable',
    ...EDIBLE_RAW,
    gramsPerPiece: 30,
    cookMinutesRaw: 0,
    doneness: 'hot',
    rawPreparation: { verb: 'roughly chop' },
  },

  cooking_fruit: {
    category: 'fruit',
    cookMinutesRaw: 5,
    rawPreparation: { verb: 'core and slice' },
  },
  salad_fruit: {
    category: 'fruit',
    ...NEVER_HEATED,
    rawPreparation: { verb: 'peel and chop' },
  },
  dessert_fruit: {
    category: 'fruit',
    ...NEVER_HEATED,
    unit: 'handful',
    gramsPerPiece: 80,
  },
  dried_fruit: {
    category: 'fruit',
    unit: 'handful',
    gramsPerPiece: 30,
    doneness: 'plump',
  },
  sour_citrus: {
    category: 'fruit',
    ...NEVER_HEATED,
    rawPreparation: { verb: 'halve' },
  },

  rice: {
    category: 'grain',
    usualState: 'cooked',
    rawPreparation: { verb: 'rinse' },
  },
  whole_grain: { category: 'grain', rawPreparation: { verb: 'rinse' } },
  couscous: { category: 'grain', cookMinutesRaw: 5 },
  porridge_grain: {
    category: 'grain',
    gramsPerPiece: 220,
    dryGramsPerPiece: 45,
    doneness: 'thick and soft',
  },

  short_pasta: { category: 'pasta' },
  long_pasta: { category: 'pasta', cookMinutesRaw: 10 },
  filled_pasta: {
    category: 'pasta',
    gramsPerPiece: 125,
    dryGramsPerPiece: undefined,
    vegetarian: false,
    cookMinutesRaw: 5,
    doneness: 'cooked through',
  },
  gnocchi: {
    category: 'pasta',
    ...NO_STIR_FRY,
    gramsPerPiece: 200,
    dryGramsPerPiece: undefined,
    cookMinutesRaw: 6,
    needsWater: false,
  },
  noodle: { category: 'pasta', dryGramsPerPiece: 65, cookMinutesRaw: 5 },

  sliced_bread: { category: 'bread', unit: 'slice', gramsPerPiece: 40 },
  bread_roll: { category: 'bread', ...prepareBothStates('split') },
  flatbread: { category: 'bread', cookMinutesRaw: 2, doneness: 'warm' },
  tortilla: { category: 'bread', cookMinutesRaw: 2, doneness: 'warm' },
  pastry: {
    category: 'bread',
    unit: 'sheet',
    gramsPerPiece: 320,
    cookMinutesRaw: 25,
    heat: 'required',
    doneness: 'golden and cooked through',
    methods: ['bake'],
    rawPreparation: { verb: 'unroll' },
  },
  crunchy_topping: {
    category: 'bread',
    unit: 'handful',
    gramsPerPiece: 25,
    cookMinutesRaw: 0,
  },

  nut: { category: 'nut' },

  mash: {
    category: 'prepared',
    gramsPerPiece: 200,
    vegetarian: true,
    cookMinutesRaw: 20,
  },
  cooked_potato: { category: 'prepared', gramsPerPiece: 150, vegetarian: true },
  cooked_vegetable: {
    category: 'prepared',
    gramsPerPiece: 150,
    vegetarian: true,
  },
  saucy_dish: { category: 'prepared' },
  soup: {
    category: 'prepared',
    unit: 'bowl',
    gramsPerPiece: 300,
    cookMinutesRaw: 20,
    methods: ['simmer', 'pan_fry'],
  },
  grain_dish: {
    category: 'prepared',
    cookMinutesRaw: 12,
    methods: ['stir_fry', 'bake', 'pan_fry'],
  },
  baked_dish: {
    category: 'prepared',
    gramsPerPiece: 300,
    cookMinutesRaw: 40,
    methods: ['bake'],
  },
  finger_food: { category: 'prepared', unit: null, cookMinutesRaw: 20 },
  cold_side: {
    category: 'prepared',
    ...NEVER_HEATED,
    usualState: 'raw',
    gramsPerPiece: 100,
    vegetarian: true,
  },

  cooking_sauce: {
    category: 'sauce',
    ...ALWAYS_HEATED,
    unit: 'portion',
    gramsPerPiece: 125,
    doneness: 'bubbling',
  },
  cooking_paste: { category: 'sauce', ...ALWAYS_HEATED, doneness: 'fragrant' },
  stir_fry_sauce: { category: 'sauce' },
  stir_in_sauce: { category: 'sauce' },
  table_sauce: { category: 'sauce' },
  cold_sauce: { category: 'sauce', ...NEVER_HEATED },
  vinegar: { category: 'sauce' },
  cream: {
    category: 'sauce',
    unit: 'splash',
    gramsPerPiece: 50,
    ...NO_STIR_FRY,
  },
  stock: {
    category: 'sauce',
    unit: 'cup',
    gramsPerPiece: 240,
    vegetarian: false,
    heat: 'required',
    methods: ['simmer'],
  },
  wine: {
    category: 'sauce',
    ...ALWAYS_HEATED,
    unit: 'splash',
    gramsPerPiece: 50,
    doneness: 'reduced',
  },
  fat: { category: 'sauce', doneness: 'melted', methods: HEATED_METHODS },
  flour: {
    category: 'sauce',
    ...ALWAYS_HEATED,
    gramsPerPiece: 8,
    doneness: 'thickened',
  },
  sweetener: { category: 'sauce', unit: 'tsp', gramsPerPiece: 7 },
  baking: {
    category: 'sauce',
    unit: 'tsp',
    gramsPerPiece: 4,
    methods: ['bake'],
  },

  aromatic: { category: 'spice', ...prepareBothStates('finely chop') },
  soft_herb: {
    category: 'spice',
    ...NEVER_HEATED,
    unit: 'handful',
    gramsPerPiece: 10,
    ...prepareBothStates('chop'),
  },
  woody_herb: {
    category: 'spice',
    unit: 'sprig',
    gramsPerPiece: 1,
    methods: HEATED_METHODS,
  },
  dry_spice: { category: 'spice' },
};
