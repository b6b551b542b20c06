import { parseBasket } from '../../../../test/ideas/parseBasket';
import { getFood } from '../../foods/catalog';
import { COOKING_METHODS } from '../../foods/types';
import { generateIdeas } from '../generateIdeas';
import { BUILT_IN_STYLES } from '../types';
import { SHARED_DISHES, STYLE_DISHES } from '.';

const ALL_DISHES = [...Object.values(STYLE_DISHES).flat(), ...SHARED_DISHES];

/** For each dish, a basket from which a cook would expect it. */
const EXAMPLE_BASKETS = {
  fried_rice: '2 rice, 2 eggs, 1 peas',
  chow_mein: '2 noodles, 1 chicken, 1 cabbage',
  tomato_and_egg: '3 tomatoes, 3 eggs, 1 rice',
  lettuce_cups: '2 pork mince, 2 lettuce, 1 carrot',
  noodle_soup: '1 noodles, 1 pak choi, 2 mushrooms',
  congee: '2 raw rice, 1 chicken, 1 ginger',
  egg_drop_soup: '2 eggs, 2 sweetcorn, 1 cooked chicken',
  foo_yung: '4 eggs, 1 prawns, 1 beansprouts',
  home_style_tofu: '3 tofu, 1 pepper',
  five_spice_bites: '2 chicken, 1 rice',
  dry_fried_vegetables: '3 green beans, 1 pork mince',
  wok_potatoes: '3 potatoes, 1 pepper',
  smacked_cucumber: '1 cucumber, 1 roast chicken',
  sizzled_oil_noodles: '2 noodles, 1 pak choi, 2 garlic',
  five_spice_stir_fry: '2 beef, 2 broccoli',

  carbonara: '2 spaghetti, 2 eggs, 4 bacon, 1 parmesan',
  ragu: '2 spaghetti, 3 beef mince, 1 tinned tomatoes, 1 onion',
  pomodoro: '2 pasta, 1 tinned tomatoes, 2 garlic',
  crispy_gnocchi: '2 gnocchi, 2 mushrooms',
  pasta_saltata: '2 pasta, 1 courgette',
  pasta_bake: '2 pasta, 1 tinned tomatoes, 1 tuna, 2 cheddar',
  risotto: '3 risotto rice, 2 mushrooms, 1 parmesan',
  crispy_rice: '2 chicken, 1 rice',
  frittata: '5 eggs, 1 onion, 1 pepper',
  pasta_and_bean_soup: '1 pasta, 1 cannellini beans, 1 onion',
  minestrone: '1 pasta, 4 carrots, 1 onion',
  cacciatore: '2 chicken, 1 tinned tomatoes, 1 pepper',
  parmigiana: '1 aubergine, 1 tinned tomatoes, 2 mozzarella',
  flatbread_pizza: '2 naan, 2 mozzarella, 2 mushrooms',
  panzanella: '2 bread, 4 tomatoes',
  bruschetta: '3 bread, 3 tomatoes, 1 basil',

  khichdi: '1 red lentils, 1 raw rice',
  dal: '2 red lentils, 1 spinach',
  dal_fry: '2 cooked lentils, 1 onion',
  keema: '3 lamb mince, 1 peas, 1 onion',
  bean_masala: '1 chickpeas, 1 tinned tomatoes, 1 onion',
  creamy_curry: '2 chicken, 1 coconut milk, 1 onion',
  jalfrezi: '2 chicken, 2 peppers',
  bhuna: '2 chicken, 3 tomatoes, 1 onion',
  pulao: '2 rice, 1 carrot, 1 peas',
  tikka_traybake: '2 chicken, 1 cauliflower, 2 yoghurt',
  bhurji: '4 eggs, 1 onion, 1 tomato',
  kathi_rolls: '3 chapati, 2 paneer, 1 onion',
  aloo_tikki: '3 mash, 1 peas',
  masala_omelette: '3 eggs, 1 onion',
  bombay_potatoes: '3 cooked potatoes, 1 onion',
  shorba: '1 chicken, 2 tomatoes, 1 onion',
  sabzi: '2 potatoes, 3 cauliflower',
  chaat: '1 chickpeas, 2 tomatoes, 2 yoghurt',

  fajitas: '2 chicken, 2 peppers, 4 tortillas',
  tacos: '2 cod, 4 corn tortillas, 1 avocado',
  burritos: '2 tortillas, 1 rice, 1 black beans',
  quesadillas: '2 tortillas, 3 cheddar',
  enchiladas: '4 tortillas, 3 cheddar, 2 chicken, 1 tinned tomatoes',
  huevos_rancheros: '3 eggs, 3 tomatoes, 2 tortillas',
  huevos_revueltos: '4 eggs, 1 pepper, 1 tortilla',
  stuffed_peppers: '3 peppers, 1 rice, 2 beef mince, 1 cheddar',
  nachos: '4 tortilla chips, 3 cheddar, 1 black beans',
  bean_pot: '2 beef mince, 1 kidney beans, 1 tinned tomatoes',
  picadillo: '3 beef mince, 1 potato, 3 tomatoes',
  papas_fritas: '3 potatoes, 2 chorizo',
  red_rice: '2 rice, 3 tomatoes, 1 onion',
  rice_bowl: '2 rice, 1 chicken, 1 avocado',
  refried_beans: '1 black beans, 1 onion',
  fajita_pan: '2 chicken, 2 peppers',
  sopa_de_fideo: '1 spaghetti, 3 tomatoes',
  sopa: '1 chicken, 2 tomatoes, 2 sweetcorn',
  esquites: '3 sweetcorn, 1 feta, 1 lime',

  bangers_and_mash: '4 sausages, 3 potatoes, 1 onion',
  cottage_pie: '3 beef mince, 3 potatoes, 1 carrot, 1 onion',
  fishcakes: '2 cooked salmon, 2 mash',
  bubble_and_squeak: '2 mash, 2 cooked cabbage',
  fry_up: '4 bacon, 2 eggs, 1 mushrooms',
  hash: '3 potatoes, 4 corned beef, 1 onion',
  kedgeree: '2 smoked mackerel, 2 rice, 2 cooked eggs',
  pork_and_apple: '2 pork chops, 1 apple',
  roast_dinner_traybake: '4 chicken drumsticks, 3 potatoes, 2 carrots',
  vegetable_cheese_bake: '4 cauliflower, 3 cheddar',
  toastie: '4 bread, 2 cheddar, 2 ham',
  beans_on_toast: '1 baked beans, 2 bread',
  eggy_bread: '2 eggs, 2 bread',
  broth: '2 leeks, 2 potatoes, 1 carrot',
  ploughmans: '2 cheddar, 2 bread, 1 apple, 1 lettuce',

  shakshuka: '4 eggs, 1 tinned tomatoes, 1 pepper, 1 onion',
  spanish_omelette: '5 eggs, 2 potatoes, 1 onion',
  paella_rice: '2 rice, 2 prawns, 1 chorizo, 1 pepper',
  pilaf: '2 rice, 1 chicken, 1 onion',
  kofte: '3 lamb mince, 2 pitta',
  souvlaki: '2 chicken, 1 pepper, 2 pitta',
  fish_plaki: '2 cod, 3 tomatoes, 2 potatoes',
  ratatouille: '1 courgette, 1 aubergine, 1 tinned tomatoes',
  patatas_bravas: '3 potatoes, 3 tomatoes',
  bean_stew: '1 butter beans, 1 chorizo, 1 onion',
  roast_vegetables: '2 potatoes, 2 peppers, 1 feta',
  sizzled_shellfish: '3 prawns, 3 garlic, 2 bread',
  fattoush: '2 pitta, 3 tomatoes, 1 cucumber',
  chopped_salad: '3 tomatoes, 1 cucumber, 2 feta',

  saucy_dish_pasta: '2 bolognese, 2 spaghetti, 1 parmesan',
  reheated_saucy_dish: '2 curry, 1 rice',
  eggs_in_saucy_dish: '2 ratatouille, 2 eggs',
  saucy_dish_gratin: '2 bolognese, 1 cooked pasta, 2 cheddar',
  saucy_dish_wraps: '1 chilli con carne, 2 tortillas',
  reheated_soup: '2 tomato soup, 2 bread',
  refried_grain_dish: '2 biryani',
  reheated_roast: '2 roast chicken, 1 roast potatoes, 1 gravy',
  loaded_jacket_potatoes: '2 jacket potatoes, 1 baked beans',
  loaded_pizza: '3 pizza, 1 mushrooms',
  crisped_leftovers: '3 cooked samosas',
  reheated_with_vegetables: '1 cottage pie, 2 broccoli',
  reheated_with_salad: '2 quiche, 2 tomatoes, 1 lettuce',
  reheated_under_grill: '1 lasagne',
  oven_ready: '6 fish fingers, 2 raw chips',
  omelette: '3 eggs, 1 cheddar',
  thick_omelette: '6 eggs, 2 courgettes, 1 onion',
  scramble: '3 eggs, 2 smoked salmon',
  boiled_egg_salad: '3 eggs, 2 lettuce, 1 tuna',
  fried_eggs: '2 eggs, 2 asparagus',
  tomato_pasta: '2 pasta, 1 tinned tomatoes',
  cheesy_pasta: '2 pasta, 3 cheddar, 2 milk',
  tossed_pasta: '2 pasta, 2 broccoli',
  noodle_cake: '2 cooked noodles, 2 mushrooms',
  crispy_pasta: '2 cooked pasta, 3 bacon, 1 peas',
  potato_pasta: '2 pasta, 2 potatoes',
  rosti: '3 potatoes, 2 eggs',
  tostadas: '4 tortillas, 1 black beans',
  charred_vegetables: '3 broccoli, 1 parmesan',
  baked_bean_pot: '1 baked beans, 3 bacon, 1 onion',
  dressed_vegetables: '3 green beans, 3 bacon',
  pot_roast: '4 chicken drumsticks, 1 tinned tomatoes, 1 onion',
  chowder: '2 prawns, 3 potatoes, 1 leek',
  sharing_platter: '1 pork, 1 salmon, 3 green beans',
  fried_grains: '2 rice, 2 mushrooms',
  roast_and_toss: '2 pasta, 2 butternut squash',
  loaded_chips: '2 chips, 3 bacon, 1 cheddar',
  crushed_potatoes: '3 cooked potatoes, 3 bacon',
  vegetable_mash: '2 butternut squash, 3 bacon',
  rice_salad: '2 couscous, 2 tomatoes, 1 feta',
  savoury_porridge: '2 polenta, 2 mushrooms',
  potato_cakes: '2 mash, 2 ham',
  hot_rolls: '2 burgers, 2 burger buns',
  hot_sandwich: '4 bacon, 4 bread, 1 lettuce, 1 tomato, 1 mayonnaise',
  loaded_toast: '2 bread, 3 mushrooms',
  migas: '2 bread, 1 chorizo, 1 pepper',
  cheese_melt: '2 bagels, 2 cheddar',
  crouton_salad: '2 bread, 3 tomatoes, 1 roast chicken',
  open_sandwich: '2 bread, 1 avocado',
  hot_wraps: '2 tortillas, 2 halloumi',
  cold_wraps: '2 tortillas, 1 tuna, 1 lettuce',
  pizza: '1 pizza dough, 2 mozzarella, 1 pizza sauce',
  tart: '1 puff pastry, 3 tomatoes, 1 feta',
  traybake: '2 salmon, 2 sweet potatoes',
  skewers: '2 chicken, 1 pepper',
  grill: '2 mackerel, 1 lemon',
  foil_parcels: '2 cod, 1 pepper, 1 cooked couscous, 1 mushrooms',
  gratin: '2 courgettes, 2 cheddar',
  baked_cheese: '2 feta, 2 peppers',
  seared: '1 steak, 2 mushrooms',
  steamed_shellfish: '6 mussels, 1 white wine, 2 garlic, 2 bread',
  tomato_braise: '2 cod, 1 tinned tomatoes',
  simmered_in_sauce: '8 meatballs, 2 pasta sauce',
  creamy_pan: '2 chicken, 2 mushrooms, 2 cream, 2 rice',
  mince_patties: '3 beef mince, 1 onion',
  meat_and_vegetables: '2 salmon, 2 new potatoes, 2 green beans',
  stir_fry: '2 peppers, 2 mushrooms',
  smothered_vegetables: '2 leeks, 2 cabbage',
  crispy_topping: '4 bacon, 3 cabbage',
  smashed_beans: '1 butter beans, 2 mushrooms',
  saute: '1 chorizo, 2 cooked prawns, 2 sweetcorn',
  single_saute: '3 potatoes',
  warm_salad: '2 mushrooms, 3 lettuce, 2 feta',
  sizzled_with_salad: '3 halloumi, 1 cucumber',
  boiled_salad: '2 new potatoes, 2 spring onions',
  salad: '1 tuna, 1 cannellini beans, 2 tomatoes',

  lettuce_boats: '1 little gem, 2 cooked prawns, 1 avocado',
  grain_bowl: '1 rice, 1 avocado, 1 cooked salmon',
  soup: '3 sweetcorn, 1 chicken',
  dumpling_soup: '8 dumplings, 1 pak choi',
  meat_stew: '3 stewing beef, 3 carrots, 1 onion',
  starch_soup: '1 chicken, 1 cooked pasta, 2 celery',
  smooth_soup: '3 butternut squash, 2 garlic',
  lentil_soup: '2 raw lentils, 1 onion, 1 carrot',
  baked_potatoes: '2 potatoes, 1 baked beans, 2 cheddar',
  topped_potato_cakes: '2 mash, 1 chicken, 2 mushrooms',
  cheesy_mash_bake: '2 mash, 2 cheddar, 1 leek',
  with_salsa: '2 salmon, 1 mango',
  fish_on_vegetables: '2 cod, 2 leeks',
  meatballs_in_sauce: '3 beef mince, 1 tinned tomatoes',
  meatball_traybake: '3 beef mince, 2 sweet potatoes, 1 pepper',
  bean_or_fish_patties: '1 chickpeas, 1 egg, 2 spring onions',
  bacon_wrapped: '2 chicken, 4 bacon, 1 peas',
  crisped_meat: '2 roast chicken',
  stock_broth: '1 chicken stock, 2 pork, 2 broccoli',
  braised_beans: '1 chickpeas, 1 chorizo, 2 spinach',
  mapo_tofu: '2 tofu, 1 pork mince',
  pan_braise: '4 sausages, 2 mushrooms, 1 onion',
  pizza_with_salad: '3 pizza, 2 lettuce, 2 tomatoes',
  pizza_with_side: '2 pizza, 1 aubergine',
  one_pot_pasta: '2 raw pasta, 3 sausages, 1 spinach',
  soupy_rice: '2 raw rice, 1 chicken, 1 pepper',
  loaded_vegetable_slices: '1 aubergine, 2 beef mince, 1 feta',
  tofu_scramble: '3 tofu, 2 mushrooms',
  marinated_cheese: '2 mozzarella, 3 ham',
};

