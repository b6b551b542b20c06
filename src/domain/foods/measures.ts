import pluralize from 'pluralize';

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

/** Measures that mean one whole food. */
export const WHOLE_MEASURES = ['head', 'bulb'];

/** Measures that count as one piece of any food. */
const PIECE_MEASURES = [
  'piece',
  'portion',
  'serving',
  'slice',
  'handful',
  'bowl',
  'wedge',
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
    WHOLE_MEASURES.includes(measure) ||
    PIECE_MEASURES.includes(measure)
    ? measure
    : undefined;
}
