import type { CookingMethod, FoodCategory, FoodRef } from './types';

export type FoodDefaults = Pick<
  FoodRef,
  | 'unit'
  | 'usualState'
  | 'gramsPerPiece'
  | 'dryGramsPerPiece'
  | 'kcalPer100g'
  | 'vegetarian'
  | 'cookMinutesRaw'
  | 'heat'
  | 'doneness'
  | 'methods'
  | 'needsWater'
  | 'needsSoaking'
  | 'rawPreparation'
  | 'cookedPreparation'
>;

export const HEATED_METHODS: CookingMethod[] = [
  'stir_fry',
  'bake',
  'simmer',
  'pan_fry',
];
export const ALL_METHODS: CookingMethod[] = [...HEATED_METHODS, 'assemble'];

const READY_TO_EAT = {
  unit: 'portion',
  usualState: 'raw',
  vegetarian: true,
  cookMinutesRaw: 0,
  heat: 'optional',
  doneness: 'hot',
  methods: ALL_METHODS,
  needsWater: false,
  needsSoaking: false,
  rawPreparation: null,
  cookedPreparation: null,
} satisfies Partial<FoodDefaults>;

const NEEDS_COOKING = {
  ...READY_TO_EAT,
  heat: 'required',
  doneness: 'cooked through',
  methods: HEATED_METHODS,
} satisfies Partial<FoodDefaults>;

const ABSORBS_WATER = {
  ...NEEDS_COOKING,
  doneness: 'tender',
  methods: ['simmer'],
  needsWater: true,
} satisfies Partial<FoodDefaults>;

/** Values that apply to a food unless its group or its record overrides them. */
export const CATEGORY_DEFAULTS: Record<FoodCategory, FoodDefaults> = {
  vegetable: {
    ...NEEDS_COOKING,
    unit: 'handful',
    gramsPerPiece: 80,
    kcalPer100g: 35,
    cookMinutesRaw: 8,
    doneness: 'tender',
    rawPreparation: { verb: 'slice' },
    cookedPreparation: { verb: 'roughly chop' },
  },
  meat: {
    ...NEEDS_COOKING,
    gramsPerPiece: 125,
    kcalPer100g: 200,
    vegetarian: false,
    cookMinutesRaw: 15,
    rawPreparation: { verb: 'slice', suffix: 'into strips' },
    cookedPreparation: { verb: 'slice' },
  },
  fish: {
    ...NEEDS_COOKING,
    unit: 'fillet',
    gramsPerPiece: 130,
    kcalPer100g: 120,
    vegetarian: false,
    cookMinutesRaw: 8,
    rawPreparation: { verb: 'cut', suffix: 'into large chunks' },
    cookedPreparation: { verb: 'flake' },
  },
  egg: {
    ...NEEDS_COOKING,
    unit: null,
    gramsPerPiece: 50,
    kcalPer100g: 143,
    cookMinutesRaw: 3,
    doneness: 'set',
    rawPreparation: { verb: 'beat' },
    cookedPreparation: { verb: 'roughly chop' },
  },
  cheese: {
    ...READY_TO_EAT,
    gramsPerPiece: 30,
    kcalPer100g: 370,
    doneness: 'melted',
  },
  plant_protein: {
    ...NEEDS_COOKING,
    gramsPerPiece: 100,
    kcalPer100g: 150,
    cookMinutesRaw: 10,
  },
  pulse: {
    ...ABSORBS_WATER,
    gramsPerPiece: 150,
    dryGramsPerPiece: 60,
    kcalPer100g: 120,
    cookMinutesRaw: 25,
  },
  grain: {
    ...ABSORBS_WATER,
    gramsPerPiece: 170,
    dryGramsPerPiece: 60,
    kcalPer100g: 125,
    cookMinutesRaw: 15,
  },
  pasta: {
    ...ABSORBS_WATER,
    gramsPerPiece: 180,
    dryGramsPerPiece: 75,
    kcalPer100g: 158,
    cookMinutesRaw: 11,
  },
  bread: {
    ...READY_TO_EAT,
    unit: null,
    gramsPerPiece: 60,
    kcalPer100g: 270,
    cookMinutesRaw: 3,
    doneness: 'golden',
    methods: ['bake', 'pan_fry', 'assemble'],
  },
  fruit: {
    ...READY_TO_EAT,
    unit: null,
    gramsPerPiece: 120,
    kcalPer100g: 55,
    doneness: 'softened',
  },
  nut: {
    ...READY_TO_EAT,
    unit: 'handful',
    gramsPerPiece: 25,
    kcalPer100g: 590,
    doneness: 'toasted',
  },
  prepared: {
    ...NEEDS_COOKING,
    usualState: 'cooked',
    gramsPerPiece: 250,
    kcalPer100g: 150,
    vegetarian: false,
    cookMinutesRaw: 25,
    methods: ['bake', 'pan_fry'],
  },
  sauce: { ...READY_TO_EAT, unit: 'tbsp', gramsPerPiece: 15, kcalPer100g: 150 },
  spice: {
    ...READY_TO_EAT,
    unit: 'tsp',
    gramsPerPiece: 2,
    kcalPer100g: 300,
    doneness: 'fragrant',
  },
};

export function isMainCategory(category: FoodCategory): boolean {
  return category !== 'sauce' && category !== 'spice';
}

export function isMeatOrFish(food: FoodRef | undefined): boolean {
  return food?.category === 'meat' || food?.category === 'fish';
}
