import fc from 'fast-check';
import { FOODS, getFood } from './catalog';
import { MAX_ENTRY_LENGTH, parseFoodEntries } from './parseFoodEntries';

function parseFoodKeys(text) {
  return parseFoodEntries(text).map(entry => entry.food?.foodKey);
}

function parsePieces(text) {
  return parseFoodEntries(text).map(entry => entry.pieces);
}

function parseItemState(text) {
  const [{ state, food }] = parseFoodEntries(text);
  return state ?? food.usualState;
}

it('parses counts, states and an unmatched name from one line', () => {
  expect(parseFoodEntries('2 eggs, leftover rice and brocoli')).toMatchObject([
    { sourceText: '2 eggs', food: getFood('egg'), pieces: 2, state: undefined },
    { food: getFood('rice'), pieces: 1, state: 'cooked' },
    { name: 'brocoli', food: undefined, isBasic: false },
  ]);
});

it('parses the plural label of every food as that food', () => {
  expect(FOODS.map(food => parseFoodKeys(food.pluralLabel))).toEqual(
    FOODS.map(food => [food.foodKey]),
  );
});

describe('lists', () => {
  it.each([
    'ham,rice;peas',
    'ham\r\nrice\npeas',
    'ham & rice+peas',
    'ham with rice, and peas.',
    'ham rice peas',
    'ham n rice n peas',
    '1. ham\n2. rice\n- peas',
    '1. ham 2. rice 3. peas',
    '🍖 ham!!! 🍚 "rice" / peas 😋',
    'I’ve got some ham, a bit of rice and peas',
  ])('splits %j', text => {
    expect(parseFoodKeys(text)).toEqual(['ham', 'rice', 'pea']);
  });

  it('keeps a name that contains a conjunction whole', () => {
    expect(parseFoodKeys('mac & cheese and sweet and sour sauce')).toEqual([
      'macaroni_cheese',
      'sweet_and_sour_sauce',
    ]);
  });

  it.each([
    'almond butter',
    'cauliflower steak',
    'lemon chicken',
    'vegan ham rice',
    'veggie salami',
    'onion pasty',
  ])('does not split the ambiguous "%s"', text => {
    expect(parseFoodEntries(text)).toMatchObject([
      { name: text, food: undefined },
    ]);
  });

  it.each([
    '2 eggs 3 carrots',
    'eggs x2 carrots x3',
    'x2 eggs x3 carrots',
    '(2) eggs (3) carrots',
    'eggs 2 3 carrots',
    'eggs\t2\ncarrots\t3',
    '2\teggs\n3\tcarrots',
    '2, eggs, 3, carrots',
    'eggs (2, raw) and carrots (3, cooked)',
  ])('assigns each food its own count in "%s"', text => {
    expect(parsePieces(text)).toEqual([2, 3]);
  });

  it.each([
    '1. eggs 2. 4 chicken 3. carrots',
    '1) eggs 2) 4 chicken 3) carrots',
    '- eggs - 4 chicken - carrots',
  ])('splits "%s" at its list markers', text => {
    expect(parsePieces(text)).toEqual([1, 4, 1]);
  });

  it('does not assign the first count of a table to its title', () => {
    expect(parsePieces('Fridge\n2,eggs\n3,carrots')).toEqual([1, 2, 3]);
  });

  it('separates a misspelt food from the others in a list without commas', () => {
    expect(parseFoodEntries('2 eggs cooked rice chiken')).toMatchObject([
      { food: getFood('egg'), pieces: 2 },
      { food: getFood('rice'), state: 'cooked' },
      { sourceText: 'chiken', food: undefined },
    ]);
  });

  it.each([
    ['eggs noodles', ['egg', 'noodle']],
    ['eggs pasta', ['egg', 'pasta']],
    ['chicken eggs', ['chicken', 'egg']],
    ['chicken 2 sausages', ['chicken', 'sausage']],
    ['beef 2 tomatoes', ['beef', 'tomato']],
    ['lemon x2 chicken', ['lemon', 'chicken']],
    ['2 eggs bread', ['egg', 'bread']],
    ['veg chicken', ['mixed_vegetable', 'chicken']],
    ['veggies chicken', ['mixed_vegetable', 'chicken']],
  ])('does not parse "%s" as one food', (text, expectedKeys) => {
    expect(parseFoodKeys(text)).toEqual(expectedKeys);
  });

  it.each([
    ['chicken 2 thighs', 'chicken_thigh'],
    ['salmon 2 steaks', 'salmon'],
    ['garlic 2 cloves', 'garlic'],
    ['2 chicken eggs', 'egg'],
  ])('parses "%s" as one food', (text, expectedKey) => {
    expect(parseFoodKeys(text)).toEqual([expectedKey]);
  });

  it('keeps a misspelt name of two words whole', () => {
    expect(parseFoodEntries('cherry tomatoe')).toHaveLength(1);
  });

  it('applies a state in brackets to the food before it', () => {
    const entries = parseFoodEntries('pasta (cooked) chicken');

    expect(entries.map(entry => entry.state)).toEqual(['cooked', undefined]);
  });

  it('applies states that follow their foods', () => {
    const entries = parseFoodEntries('chicken raw rice cooked');

    expect(entries.map(entry => entry.state)).toEqual(['raw', 'cooked']);
  });

  it('applies a state heading to the food below it', () => {
    const entries = parseFoodEntries('Raw:\nchicken\nCooked:\nrice');

    expect(entries.map(entry => entry.state)).toEqual(['raw', 'cooked']);
  });

  it('shares a noun between two modifiers', () => {
    expect(parseFoodKeys('red and green peppers')).toEqual([
      'bell_pepper',
      'green_pepper',
    ]);
  });

  it('does not duplicate a food that has two descriptors', () => {
    expect(parseFoodKeys('peeled and cooked prawns')).toEqual(['prawn']);
  });
});

