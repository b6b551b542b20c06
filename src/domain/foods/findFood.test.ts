import { FOODS } from './catalog';
import { findFood } from './findFood';

function findFoodKey(name) {
  return findFood(name)?.foodKey;
}

it('finds every food by its plural label', () => {
  expect(FOODS.map(food => findFoodKey(food.pluralLabel))).toEqual(
    FOODS.map(food => food.foodKey),
  );
});

it.each([
  ['spring onions', 'spring_onion'],
  ['tomatoes', 'tomato'],
  ['chillies', 'chilli'],
  ['couscous', 'couscous'],
  ['asparagus', 'asparagus'],
  ['chapatis', 'chapati'],
  ['quiches', 'quiche'],
])('ignores the grammatical number of "%s"', (name, expectedKey) => {
  expect(findFoodKey(name)).toBe(expectedKey);
});

it('finds an accented label from unaccented text', () => {
  expect(findFood('jalapeno').label).toBe('Jalapeño');
});

it.each([
  ['  CRÈME   Fraîche ', 'creme_fraiche'],
  ['bean sprouts', 'beansprout'],
  ['chick-peas', 'chickpea'],
  ["shepherd's pie", 'shepherds_pie'],
])('ignores case, spacing and punctuation in "%s"', (name, expectedKey) => {
  expect(findFoodKey(name)).toBe(expectedKey);
});

it.each([
  ['zucchini', 'courgette'],
  ['scallions', 'spring_onion'],
  ['ground beef', 'beef_mince'],
  ['aloo', 'potato'],
  ['bhindi', 'okra'],
])('resolves the regional name "%s"', (name, expectedKey) => {
  expect(findFoodKey(name)).toBe(expectedKey);
});

it.each([
  ['cheese', 'cheese'],
  ['fish', 'white_fish'],
  ['beans', 'bean'],
  ['mince', 'beef_mince'],
  ['veg', 'mixed_vegetable'],
  ['salad', 'salad_leaf'],
  ['herbs', 'herb'],
  ['stock', 'stock'],
  ['noodles', 'noodle'],
])('resolves the generic word "%s"', (name, expectedKey) => {
  expect(findFoodKey(name)).toBe(expectedKey);
});

it.each([
  ['large free-range eggs', 'egg'],
  ['leftover chopped onion', 'onion'],
  ['boneless skinless chicken breasts', 'chicken'],
  ['grated mature cheddar cheese', 'cheddar'],
  ['low-fat yogurt', 'yoghurt'],
  ['white eggs', 'egg'],
])('ignores the descriptors in "%s"', (name, expectedKey) => {
  expect(findFoodKey(name)).toBe(expectedKey);
});

it.each([
  ['peanut butter', 'peanut_butter'],
  ['vegan sausage', 'veggie_sausage'],
  ['meat-free mince', 'veggie_mince'],
  ['EGGPLANT', 'aubergine'],
  ['CHICKEN STOCK', 'chicken_stock'],
  ['large sweet potatoes', 'sweet_potato'],
  ['freshly ground pepper', 'black_pepper'],
  ['large egg whites', 'egg_white'],
  ['tomatoes, tinned', 'tinned_tomato'],
])('prefers the longest phrase in "%s"', (name, expectedKey) => {
  expect(findFoodKey(name)).toBe(expectedKey);
});

it('distinguishes leftover chilli from leftover chillies', () => {
  expect(['leftover chilli', 'leftover chillies'].map(findFoodKey)).toEqual([
    'chilli_con_carne',
    'chilli',
  ]);
});

it.each([
  'GRAHAM CRACKERS',
  'almond butter',
  'vegan ham',
  'dried mango',
  'vine leaves',
  'red currants',
  'chicken fat',
  'brocoli',
  'large',
  'constructor',
  '',
])('finds nothing for "%s"', name => {
  expect(findFood(name)).toBeUndefined();
});
