import { FOODS } from '../../domain/foods/catalog';
import { createItem } from '../../domain/foods/items';
import type { PicturedDish } from './drawDish';

const LOGO_FOOD_KEYS = ['rice', 'chicken', 'broccoli', 'carrot'];

export const LOGO_DISH: PicturedDish = {
  presentation: 'wok',
  style: 'chinese',
  items: FOODS.filter(food => LOGO_FOOD_KEYS.includes(food.foodKey)).map(food =>
    createItem(food),
  ),
};