describe('quantities', () => {
  it.each([
    ['three eggs', 3],
    ['a couple of carrots', 2],
    ['half an onion', 1],
    ['a dozen eggs', 12],
    ['half a dozen eggs', 6],
    ['eggs x3', 3],
    ['3x eggs', 3],
    ['3 × eggs', 3],
    ['2-3 carrots', 3],
    ['2–3 carrots', 3],
    ['2 - 3 carrots', 3],
    ['2 tins of chickpeas', 2],
    ['2 x 400g tins of tomatoes', 2],
    ['4 slices of bread', 4],
    ['2 big handfuls of mushrooms', 2],
    ['2 tsp five spice', 2],
    ['2 broccoli', 2],
    ['6 pack eggs', 6],
    ['2 cloves of garlic', 2],
    ['3 day old chicken', 1],
    ['2pcs chicken', 2],
    ['two thirds of a cucumber', 1],
    ['pack of 2 chicken breasts', 2],
    ['2 packs of 6 sausages', 12],
    ['a tray of 4 chicken thighs', 4],
    ['three quarters of an onion', 1],
    ['eggs -4', 4],
    ['２ eggs', 2],
    ['\u200F2 eggs', 2],
  ])('counts "%s" as %d', (text, expectedPieces) => {
    expect(parsePieces(text)).toEqual([expectedPieces]);
  });

  it.each([
    ['500g mince', 4],
    ['1 lb beef', 3],
    ['1,5 kg potatoes', 9],
    ['1,500 g potatoes', 9],
    ['1 1/2 lbs chicken', 4],
    ['10 g chicken', 1],
    ['8 mushrooms', 2],
    ['half a pizza', 2],
    ['a bag of spinach', 5],
    ['4 slices of tomato', 1],
  ])('converts "%s" to %d pieces', (text, expectedPieces) => {
    expect(parsePieces(text)).toEqual([expectedPieces]);
  });

  it.each([
    ['2 250g packs of mince', '500g mince'],
    ['1 head of broccoli', 'a broccoli'],
    ['½ cabbage', 'half a cabbage'],
  ])('counts "%s" like "%s"', (text, equivalentText) => {
    expect(parsePieces(text)).toEqual(parsePieces(equivalentText));
  });

  it.each([
    ['10 broccoli florets', 2],
    ['10 florets of broccoli', 2],
    ['10 spinach leaves', 1],
    ['10 basil leaves', 1],
    ['10 carrot sticks', 1],
    ['6 tomato slices', 1],
    ['4 lemon wedges', 1],
    ['5 sprigs of parsley', 1],
  ])('converts the parts in "%s" to %d pieces', (text, expectedPieces) => {
    expect(parsePieces(text)).toEqual([expectedPieces]);
  });

  it.each([
    '4 bay leaves',
    '4 celery sticks',
    '4 crab sticks',
    '4 bacon strips',
    '4 handfuls of broccoli florets',
  ])('keeps the count of "%s"', text => {
    expect(parsePieces(text)).toEqual([4]);
  });

  it('converts a weight by the state of the food', () => {
    expect(parsePieces('360g dry pasta, 360g cooked pasta')).toEqual([5, 2]);
  });

  it.each([
    ['25 eggs', 25],
    ['twenty-five eggs', 25],
    ['0 eggs', 0],
    ['-2 eggs', -2],
  ])('does not clamp "%s"', (text, expectedPieces) => {
    expect(parsePieces(text)).toEqual([expectedPieces]);
  });

  it('selects the food by its measure', () => {
    expect(parseFoodKeys('a tin of tomatoes')).toEqual(['tinned_tomato']);
  });

  it('does not parse gram flour as grams of flour', () => {
    expect(parseFoodKeys('2 tbsp gram flour')).toEqual(['gram_flour']);
  });

  it('keeps a measure word that is part of an unknown name', () => {
    expect(parseFoodEntries('pound cake')[0].name).toBe('pound cake');
  });
});

