import pluralize from 'pluralize';
import { canDescribeFood } from './descriptors';
import { tokenize } from './tokenize';
import type { FoodRef } from './types';

/** Grams in each weight or volume. A millilitre counts as one gram. */
export const MEASURE_GRAMS = new Map(
  Object.entries({
    g: 1,
    kg: 1000,
    oz: 28.35,
    lb: 453.6,
    ml: 1,
    l: 1000,
    pint: 568,
    cup: 180,
    tbsp: 15,
    tsp: 5,
  }),
);

/** Typical grams of food in each package. The weight for a tin is drained. */
export const PACKAGE_GRAMS = new Map(
  Object.entries({
    tin: 240,
    jar: 350,
    bag: 200,
    pack: 400,
    punnet: 250,
    block: 250,
    loaf: 600,
  }),
);

/** Typical grams of one small part of a food. */
export const PART_GRAMS = new Map(
  Object.entries({
    floret: 15,
    spear: 20,
    stem: 20,
    leaf: 1,
    sprig: 1,
    stick: 10,
    strip: 30,
    chunk: 20,
  }),
);

/** Measures that are cut from one whole food. */
export const SLICE_MEASURES = ['slice', 'wedge'];

/** Measures that mean one whole food. */
export const WHOLE_MEASURES = ['head', 'bulb'];

/** Measures that count as one piece of any food. */
const PIECE_MEASURES = [
  'piece',
  'portion',
  'serving',
  'handful',
  'bowl',
  'little',
  'stick',
  'sprig',
  'spoonful',
  'bit',
  'bunch',
  'tray',
  'pouch',
  'tub',
  'pot',
  'box',
  'bottle',
  'carton',
  'splash',
  'pinch',
  'knob',
];

const MEASURE_SYNONYMS = new Map(
  Object.entries({
    gram: 'g',
    gramme: 'g',
    gm: 'g',
    gr: 'g',
    kilo: 'kg',
    kilogram: 'kg',
    ounce: 'oz',
    pound: 'lb',
    litre: 'l',
    liter: 'l',
    tablespoon: 'tbsp',
    teaspoon: 'tsp',
    pc: 'piece',
    can: 'tin',
    packet: 'pack',
    package: 'pack',
  }),
);

/** Returns the canonical name of the measure that the lower-case `word` denotes. */
export function findMeasure(word: string): string | undefined {
  const singular = word.endsWith('s') ? pluralize.singular(word) : word;
  const measure = MEASURE_SYNONYMS.get(singular) ?? singular;
  return MEASURE_GRAMS.has(measure) ||
    PACKAGE_GRAMS.has(measure) ||
    SLICE_MEASURES.includes(measure) ||
    WHOLE_MEASURES.includes(measure) ||
    PIECE_MEASURES.includes(measure)
    ? measure
    : undefined;
}

/** Returns the part of `food` that `name` counts: "broccoli florets", "florets of broccoli". */
export function findPartMeasure(
  name: string,
  food: FoodRef,
): string | undefined {
  const tokens = tokenize(name);
  const noun = tokens[1] === 'of' ? tokens[0] : tokens.at(-1);
  return [...PART_GRAMS.keys(), ...SLICE_MEASURES, ...WHOLE_MEASURES].find(
    measure => measure === noun && canDescribeFood(measure, food),
  );
}
