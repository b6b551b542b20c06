import { findPackageItems, matchPackageText } from './matchPackageText';

function matchFoodKeys(text) {
  return matchPackageText(text).map(food => food.foodKey);
}

describe('matchPackageText', () => {
  it.each([
    [
      'TESCO\nBritish Chicken Breast Fillets\n650g\nKeep refrigerated',
      'chicken',
    ],
    ['Cathedral City\nMature Cheddar Cheese\n350g e', 'cheddar'],
    ['Greek Feta Cheese 200g', 'feta'],
    ['Mozzarella\nItalian cheese made with milk', 'mozzarella'],
    ['Lean Beef Mince 5% fat', 'beef_mince'],
    ['Barilla\nPENNE RIGATE No. 73', 'penne'],
    ['Tilda\nPure Basmati Rice', 'basmati_rice'],
    ['Baby Spinach\nWashed and ready to eat', 'spinach'],
    ['Crème Fraîche', 'creme_fraiche'],
    ['EGGPLANT', 'aubergine'],
    ['Napolina\nChopped Italian Tomatoes', 'tinned_tomato'],
    ['Peeled Plum Tomatoes\nin rich tomato juice', 'tinned_tomato'],
    ['HEINZ\nBAKED BEANS\nin a rich tomato sauce', 'baked_bean'],
    ['Tuna Chunks in Sunflower Oil', 'tuna'],
    ['Salmon fillets with\nlemon and dill', 'salmon'],
    ['MEAT FREE\n6 Cumberland Style Sausages', 'veggie_sausage'],
    ['Quorn\n\nMince', 'veggie_mince'],
    ['4 Cod Fillets\nin crispy batter', 'battered_fish'],
  ])('reads the product in %j', (text, expectedKey) => {
    expect(matchFoodKeys(text)).toEqual([expectedKey]);
  });

  it.each([
    ['CHICKEN STOCK', 'chicken_stock'],
    ['CHICKEN STOCK CUBES', 'stock_cube'],
    ['Stock Cubes\n\nChicken', 'stock_cube'],
    ['Tomato Ketchup', 'ketchup'],
    ['Pork & Apple Sausages', 'sausage'],
    ['Mushroom\nTortellini', 'tortellini'],
    ['Chicken flavour\nInstant Noodles', 'instant_noodle'],
    ['Instant Noodles\nChicken', 'instant_noodle'],
    ['Red Pepper Houmous', 'hummus'],
    ['Broccoli & Stilton Soup', 'soup'],
  ])('ignores the flavour in %j', (text, expectedKey) => {
    expect(matchFoodKeys(text)).toEqual([expectedKey]);
  });

  it.each([
    'Cheese & Onion Crisps',
    'WALKERS\n\nCheese & Onion',
    'Cheese &\n\nOnion',
    'Smoky Bacon\n\nPotato Crisps',
    'CRISPS\nRoast Chicken',
    'GRAHAM CRACKERS',
    'Strawberry Yoghurt',
    'Banana Milk',
    'Alpro\nAlmond',
    'Strawberry\n\nYoghurt',
    'Tikka Masala\nCooking Sauce',
    'Corn Flakes',
    'Fanta\nOrange',
    'Apple Juice',
    'Apple Pie',
    'Mince Pies',
    'Orange Squash',
    'Broccoli Rice',
    'Venison Mince',
    'Cashew Butter',
    'Rice Cakes',
    'Rice Pudding',
    'Jelly Beans',
    'Coffee Beans',
    'Milk Chocolate Eggs',
    'Chicken Casserole Mix',
    'Extra Virgin Olive Oil',
    'Lemon\n\nWashing Up Liquid',
    'COCONUT SHAMP00',
    'Hand Cream',
    'Toilet Roll',
    'Complete dog food\nChicken',
    'Rhubarb Crumble',
    'Our hens are free to lay their eggs',
    '',
    '🥕 جزر',
  ])('finds no ingredient in %j', text => {
    expect(matchFoodKeys(text)).toEqual([]);
  });

  it.each([
    'Ingredients: tomatoes (65%), onion,\ncarrots\ngarlic',
    'INGREDIENTS\n\nTomatoes',
    'Ingredients: water,\n\nonions',
    'Allergy advice: contains\nmilk',
    'May contain nuts',
    'Just add\nchicken',
    'Serving suggestion: with chicken\nand rice',
    'Perfect with\nsausages',
    'Made with free range eggs',
    'Free from milk',
    'Egg free',
    'Sugars\n3.1g',
    'Best before date\nDate: 12/01/27',
    'Produce of Turkey',
    'wheat flour, egg, milk',
  ])('adds nothing for the small print %j', smallPrint => {
    expect(matchFoodKeys(`Fusilli 500g\n\n${smallPrint}`)).toEqual(['fusilli']);
  });

  it.each([
    ['SWEET\nPOTATOES', 'sweet_potato'],
    ['SPRING\r\nONIONS', 'spring_onion'],
    ['CHICKEN\n\nSTOCK CUBES', 'stock_cube'],
    ['PEANUT\n\nBUTTER', 'peanut_butter'],
    ['MUSH-\nROOMS', 'mushroom'],
  ])('joins the split name %j', (text, expectedKey) => {
    expect(matchFoodKeys(text)).toEqual([expectedKey]);
  });

  it.each([
    ['BROCC0LI', 'broccoli'],
    ['MUSHR00MS', 'mushroom'],
    ['0NIONS', 'onion'],
    ['R1CE', 'rice'],
    ['ONlONS', 'onion'],
    ['Salrnon', 'salmon'],
    ['SPINAGH', 'spinach'],
    ['TOMATDES', 'tomato'],
    ['Mozarella', 'mozzarella'],
    ['CHICKEN ST0CK', 'chicken_stock'],
  ])('corrects the misreading %j', (text, expectedKey) => {
    expect(matchFoodKeys(text)).toEqual([expectedKey]);
  });

  it.each([
    'Price',
    'Batter',
    'Parrot',
    'Pocket',
    'Thicken',
    'Buttery',
    'Dipping',
    'Places',
  ])('does not correct the word %j to a food', word => {
    expect(matchFoodKeys(word)).toEqual([]);
  });

  it.each([
    'CHICKEN & VEGETABLE SOUP',
    'BAKED BEANS\nWITH PORK SAUSAGES',
    'Bacon Mac and Cheese',
    'Prawn Coleslaw',
    'Beef Dripping Chips',
  ])('finds no vegetarian food in %j', text => {
    expect(matchPackageText(text).filter(food => food.vegetarian)).toEqual([]);
  });

  it('reads each of several packages', () => {
    const text = 'Carrots 1kg\n\nCheese & Onion Crisps\n\nSoy Sauce\n\n6 Eggs';

    expect(matchFoodKeys(text)).toEqual(['carrot', 'soy_sauce', 'egg']);
  });

  it('reads a product beside a very long number', () => {
    expect(matchFoodKeys(`Leeks\n\n${'1'.repeat(10_000)}`)).toEqual(['leek']);
  });

  it('lists a food once when its name is repeated', () => {
    expect(matchFoodKeys('Leeks\n\nLEEKS')).toEqual(['leek']);
  });
});