describe('states', () => {
  it.each([
    'roast chicken',
    'cooked prawns',
    'chicken, cooked',
    '2 boiled eggs',
    'leftover pasta',
    'tinned lentils',
    'bag of microwave rice',
    'pre-cooked chicken',
    'some cooked chicken',
    'frozen cooked prawns',
    'chickpeas',
  ])('treats "%s" as cooked', text => {
    expect(parseItemState(text)).toBe('cooked');
  });

  it.each([
    'leftover chicken',
    'leftover fish fingers',
    'frozen pizza',
    'half-cooked chicken',
    'pork roast',
    'chicken cooked rice',
    'dry pasta',
    'uncooked rice',
    'dried chickpeas',
    'roasted peanuts',
    'beef roast joint',
    'frozen fried chicken',
    'southern fried chicken',
    'bag of kidney beans',
  ])('treats "%s" as raw', text => {
    expect(parseItemState(text)).toBe('raw');
  });

  it.each([
    'chicken, some cooked',
    'chicken (some of it cooked), rice',
    'chicken, mostly cooked',
    'chicken, half grilled',
    'lightly cooked chicken',
    '4 sausages, 2 cooked',
  ])('treats the partly cooked "%s" as raw', text => {
    expect(parseItemState(text)).toBe('raw');
  });
});

describe('basics', () => {
  it.each([
    'extra virgin olive oil',
    '2 tbsp oil',
    'sea salt',
    'salt, pepper',
    'water',
  ])('flags "%s"', text => {
    expect(parseFoodEntries(text)).toMatchObject([
      { isBasic: true, food: undefined },
    ]);
  });

  it.each(['sesame oil', 'salt beef', 'coconut water'])(
    'does not flag "%s"',
    text => {
      expect(parseFoodEntries(text)).toMatchObject([{ isBasic: false }]);
    },
  );
});

describe('unusual input', () => {
  it.each(['', ' , ; ', '???', '🎉', '3'])(
    'returns no entry for "%s"',
    text => {
      expect(parseFoodEntries(text)).toEqual([]);
    },
  );

  it('keeps a name in another script', () => {
    expect(parseFoodEntries('2 豆腐')).toMatchObject([
      { name: '豆腐', pieces: 2 },
    ]);
  });

  it('does not discard a word in another script', () => {
    expect(parseFoodKeys('rice دجاج')).toEqual([undefined]);
  });

  it('does not parse a ham joint as sliced ham', () => {
    expect(parseFoodKeys('ham joint')).not.toContain('ham');
  });

  it('rejects text longer than MAX_ENTRY_LENGTH', () => {
    expect(() => parseFoodEntries('a'.repeat(MAX_ENTRY_LENGTH + 1))).toThrow(
      RangeError,
    );
  });

  it('returns named entries with finite counts for arbitrary text', () => {
    const fragmentArbitrary = fc.oneof(
      fc.string({ unit: 'grapheme', maxLength: 3 }),
      fc.constantFrom(
        '2',
        '1/0',
        'x',
        'g',
        'half',
        'of',
        'tin',
        'and',
        ',',
        '(',
        ')',
        'raw',
        'eggs',
        'rice',
      ),
    );

    fc.assert(
      fc.property(fc.array(fragmentArbitrary, { maxLength: 10 }), fragments => {
        const invalidEntries = parseFoodEntries(fragments.join(' ')).filter(
          entry => entry.name === '' || !Number.isFinite(entry.pieces),
        );

        expect(invalidEntries).toEqual([]);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
