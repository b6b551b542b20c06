import {
  generateFromBasket,
  getDishSteps,
  listDishKeys,
} from '../../../test/ideas/generateFromBasket';
import { BUILT_IN_STYLES } from './types';

describe('ranking', () => {
  it.each([
    ['toastie', '4 bread, 2 cheddar, 2 ham'],
    ['bubble_and_squeak', '2 mash, 2 cooked cabbage, 2 eggs'],
    ['bangers_and_mash', '4 sausages, 2 mash, 2 peas, 1 gravy'],
    ['ragu', '4 beef mince, 1 tinned tomatoes, 1 onion, 3 raw spaghetti'],
    ['meat_stew', '3 stewing beef, 3 carrots, 1 onion'],
  ])('ranks %s first in every style for %s', (expectedDishKey, basket) => {
    const firstDishKeys = BUILT_IN_STYLES.map(
      style => listDishKeys(basket, style)[0],
    );

    expect(new Set(firstDishKeys)).toEqual(new Set([expectedDishKey]));
  });

  it('offers no stir-fry in British style when three other dishes fit', () => {
    expect(listDishKeys('2 chicken, 2 broccoli, 2 carrots')).not.toContain(
      'stir_fry',
    );
  });

  it('offers no separate idea for the accompaniments of a curry', () => {
    expect(listDishKeys('2 chicken curry, 2 rice, 1 naan')).toEqual([
      'reheated_saucy_dish',
    ]);
  });

  it('drops a dish whose steps repeat those of an earlier idea', () => {
    const ideas = generateFromBasket(
      '1 chicken, 1 onion, 1 raw noodles, 1 potato wedges',
      {
        id: 'style-1',
        name: 'House style',
        seasonings: ['sumac'],
        method: 'pan_fry',
      },
    );

    expect(new Set(ideas.map(({ steps }) => steps.join())).size).toBe(
      ideas.length,
    );
  });

  it('omits no item from any idea for chicken, rice and vegetables', () => {
    const ideas = generateFromBasket(
      '2 cooked chicken, 1 rice, 2 carrots, 1 broccoli',
      'chinese',
    );

    expect(ideas.flatMap(({ omittedItems }) => omittedItems)).toEqual([]);
  });

  it('returns no ideas for one light vegetable', () => {
    expect(listDishKeys('2 courgettes')).toEqual([]);
  });

  it('cooks chicken and cod in separate ideas', () => {
    const omittedFoodKeys = generateFromBasket(
      '2 chicken, 2 cod, 2 broccoli',
    ).map(({ omittedItems }) =>
      omittedItems.map(({ foodKey }) => foodKey).join(),
    );

    expect(new Set(omittedFoodKeys)).toEqual(new Set(['chicken', 'cod']));
  });
});

describe('seasoning', () => {
  it.each([
    ['2 chicken, 2 broccoli', 'Five-spice seasoning'],
    ['4 bread, 2 cheddar', 'Mild chilli seasoning'],
    ['2 chicken curry, 1 rice', 'Mild curry seasoning'],
  ])('seasons %s with %s in Chinese style', (basket, expectedLabel) => {
    expect(generateFromBasket(basket, 'chinese')[0]).toMatchObject({
      seasoningLabel: expectedLabel,
    });
  });

  it('heats ground spice before it goes into a dressing', () => {
    const [idea] = generateFromBasket('1 cucumber, 1 lettuce', 'mexican');

    expect(idea.steps.join(' ')).toMatch(
      /Warm .* fajita seasoning until fragrant/,
    );
  });
});

