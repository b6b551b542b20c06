import { buildItem } from '../../../test/builders/items';
import { COMMON_FOOD_KEYS, getFood } from '../foods/catalog';
import { createCustomItem } from '../foods/customFood';
import { createItem } from '../foods/items';
import { generateIdeas } from './generateIdeas';
import { BUILT_IN_STYLES } from './types';

const CHICKEN_AND_RICE = [
  buildItem('chicken', 2, 'raw'),
  buildItem('rice', 1, 'cooked'),
];

function generateWithDefaults(items, filters = {}) {
  return generateIdeas(items, {
    style: 'italian',
    maxMinutes: 60,
    vegetarian: false,
    ...filters,
  });
}

function buildCustomStyle(overrides) {
  return {
    id: 'style-1',
    name: 'Levantine',
    seasonings: ['sumac', 'cumin'],
    method: 'bake',
    ...overrides,
  };
}

function buildCommonItems(itemCount) {
  return COMMON_FOOD_KEYS.slice(0, itemCount).map(foodKey =>
    createItem(getFood(foodKey)),
  );
}

it('composes a complete dinner from chicken, rice and spinach', () => {
  const [idea] = generateWithDefaults([
    ...CHICKEN_AND_RICE,
    buildItem('spinach', 2),
  ]);

  expect(idea).toMatchObject({
    title: 'Golden chicken with crispy rice and spinach',
    method: 'pan_fry',
    minutes: 22,
    vegetarian: false,
    omittedItems: [],
    steps: [
      'Slice the 2 chicken breasts into thick strips. Toss the chicken with 2¼ tsp Italian herb seasoning and 3 g salt.',
      'Heat 30 ml oil in a frying pan on medium-high. Fry the chicken for 12 minutes, until golden and cooked through.',
      'Stir in the cooked rice until piping hot, then press flat and leave for 4 minutes, until crisp underneath.',
      'Fold in the 2 handfuls of spinach and cook for 2 minutes, until wilted.',
    ],
  });
});

it('ranks a different dish first in each style', () => {
  const dishKeys = BUILT_IN_STYLES.map(
    style => generateWithDefaults(CHICKEN_AND_RICE, { style })[0].dishKey,
  );

  expect(new Set(dishKeys).size).toBe(BUILT_IN_STYLES.length);
});

describe('items', () => {
  it('accepts an item with only the required fields', () => {
    const [idea] = generateWithDefaults([
      { foodKey: 'egg', label: 'Egg', pieces: 3, state: 'raw', isMain: true },
    ]);

    expect(idea.dishKey).toBe('omelette');
  });

  it.each([0, 21, 1.5, NaN])('throws a RangeError for %d pieces', pieces => {
    expect(() => generateWithDefaults([buildItem('egg', pieces)])).toThrow(
      RangeError,
    );
  });

  it('throws a RangeError for 16 items', () => {
    expect(() => generateWithDefaults(buildCommonItems(16))).toThrow(
      RangeError,
    );
  });

  it('ignores confidence', () => {
    const detectedItems = CHICKEN_AND_RICE.map(item => ({
      ...item,
      confidence: 0.42,
    }));

    expect(generateWithDefaults(detectedItems)).toStrictEqual(
      generateWithDefaults(CHICKEN_AND_RICE),
    );
  });

  describe('with a food that is confirmed both raw and cooked', () => {
    const items = [...CHICKEN_AND_RICE, buildItem('chicken', 1, 'cooked')];

    it('uses both items', () => {
      const [idea] = generateWithDefaults(items);

      expect(idea.items).toHaveLength(3);
    });

    it('names the state at every mention', () => {
      const [idea] = generateWithDefaults(items);

      expect(idea.steps.join(' ')).not.toMatch(/(?<!raw |cooked )chicken/);
    });
  });

  describe('with pattern syntax in a custom name', () => {
    const items = [
      createCustomItem({ name: 'yak {oil} [$&] <food>', category: 'meat' }),
      buildItem('onion'),
    ];

    it('keeps the name literal in the title', () => {
      const [idea] = generateWithDefaults(items);

      expect(idea.title.toLowerCase()).toContain('yak {oil} [$&] <food>');
    });

    it('keeps the name literal in the steps', () => {
      const [idea] = generateWithDefaults(items);

      expect(idea.steps.join(' ')).toContain(
        'the yak {oil} [$&] <food> into small pieces',
      );
    });
  });

  it('changes the id when the pieces change', () => {
    const [threeEggIdea] = generateWithDefaults([buildItem('egg', 3)]);
    const [fourEggIdea] = generateWithDefaults([buildItem('egg', 4)]);

    expect(threeEggIdea.id).not.toBe(fourEggIdea.id);
  });

  it.each([
    [[]],
    [['banana']],
    [['rice']],
    [['lettuce']],
    [['lemon', 'peanuts']],
    [['soy sauce', 'garlic']],
  ])('returns no ideas for %j', foodNames => {
    expect(
      generateWithDefaults(foodNames.map(name => buildItem(name))),
    ).toEqual([]);
  });
});

