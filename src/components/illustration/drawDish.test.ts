import { buildItem } from '../../../test/builders/items';
import { FOODS } from '../../domain/foods/catalog';
import { createCustomItem } from '../../domain/foods/customFood';
import { createItem, getItemFood } from '../../domain/foods/items';
import { BUILT_IN_STYLES, DISH_PRESENTATIONS } from '../../domain/ideas/types';
import { renderDishSvg } from './drawDish';

const CARD_SIZE = 104;
const MAX_NODES_PER_CARD = 70;
const SAMPLE_FOODS = [
  ...new Map(FOODS.map(food => [food.group, food])).values(),
  ...new Map(FOODS.map(food => [food.appearance.shape, food])).values(),
];

function buildDish(presentation, names, style = 'british') {
  return { presentation, style, items: names.map(name => buildItem(name)) };
}

function getFillColor(item) {
  return getItemFood(item).appearance.fillColor;
}

describe.each(DISH_PRESENTATIONS)('the %s presentation', presentation => {
  it('draws each confirmed food', () => {
    const dish = buildDish(presentation, ['chicken', 'broccoli', 'peas']);

    const svg = renderDishSvg(dish, CARD_SIZE);

    expect(
      dish.items.filter(item => !svg.includes(getFillColor(item))),
    ).toEqual([]);
  });

  it('draws no vegetable that is not confirmed', () => {
    const svg = renderDishSvg(buildDish(presentation, ['chicken']), CARD_SIZE);

    const drawnVegetables = FOODS.filter(
      food =>
        food.category === 'vegetable' &&
        svg.includes(food.appearance.fillColor),
    );
    expect(drawnVegetables).toEqual([]);
  });

  it.each(['noodles', 'potato'])(
    'stays within the node budget with %s and seven other foods',
    base => {
      const dish = buildDish(presentation, [
        base,
        'sausage',
        'broccoli',
        'cauliflower',
        'carrot',
        'courgette',
        'tomato',
        'egg',
      ]);

      const nodeCount = renderDishSvg(dish, CARD_SIZE).match(/<\w/g).length;

      expect(nodeCount).toBeLessThan(MAX_NODES_PER_CARD);
    },
  );

  it('writes valid path data for every food group and cut shape', () => {
    const invalidFoods = SAMPLE_FOODS.filter(food => {
      const dish = {
        presentation,
        style: 'italian',
        items: [createItem(food)],
      };
      return /NaN|Infinity|undefined|d="[^M]/.test(renderDishSvg(dish, 48));
    });

    expect(invalidFoods.map(food => food.foodKey)).toEqual([]);
  });
});

describe('renderDishSvg', () => {
  it('is deterministic', () => {
    const dish = buildDish('wok', ['chicken', 'rice', 'carrot']);

    expect(renderDishSvg(dish, CARD_SIZE)).toBe(renderDishSvg(dish, CARD_SIZE));
  });

  it('draws fewer pieces in a thumbnail', () => {
    const dish = buildDish('wok', ['chicken', 'carrot']);
    const countSubpaths = size => renderDishSvg(dish, size).match(/M/g).length;

    expect(countSubpaths(48)).toBeLessThan(countSubpaths(230));
  });

  it('draws a thumbnail with at most two thirds of the paths', () => {
    const dish = buildDish('wok', ['chicken', 'carrot']);
    const countPaths = size => renderDishSvg(dish, size).match(/<path/g).length;

    expect(countPaths(48)).toBeLessThanOrEqual((countPaths(230) * 2) / 3);
  });

  it('draws a distinct soup for each style', () => {
    const styles = [...BUILT_IN_STYLES, 'Smoky Sunday'];

    const svgs = styles.map(style =>
      renderDishSvg(buildDish('soup', ['carrot'], style), CARD_SIZE),
    );

    expect(new Set(svgs).size).toBe(styles.length);
  });

  it('draws a custom food in the colour of its category', () => {
    const item = createCustomItem({ name: 'Oca', category: 'vegetable' });

    const svg = renderDishSvg(
      { presentation: 'wok', style: 'chinese', items: [item] },
      CARD_SIZE,
    );

    expect(svg).toContain(getFillColor(item));
  });
});
