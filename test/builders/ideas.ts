import type { CustomStyle, Idea } from '../../src/domain/ideas/types';

/** Returns a valid idea that depends on neither the catalog nor the generator. */
export function buildIdea(overrides: Partial<Idea> = {}): Idea {
  return {
    id: 'crispy_rice-1',
    dishKey: 'crispy_rice',
    title: 'Golden chicken with crispy rice and spinach',
    style: 'italian',
    method: 'pan_fry',
    presentation: 'frying_pan',
    steps: [
      'Slice the 2 chicken breasts into thick strips and rub with 2¼ tsp Italian herb seasoning and 3 g salt.',
      'Heat 30 ml oil in a frying pan on medium-high. Fry the chicken for 15 minutes, turning, until golden and cooked through.',
      'Push it aside, press in the cooked rice and leave for 4 minutes, until crisp underneath and piping hot.',
      'Fold in the 2 handfuls of spinach for 2 minutes, until wilted.',
    ],
    emphasizedPhrases: [
      '2 chicken breasts',
      '2¼ tsp Italian herb seasoning',
      '3 g salt',
      '30 ml oil',
      'cooked rice',
      '2 handfuls of spinach',
    ],
    basics: [
      { name: 'oil', amount: 30, unit: 'ml' },
      { name: 'salt', amount: 3, unit: 'g' },
      { name: 'seasoning', amount: 2.25, unit: 'tsp' },
    ],
    seasoningLabel: 'Italian herb seasoning',
    items: [
      {
        foodKey: 'chicken',
        label: 'Chicken',
        pieces: 2,
        state: 'raw',
        isMain: true,
        piecesLabel: '2 breasts',
      },
      {
        foodKey: 'rice',
        label: 'Rice',
        pieces: 1,
        state: 'cooked',
        isMain: true,
        piecesLabel: '1 portion',
      },
      {
        foodKey: 'spinach',
        label: 'Spinach',
        pieces: 2,
        state: 'raw',
        isMain: true,
        piecesLabel: '2 handfuls',
      },
    ],
    omittedItems: [],
    minutes: 25,
    kcalApprox: 880,
    servingCount: 2,
    vegetarian: false,
    ...overrides,
  };
}

export function buildCustomStyle(
  name: string,
  overrides: Partial<CustomStyle> = {},
): CustomStyle {
  return {
    id: `style-${name}`,
    name,
    seasonings: ['paprika'],
    method: 'bake',
    ...overrides,
  };
}