describe('technique', () => {
  it('offers only a bake for 20 chicken breasts', () => {
    const ideas = generateWithDefaults([buildItem('chicken', 20)]);

    expect(ideas.map(({ method }) => method)).toEqual(['bake']);
  });

  it('divides 20 chicken breasts among three trays', () => {
    const [idea] = generateWithDefaults([buildItem('chicken', 20)]);

    expect(idea.steps.join(' ')).toContain('3 large trays');
  });

  it('offers no bake in the 11 minutes of cooked chicken and rice', () => {
    const ideas = generateWithDefaults([
      buildItem('chicken', 2, 'cooked'),
      buildItem('rice'),
    ]);

    expect(new Set(ideas.map(({ method }) => method))).toEqual(
      new Set(['pan_fry', 'stir_fry']),
    );
  });

  it('reheats leftover curry without water', () => {
    const ideas = generateWithDefaults(
      [buildItem('curry', 2), buildItem('rice')],
      { style: 'indian' },
    );

    expect(ideas).toMatchObject([
      { title: 'Second-night curry with rice', method: 'pan_fry' },
    ]);
  });

  it('boils dry rice concurrently when sequential steps would exceed the minutes', () => {
    const [idea] = generateWithDefaults(
      [buildItem('chicken', 2), buildItem('rice', 2, 'raw')],
      { style: 'chinese' },
    );

    expect(idea.steps.join(' ')).toMatch(
      /While you cook the rest, boil the rice .* Leave the rice boiling until tender, about 2 minutes/,
    );
  });
});

describe('omissions', () => {
  it.each([
    ['not_vegetarian', buildItem('bacon'), { vegetarian: true }],
    ['exceeds_time_limit', buildItem('potato'), { maxMinutes: 15 }],
    ['needs_soaking', buildItem('chickpeas', 1, 'raw'), {}],
    ['incompatible', buildItem('banana'), {}],
    ['incompatible', buildItem('soy sauce'), {}],
  ])('reports %s', (expectedReason, item, filters) => {
    const [idea] = generateWithDefaults(
      [item, buildItem('egg', 4), buildItem('spinach')],
      filters,
    );

    expect(idea.omittedItems).toMatchObject([
      { foodKey: item.foodKey, reason: expectedReason },
    ]);
  });

  it.each([{ maxMinutes: 15 }, { vegetarian: true }])(
    'hides an idea that %j reduces to one main food',
    filters => {
      expect(
        generateWithDefaults(
          [buildItem('chicken'), buildItem('egg', 3)],
          filters,
        ),
      ).toEqual([]);
    },
  );

  it('uses every food of a long list in some idea', () => {
    const items = buildCommonItems(15);

    const usedFoodKeys = generateWithDefaults(items).flatMap(idea =>
      idea.items.map(({ foodKey }) => foodKey),
    );

    expect(
      items.filter(({ foodKey }) => !usedFoodKeys.includes(foodKey)),
    ).toEqual([]);
  });
});

describe('custom style', () => {
  it.each(['bake', 'simmer', 'stir_fry', 'pan_fry'])(
    'ranks its method %s first',
    method => {
      const [idea] = generateWithDefaults(
        [...CHICKEN_AND_RICE, buildItem('pepper')],
        { style: buildCustomStyle({ method }) },
      );

      expect(idea.method).toBe(method);
    },
  );

  it("uses its name as the idea's style", () => {
    const [idea] = generateWithDefaults(CHICKEN_AND_RICE, {
      style: buildCustomStyle(),
    });

    expect(idea.style).toBe('Levantine');
  });

  it('lists its seasonings in seasoningLabel', () => {
    const [idea] = generateWithDefaults(CHICKEN_AND_RICE, {
      style: buildCustomStyle(),
    });

    expect(idea.seasoningLabel).toBe('Sumac and cumin');
  });

  it('calls its seasonings "your seasoning" in the steps', () => {
    const [idea] = generateWithDefaults(CHICKEN_AND_RICE, {
      style: buildCustomStyle(),
    });

    expect(idea.steps.join(' ')).toContain('2 tsp of your seasoning');
  });

  it('makes an idea non-vegetarian if a seasoning is', () => {
    const [idea] = generateWithDefaults([buildItem('egg', 3)], {
      style: buildCustomStyle({ seasonings: ['Fish sauce'] }),
    });

    expect(idea.vegetarian).toBe(false);
  });
});
