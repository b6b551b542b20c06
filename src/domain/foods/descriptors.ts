import { createWordSet } from '../createWordSet';
import { type FoodKind, isOfKind } from './foodKind';
import type { FoodRef } from './types';

/** Tokens that state that a food has been cooked. */
export const COOKING_TOKENS = createWordSet(`
  cooked precooked roast boiled hardboiled steamed grilled chargrilled griddled
  fried sauteed baked poached scrambled braised stewed mashed rotisserie
`);

/** Tokens that leave any food the same food. */
const GENERAL_DESCRIPTORS = new Set([
  ...COOKING_TOKENS,
  ...createWordSet(`
    a an the of some my our few bit little lot load half quarter rest last
    leftover remaining spare old stale wilted yesterday night homemade takeaway
    large big medium small mini jumbo extra thick thin long whole
    fresh freshly frozen defrosted thawed chilled cold ripe organic plain natural
    raw uncooked ready soft hard firm lean light pure fine coarse regular
    chopped sliced diced cubed grated shredded crumbled crushed torn halved cut
    peeled deveined pitted trimmed drained rinsed washed beaten melted softened
    finely roughly thinly coarsely firmly packed toasted flaked shelled
    boneless skinless seedless unsalted unsweetened unbleached nonfat lowfat
    piece slice chunk portion serving handful bunch head bowl plate cup
    bag pack packet box tub pot jar bottle bottled carton punnet block
    tbsp tsp spoonful splash pinch knob dollop tray pouch
    marinated
  `),
]);

const COLOURED_KINDS: FoodKind[] = [
  'vegetable',
  'fruit',
  'egg',
  'grain',
  'bread',
  'pasta',
  'nut',
  'spice',
  'flour',
  'sweetener',
  'cooking_paste',
  'melting_cheese',
];
const CEREAL_KINDS: FoodKind[] = ['bread', 'pasta', 'couscous', 'flour'];

/** Tokens that describe only the listed foods: dried basil is basil, but dried mango is not mango. */
const RESTRICTED_DESCRIPTORS = new Map(
  Object.entries<FoodKind[]>({
    red: COLOURED_KINDS,
    green: COLOURED_KINDS,
    yellow: COLOURED_KINDS,
    white: COLOURED_KINDS,
    brown: COLOURED_KINDS,
    black: COLOURED_KINDS,
    purple: COLOURED_KINDS,
    golden: COLOURED_KINDS,
    wholemeal: CEREAL_KINDS,
    wholewheat: CEREAL_KINDS,
    wholegrain: CEREAL_KINDS,
    wheat: CEREAL_KINDS,
    seeded: CEREAL_KINDS,
    baby: ['vegetable'],
    dark: ['sauce'],
    sweet: ['onion', 'pepper', 'sausage', 'spice'],
    mild: ['cheese', 'spice', 'sauce'],
    mature: ['cheese'],
    sharp: ['cheese'],
    cheese: ['cheese'],
    crumble: ['crumbly_cheese'],
    ball: ['melting_cheese'],
    pasta: ['pasta'],
    nest: ['pasta'],
    loaf: ['bread'],
    sheet: ['pastry'],
    salted: ['fat', 'nut'],
    tinned: [
      'vegetable',
      'pulse',
      'fruit',
      'sauce',
      'prepared',
      'tinned_fish',
      'shellfish',
      'cured_meat',
    ],
    dried: [
      'pulse',
      'grain',
      'pasta',
      'bread',
      'nut',
      'spice',
      'wine',
      'baking',
      'dried_fruit',
    ],
    ground: ['spice', 'nut'],
    minced: ['spice', 'vegetable'],
    smoked: ['meat', 'cheese', 'tofu', 'spice', 'smoked_fish'],
    joint: ['poultry', 'red_meat', 'bone_in_meat', 'stewing_meat', 'bacon'],
    mashed: [
      'vegetable',
      'pulse',
      'fruit',
      'prepared',
      'egg',
      'tofu',
      'cheese',
      'aromatic',
      'tinned_fish',
    ],
    scrambled: ['egg', 'tofu', 'prepared'],
    unsmoked: ['meat'],
    fillet: ['meat', 'fish'],
    strip: ['meat', 'vegetable', 'plant_protein'],
    rasher: ['bacon'],
    link: ['sausage'],
    floret: ['floret'],
    spear: ['stalk', 'floret'],
    stick: ['vegetable', 'spice', 'fat'],
    stalk: ['vegetable', 'spice'],
    stem: ['vegetable', 'soft_herb'],
    bulb: ['stalk', 'aromatic'],
    clove: ['aromatic'],
    sprig: ['soft_herb', 'woody_herb'],
    leaf: ['soft_herb', 'woody_herb', 'leafy_green', 'salad_leaf', 'cabbage'],
    wedge: ['fruit', 'cheese', 'squash', 'cabbage'],
  }),
);

const PACKAGE_CLAIM_PATTERN =
  /\b((low|lower|less|reduced|full|half|non|no)[\s-]+(fat|sodium|salt|sugar)|(fat|gluten|sugar|lactose)[\s-]+free|free[\s-]+range|part[\s-]+skim)\b|\d+\s*%(\s*fat\b)?/gi;

/** Returns `name` without claims such as "low-fat", "free range" and "5% fat". */
export function removePackageClaims(name: string): string {
  return name.replace(PACKAGE_CLAIM_PATTERN, ' ');
}

export function isDescriptor(token: string): boolean {
  return GENERAL_DESCRIPTORS.has(token) || RESTRICTED_DESCRIPTORS.has(token);
}

/** Returns whether `food` is still the same food when `descriptor` qualifies it. */
export function canDescribeFood(descriptor: string, food: FoodRef): boolean {
  const scope = RESTRICTED_DESCRIPTORS.get(descriptor);
  return !scope || isOfKind(food, scope);
}