it.each(ALL_DISHES)('offers $key for its example basket', dish => {
  const style =
    BUILT_IN_STYLES.find(name => STYLE_DISHES[name].includes(dish)) ??
    dish.homeStyles?.[0] ??
    'british';

  const ideas = generateIdeas(parseBasket(EXAMPLE_BASKETS[dish.key]), {
    style,
    maxMinutes: 60,
    vegetarian: false,
  });

  const completeIdeas = ideas.filter(
    ({ omittedItems }) => omittedItems.length === 0,
  );
  expect(completeIdeas.map(({ dishKey }) => dishKey)).toContain(dish.key);
});

it.each(BUILT_IN_STYLES)('has at least 12 %s dishes', style => {
  expect(STYLE_DISHES[style].length).toBeGreaterThanOrEqual(12);
});

it('has a shared dish for every method', () => {
  expect(new Set(SHARED_DISHES.map(({ method }) => method))).toEqual(
    new Set(COOKING_METHODS),
  );
});

it('has unique keys', () => {
  expect(new Set(ALL_DISHES.map(({ key }) => key)).size).toBe(
    ALL_DISHES.length,
  );
});

it('selects only foods that the catalog has', () => {
  const selectors = ALL_DISHES.flatMap(({ requires, actions }) => [
    ...requires.map(({ foods }) => foods),
    ...actions.flatMap(({ foods, otherFoods, mentions, cuts = [] }) => [
      foods,
      otherFoods,
      mentions,
      ...cuts.map(([selector]) => selector),
    ]),
  ]);
  const foodKeys = selectors
    .flatMap(selector => [...(selector ?? [])])
    .filter(entry => !entry.includes(' '));

  expect([...new Set(foodKeys)].filter(foodKey => !getFood(foodKey))).toEqual(
    [],
  );
});