describe('findPackageItems', () => {
  it.each([
    ['6 free range eggs', 6],
    ['12\nLarge Free Range\nEggs', 12],
    ['Eggs x10', 10],
    ['Half a dozen eggs', 6],
    ['Pork Sausages\n8 pack 454g', 8],
    ['2 Salmon Fillets 240g', 2],
    ['Smoked Back Bacon\n10 rashers', 10],
    ['30 eggs', 20],
    ['Carrots 1.5 kg', 1],
    ['Onions\nClass 2\n£1.10', 1],
    ['21 day matured sirloin steak', 1],
    ['Spaghetti 5', 1],
  ])('counts the pieces in %j', (text, expectedPieces) => {
    expect(findPackageItems(text)).toMatchObject([{ pieces: expectedPieces }]);
  });

  it.each([
    ['COOKED KING PRAWNS', 'cooked'],
    ['King Prawns\nCooked & peeled', 'cooked'],
    ['Roast Chicken Breast Slices', 'cooked'],
    ['Green Lentils in water', 'cooked'],
    ['RAW KING PRAWNS', 'raw'],
    ['Chicken breast must be cooked before eating', 'raw'],
    ['Par-cooked chicken', 'raw'],
    ['CHICKEN THIGHS\nThis product must be\ncooked', 'raw'],
    ['Must be fully cooked\nChicken thighs', 'raw'],
    ['Roast in the bag\nWhole Chicken', 'raw'],
    ['Delicious grilled\nPork Chops', 'raw'],
    ['Chicken Breast\nCooked in 20 minutes', 'raw'],
    ['Chicken Breast\nCooked weight 120g', 'raw'],
    ['Beef Chuck Roast', 'raw'],
    ['Slow Roast Pork Shoulder Joint', 'raw'],
    ['SOUTHERN FRIED\nCHICKEN MINI FILLETS', 'raw'],
    ['CHARGRILLED CHICKEN\n\nMust be cooked', 'raw'],
    ['Basmati Rice 1kg', 'raw'],
    ['Basmati Rice\nReady in 2 minutes', 'cooked'],
    ['RED KIDNEY BEANS\n\nSoak overnight', 'raw'],
    ['Microwave\nBasmati Rice', 'cooked'],
    ['Roasted Garlic Chicken Breasts', 'raw'],
    ['Roast Beef Joint\nCook from frozen', 'raw'],
  ])('reads the state in %j', (text, expectedState) => {
    expect(findPackageItems(text)).toMatchObject([{ state: expectedState }]);
  });

  it.each([
    ['Red Kidney Beans 500g', 'raw'],
    ['Chickpeas 500g\n\nResealable pouch', 'raw'],
    ['Black Beans\n\nBoil in water for 10 minutes', 'raw'],
    ['Chickpeas 500g\n\nTuna\n\nDrained weight 102g', 'raw'],
    ['Red Kidney Beans in water', 'cooked'],
    ['Kidney Beans in chilli sauce', 'cooked'],
    ['Chickpeas\n\nin water', 'cooked'],
    ['Chickpeas\n\n400g\n\nDrained weight 240g', 'cooked'],
    ['Chickpeas 400g (240g drained)', 'cooked'],
    ['Puy Lentils\nReady to eat', 'cooked'],
    ['Baked Beans 415g', 'cooked'],
  ])('reads the pulses in %j as %s', (text, expectedState) => {
    expect(findPackageItems(text)[0].state).toBe(expectedState);
  });
});
