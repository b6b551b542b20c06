/** Every category except `sauce` and `spice` is a main food. */
export const FOOD_CATEGORY_KEYS = [
  'vegetable',
  'meat',
  'fish',
  'egg',
  'cheese',
  'plant_protein',
  'pulse',
  'grain',
  'pasta',
  'bread',
  'fruit',
  'nut',
  'prepared',
  'sauce',
  'spice',
] as const;
export type FoodCategory = (typeof FOOD_CATEGORY_KEYS)[number];

/** Foods of one group are interchangeable in a dish. Dish templates match on groups. */
export const FOOD_GROUPS = [
  // meat
  'poultry',
  'red_meat',
  'bone_in_meat',
  'stewing_meat',
  'mince',
  'patty',
  'sausage',
  'bacon',
  'cured_meat',
  'offal',
  // fish
  'white_fish',
  'oily_fish',
  'smoked_fish',
  'tinned_fish',
  'shellfish',
  // egg
  'egg',
  // cheese
  'melting_cheese',
  'hard_cheese',
  'crumbly_cheese',
  'soft_cheese',
  'frying_cheese',
  // plant_protein
  'tofu',
  'meat_substitute',
  // pulse
  'lentil',
  'bean',
  'sauced_bean',
  // vegetable
  'potato',
  'root',
  'squash',
  'onion',
  'spring_onion',
  'stalk',
  'floret',
  'cabbage',
  'leafy_green',
  'pod',
  'pea',
  'sweetcorn',
  'pepper',
  'soft_vegetable',
  'mushroom',
  'tomato',
  'tinned_tomato',
  'shoot',
  'salad_leaf',
  'salad_vegetable',
  'avocado',
  'preserved_vegetable',
  // fruit
  'cooking_fruit',
  'salad_fruit',
  'dessert_fruit',
  'dried_fruit',
  'sour_citrus',
  // grain
  'rice',
  'whole_grain',
  'couscous',
  'porridge_grain',
  // pasta
  'short_pasta',
  'long_pasta',
  'filled_pasta',
  'gnocchi',
  'noodle',
  // bread
  'sliced_bread',
  'bread_roll',
  'flatbread',
  'tortilla',
  'pastry',
  'crunchy_topping',
  // nut
  'nut',
  // prepared
  'mash',
  'cooked_potato',
  'cooked_vegetable',
  'saucy_dish',
  'soup',
  'grain_dish',
  'baked_dish',
  'finger_food',
  'cold_side',
  // sauce
  'cooking_sauce',
  'cooking_paste',
  'stir_fry_sauce',
  'stir_in_sauce',
  'table_sauce',
  'cold_sauce',
  'vinegar',
  'cream',
  'stock',
  'wine',
  'fat',
  'flour',
  'sweetener',
  'baking',
  // spice
  'aromatic',
  'soft_herb',
  'woody_herb',
  'dry_spice',
] as const;
export type FoodGroup = (typeof FOOD_GROUPS)[number];

export const FOOD_STATES = ['raw', 'cooked'] as const;
export type FoodState = (typeof FOOD_STATES)[number];

export const COOKING_METHODS = [
  'stir_fry',
  'bake',
  'simmer',
  'pan_fry',
  'assemble',
] as const;
export type CookingMethod = (typeof COOKING_METHODS)[number];

export const CUT_SHAPES = [
  'chunk',
  'cube',
  'disc',
  'half_disc',
  'floret',
  'strip',
  'baton',
  'shred',
  'leaf',
  'wedge',
  'ring',
  'ball',
  'pea',
  'bean',
  'prawn',
  'fillet',
  'rasher',
  'drumstick',
  'sausage_slice',
  'mushroom_slice',
  'egg',
  'crumb',
  'grain',
  'noodle',
  'tube',
  'parcel',
  'slice',
  'triangle',
  'dollop',
  'drizzle',
  'fleck',
] as const;
export type CutShape = (typeof CUT_SHAPES)[number];

export interface FoodAppearance {
  shape: CutShape;
  fillColor: string;
  accentColor: string;
  /** Name of the Fluent Emoji Flat icon that depicts this food, if one exists. */
  icon?: string;
}

/** A preparation instruction that reads `<verb> the <food> <suffix>`. */
export interface Preparation {
  /** For example `thinly slice`, `cut` or `drain`. */
  verb: string;
  /** For example `into small florets`. */
  suffix?: string;
}

export interface FoodRef {
  foodKey: string;
  /** Singular, in sentence case: `Spring onion`. */
  label: string;
  /** Equal to `label` for a mass noun: `Spring onions`, `Rice`. */
  pluralLabel: string;
  /** Whether the label keeps its capital letter inside a sentence: `Parmesan`. */
  isProperNoun: boolean;
  aliases: string[];
  category: FoodCategory;
  group: FoodGroup;
  /** Singular unit of one piece (`breast`, `handful`), or null if the food is counted by name. */
  unit: string | null;
  usualState: FoodState;
  gramsPerPiece: number;
  /** Dry weight of one piece of a food that absorbs water. */
  dryGramsPerPiece?: number;
  /** Weight of one mushroom or one cabbage, for a countable food whose piece is another unit. */
  gramsPerWhole?: number;
  kcalPer100g: number;
  vegetarian: boolean;
  /** Minutes of heat that cook the raw food, after `rawPreparation`, on the hob. */
  cookMinutesRaw: number;
  /** Whether the raw food must be, may be or must never be heated. */
  heat: 'required' | 'optional' | 'never';
  /** Completes "until ..." for the raw food: `cooked through`, `tender`, `wilted`. */
  doneness: string;
  /** Methods that suit the raw food. */
  methods: CookingMethod[];
  /** Whether the raw food can only be cooked in water. */
  needsWater: boolean;
  /** Whether the raw food needs hours of soaking. */
  needsSoaking: boolean;
  rawPreparation: Preparation | null;
  cookedPreparation: Preparation | null;
  appearance: FoodAppearance;
  /** USDA Standard Reference 28 NDB number, or null if the figures are estimates. */
  usdaNumber: string | null;
}

export const MIN_PIECES = 1;
export const MAX_PIECES = 20;
export const MAX_ITEM_COUNT = 15;

export interface ConfirmedItem {
  foodKey: string;
  label: string;
  pieces: number;
  state: FoodState;
  /** Detection score from 0 to 1. Absent for a typed item. */
  confidence?: number;
  isMain: boolean;
  /** Set only for a custom food, which the catalog lacks. */
  category?: FoodCategory;
  /** Set only for a custom food whose category does not decide it. */
  vegetarian?: boolean;
}