describe('technique', () => {
  it('uses both halves of a divided seasoning', () => {
    const [idea] = generateFromBasket('1 pork, 1 salmon, 3 green beans');

    expect(idea.steps.join(' ')).toMatch(
      /sprinkle half .* the rest of the seasoned salt/,
    );
  });

  it('increases the roasting time on crowded trays', () => {
    const [idea] = generateFromBasket('20 potatoes, 2 onions');

    expect(idea.steps.join(' ')).toMatch(/for 30 minutes, swapping shelves/);
  });

  it('offers no soup without a thickening food', () => {
    const ideas = generateFromBasket('1 courgette, 1 pepper, 2 beef mince');

    expect(ideas.map(({ presentation }) => presentation)).not.toContain('soup');
  });

  it('ranks the sharing platter first for an unusual pair of proteins', () => {
    const [idea] = generateFromBasket('1 pork, 1 salmon, 3 green beans');

    expect(idea.dishKey).toBe('sharing_platter');
  });

  it('offers no traybake that leaves no minutes to heat the oven', () => {
    expect(
      listDishKeys('2 cooked salmon, 2 cooked potatoes, 2 cooked peas'),
    ).not.toContain('traybake');
  });

  it('shortens the preheating to fit a traybake of one sweet potato', () => {
    expect(listDishKeys('1 sweet potato')).toEqual(['traybake']);
  });

  it('joints a whole chicken to roast it with potatoes', () => {
    const [idea] = generateFromBasket('1 whole chicken, 4 potatoes');

    expect(idea.steps.join(' ')).toMatch(
      /Joint the whole chicken .* jointed whole chicken/,
    );
  });

  it('only bakes raw breaded chicken', () => {
    expect(listDishKeys('2 raw breaded chicken')).toEqual(['oven_ready']);
  });

  it('microwaves a larger side for longer', () => {
    expect(
      getDishSteps('2 chicken curry, 4 rice', 'reheated_saucy_dish'),
    ).toMatch(/microwave .* rice for 5 minutes/);
  });

  it('adds a stock cube only to a dish with water', () => {
    const methods = generateFromBasket(
      '1 stock cube, 2 pork, 2 potatoes, 1 onion',
    )
      .filter(({ items }) =>
        items.some(({ foodKey }) => foodKey === 'stock_cube'),
      )
      .map(({ method }) => method);

    expect(new Set(methods)).toEqual(new Set(['simmer']));
  });

  it('says to discard closed mussels', () => {
    const [idea] = generateFromBasket('3 mussels, 1 tinned tomatoes');

    expect(idea.steps.join(' ')).toContain(
      'Discard any of the mussels that stay shut.',
    );
  });
});

describe('titles', () => {
  it('uses the adjective of the seasoning once in a list', () => {
    const titles = generateFromBasket('3 eggs').map(({ title }) => title);

    expect(titles).toEqual([
      'Herby folded omelette',
      'Scrambled eggs',
      'Fried eggs',
    ]);
  });

  it('drops the third food from a long title', () => {
    const ideas = generateFromBasket('2 salmon, 2 new potatoes, 2 green beans');

    expect(ideas.map(({ title }) => title)).toContain(
      'Salmon and new potato traybake',
    );
  });
});

describe('preparation and texture', () => {
  it('starts a vegetable soup with half of the water', () => {
    expect(getDishSteps('3 carrots, 1 onion, 2 potatoes', 'broth')).toMatch(
      /half of the [\d,]+ ml water/,
    );
  });

  it('browns mince before a vegetable that takes as long', () => {
    expect(
      getDishSteps(
        '2 beef mince, 2 carrots, 1 onion, 1 cooked pasta',
        'tossed_pasta',
      ),
    ).toContain('Fry the beef mince for');
  });

  it('swaps the shelves after raw chicken is added to three trays', () => {
    expect(getDishSteps('20 chicken, 2 onions', 'traybake')).toMatch(
      /Add the chicken.+swapping shelves/,
    );
  });

  it('drains pasta before it waits for its sauce', () => {
    expect(
      getDishSteps('2 raw spaghetti, 4 bacon, 2 courgettes', 'tossed_pasta'),
    ).toContain('Drain, saving a mugful');
  });

  it('offers no rösti of sweet potato alone', () => {
    expect(listDishKeys('2 sweet potatoes, 2 salmon', 'italian')).not.toContain(
      'rosti',
    );
  });

  it('crushes beans that go on toast', () => {
    expect(getDishSteps('1 kidney beans, 3 bread', 'loaded_toast')).toContain(
      'crush the kidney beans',
    );
  });

  it('offers no hash that is mostly tomatoes', () => {
    expect(
      listDishKeys('2 cooked potatoes, 4 bacon, 5 tomatoes'),
    ).not.toContain('hash');
  });

  it('names boned drumsticks as shredded chicken', () => {
    const [idea] = generateFromBasket(
      '2 cooked chicken drumsticks, 2 rice, 1 peas',
    );

    expect(idea.steps.slice(1).join(' ')).toContain('shredded chicken');
  });
});
